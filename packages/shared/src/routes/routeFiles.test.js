import { readFileSync } from 'node:fs';
import { getCorpusPath, HAS_CORPUS, MISSING_CORPUS_MESSAGE } from '@lapwing/test/support/corpus.js';
import { describe, expect, it } from 'vitest';
import { createActivityFileReader } from '../formats/activityFileReader.js';
import { buildGeometry, reverseGeometry, summarizeGeometry } from './routeGeometry.js';
import { formatRouteGpx } from './routeGpx.js';

function readRoutes(content) {
  const reader = createActivityFileReader({ itemKinds: ['route'] });
  reader.write(Buffer.from(content));
  return reader.end().items.map(({ name, columns }) => {
    const geometry = buildGeometry(columns);
    return { name, geometry, ...summarizeGeometry(geometry) };
  });
}

// 0.01° of latitude is 1,112 m.
const formatPoints = (tag, lats, markup = '') =>
  lats
    .map(
      (lat, index) =>
        `<${tag} lat="${lat}" lon="5"><ele>${10 + 40 * index}</ele>${markup}</${tag}>`,
    )
    .join('');
const formatRte = (name, lats) => `<rte><name>${name}</name>${formatPoints('rtept', lats)}</rte>`;
const formatTrk = (lats, markup) =>
  `<trk><trkseg>${formatPoints('trkpt', lats, markup)}</trkseg></trk>`;
const formatGpx = markup => `<gpx><metadata><name>File</name></metadata>${markup}</gpx>`;
const formatTcx = (tag, name) =>
  `<TrainingCenterDatabase><${tag}><Name>${name}</Name><Track>${[1, 1.01]
    .map(
      lat =>
        `<Trackpoint><Position><LatitudeDegrees>${lat}</LatitudeDegrees><LongitudeDegrees>5</LongitudeDegrees></Position></Trackpoint>`,
    )
    .join(
      '',
    )}</Track><CoursePoint><Name>Left</Name></CoursePoint></${tag}></TrainingCenterDatabase>`;

describe('route files', () => {
  it.each([
    [
      'each GPX route',
      formatGpx(formatRte('A', [1, 1.01]) + formatRte('B', [2, 2.02])),
      ['A 1112', 'B 2224'],
    ],
    ['a track without times', formatGpx(formatTrk([1, 1.01, 1])), ['File 2224']],
    [
      'a track with one time',
      formatGpx(formatTrk([1, 1.01], '<time>2020-01-01T00:00:00Z</time>')),
      ['File 1112'],
    ],
    [
      'the track of a planner that writes both',
      formatGpx(formatRte('Turns', [1, 1.01]) + formatTrk([1, 1.02])),
      ['File 2224'],
    ],
    ['a TCX course', formatTcx('Course', 'Hill'), ['Hill 1112']],
    ['a TCX activity without times', formatTcx('Activity', ''), ['undefined 1112']],
  ])('reads %s', (description, content, expectedRoutes) => {
    expect(readRoutes(content).map(route => `${route.name} ${route.distanceM}`)).toEqual(
      expectedRoutes,
    );
  });

  it.each([
    ['route_too_few_points', []],
    ['route_too_few_points', [1]],
    ['route_too_few_points', [1, 91]],
    ['route_too_short', [1, 1]],
    ['route_too_long', [1, 19]],
  ])('refuses with %s a route through %j', (code, lats) => {
    expect(() => readRoutes(formatGpx(formatRte('A', lats)))).toThrow(
      expect.objectContaining({ code }),
    );
  });

  it('reads its own export of a reversed route', () => {
    const [{ geometry, ascentM }] = readRoutes(formatGpx(formatRte('A', [1, 1.01, 1.02])));
    const [reversed] = readRoutes(
      formatRouteGpx({ name: 'A & <B>', geometry: reverseGeometry(geometry) }),
    );
    expect(ascentM).toBe(80);
    expect(reversed).toMatchObject({
      name: 'A & <B>',
      distanceM: 2224,
      geometry: { ascentM: 0, descentM: 80 },
    });
  });

  // The lengths are those that the files, or the corpus's manifest, state.
  it.for([
    ['fit/garmin-connect-course-with-timestamps.fit', 'cptr002', 23187.75],
    ['tcx/course-with-course-points.tcx', 'Test CP Reading', 207.9],
    ['gpx/strava-route-no-timestamps.gpx', 'Afternoon Run', 4529.9],
  ])('reads %s', ([path, name, lengthM], { skip }) => {
    skip(!HAS_CORPUS, MISSING_CORPUS_MESSAGE);
    const [route] = readRoutes(readFileSync(getCorpusPath(path)));
    expect(route.name).toBe(name);
    expect(route.distanceM / lengthM).toBeCloseTo(1, 2);
  });
});
