// The recorder's state machine with the app's wording: what an athlete hears, and when.
import { describeCue } from '@lapwing/app/src/i18n/cueText.js';
import { summarizeActivity } from '@lapwing/shared/activity/summarizeActivity.js';
import { offsetPosition } from '@lapwing/shared/calc/geo.js';
import { validateDraft } from '@lapwing/shared/schemas/activityDraft.js';
import { compareLapToTarget } from '@lapwing/shared/workouts/workoutSteps.js';
import { describe, expect, it } from 'vitest';
import { ROUTE_ORIGIN } from '../../support/gps/simulateMotion.js';
import { replayFixes, toFixEntry } from '../../support/recorder/replayFixes.js';

const PACE_TARGET = { metric: 'pace', min: 1000 / 255, max: 1000 / 245 };
const defineStep = (kind, type, value, target) => ({
  kind,
  length: type && { type, value },
  target,
});

/** An athlete with exact fixes, going north. `spoken` holds `[second, text]`. */
function startAthlete({ steps, sport = 'run', ...setup }) {
  const recording = replayFixes([], {
    sport,
    workout: steps && { name: 'Test', sport, steps },
    ...setup,
  });
  const spoken = [];
  let t = 0;
  let northM = 0;

  function applyEntry(entry) {
    for (const cue of recording.applyEntry({ t, ...entry })) spoken.push([t, describeCue(cue)]);
  }

  function emitSecond({ speedMps, gradient = 0, ...values }) {
    applyEntry({ type: 'reading', values });
    if (setup.isIndoor) return;
    const position = offsetPosition(ROUTE_ORIGIN, { eastM: 0, northM });
    applyEntry(
      toFixEntry({ t, ...position, speedMps, accuracyM: 4, altitudeM: gradient * northM }),
    );
  }

  return {
    spoken,
    applyEntry,
    listTexts: pattern => spoken.filter(([, text]) => pattern.test(text)),
    getSnapshot: () => recording.getSnapshot(t),
    skipTime(durationS, speedMps = 0) {
      t += durationS;
      northM += speedMps * durationS;
    },
    holdEffort(durationS, effort) {
      if (t === 0) emitSecond(effort);
      for (let count = 0; count < durationS; count += 1) {
        this.skipTime(1, effort.speedMps);
        emitSecond(effort);
      }
    },
    listSavedLaps() {
      applyEntry({ type: 'pause' });
      return summarizeActivity(validateDraft(recording.buildDrafts()[0]), () => 0).track.laps;
    },
  };
}

describe('a workout', () => {
  const intervals = {
    kind: 'repeat',
    count: 2,
    steps: [defineStep('work', 'distance', 1000, PACE_TARGET), defineStep('recovery', 'time', 60)],
  };

  it('announces each step, counts down to the next and gives the result', () => {
    const athlete = startAthlete({ steps: [intervals], options: { hasSpokenSplits: true } });
    athlete.holdEffort(620, { speedMps: 4 });
    expect(athlete.spoken.slice(0, 11)).toEqual([
      [0, 'Rep 1 of 2. 1000 metres. Pace 4 oh 5 to 4 15 per kilometre.'],
      [225, '100 metres to go.'],
      [247, '3'],
      [248, '2'],
      [249, '1'],
      [
        250,
        'Recovery. 1 minute. Last rep 4 minutes 10 seconds. Pace 4 10 per kilometre. On target.',
      ],
      [300, '10 seconds to go.'],
      [307, '3'],
      [308, '2'],
      [309, '1'],
      [310, 'Rep 2 of 2. 1000 metres. Pace 4 oh 5 to 4 15 per kilometre.'],
    ]);
    expect(athlete.spoken.at(-1)).toEqual([620, 'Workout complete.']);
    athlete.holdEffort(130, { speedMps: 4 });
    expect(athlete.listTexts(/Split/)).toEqual([
      [750, '3 kilometres. Split 4 minutes 10 seconds. Total time 12 minutes 30 seconds.'],
    ]);
  });

  it('saves each step as a named lap with its target, and skips one on Lap', () => {
    const warmUp = { ...defineStep('warmUp'), name: 'Drills', target: { metric: 'hr', zone: 2 } };
    const targetReferences = { zoneBounds: { hr: [100, 120, 140, 160, 180] } };
    const options = { autoLapLength: { type: 'time', value: 20 } };
    const athlete = startAthlete({ steps: [warmUp, intervals], targetReferences, options });
    athlete.holdEffort(100, { speedMps: 5, hr: 130 });
    athlete.applyEntry({ type: 'lap' });
    athlete.applyEntry({ type: 'lap' });
    athlete.holdEffort(230, { speedMps: 5, hr: 170 });
    athlete.applyEntry({ type: 'lap' });
    athlete.holdEffort(10, { speedMps: 5, hr: 170 });
    const laps = athlete.listSavedLaps();
    expect(laps).toMatchObject([
      {
        name: 'Drills',
        durationS: 100,
        avgHr: 130,
        isManual: true,
        target: { zone: 2, min: 120, max: 140 },
      },
      {
        distanceM: 1000,
        durationS: 200,
        step: { kind: 'work', repetition: 1 },
        target: PACE_TARGET,
      },
      { durationS: 30, step: { kind: 'recovery' }, isManual: true },
      { distanceM: 50, step: { kind: 'work', repetition: 2, repetitionCount: 2 } },
    ]);
    expect(laps.map(lap => compareLapToTarget(lap, lap.target).verdict)).toEqual([
      'onTarget',
      'high',
      null,
      'high',
    ]);
  });

  it('runs a timed recovery through a stop with auto-pause, but not through a manual pause', () => {
    const athlete = startAthlete({ steps: [intervals], options: { hasAutoPause: true } });
    athlete.holdEffort(250, { speedMps: 4 });
    athlete.holdEffort(40, { speedMps: 0 });
    expect(athlete.getSnapshot()).toMatchObject({
      status: 'recording',
      guidance: { workout: { remainder: 20 } },
    });
    athlete.applyEntry({ type: 'pause' });
    athlete.skipTime(100);
    athlete.applyEntry({ type: 'resume' });
    athlete.holdEffort(30, { speedMps: 0 });
    expect(athlete.listTexts(/^Rep 2/)).toMatchObject([[410, expect.any(String)]]);
    expect(athlete.getSnapshot().status).toBe('autoPaused');
    expect(athlete.listTexts(/Speed up/)).toEqual([]);
    athlete.applyEntry({ type: 'lap' });
    athlete.holdEffort(60, { speedMps: 0 });
    expect(athlete.spoken.at(-1)).toEqual([480, 'Workout complete.']);
  });

  it('catches up after a tunnel, and announces only the step that it has reached', () => {
    const athlete = startAthlete({ steps: [intervals] });
    athlete.holdEffort(200, { speedMps: 4 });
    athlete.skipTime(149, 4);
    athlete.holdEffort(1, { speedMps: 4 });
    expect(athlete.spoken.slice(1)).toEqual([[350, expect.stringMatching(/^Rep 2 of 2/)]]);
    expect(athlete.getSnapshot().guidance.workout.remainder).toBeCloseTo(840, 0);
  });

  it('cues after the pace has settled, ever less often, and stops once it is corrected', () => {
    const athlete = startAthlete({ steps: [defineStep('work', 'time', 1200, PACE_TARGET)] });
    athlete.holdEffort(500, { speedMps: 3.2 });
    expect(athlete.getSnapshot().guidance.workout.reading.state).toBe('low');
    athlete.holdEffort(400, { speedMps: 4 });
    expect(athlete.getSnapshot().guidance.workout.reading.state).toBe('onTarget');
    expect(athlete.spoken.slice(1).map(([t]) => t)).toEqual([10, 70, 190, 430]);
    expect(athlete.spoken[2][1]).toMatch(/^Speed up\. Pace 5 1[23] per kilometre\.$/);
  });

  it('gives heart rate a minute to respond, and turns a share of FTP into watts', () => {
    const steps = [
      defineStep('work', 'time', 120, { metric: 'hr', min: 150, max: 160 }),
      defineStep('work', 'time', 120, { metric: 'power', minPercent: 88, maxPercent: 94 }),
    ];
    const athlete = startAthlete({
      sport: 'ride',
      isIndoor: true,
      steps,
      targetReferences: { ftpW: 250 },
    });
    athlete.holdEffort(55, { hr: 120, powerW: 150 });
    athlete.holdEffort(65, { hr: 155, powerW: 150 });
    athlete.holdEffort(30, { hr: 155, powerW: 280 });
    expect(athlete.listTexts(/Push|Ease|Power/)).toEqual([
      [
        120,
        'Work. 2 minutes. Power 220 to 235 watts. Last step 2 minutes. Heart rate 139. Below target.',
      ],
      [132, 'Ease off. Power 280 watts.'],
    ]);
  });

  it('speaks miles and yards, but keeps a track distance in metres', () => {
    const steps = [
      defineStep('work', 'distance', 400, PACE_TARGET),
      defineStep('coolDown', 'distance', 804.672),
    ];
    const athlete = startAthlete({ steps, options: { unitSystem: 'imperial' } });
    athlete.holdEffort(100, { speedMps: 4 });
    expect(athlete.listTexts(/\./).map(([, text]) => text)).toEqual([
      'Work. 400 metres. Pace 6 34 to 6 50 per mile.',
      '100 yards to go.',
      'Cool-down. 0.5 miles. Last step 1 minute 40 seconds. Pace 6 42 per mile. On target.',
    ]);
  });
});

describe('without a workout', () => {
  it("alerts for the sport's own limits, but not for a spike or a stop", () => {
    const limits = [
      { sport: 'run', metric: 'hr', max: 160 },
      { sport: 'run', metric: 'pace', min: 3 },
      { sport: 'ride', metric: 'hr', max: 100 },
    ];
    const athlete = startAthlete({ options: { limits } });
    athlete.holdEffort(100, { speedMps: 4, hr: 150 });
    athlete.holdEffort(1, { speedMps: 4, hr: 210 });
    athlete.holdEffort(60, { speedMps: 0, hr: 150 });
    athlete.holdEffort(60, { speedMps: 4, hr: 150 });
    expect(athlete.spoken).toEqual([]);
    athlete.holdEffort(50, { speedMps: 2.5, hr: 172 });
    expect(athlete.spoken.map(([, text]) => text.split('.')[0])).toEqual([
      'Heart rate high',
      'Too slow',
    ]);
    expect(athlete.getSnapshot().guidance.alerts).toHaveLength(2);
    athlete.applyEntry({ type: 'pause' });
    expect(athlete.getSnapshot().guidance.alerts).toEqual([]);
  });

  it.each([
    [{ type: 'distance', value: 400 }, false, [100, 100, 50]],
    [{ type: 'time', value: 90 }, false, [90, 90, 70]],
    [{ type: 'time', value: 90 }, true, [90, 90, 70]],
  ])('laps after %j, indoors: %s, across a pause', (autoLapLength, isIndoor, durationsS) => {
    const athlete = startAthlete({ isIndoor, options: { autoLapLength } });
    athlete.holdEffort(120, { speedMps: 4 });
    athlete.applyEntry({ type: 'pause' });
    athlete.skipTime(499);
    athlete.applyEntry({ type: 'resume', t: 620 });
    athlete.holdEffort(131, { speedMps: 4 });
    const laps = athlete.listSavedLaps();
    expect(laps.map(lap => lap.durationS)).toEqual(durationsS);
    expect(laps.map(lap => Math.round(lap.distanceM))).toEqual(
      durationsS.map(timeS => (isIndoor ? 0 : 4 * timeS)),
    );
    expect(laps[2].startS).toBe(750 - durationsS[2]);
  });

  it('sums up a manual lap, and has the values of the newer live fields', () => {
    const athlete = startAthlete({ sport: 'ride', options: { hasSpokenLaps: true } });
    const effort = { speedMps: 10, gradient: 0.06, hr: 140 };
    athlete.holdEffort(125, { ...effort, powerW: 200 });
    athlete.applyEntry({ type: 'lap' });
    athlete.holdEffort(8, { ...effort, powerW: 300 });
    athlete.holdEffort(2, { ...effort, powerW: 600 });
    expect(athlete.spoken).toEqual([
      [
        125,
        'Lap 1. 2 minutes 5 seconds. 1.25 kilometres. Speed 36 kilometres an hour. Power 200 watts. Heart rate 140.',
      ],
    ]);
    expect(athlete.getSnapshot()).toMatchObject({
      lap: { avgPowerW: 360, avgSpeedMps: 10 },
      guidance: { liveValues: { recentPowerW: 500, gradient: expect.closeTo(0.06, 3) } },
    });
  });
});
