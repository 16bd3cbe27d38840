import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { buildTrackDraft, saveActivity } from '@lapwing/test/support/buildDraft.js';
import { createTestServices } from '@lapwing/test/support/createTestServices.js';
import { listPageValues, saveDailyActivities } from '@lapwing/test/support/listFixtures.js';
import { expect, test, vi } from 'vitest';

const DRAFT = buildTrackDraft({
  sourceId: 'file-hash',
  title: 'Secret title',
  notes: 'Secret notes',
  tags: ['Secret tag'],
  place: 'Secret place',
  laps: [{ startS: 0 }],
  getPoint: () => ({ hr: 150 }),
});

async function createDeletedActivity() {
  const harness = await createTestServices();
  const activity = await saveActivity(harness.services, DRAFT);
  const { undoId } = await harness.services.activities.deleteActivities([activity.id]);
  return { ...harness, activity, undoId };
}

async function expectOnlyTombstone(database) {
  const tables = await database.queryRows("SELECT name FROM sqlite_master WHERE type = 'table'");
  const rowsByTable = {};
  for (const { name } of tables)
    rowsByTable[name] = await database.queryRows(`SELECT * FROM ${name}`);
  expect(rowsByTable).toMatchObject({
    activities: [],
    records: [{ isPurged: 1, fields: expect.stringContaining('file-hash') }],
    track_chunks: [],
    track_laps: [],
    activity_laps: [],
    bests: [],
    zone_times: [],
  });
  expect(JSON.stringify(rowsByTable)).not.toMatch(/secret|51\.4/i);
}

test('a deleted activity is gone at once, and undo restores all of it', async () => {
  const { services, activity, undoId } = await createDeletedActivity();
  await expect(services.activities.getActivity(activity.id)).rejects.toMatchObject({
    code: 'activity_not_found',
  });

  await services.undo.undoChange(undoId);

  const expected = { ...activity, updatedAt: expect.any(String) };
  expect(await services.activities.getActivity(activity.id)).toEqual(expected);
});

test('an undo that fails can be retried, and one that succeeded cannot be repeated', async () => {
  const { services, database, activity, undoId } = await createDeletedActivity();
  vi.spyOn(database, 'executeBatch').mockRejectedValueOnce(new Error('disk full'));

  await expect(services.undo.undoChange(undoId)).rejects.toThrow('disk full');
  await services.undo.undoChange(undoId);
  expect(await listPageValues(services, 'id')).toEqual([activity.id]);
  await expect(services.undo.undoChange(undoId)).rejects.toMatchObject({ code: 'undo_expired' });
});

test('Recently deleted lists it for 30 days, also after a restart, and restores all of it', async () => {
  const { activity, clock, restartServices } = await createDeletedActivity();
  const purgeAtMs = clock.getTimeMs() + 30 * MILLISECONDS_PER_DAY;
  clock.setTimeMs(purgeAtMs - 1);
  const { recentlyDeleted, activities, tasks } = await restartServices();
  await tasks.waitForJobs();
  expect(await recentlyDeleted.listActivities()).toMatchObject({
    rows: [{ id: activity.id, title: 'Secret title', remainingDayCount: 1 }],
    totalCount: 1,
  });

  await recentlyDeleted.restoreActivities([activity.id]);
  expect(await activities.getActivity(activity.id)).toEqual({
    ...activity,
    updatedAt: expect.any(String),
  });
  expect(await recentlyDeleted.listActivities()).toEqual({ rows: [], totalCount: 0 });
});

test('Delete now leaves only a tombstone, which the earlier undo does not bring back', async () => {
  const { services, database, activity, undoId } = await createDeletedActivity();
  await services.recentlyDeleted.purgeActivities([activity.id]);
  await services.undo.undoChange(undoId);
  await expectOnlyTombstone(database);
});

test('Delete all erases what is deleted, and no live activity', async () => {
  const { services } = await createTestServices();
  const activityIds = await saveDailyActivities(services, [{}, {}, {}]);
  await services.activities.deleteActivities(activityIds.slice(1));
  expect(await services.recentlyDeleted.purgeActivities([activityIds[0]])).toEqual({
    activityCount: 0,
  });
  expect(await services.recentlyDeleted.purgeAllActivities()).toEqual({ activityCount: 2 });
  expect(await services.recentlyDeleted.listActivities()).toMatchObject({ totalCount: 0 });
  expect(await listPageValues(services, 'id')).toEqual([activityIds[0]]);
});

test('any commit after 30 days purges it', async () => {
  const { services, database, clock } = await createDeletedActivity();
  clock.advanceTime(30 * MILLISECONDS_PER_DAY);
  await services.athlete.updateProfile({ weightKg: 70 });
  await services.tasks.waitForJobs();
  expect(await database.queryRows('SELECT * FROM track_chunks')).toEqual([]);
});

test('a start after 30 days purges it, and importing the file again brings it back', async () => {
  const { database, clock, activity, restartServices } = await createDeletedActivity();

  clock.advanceTime(30 * MILLISECONDS_PER_DAY);
  const services = await restartServices();
  await services.tasks.waitForJobs();
  await expectOnlyTombstone(database);

  expect(await saveActivity(services, DRAFT)).toMatchObject({
    id: activity.id,
    title: 'Secret title',
    pointCount: 601,
    bests: activity.bests,
  });
});

test('consecutive deletes share one undo, whose time starts again with each', async () => {
  const { services } = await createTestServices();
  const activityIds = await saveDailyActivities(services, [{}, {}, {}]);
  vi.useFakeTimers();
  const deleteAndWait = async (activityId, waitMs) => {
    const result = await services.activities.deleteActivities([activityId], {
      extendsPreviousUndo: true,
    });
    await vi.advanceTimersByTimeAsync(waitMs);
    return result;
  };
  await deleteAndWait(activityIds[0], 13_000);
  await deleteAndWait(activityIds[1], 9000);
  const { undoId, deletedCount } = await deleteAndWait(activityIds[2], 9000);
  await services.undo.undoChange(undoId);
  expect(deletedCount).toBe(2);
  expect(await listPageValues(services, 'id')).toEqual(activityIds.slice(1));
});
