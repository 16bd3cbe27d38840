import { buildFileActivity, buildGpx } from '@lapwing/test/support/activityFiles.js';
import { buildZip } from '@lapwing/test/support/buildZip.js';
import { getSampleLibrary } from '@lapwing/test/support/faults/damagedLibrary.js';
import { createTemporaryDirectory, deleteDirectory } from '@lapwing/test/support/startTestHost.js';
import { execFile } from 'node:child_process';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';

const WORKOUT_TCX =
  '<TrainingCenterDatabase><Workouts><Workout><Name>Hills</Name><Step></Step></Workout></Workouts></TrainingCenterDatabase>';

async function createCli() {
  const cwd = await createTemporaryDirectory();
  onTestFinished(() => deleteDirectory(cwd));
  async function runCli(...args) {
    const nodeArgs = [join(import.meta.dirname, 'cli.js'), '--database', 'lapwing.db', ...args];
    return JSON.parse((await promisify(execFile)(process.execPath, nodeArgs, { cwd })).stdout);
  }
  return { cwd, runCli };
}

test('import expands directories and reports missing paths, and call reads the result', async () => {
  const { cwd, runCli } = await createCli();
  const runPath = join('runs', '2026', 'RUN.GPX');
  await mkdir(join(cwd, runPath, '..'), { recursive: true });
  await writeFile(join(cwd, runPath), buildGpx(buildFileActivity()));
  await writeFile(join(cwd, 'runs', 'photo.jpg'), 'photo');
  await writeFile(join(cwd, 'plans.zip'), await buildZip({ 'hills.tcx': WORKOUT_TCX }));

  const paths = ['runs', runPath, 'missing.fit', join(runPath, 'below'), 'plans.zip'];
  const result = await runCli('import', ...paths);

  expect(result).toMatchObject({
    importedCount: 2,
    skippedCount: 1,
    failedCount: 2,
    ignoredCount: 1,
  });
  expect(result.files).toMatchObject([
    { path: runPath, status: 'imported', reason: null },
    { status: 'skipped', reason: 'same_source' },
    { status: 'failed', reason: 'file_not_found', activities: [] },
    { status: 'failed', activities: [] },
    { status: 'imported', activities: [], items: [{ kind: 'workout', name: 'Hills' }] },
  ]);
  const [activity] = result.files[0].activities;
  expect(activity).toMatchObject({
    startTime: '2026-05-03T07:00:00.000Z',
    utcOffsetS: 3600,
    elapsedS: 600,
    measuredElapsedS: 600,
    distanceM: 2000,
    avgHr: null,
    pointCount: 121,
    lapCount: 0,
    bests: [{ activityId: activity.id, kind: 'distance', key: '1km', valueS: 300 }],
  });
  const storedActivity = await runCli('call', 'activities.getActivity', `"${activity.id}"`);
  expect(storedActivity).toMatchObject(activity);
});

test('a damaged file is explained and left as it is, until recover sets it aside', async () => {
  const { cwd, runCli } = await createCli();
  const path = join(cwd, 'lapwing.db');
  const { bytes, ids } = await getSampleLibrary();
  const damagedBytes = Buffer.from(bytes).fill(0, 0, 100);
  await writeFile(path, damagedBytes);

  await expect(runCli('call', 'list.getSummary')).rejects.toThrow('recover --database lapwing.db');
  expect(await runCli('recover')).toEqual({
    damagedFileName: 'lapwing.db.damaged-1',
    activityCount: ids.length,
    skippedItems: [],
  });
  expect(damagedBytes.equals(await readFile(`${path}.damaged-1`))).toBe(true);
});
