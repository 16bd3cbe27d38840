import { gzipSync } from 'node:zlib';
import {
  buildFileActivity,
  buildFit,
  buildGpx,
  buildTcx,
} from '@lapwing/test/support/activityFiles.js';
import {
  readActivityFile,
  readDraft,
  readErrorCode,
} from '@lapwing/test/support/import/readActivityFile.js';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MAX_POINT_COUNT } from '../constants/limits.js';
import { SPORTS } from '../constants/sports.js';

const FORMATS = [
  ['FIT', buildFit],
  ['big-endian FIT', activity => buildFit(activity, { isBigEndian: true })],
  ['GPX', buildGpx],
  ['TCX', buildTcx],
  ['gzipped FIT', activity => gzipSync(buildFit(activity))],
  ['gzipped TCX', activity => gzipSync(buildTcx(activity))],
];

const defineSensor = (min, max) => fc.option(fc.integer({ min, max }));
const pointArbitrary = fc.record({
  intervalS: fc.integer({ min: 1, max: 90 }),
  lat: fc.double({ min: -89, max: 89, noNaN: true }),
  lon: fc.double({ min: -179, max: 179, noNaN: true }),
  eleM: defineSensor(-400, 8800),
  hr: defineSensor(30, 230),
  cadence: defineSensor(0, 200),
  powerW: defineSensor(0, 2000),
});
const activityArbitrary = fc
  .record({
    sport: fc.constantFrom(...SPORTS),
    startTimeS: fc.integer({ min: 1e9, max: 2e9 }),
    points: fc.array(pointArbitrary, { minLength: 2, maxLength: 60, size: 'max' }),
  })
  .map(({ sport, startTimeS, points }) => {
    let timeS = startTimeS;
    return {
      sport,
      points: points.map(point => ({ ...point, timeMs: (timeS += point.intervalS) * 1000 })),
    };
  });

const roundValue = value => (Number.isFinite(value) ? Math.round(value * 1000) / 1000 + 0 : null);

describe.each(FORMATS)('a %s file', (_, buildFile) => {
  it('gives back any activity, whatever the chunk size', () => {
    const chunkSizeArbitrary = fc.integer({ min: 1, max: 900 });
    const property = fc.property(activityArbitrary, chunkSizeArbitrary, (activity, chunkSize) => {
      const { sport, startTimeMs, series } = readDraft(buildFile(activity), chunkSize);
      const { points } = activity;
      expect(sport).toBe(activity.sport);
      expect(series.t.map(t => startTimeMs + t * 1000)).toEqual(points.map(point => point.timeMs));
      for (const name of ['eleM', 'hr', 'cadence', 'powerW']) {
        const values = points.map((_, index) => roundValue(series[name]?.[index]));
        expect(values).toEqual(points.map(point => point[name]));
      }
      const errors = points.map(({ lat, lon }, index) =>
        Math.hypot(series.lat[index] - lat, series.lon[index] - lon),
      );
      expect(Math.max(...errors)).toBeLessThan(1e-7);
    });
    fc.assert(property, { seed: 20_260_503, numRuns: 40 });
  });

  it('keeps the points before a cut, and reports the cut', () => {
    const bytes = Buffer.from(buildFile(buildFileActivity({ hr: 140 })));
    const cutBytes = bytes.subarray(0, Math.floor(bytes.length * 0.7));
    const { lat } = readDraft(cutBytes).series;
    expect(lat.length).toBeGreaterThan(50);
    expect(lat).toEqual(readDraft(bytes).series.lat.slice(0, lat.length));
    expect(readActivityFile(cutBytes).isTruncated).toBe(true);
    expect(readActivityFile(bytes).isTruncated).toBe(false);
  });
});

it('derives the source id from the uncompressed content', () => {
  const [text, otherText] = [140, 141].map(hr => buildGpx(buildFileActivity({ hr })));
  expect(readDraft(gzipSync(text), 7).sourceId).toBe(readDraft(text).sourceId);
  expect(readDraft(otherText).sourceId).not.toBe(readDraft(text).sourceId);
});

it('refuses a gzip whose content fails its checksum', () => {
  const bytes = gzipSync(buildGpx(buildFileActivity()), { level: 0 });
  bytes.write('lat="61', bytes.indexOf('lat="51'));
  expect(readErrorCode(bytes)).toBe('damaged_file');
});

it.each([
  ['two members', text => [gzipSync(text.slice(0, 900)), gzipSync(text.slice(900))]],
  ['padding', text => [gzipSync(text), Buffer.alloc(64)]],
])('reads a gzip with %s', (_, listParts) => {
  const text = buildGpx(buildFileActivity());
  expect(readDraft(Buffer.concat(listParts(text)))).toEqual(readDraft(text));
});

describe('an unusable file', () => {
  const point = '<trkpt lat="1" lon="1"/>';
  const entities = '<!DOCTYPE gpx [<!ENTITY a "aaaa"><!ENTITY b "&a;&a;&a;">]><gpx>&b;</gpx>';
  const paddedElement = `<a/>${' '.repeat(100_000)}`;

  it.each([
    ['no bytes', 'empty_file', () => ''],
    ['a gzip of nothing', 'empty_file', () => gzipSync('')],
    ['plain text', 'unsupported_format', () => 'date,distance\n2026-05-03,5'],
    ['KML', 'unsupported_format', () => '<?xml version="1.0"?><kml><Document/></kml>'],
    ['an HTML error page', 'unsupported_format', () => '<!DOCTYPE html><html><br></html>'],
    ['a gzip header alone', 'damaged_file', () => gzipSync('<gpx/>').subarray(0, 10)],
    [
      'a FIT cut in its first message',
      'damaged_file',
      () => buildFit(buildFileActivity()).subarray(0, 18),
    ],
    ['XML cut before any point', 'damaged_file', () => '<gpx><trk><trkseg><trk'],
    [
      'an unknown encoding',
      'unsupported_encoding',
      () => '<?xml version="1.0" encoding="x-none"?><gpx/>',
    ],
    ['entity declarations', 'unsafe_xml', () => entities],
    ['deep nesting', 'unsafe_xml', () => `<gpx>${'<a>'.repeat(100_000)}`],
    ['an endless comment', 'unsafe_xml', () => `<gpx><!--${'a'.repeat(3e6)}`],
    [
      'a decompression bomb',
      'expansion_too_large',
      () => gzipSync(`<gpx>${paddedElement.repeat(200)}`),
    ],
    [
      'too many points',
      'too_many_points',
      () => `<gpx><trk><trkseg>${point.repeat(MAX_POINT_COUNT + 1)}`,
    ],
    [
      'too many laps',
      'too_many_parts',
      () => `<TrainingCenterDatabase><Activity>${'<Lap/>'.repeat(10_001)}`,
    ],
  ])('with %s fails as %s', (_, code, buildContent) => {
    expect(readErrorCode(buildContent())).toBe(code);
  });
});
