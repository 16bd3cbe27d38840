import { buildTrackDraft, saveActivity } from '@lapwing/test/support/buildDraft.js';
import {
  createTestDatabase,
  createTestServices,
} from '@lapwing/test/support/createTestServices.js';
import { observeDatabase } from '@lapwing/test/support/observeDatabase.js';
import { expect, test } from 'vitest';

const DRAFT = buildTrackDraft({
  durationS: 3600,
  distanceM: 10_800,
  getPoint: () => ({ powerW: 200 }),
});

test('the profile is the default until it is saved', async () => {
  const { services } = await createTestServices();
  expect(await services.athlete.getProfile()).toMatchObject({
    maxHr: 190,
    restHr: 60,
    isDefault: true,
  });
  expect(await services.athlete.updateProfile({ restHr: 48 })).toMatchObject({
    maxHr: 190,
    restHr: 48,
    isDefault: false,
  });
});

test('the resting heart rate must be below the maximum', async () => {
  const { services } = await createTestServices();
  await expect(services.athlete.updateProfile({ restHr: 120, maxHr: 120 })).rejects.toMatchObject({
    details: { issues: [{ path: 'restHr', message: 'rest_hr_not_below_max_hr' }] },
  });
});

test('a profile change recalculates load and zones, also across a restart', async () => {
  const { services, restartServices } = await createTestServices();
  const { id, trainingLoad } = await saveActivity(services, DRAFT);
  expect(trainingLoad).toBe(0);

  await services.athlete.updateProfile({ ftpW: 250 });
  const restartedServices = await restartServices();
  await restartedServices.tasks.waitForJobs();

  expect(await restartedServices.activities.getActivity(id)).toMatchObject({
    trainingLoad: 64,
    zoneTimes: [{ metric: 'power', timesS: [0, 0, 3600, 0, 0] }],
  });
});

test('a recalculation reads its tracks in one query and keeps their bests', async () => {
  const sqlTexts = [];
  const database = observeDatabase(await createTestDatabase(), texts => sqlTexts.push(...texts));
  const { services } = await createTestServices({ database });
  const activities = [];
  for (const startTimeMs of [1.7e12, 1.71e12, 1.72e12]) {
    const { id } = await saveActivity(services, { ...DRAFT, startTimeMs });
    activities.push(await services.activities.getActivity(id));
  }
  await services.tasks.waitForJobs();
  sqlTexts.length = 0;

  await services.athlete.updateProfile({ ftpW: 250 });
  await services.tasks.waitForJobs();

  expect(sqlTexts.filter(sql => sql.includes('track_chunks'))).toHaveLength(1);
  for (const { id, bests } of activities) {
    expect(bests).not.toEqual([]);
    expect(await services.activities.getActivity(id)).toMatchObject({ trainingLoad: 64, bests });
  }
});

test('pace zones exist from when they are set until they are reset', async () => {
  const { services } = await createTestServices();
  const { id } = await saveActivity(services, DRAFT);
  const readZoneTimes = async () => {
    await services.tasks.waitForJobs();
    return (await services.activities.getActivity(id)).zoneTimes;
  };

  await services.athlete.saveZoneSet({ sport: 'run', metric: 'pace', bounds: [1, 2.5, 3.5, 4, 5] });
  expect(await readZoneTimes()).toEqual([{ metric: 'pace', timesS: [0, 3599, 0, 0, 0] }]);

  await services.athlete.resetZoneSet({ sport: 'run', metric: 'pace' });
  expect(await readZoneTimes()).toEqual([]);
});

test.each([
  ['updateProfile', { weightKg: 71 }, 0],
  ['updateProfile', { maxHr: 185 }, 2],
  ['saveZoneSet', { sport: 'ride', metric: 'hr', bounds: [90, 110, 130, 150, 170] }, 1],
])('%s(%j) recalculates %i activities', async (methodName, input, expectedCount) => {
  const { services } = await createTestServices();
  await saveActivity(services, DRAFT);
  await saveActivity(services, buildTrackDraft({ sport: 'ride', startTime: '2026-06-02T07:00Z' }));
  let recalculatedCount = 0;
  services.subscribe(event => {
    if (event.kind === 'recalculation') recalculatedCount = event.completedCount;
  });

  await services.athlete[methodName](input);
  await services.tasks.waitForJobs();

  expect(recalculatedCount).toBe(expectedCount);
});

test.each([
  ['hr', [90, 110, 130, 150, 1700], 'bounds.4'],
  ['hr', [90, 110, 110, 150, 170], 'bounds.2'],
  ['power', [-1, 100, 200, 300, 400], 'bounds.0'],
  ['pace', [2, 3, 4, 5, 1000], 'bounds.4'],
  ['pace', [2, 3, 4, 5], 'bounds'],
])('refuses %s bounds %j', async (metric, bounds, path) => {
  const { services } = await createTestServices();
  await expect(
    services.athlete.saveZoneSet({ sport: 'run', metric, bounds }),
  ).rejects.toMatchObject({ code: 'invalid_input', details: { issues: [{ path }] } });
});

test('refuses a heart rate zone above the maximum of the profile', async () => {
  const { services } = await createTestServices();
  await expect(
    services.athlete.saveZoneSet({ sport: 'run', metric: 'hr', bounds: [90, 110, 130, 150, 191] }),
  ).rejects.toThrow('zone_above_max_hr');
});
