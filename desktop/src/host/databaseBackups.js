import fs from 'node:fs/promises';
import { join } from 'node:path';
import { readSchemaVersion } from '@lapwing/core/db/migrate.js';
import { OWNER_ONLY_DIRECTORY_MODE } from '../adapters/fileModes.js';

const DAILY_BACKUP_COUNT = 5;
const DAILY_BACKUP_PATTERN = /^daily-\d{4}-\d\d-\d\d\.db$/;
const CHECK_INTERVAL_MS = 3_600_000;

const createDirectory = directory =>
  fs.mkdir(directory, { recursive: true, mode: OWNER_ONLY_DIRECTORY_MODE });

async function writeBackup(database, directory, fileName) {
  await createDirectory(directory);
  // An interrupted copy must not look like a backup.
  const partialPath = join(directory, 'partial');
  await fs.rm(partialPath, { force: true });
  await database.copyToFile(partialPath);
  await fs.rename(partialPath, join(directory, fileName));
}

/** Copies a database that is about to be migrated to `schemaVersion`. A new one is not copied. */
export async function writeMigrationBackup(database, directory, schemaVersion) {
  const storedVersion = await readSchemaVersion(database);
  if (storedVersion === 0 || storedVersion >= schemaVersion) return;
  await writeBackup(database, directory, `version-${storedVersion}.db`);
}

/** Writes the backup of the UTC day of `timeMs`, unless it exists, and deletes the oldest. */
export async function writeDailyBackup(database, directory, timeMs) {
  const fileName = `daily-${new Date(timeMs).toISOString().split('T')[0]}.db`;
  await createDirectory(directory);
  const otherNames = (await fs.readdir(directory)).filter(name => DAILY_BACKUP_PATTERN.test(name));
  if (otherNames.includes(fileName)) return;
  await writeBackup(database, directory, fileName);
  const expiredNames = otherNames.sort().slice(0, 1 - DAILY_BACKUP_COUNT);
  await Promise.all(expiredNames.map(name => fs.rm(join(directory, name))));
}

/** The `databaseBackups` adapter. From `start` to `stop` it writes a backup each day. */
export function createDatabaseBackups({ database, clock, reportError }, directory) {
  let lastBackup = Promise.resolve();
  let timer = null;
  function queueBackup() {
    lastBackup = lastBackup
      .then(() => writeDailyBackup(database, directory, clock.getTimeMs()))
      .catch(reportError);
  }
  return {
    start() {
      queueBackup();
      timer = setInterval(queueBackup, CHECK_INTERVAL_MS);
    },
    stop() {
      clearInterval(timer);
      return lastBackup;
    },
    async deleteBackups() {
      await lastBackup;
      await fs.rm(directory, { recursive: true, force: true });
    },
  };
}
