import { ignoreDamage } from '@lapwing/shared/storage/storageErrors.js';
import fs from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { createFakeRecordAdapters } from '../../fakes/createFakeRecordAdapters.js';
import { createFakeSyncNetwork } from '../../fakes/createFakeSyncNetwork.js';
import { createBackupHarness } from '../../support/backup/createBackupHarness.js';
import { seedSampleLibrary } from '../../support/backup/seedSampleLibrary.js';
import {
  createPhoneDirectory,
  getSampleLibrary,
  overwritePage,
  PAGE_SIZE,
  readActivityContents,
  startPhone,
} from '../../support/faults/damagedLibrary.js';
import { readLibrary } from '../../support/sync/readLibrary.js';
import { createDesktop, pairDevices, syncPhone } from '../../support/sync/syncDevices.js';

const FIRST_PAGE = { pageno: 1 };

const countActivities = async ({ services }) => (await services.list.getSummary()).totals.count;
const getState = async ({ services }) => (await services.recovery.getStatus()).state;

async function startOnFile(bytes, adapters) {
  const directory = await createPhoneDirectory({ 'lapwing.db': bytes });
  return {
    directory,
    ...(await startPhone(directory, { reportError: ignoreDamage, ...adapters })),
  };
}

// SQLite reports the first, but returns zeros for the last without an error.
describe.each(['find', 'findLast'])('with one overflow page of a track zeroed (%s)', findMethod => {
  async function damageTrack() {
    const { bytes, pages, ids } = await getSampleLibrary();
    const page = pages[findMethod](
      ({ name, pagetype, ids: [id] }) =>
        name === 'track_chunks' && pagetype === 'overflow' && id === ids.at(-1),
    );
    const skippedItems = [
      { tableName: 'sources', id: ids.at(-1), name: 'Run 0', localDate: '2026-01-01' },
    ];
    return { bytes: overwritePage(bytes, page), skippedItems, otherCount: ids.length - 1 };
  }

  it('exports and syncs the others, names it, and remembers the damage', async () => {
    const { bytes, skippedItems, otherCount } = await damageTrack();
    const network = createFakeSyncNetwork();
    const phone = await startOnFile(bytes, { syncTransport: network.createPhoneTransport() });
    const [desktop, target] = [await createDesktop(network), await createBackupHarness()];

    const file = await phone.services.backup.exportBackup({ hasActivityFiles: true });
    await target.restoreBytes(await fs.readFile(file.path));
    expect(file.skippedItems).toEqual(skippedItems);
    expect(await pairDevices(phone, desktop)).toMatchObject({ state: 'synced', skippedItems });
    expect(await Promise.all([target, desktop].map(countActivities))).toEqual([
      otherCount,
      otherCount,
    ]);
    await phone.close();
    expect(await getState(await startPhone(phone.directory))).toBe('damaged');
  });

  it('runs the other jobs, and deletes all data', async () => {
    const { bytes, skippedItems } = await damageTrack();
    const phone = await startOnFile(bytes);
    await phone.services.athlete.updateProfile({ maxHr: 170 });
    await phone.services.tasks.waitForJobs();
    expect(
      await phone.database.queryRows("SELECT subjectId FROM jobs WHERE type LIKE '%recalculation'"),
    ).toEqual([{ subjectId: skippedItems[0].id }]);

    await phone.services.backup.deleteAllData();
    expect([await countActivities(phone), await getState(phone)]).toEqual([0, 'ok']);
    await phone.close();
    expect(await fs.readdir(phone.directory)).toEqual(['lapwing.db']);
    expect((await fs.readFile(join(phone.directory, 'lapwing.db'))).includes('Run 1')).toBe(false);
  });

  it('stays paired through a recovery, and so gets the activity back', async () => {
    const { bytes } = await damageTrack();
    const library = await getSampleLibrary();
    const network = createFakeSyncNetwork();
    const phone = await startOnFile(bytes, { syncTransport: network.createPhoneTransport() });
    const desktop = await createDesktop(network);
    await pairDevices(
      await startOnFile(library.bytes, { syncTransport: network.createPhoneTransport() }),
      desktop,
    );
    await pairDevices(phone, desktop);
    await expect(readActivityContents(phone.services)).rejects.toMatchObject({
      code: 'database_damaged',
    });

    await phone.services.recovery.recoverLibrary();
    expect(await syncPhone(phone)).toMatchObject({ state: 'synced', skippedItems: [] });
    expect(await readActivityContents(phone.services)).toEqual(library.contentsById);
    expect(await phone.services.recovery.getStatus()).toEqual({
      state: 'ok',
      damagedFileName: 'lapwing.db.damaged-1',
      skippedItems: [],
    });
  });
});

describe('a file that does not open', () => {
  it('is set aside unchanged if it is cut short, and what is left is recovered', async () => {
    const { bytes, pages, ids } = await getSampleLibrary();
    const keptPageCount = Math.floor(pages.length * 0.75);
    const lostIds = pages.filter(page => page.pageno > keptPageCount).flatMap(page => page.ids);
    const damagedBytes = bytes.subarray(0, keptPageCount * 4096 + 100);
    const phone = await startOnFile(damagedBytes);
    expect([await countActivities(phone), await getState(phone)]).toEqual([0, 'setAside']);

    await phone.services.recovery.recoverLibrary();
    expect([...(await readActivityContents(phone.services)).keys()]).toEqual(
      ids.filter(id => !lostIds.includes(id)),
    );
    expect(await countActivities(phone)).toBeGreaterThan(5);
    expect(
      damagedBytes.equals(await fs.readFile(join(phone.directory, 'lapwing.db.damaged-1'))),
    ).toBe(true);
  });

  it('loses nothing with its first page: neither its log, a deletion nor a recording', async () => {
    const directory = await createPhoneDirectory();
    const phone = await startPhone(directory, createFakeRecordAdapters().coreAdapters);
    const { runId, manualSwimId } = await seedSampleLibrary(phone.services);
    await phone.services.activities.deleteActivities([manualSwimId]);
    await phone.services.tasks.waitForJobs();
    await phone.database.queryRows('PRAGMA wal_checkpoint(RESTART)');
    await phone.services.activities.updateActivity(runId, { title: 'In the log' });
    await phone.services.recorder.startRecording({ sport: 'strength', isIndoor: true });
    phone.clock.advanceTime(90_000);
    await phone.services.recorder.pauseRecording();
    const readFile = name => fs.readFile(join(directory, name));
    const log = await readFile('lapwing.db-wal');
    // A copy of the first page in the log would repair the file.
    for (let offset = 32; offset < log.length; offset += 24 + 4096)
      if (log.readUInt32BE(offset) === 1) log.fill(0, offset + 24, offset + 24 + 4096);
    const files = {
      'lapwing.db.damaged-1': overwritePage(await readFile('lapwing.db'), FIRST_PAGE),
      'lapwing.db.damaged-1-wal': log,
    };

    const restarted = await startPhone(
      await createPhoneDirectory(files),
      createFakeRecordAdapters().coreAdapters,
    );
    expect(await restarted.services.recovery.recoverLibrary()).toEqual({
      activityCount: 2,
      skippedItems: [],
    });
    expect(await readLibrary(restarted)).toEqual(await readLibrary(phone));
    expect((await restarted.services.recorder.getState()).recording).toMatchObject({
      sport: 'strength',
      totals: { durationS: 90 },
    });
  });

  it('is recovered although the file after it is damaged too', async () => {
    const { bytes, contentsById } = await getSampleLibrary();
    const { directory, close } = await startOnFile(overwritePage(bytes, FIRST_PAGE));
    await close();
    await fs.truncate(join(directory, 'lapwing.db'), 10_000);
    const { services } = await startPhone(directory);
    await services.recovery.recoverLibrary();
    expect(await readActivityContents(services)).toEqual(contentsById);
  });

  it('keeps its warning if nothing in it is readable', async () => {
    const phone = await startOnFile(Buffer.alloc(100_000));
    await expect(phone.services.recovery.recoverLibrary()).rejects.toMatchObject({
      code: 'nothing_readable',
    });
    expect(await getState(phone)).toBe('setAside');
  });

  it('does not bring back a discarded recording from its free pages', async () => {
    const { coreAdapters } = createFakeRecordAdapters();
    const { services, database, clock } = await startOnFile(
      (await getSampleLibrary()).bytes,
      coreAdapters,
    );
    // As on Android, where SQLite does not write a page that it frees.
    await database.queryRows('PRAGMA journal_mode = MEMORY');
    await services.recorder.startRecording({ sport: 'strength', isIndoor: true });
    for (let index = 0; index < 300; index++) {
      clock.advanceTime(10_000);
      await services.recorder.startLap();
    }
    await services.recorder.discardRecording();
    database.reportDamage();
    await services.recovery.recoverLibrary();
    expect((await services.recorder.getState()).recording).toBeNull();
  });

  function eraseSchemaPages(bytes) {
    for (let offset = 0; offset >= 0; offset = bytes.indexOf('CREATE TABLE'))
      bytes = overwritePage(bytes, { pageno: Math.floor(offset / PAGE_SIZE) + 1 });
    return bytes;
  }

  it.each([
    ['header', bytes => Buffer.from(bytes).fill(0, 0, 100)],
    ['schema', eraseSchemaPages],
  ])('is recovered if it is from release 1 and has lost its %s', async (_, damageFile) => {
    const bytes = gunzipSync(
      await fs.readFile(join(import.meta.dirname, '../../fixtures/release1/phone.db.gz')),
    );
    const [intact, damaged] = [await startOnFile(bytes), await startOnFile(damageFile(bytes))];
    expect((await damaged.services.recovery.recoverLibrary()).skippedItems).toEqual([]);
    for (const { services } of [intact, damaged]) await services.tasks.waitForJobs();
    expect(await readLibrary(damaged)).toEqual(await readLibrary(intact));
  });

  it('stays in place if no database can be opened, as on a full disk', async () => {
    const directory = await createPhoneDirectory({
      'lapwing.db': (await getSampleLibrary()).bytes,
    });
    const openDatabase = (_options, _onSuccess, onError) =>
      onError(new Error('Could not open database'));
    await expect(startPhone(directory, { SQLite: { openDatabase } })).rejects.toMatchObject({
      code: 'database_error',
    });
    expect(await fs.readdir(directory)).toEqual(['lapwing.db']);
  });
});

it.each(['rm', 'truncate'])(
  'says that the library is missing after %s, until a restore',
  async method => {
    const { directory, ...phone } = await startOnFile('');
    await seedSampleLibrary(phone.services);
    const path = join(directory, '../backup.zip');
    await fs.copyFile((await phone.services.backup.exportBackup()).path, path);
    expect(await getState(phone)).toBe('ok');
    await phone.close();
    await fs[method](join(directory, 'lapwing.db'));
    await (await startPhone(directory)).close();

    const restarted = await startPhone(directory);
    expect(await getState(restarted)).toBe('missing');
    await restarted.services.backup.restoreBackup({ path });
    expect([await countActivities(restarted), await getState(restarted)]).toEqual([3, 'ok']);
  },
);
