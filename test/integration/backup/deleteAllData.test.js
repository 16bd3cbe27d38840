import { mkdir, readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createDatabase as createPhoneDatabase } from '@lapwing/app/src/native/database/createDatabase.js';
import { expect, it, onTestFinished } from 'vitest';
import { createSqliteStorageDouble } from '../../doubles/createSqliteStorageDouble.js';
import {
  createBackupHarness,
  createSampleHarness,
} from '../../support/backup/createBackupHarness.js';
import { buildDraft, saveActivity } from '../../support/buildDraft.js';
import { buildStreetMap } from '../../support/buildStreetMap.js';
import { buildWorkout } from '../../support/health/buildWorkout.js';
import { createHealthTestServices } from '../../support/health/createHealthTestServices.js';
import { waitForHealthCheck } from '../../support/health/waitForHealthCheck.js';
import { createRecorderHarness } from '../../support/recorder/createRecorderHarness.js';
import {
  createTemporaryDirectory,
  deleteDirectory,
  startTestHost,
} from '../../support/startTestHost.js';
import { createPairedDevices, syncPhone } from '../../support/sync/syncDevices.js';

const countActivities = async ({ services }) => (await services.list.getSummary()).totals.count;

async function listFilesContaining(directory, text) {
  const names = [];
  for (const entry of await readdir(directory, { recursive: true, withFileTypes: true })) {
    const content = entry.isFile() ? await readFile(join(entry.parentPath, entry.name)) : '';
    if (content.includes(text)) names.push(entry.name);
  }
  return names;
}

it("empties every table of the schema, on the phone's database", async () => {
  const database = await createPhoneDatabase(createSqliteStorageDouble());
  const { services, countRows } = await createBackupHarness({
    database,
    billingService: undefined,
  });
  const runSql = sql => database.executeBatch([{ sql }]);
  await runSql('CREATE TABLE later_feature (value TEXT)');
  const tables = await database.queryRows(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT IN ('device', 'sqlite_sequence')",
  );
  for (const { name } of tables) {
    const columns = await database.queryRows(`PRAGMA table_info(${name})`);
    await runSql(`INSERT OR REPLACE INTO ${name} VALUES (${columns.map(() => 1)})`);
  }

  await services.backup.deleteAllData();
  for (const { name } of tables) expect(await countRows(name, '1'), name).toBe(0);
  expect(await database.queryRows('PRAGMA freelist_count')).toEqual([{ freelist_count: 0 }]);
});

it("leaves none of the user's text in any file of the desktop", async () => {
  const dataDirectory = await createTemporaryDirectory();
  const hostOptions = { dataDirectory, windowDirectory: join(dataDirectory, 'window') };
  await mkdir(hostOptions.windowDirectory);
  const firstHost = await startTestHost(hostOptions);
  // Long notes take pages of their own, which become free pages when the notes are replaced.
  const draft = buildDraft({ title: 'Harbour', notes: 'Earlier notes. '.repeat(1000) });
  const { id } = await saveActivity(firstHost.services, draft);
  await firstHost.services.activities.updateActivity(id, { notes: '' });
  await firstHost.close();
  // The day's database backup was made while the library was empty.
  await deleteDirectory(join(dataDirectory, 'backups'));
  const { services, close } = await startTestHost(hostOptions);
  onTestFinished(() => close().then(() => deleteDirectory(dataDirectory)));
  await services.backup.exportList();
  await expect
    .poll(() => listFilesContaining(dataDirectory, 'Harbour'), { timeout: 30_000 })
    .toEqual(
      expect.arrayContaining(
        [/^lapwing\.db$/, /^daily-/, /\.csv$/].map(pattern => expect.stringMatching(pattern)),
      ),
    );

  await services.backup.deleteAllData();
  expect(await listFilesContaining(dataDirectory, 'Harbour')).toEqual([]);
  expect(await listFilesContaining(dataDirectory, 'Earlier notes')).toEqual([]);
});

it('resets the profile, street maps and Undo, and keeps the subscription', async () => {
  const { services, fileSystem, database, runId } = await createSampleHarness();
  await services.maps.addStreetMap(fileSystem.addFile('town.pmtiles', buildStreetMap()));
  const [{ path }] = await database.queryRows('SELECT path FROM street_maps');
  const { undoId } = await services.activities.deleteActivities([runId]);

  await services.backup.deleteAllData();
  await expect(services.undo.undoChange(undoId)).rejects.toMatchObject({ code: 'undo_expired' });
  await expect(fileSystem.getFileSize(path)).rejects.toMatchObject({ code: 'file_not_found' });
  expect((await services.athlete.getProfile()).isDefault).toBe(true);
  expect((await services.subscription.getEntitlement()).status).toBe('active');
});

it('ends a running restore first', async () => {
  const harness = await createSampleHarness();
  const restore = harness.restoreBytes(await harness.exportBytes());
  await harness.services.backup.deleteAllData();
  expect((await restore).isCancelled).toBe(true);
  expect(await countActivities(harness)).toBe(0);
});

it.each([
  ['phone', 'desktop'],
  ['desktop', 'phone'],
])('unpairs the %s, deletes its secret and leaves the %s its library', async (role, otherRole) => {
  const devices = await createPairedDevices();
  await saveActivity(devices.phone.services, buildDraft());
  await syncPhone(devices.phone);
  const { services, secureStore } = devices[role];
  const secretKey = `sync.${(await services.sync.getStatus()).peers[0].id}`;
  expect(await secureStore.getSecret(secretKey)).not.toBeNull();

  await services.backup.deleteAllData();
  expect(await secureStore.getSecret(secretKey)).toBeNull();
  expect(await services.sync.getStatus()).toMatchObject({ state: 'off', peers: [] });
  expect(await countActivities(devices[otherRole])).toBe(1);
});

it('disconnects the health store, so that no workout comes back', async () => {
  const subject = await createHealthTestServices();
  const { services, device, health } = subject;
  device.saveWorkouts([buildWorkout()]);
  await services.backup.deleteAllData();
  device.saveWorkouts([buildWorkout({ startTime: '2026-10-06T09:00:00Z' })]);
  await waitForHealthCheck(health);
  expect(await health.getStatus()).toMatchObject({ isConnected: false, lastCheck: null });
  expect(await countActivities(subject)).toBe(0);
});

it('is refused during a recording', async () => {
  const harness = await createRecorderHarness();
  await harness.startRecording();
  await harness.moveAthlete(60, 3);
  await expect(harness.services.backup.deleteAllData()).rejects.toMatchObject({
    code: 'delete_during_recording',
  });
  expect((await harness.finishRecording()).durationS).toBe(60);
});
