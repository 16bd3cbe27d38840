import {
  buildDraft,
  buildSeries,
  buildTrackDraft,
  saveActivity,
} from '@lapwing/test/support/buildDraft.js';
import { createTestServices } from '@lapwing/test/support/createTestServices.js';
import { listPageValues, saveDailyActivities } from '@lapwing/test/support/listFixtures.js';
import { expect, test } from 'vitest';

const PHONE_DRAFT = buildTrackDraft({ sourceId: 'phone', title: 'Phone', tags: ['club'] });
const WATCH_DRAFT = buildDraft({
  sourceId: 'watch',
  title: 'Watch',
  durationS: 600,
  distanceM: 1900,
  series: buildSeries(600, () => ({ hr: 150 })),
});

async function createOverlap() {
  const testServices = await createTestServices();
  const phone = await saveActivity(testServices.services, PHONE_DRAFT);
  const watch = await saveActivity(testServices.services, WATCH_DRAFT);
  return { ...testServices, activities: { phone, watch } };
}

const listReasons = async services =>
  (await services.attention.listItems()).items.map(({ reason }) => reason);

test.each(['phone', 'watch'])(
  'merging keeps the route, the heart rate and an edit of the %s copy',
  async name => {
    const { services, clock, activities } = await createOverlap();
    clock.advanceTime(60_000);
    await services.activities.updateActivity(activities[name].id, {
      title: 'Club run',
      notes: 'Windy',
    });
    expect(await listReasons(services)).toEqual(['overlap']);

    const { activityId } = await services.attention.mergeActivities(
      activities.phone.id,
      activities.watch.id,
    );
    expect(await services.activities.getActivity(activityId)).toMatchObject({
      title: 'Club run',
      notes: 'Windy',
      tags: ['club'],
      lat: 51.45,
      avgHr: 150,
    });
    await services.activities.saveDrafts([PHONE_DRAFT, WATCH_DRAFT]);
    expect(await listPageValues(services, 'id')).toEqual([activityId]);
    expect(await listReasons(services)).toEqual([]);
  },
);

test('undoing a merge restores both activities as they were', async () => {
  const { services, activities } = await createOverlap();
  const { undoId } = await services.attention.mergeActivities(
    activities.phone.id,
    activities.watch.id,
  );
  await services.undo.undoChange(undoId);
  for (const activity of Object.values(activities)) {
    expect(await services.activities.getActivity(activity.id)).toEqual({
      ...activity,
      updatedAt: expect.any(String),
    });
  }
});

test('a dismissal can be undone, and otherwise survives a restart', async () => {
  const { services, restartServices } = await createOverlap();
  const [{ id }] = (await services.attention.listItems()).items;
  await services.undo.undoChange((await services.attention.dismissItem(id)).undoId);
  expect(await listReasons(services)).toEqual(['overlap']);
  await services.attention.dismissItem(id);
  expect(await listReasons(await restartServices())).toEqual([]);
});

test('back-to-back activities are not flagged, and separate ones cannot be merged', async () => {
  const { services } = await createTestServices();
  const startTimes = ['2026-06-01T07:00:00Z', '2026-06-01T07:29:30Z', '2026-06-01T09:00:00Z'];
  const [firstId, , thirdId] = await saveDailyActivities(
    services,
    startTimes.map(startTime => ({ startTime })),
  );
  expect(await listReasons(services)).toEqual([]);
  for (const otherId of [firstId, thirdId]) {
    await expect(services.attention.mergeActivities(firstId, otherId)).rejects.toMatchObject({
      code: 'merge_incomplete',
    });
  }
});

test('a merge is refused for a partial overlap, and keeps the whole of a longer copy', async () => {
  const { services } = await createTestServices();
  const { id } = await saveActivity(services, PHONE_DRAFT);
  const laterRun = await saveActivity(
    services,
    buildTrackDraft({ startTime: '2026-06-01T07:06Z' }),
  );
  expect(await listReasons(services)).toEqual(['partialOverlap']);
  const longerRun = await saveActivity(
    services,
    buildDraft({ series: buildSeries(1800, () => ({ hr: 150 })) }),
  );
  await expect(services.attention.mergeActivities(id, laterRun.id)).rejects.toMatchObject({
    code: 'merge_incomplete',
  });
  await services.attention.mergeActivities(id, longerRun.id);
  expect(await services.activities.getActivity(id)).toMatchObject({
    durationS: 1800,
    // The route's distance, then the other copy's for the remaining time.
    distanceM: expect.closeTo(1800 + (5000 * 2) / 3, 0),
    avgHr: 150,
  });
  expect(await listPageValues(services, 'id')).toHaveLength(2);
});

test('a manual entry with approximate times merges into the recording', async () => {
  const { services } = await createTestServices();
  const { id } = await saveActivity(services, PHONE_DRAFT);
  const entry = await saveActivity(
    services,
    buildDraft({ source: 'manual', startTime: '2026-06-01T07:05Z', rpe: 7 }),
  );
  const { activityId } = await services.attention.mergeActivities(id, entry.id);
  expect(await services.activities.getActivity(activityId)).toMatchObject({
    rpe: 7,
    durationS: 600,
    pointCount: 601,
  });
});

test('an implausible speed comes with the sport that fixes it', async () => {
  const { services } = await createTestServices();
  await saveDailyActivities(services, [
    { sport: 'run', distanceM: 14_000 },
    { sport: 'walk', distanceM: 6000 },
    { sport: 'ride', distanceM: 45_000 },
    { sport: 'run', distanceM: 10_000 },
    { sport: 'run', distanceM: 400, durationS: 55 },
  ]);
  const { items } = await services.attention.listItems();
  expect(items.map(({ suggestedSport }) => suggestedSport)).toEqual(['ride', 'run', 'other']);
  for (const { activities, suggestedSport } of items)
    await services.list.editActivities([activities[0].id], { sport: suggestedSport });
  expect(await listReasons(services)).toEqual([]);
});

test('hundreds of simultaneous activities give a bounded answer', async () => {
  const { services } = await createTestServices();
  await services.activities.saveDrafts(Array(200).fill(buildDraft({ source: 'manual' })));
  expect(await services.attention.listItems()).toMatchObject({
    items: { length: 99 },
    hasMore: true,
  });
});
