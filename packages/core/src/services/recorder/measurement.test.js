import { expectWithin } from '@lapwing/test/support/assertions.js';
import { ROUTE_ORIGIN } from '@lapwing/test/support/gps/simulateMotion.js';
import { createRandom } from '@lapwing/test/support/gps/simulateOuting.js';
import { createRecorderHarness } from '@lapwing/test/support/recorder/createRecorderHarness.js';
import { beforeEach, describe, expect, it } from 'vitest';

let harness;
let recorder;
beforeEach(async () => {
  harness = await createRecorderHarness();
  ({ recorder } = harness.services);
});

const dropFix = () => null;

describe('distance and time', () => {
  it.each([
    ['below 0.3 m/s', random => 0.3 * random()],
    ['absent', () => null],
  ])('adds nothing for drift during a stop, with reported speed %s', async (_, drawSpeedMps) => {
    const random = createRandom(1);
    await harness.startRecording({ sport: 'walk' });
    await harness.moveAthlete(400, 1.5);
    await harness.moveAthlete(600, 0, () => ({
      offset: { eastM: 5.6 * (random() - 0.5), northM: 5.6 * (random() - 0.5) },
      accuracyM: 10,
      speedMps: drawSpeedMps(random),
    }));
    await harness.moveAthlete(400, 1.5);
    const activity = await harness.finishRecording();
    expectWithin(activity.distanceM, 1200, 24);
    expectWithin(activity.movingTimeS, 800, 20);
    expect(activity.durationS).toBe(1400);
  });

  it('ignores a cached first fix from another town', async () => {
    await harness.startRecording();
    const timeMs = Date.parse('2026-10-06T07:20:00Z');
    harness.emitFix({ timeMs, offset: { eastM: 6000 }, accuracyM: 15 });
    expect((await recorder.getState()).gps).toMatchObject({ quality: 'searching', position: null });
    await harness.moveAthlete(5, 0, second => (second < 5 ? null : { speedMps: 3 }));
    await harness.moveAthlete(300, 3);
    const activity = await harness.finishRecording();
    expect(activity).toMatchObject({
      ...ROUTE_ORIGIN,
      startTime: '2026-10-06T08:00:00.000Z',
      durationS: 305,
    });
    expectWithin(activity.distanceM, 900, 9);
  });

  it.each([-120, -2, 30, 3600])('is unaffected by a clock change of %i s', async shiftS => {
    await harness.startRecording();
    await harness.moveAthlete(300, 3);
    harness.clock.setTimeMs(harness.clock.getTimeMs() + shiftS * 1000);
    harness.clock.setTimeZone('Asia/Tokyo');
    expect((await harness.getRecording()).totals.durationS).toBe(300);
    await harness.moveAthlete(300, 3);
    const activity = await harness.finishRecording();
    expect(activity).toMatchObject({
      startTime: '2026-10-06T08:00:00.000Z',
      utcOffsetS: 0,
      durationS: 600,
    });
    expectWithin(activity.distanceM, 1800, 18);
    expect(activity.series.t).toEqual(Array.from({ length: 600 }, (_, index) => index + 1));
  });

  it.each([-600, -20, 600])("records when the receiver's clock is off by %i s", async skewS => {
    await harness.startRecording();
    await harness.moveAthlete(300, 3, () => ({ timeMs: harness.clock.getTimeMs() + skewS * 1000 }));
    expectWithin((await harness.finishRecording()).distanceM, 900, 9);
  });

  it('gives fixes that arrive late in a burst their own times', async () => {
    await harness.startRecording();
    await harness.moveAthlete(80, 3, second => (second > 60 ? null : {}));
    for (let ageS = 19; ageS >= 0; ageS -= 1) {
      const timeMs = harness.clock.getTimeMs() - ageS * 1000;
      harness.emitFix({ timeMs, offset: { northM: -3 * ageS }, speedMps: 3 });
    }
    const { pointCount, recordingReport } = await harness.finishRecording();
    expect([pointCount, recordingReport.gaps.count]).toEqual([80, 0]);
  });

  it('rejects and reports repeated, inaccurate and impossible fixes', async () => {
    const buildFaults = timeMs => ({
      20: { timeMs: timeMs - 1000 },
      40: { accuracyM: 80, offset: { eastM: 70 } },
      50: { accuracyM: null },
      60: { offset: { eastM: 150 } },
      70: { lat: NaN },
      80: { timeMs: timeMs - 600_000 },
    });
    await harness.startRecording();
    await harness.moveAthlete(101, 3, second => buildFaults(harness.clock.getTimeMs())[second]);
    const { distanceM, recordingReport } = await harness.finishRecording();
    expectWithin(distanceM, 300, 1);
    expect(recordingReport).toMatchObject({
      usedFixCount: 95,
      meanAccuracyM: 5,
      rejectedFixCounts: { stale: 1, repeated: 1, inaccurate: 2, impossible: 2 },
    });
  });

  it('bridges a tunnel with a straight line, but never a pause', async () => {
    await harness.startRecording();
    await harness.moveAthlete(101, 3);
    await harness.moveAthlete(100, 3, dropFix);
    await harness.moveAthlete(100, 3);
    await recorder.pauseRecording();
    await harness.moveAthlete(200, 3);
    await recorder.resumeRecording();
    await harness.moveAthlete(101, 3);
    const activity = await harness.finishRecording();
    expectWithin(activity.distanceM, 1200, 1);
    expect(activity).toMatchObject({
      durationS: 402,
      elapsedS: 602,
      pauses: [{ startS: 301, endS: 501 }],
      recordingReport: { gaps: { count: 1, durationS: 101 } },
    });
  });

  it('bridges a tunnel in which the phone repeats its last position', async () => {
    await harness.startRecording();
    await harness.moveAthlete(101, 3);
    await harness.moveAthlete(100, 3, second => ({
      offset: { northM: -3 * second },
      accuracyM: 6 + second / 4,
      speedMps: 0,
    }));
    await harness.moveAthlete(100, 3);
    expect(await harness.finishRecording()).toMatchObject({
      distanceM: 900,
      movingTimeS: 300,
      recordingReport: { gaps: { count: 1 }, rejectedFixCounts: { repeated: 100 } },
    });
  });

  it('saves a recording that started with the clock reset to 1970', async () => {
    harness.clock.setTimeMs(5000);
    await harness.startRecording();
    await harness.moveAthlete(101, 3);
    expect(await harness.finishRecording()).toMatchObject({ distanceM: 300, durationS: 101 });
  });

  it('counts a scramble that is slower than the stop speed', async () => {
    await harness.startRecording({ sport: 'hike' });
    await harness.moveAthlete(2000, 0.25, () => ({ accuracyM: 10 }));
    const { distanceM, series } = await harness.finishRecording();
    expectWithin(distanceM, 500, 40);
    expectWithin(series.distM.at(-1), distanceM, 0.01);
  });

  it('keeps the duration of a time-only recording that ran for days', async () => {
    await harness.startRecording({ isIndoor: true });
    harness.clock.advanceTime(9 * 86_400_000);
    expect((await harness.finishRecording()).durationS).toBe(9 * 86_400);
  });
});

describe('options', () => {
  it('neither pauses, laps nor speaks by default', async () => {
    await harness.startRecording();
    await harness.moveAthlete(400, 3);
    await harness.moveAthlete(60, 0);
    expect(await harness.finishRecording()).toMatchObject({ durationS: 460, laps: [] });
    expect(harness.speechService.cues.getValue()).toEqual([]);
  });

  it('pauses at a stop and resumes by itself, with a timer that never goes back', async () => {
    await harness.startRecording({ options: { hasAutoPause: true } });
    const snapshots = [];
    for (let second = 0; second <= 300; second += 1) {
      await harness.moveAthlete(1, second > 100 && second <= 200 ? 0 : 3);
      snapshots.push(await harness.getRecording());
    }
    const durationsS = snapshots.map(({ totals }) => totals.durationS);
    expect(durationsS).toEqual([...durationsS].sort((a, b) => a - b));
    expect([snapshots[110].status, snapshots[205].status]).toEqual(['autoPaused', 'recording']);
    const activity = await harness.finishRecording();
    expectWithin(activity.durationS, 201, 6);
    expectWithin(activity.distanceM, 600, 6);
  });

  it.each([0, 1800])('stays auto-paused for a stop of %i s without a signal', async stopS => {
    await harness.startRecording({ options: { hasAutoPause: true } });
    await harness.moveAthlete(101, 3);
    await harness.moveAthlete(30, 0);
    await harness.moveAthlete(stopS, 0, dropFix);
    await harness.moveAthlete(100, 3, dropFix);
    await harness.moveAthlete(100, 3);
    const activity = await harness.finishRecording();
    expectWithin(activity.durationS, 301, 6);
    expectWithin(activity.movingTimeS, 300, 2);
    expectWithin(activity.distanceM, 900, 3);
  });

  it('does not end a manual pause when the athlete moves', async () => {
    await harness.startRecording({ options: { hasAutoPause: true } });
    await harness.moveAthlete(30, 0);
    await recorder.pauseRecording();
    await harness.moveAthlete(30, 3);
    expect(await harness.getRecording()).toMatchObject({
      status: 'paused',
      totals: { distanceM: 0 },
    });
  });

  it.each([
    ['metric', [1000, 1000, 1000, 596], 250],
    ['imperial', [1609, 1609, 377], 403],
  ])('laps and speaks at each %s unit, also in a tunnel', async (unitSystem, lapsM, splitS) => {
    await harness.startRecording({
      options: { autoLapUnitSystem: unitSystem, hasSpokenSplits: true },
    });
    await harness.moveAthlete(900, 4, second => (second > 200 && second < 600 ? null : {}));
    const { laps } = await harness.finishRecording();
    expect(laps.map(lap => Math.round(lap.distanceM))).toEqual(lapsM);
    expect(laps.reduce((sum, lap) => sum + lap.durationS, 0)).toBe(900);
    expect(harness.speechService.cues.getValue().at(-1)).toMatchObject({
      unitSystem,
      splitDurationS: splitS,
    });
  });

  it('applies a change in mid-recording, and does not repeat splits after a restart', async () => {
    await harness.startRecording();
    await harness.moveAthlete(301, 4);
    await recorder.setOptions({ autoLapUnitSystem: 'metric', hasSpokenSplits: true });
    await harness.moveAthlete(300, 4);
    await harness.killApp();
    const { laps } = await harness.finishRecording();
    expect(laps.map(lap => lap.distanceM)).toEqual([2000, 400]);
    expect(harness.speechService.cues.getValue()).toMatchObject([{ distanceM: 2000 }]);
  });

  it('divides a tunnel between the laps that are taken in it', async () => {
    await harness.startRecording();
    await harness.moveAthlete(101, 3);
    for (const durationS of [60, 30]) {
      await harness.moveAthlete(durationS, 3, dropFix);
      await recorder.startLap();
    }
    await harness.moveAthlete(10, 3, dropFix);
    await harness.moveAthlete(100, 3);
    expect((await harness.finishRecording()).laps).toMatchObject([
      { distanceM: 480, movingTimeS: 160 },
      { distanceM: 90, movingTimeS: 30 },
      { distanceM: 330, movingTimeS: 110 },
    ]);
  });

  it('takes one lap for a double tap, and no empty lap at the end', async () => {
    await harness.startRecording();
    await harness.moveAthlete(61, 3);
    await Promise.all([recorder.startLap(), recorder.startLap()]);
    await harness.moveAthlete(30, 3);
    await recorder.startLap();
    expect((await harness.finishRecording()).laps).toMatchObject([
      { distanceM: 180, durationS: 61 },
      { distanceM: 90, durationS: 30 },
    ]);
  });
});
