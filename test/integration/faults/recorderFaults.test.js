import { isCapturing } from '@lapwing/shared/recording/createRecording.js';
import { expect, it } from 'vitest';
import { createRandom } from '../../support/gps/simulateOuting.js';
import { createRecorderHarness } from '../../support/recorder/createRecorderHarness.js';

const SEQUENCE_COUNT = 1000;
const SEQUENCES_PER_TEST = 100;
const STEP_COUNT = 16;
const MAX_MICROTASK_COUNT = 120;
const EXPECTED_ERROR_CODES = ['storage_full', 'no_recording', 'recording_in_progress'];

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
    [3, () => runCommand('startRecording', { sport: 'run' })],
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
    const copies = activities.filter(({ sourceId }) => sourceId.endsWith(recordingId));
    const pointCount = copies[0]?.pointCount ?? 0;
    expect(copies.length, `seed ${seed}`).toBeLessThanOrEqual(1);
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
