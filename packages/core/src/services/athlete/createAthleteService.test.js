import { buildTrackDraft, saveActivity } from '@lapwing/test/support/buildDraft.js';
import {
  createTestDatabase,
  createTestServices,
} from '@lapwing/test/support/createTestServices.js';
import { observeDatabase } from '@lapwing/test/support/observeDatabase.js';
import { expect, test } from 'vitest';

const DRAFT = buildTrackDraft({
  sport: 'ride',
  durationS: 3600,
  distanceM: 10_800,
  getPoint: () => ({ powerW: 200 }),
});

/** A library with DRAFT in 2017, on 1 March 2021 (still 28 February in UTC), and today. */
async function createDatedLibrary() {
  const { services } = await createTestServices();
  const today = await services.date.getToday();
  const ids = [];
  for (const date of ['2017-05-01', '2021-03-01', today]) {
    const start = { startTimeMs: Date.parse(`${date}T06:00+10:00`), utcOffsetS: 36_000 };
    ids.push((await saveActivity(services, { ...DRAFT, ...start })).id);
  }
  async function readActivities() {
    await services.tasks.waitForJobs();
    return Promise.all(ids.map(id => services.activities.getActivity(id)));
  }
  const readLoads = async () => (await readActivities()).map(({ trainingLoad }) => trainingLoad);
  return { ...services, readActivities, readLoads };
}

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

test('the resting heart rate must be below the maximum on every date', async () => {
  const { athlete } = (await createTestServices()).services;
  const expectConflict = request =>
    expect(request).rejects.toMatchObject({ code: 'heart_rates_conflict' });
  await expectConflict(athlete.updateProfile({ restHr: 120, maxHr: 120 }));
  await athlete.updateProfile({ maxHr: 120 });
  await athlete.updateProfile({ maxHr: 180, restHr: 125 });
  await expectConflict(athlete.updateProfile({ restHr: 120, startDate: '2020-01-01' }));
  await expectConflict(athlete.deleteEntry({ name: 'restHr', startDate: null }));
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

test('custom zones cover all history at first, and later changes start today', async () => {
  const { athlete, readActivities } = await createDatedLibrary();
  const readZones = async () =>
    (await readActivities()).map(({ zoneTimes }) => zoneTimes[0]?.timesS.indexOf(3599));
  const key = { sport: 'ride', metric: 'pace' };

  await athlete.saveZoneSet({ ...key, bounds: [1, 2.5, 3.5, 4, 5] });
  expect(await readZones()).toEqual([1, 1, 1]);
  await athlete.saveZoneSet({ ...key, bounds: [1, 2, 2.5, 4, 5] });
  expect(await readZones()).toEqual([1, 1, 2]);
  await athlete.saveZoneSet({ ...key, bounds: [1, 4, 5, 6, 7], startDate: '2021-03-01' });
  expect(await readZones()).toEqual([1, 0, 2]);
  await athlete.resetZoneSet(key);
  expect(await readZones()).toEqual([1, 0, undefined]);
  await athlete.resetZoneSet({ ...key, startDate: null });
  expect(await readZones()).toEqual([undefined, undefined, undefined]);
});

// An hour at 200 W has the load 100 × (200 / FTP)².
test('an activity keeps the FTP of its date', async () => {
  const { athlete, readLoads } = await createDatedLibrary();
  await athlete.updateProfile({ maxHr: 185 });
  await athlete.updateProfile({ ftpW: 200 });
  expect(await readLoads()).toEqual([100, 100, 100]);
  await athlete.updateProfile({ ftpW: 300 });
  expect(await readLoads()).toEqual([100, 100, 44.4]);
  await athlete.updateProfile({ ftpW: 250, startDate: '2021-03-01' });
  expect(await readLoads()).toEqual([100, 64, 44.4]);
  expect(await athlete.getProfile('2021-02-28')).toMatchObject({ ftpW: 200 });
  await athlete.updateProfile({ ftpW: null });
  expect(await readLoads()).toEqual([100, 64, 0]);
  await athlete.updateProfile({ ftpW: 400, startDate: null });
  expect(await readLoads()).toEqual([25, 25, 25]);
  expect((await athlete.getHistory()).ftpW).toEqual([{ startDate: null, value: 400 }]);
});

test('earlier values can be added, changed, moved, deleted and restored', async () => {
  const { athlete, undo, readLoads } = await createDatedLibrary();
  await athlete.updateProfile({ ftpW: 400 });
  await athlete.addEarlierEntry('ftpW', { value: 200, endDate: '2021-03-01' });
  expect(await readLoads()).toEqual([100, 100, 25]);
  await athlete.updateEntry({ name: 'ftpW', startDate: null }, { value: 250 });
  expect(await readLoads()).toEqual([64, 64, 25]);
  const entryKey = { name: 'ftpW', startDate: '2021-03-02' };
  await athlete.updateEntry(entryKey, { startDate: '2021-03-01' });
  expect(await readLoads()).toEqual([64, 25, 25]);
  await expect(athlete.deleteEntry(entryKey)).rejects.toMatchObject({
    code: 'profile_entry_not_found',
  });
  const { undoId } = await athlete.deleteEntry({ name: 'ftpW', startDate: null });
  expect(await readLoads()).toEqual([25, 25, 25]);
  await undo.undoChange(undoId);
  expect(await readLoads()).toEqual([64, 25, 25]);
});

test('a corrected sport or start selects other values', async () => {
  const { athlete, activities, readActivities } = await createDatedLibrary();
  await athlete.updateProfile({ ftpW: 200, runFtpW: 400 });
  await athlete.updateProfile({ runFtpW: 250, startDate: '2019-01-01' });
  const [{ id }] = await readActivities();
  for (const [changes, trainingLoad, zoneIndex] of [
    [{ sport: 'row' }, 0, undefined],
    [{ sport: 'run' }, 25, 0],
    [{ startTimeMs: Date.parse('2019-06-01') }, 64, 2],
  ]) {
    await activities.updateActivity(id, changes);
    const [activity] = await readActivities();
    expect(activity.trainingLoad).toBe(trainingLoad);
    expect(activity.zoneTimes[0]?.timesS.indexOf(3600)).toBe(zoneIndex);
  }
});

test.each([
  ['updateProfile', { weightKg: 71 }, 0],
  ['updateProfile', { ftpW: 200, startDate: null }, 0],
  ['updateProfile', { runFtpW: 300 }, 0],
  ['updateProfile', { maxHr: 180 }, 1],
  ['updateProfile', { ftpW: 250, startDate: '2021-03-01' }, 2],
  ['updateProfile', { restHr: 55, startDate: '2021-03-01' }, 1],
  ['updateProfile', { maxHr: 185, startDate: null }, 3],
  ['saveZoneSet', { sport: 'run', metric: 'hr', bounds: [90, 110, 130, 150, 170] }, 0],
  ['saveZoneSet', { sport: 'ride', metric: 'hr', bounds: [90, 110, 130, 150, 170] }, 3],
])('%s(%j) recalculates %i activities', async (methodName, input, expectedCount) => {
  const { athlete, tasks, subscribe } = await createDatedLibrary();
  await athlete.updateProfile({ ftpW: 200 });
  await athlete.updateProfile({ restHr: 50 });
  await tasks.waitForJobs();
  let recalculatedCount = 0;
  subscribe(event => {
    if (event.kind === 'recalculation') recalculatedCount = event.completedCount;
  });

  await athlete[methodName](input);
  await tasks.waitForJobs();

  expect(recalculatedCount).toBe(expectedCount);
});

test.each([
  ['updateProfile', { ftpW: 250, startDate: '2999-01-01' }],
  ['updateProfile', { ftpW: 250, startDate: '2021-02-30' }],
  ['getProfile', 'yesterday'],
  ['addEarlierEntry', 'ftpW', { value: 250, endDate: '2021-02-28' }],
  ['addEarlierEntry', 'weightKg', { value: 70, endDate: '2020-01-01' }],
  ['updateEntry', { name: 'ftpW', startDate: '2021-03-01' }, { startDate: '2022-03-01' }],
  ['updateEntry', { name: 'maxHr', startDate: null }, { value: null }],
])('refuses %s(%j)', async (methodName, ...args) => {
  const { athlete } = (await createTestServices()).services;
  await athlete.updateProfile({ ftpW: 200 });
  await athlete.updateProfile({ ftpW: 210, startDate: '2021-03-01' });
  await athlete.updateProfile({ ftpW: 220, startDate: '2022-03-01' });
  await expect(athlete[methodName](...args)).rejects.toMatchObject({ code: 'invalid_input' });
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
