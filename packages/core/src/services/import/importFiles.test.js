import {
  buildFileActivity,
  buildFit,
  buildGpx,
  buildTcx,
} from '@lapwing/test/support/activityFiles.js';
import { buildDraft, saveActivity } from '@lapwing/test/support/buildDraft.js';
import { createImportHarness } from '@lapwing/test/support/import/createImportHarness.js';
import { createTestDatabase } from '@lapwing/test/support/createTestServices.js';
import { expect, it, vi } from 'vitest';

const buildRun = (day, fields) =>
  buildFileActivity({ startTime: `2026-05-0${day}T07:00:00Z`, ...fields });

it('gives each file a line and goes on after a failure', async () => {
  const { importContents, countRows } = await createImportHarness();
  const result = await importContents({
    'run.gpx': buildGpx(buildRun(1)),
    'empty.fit': '',
    'notes.gpx': 'Not a track',
    'copy.tcx': buildTcx(buildRun(1)),
    'mislabelled.gpx': buildFit(buildRun(2)),
    'cut.gpx': buildGpx(buildRun(3)).slice(0, 5000),
  });
  expect(result.lines).toEqual([
    'run.gpx imported',
    'empty.fit empty_file',
    'notes.gpx unsupported_format',
    'copy.tcx same_start_and_distance',
    'mislabelled.gpx imported',
    'cut.gpx truncated',
  ]);
  expect(result).toMatchObject({ importedCount: 3, skippedCount: 1, failedCount: 2 });
  expect(await countRows('activities')).toBe(3);
});

it.each([
  [32, 'run.gpx imported'],
  [33, 'run.gpx too_many_series'],
])('keeps 32 of %i custom series, counts no empty one, and reports "%s"', async (count, line) => {
  const { importContents } = await createImportHarness();
  const markup = Array.from(
    { length: count },
    (_, index) => `<e${index}/><f${index}>1</f${index}>`,
  );
  const text = buildGpx(buildRun(1)).replaceAll('</trkpt>', `${markup.join('')}</trkpt>`);
  const { lines, activities } = await importContents({ 'run.gpx': text });
  expect(lines).toEqual([line]);
  expect(activities[0].seriesNames.filter(name => name.startsWith('custom:'))).toHaveLength(32);
});

it('refuses an oversized file before reading its content', async () => {
  const { importContents, fileSystem } = await createImportHarness();
  vi.spyOn(fileSystem, 'getFileSize').mockResolvedValue(2 ** 30);
  const readChunk = vi.spyOn(fileSystem, 'readChunk');
  const { files } = await importContents({ 'video.gpx': '<gpx>' });
  expect(files).toMatchObject([{ reason: 'file_too_large', details: { limit: 512 } }]);
  expect(readChunk.mock.calls.map(([, , length]) => length)).toEqual(['PMTiles'.length]);
});

it('stores nothing of a file whose write fails halfway', async () => {
  const database = await createTestDatabase();
  const { importContents, countRows } = await createImportHarness({ database });
  const { executeBatch } = database;
  vi.spyOn(database, 'executeBatch').mockImplementation(statements => {
    const failingStatement = { sql: 'DELETE FROM missing_table', params: [] };
    const isFailing = statements.some(({ params }) => params?.includes('2026-05-01'));
    return executeBatch(isFailing ? [...statements, failingStatement] : statements);
  });
  const { lines } = await importContents({
    'a.gpx': buildGpx(buildRun(1)),
    'b.gpx': buildGpx(buildRun(2)),
  });
  expect(lines).toEqual(['a.gpx database_error', 'b.gpx imported']);
  expect([await countRows('activities'), await countRows('track_chunks', '1')]).toEqual([1, 1]);
});

it('keeps the finished files when cancelled, and nothing of the current one', async () => {
  const { importContents, countRows, services, fileSystem } = await createImportHarness();
  const { readChunk } = fileSystem;
  vi.spyOn(fileSystem, 'readChunk').mockImplementation(async (path, ...range) => {
    if (path.endsWith('2.gpx')) await services.tasks.cancelTask('task');
    return readChunk(path, ...range);
  });
  const entries = [1, 2, 3].map(day => [`${day}.gpx`, buildGpx(buildRun(day))]);
  const result = await importContents(Object.fromEntries(entries), { taskId: 'task' });
  expect(result).toMatchObject({ isCancelled: true, lines: ['1.gpx imported'] });
  expect(await countRows('activities')).toBe(1);
});

it('undoes an import, once: its new activities and what it added to others', async () => {
  const { importContents, countRows, services } = await createImportHarness();
  const first = await importContents({ 'a.gpx': buildGpx(buildRun(1)) });
  const second = await importContents({
    'a.fit': buildFit(buildRun(1, { hr: 140 })),
    'b.fit': buildFit(buildRun(2)),
  });
  expect(second.files[0]).toMatchObject({ isCompleted: true, activities: [{ avgHr: 140 }] });

  await services.fileImport.undoImport(second.undoId);
  await expect(services.fileImport.undoImport(second.undoId)).rejects.toMatchObject({
    code: 'import_undo_expired',
  });
  expect(await countRows('activities')).toBe(1);
  expect((await services.activities.getActivity(first.activities[0].id)).avgHr).toBeNull();
  expect((await services.recentlyDeleted.listActivities()).rows).toMatchObject([
    { localDate: '2026-05-02', isCopy: false },
    { localDate: '2026-05-01', isCopy: true },
  ]);
});

it('restores on undo an older activity that a new one absorbed', async () => {
  const { importContents, services } = await createImportHarness();
  const getTreadmillPoint = t => ({ distM: t * 4, lat: null });
  const older = await importContents({
    'a.fit': buildFit(buildRun(1, { getPoint: getTreadmillPoint })),
  });
  const { activities, undoId } = await importContents({
    'route.gpx': buildGpx(buildRun(1)),
    'both.fit': buildFit(buildRun(1, { getPoint: t => ({ distM: t * 4 }) })),
  });
  expect(activities[1].id).toBe(activities[0].id);

  await services.fileImport.undoImport(undoId);
  expect(await services.activities.getActivity(older.activities[0].id)).toMatchObject({
    distanceM: 2400,
    lat: null,
  });
});

it.each([{ source: 'file' }, { source: 'manual', sourceId: null }])(
  'keeps on undo a $source activity that has since been merged with a new one',
  async fields => {
    const { importContents, countRows, services } = await createImportHarness();
    // Either of two random ids can survive a merge, so there are several pairs.
    const days = [1, 2, 3, 4, 5, 6, 7, 8, 9];
    const { activities, undoId } = await importContents(
      Object.fromEntries(days.map(day => [`${day}.fit`, buildFit(buildRun(day))])),
    );
    for (const { id, startTime } of activities) {
      const draft = buildDraft({ startTime, durationS: 600, sourceId: startTime, ...fields });
      await services.attention.mergeActivities(id, (await saveActivity(services, draft)).id);
    }

    await services.fileImport.undoImport(undoId);
    expect(await countRows('activities')).toBe(days.length);
  },
);

it('keeps on undo the activities that were edited since, and counts them', async () => {
  const { importContents, countRows, services } = await createImportHarness();
  await importContents({ 'a.gpx': buildGpx(buildRun(1)) });
  const { activities, undoId } = await importContents(
    Object.fromEntries([1, 2, 3, 4].map(day => [day, buildFit(buildRun(day, { hr: 140 }))])),
  );
  const [completedId, editedId, deletedId] = activities.map(({ id }) => id);
  await services.activities.updateActivity(completedId, { rpe: 7 });
  await services.activities.updateActivity(editedId, { notes: 'Windy' });
  await services.activities.deleteActivities([deletedId]);

  expect(await services.fileImport.undoImport(undoId)).toEqual({ keptCount: 2 });
  expect(await countRows('activities')).toBe(2);
  expect((await services.activities.getActivity(completedId)).avgHr).toBe(140);
  expect((await services.activities.getActivity(editedId)).notes).toBe('Windy');
});

it('brings a deleted activity back only when the user picks the file', async () => {
  const { importContents, services } = await createImportHarness();
  const contents = { 'a.gpx': buildGpx(buildRun(1)) };
  await services.activities.deleteActivities([(await importContents(contents)).activities[0].id]);
  expect((await importContents(contents, { isAutomatic: true })).lines).toEqual(['a.gpx deleted']);
  expect((await importContents(contents)).lines).toEqual(['a.gpx imported']);
});
