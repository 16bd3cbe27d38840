import { normalizeSeries } from '@lapwing/shared/track/normalizeSeries.js';
import { describe, expect, it } from 'vitest';
import { buildDraft } from '../../support/buildDraft.js';
import {
  buildPointDraft,
  deriveNumbers,
  followStages,
  toPosition,
} from '../../support/numbers/deriveNumbers.js';
import { closeTo, derivePoints, isDuring } from '../../support/numbers/syntheticPoints.js';

describe('cleaning', () => {
  const getLiveHr = t => 140 + (t % 7);
  const getLivePowerW = t => 198 + (t % 5);

  it('takes the place, time zone and bounds from after stale first fixes', () => {
    const getPoint = t => (t < 20 ? { lat: 35.68, lon: 139.69 } : toPosition(3 * t));
    const { measurement } = derivePoints(600, getPoint);
    expect(measurement).toMatchObject({
      utcOffsetS: 7200,
      route: { firstFix: { t: 20 }, bounds: { maxLon: 10 } },
      cleanedPointCounts: { position: 20 },
    });
  });

  it('removes an excursion that starts and ends in a stop', () => {
    const getDistanceM = followStages([900, 1.4], [180, 0], [900, 1.4]);
    const getPoint = t => toPosition(getDistanceM(t), Math.max(0, 240 - 20 * Math.abs(t - 990)));
    const numbers = derivePoints(1980, getPoint, { sport: 'walk', intervalS: 2 });
    expect(numbers).toMatchObject({ distanceM: closeTo(2520, 1), movingTimeS: 1800 });
  });

  it.each([
    ['a position that does not return', t => toPosition(3 * t, t > 300 ? 70 : 0)],
    [
      "an excursion in the device's distance",
      t => ({ distM: followStages([300, 3], [18, 20], [600, 3])(t) }),
    ],
  ])('gives %s the pace around it', (_, getPoint) => {
    expect(derivePoints(900, getPoint, { intervalS: 3 }).bests['1km']).toBeCloseTo(333.3, 0);
  });

  it('bridges wrong fixes that scatter around one spot along the bend', () => {
    const getPoint = t =>
      isDuring(t, 500, 30)
        ? toPosition(30_000 + (t % 3), t % 2)
        : toPosition(200 * Math.sin(t / 20), 200 * Math.cos(t / 20));
    expect(derivePoints(600, getPoint, { sport: 'ride' })).toMatchObject({
      distanceM: closeTo(6000, 6),
      bests: { '1km': closeTo(100, 1) },
    });
  });

  it.each([
    ['a peak that fades', t => t >= 300 && 230 - 5 * (t - 300)],
    ['a peak that builds up', t => t <= 300 && 195 - 3 * (300 - t)],
    ['a dry strap in the first minutes', t => t < 240 && 215 + (t % 9)],
    ['a gradual peak above 220 bpm', t => 240 - 3 * Math.abs(t - 300)],
    ['a plateau', t => isDuring(t, 300, 50) && 185],
  ])('leaves %s out of the heart rate', (_, getFaultyHr) => {
    const getPoint = t => ({ hr: Math.max(getLiveHr(t), getFaultyHr(t)) });
    const { avgHr, maxHr } = derivePoints(1200, getPoint, { intervalS: 2 });
    expect(avgHr).toEqual(closeTo(143, 1.1));
    expect(maxHr).toBeLessThan(180);
  });

  it('leaves out a heart rate spike between readings that are 53 and 17 s away', () => {
    const series = { t: [0, 40, 80, 133, 150, 190, 230], hr: [160, 164, 169, 219, 164, 160, 158] };
    expect(deriveNumbers(buildDraft({ series })).maxHr).toBe(169);
  });

  it('drops a possible power that doubles a sprint for a second, but not the peak of one', () => {
    const deriveMaxW = sprintW =>
      derivePoints(600, t => ({ powerW: sprintW[t - 300] ?? getLivePowerW(t) })).maxPowerW;
    expect(deriveMaxW([900, 1000, 2400, 950, 800])).toBe(1000);
    expect(deriveMaxW([900, 1400, 1900, 1450, 1100])).toBe(1900);
  });

  it('drops the surges around an impossible one, but not a sprint next to a spike', () => {
    const deriveBestW = faultS =>
      derivePoints(600, t => ({
        powerW: getLivePowerW(t) + 3000 * isDuring(t, 300, faultS) + 1000 * isDuring(t, 320, 10),
      })).bests['5s'];
    expect([10, 1].map(deriveBestW)).toEqual([closeTo(200, 1), 1200]);
  });

  it('keeps the rest of a sprint that holds a spike', () => {
    const getPoint = t => ({
      powerW: isDuring(t, 300, 10) ? 1000 + 2500 * isDuring(t, 303, 3) : 200,
    });
    expect(derivePoints(600, getPoint)).toMatchObject({ maxPowerW: 1000, bests: { '5s': 1000 } });
  });

  it.each([
    ['drifts away', t => 50 * (t - 280)],
    ['is displaced', () => 400],
  ])('leaves out a position that %s before a signal gap', (_, getEastM) => {
    const getPoint = t =>
      isDuring(t, 300, 200) ? {} : toPosition(3 * t, isDuring(t, 281, 19) ? getEastM(t) : 0);
    expect(derivePoints(900, getPoint)).toMatchObject({
      distanceM: closeTo(2700, 1),
      bests: { '1km': closeTo(333.3, 0.5) },
    });
  });

  it('leaves out elevations that are displaced before a signal gap, and a first one of 0', () => {
    const getElevationM = t => (t === 0 ? 0 : 10 + t / 20 + 200 * isDuring(t, 280, 20));
    const getPoint = t => (isDuring(t, 300, 200) ? {} : { eleM: getElevationM(t) });
    expect(derivePoints(900, getPoint)).toMatchObject({ ascentM: closeTo(45, 0.2), descentM: 0 });
  });

  it('bridges one stuck minute on a trainer', () => {
    const getPoint = t => ({ powerW: isDuring(t, 600, 60) ? 640 : getLivePowerW(t) });
    const { bests } = derivePoints(1300, getPoint, { sport: 'ride', isIndoor: true });
    expect(bests).toMatchObject({ '1min': closeTo(200, 0.2), '20min': 200 });
  });

  it.each([
    ['jumps away and drifts back', t => isDuring(t, 900, 40) * 10 * (940 - t)],
    ['drifts away and jumps back', t => isDuring(t, 900, 40) * 10 * (t - 900)],
    ['alternates with a wrong one', t => isDuring(t, 900, 20) * 300 * (t % 2)],
    ['settles gradually', t => 800 * Math.exp(-t / 6)],
  ])('leaves out a position that %s', (_, getEastM) => {
    expect(derivePoints(2400, t => toPosition(3 * t, getEastM(t)))).toMatchObject({
      distanceM: closeTo(7200, 80),
      bests: { '1km': closeTo(333.3, 3) },
    });
  });

  it('keeps a fast lap of a track that holds one jump', () => {
    const getDistanceM = followStages([600, 2.5], [70, 400 / 70], [600, 2.5]);
    const getAngle = t => getDistanceM(t) / 63.7;
    const getPoint = t =>
      toPosition(63.7 * Math.sin(getAngle(t)), 63.7 * Math.cos(getAngle(t)) + (t > 630 ? 70 : 0));
    expect(derivePoints(1270, getPoint).distanceM).toEqual(closeTo(3400, 15));
  });

  it('keeps a sprint and a winding descent', () => {
    const getDistanceM = followStages([200, 6], [3, 11], [3, 16], [200, 23], [200, 6]);
    const sprintW = [600, 1100, 1400, 1350, 1300, 1250, 1100, 800];
    const getPoint = t => ({
      ...toPosition(200 * Math.sin(getDistanceM(t) / 200), 200 * Math.cos(getDistanceM(t) / 200)),
      eleM: 900 - followStages([200, 0], [206, 2])(t),
      powerW: sprintW[t - 100] ?? getLivePowerW(t),
    });
    const { measurement, bests, maxPowerW } = derivePoints(600, getPoint, { sport: 'ride' });
    expect([measurement.cleanedPointCounts, measurement.impossibleRanges]).toEqual([{}, []]);
    expect([maxPowerW, bests['5s'], bests['1km']]).toEqual([1400, 1280, 43.5]);
  });

  it('keeps a descent that follows a signal gap', () => {
    const getDistanceM = followStages([300, 4], [60, 20], [300, 8]);
    const getPoint = t => (isDuring(t, 200, 100) ? {} : toPosition(getDistanceM(t)));
    expect(derivePoints(600, getPoint, { sport: 'ride' }).bests['1km']).toBe(50);
  });

  it("replaces a device's totals that include a spike, in laps too", () => {
    const deviceTotals = { maxPowerW: 1900, avgPowerW: 200, maxHr: 230, avgHr: 143 };
    const getPoint = t => ({ powerW: t === 90 ? 1900 : 200, hr: isDuring(t, 200, 4) ? 230 : 143 });
    const laps = [{ startS: 0, ...deviceTotals }, { startS: 300 }];
    const numbers = derivePoints(600, getPoint, { sport: 'ride', deviceTotals, laps });
    const expected = { maxPowerW: 200, avgPowerW: 200, maxHr: 143, avgHr: 143 };
    expect(numbers).toMatchObject({ ...expected, laps: [expected, expected] });
  });

  it('drops stuck readings, but not the constant power of a trainer', () => {
    const getPoint = t =>
      isDuring(t, 300, 400)
        ? { hr: 171, powerW: 450 }
        : { hr: getLiveHr(t), powerW: getLivePowerW(t) };
    expect(derivePoints(1000, getPoint, { sport: 'ride' })).toMatchObject({
      maxHr: 146,
      bests: { '1min': 200 },
      measurement: { cleanedPointCounts: { hr: 400, powerW: 400 } },
    });
    expect(derivePoints(1000, getPoint, { sport: 'ride', isIndoor: true }).bests['5min']).toBe(450);
  });

  it.each([12, 300])('lets the reading after a dropout of %i s stand for one second', gapS => {
    const getPowerW = t => (t === 60 + gapS ? 600 : 100);
    const getPoint = t => ({ powerW: isDuring(t, 60, gapS) ? null : getPowerW(t) });
    const { bests, avgPowerW } = derivePoints(gapS + 125, getPoint);
    expect([bests['5s'], avgPowerW]).toEqual([200, 104]);
  });

  it("leaves the source's points alone, and can be turned off", () => {
    const getPoint = t =>
      t === 50
        ? { ...toPosition(900), hr: 230, eleM: 0 }
        : { ...toPosition(3 * t), hr: 140, eleM: 500 };
    const draft = buildPointDraft(100, getPoint);
    draft.series = normalizeSeries(draft.series);
    const sourceSeries = structuredClone(draft.series);
    expect(deriveNumbers(draft).measurement.cleanedPointCounts).toEqual({
      position: 1,
      hr: 1,
      eleM: 1,
    });
    expect(draft.series).toEqual(sourceSeries);
    const { series, measurement } = deriveNumbers({ ...draft, isCleaningDisabled: true });
    expect(series).toMatchObject(sourceSeries);
    expect(measurement.cleanedPointCounts).toEqual({});
  });
});
