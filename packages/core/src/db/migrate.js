import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { INITIAL_SCHEMA } from './migrations/001-initial/index.js';
import { INDEXES_SCHEMA } from './migrations/002-indexes/index.js';
import { SOURCES_SCHEMA } from './migrations/003-sources/index.js';

/** Migration N is at index N - 1. A released migration is never edited. */
const MIGRATIONS = [INITIAL_SCHEMA, INDEXES_SCHEMA, SOURCES_SCHEMA];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** The number of migrations that `database` has had. */
export async function readSchemaVersion(database) {
  const [{ user_version: version }] = await database.queryRows('PRAGMA user_version', []);
  return version;
}

/** Brings the schema up to date, one transaction a migration. A newer database is left untouched. */
export async function migrateDatabase(database, migrations = MIGRATIONS) {
  const storedVersion = await readSchemaVersion(database);
  if (storedVersion > migrations.length) {
    throw new LapwingError(
      'database_too_new',
      `Database version ${storedVersion} is above the supported version ${migrations.length}`,
    );
  }
  for (let version = storedVersion + 1; version <= migrations.length; version++) {
    const sqlTexts = [...migrations[version - 1], `PRAGMA user_version = ${version}`];
    await database.executeBatch(sqlTexts.map(sql => ({ sql, params: [] })));
  }
}
