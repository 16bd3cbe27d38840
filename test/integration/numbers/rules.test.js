import { isRanked, isRankedEffort } from '@lapwing/shared/activity/ranking.js';
import { closeUpPauses } from '@lapwing/shared/chart/closeUpPauses.js';
import { range } from 'es-toolkit/math';
import { describe, expect, it } from 'vitest';
import {
  buildPointDraft,
  deriveNumbers,
  followStages,
  toPosition,
} from '../../support/numbers/deriveNumbers.js';
import {
  closeTo,
  createNoise,
  derivePoints,
  isDuring,
} from '../../support/numbers/syntheticPoints.js';
import { replayFixes } from '../../support/recorder/replayFixes.js';

/** Records `getFix(t)`, which is null without a signal. Returns the live totals and the draft. */
function recordFixes(durationS, getFix, setup) {
  const fixes = range(durationS + 1).flatMap(t =>
    getFix(t) ? { t, accuracyM: 5, ...getFix(t) } : [],
  );
  const recording = replayFixes(fixes, setup);
  recording.applyEntry({ type: 'pause', t: durationS });
  return { liveTotals: recording.getSnapshot(durationS).totals, draft: recording.buildDrafts()[0] };
}

describe('moving time', () => {
  it.each([
    ['a logger that repeats each position', 'ride', 8, 20],
    ['a walk with a new position every 5 s', 'walk', 1.2, 5],
    ['an open-water swim with a fix every 20 s', 'swim', 0.7, 20],
    ['a continuous swim at 3:33 /100 m', 'swim', 100 / 213, 1],
  ])('has no stops in %s', (_, sport, speedMps, fixIntervalS) => {
    const numbers = derivePoints(2400, t => toPosition(speedMps * (t - (t % fixIntervalS))), {
      sport,
    });
    expect(numbers).toMatchObject({
      movingTimeS: 2400,
      avgSpeedMps: closeTo(speedMps, 0.001),
      bests: { '1km': closeTo(1000 / speedMps, 0.2) },
    });
  });

  it('finds the stop of a logger that repeats each position', () => {
    const getDistanceM = followStages([600, 8], [120, 0], [600, 8]);
    const numbers = derivePoints(1320, t => toPosition(getDistanceM(t - (t % 20))), {
      sport: 'ride',
    });
    expect(numbers.movingTimeS).toBe(1200);
  });

  it.each([
    ['steep', 0.3, closeTo(1800, 20)],
    ['level', 0, 600],
  ])('at 0.4 m/s on foot depends on the ground, here %s', (_, grade, movingTimeS) => {
    const getDistanceM = followStages([1200, 0.4], [300, 0], [600, 1]);
    const getPoint = t => ({ ...toPosition(getDistanceM(t)), eleM: 900 + grade * getDistanceM(t) });
    expect(derivePoints(2100, getPoint, { sport: 'hike' })).toMatchObject({ movingTimeS });
  });

  it('leaves out a stop in which the positions scatter', () => {
    const getDistanceM = followStages([600, 3], [300, 0], [600, 3]);
    const getNoiseM = createNoise(1, 1.5);
    const getPoint = t => toPosition(getDistanceM(t), isDuring(t, 600, 300) ? getNoiseM() : 0);
    expect(derivePoints(1500, getPoint)).toMatchObject({
      movingTimeS: closeTo(1200, 25),
      distanceM: closeTo(3600, 40),
    });
  });

  it('leaves out the rests of a pool swim whose distance arrives at the wall', () => {
    const getDistanceM = followStages([400, 0.625], [90, 0], [400, 0.625]);
    const getPoint = t => ({ distM: 25 * Math.floor(getDistanceM(t) / 25) });
    expect(derivePoints(1200, getPoint, { sport: 'swim' }).movingTimeS).toBe(800);
  });

  it('does not take the pauses out of an elapsed time that lacks them already', () => {
    const getDistanceM = followStages([300, 3], [600, 0], [900, 3]);
    const fields = { deviceTotals: { elapsedS: 1200 }, pauses: [{ startS: 300, endS: 900 }] };
    expect(derivePoints(1800, t => toPosition(getDistanceM(t)), fields)).toMatchObject({
      elapsedS: 1800,
      durationS: 1200,
      movingTimeS: 1200,
    });
  });

  it('is the same in the live view of a slow swim, in the saved swim and in its points', () => {
    const getFix = t => ({ ...toPosition(0.47 * t), speedMps: 0.47 });
    const { liveTotals, draft } = recordFixes(1200, getFix, { sport: 'swim' });
    const measured = deriveNumbers({ ...draft, deviceTotals: {} });
    for (const { avgSpeedMps } of [liveTotals, deriveNumbers(draft), measured]) {
      expect(Math.round(100 / avgSpeedMps)).toBe(213);
    }
  });
});

describe('a typed distance', () => {
  it.each([
    ['at the end', t => (t <= 600 ? 3.2 * t : null)],
    ['at the start', t => (t >= 1206 ? 3.2 * t : null)],
    ['on a loop', t => (isDuring(t, 301, 1205) ? null : 3.2 * (t > 300 ? t - 1200 : t))],
    ['round a bend', t => (isDuring(t, 301, 1205) ? null : 3.2 * (t > 300 ? t - 600 : t))],
  ])('goes to the 20 minutes without GPS %s', (_, getNorthM) => {
    const getFix = t => getNorthM(t) !== null && { ...toPosition(getNorthM(t)), speedMps: 3.2 };
    const { draft } = recordFixes(1806, getFix, { sport: 'run' });
    const corrected = deriveNumbers(draft, { distanceM: 5770 });
    expect(Math.round(1000 / corrected.avgSpeedMps)).toBe(313);
    expect(corrected.bests).toEqual(deriveNumbers(draft).bests);
  });

  it('calibrates a treadmill, also one that reported an impossible speed', () => {
    const draft = buildPointDraft(1000, t => ({ distM: 9 * t }));
    expect(deriveNumbers(draft).bests).toEqual({});
    expect(deriveNumbers(draft, { distanceM: 4000 }).bests).toEqual({ '1km': 250 });
  });
});

describe('bests', () => {
  it('come from the run and not from the drive home through town', () => {
    const blocks = range(8).flatMap(() => [
      [40, 13],
      [30, 0],
      [30, 6],
    ]);
    const getDistanceM = followStages([1800, 3], [120, 0], ...blocks);
    const { bests, measurement } = derivePoints(2720, t => toPosition(getDistanceM(t)));
    expect(bests).toEqual({ '1km': 333.3, '5km': 1666.7 });
    expect(isRankedEffort(measurement, { startS: 1500, elapsedS: 200 })).toBe(true);
    expect(isRankedEffort(measurement, { startS: 2190, elapsedS: 25 })).toBe(false);
  });

  it.each([
    ['a ride stored as a run', 'run', followStages([600, 6], [300, 11], [900, 5.5], [200, 12])],
    [
      'a mountain bike ride stored as a run',
      'run',
      followStages(
        ...range(3).flatMap(() => [
          [560, 3.5],
          [100, 11],
        ]),
        [20, 3.5],
      ),
    ],
    ['a ride stored as a walk', 'walk', t => 5.5 * t],
    ['a run stored as a swim', 'swim', t => 2.8 * t],
    ['a motorway drive stored as a ride', 'ride', t => 31 * t],
  ])('are not set by %s, which keeps its distance', (_, sport, getDistanceM) => {
    const { bests, distanceM } = derivePoints(2000, t => toPosition(getDistanceM(t)), { sport });
    expect([bests, Math.round(distanceM)]).toEqual([{}, getDistanceM(2000)]);
  });

  it.each([
    ['a cable car', { eleM: followStages([2000, 0], [400, 1.5]) }],
    ['a fast stretch without points', { t: t => (isDuring(t, 2000, 400) ? 2000 : t) }],
  ])('do not come from %s', (_, { eleM = () => 0, t: getTimeS = t => t }) => {
    const getDistanceM = followStages([2000, 1.25], [400, 3.5], [2000, 1.25]);
    const getPoint = t => ({
      t: getTimeS(t),
      distM: getDistanceM(getTimeS(t)),
      eleM: 900 + eleM(t),
    });
    expect(derivePoints(4400, getPoint, { sport: 'hike' }).bests).toEqual({ '1km': 800 });
  });

  it('allow a world-class 10 km', () => {
    expect(derivePoints(1700, t => toPosition(6.25 * t)).bests['10km']).toBe(1600);
  });

  it.each([3e7, -3600])('do not cross a clock jump of %i s', jumpS => {
    const getPoint = t => ({ t: t > 1000 ? t + jumpS : t, distM: 4 * t });
    expect(derivePoints(2000, getPoint).bests).toEqual({ '1km': 250 });
  });
});

describe('ascent', () => {
  const deriveAscentM = (getElevationM, fields) =>
    derivePoints(3600, t => ({ distM: 3 * t, eleM: 200 + getElevationM(t) }), fields).ascentM;
  const getHillsM = (t, heightM) => (heightM / 2) * (1 - Math.cos((2 * Math.PI * t) / 360));

  it.each([
    [2, 10],
    [4, 20],
    [4, 60],
    [8, 30],
  ])('is small with drift of %i m over %i s', (sigmaM, timeConstantS) => {
    const ascentsM = range(5).map(seed => deriveAscentM(createNoise(seed, sigmaM, timeConstantS)));
    expect(ascentsM.sort((a, b) => a - b)[2]).toBeLessThan(30);
  });

  it.each([
    [4, 0.1],
    [20, 1],
  ])('counts ten hills of %i m under noise of %f m', (heightM, sigmaM) => {
    const getNoiseM = createNoise(1, sigmaM);
    expect(deriveAscentM(t => getHillsM(t, heightM) + getNoiseM())).toEqual(
      closeTo(10 * heightM, heightM),
    );
  });

  it.each([
    [8, 120, 1, 1],
    [5, 120, 0.5, 5],
    [14, 60, 1, 1],
  ])(
    'counts hills of %i m every %i s under noise of %f m',
    (heightM, periodS, sigmaM, intervalS) => {
      const getNoiseM = createNoise(1, sigmaM);
      const getElevationM = t => getHillsM((360 * t) / periodS, heightM) + getNoiseM();
      const expectedM = (heightM * 3600) / periodS;
      expect(deriveAscentM(getElevationM, { intervalS })).toEqual(
        closeTo(expectedM, 0.12 * expectedM),
      );
    },
  );

  it('counts a dip in part near the threshold, so that no sample decides about all of it', () => {
    const ascentsM = range(10, 35).map(depthDm =>
      deriveAscentM(
        t =>
          20 * Math.min(1, t / 600) -
          isDuring(t, 1080, 360) * getHillsM(t, depthDm / 10) +
          Math.max(0, t / 100 - 26),
      ),
    );
    expect([ascentsM[0], ascentsM.at(-1)]).toEqual([30, closeTo(33.4, 0.1)]);
    ascentsM
      .slice(1)
      .forEach((ascentM, index) => expect(ascentM - ascentsM[index]).toBeLessThan(0.5));
  });

  it('leaves out the calibration of an altimeter, and counts the climb of one that was stuck', () => {
    expect(deriveAscentM(t => t / 36 + (t > 1002 ? 80 : 0))).toEqual(closeTo(100, 1));
    expect(deriveAscentM(t => (isDuring(t, 1000, 600) ? 100 : t / 10))).toEqual(closeTo(360, 1));
  });

  it.each([
    [{ sport: 'swim' }, 10, null],
    [{ isIndoor: true }, 10, null],
    [{ isIndoor: true, subSport: 'virtual' }, 10, 10],
    [{ deviceTotals: { ascentM: 0 } }, 10, 0],
    [{ deviceTotals: { ascentM: 0 } }, 90, 90],
  ])('with %j and a climb of %i m is %s', (fields, climbM, expectedM) => {
    expect(deriveAscentM(t => (climbM * t) / 3600, fields)).toBe(expectedM);
  });
});

describe('a downhill sport', () => {
  const setup = { sport: 'other', subSport: 'snowboard' };
  const repeatStages = (...stages) => followStages(...stages, ...stages, ...stages);
  const getDistanceM = repeatStages([400, 4], [60, 0], [400, 7], [140, 0]);
  const getHeightM = repeatStages([400, 1], [60, 0], [400, -1], [140, 0]);

  it("leaves out the lifts, also from a device's totals that include them", () => {
    const getPoint = t => ({ ...toPosition(getDistanceM(t)), eleM: 1500 + getHeightM(t) });
    const deviceTotals = { distanceM: 13_200, ascentM: 1200 };
    const numbers = derivePoints(3000, getPoint, { ...setup, deviceTotals });
    expect(numbers).toMatchObject({
      distanceM: closeTo(8400, 50),
      movingTimeS: closeTo(1200, 15),
      ascentM: 0,
      descentM: 1200,
    });
    expect([numbers.bests, isRanked(setup)]).toEqual([{}, false]);
  });

  it('leaves them out of the live view too', () => {
    const getFix = t => ({
      ...toPosition(getDistanceM(t)),
      altitudeM: 1500 + getHeightM(t),
      speedMps: getDistanceM(t + 1) - getDistanceM(t),
    });
    const { liveTotals, draft } = recordFixes(3000, getFix, setup);
    expect(liveTotals).toMatchObject({ distanceM: closeTo(8400, 420), ascentM: 0 });
    expect(deriveNumbers(draft)).toMatchObject({
      distanceM: closeTo(liveTotals.distanceM, 0.01),
      movingTimeS: liveTotals.movingTimeS,
      ascentM: 0,
    });
  });
});

it("gives a virtual activity the device's time zone, not that of the game's world", () => {
  const getPoint = t => ({ lat: -11.64 + t / 10_000, lon: 166.95 });
  const getOffsetS = subSport =>
    derivePoints(60, getPoint, { sport: 'ride', subSport }).measurement.utcOffsetS;
  expect([null, 'virtual'].map(getOffsetS)).toEqual([39_600, 0]);
});

it('closes up a very long pause on the time axis, and keeps a short one', () => {
  const overview = { t: [0, 1000, 1300, 2000, 90_000, 91_000], isGap: [0, 0, 1, 0, 1, 0] };
  expect(closeUpPauses(overview)).toEqual([0, 1000, 1300, 2000, 2000, 3000]);
});
