import { buildDraft, buildSeries, buildTrackDraft } from '@lapwing/test/support/buildDraft.js';
import { pick } from 'es-toolkit/object';
import { expect, test } from 'vitest';
import { validateDraft } from '../schemas/activityDraft.js';
import { computeBests } from '../track/bests.js';
import { mapSeries } from '../track/mapSeries.js';
import { summarizeActivity, toMeasuredDraft } from './summarizeActivity.js';

const DEVICE_OFFSET_S = -18_000;
const measureDraft = draft =>
  summarizeActivity(validateDraft(draft), () => DEVICE_OFFSET_S).measurement;
const measureTrack = fields => measureDraft(buildTrackDraft(fields));
const measureSeries = series =>
  measureDraft(buildDraft({ durationS: null, distanceM: null, series }));

test('a pause adds no time, distance or ascent', () => {
  const { totals } = measureTrack({
    pauses: [{ startS: 100, endS: 300 }],
    getPoint: t => ({ eleM: t < 200 ? 10 : 90 }),
  });
  expect(totals).toMatchObject({ elapsedS: 600, durationS: 400, movingTimeS: 400, ascentM: 0 });
  expect(totals.distanceM).toBeCloseTo(1200, 0);
});

test.each([
  ['a rest stays at 0 m', [1800, 0], [1800, 0]],
  ['laps that all state 0 m are measured from the points', [0, 0], [900, 900]],
])('%s', (_, deviceDistancesM, expectedDistancesM) => {
  const draft = buildTrackDraft({
    laps: deviceDistancesM.map((distanceM, index) => ({ startS: 300 * index, distanceM })),
  });
  const { laps } = summarizeActivity(validateDraft(draft)).track;
  expect(laps.map(lap => Math.round(lap.distanceM))).toEqual(expectedDistancesM);
});

test('an impossible jump and the position 0,0 add no distance', () => {
  const outliersByTime = { 100: { lat: 52 }, 200: { lat: 0, lon: 0 } };
  expect(measureTrack({ getPoint: t => outliersByTime[t] }).totals.distanceM).toBeCloseTo(1800, 0);
});

test.each([
  ['no positions', () => ({}), { lat: null, lon: null }],
  ['no distances', t => ({ distM: t * 3 }), { distM: null }],
  ['distances of 0', t => ({ distM: t * 3 }), { distM: 0 }],
  ['a repeated distance', t => ({ distM: t * 3 }), { distM: 600 }],
])('a tunnel with %s gives no faster best', (_, getPoint, tunnelPoint) => {
  const draft = buildTrackDraft({
    getPoint: t => (t > 200 && t < 400 ? tunnelPoint : getPoint(t)),
  });
  const { measurement, track } = summarizeActivity(validateDraft(draft));
  expect(measurement.totals.distanceM).toBeCloseTo(1800, 0);
  expect(computeBests(track.series)).toEqual([{ kind: 'distance', key: '1km', valueS: 333.3 }]);
});

test.each([
  ['is missing on a plateau', t => (t < 5 || t === 300 ? 0 : 500), 0],
  ['is sea level below a hill', t => Math.min(40, Math.max(0, t - 100)), 40],
])('an elevation of 0 %s', (_, getElevationM, ascentM) => {
  const { totals } = measureTrack({ getPoint: t => ({ eleM: getElevationM(t) }) });
  expect(totals.ascentM).toBe(ascentM);
});

test('time below 0.5 m/s is not moving time', () => {
  const series = buildSeries(200, t => ({ distM: t <= 120 ? t * 2 : 240 + (t - 120) * 0.4 }));
  expect(measureSeries(series).totals).toMatchObject({ durationS: 200, movingTimeS: 120 });
});

test.each([
  ['an odometer that ends', t => ({ distM: t < 50 ? t * 3 : null })],
  ['an odometer that stays constant', t => ({ distM: Math.min(t, 50) * 3 })],
  ['a speed of 0 throughout', t => ({ speedMps: t === 5 ? 1 : 0 })],
  ['a speed of 0 for a part', t => ({ speedMps: t > 200 && t < 400 ? 0 : 3 })],
  ['a sensor that fails', t => ({ distM: Math.min(t, 400) * 3, speedMps: t > 400 ? 0 : 3 })],
])('the positions replace %s', (_, getPoint) => {
  expect(measureTrack({ getPoint }).totals).toMatchObject({
    distanceM: expect.closeTo(1800, 0),
    movingTimeS: 600,
  });
});

test('a draft that is normalized in place gives the same summary when its save is retried', () => {
  const getPoint = t => ({ distM: Math.min(t, 200) * 3.001, speedMps: t > 200 ? 0 : 3 });
  const { series, ...fields } = buildTrackDraft({ getPoint });
  const draft = validateDraft({
    ...fields,
    series: mapSeries(series, values => Float64Array.from(values)),
  });
  const summarizeDraft = () => pick(summarizeActivity(draft), ['measurement', 'track']);
  const firstSummary = structuredClone(summarizeDraft());
  expect(firstSummary.measurement.seriesNames).not.toContain('speedMps');
  expect(summarizeDraft()).toEqual(firstSummary);
});

test('drifting positions at the finish do not replace the odometer and a speed of 0', () => {
  const series = buildSeries(600, t => ({
    lat: 51 + (Math.min(t, 300) + (t % 2)) / 37_000,
    lon: -2,
    distM: Math.min(t, 300) * 3,
    speedMps: t > 300 ? 0 : 3,
  }));
  expect(measureSeries(series).totals).toMatchObject({ distanceM: 900, movingTimeS: 300 });
});

test("an odometer that ends at the device's total is not continued", () => {
  const getPoint = t => ({ distM: Math.min(t, 300) * 3 });
  const { totals } = measureTrack({ getPoint, deviceTotals: { distanceM: 900 } });
  expect(totals).toMatchObject({ distanceM: 900, movingTimeS: 300 });
});

test('a treadmill that reports its distance every 8 s is moving in between', () => {
  const series = buildSeries(600, t => ({ distM: Math.floor(t / 8) * 24 }));
  expect(measureSeries(series).totals).toMatchObject({ distanceM: 1800, movingTimeS: 600 });
});

test('a stored track whose speed is on only some points keeps its moving time', () => {
  const series = buildSeries(600, t =>
    t % 2 ? { distM: null, speedMps: null } : { distM: Math.floor(t / 4) * 12, speedMps: 3 },
  );
  const summary = summarizeActivity(
    validateDraft(buildDraft({ durationS: null, distanceM: null, series })),
    () => 0,
  );
  expect(summary.measurement.totals.movingTimeS).toBe(600);
  expect(measureDraft({ ...toMeasuredDraft(summary), source: 'file' }).totals.movingTimeS).toBe(
    600,
  );
});

test('a pause between fractional times takes no step beside it', () => {
  const series = { t: [0, 10.06, 100.04, 110], distM: [0, 30, 30, 60], eleM: [0, 0, 0, 0] };
  const pauses = [{ startS: 10.06, endS: 100.04 }];
  const { totals } = measureDraft(buildDraft({ durationS: null, distanceM: null, series, pauses }));
  expect(totals).toMatchObject({ durationS: 20, movingTimeS: 20 });
});

test("points that cover little of the device's distance give no moving time", () => {
  const series = buildSeries(60, t => ({ distM: t * 3 }));
  const { totals } = measureDraft(buildDraft({ durationS: 3000, distanceM: 9000, series }));
  expect(totals.movingTimeS).toBe(3000);
});

test.each([
  ['end early', 1000, 800],
  ['cover the duration', 700, 600],
])("points that %s and time 75%% of the device's distance", (_, durationS, expectedTimeS) => {
  const series = buildSeries(700, t => ({ distM: Math.max(0, t - 100) * 3 }));
  const { totals } = measureDraft(buildDraft({ durationS, distanceM: 2400, series }));
  expect(totals.movingTimeS).toBe(expectedTimeS);
});

test('without speed data the moving time is the duration', () => {
  const series = buildSeries(200, () => ({ hr: 110, distM: 0, speedMps: 0 }));
  expect(measureSeries(series).totals).toMatchObject({
    movingTimeS: 200,
    distanceM: 0,
    ascentM: null,
  });
});

test('averages are weighted by time, with heart rate 0 missing and power 0 counted', () => {
  const series = { t: [0, 10, 20, 40], hr: [100, 100, 0, 140], powerW: [0, 0, 100, 250] };
  expect(measureSeries(series).totals).toMatchObject({ avgHr: 130, maxHr: 140, avgPowerW: 150 });
});

test('ascent ignores noise below the threshold', () => {
  const getPoint = t => ({ eleM: Math.min(t, 300) / 6 + (t % 2) });
  expect(measureTrack({ getPoint }).totals).toMatchObject({
    ascentM: expect.closeTo(50, 0.3),
    descentM: 0,
  });
});

test('plausible device totals win, and zero or absurd ones are recomputed', () => {
  const deviceTotals = { distanceM: 1750, elapsedS: 4e8, durationS: 0, avgHr: 255 };
  const { totals } = measureTrack({ deviceTotals, getPoint: () => ({ hr: 150 }) });
  expect(totals).toMatchObject({ distanceM: 1750, elapsedS: 600, durationS: 600, avgHr: 150 });
});

test('a device distance in kilometres is recomputed', () => {
  expect(measureTrack({ deviceTotals: { distanceM: 1.8 } }).totals.distanceM).toBeCloseTo(1800, 0);
});

test('normalized power follows the 30 s rolling average', () => {
  const getPowerW = t => (Math.floor(t / 60) % 2 ? 300 : 100);
  const fourthPowers = Array.from({ length: 571 }, (_, offset) => {
    const samples = Array.from({ length: 30 }, (__, index) => getPowerW(offset + index + 1));
    return (samples.reduce((sum, value) => sum + value) / 30) ** 4;
  });
  const expectedW = (fourthPowers.reduce((sum, value) => sum + value) / 571) ** 0.25;
  expect(measureTrack({ getPoint: t => ({ powerW: getPowerW(t) }) }).normalizedPowerW).toBeCloseTo(
    expectedW,
    1,
  );
});

test.each([
  ['the source', buildTrackDraft({ utcOffsetS: 7200 }), 7200],
  ['the first position', buildTrackDraft({ lat: 27.7, lon: 85.3 }), 20_700],
  ['the first position in winter', buildTrackDraft({ startTime: '2026-01-01T00:00:30Z' }), 0],
  ['the device', buildDraft(), DEVICE_OFFSET_S],
])('the UTC offset comes from %s', (_, draft, expectedOffsetS) => {
  expect(measureDraft(draft).utcOffsetS).toBe(expectedOffsetS);
});

test('a route across the date line has its real length and narrow bounds', () => {
  const series = { t: [0, 100], lat: [0.001, 0.001], lon: [179.999, -179.999] };
  const { totals, route } = measureSeries(series);
  expect(totals.distanceM).toBeCloseTo(222.39, 1);
  expect(route.bounds.maxLon - route.bounds.minLon).toBeCloseTo(0.002, 6);
});
