import { MILLISECONDS_PER_HOUR } from '@lapwing/shared/constants/time.js';
import { createTestDatabase } from '@lapwing/test/support/createTestServices.js';
import { buildInterval, buildWorkout } from '@lapwing/test/support/health/buildWorkout.js';
import { createHealthTestServices } from '@lapwing/test/support/health/createHealthTestServices.js';
import { waitForHealthCheck } from '@lapwing/test/support/health/waitForHealthCheck.js';
import { createFillableDatabase } from '@lapwing/test/support/recorder/createFillableDatabase.js';
import { expect, test, vi } from 'vitest';

const morningRun = buildWorkout({ id: 'morning' });
const laterRun = buildWorkout({ id: 'later', startTime: '2026-10-06T10:00:00Z' });

test('connecting imports the past week, and nothing is read before', async () => {
  const subject = await createHealthTestServices({ isConnected: false });
  await subject.deliverWorkouts(morningRun, buildWorkout({ startTime: '2026-09-28T07:00:00Z' }));
  expect(await subject.health.getStatus()).toMatchObject({ isConnected: false, lastCheck: null });

  await subject.health.connect();
  expect(await subject.listActivities()).toMatchObject([
    { source: 'health', sourceId: 'health:morning', distanceM: 1800, avgHr: 150, pointCount: 601 },
  ]);
  expect(await subject.health.getStatus()).toMatchObject({
    isConnected: true,
    isAutomatic: true,
    lastCheck: { timeMs: subject.clock.getTimeMs(), newCount: 1, error: null },
  });
});

test.each([
  ['a start', subject => subject.restartApp()],
  ['a return to the foreground', subject => subject.reopenApp()],
  ['a delivery', subject => subject.deliverWorkouts()],
])('%s imports a new workout and announces it once', async (_trigger, runTrigger) => {
  const subject = await createHealthTestServices();
  subject.device.saveWorkouts([morningRun], { isDelivered: false });
  await runTrigger(subject);
  expect(await subject.listOutcomes()).toEqual(['new']);
  expect(await subject.health.takeAnnouncements()).toMatchObject([{ distanceM: 1800 }]);
  expect(await subject.health.takeAnnouncements()).toEqual([]);
});

test('a workout that arrives in the background is notified, and announced on opening', async () => {
  const subject = await createHealthTestServices();
  const shoes = { name: 'Daily', type: 'shoe', startDate: '2020-01-01', rules: [{ sport: 'run' }] };
  await subject.services.equipment.createEquipment(shoes);
  subject.appStateMonitor.setForeground(false);
  await subject.deliverWorkouts(morningRun);
  expect(subject.notificationService.getNotifications()).toMatchObject([
    { values: { count: 1, context: 'equipment', names: 'Daily' } },
  ]);
  expect(await subject.health.takeAnnouncements()).toEqual([]);
  await subject.restartApp();
  await subject.reopenApp();
  expect(await subject.health.takeAnnouncements()).toHaveLength(1);
});

test('with automatic import off, only Check now imports', async () => {
  const subject = await createHealthTestServices();
  await subject.health.setAutomaticImport(false);
  await subject.deliverWorkouts(morningRun);
  await subject.restartApp();
  expect(await subject.listOutcomes()).toEqual([]);
  await subject.health.checkNow();
  expect(await subject.listOutcomes()).toEqual(['new']);
});

test('a check with nothing new reads only the change feed', async () => {
  const subject = await createHealthTestServices();
  await subject.deliverWorkouts(morningRun);
  subject.clock.advanceTime(MILLISECONDS_PER_HOUR);
  await subject.reopenApp();
  const spies = ['readChanges', 'readWorkout', 'listWorkouts', 'readDailyReadings'].map(name =>
    vi.spyOn(subject.healthStore, name),
  );
  await subject.reopenApp();
  expect(spies.map(spy => spy.mock.calls.length)).toEqual([1, 0, 0, 0]);
});

test('the cursor stays behind a workout that could not be stored', async () => {
  let isFull = false;
  const database = createFillableDatabase(await createTestDatabase(), () => isFull);
  const subject = await createHealthTestServices({ database });
  isFull = true;
  await subject.deliverWorkouts(morningRun);
  isFull = false;
  await subject.deliverWorkouts();
  expect(await subject.listOutcomes()).toEqual(['new']);
});

test('an expired cursor falls back to a rescan', async () => {
  const subject = await createHealthTestServices();
  await subject.deliverWorkouts(morningRun);
  subject.clock.advanceTime(60 * 24 * MILLISECONDS_PER_HOUR);
  subject.device.expireCursors();
  await subject.deliverWorkouts(laterRun);
  expect(await subject.listOutcomes()).toEqual(['imported', 'imported']);
});

test('a cursor that skips a workout without an error is found out within a day', async () => {
  const subject = await createHealthTestServices();
  subject.device.amendWorkout(morningRun.id, morningRun);
  await waitForHealthCheck(subject.health);
  expect(await subject.listOutcomes()).toEqual([]);
  subject.clock.advanceTime(24 * MILLISECONDS_PER_HOUR);
  await subject.reopenApp();
  expect(await subject.listOutcomes()).toEqual(['imported']);
});

test('a workout that fails is listed, blocks no other, and is retried', async () => {
  const subject = await createHealthTestServices();
  subject.device.updateSettings({ failingIds: ['morning'] });
  await subject.deliverWorkouts(morningRun, laterRun);
  expect(await subject.health.listRecentWorkouts()).toMatchObject([
    { outcome: 'new' },
    { outcome: 'failed', sport: 'run', error: { code: 'health_read_failed' } },
  ]);
  await expect(subject.health.retryWorkout('morning')).rejects.toMatchObject({
    code: 'health_read_failed',
  });

  subject.clock.advanceTime(30 * 24 * MILLISECONDS_PER_HOUR);
  await subject.reopenApp();
  subject.device.updateSettings({ failingIds: [] });
  await subject.reopenApp();
  expect(await subject.listOutcomes()).toEqual(['imported', 'imported']);
});

test.each([
  ['health_locked', 'isLocked', true],
  ['health_denied', 'isAllowed', false],
  ['health_not_installed', 'isInstalled', false],
])('%s holds the check until it is resolved', async (code, settingName, value) => {
  const subject = await createHealthTestServices();
  subject.device.updateSettings({ [settingName]: value });
  await subject.deliverWorkouts(morningRun);
  expect((await subject.health.getStatus()).lastCheck.error.code).toBe(code);
  expect(await subject.listOutcomes()).toEqual([]);

  subject.device.updateSettings({ [settingName]: !value });
  await subject.reopenApp();
  expect((await subject.health.getStatus()).lastCheck).toMatchObject({ newCount: 1, error: null });
});

test('a refused prompt does not connect', async () => {
  const { health, device } = await createHealthTestServices({ isConnected: false });
  device.updateSettings({ isAllowed: false });
  await expect(health.connect()).rejects.toMatchObject({ code: 'health_denied' });
  expect((await health.getStatus()).isConnected).toBe(false);
});

test('a second source extends a night without counting the overlap twice', async () => {
  const subject = await createHealthTestServices();
  const evening = { startMs: Date.parse('2026-10-04T22:00:00Z') };
  for (const [startH, endH] of [
    [0, 7],
    [1, 8.5],
  ]) {
    subject.device.addReadings([
      buildInterval(evening, startH * 3600, endH * 3600, { type: 'sleepH' }),
    ]);
    await subject.reopenApp();
  }
  expect(await subject.services.healthSamples.listSamples()).toEqual([
    { date: '2026-10-05', type: 'sleepH', value: 8.5 },
  ]);
});

test('a daily value follows the deletion of its readings, but not a withheld type', async () => {
  const subject = await createHealthTestServices();
  const { healthSamples } = subject.services;
  const listValues = async () => (await healthSamples.listSamples()).map(({ value }) => value);
  const morning = { startMs: Date.parse('2026-10-04T07:00:00Z') };
  await healthSamples.addMissingSamples([{ date: '2026-10-04', type: 'hrv', value: 60 }]);
  subject.device.addReadings([
    buildInterval(morning, 0, 0, { type: 'restHr', value: 48 }),
    buildInterval(morning, 0, 0, { id: 'first', type: 'weight', value: 71 }),
    buildInterval(morning, 60, 60, { id: 'second', type: 'weight', value: 171 }),
  ]);
  await subject.reopenApp();
  expect(await listValues()).toEqual([60, 48, 171]);

  subject.device.updateSettings({ deniedTypes: ['restHr'] });
  subject.device.deleteReading('second');
  await subject.restartApp();
  expect(await listValues()).toEqual([60, 48, 71]);
  subject.device.deleteReading('first');
  await subject.reopenApp();
  expect(await listValues()).toEqual([60, 48]);
});

test('deleting a reading keeps a daily value that came from elsewhere', async () => {
  const { services, database, device, reopenApp } = await createHealthTestServices();
  const { addMissingSamples, listSamples } = services.healthSamples;
  const date = '2026-10-04';
  const morning = { startMs: Date.parse(`${date}T07:00:00Z`) };
  const archivedSamples = [
    { date, type: 'restHr', value: 48 },
    { date, type: 'weight', value: 71 },
  ];
  const syncedSample = { date, type: 'hrv', value: 60 };
  const readings = [
    { id: 'equal', type: 'restHr', value: 48 },
    { id: 'implausible', type: 'weight', value: 710 },
    { id: 'superseded', type: 'hrv', value: 55 },
  ];
  await addMissingSamples(archivedSamples);
  device.addReadings(readings.map(fields => buildInterval(morning, 0, 0, fields)));
  await reopenApp();
  const sql = 'UPDATE health_samples SET value = ? WHERE type = ?';
  await database.executeBatch([{ sql, params: [syncedSample.value, syncedSample.type] }]);

  for (const { id } of readings) device.deleteReading(id);
  await reopenApp();
  expect(await listSamples()).toEqual([syncedSample, ...archivedSamples]);
});
