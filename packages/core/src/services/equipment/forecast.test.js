import { createEquipmentFixture, getNoonMs } from '@lapwing/test/support/createEquipmentFixture.js';
import { expect, it } from 'vitest';

/** A bike with 840 km, ridden 10 km a day. Its chain has 300 km left, and so lasts until 5 November. */
async function createForecastFixture() {
  const fixture = await createEquipmentFixture();
  const { equipment, addItem, addRide, notificationService } = fixture;
  const bikeId = await addItem('bike');
  const chainId = await addItem('chain', { bikeId, limitKm: 1140, price: 35 });
  for (const monthDay of ['08-01', '09-01', '10-01'])
    await addRide(monthDay, 280, [bikeId], { durationS: 40_000 });
  const { reminderId } = await equipment.createReminder(bikeId, {
    name: 'Service',
    intervalMonths: 2,
  });
  await equipment.requestNotificationPermission();
  async function readSchedule() {
    await equipment.checkWear();
    return notificationService.scheduledNotifications
      .getValue()
      .map(({ timeMs, values }) => `${new Date(timeMs).toISOString().slice(5, 16)} ${values.name}`)
      .sort();
  }
  return { ...fixture, bikeId, chainId, reminderId, readSchedule };
}

it('tells what is past its limit or due by a date, and the cost', async () => {
  const { equipment, addItem, bikeId } = await createForecastFixture();
  const ringId = await addItem('chainring', { bikeId, limitKm: 25_000 });
  await addItem('shoe', { name: 'worn', limitKm: 100, initialKm: 120 });
  await addItem('shoe', { name: 'unused', limitKm: 100, price: 99 });
  const toNames = (...names) => names.map(name => ({ item: { name } }));

  expect(await equipment.getForecast('2026-11-04')).toMatchObject({
    replacements: toNames('worn'),
    services: [],
    fine: toNames('chain', 'chainring'),
    unknown: toNames('unused'),
    cost: 0,
    unpricedCount: 1,
  });
  expect((await equipment.getForecast('2026-11-05')).replacements[1]).toMatchObject({
    gauge: { projected: expect.closeTo(1145) },
    cost: 35,
  });
  // The next chain lasts 114 days, until 27 February.
  expect(await equipment.getForecast('2027-02-27')).toMatchObject({
    services: toNames('bike'),
    cost: 70,
  });
  expect(await equipment.getEquipment(ringId)).toMatchObject({
    dueAtMs: null,
    limitAtMs: Date.parse('2033-05-18T12:00:00Z'),
  });
});

it('keeps the scheduled notifications current', async () => {
  const { services, equipment, addRide, bikeId, chainId, reminderId, readSchedule } =
    await createForecastFixture();
  expect(await readSchedule()).toEqual(['10-22T09:00 chain', '12-07T09:00 bike']);
  await addRide('10-05', 200, [bikeId], { durationS: 40_000 });
  await equipment.updateReminder(reminderId, { intervalMonths: 1 });
  expect(await readSchedule()).toEqual(['10-07T09:00 chain', '11-07T09:00 bike']);
  await equipment.retireEquipment(chainId);
  expect(await readSchedule()).toEqual(['11-07T09:00 bike']);
  await services.backup.deleteAllData();
  expect(await readSchedule()).toEqual([]);
});

it('repeats no notice that the system showed while the app was closed', async () => {
  const { clock, notificationService, restartServices, readSchedule } =
    await createForecastFixture();
  await readSchedule();
  clock.setTimeMs(getNoonMs('12-08'));
  notificationService.showScheduledUntil(clock.getTimeMs());
  expect(notificationService.getNotifications()).toMatchObject([
    { messageKey: 'equipment:notices.forecast', values: { count: 14 } },
    { messageKey: 'equipment:notices.service' },
  ]);
  expect(await (await restartServices()).equipment.takeWearNotices()).toEqual([]);
  expect(notificationService.scheduledNotifications.getValue()).toEqual([]);
});
