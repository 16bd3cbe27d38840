// Usage: node dev/writeFormatFixtures.js
// Saves the sample library as this release's database and backup, for later releases to open.
import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { createFakeClock } from '@lapwing/test/fakes/createFakeClock.js';
import { seedSampleLibrary } from '@lapwing/test/support/backup/seedSampleLibrary.js';
import { createTemporaryDirectory, deleteDirectory } from '@lapwing/test/support/startTestHost.js';
import { openServices } from './cli/openServices.js';

const { version } = createRequire(import.meta.url)('@lapwing/app/package.json');
const outputDirectory = join(import.meta.dirname, '../test/fixtures/formats', version);
const scratchDirectory = await createTemporaryDirectory();
const databasePath = join(scratchDirectory, 'lapwing.db');

const { services, closeServices } = await openServices(databasePath, { clock: createFakeClock() });
await seedSampleLibrary(services);
const backup = await services.backup.exportBackup({
  deviceSettings: { settings: { unitSystem: 'metric', themeMode: 'dark' } },
});
await closeServices();

await mkdir(outputDirectory, { recursive: true });
await copyFile(backup.path, join(outputDirectory, 'backup.zip'));
await writeFile(join(outputDirectory, 'lapwing.db.gz'), gzipSync(await readFile(databasePath)));
await deleteDirectory(scratchDirectory);
console.log(outputDirectory);
