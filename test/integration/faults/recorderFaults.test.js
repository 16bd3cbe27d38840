import { isCapturing } from '@lapwing/shared/recording/createRecording.js';
import { sumBy } from 'es-toolkit/math';
import { expect, it } from 'vitest';
import { createRandom } from '../../support/gps/simulateOuting.js';
import { createRecorderHarness } from '../../support/recorder/createRecorderHarness.js';

const SEQUENCE_COUNT = 1000;
const SEQUENCES_PER_TEST = 100;
const STEP_COUNT = 16;
const MAX_MICROTASK_COUNT = 120;
const EXPECTED_ERROR_CODES = [
  'storage_full',
  'no_recording',
  'recording_in_progress',
  'empty_recording',
];
const WORKOUT_SEQUENCE_COUNT = Number(process.env.WORKOUT_FAULT_RUN_COUNT ?? 30);
const SPEED_MPS = 3;

// Each distance is a whole number of seconds at SPEED_MPS.
const STEP_LENGTHS = [{ type: 'time', value: 4 }, { type: 'distance', value: 15 }, null];
const WORKOUT = {
  name: 'Short steps',
  sport: 'run',
  steps: [
    { kind: 'repeat', count: 60, steps: STEP_LENGTHS.map(length => ({ kind: 'work', length })) },
  ],
};
const SETUP = { sport: 'run', workout: WORKOUT };

function ignoreExpectedError(error) {
  if (!EXPECTED_ERROR_CODES.includes(error.code)) throw error;
}

/**
 * Runs random steps and keeps, apart from the recorder, the bounds of each recording's fix count:
 * `minFixCount` fixes had the chance to be written, and `maxFixCount` were delivered.
 */
function createFaultDriver(harness, random) {
  const boundsById = new Map();
  let isDiskFull = false;

  const drawInteger = limit => Math.floor(random() * limit);
  const runCommand = (name, input) =>
    harness.services.recorder[name](input).catch(ignoreExpectedError);

  function setDiskFull(isFull) {
    isDiskFull = isFull;
    harness.setDiskFull(isFull);
  }

  async function getCapturingBounds() {
    const recording = await harness.getRecording();
    if (!isCapturing(recording?.status)) return {};
    if (!boundsById.has(recording.id))
      boundsById.set(recording.id, { minFixCount: 0, pendingCount: 0, maxFixCount: 0 });
    return boundsById.get(recording.id);
  }

  async function emitFixes() {
    const bounds = await getCapturingBounds();
    const fixCount = 1 + drawInteger(5);
    await harness.moveAthlete(fixCount, 3);
    bounds.maxFixCount += fixCount;
    bounds.pendingCount += fixCount;
    if (isDiskFull) return;
    bounds.minFixCount += bounds.pendingCount;
    bounds.pendingCount = 0;
  }

  // The delay puts the kill before, inside or after the work that is under way.
  async function killAfterRandomDelay() {
    for (let count = drawInteger(MAX_MICROTASK_COUNT); count > 0; count -= 1) await null;
    await harness.killApp(() => harness.moveAthlete(1 + drawInteger(30), 3));
    boundsById.forEach(bounds => (bounds.pendingCount = 0));
  }

  async function killDuringFix() {
    (await getCapturingBounds()).maxFixCount += 1;
    await Promise.all([harness.moveAthlete(1, 3), killAfterRandomDelay()]);
  }

  const weightedSteps = [
    [8, emitFixes],
    [3, () => runCommand('startRecording', SETUP)],
    [1, () => runCommand('startNextLeg', { ...SETUP, hasTransition: random() < 0.5 })],
    [4, () => runCommand('resumeRecording')],
    [1, () => runCommand('pauseRecording')],
    [1, () => runCommand('startLap')],
    [1, () => setDiskFull(true)],
    [2, () => setDiskFull(false)],
    [1, () => Promise.all([runCommand('finishRecording'), runCommand('finishRecording')])],
    [1, () => Promise.all([runCommand('finishRecording'), killAfterRandomDelay()])],
    [1, killDuringFix],
  ];
  const steps = weightedSteps.flatMap(([weight, runStep]) => Array(weight).fill(runStep));

  return async function runSequence() {
    await runCommand('startRecording', { sport: 'run' });
    for (let index = 0; index < STEP_COUNT; index += 1) await steps[drawInteger(steps.length)]();
    setDiskFull(false);
    await runCommand('finishRecording');
    if ((await harness.getRecording())?.totals.durationS === 0)
      await runCommand('discardRecording');
    return boundsById;
  };
}

async function expectEachSavedOnce(harness, boundsById, { seed, startTimeMs }) {
  const sql = 'SELECT id FROM activities WHERE startTimeMs >= ?';
  const rows = await harness.database.queryRows(sql, [startTimeMs]);
  const activities = await Promise.all(
    rows.map(({ id }) => harness.services.activities.getActivity(id)),
  );
  for (const [recordingId, { minFixCount, pendingCount, maxFixCount }] of boundsById) {
    const legs = activities.filter(({ sourceId }) => sourceId.includes(recordingId));
    const pointCount = sumBy(legs, leg => leg.pointCount);
    expect(new Set(legs.map(leg => leg.startTime)).size, `seed ${seed}`).toBe(legs.length);
    expect(pointCount, `seed ${seed}`).toBeGreaterThanOrEqual(minFixCount + pendingCount);
    expect(pointCount, `seed ${seed}`).toBeLessThanOrEqual(maxFixCount);
  }
  expect(await harness.countRows('recording_entries'), `seed ${seed}`).toBe(0);
}

const firstSeeds = Array.from(
  { length: SEQUENCE_COUNT / SEQUENCES_PER_TEST },
  (_, index) => index * SEQUENCES_PER_TEST,
);

it.each(firstSeeds)(
  'loses no stored fix and saves nothing twice, from seed %i',
  async firstSeed => {
    const harness = await createRecorderHarness();
    for (let seed = firstSeed; seed < firstSeed + SEQUENCES_PER_TEST; seed += 1) {
      harness.clock.advanceTime(3_600_000);
      const startTimeMs = harness.clock.getTimeMs();
      const runSequence = createFaultDriver(harness, createRandom(seed));
      await expectEachSavedOnce(harness, await runSequence(), { seed, startTimeMs });
    }
  },
);

/** Where an athlete is in WORKOUT, worked out apart from the recorder. */
function advanceModel(model, { timeS = 0, distanceM = 0, isLapPressed = false }) {
  const { type } = STEP_LENGTHS[model.stepIndex % STEP_LENGTHS.length] ?? {};
  const remainder = type ? model.remainder - (type === 'time' ? timeS : distanceM) : null;
  if (remainder !== 0 && !isLapPressed) return { ...model, remainder };
  const stepIndex = model.stepIndex + 1;
  return {
    ...model,
    stepIndex,
    remainder: STEP_LENGTHS[stepIndex % STEP_LENGTHS.length]?.value ?? null,
  };
}

async function runWorkoutSequence(harness, seed) {
  const random = createRandom(seed);
  const startModel = legIndex => ({ legIndex, stepIndex: 0, remainder: STEP_LENGTHS[0].value });
  const callRecorder = (name, input) => harness.services.recorder[name](input);
  const countCues = () =>
    harness.speechService.cues.getValue().length + harness.vibrator.pulseCounts.getValue().length;
  let model = startModel(0);
  let hasFix = false;
  let isStepNew = true;

  async function readPosition() {
    const { earlierLegs, guidance } = await harness.getRecording();
    const { stepIndex, remainder } = guidance.workout;
    return { legIndex: earlierLegs.length, stepIndex, remainder };
  }

  // A segment's first fix has no distance.
  function runOneSecond() {
    const { stepIndex } = model;
    model = advanceModel(model, { timeS: 1, distanceM: hasFix ? SPEED_MPS : 0 });
    [hasFix, isStepNew] = [true, model.stepIndex > stepIndex];
    return harness.moveAthlete(1, SPEED_MPS);
  }

  async function killAndResume(possibleModels = [model]) {
    const cueCount = countCues();
    await harness.killApp(() => harness.clock.advanceTime(1000 * Math.ceil(300 * random())));
    await callRecorder('resumeRecording');
    [model, hasFix] = [await readPosition(), false];
    expect(possibleModels, `seed ${seed}`).toContainEqual(model);
    expect(countCues(), `seed ${seed}`).toBe(cueCount);
  }

  async function killDuringFix() {
    const modelBefore = model;
    const fixPromise = runOneSecond();
    for (let count = Math.floor(10 * random()); count > 0; count -= 1) await null;
    await Promise.all([fixPromise, killAndResume([modelBefore, model])]);
    isStepNew = true;
  }

  async function pressLap() {
    if (isStepNew) return;
    [model, isStepNew] = [advanceModel(model, { isLapPressed: true }), true];
    await callRecorder('startLap');
  }

  async function changeSport() {
    await callRecorder('startNextLeg', { ...SETUP, hasTransition: true });
    await killAndResume();
    expect((await harness.getRecording()).status, `seed ${seed}`).toBe('transition');
    await callRecorder('resumeRecording');
    [model, isStepNew] = [startModel(model.legIndex + 1), true];
  }

  const steps = [
    ...Array(25).fill(runOneSecond),
    ...Array(4).fill(pressLap),
    killAndResume,
    killAndResume,
    killDuringFix,
    killDuringFix,
    changeSport,
  ];
  await callRecorder('startRecording', SETUP);
  for (let index = 0; index < 4 * STEP_COUNT; index += 1) {
    await steps[Math.floor(random() * steps.length)]();
    expect(await readPosition(), `seed ${seed}`).toEqual(model);
  }
  await callRecorder('discardRecording');
}

it('resumes in the same leg and step with the same remainder, and replays in silence', async () => {
  const harness = await createRecorderHarness();
  for (let seed = 1; seed <= WORKOUT_SEQUENCE_COUNT; seed += 1)
    await runWorkoutSequence(harness, seed);
});
