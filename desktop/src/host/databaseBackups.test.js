import fs from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { buildDraft } from '@lapwing/test/support/buildDraft.js';
import { connectTestHost, createTestDirectory } from '@lapwing/test/support/connectTestHost.js';
import { beforeEach, expect, it, vi } from 'vitest';

let dataDirectory;

const getPath = name => join(dataDirectory, name);
const listBackupNames = () => fs.readdir(getPath('backups'));
const addActivity = ({ activities }) =>
  activities.saveDrafts([buildDraft({ startTimeMs: Date.now() })]);

/** Runs the host on each of the next `dayCount` days, and resolves the last `operation(services)`. */
async function runHost(dayCount, operation) {
  vi.setSystemTime(Date.now() + MILLISECONDS_PER_DAY);
  const { services, close } = await connectTestHost({ dataDirectory });
  // This waits for the day's backup.
  await services.recovery.listBackups();
  const result = await operation?.(services);
  await close();
  return dayCount > 1 ? runHost(dayCount - 1, operation) : result;
}

const restoreBackup = fileName =>
  runHost(1, async ({ recovery, backup }) =>
    backup.restoreBackup(await recovery.prepareBackup({ fileName })),
  );

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.UTC(2026, 5, 10) });
  dataDirectory = await createTestDirectory();
});

it('keeps the last five backups, and writes none of an empty or unchanged library', async () => {
  await runHost(1, addActivity);
  expect(await listBackupNames()).toEqual([]);
  await runHost(5, addActivity);
  await runHost(3);
  expect(await listBackupNames()).toEqual(
    [13, 14, 15, 16, 17].map(day => `daily-2026-06-${day}.db`),
  );
});

it('backs up an unchanged library again if its latest backup is damaged', async () => {
  await runHost(1, addActivity);
  await runHost(1);
  await fs.truncate(getPath('backups/daily-2026-06-12.db'), 50_000);
  await runHost(1);
  expect(await listBackupNames()).toContain('daily-2026-06-13.db');
});

it.each([
  [0, 'missing'],
  [50_000, 'setAside'],
])(
  'warns of a library cut to %i bytes, and keeps its backup for good',
  async (length, expectedState) => {
    await runHost(2, addActivity);
    await fs.truncate(getPath('lapwing.db'), length);
    expect((await runHost(1, ({ recovery }) => recovery.getStatus())).state).toBe(expectedState);
    await runHost(7, addActivity);
    expect((await restoreBackup('kept-2026-06-12.db')).writtenCounts).toEqual({ activities: 1 });
  },
);

it('copies a library before it is migrated, and can restore that copy', async () => {
  const fixturePath = join(import.meta.dirname, '../../../test/fixtures/release1/desktop.db.gz');
  await fs.writeFile(getPath('lapwing.db'), gunzipSync(await fs.readFile(fixturePath)));
  await runHost(1, async ({ activities, list }) =>
    activities.deleteActivities([(await list.getPage()).rows[0].id]),
  );
  expect((await restoreBackup('version-2.db')).writtenCounts).toEqual({ activities: 1 });
});

it('refuses a name that is not a backup, and deletes every backup with all data', async () => {
  await runHost(1, addActivity);
  const { services } = await connectTestHost({ dataDirectory });
  await expect(
    services.recovery.prepareBackup({ fileName: '../lapwing.db' }),
  ).rejects.toMatchObject({ code: 'file_not_found' });
  await services.backup.deleteAllData();
  await expect(listBackupNames()).rejects.toMatchObject({ code: 'ENOENT' });
});
