// Every release must open the files of all earlier ones. dev/writeFormatFixtures.js makes them.
import { createDatabase } from '@lapwing/desktop/adapters/createDatabase.js';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createBackupHarness } from '../../support/backup/createBackupHarness.js';
import { SAMPLE_RUN, SAMPLE_SHOES } from '../../support/backup/seedSampleLibrary.js';
import {
  copyReleasedDatabase,
  readReleasedFile,
  RELEASED_FORMATS,
} from '../../support/releasedFormats.js';

async function expectSampleLibrary({ activities, analysis, athlete, equipment, list, savedViews }) {
  const { rows } = await list.getPage();
  expect(rows).toMatchObject([
    { sport: 'swim', distanceM: 1500, place: 'Lido' },
    { sport: 'ride', isIndoor: true, avgHr: 130 },
    { sport: 'run' },
  ]);
  expect(await activities.getActivity(rows[2].id)).toMatchObject(SAMPLE_RUN);
  const { t, lat, eleM } = await activities.getSeries(rows[2].id);
  expect([t[0], lat[0], t.at(-1), eleM.at(-1)]).toEqual([25, 51.45, 1825, 55]);
  expect(await equipment.listEquipment()).toContainEqual(expect.objectContaining(SAMPLE_SHOES));
  expect((await analysis.getOverview()).bests).toContainEqual(
    expect.objectContaining({ sport: 'run', key: '1km', value: 333.3 }),
  );
  expect(await athlete.getProfile()).toMatchObject({ maxHr: 187, restHr: 48, ftpW: 255 });
  expect(await savedViews.listViews()).toMatchObject([{ name: 'Harbour runs' }]);
}

/** What database 3 and backup 2 added. */
async function expectRelease2Records({ activities, athlete, list, routes, sources, workouts }) {
  const [, ride, run] = (await list.getPage()).rows;
  expect(await athlete.getProfile('2025-02-28')).toMatchObject({ ftpW: 230 });
  expect(ride.durationS).toBe(300);
  expect((await sources.getSources(ride.id)).repairs).toHaveLength(1);
  expect((await activities.getActivity(run.id)).race).toEqual({ officialTimeS: 1820 });
  expect(await routes.listRoutes()).toMatchObject([{ name: SAMPLE_RUN.title }]);
  expect(await workouts.listWorkouts()).toContainEqual(expect.objectContaining({ name: 'Hills' }));
}

async function expectSegmentEffort({ list, segments, tasks }) {
  const activityId = (await list.getPage()).rows[2].id;
  const { id } = await segments.createSegment({ activityId, name: 'A', startS: 600, endS: 900 });
  await tasks.waitForJobs();
  expect((await segments.getSegment(id)).efforts).toMatchObject([{ startS: 600, elapsedS: 300 }]);
}

describe.each(RELEASED_FORMATS)('the files of format %s', formatName => {
  const hasRelease2Records = !formatName.endsWith('backup-1');

  it('include a database that opens', async () => {
    const database = createDatabase(await copyReleasedDatabase(formatName));
    onTestFinished(database.close);
    const { services } = await createBackupHarness({ database });
    await expectSampleLibrary(services);
    if (hasRelease2Records) await expectRelease2Records(services);
    await expectSegmentEffort(services);
  });

  it('include a backup that restores', async () => {
    const { services, restoreBytes } = await createBackupHarness();
    await restoreBytes(readReleasedFile(formatName, 'backup.zip'));
    await expectSampleLibrary(services);
    if (hasRelease2Records) await expectRelease2Records(services);
  });
});
