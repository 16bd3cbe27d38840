// Release 1 wrote the files in fixtures/release1: a paired phone and desktop that have changed since
// their last sync, the phone's backup, and in expected.json what the phone showed.
import { createServices } from '@lapwing/core';
import { createDatabase } from '@lapwing/desktop/adapters/createDatabase.js';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { createFakeBaseAdapters } from '../../fakes/createFakeBaseAdapters.js';
import { createFakeClock } from '../../fakes/createFakeClock.js';
import { createFakeSecureStore } from '../../fakes/createFakeSecureStore.js';
import { createFakeSyncNetwork } from '../../fakes/createFakeSyncNetwork.js';
import { createTestServices } from '../../support/createTestServices.js';
import { observeDatabase } from '../../support/observeDatabase.js';
import { unpackDatabase } from '../../support/releasedFormats.js';
import { addShortcuts, buildWatchDraft } from '../../support/sources/createDevicePair.js';
import { readLibrary } from '../../support/sync/readLibrary.js';
import { createDesktop, createPhone, syncPhone } from '../../support/sync/syncDevices.js';

const readFixture = fileName =>
  readFileSync(join(import.meta.dirname, '../../fixtures/release1', fileName));
const { ids, pairing, ...expected } = JSON.parse(readFixture('expected.json'));

// Without timers, the recalculation waits until a test asks for it.
beforeEach(() => void vi.useFakeTimers());

async function openDatabase(name) {
  const database = createDatabase(await unpackDatabase(readFixture(`${name}.db.gz`)));
  onTestFinished(database.close);
  return database;
}

const openPhone = async adapters =>
  addShortcuts(await createTestServices({ database: await openDatabase('phone'), ...adapters }));

async function expectPhoneLibrary({ activities, attention, equipment, list, segments }) {
  const { rows } = await list.getPage({ sort: { field: 'date', direction: 'asc' } });
  expect(await Promise.all(rows.map(({ id }) => activities.getActivity(id)))).toMatchObject(
    // Release 1 stored pool swims as outdoors.
    expected.activities.map(values => ({
      ...values,
      isIndoor: values.isIndoor || values.subSport === 'pool',
    })),
  );
  expect(await equipment.listEquipment()).toMatchObject([
    { usedKm: expect.closeTo(expected.usedKm, 4), notes: 'Narrow' },
  ]);
  expect(await segments.listSegments()).toMatchObject([{ effortCount: expected.effortCount }]);
  // The overlap on 7 June was dismissed.
  expect((await attention.listItems()).items).toMatchObject([
    { reason: 'overlap', activities: Array(2).fill({ localDate: '2026-06-08' }) },
  ]);
}

it('opens with the same ids and values without reading a track, and keeps them when recalculated', async () => {
  const sqlTexts = [];
  const database = observeDatabase(await openDatabase('phone'), texts => sqlTexts.push(...texts));
  const reportUpgradeProgress = vi.fn();
  const phone = await openPhone({ database, reportUpgradeProgress });
  expect(sqlTexts.filter(sql => /^SELECT .* FROM track_chunks/.test(sql))).toEqual([]);
  expect(reportUpgradeProgress).toHaveBeenCalledWith({ completedCount: 0, totalCount: 17 });
  await expectPhoneLibrary(phone);

  await phone.tasks.waitForJobs();
  await expectPhoneLibrary(phone);
});

it('restores the backup with the same ids and values, and adds nothing to the upgraded library', async () => {
  const restoreBackup = ({ backup, fileSystem }) =>
    backup.restoreBackup(fileSystem.addFile('a.zip', readFixture('phone.zip')));
  const newPhone = addShortcuts(await createTestServices());
  expect((await restoreBackup(newPhone)).writtenCounts).toMatchObject({
    activities: expected.activities.length,
  });
  await newPhone.tasks.waitForJobs();
  await expectPhoneLibrary(newPhone);
  expect((await restoreBackup(await openPhone())).writtenCounts).toEqual({});
});

it('continues after an interruption of any of its transactions', async () => {
  const database = await openDatabase('phone');
  let startCount = 0;
  for (let services = null; !services; startCount++) {
    let transactionCount = 0;
    const executeBatch = statements =>
      transactionCount++ < 1
        ? database.executeBatch(statements)
        : Promise.reject(new Error('killed'));
    const adapters = {
      ...createFakeBaseAdapters(),
      database: { ...database, executeBatch },
      reportError: vi.fn(),
    };
    services = await createServices(adapters).catch(
      error => void expect(error.message).toBe('killed'),
    );
    await services?.close();
  }
  expect(startCount).toBeGreaterThan(5);
  await expectPhoneLibrary(await openPhone({ database }));
});

it('keeps a trim and a deletion when their originals arrive again', async () => {
  const phone = await openPhone();
  expect(await phone.importFile(readFixture('trimmed.fit'))).toMatchObject({
    skippedCount: 1,
    id: ids.trimmed,
  });
  expect(await phone.activities.getActivity(ids.trimmed)).toMatchObject({
    id: ids.trimmed,
    durationS: 400,
  });
  const deletedDraft = buildWatchDraft(
    {},
    { sourceId: 'health:e', startTime: '2026-06-09T07:00Z' },
  );
  expect(await phone.deliverDraft(deletedDraft)).toMatchObject([{ reason: 'deleted' }]);

  const [repair] = (await phone.sources.getSources(ids.trimmed)).repairs;
  await phone.repair.revertRepair(ids.trimmed, repair.id);
  expect(await phone.activities.getActivity(ids.trimmed)).toMatchObject({ durationS: 600 });
});

it('drops an impossible stored distance, so that the activity can be summed and restored', async () => {
  const database = await openDatabase('phone');
  const sql = `UPDATE activity_details SET editedDistanceM = NULL, measurement = json_set(
    measurement, '$.totals.distanceM', 1e308, '$.deviceTotals.distanceM', 1e308) WHERE activityId = ?`;
  await database.executeBatch([{ sql, params: [ids.manual] }]);
  const phone = await openPhone({ database });
  const newPhone = addShortcuts(await createTestServices());
  await newPhone.restoreBackup(await phone.exportBackup());
  for (const { activities } of [phone, newPhone])
    expect(await activities.getActivity(ids.manual)).toMatchObject({ distanceM: 0 });
});

it('lets paired devices upgrade apart, and then keeps the changes of both', async () => {
  const network = createFakeSyncNetwork();
  async function createAdapters(name, peerId) {
    const secureStore = createFakeSecureStore();
    await secureStore.setSecret(`sync.${peerId}`, pairing.testSecret);
    return {
      database: await openDatabase(name),
      secureStore,
      clock: createFakeClock({ time: '2026-11-01T12:00Z' }),
    };
  }
  const desktop = addShortcuts(
    await createDesktop(network, await createAdapters('desktop', pairing.phoneId)),
  );
  const phone = addShortcuts(
    await createPhone(network, await createAdapters('phone', pairing.desktopId)),
  );
  expect(await syncPhone(phone)).toMatchObject({ state: 'synced' });

  const activities = await phone.listActivities();
  expect(await desktop.listActivities()).toEqual(activities);
  expect(await readLibrary(desktop)).toEqual(await readLibrary(phone));
  expect(activities).toHaveLength(expected.activities.length + 1);
  expect(activities[0]).toMatchObject({
    id: ids.completed,
    notes: 'Written on the phone',
    tags: ['Base'],
  });
  expect(activities.map(({ id }) => id)).not.toContain(ids.relabelled);
  expect(await phone.activities.getActivity(ids.importedOnPhone)).toMatchObject({
    title: 'Typed on the desktop',
  });
  expect(await phone.equipment.listEquipment()).toMatchObject([{ notes: 'Narrow', limitKm: 700 }]);
});
