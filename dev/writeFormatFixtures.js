// Usage: node dev/writeFormatFixtures.js
// Saves the sample library as a database and a backup in the current formats, for later releases to open.
import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { SCHEMA_VERSION } from '@lapwing/core/db/migrate.js';
import { FORMAT_VERSION } from '@lapwing/shared/export/backupFormat.js';
import { createFakeClock } from '@lapwing/test/fakes/createFakeClock.js';
import { seedSampleLibrary } from '@lapwing/test/support/backup/seedSampleLibrary.js';
import { createTemporaryDirectory, deleteDirectory } from '@lapwing/test/support/startTestHost.js';
import { openServices } from './cli/openServices.js';

const formatName = `database-${SCHEMA_VERSION}-backup-${FORMAT_VERSION}`;
const outputDirectory = join(import.meta.dirname, '../test/fixtures/formats', formatName);
// Fails if the directory exists, so that a format's files are never replaced.
await mkdir(outputDirectory);
const scratchDirectory = await createTemporaryDirectory();
const databasePath = join(scratchDirectory, 'lapwing.db');

const { services, closeServices } = await openServices(databasePath, { clock: createFakeClock() });
await seedSampleLibrary(services);
const backup = await services.backup.exportBackup({
  deviceSettings: { settings: { unitSystem: 'metric', themeMode: 'dark' } },
});
await closeServices();

await copyFile(backup.path, join(outputDirectory, 'backup.zip'));
await writeFile(join(outputDirectory, 'lapwing.db.gz'), gzipSync(await readFile(databasePath)));
await deleteDirectory(scratchDirectory);
console.log(outputDirectory);
