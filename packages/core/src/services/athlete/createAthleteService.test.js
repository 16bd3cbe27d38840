import { buildTrackDraft, saveActivity } from '@lapwing/test/support/buildDraft.js';
import { createTestServices } from '@lapwing/test/support/createTestServices.js';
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
