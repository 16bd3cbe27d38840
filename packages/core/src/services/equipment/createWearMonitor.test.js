import { setTimeout as waitForPendingWork } from 'node:timers/promises';
import { buildFileActivity, buildTcx } from '@lapwing/test/support/activityFiles.js';
import { createEquipmentFixture, getNoonMs } from '@lapwing/test/support/createEquipmentFixture.js';
import { buildWorkout } from '@lapwing/test/support/health/buildWorkout.js';
import { createHealthTestServices } from '@lapwing/test/support/health/createHealthTestServices.js';
import { expect, it, vi } from 'vitest';

async function createWornShoeFixture() {
  const fixture = await createEquipmentFixture();
  const fields = { name: 'Trainers', limitKm: 100, initialKm: 85, defaultFor: ['run:outdoor'] };
  return { ...fixture, shoeId: await fixture.addItem('shoe', fields) };
}

it('gives one notice for a crossing, and another only after usage has fallen', async () => {
  const { services, activities, addRun, takeNoticeKinds } = await createWornShoeFixture();
  const runId = await addRun('06-01', 10);
  expect(await takeNoticeKinds()).toEqual(['warning']);
  await addRun('06-02', 1);
  expect(await takeNoticeKinds()).toEqual([]);

  const { undoId } = await activities.deleteActivities([runId]);
  expect(await takeNoticeKinds()).toEqual([]);
  await services.undo.undoChange(undoId);
  expect(await takeNoticeKinds()).toEqual(['warning']);
});

it.each([
  ['a corrected distance', ({ linkedId }) => [linkedId, { distanceM: 12_000 }]],
  ['a chosen item', ({ unlinkedId, shoeId }) => [unlinkedId, { equipmentIds: [shoeId] }]],
  ['a tag that a rule names', ({ unlinkedId }) => [unlinkedId, { tags: ['track'] }]],
  ['a corrected sport', ({ unlinkedId }) => [unlinkedId, { sport: 'run' }]],
])('checks by itself after %s, but not after a title', async (_, getUpdateArguments) => {
  const fixture = await createWornShoeFixture();
  const { appStateMonitor, notificationService, activities, equipment, addRun, shoeId } = fixture;
  await equipment.setRules(shoeId, { rules: [{ sport: 'run' }, { sport: 'walk', tag: 'track' }] });
  const linkedId = await addRun('06-01', 1);
  const unlinkedId = await addRun('06-02', 6, null, { sport: 'walk' });
  await equipment.requestNotificationPermission();
  appStateMonitor.setForeground(false);
  const listScheduledIds = vi.spyOn(notificationService, 'listScheduledIds');

  await activities.updateActivity(linkedId, { title: 'Intervals', tags: ['club'] });
  await waitForPendingWork();
  expect(listScheduledIds).not.toHaveBeenCalled();

  await activities.updateActivity(...getUpdateArguments({ linkedId, unlinkedId, shoeId }));
  await expect
    .poll(() => notificationService.getNotifications())
    .toMatchObject([{ messageKey: 'equipment:notices.warning' }]);
});

it('notifies through the system in the background, and not again in the app', async () => {
  const { appStateMonitor, notificationService, equipment, addRun, takeNoticeKinds } =
    await createWornShoeFixture();
  await equipment.requestNotificationPermission();
  appStateMonitor.setForeground(false);
  await addRun('06-01', 20, null, { source: 'health' });
  await equipment.checkWear();

  expect(notificationService.getNotifications()).toMatchObject([
    { messageKey: 'equipment:notices.replace', values: { name: 'Trainers', percent: 105 } },
  ]);
  appStateMonitor.setForeground(true);
  expect(await takeNoticeKinds()).toEqual([]);
});

it('keeps a notice that the system may not show, across a restart', async () => {
  const { appStateMonitor, equipment, addRun, restartServices } = await createWornShoeFixture();
  appStateMonitor.setForeground(false);
  await addRun('06-01', 10);
  await equipment.checkWear();

  expect(await (await restartServices()).equipment.takeWearNotices()).toMatchObject([
    { percent: 95 },
  ]);
  expect(await (await restartServices()).equipment.takeWearNotices()).toEqual([]);
});

it('sends one summary for an import of several transactions', async () => {
  const fixture = await createWornShoeFixture();
  const { services, equipment, fileSystem } = fixture;
  await fixture.addItem('other', { name: 'Insoles', limitKm: 22, defaultFor: ['run:outdoor'] });
  await equipment.requestNotificationPermission();
  fixture.appStateMonitor.setForeground(false);
  const files = [];
  for (let hourIndex = 0; hourIndex < 110; hourIndex++) {
    const startTime = new Date(getNoonMs('06-01') + hourIndex * 3_600_000).toISOString();
    const text = buildTcx(
      buildFileActivity({ startTime, durationS: 60, distanceM: 200, intervalS: 30 }),
    );
    files.push(fileSystem.addFile(`${hourIndex}.tcx`, text));
  }

  const showNotification = vi.spyOn(fixture.notificationService, 'showNotification');
  await services.fileImport.importFiles({ files });
  await equipment.checkWear();
  expect(showNotification.mock.calls.flat()).toMatchObject([
    { messageKey: 'equipment:notices.summary', values: { count: 2, names: 'Trainers, Insoles' } },
  ]);
});

it('sends one notice for watch workouts that arrive together', async () => {
  const { services, appStateMonitor, notificationService, deliverWorkouts } =
    await createHealthTestServices();
  const { equipment } = services;
  await equipment.createEquipment({
    name: 'Trainers',
    type: 'shoe',
    limitKm: 3,
    initialKm: 2.5,
    defaultFor: ['run:outdoor'],
  });
  await equipment.requestNotificationPermission();
  appStateMonitor.setForeground(false);

  const showNotification = vi.spyOn(notificationService, 'showNotification');
  const buildRun = hour =>
    buildWorkout({
      id: hour,
      startTime: `2026-10-06T${hour}:00:00Z`,
      durationS: 100,
      distanceM: 300,
    });
  await deliverWorkouts(...['07', '08', '09'].map(buildRun));
  await equipment.checkWear();
  expect(showNotification.mock.calls.flat().filter(({ id }) => id !== 'newWorkouts')).toMatchObject(
    [{ messageKey: 'equipment:notices.replace', values: { percent: 113 } }],
  );
});

it.each([
  ['distance', { intervalKm: 60 }],
  ['hours', { intervalH: 2 }],
])('repeats a reminder by %s from the last service', async (_, interval) => {
  const { clock, equipment, addItem, addRide, takeNoticeKinds } = await createEquipmentFixture();
  const bikeId = await addItem('bike');
  const chainId = await addItem('chain', { bikeId });
  await addRide('10-01', 100, [bikeId]);
  const { reminderId } = await equipment.createReminder(chainId, { name: 'Wax', ...interval });
  await addRide('10-07', 30, [bikeId]);
  expect(await takeNoticeKinds()).toEqual([]);
  await addRide('10-08', 30, [bikeId]);
  expect(await takeNoticeKinds()).toEqual(['service']);

  clock.setTimeMs(getNoonMs('10-08'));
  await equipment.completeReminder(reminderId);
  const { history, reminders } = await equipment.getEquipment(chainId);
  expect(history[0]).toMatchObject({ kind: 'serviced', name: 'Wax', usedKm: 160 });
  expect(reminders[0].wear.percent).toBe(0);

  await equipment.setServiceTime(history[0].serviceEntryId, getNoonMs('10-07'));
  expect((await equipment.getEquipment(chainId)).reminders[0].wear.percent).toBe(50);
  expect(await takeNoticeKinds()).toEqual([]);
  await addRide('10-09', 30, [bikeId]);
  expect(await takeNoticeKinds()).toEqual(['service']);
});

it('announces a reminder by months on the first return to the app after its day', async () => {
  const { services, appStateMonitor, clock, equipment, addItem } = await createEquipmentFixture();
  await equipment.createReminder(await addItem('bike'), { name: 'Service', intervalMonths: 2 });
  const announcedTimesMs = new Set();
  services.subscribe(
    ({ type }) => type === 'wearNoticesAvailable' && announcedTimesMs.add(clock.getTimeMs()),
  );
  for (const monthDay of ['12-05', '12-06', '12-07']) {
    appStateMonitor.setForeground(false);
    clock.setTimeMs(getNoonMs(monthDay));
    appStateMonitor.setForeground(true);
    await equipment.takeWearNotices();
  }
  expect([...announcedTimesMs]).toEqual([getNoonMs('12-06')]);
});

it('names the bike of a worn part when there are several bikes', async () => {
  const { equipment, addItem } = await createEquipmentFixture();
  await addItem('bike', { name: 'Road' });
  const bikeId = await addItem('bike', { name: 'Gravel' });
  await addItem('chain', { name: 'Chain', bikeId, limitKm: 100, initialKm: 95 });
  expect(await equipment.takeWearNotices()).toMatchObject([{ name: 'Chain (Gravel)' }]);
});
