import { readDraft } from '@lapwing/test/support/import/readActivityFile.js';
import { range } from 'es-toolkit/math';
import { expect, test } from 'vitest';

const START_TIME_MS = Date.parse('2026-05-03T07:00:00Z');
const formatTime = t => new Date(START_TIME_MS + t * 1000).toISOString();

const formatPosition = t =>
  `<LatitudeDegrees>${47 + (3 * t) / 111_195}</LatitudeDegrees><LongitudeDegrees>9</LongitudeDegrees>`;

const formatPoint = (t, distanceM, hasPosition) => `<Trackpoint><Time>${formatTime(t)}</Time>
  ${hasPosition ? formatPosition(t) : ''}
  <DistanceMeters>${distanceM}</DistanceMeters><HeartRateBpm>150</HeartRateBpm></Trackpoint>`;

/** Reads laps of 200 s at 3 m/s, of which each of `overrides` changes one. */
function readLaps(overrides, getDistanceM = t => 3 * t) {
  const laps = overrides.map((override, index) => {
    const { startS = 200 * index, durationS = 200, distanceM = 600, avgHr = 140 } = override;
    const times = override.times ?? range(200 * index, 200 * index + 201, 10);
    return `<Lap StartTime="${formatTime(startS)}"><TotalTimeSeconds>${durationS}</TotalTimeSeconds>
      <DistanceMeters>${distanceM}</DistanceMeters><AverageHeartRateBpm>${avgHr}</AverageHeartRateBpm>
      <Track>${times.map(t => formatPoint(t, getDistanceM(t), overrides[0].hasPositions)).join('')}</Track></Lap>`;
  });
  return readDraft(
    `<TrainingCenterDatabase><Activity Sport="Running">${laps.join('')}</Activity></TrainingCenterDatabase>`,
  );
}

const shiftStarts = offsetS => [0, 200, 400].map(startS => ({ startS: startS + offsetS }));

test.each([
  ['cumulative distances', [{}, { distanceM: 1200 }, { distanceM: 1800 }]],
  ['cumulative durations', [{}, { durationS: 400 }, { durationS: 600 }]],
  ['durations in milliseconds', range(3).map(() => ({ durationS: 200_000 }))],
  ['a doubled distance', [{ hasPositions: true }, { distanceM: 1200 }, {}]],
  ['an empty last lap', [{}, {}, { durationS: 0, distanceM: 0 }]],
  ['a lap without a distance', [{}, { distanceM: '' }, {}]],
  ['starts in local time west of UTC', shiftStarts(-18_000)],
  ['starts in local time east of UTC', shiftStarts(20_700)],
])('laps with %s give the totals of correct laps', (_, overrides) => {
  expect(readLaps(overrides)).toMatchObject({
    startTimeMs: START_TIME_MS,
    deviceTotals: { elapsedS: 600, durationS: 600, distanceM: 1800 },
    laps: [0, 200, 400].map(startS => ({ startS, durationS: 200, distanceM: 600 })),
  });
});

test('a start in local time is moved although it lies within the track', () => {
  const draft = readLaps([{ startS: 3600, durationS: 7200, times: range(0, 7201, 60) }]);
  expect(draft).toMatchObject({ startTimeMs: START_TIME_MS, deviceTotals: { elapsedS: 7200 } });
});

test('a lap whose points begin an hour late keeps its start', () => {
  const draft = readLaps([{ durationS: 7200, times: range(3600, 7201, 60) }]);
  expect(draft.startTimeMs).toBe(START_TIME_MS);
});

test.each([
  ['laps of increasing length', [{}, { distanceM: 610 }, { distanceM: 620 }], undefined, 1830],
  ['an odometer that stops', [{}, { distanceM: 601 }], t => Math.min(3 * t, 600), 1201],
  ['a rest lap', [{}, { distanceM: 0 }], t => Math.min(2.9 * t, 600), 600],
])('the distances stand with %s', (_, overrides, getDistanceM, expectedDistanceM) => {
  expect(readLaps(overrides, getDistanceM).deviceTotals.distanceM).toBe(expectedDistanceM);
});

test('distances since the previous point are added up', () => {
  const { series } = readLaps([{ distanceM: 0 }], t => (t % 20 === 0 ? 20 : 40));
  expect(Array.from(series.distM.slice(-3))).toEqual([560, 600, 620]);
});

test('an average that only some laps have is left to the points', () => {
  expect(readLaps([{}, { avgHr: '' }]).deviceTotals.avgHr).toBeNull();
});

test('a track that every lap repeats is read once', () => {
  const times = range(0, 401, 10);
  expect(readLaps([{ times }, { times }]).series.t).toEqual(times);
});

test('a lap keeps a distance that its positions confirm against its points', () => {
  expect(readLaps([{ hasPositions: true }], t => 1.5 * t).deviceTotals.distanceM).toBe(600);
});

test('of two copies of a track, the one with a wrong last time is left out', () => {
  const times = range(10, 201, 10);
  const copy = { durationS: 0, distanceM: 0, times: times.with(-1, 0) };
  expect(readLaps([copy, { startS: 0, times }]).series.t).toEqual(times);
});

test('the first lap moves with the points before a clock correction', () => {
  const errorS = 40 * 86_400;
  const times = range(0, 201, 10).map(t => (t < 60 ? t - errorS : t));
  expect(readLaps([{ startS: -errorS, times }, {}], () => '')).toMatchObject({
    startTimeMs: START_TIME_MS,
    deviceTotals: { elapsedS: 400 },
    laps: [{ startS: 0 }, { startS: 200 }],
  });
});
