import { migrateDatabase } from '@lapwing/core/db/migrate.js';
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { compareVersions } from '@lapwing/shared/sync/versions.js';
import { randomLcg } from 'd3-random';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createFakeSyncNetwork } from '../../fakes/createFakeSyncNetwork.js';
import { createTestDatabase } from '../../support/createTestServices.js';
import { readLibrary } from '../../support/sync/readLibrary.js';
import { runSchedule } from '../../support/sync/runSchedule.js';
import {
  createDesktop,
  createPhone,
  pairDevices,
  syncPhone,
} from '../../support/sync/syncDevices.js';

const SEED_COUNT = 50;
const SCHEDULES_PER_SEED = 20;
const FIRST_SEED = Number(process.env.LAPWING_SIMULATION_SEED ?? 1);

beforeEach(() => void vi.useFakeTimers());

// Ids decide ties and which duplicate survives, so they follow from the seed too.
async function createSimulatedDevices(random) {
  const generateId = () =>
    Math.floor(random() * 2 ** 32)
      .toString(16)
      .padEnd(32, '0');
  vi.spyOn(crypto, 'randomUUID').mockImplementation(generateId);
  async function createAdapters() {
    const database = await createTestDatabase();
    await migrateDatabase(database);
    await database.executeBatch([{ sql: 'UPDATE device SET id = ?', params: [generateId()] }]);
    return { database };
  }

  const network = createFakeSyncNetwork();
  const desktop = await createDesktop(network, await createAdapters());
  const phones = [];
  for (const clockErrorMs of [MILLISECONDS_PER_DAY, -MILLISECONDS_PER_DAY]) {
    const phone = await createPhone(network, await createAdapters());
    phone.clock.advanceTime(clockErrorMs);
    await pairDevices(phone, desktop);
    phones.push(phone);
  }
  return { network, phones, desktop };
}

// A phone's last change can be the answer to another's, so this repeats until a round changes nothing.
async function syncUntilStable({ phones, desktop }) {
  const readChangeSeq = async () =>
    (await desktop.database.queryRows('SELECT changeSeq FROM device', []))[0].changeSeq;
  const seenSeqs = new Map();
  for (let syncCount = 0; syncCount < 10; syncCount++) {
    const changeSeq = await readChangeSeq();
    const phone = phones.find(candidate => seenSeqs.get(candidate) !== changeSeq);
    if (!phone) return;
    expect((await syncPhone(phone)).state).toBe('synced');
    seenSeqs.set(phone, await readChangeSeq());
  }
  throw new Error('the devices are still exchanging changes after 10 syncs');
}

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
      const devices = await createSimulatedDevices(random);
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
