import { buildFileActivity, buildGpx, buildTcx } from '@lapwing/test/support/activityFiles.js';
import {
  readActivityFile,
  readDraft,
  readErrorCode,
} from '@lapwing/test/support/import/readActivityFile.js';
import { describe, expect, it } from 'vitest';

const START_TIME_MS = Date.parse('2026-05-03T07:00:00Z');
const formatTime = t => new Date(START_TIME_MS + t * 1000).toISOString();

describe.each([
  ['GPX', buildGpx(buildFileActivity({ title: 'Côte\nraide', hr: 140 }))],
  [
    'TCX',
    buildTcx(buildFileActivity({ hr: 140 })).replace('</Lap>', '$&<Notes>Côte\nraide</Notes>'),
  ],
])('the same %s document', (_, text) => {
  const declareEncoding = encoding => text.replace('UTF-8', encoding);
  const encodeUtf16 = prefix => Buffer.from(prefix + declareEncoding('UTF-16'), 'utf16le');

  it.each([
    ['a BOM', `\ufeff${text}`],
    ['leading whitespace', `\n  ${text}`],
    ['no declaration', text.replace(/<\?.*\?>/, '')],
    ['CRLF', text.replaceAll('\n', '\r\n')],
    ['UTF-16LE', encodeUtf16('\ufeff')],
    ['UTF-16LE and no BOM', encodeUtf16('')],
    ['UTF-16BE', encodeUtf16('\ufeff').swap16()],
    ['UTF-8 declared as UTF-16', declareEncoding('utf-16')],
    ['Latin-1', Buffer.from(declareEncoding('ISO-8859-1'), 'latin1')],
    ['other prefixes', text.replace(/<(\/?)(?:\w+:)?(?=\w)/g, '<$1other:')],
    ['single quotes', text.replaceAll('"', "'")],
    ['spaces around equals signs', text.replaceAll('="', ' = "')],
    ['padded values', text.replace(/>([^<\n]+)</g, '>\n  $1\n<')],
    ['CDATA', text.replace(/>([^<\n]+)</g, '><![CDATA[$1]]><')],
    ['comments', text.replaceAll('</', '<!-- <a> --></')],
    ['decimal commas', text.replace(/(\d)\.(\d)/g, '$1,$2')],
    ['times without a zone', text.replaceAll('.000Z', '')],
    ['a space in times', text.replaceAll('03T', '03 ')],
  ])('gives the same draft with %s', (_, variant) => {
    expect(readDraft(variant, 501)).toEqual({ ...readDraft(text), sourceId: expect.any(String) });
  });
});

describe('GPX', () => {
  const formatPoint = (t, content = '') =>
    `<trkpt lat="51" lon="-2">${t === null ? '' : `<time>${formatTime(t)}</time>`}${content}</trkpt>`;
  const formatSegment = (...times) => `<trkseg>${times.map(t => formatPoint(t)).join('')}</trkseg>`;
  const formatGpx = (...parts) => `<gpx><trk>${parts.join('')}</trk></gpx>`;

  it('reports the gap between segments as a pause', () => {
    const draft = readDraft(
      formatGpx(formatSegment(0, 10), formatSegment(), formatSegment(70, 80)),
    );
    expect(draft).toMatchObject({ breakIndexes: [2], pauses: [{ startS: 10, endS: 70 }] });
  });

  it('interpolates missing times inside a segment and drops the other untimed points', () => {
    const text = formatGpx(formatSegment(null, null), formatSegment(null, 0, null, null, 30, null));
    expect(readDraft(text)).toMatchObject({ series: { t: [0, 10, 20, 30] }, breakIndexes: [] });
  });

  it('finds the pause between segments that are out of order', () => {
    const draft = readDraft(formatGpx(formatSegment(70, 80), formatSegment(0, 10)));
    expect(draft).toMatchObject({
      series: { t: [70, 80, 0, 10] },
      pauses: [{ startS: 10, endS: 70 }],
    });
  });

  it('reads a repeated segment once', () => {
    const text = formatGpx(formatSegment(0, 10), formatSegment(0, 10), formatSegment(70, 80));
    expect(readDraft(text).series.t).toEqual([0, 10, 70, 80]);
  });

  it.each([
    ['an hour early', [0, 1, -3600, 3, 4, 5, 6]],
    ['a day late, twice in a row', [0, 1, 86_402, 86_403, 4, 5, 6]],
    ['late in turns with correct ones', [0, 1, 514, 3, 516, 5, 6]],
    ['cached days before the start', [-259_200, 0, 1, 2, 3, 4, 5, 6]],
    ['a GPS week rollover early at the end', [0, 1, 2, 3, 4, 5, 6, -619_315_200]],
  ])('disregards a time that is %s', (_, times) => {
    expect(readDraft(formatGpx(formatSegment(...times)))).toMatchObject({
      startTimeMs: START_TIME_MS,
      deviceTotals: { elapsedS: 6 },
      series: { t: [0, 1, 2, 3, 4, 5, 6] },
    });
  });

  const listTimes = (startS, pointCount = 10) =>
    Array.from({ length: pointCount }, (_, index) => startS + index);

  it.each([
    ['back by an hour', [listTimes(0), listTimes(10 - 3600, 20)]],
    ['back twice', [listTimes(0), listTimes(-300), listTimes(-4000)]],
    ['back and then right again', [listTimes(0), listTimes(10 - 3600), listTimes(20)]],
  ])('continues the times of a clock that is set %s', (_, runs) => {
    expect(readDraft(formatGpx(formatSegment(...runs.flat())))).toMatchObject({
      startTimeMs: START_TIME_MS,
      series: { t: listTimes(0, 30) },
    });
  });

  it('shifts the segments that follow a clock change', () => {
    const firstSegment = formatSegment(...listTimes(0), ...listTimes(10 - 3600));
    const text = formatGpx(firstSegment, formatSegment(...listTimes(100 - 3600)));
    expect(readDraft(text).pauses).toEqual([{ startS: 19, endS: 100 }]);
  });

  it('keeps the times of an earlier part that is at another position', () => {
    const formatPoints = startS =>
      listTimes(startS)
        .map(t => formatPoint(t))
        .join('');
    const text = formatGpx(formatPoints(600), formatPoints(0).replaceAll('"51"', '"50.99"'));
    expect(readDraft(text).series.t).toEqual([...listTimes(600), ...listTimes(0)]);
  });

  it.each([
    ['a point every two days', [0, 172_800, 345_600]],
    ['a last point after a long rest', [0, 1, 2, 3, 4, 5, 7200]],
    ['two swapped points', [0, 2, 1, 3]],
  ])('keeps the times of %s', (_, times) => {
    expect(readDraft(formatGpx(formatSegment(...times))).series.t).toEqual(times);
  });

  it.each([1, 7, 4096])('reads unescaped text in chunks of %i bytes', chunkSize => {
    const texts = '<name>Tom & Jerry <3</name><desc>HR < 150<br>felt <b>good</b></desc>';
    const text = formatGpx(' '.repeat(600), texts, formatSegment(0, 1));
    expect(readActivityFile(text, chunkSize)).toMatchObject({
      isTruncated: false,
      drafts: [{ title: 'Tom & Jerry <3', notes: 'HR < 150<br>felt <b>good</b>' }],
    });
  });

  it('takes the UTC offset from the times', () => {
    const draft = readDraft(formatGpx(formatSegment(0, 10)).replaceAll('Z', '-03:30'));
    expect(draft).toMatchObject({ utcOffsetS: -12_600, startTimeMs: START_TIME_MS + 12_600_000 });
  });

  it('keeps unknown numeric extensions as series', () => {
    const content =
      '<name>7</name><extensions><a:b><a:skinTemp>33.5</a:skinTemp><a:hr>n/a</a:hr></a:b></extensions>';
    const { series } = readDraft(formatGpx(formatPoint(0, content), formatPoint(1, '<ele/>')));
    expect(series).toEqual({
      t: [0, 1],
      lat: [51, 51],
      lon: [-2, -2],
      'custom:Skin temp': [33.5, NaN],
    });
  });

  it('decodes references in text but not in CDATA', () => {
    const texts = '<name>A &amp; B &#x1F3C3;</name><desc><![CDATA[1 &lt; 2]]></desc>';
    expect(readDraft(formatGpx(texts, formatSegment(0, 1)))).toMatchObject({
      title: 'A & B 🏃',
      notes: '1 &lt; 2',
    });
  });

  it("takes neither a timestamp for a title nor a link's type for a sport", () => {
    const texts = '<name>2026-05-03T09:00+02</name><link><type>text/run</type></link>';
    expect(readDraft(formatGpx(texts, formatSegment(0, 1)))).toMatchObject({
      title: null,
      sport: 'other',
    });
  });

  it.each([
    ['no_activity', formatGpx(formatSegment(null, null))],
    ['no_activity', formatGpx(formatSegment(5, 5, 5))],
    ['no_activity', '<gpx><rte><rtept lat="1" lon="1"/></rte></gpx>'],
    ['no_activity', '<gpx><wpt lat="1" lon="1"/></gpx>'],
  ])('refuses a file that is not a recording as %s', (code, text) => {
    expect(readErrorCode(text)).toBe(code);
  });
});

describe('TCX', () => {
  const formatTrack = (...times) =>
    `<Track>${times.map(t => `<Trackpoint><Time>${formatTime(t)}</Time></Trackpoint>`).join('')}</Track>`;
  const formatLap = (startS, durationS, hr, ...tracks) => `<Lap StartTime="${formatTime(startS)}">
    <TotalTimeSeconds>${durationS}</TotalTimeSeconds><DistanceMeters>100</DistanceMeters>
    <AverageHeartRateBpm><Value>${hr}</Value></AverageHeartRateBpm>${tracks.join('')}</Lap>`;
  const formatActivity = (sport, ...laps) =>
    `<Activity Sport="${sport}">${laps.join('')}</Activity>`;
  const formatTcx = content => `<TrainingCenterDatabase>${content}</TrainingCenterDatabase>`;
  const readLaps = (...laps) => readDraft(formatTcx(formatActivity('Running', ...laps)));

  it('sums lap totals, and weights heart rate by the duration of the laps that have it', () => {
    const { deviceTotals, laps } = readLaps(
      formatLap(0, 30, 100),
      formatLap(30, 90, 140),
      formatLap(120, 60, 0),
    );
    expect(deviceTotals).toMatchObject({
      durationS: 180,
      elapsedS: 180,
      distanceM: 300,
      avgHr: 130,
    });
    expect(laps.map(lap => lap.startS)).toEqual([0, 30, 120]);
  });

  it('sees a pause between the tracks of one lap, but not between laps', () => {
    const firstLap = formatLap(0, 20, 0, formatTrack(0, 10), formatTrack(50, 60));
    expect(readLaps(firstLap, formatLap(60, 10, 0, formatTrack(62, 70))).pauses).toEqual([
      { startS: 10, endS: 50 },
    ]);
  });

  it("starts at the first point when the lap's start time is implausible", () => {
    const draft = readLaps(formatLap(-1e8, 10, 0, formatTrack(0, 10)));
    expect(draft).toMatchObject({ startTimeMs: START_TIME_MS, laps: [{ startS: 0 }] });
  });

  it('gives one draft for each activity of a multisport session', () => {
    const text = formatTcx(`<Activities><MultiSportSession>
      <FirstSport>${formatActivity('Biking', formatLap(0, 10, 0, formatTrack(0, 10)))}</FirstSport>
      <NextSport><Transition>${formatTrack(11, 19)}</Transition>
      ${formatActivity('Running', formatLap(20, 5, 0, formatTrack(20, 25)))}</NextSport>
      </MultiSportSession></Activities>`);
    const legs = readActivityFile(text).drafts.map(({ sport, series }) => `${sport} ${series.t}`);
    expect(legs).toEqual(['ride 0,10', 'run 0,5']);
  });

  it.each([
    ['no_activity', `<Courses><Course>${formatTrack(0, 1)}</Course></Courses>`],
    ['no_activity', '<Workouts><Workout Sport="Running"/></Workouts>'],
    ['no_activity', '<Activities/>'],
  ])('refuses a file that is not a recording as %s', (code, content) => {
    expect(readErrorCode(formatTcx(content))).toBe(code);
  });
});
