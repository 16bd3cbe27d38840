import { createDevelopmentServices } from '@lapwing/dev/demo/createDevelopmentServices.js';
import { createFakeBaseAdapters } from '../../fakes/createFakeBaseAdapters.js';
import { buildTrackDraft, saveActivity } from '../../support/buildDraft.js';
import { createTestDatabase, createTestServices } from '../../support/createTestServices.js';
import { listPageValues } from '../../support/listFixtures.js';
import { expect, onTestFinished, test } from 'vitest';
import { createServices } from '@lapwing/core';

async function createFixture() {
  const { services, ...adapters } = await createTestServices();
  let day = 0;
  async function saveRun(title, fields) {
    const startTime = new Date(Date.UTC(2026, 5, ++day)).toISOString();
    const [{ activity }] = await services.activities.saveDrafts([
      buildTrackDraft({ title, startTime, intervalS: 5, ...fields }),
    ]);
    return activity.id;
  }
  return { services, adapters, saveRun, activityId: await saveRun('Usual') };
}

test('matches respect the sport, and follow new, changed and deleted activities', async () => {
  const { services, saveRun, activityId } = await createFixture();
  const { activities, sameRoute } = services;
  const rideId = await saveRun('Ride', { sport: 'ride', durationS: 700 });
  await saveRun('Virtual', { subSport: 'virtual' });
  expect(await sameRoute.getMatches(activityId)).toMatchObject({ count: 1, rank: 1 });

  const fastId = await saveRun('Fast', { durationS: 500 });
  await saveRun('By car', { durationS: 120 });
  await activities.updateActivity(rideId, { sport: 'run' });
  const { route, ...matches } = await sameRoute.getMatches(activityId);
  expect(matches).toEqual({ name: null, count: 4, rank: 2, rankedCount: 3 });
  await services.repair.excludeActivity(fastId);
  expect(await sameRoute.getMatches(activityId)).toMatchObject({ count: 4, rank: 1 });

  await sameRoute.setName(route, 'North road');
  await activities.deleteActivities([activityId]);
  expect(await listPageValues(services, 'title', { filter: { route } })).toEqual([
    'By car',
    'Fast',
    'Ride',
  ]);
  const start = { sport: 'run', lat: 51.45, lon: -2.6, radiusM: 300 };
  expect(await sameRoute.listUsualRoutes(start)).toMatchObject([
    { name: 'North road', attemptCount: 3 },
  ]);
  expect(await sameRoute.listUsualRoutes({ ...start, lat: 51.46 })).toEqual([]);
  await sameRoute.setName(route, '');
  expect((await sameRoute.getMatches(fastId)).name).toBeNull();
});

test('without Pro an activity has its count, but no rank or attempts', async () => {
  const adapters = { ...createFakeBaseAdapters(), database: await createTestDatabase() };
  const services = await createServices(adapters, [createDevelopmentServices]);
  onTestFinished(services.close);
  const { sameRoute } = services;
  const { id: activityId } = await saveActivity(services, buildTrackDraft());
  expect(await sameRoute.getMatches(activityId)).toMatchObject({ count: 1, rank: null });
  await expect(sameRoute.getAttempts(activityId)).rejects.toMatchObject({ code: 'pro_required' });
});

test('no view or route search reads a track', async () => {
  const { services, adapters, activityId } = await createFixture();
  await services.tasks.waitForJobs();
  await adapters.database.executeBatch([{ sql: 'DROP TABLE track_chunks', params: [] }]);
  const { route } = await services.sameRoute.getAttempts(activityId);
  const filter = { route, area: { south: 51.455, west: -2.7, north: 51.456, east: -2.5 } };
  const { pathIds } = await services.list.getMap(filter);
  expect(await services.list.readPaths(pathIds)).toMatchObject([{ path: route.path }]);
  expect((await services.list.getCalendar({ filter })).totals.count).toBe(1);
  expect((await services.list.getTotals({ filter })).groups).toMatchObject([{ count: 1 }]);
});
