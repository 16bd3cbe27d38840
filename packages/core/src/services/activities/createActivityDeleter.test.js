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
    activities: [{ deleted: 1, distanceM: expect.closeTo(1800, 0) }],
    activity_sources: [{ sourceId: 'file-hash' }],
    track_chunks: [],
    laps: [],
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

test('only a tombstone remains once undo has expired', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
  const { services, database, undoId } = await createDeletedActivity();

  await vi.advanceTimersByTimeAsync(12_000);

  await vi.waitFor(() => expectOnlyTombstone(database), { timeout: 30_000 });
  await expect(services.undo.undoChange(undoId)).rejects.toMatchObject({ code: 'undo_expired' });
});

test('the next start purges it, and importing the file again brings it back', async () => {
  const { database, activity, restartServices } = await createDeletedActivity();

  const services = await restartServices();
  await vi.waitFor(() => expectOnlyTombstone(database), { timeout: 30_000 });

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
