// A desktop and its phones for the simulations. They need Vitest's fake timers.
import { migrateDatabase } from '@lapwing/core/db/migrate.js';
import { expect, vi } from 'vitest';
import { createFakeSyncNetwork } from '../../fakes/createFakeSyncNetwork.js';
import { createTestDatabase } from '../createTestServices.js';
import { createDesktop, createPhone, pairDevices, syncPhone } from './syncDevices.js';

/**
 * `{network, phones, desktop}`, paired, with a phone for each of `clockErrorsMs`. Ids decide ties and
 * which duplicate survives, so they follow from `random`.
 */
export async function createSimulatedDevices(random, clockErrorsMs) {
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
  for (const clockErrorMs of clockErrorsMs) {
    const phone = await createPhone(network, await createAdapters());
    phone.clock.advanceTime(clockErrorMs);
    await pairDevices(phone, desktop);
    phones.push(phone);
  }
  return { network, phones, desktop };
}

/** A phone's last change can be the answer to another's, so this syncs until nothing changes. */
export async function syncUntilStable({ phones, desktop }) {
  const readChangeSeq = async () =>
    (await desktop.database.queryRows('SELECT changeSeq FROM device', []))[0].changeSeq;
  const seenSeqs = new Map();
  for (let syncCount = 0; syncCount < 10; syncCount++) {
    const changeSeq = await readChangeSeq();
    const phone = phones.find(candidate => seenSeqs.get(candidate) !== changeSeq);
    if (!phone) return;
    expect(await syncPhone(phone)).toMatchObject({ state: 'synced', errorCode: null });
    seenSeqs.set(phone, await readChangeSeq());
  }
  throw new Error('the devices are still exchanging changes after 10 syncs');
}
