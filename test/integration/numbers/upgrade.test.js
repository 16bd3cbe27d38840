// Release 1 wrote files.db and its backup from GPX files of ten minutes each, starting at 19:00 UTC.
import { createDatabase } from '@lapwing/desktop/adapters/createDatabase.js';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { createTestServices } from '../../support/createTestServices.js';
import { unpackDatabase } from '../../support/releasedFormats.js';

const readFixture = fileName =>
  readFileSync(join(import.meta.dirname, '../../fixtures/release1', fileName));

async function openDatabase() {
  const database = createDatabase(await unpackDatabase(readFixture('files.db.gz')));
  onTestFinished(database.close);
  return createTestServices({ database });
}

async function restoreBackup() {
  const device = await createTestServices();
  const file = device.fileSystem.addFile('a.zip', readFixture('files.zip'));
  await device.services.backup.restoreBackup(file);
  return device;
}

async function readActivities({ activities, list, tasks }) {
  await tasks.waitForJobs();
  const { rows } = await list.getPage({ sort: { field: 'date', direction: 'asc' } });
  return Promise.all(rows.map(({ id }) => activities.getActivity(id)));
}

it.each([
  ['a database', openDatabase],
  ['a backup', restoreBackup],
])('gives %s of release 1 the values of a new import', async (_, openLibrary) => {
  const { services } = await openLibrary();
  const virtualRide = { sport: 'ride', subSport: 'virtual', isIndoor: true };
  const activities = await readActivities(services);
  expect(activities).toMatchObject([
    // Release 1 stored the first three as Other. The user corrected the third.
    { sport: 'run', isSportGuessed: true, zoneTimes: [{ timesS: [0, 0, 600, 0, 0] }] },
    { title: 'Kayaking with Sam', subSport: 'paddling', isSportGuessed: false },
    { sport: 'ride', distanceM: 2000, isSportGuessed: false },
    // This clock was 20 days behind until the first fix.
    { startTime: '2026-06-04T19:00:00.000Z', elapsedS: 600 },
    // The game's world lies at UTC+11.
    { ...virtualRide, localDate: '2026-06-05' },
    { ...virtualRide, localDate: '2026-06-06' },
    // These two follow one real road.
    { sport: 'ride', subSport: null, isIndoor: false },
    virtualRide,
    { notes: 'Holiday' },
  ]);
  const listSegmentNames = async ({ id }) =>
    (await services.segments.listActivityEfforts(id)).map(effort => effort.name);
  expect(await Promise.all(activities.slice(4, 8).map(listSegmentNames))).toEqual([
    ['Game'],
    ['Game'],
    ['Road'],
    ['Video'],
  ]);
  await services.athlete.updateProfile({ maxHr: 180 });
  expect(await services.athlete.getProfile('2026-06-01')).toMatchObject({
    maxHr: 190,
    ftpW: 250,
    runFtpW: 250,
    rowFtpW: 250,
  });
});

it('takes the activities of a file that is imported again from the file, and keeps the edits', async () => {
  const { services, fileSystem } = await openDatabase();
  const { id } = (await readActivities(services)).at(-1);
  const files = [fileSystem.addFile('a.gpx.gz', readFixture('two-days.gpx.gz'))];
  for (const importedCount of [1, 0]) {
    expect(await services.fileImport.importFiles({ files })).toMatchObject({ importedCount });
    expect((await readActivities(services)).slice(-2)).toMatchObject([
      { id, notes: 'Holiday', sport: 'run', elapsedS: 600, distanceM: expect.closeTo(1800, 0) },
      { notes: '', sport: 'ride', elapsedS: 600, distanceM: expect.closeTo(4800, 0) },
    ]);
    expect((await services.sources.getSources(id)).sources).toMatchObject([{ durationS: 600 }]);
  }
});
