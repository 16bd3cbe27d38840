import { importSourceFiles } from '@lapwing/desktop/connections/devices/createSourceScanner.js';
import { listActivityFiles } from '@lapwing/desktop/connections/devices/sourceDirectories.js';
import { buildGarminFiles } from '@lapwing/dev/features/connections/simulatedDevices.js';
import { createReadStream, renameSync } from 'node:fs';
import fs from 'node:fs/promises';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { buildFit, buildGpx } from '../../support/activityFiles.js';
import {
  buildDayActivity,
  createConnectionHarness,
} from '../../support/connections/createConnectionHarness.js';
import { writeFiles } from '../../support/writeFiles.js';

vi.mock('node:fs', async importOriginal => {
  const original = await importOriginal();
  return { ...original, createReadStream: vi.fn(original.createReadStream) };
});
beforeEach(() => void createReadStream.mockReset());

const { createReadStream: openStream } = await vi.importActual('node:fs');

const buildDayFiles = (...days) =>
  Object.fromEntries(days.map(day => [`${day}.FIT`, buildFit(buildDayActivity(day))]));

async function mountWatch(files) {
  const harness = await createConnectionHarness();
  const volumePath = join(harness.mountDirectory, 'GARMIN');
  await writeFiles(volumePath, buildGarminFiles(files));
  const [device] = await harness.scanSources();
  const allowDevice = () => harness.services.fileSources.allowDevice(device.id);
  return { harness, volumePath, allowDevice };
}

async function watchDirectory() {
  const harness = await createConnectionHarness();
  await harness.services.fileSources.addDirectory({ path: `"${harness.mountDirectory}"` });
  return { harness, filePath: join(harness.mountDirectory, 'ride.fit') };
}

async function describeTree(directory) {
  const paths = (await fs.readdir(directory, { recursive: true })).sort();
  const getChangeTimeMs = async path => (await fs.stat(join(directory, path))).ctimeMs;
  return { paths, changeTimesMs: await Promise.all(paths.map(getChangeTimeMs)) };
}

describe('a device', () => {
  it.each([
    ['GARMIN/GARMIN/ACTIVITY/1.FIT', ['Garmin']],
    ['Edge/Garmin/Activities/1.fit', ['Garmin']],
    ['mtp:host=091e_4f43/Interner Speicher/GARMIN/Activity/1.fit', ['Garmin']],
    ['watch/Primary/GARMIN/Activity/1.fit', ['Garmin']],
    ['mtp:host=ELEMNT/Internal storage/exports/1.fit', ['Wahoo']],
    ['mtp:host=Karoo/Internal shared storage/FitFiles/1.fit', ['Hammerhead']],
    ['LEZYNE/Lezyne/Activities/1.fit', ['Lezyne']],
    ['BRYTON/1.fit', ['Bryton']],
    ['USB/1.fit', []],
    ['USB/Exports/report.pdf', []],
    ['USB/Backup/GARMIN/Activity/1.fit', []],
  ])('with %s is recognised as %j', async (path, expectedNames) => {
    const harness = await createConnectionHarness();
    await writeFiles(harness.mountDirectory, { [path]: '' });
    expect((await harness.scanSources()).map(({ name }) => name)).toEqual(expectedNames);
  });

  it('delivers a workout whose file import was undone, but not one that was deleted', async () => {
    const { harness, allowDevice } = await mountWatch(buildDayFiles(1, 2));
    const { activities, fileImport } = harness.services;
    const files = [1, 2].map(day =>
      harness.fileSystem.addFile(`${day}.gpx`, buildGpx(buildDayActivity(day))),
    );
    const { undoId } = await fileImport.importFiles({ files });
    await activities.deleteActivities([(await harness.listActivities())[0].id]);
    await fileImport.undoImport(undoId);
    await allowDevice();
    await harness.scanSources();
    expect(await harness.listDistancesKm()).toEqual([2]);
  });

  it('is read only once allowed, is never changed, and does not allow another', async () => {
    const { harness, volumePath, allowDevice } = await mountWatch(buildDayFiles(1, 2));
    const tree = await describeTree(volumePath);
    expect(createReadStream).not.toHaveBeenCalled();
    await allowDevice();
    await writeFiles(`${volumePath}1`, buildGarminFiles(buildDayFiles(3), 99));

    expect(await harness.scanSources()).toMatchObject([
      { name: 'Garmin Forerunner 255', isAllowed: true, lastImport: { importedCount: 2 } },
      { isAllowed: false },
    ]);
    expect(await harness.listDistancesKm()).toEqual([1, 2]);
    expect(await describeTree(volumePath)).toEqual(tree);
  });

  it('has no file read twice, after a restart, a new mount point or a new time zone', async () => {
    const files = { ...buildDayFiles(1), 'bad.fit': 'not an activity', '._1.FIT': 'metadata' };
    const { harness, volumePath, allowDevice } = await mountWatch(files);
    const setFileTime = timeS => fs.utimes(join(volumePath, 'GARMIN/Activity/1.FIT'), timeS, timeS);
    await setFileTime(1_790_000_002);
    await allowDevice();
    await harness.scanSources();
    await harness.services.close();

    await setFileTime(1_790_003_602);
    await writeFiles(volumePath, buildGarminFiles(buildDayFiles(2)));
    await fs.rename(volumePath, `${volumePath}1`);
    await harness.restartServices();
    expect(await harness.scanSources()).toMatchObject([
      { failedFiles: [{ path: 'bad.fit', error: { code: 'unsupported_format' } }] },
    ]);
    expect(await harness.listDistancesKm()).toEqual([1, 2]);
    expect(createReadStream).toHaveBeenCalledTimes(3);
  });

  it('loses nothing and stores no part of a file when it is unplugged', async () => {
    const { harness, volumePath, allowDevice } = await mountWatch(buildDayFiles(1, 2, 3));
    const [mountedPath, hiddenPath] = ['GARMIN', 'hidden'].map(name => join(volumePath, name));
    createReadStream.mockImplementationOnce(openStream).mockImplementationOnce(path => {
      renameSync(mountedPath, hiddenPath);
      return openStream(path.replace(mountedPath, hiddenPath), { end: 2000 });
    });
    await allowDevice();
    await harness.scanSources();
    expect(await harness.scanSources()).toMatchObject([{ isPresent: false, failedCount: 0 }]);
    expect(await harness.listDistancesKm()).toEqual([1]);

    await fs.rename(hiddenPath, mountedPath);
    await harness.scanSources();
    expect(await harness.listDistancesKm()).toEqual([1, 2, 3]);
  });

  it('does not bring back a deleted activity, and is forgotten by Delete all data', async () => {
    const { harness, allowDevice } = await mountWatch(buildDayFiles(1, 2));
    const { activities, backup, fileSources } = harness.services;
    await allowDevice();
    const [device] = await harness.scanSources();
    await activities.deleteActivities([(await harness.listActivities())[0].id]);
    await fileSources.removeSource(device.id);
    await allowDevice();
    await harness.scanSources();
    expect(await harness.listDistancesKm()).toEqual([2]);

    await backup.deleteAllData();
    expect(await harness.scanSources()).toMatchObject([{ isAllowed: false }]);
    expect(await harness.listDistancesKm()).toEqual([]);
  });
});

describe('a watched directory', () => {
  it('imports nested files, and ignores routes, other files and links', async () => {
    const { harness } = await watchDirectory();
    await writeFiles(harness.mountDirectory, {
      '2026/October/Löpning.gpx': buildGpx(buildDayActivity(1)),
      'route.gpx': '<gpx><trk><trkpt lat="1" lon="1"/><trkpt lat="2" lon="1"/></trk></gpx>',
      'inProgressActivity.fit': buildFit(buildDayActivity(2)),
      'notes.txt': 'text',
    });
    await fs.symlink(harness.mountDirectory, join(harness.mountDirectory, 'loop'));
    expect(await harness.scanSources()).toMatchObject([{ failedCount: 0, pendingCount: 0 }]);
    expect(await harness.listDistancesKm()).toEqual([1]);
  });

  it('reports an unreadable file until it is removed', async () => {
    const { harness, filePath } = await watchDirectory();
    await fs.writeFile(filePath, 'not an activity');
    expect(await harness.scanSources()).toMatchObject([{ failedCount: 1 }]);
    await fs.rm(filePath);
    expect(await harness.scanSources()).toMatchObject([{ failedCount: 0 }]);
  });

  it('does not import a file that is being written', async () => {
    const { harness, filePath } = await watchDirectory();
    const bytes = buildFit(buildDayActivity(4));
    await fs.writeFile(filePath, bytes.subarray(0, 1000));
    await harness.services.fileSources.checkNow();
    await fs.appendFile(filePath, bytes.subarray(1000, 2000));
    await harness.services.fileSources.checkNow();
    expect(createReadStream).not.toHaveBeenCalled();

    // The writer pauses for longer than a file takes to settle.
    harness.clock.setTimeMs((await fs.stat(filePath)).mtime.getTime());
    expect(await harness.scanSources()).toMatchObject([{ pendingCount: 1, error: null }]);
    expect(await harness.listDistancesKm()).toEqual([]);

    await fs.appendFile(filePath, bytes.subarray(2000));
    await harness.scanSources();
    expect(await harness.listDistancesKm()).toEqual([4]);
  });

  it('completes an activity whose file is saved again with more of it', async () => {
    const { harness, filePath } = await watchDirectory();
    const activity = buildDayActivity(4);
    await fs.writeFile(filePath, buildFit({ ...activity, points: activity.points.slice(0, 90) }));
    await harness.scanSources();
    expect(await harness.listDistancesKm()).toEqual([2]);
    await fs.writeFile(filePath, buildFit(activity));
    await harness.scanSources();
    expect(await harness.listDistancesKm()).toEqual([4]);
  });

  it('ends a cancelled import only after its running save, which Delete all data awaits', async () => {
    const { clock, mountDirectory: path } = await createConnectionHarness();
    await writeFiles(path, buildDayFiles(1));
    const [file] = await listActivityFiles(path);
    let isSaveStarted = false;
    let savedCount = 0;
    async function saveDrafts(drafts) {
      isSaveStarted = true;
      await setImmediate();
      savedCount += drafts.length;
    }
    const draftSaver = { saveDrafts, startBatch: () => ({ id: 'batch' }), async logResult() {} };
    const context = { clock, draftSaver };
    const task = { reportProgress() {}, yieldIfDue() {}, isCancelled: () => isSaveStarted };
    await expect(
      importSourceFiles(context, { source: { path }, files: Array(21).fill(file), task }),
    ).rejects.toMatchObject({ code: 'import_cancelled' });
    expect(savedCount).toBe(20);
  });

  it('must be the absolute path of a directory, and is added once', async () => {
    const { harness, filePath } = await watchDirectory();
    const { addDirectory, listSources } = harness.services.fileSources;
    await fs.writeFile(filePath, '');
    for (const path of ['.', filePath, `${filePath}-missing`, '/\0']) {
      await expect(addDirectory({ path })).rejects.toMatchObject({ code: 'directory_not_found' });
    }
    await addDirectory({ path: `${harness.mountDirectory}/` });
    expect(await listSources()).toHaveLength(1);
  });
});
