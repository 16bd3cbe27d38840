import { readSchemaVersion } from '@lapwing/core/db/migrate.js';
import { toLocalDate } from '@lapwing/shared/calc/localTime.js';
import { MILLISECONDS_PER_HOUR } from '@lapwing/shared/constants/time.js';
import { ignoreDamage } from '@lapwing/shared/storage/storageErrors.js';
import { Mutex } from 'async-mutex';
import fs from 'node:fs/promises';
import { join } from 'node:path';
import { createDatabase } from '../adapters/createDatabase.js';
import { OWNER_ONLY_DIRECTORY_MODE } from '../adapters/fileModes.js';
import { verifyDatabase } from './verifyDatabase.js';

const DAILY_BACKUP_COUNT = 5;
// A `kept` backup is the last good one from before the library was damaged. It never expires.
const DATED_NAME_PATTERN = /^(?:daily|kept)-(\d{4}-\d\d-\d\d)\.db$/;
const VERSION_NAME_PATTERN = /^version-\d+\.db$/;
const CHECK_INTERVAL_MS = MILLISECONDS_PER_HOUR;

// Null for a library without records. Every write to a record raises its `changeSeq`.
const REVISION_SQL =
  "SELECT (SELECT id FROM device) || ':' || MAX(changeSeq) AS revision FROM records";

const readRevision = async database => (await database.queryRows(REVISION_SQL))[0].revision;
const getDate = name => DATED_NAME_PATTERN.exec(name)?.[1];
const isIntact = path => verifyDatabase(path).then(() => true, ignoreDamage);

async function hasRevision(path, revision) {
  let backup;
  try {
    backup = createDatabase(path);
    return (await readRevision(backup)) === revision;
  } catch {
    // It is damaged, or from before the table `records`.
    return false;
  } finally {
    backup?.close();
  }
}

/**
 * The `databaseBackups` adapter. Between `startChecks` and `stopChecks` it verifies the library each
 * day, and writes a backup if it is intact and has changed.
 */
export function createDatabaseBackups({ libraryFile, clock, reportError }, directory) {
  const { database, isDamaged } = libraryFile;
  const mutex = new Mutex();
  const getPath = name => join(directory, name);
  let verifiedDate = null;
  let timer = null;

  async function listNames() {
    await fs.mkdir(directory, { recursive: true, mode: OWNER_ONLY_DIRECTORY_MODE });
    return fs.readdir(directory);
  }

  /** The latest comes first. */
  const listDatedNames = async () =>
    (await listNames()).filter(getDate).sort((a, b) => getDate(b).localeCompare(getDate(a)));

  /** An interrupted or refused copy must not look like a backup. */
  async function writeBackup(name, verifyCopy) {
    const partialPath = getPath('partial');
    try {
      await fs.rm(partialPath, { force: true });
      await database.copyToFile(partialPath);
      await verifyCopy?.(partialPath);
      await fs.rename(partialPath, getPath(name));
    } finally {
      await fs.rm(partialPath, { force: true });
    }
  }

  async function keepLatestGoodBackup() {
    const names = await listDatedNames();
    for (const name of names) {
      if (!(await isIntact(getPath(name)))) continue;
      const keptName = `kept-${getDate(name)}.db`;
      if (!names.includes(keptName)) await fs.rename(getPath(name), getPath(keptName));
      return;
    }
  }

  async function writeDailyBackup() {
    const date = toLocalDate(clock.getTimeMs(), 0);
    const isFirstCheck = date !== verifiedDate;
    if (isDamaged.getValue()) return keepLatestGoodBackup();
    const revision = await readRevision(database);
    if (revision === null) return keepLatestGoodBackup();
    if (isFirstCheck) await database.verifyFile();
    verifiedDate = date;

    const dailyNames = (await listDatedNames()).filter(name => name.startsWith('daily'));
    if (dailyNames.map(getDate).includes(date)) return undefined;
    const latestPath = dailyNames.length > 0 && getPath(dailyNames[0]);
    const isUnchanged = latestPath && (await hasRevision(latestPath, revision));
    if (isUnchanged && (!isFirstCheck || (await isIntact(latestPath)))) return undefined;
    await writeBackup(`daily-${date}.db`, verifyDatabase);
    return Promise.all(dailyNames.slice(DAILY_BACKUP_COUNT - 1).map(name => fs.rm(getPath(name))));
  }

  // Damage to the library is shown to the user instead.
  const queueCheck = () =>
    mutex.runExclusive(writeDailyBackup).catch(error => isDamaged.getValue() || reportError(error));

  return {
    /** Copies a database that is about to be migrated to `schemaVersion`. A new one is not copied. */
    async writeMigrationBackup(schemaVersion) {
      const storedVersion = await readSchemaVersion(database).catch(ignoreDamage);
      if (!storedVersion || storedVersion >= schemaVersion) return;
      // A damaged copy is better than none, but must not replace an earlier one.
      const name = `version-${storedVersion}.db`;
      const verifyCopy = (await listNames()).includes(name) ? verifyDatabase : null;
      await writeBackup(name, verifyCopy).catch(ignoreDamage);
    },

    startChecks() {
      queueCheck();
      timer = setInterval(queueCheck, CHECK_INTERVAL_MS);
      isDamaged.subscribe(
        value => value && mutex.runExclusive(keepLatestGoodBackup).catch(reportError),
      );
    },

    async stopChecks() {
      clearInterval(timer);
      while (mutex.isLocked()) await mutex.waitForUnlock();
    },

    /** `{fileName, path, timeMs}`, the latest first. */
    listBackups: () =>
      mutex.runExclusive(async () => {
        const names = (await listNames()).filter(
          name => getDate(name) || VERSION_NAME_PATTERN.test(name),
        );
        const describeBackup = async fileName => {
          const path = getPath(fileName);
          return { fileName, path, timeMs: Math.round((await fs.stat(path)).mtimeMs) };
        };
        return (await Promise.all(names.map(describeBackup))).sort((a, b) => b.timeMs - a.timeMs);
      }),

    deleteBackups: () =>
      mutex.runExclusive(() => fs.rm(directory, { recursive: true, force: true })),
  };
}
