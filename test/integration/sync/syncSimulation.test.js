import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { compareVersions } from '@lapwing/shared/sync/versions.js';
import { randomLcg } from 'd3-random';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { readLibrary } from '../../support/sync/readLibrary.js';
import { runSchedule } from '../../support/sync/runSchedule.js';
import { createSimulatedDevices, syncUntilStable } from '../../support/sync/simulatedDevices.js';

const SEED_COUNT = 50;
const SCHEDULES_PER_SEED = 20;
const CLOCK_ERRORS_MS = [MILLISECONDS_PER_DAY, -MILLISECONDS_PER_DAY];
const FIRST_SEED = Number(process.env.LAPWING_SIMULATION_SEED ?? 1);

beforeEach(() => void vi.useFakeTimers());

function expectOutcome({ history, steps }, copies) {
  const message = [...steps, ...history.map(change => Object.values(change).join(' '))].join('\n');
  // Only the user brings an activity back, by an action that is later in fact or by its timestamp.
  const isOverridden = (deletion, deletionIndex) =>
    history.some(
      (change, index) =>
        !change.deleted &&
        change.kind !== 'create' &&
        (index > deletionIndex || compareVersions(change, deletion) > 0),
    );
  const mustBeDeleted = history.some(
    (change, index) => change.deleted && !isOverridden(change, index),
  );
  expect(copies.length, message).toBeLessThanOrEqual(mustBeDeleted ? 0 : 1);
  if (!history.some(change => change.deleted)) expect(copies.length, message).toBe(1);

  if (history.every(({ id }) => id === history[0].id)) {
    const { deleted, title } = history.reduce((a, b) => (compareVersions(a, b) > 0 ? a : b));
    expect(copies, message).toEqual(deleted ? [] : [{ title }]);
  }
}

describe('two phones and a desktop, with clocks a day apart', () => {
  const seeds = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

  it.each(seeds)(
    `converge after each of ${SCHEDULES_PER_SEED} schedules from seed %i`,
    async seed => {
      const random = randomLcg(seed);
      const devices = await createSimulatedDevices(random, CLOCK_ERRORS_MS);
      for (let scheduleIndex = 0; scheduleIndex < SCHEDULES_PER_SEED; scheduleIndex++) {
        const workout = await runSchedule(devices, { scheduleIndex, random });
        await syncUntilStable(devices);
        const sql = 'SELECT title FROM activities WHERE startTimeMs = ? AND deleted = 0';
        for (const { database } of [...devices.phones, devices.desktop]) {
          expectOutcome(workout, await database.queryRows(sql, [workout.startTimeMs]));
        }
      }
      const desktopLibrary = await readLibrary(devices.desktop);
      for (const phone of devices.phones) expect(await readLibrary(phone)).toEqual(desktopLibrary);
    },
  );
});
