import { readSchemaVersion, SCHEMA_VERSION } from '@lapwing/core/db/migrate.js';
import { mapFileErrors } from '@lapwing/shared/storage/storageErrors.js';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';
import { createTestDirectory } from '../../support/connectTestHost.js';
import { runWithDatabase, runWithLibrary } from '../../support/faults/libraryFile.js';
import { FILE_NAMES, OPERATIONS } from '../../support/faults/operations.js';
import { NEW_ACTIVITY_COUNT, writeFaultFixture } from '../../support/faults/writeFaultFixture.js';
import { copyReleasedDatabase } from '../../support/releasedFormats.js';
import { createTemporaryDirectory, deleteDirectory } from '../../support/startTestHost.js';

const KILL_SCRIPT_PATH = join(import.meta.dirname, '../../support/faults/runUntilKilled.js');

const ORPHANS_SQL = `
  SELECT activityId FROM activity_details UNION SELECT activityId FROM activity_positions
  UNION SELECT activityId FROM bests UNION SELECT activityId FROM zone_times
  UNION SELECT activityId FROM activity_laps UNION SELECT groupId FROM sources
  UNION SELECT trackId FROM track_chunks UNION SELECT trackId FROM track_laps
  EXCEPT SELECT id FROM activities EXCEPT SELECT trackId FROM sources`;

const RANDOM_FIELDS = ['id', 'activityId', 'trackId'];

let fixtureDirectory;
let initialActivities;
let completeActivities;

/** Opens the library, checks its file, and resolves each activity with its points, by start time. */
const readActivities = library =>
  runWithLibrary(library, async ({ services: { activities, list, tasks }, database }) => {
    await tasks.waitForJobs();
    expect(await database.queryRows('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
    expect(await database.queryRows(ORPHANS_SQL)).toEqual([]);
    const entries = (await list.listMatches()).map(async ({ id }) => {
      const activity = {
        ...(await activities.getActivity(id)),
        series: await activities.getSeries(id),
      };
      const omitRandomField = (key, value) => (RANDOM_FIELDS.includes(key) ? undefined : value);
      return [activity.startTime, JSON.stringify(activity, omitRandomField)];
    });
    return Object.fromEntries(await Promise.all(entries));
  });

async function copyFixture(directory) {
  await cp(fixtureDirectory, directory, { recursive: true });
  return { path: join(directory, FILE_NAMES.library) };
}

const createLibrary = async () => copyFixture(await createTestDirectory());

beforeAll(async () => {
  const directories = [await createTemporaryDirectory(), await createTemporaryDirectory()];
  [fixtureDirectory] = directories;
  await writeFaultFixture(fixtureDirectory);
  const library = await copyFixture(directories[1]);
  initialActivities = await readActivities(library);
  await OPERATIONS.importArchive(library);
  completeActivities = await readActivities(library);
  return () => Promise.all(directories.map(deleteDirectory));
});

async function limitFreePages(database, freePageCount) {
  await database.queryRows('VACUUM');
  const [{ page_count: pageCount }] = await database.queryRows('PRAGMA page_count');
  await database.queryRows(`PRAGMA max_page_count = ${pageCount + freePageCount}`);
}

const expectStorageFull = promise =>
  expect(promise).rejects.toMatchObject({ code: 'storage_full' });

async function runUntilKilled(operationName, { path }, { sqlPattern, transactionNumber = 1 }) {
  const args = [KILL_SCRIPT_PATH, operationName, path, sqlPattern, transactionNumber];
  const [, signal] = await once(spawn(process.execPath, args, { stdio: 'inherit' }), 'exit');
  expect(signal).toBe('SIGKILL');
}

function runUntilFull(operationName, library, { freePageCount = 0 }) {
  const injectFault = ({ database }) => limitFreePages(database, freePageCount);
  return expectStorageFull(OPERATIONS[operationName]({ ...library, injectFault }));
}

describe.each([
  ['a killed process', runUntilKilled],
  ['a full disk', runUntilFull],
])('%s', (_, runUntilFault) => {
  it.each(['importArchive', 'restoreBackup', 'syncAsPhone', 'syncAsDesktop'])(
    'during %s leaves only whole activities, and a retry adds the rest',
    async operationName => {
      const library = await createLibrary();
      const fault = { sqlPattern: 'INTO track_chunks', transactionNumber: 2, freePageCount: 95 };
      await runUntilFault(operationName, library, fault);

      const activities = await readActivities(library);
      const addedCount = Object.keys(activities).length - Object.keys(initialActivities).length;
      expect(addedCount).toBeGreaterThan(0);
      expect(addedCount).toBeLessThan(NEW_ACTIVITY_COUNT);
      expect(activities).toMatchObject(initialActivities);
      expect(completeActivities).toMatchObject(activities);

      await OPERATIONS[operationName](library);
      expect(await readActivities(library)).toEqual(completeActivities);
    },
  );

  it('during a bulk edit changes no activity, and a retry changes all', async () => {
    const library = await createLibrary();
    await runUntilFault('editActivities', library, { sqlPattern: 'INTO activity_tags' });
    expect(await readActivities(library)).toEqual(initialActivities);

    await OPERATIONS.editActivities(library);
    const sports = Object.values(await readActivities(library)).map(text => JSON.parse(text).sport);
    expect(sports).toEqual(['hike', 'hike', 'hike']);
  });

  it('during a migration leaves the earlier version, and a retry completes it', async () => {
    const library = await createLibrary();
    await runUntilFault('migrateSchema', library, { sqlPattern: 'DROP TABLE' });
    expect(await readActivities(library)).toEqual(initialActivities);

    await OPERATIONS.migrateSchema(library);
    expect(await runWithDatabase(library, readSchemaVersion)).toBe(SCHEMA_VERSION + 1);
  });

  it("during the upgrade of the first release's database leaves it whole", async () => {
    const library = { path: await copyReleasedDatabase('database-1-backup-1') };
    await runUntilFault('upgradeSchema', library, { sqlPattern: 'user_version' });
    expect(await runWithDatabase(library, readSchemaVersion)).toBe(1);

    const activities = await readActivities(library);
    expect(Object.keys(activities)).toHaveLength(3);
    expect(activities).toEqual(
      await readActivities({ path: await copyReleasedDatabase('database-1-backup-1') }),
    );
    expect(await runWithDatabase(library, readSchemaVersion)).toBe(SCHEMA_VERSION);
  });
});

describe('a full disk', () => {
  it('at the first start leaves a database that the next start completes', async () => {
    const library = { path: join(await createTestDirectory(), FILE_NAMES.library) };
    const injectFault = ({ database }) => limitFreePages(database, 20);
    await expectStorageFull(readActivities({ ...library, injectFault }));
    expect(await readActivities(library)).toEqual({});
  });

  it('while a nested archive is unpacked leaves no temporary file', async () => {
    function injectFault({ fileSystem }) {
      const { appendChunk } = fileSystem;
      async function appendFirstByte(path, bytes) {
        await appendChunk(path, bytes.subarray(0, 1));
        throw new Error('ENOSPC: no space left on device, write');
      }
      Object.assign(fileSystem, mapFileErrors({ appendChunk: appendFirstByte }));
    }
    const library = await createLibrary();
    await expectStorageFull(OPERATIONS.importArchive({ ...library, injectFault }));
    expect(await readdir(`${library.path}-files`, { recursive: true })).toEqual([
      'lapwing-temporary',
    ]);
    expect(await readActivities(library)).toEqual(initialActivities);
  });
});
