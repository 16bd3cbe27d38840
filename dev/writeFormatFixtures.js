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
const { runId, trainerRideId } = await seedSampleLibrary(services);
await services.athlete.updateProfile({ ftpW: 230, startDate: null });
await services.athlete.updateProfile({ ftpW: 255, startDate: '2025-03-01' });
await services.repair.trimActivity(trainerRideId, { startS: 0, endS: 300 });
await services.activities.updateActivity(runId, { race: { officialTimeS: 1820 } });
await services.routes.createFromActivity(runId);
await services.workouts.createWorkout({ name: 'Hills', sport: 'run', steps: [{ kind: 'work' }] });
await services.tasks.waitForJobs();
const backup = await services.backup.exportBackup({
  deviceSettings: { settings: { unitSystem: 'metric', themeMode: 'dark' } },
});
await closeServices();

await copyFile(backup.path, join(outputDirectory, 'backup.zip'));
await writeFile(join(outputDirectory, 'lapwing.db.gz'), gzipSync(await readFile(databasePath)));
await deleteDirectory(scratchDirectory);
console.log(outputDirectory);
