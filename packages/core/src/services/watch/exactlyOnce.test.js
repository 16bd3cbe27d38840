import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { createTestDatabase } from '@lapwing/test/support/createTestServices.js';
import { buildWorkout } from '@lapwing/test/support/health/buildWorkout.js';
import { createHealthTestServices } from '@lapwing/test/support/health/createHealthTestServices.js';
import { waitForHealthCheck } from '@lapwing/test/support/health/waitForHealthCheck.js';
import { observeDatabase } from '@lapwing/test/support/observeDatabase.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const buildCopy = (id, time, distanceM) =>
  buildWorkout({ id, startTime: `2026-10-06T${time}Z`, durationS: 100, distanceM });

// Three workouts, written by one, two and three apps.
const COPIES = [
  buildCopy('a1', '07:00:00', 300),
  buildCopy('b1', '08:00:00', 300),
  buildCopy('b2', '08:00:02', 303),
  buildCopy('c1', '09:00:00', 300),
  buildCopy('c2', '09:00:01', 302),
  buildCopy('c3', '09:00:02', 298),
];
const EMPTY_PARTS = { route: [], samples: {}, totals: {} };
const PART_NAMES = Object.keys(EMPTY_PARTS);

async function createSimulation() {
  let pendingFailure = null;
  const database = observeDatabase(await createTestDatabase(), (_sqlTexts, isWrite) => {
    if (isWrite && pendingFailure && pendingFailure.writeCount-- === 0) {
      throw new LapwingError(pendingFailure.code, 'simulated write failure');
    }
  });
  const unexpectedErrors = [];
  const reportError = error => error instanceof LapwingError || unexpectedErrors.push(error);
  const subject = await createHealthTestServices({ database, reportError });
  const { device } = subject;
  const writtenById = new Map();

  const actions = {
    writePart({ copy, partName }) {
      const previous = writtenById.get(copy.id);
      const workout = { ...copy, ...EMPTY_PARTS, ...previous, [partName]: copy[partName] };
      writtenById.set(copy.id, workout);
      if (previous) device.amendWorkout(copy.id, workout);
      else device.saveWorkouts([workout]);
    },
    repeatAll: () => device.saveWorkouts([...writtenById.values()]),
    failReads: ({ copy }) => device.updateSettings({ failingIds: [copy.id] }),
    failWrite: ({ count, code }) => void (pendingFailure = { writeCount: count, code }),
    lockPhone: () => device.updateSettings({ isLocked: true }),
    clearFaults() {
      pendingFailure = null;
      device.updateSettings({ failingIds: [], isLocked: false });
    },
    expireCursor: () => device.expireCursors(),
    advanceTime: ({ count }) => subject.clock.advanceTime(count * 1_800_000),
    importRange: () => subject.health.importRange({ fromDate: '2026-10-06' }).catch(reportError),
    restartApp() {
      pendingFailure = null;
      return subject.restartApp();
    },
  };
  return { subject, actions, unexpectedErrors };
}

const actionArbitrary = fc.record({
  name: fc.oneof(
    fc.constant('writePart'),
    fc.constantFrom(
      'repeatAll',
      'failReads',
      'failWrite',
      'lockPhone',
      'clearFaults',
      'expireCursor',
      'advanceTime',
      'importRange',
      'restartApp',
    ),
  ),
  copyIndex: fc.nat(COPIES.length - 1),
  partName: fc.constantFrom(...PART_NAMES),
  count: fc.nat(6),
  code: fc.constantFrom('storage_full', 'database_error'),
  // Otherwise the next action overlaps the check that this one started.
  waitsForCheck: fc.boolean(),
});

test('each workout is stored once and complete, for any order of arrivals, repeats, failures and restarts', async () => {
  const property = fc.asyncProperty(
    fc.array(actionArbitrary, { maxLength: 40, size: 'max' }),
    async steps => {
      const { subject, actions, unexpectedErrors } = await createSimulation();
      for (const step of steps) {
        await actions[step.name]({ ...step, copy: COPIES[step.copyIndex] });
        if (step.waitsForCheck) await waitForHealthCheck(subject.health);
      }
      for (const copy of COPIES)
        for (const partName of PART_NAMES) actions.writePart({ copy, partName });
      await waitForHealthCheck(subject.health);
      actions.clearFaults();
      await subject.restartApp();
      await subject.services.close();

      const expectedActivity = {
        lat: 51.45,
        avgHr: 150,
        pointCount: 101,
        distanceM: expect.closeTo(300, -1),
      };
      expect(await subject.listActivities()).toMatchObject(Array(3).fill(expectedActivity));
      const workouts = await subject.health.listRecentWorkouts();
      expect(workouts.filter(({ activity }) => activity)).toHaveLength(COPIES.length);
      expect(unexpectedErrors).toEqual([]);
    },
  );
  await fc.assert(property, { seed: 20_261_006, numRuns: 40 });
});
