import { buildTrackDraft, saveActivity } from '@lapwing/test/support/buildDraft.js';
import {
  createTestDatabase,
  createTestServices,
} from '@lapwing/test/support/createTestServices.js';
import { listPageValues, saveDailyActivities } from '@lapwing/test/support/listFixtures.js';
import { observeDatabase } from '@lapwing/test/support/observeDatabase.js';
import { expect, test } from 'vitest';

test('a bulk edit of 1,000 activities is one transaction, and so is its undo', async () => {
  let writeCount = 0;
  const database = observeDatabase(
    await createTestDatabase(),
    (_, isWrite) => (writeCount += isWrite),
  );
  const { services } = await createTestServices({ database });
  const activityIds = await saveDailyActivities(services, Array(1000).fill({ tags: ['Old'] }));
  await services.tasks.waitForJobs();
  writeCount = 0;

  const edit = { addedTags: ['new'], removedTags: ['OLD'], sport: 'hike' };
  const { undoId, changedCount } = await services.list.editActivities(activityIds, edit);
  expect([changedCount, writeCount]).toEqual([1000, 1]);
  expect(await services.list.listTags(activityIds)).toEqual([{ value: 'new', count: 1000 }]);
  expect((await services.list.getSummary({ search: 'morning hike new' })).totals.count).toBe(1000);

  await services.undo.undoChange(undoId);
  expect(writeCount).toBe(2);
  expect((await services.list.getSummary({ sports: ['run'], tags: ['old'] })).totals.count).toBe(
    1000,
  );
  expect(await services.list.listTags()).toEqual([{ value: 'Old', count: 1000 }]);
});

test('a bulk edit stores the same row as a single edit', async () => {
  const { services, database } = await createTestServices();
  const fields = {
    source: 'manual',
    startTime: '2026-06-01T07:00Z',
    subSport: 'trail',
    notes: '007',
  };
  const [singleId, bulkId] = await saveDailyActivities(services, [fields, fields]);
  await services.activities.updateActivity(singleId, { sport: 'hike', tags: ['Été'] });
  await services.list.editActivities([bulkId], { sport: 'hike', addedTags: ['Été'] });
  const [singleRow, bulkRow] = await database.queryRows(
    'SELECT * FROM activities ORDER BY id = ?',
    [bulkId],
  );
  expect(bulkRow).toEqual({ ...singleRow, id: bulkId });
});

test('a bulk edit skips deleted and unaffected activities, and its undo keeps a later edit', async () => {
  const { services } = await createTestServices();
  const activityIds = await saveDailyActivities(services, [
    { subSport: 'trail' },
    { sport: 'walk' },
    {},
  ]);
  await services.activities.deleteActivities([activityIds[2]]);
  const { undoId, changedCount } = await services.list.editActivities(
    [...activityIds, activityIds[0], 'unknown'],
    { sport: 'walk' },
  );
  await services.activities.updateActivity(activityIds[0], { title: 'Later' });
  await services.undo.undoChange(undoId);
  expect(changedCount).toBe(1);
  expect((await services.list.getPage()).rows).toMatchObject([
    { sport: 'run', subSport: 'trail', title: 'Later' },
    { sport: 'walk' },
  ]);
});

test('a bulk edit that one activity cannot take changes none', async () => {
  const { services } = await createTestServices();
  const tags = Array.from({ length: 50 }, (_, index) => `tag ${index}`);
  const activityIds = await saveDailyActivities(services, [{}, { tags }]);
  await expect(
    services.list.editActivities(activityIds, { addedTags: ['extra'] }),
  ).rejects.toMatchObject({ code: 'too_many_tags' });
  expect(await listPageValues(services, 'id', { filter: { tags: ['extra'] } })).toEqual([]);
});

test('bests follow a bulk change of sport', async () => {
  const { services } = await createTestServices();
  const { series } = buildTrackDraft();
  const activityIds = await saveDailyActivities(services, Array(8).fill({ series }));
  const countBests = async () => {
    await services.tasks.waitForJobs();
    return (await services.activities.getActivity(activityIds[7])).bests.length;
  };
  const { undoId } = await services.list.editActivities(activityIds, {
    sport: 'ride',
    subSport: 'ebike',
  });
  expect(await countBests()).toBe(0);
  await services.undo.undoChange(undoId);
  expect(await countBests()).toBe(1);
});

test('corrections reach the order and the totals, and an empty distance restores the recorded one', async () => {
  const { services } = await createTestServices();
  const { id } = await saveActivity(services, buildTrackDraft());
  const [newerId] = await saveDailyActivities(services, [{}]);
  await services.activities.updateActivity(id, {
    distanceM: 2000,
    startTimeMs: Date.parse('2026-10-03T08:00Z'),
  });
  expect(await listPageValues(services, 'id')).toEqual([id, newerId]);
  expect((await services.list.getSummary()).months).toMatchObject([
    { month: '2026-10', distanceM: 7000 },
  ]);
  expect((await services.activities.updateActivity(id, { distanceM: null })).distanceM).toBeCloseTo(
    1800,
    0,
  );
});

test('a manual entry is stored as typed, even twice', async () => {
  const { services } = await createTestServices();
  const values = {
    sport: 'swim',
    startTimeMs: Date.parse('2026-10-01T18:00Z'),
    durationS: 1800,
    distanceM: 1500,
    rpe: 5,
    title: '',
  };
  await services.list.addManualActivity(values);
  await services.list.addManualActivity(values);
  const expectedRow = {
    source: 'manual',
    title: 'Evening swim',
    distanceM: 1500,
    trainingLoad: 15,
    avgHr: null,
  };
  expect((await services.list.getPage()).rows).toMatchObject([expectedRow, expectedRow]);
  await expect(
    services.list.addManualActivity({ ...values, distanceM: 5_000_000 }),
  ).rejects.toThrow('speed_impossible');
  await expect(services.list.addManualActivity({ ...values, durationS: 0 })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('a saved view survives a restart, replaces one of the same name and can be deleted', async () => {
  const { services, restartServices } = await createTestServices();
  const id = await services.savedViews.saveView({
    name: 'long runs',
    filter: { sports: ['ride'] },
  });
  const view = { name: 'Long runs', filter: { sports: ['run'] }, sort: { field: 'distanceM' } };
  await services.savedViews.saveView(view);
  const { savedViews } = await restartServices();
  expect(await savedViews.listViews()).toMatchObject([{ id, ...view }]);
  await savedViews.deleteView(id);
  expect(await savedViews.listViews()).toEqual([]);
});
