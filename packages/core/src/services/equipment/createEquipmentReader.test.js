import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import {
  findNextTask,
  groupItems,
  listMaintenanceTasks,
} from '@lapwing/shared/equipment/maintenance.js';
import { createEquipmentFixture, getNoonMs } from '@lapwing/test/support/createEquipmentFixture.js';
import { expect, it } from 'vitest';

it('predicts the first limit to be reached from the last twelve weeks', async () => {
  const { clock, equipment, addItem, addRun } = await createEquipmentFixture();
  const shoeId = await addItem('shoe', { limitKm: 164 });
  await addRun('03-01', 50, [shoeId]);
  await addRun('08-01', 28, [shoeId]);
  await addRun('09-01', 28, [shoeId]);
  expect(await equipment.getEquipment(shoeId)).toMatchObject({ weeklyKm: null, dueAtMs: null });

  await addRun('10-01', 28, [shoeId]);
  const getTimeAfter = dayCount => clock.getTimeMs() + dayCount * MILLISECONDS_PER_DAY;
  expect(await equipment.getEquipment(shoeId)).toMatchObject({
    weeklyKm: 7,
    dueAtMs: getTimeAfter(30),
  });
  expect((await equipment.updateEquipment(shoeId, { limitH: 5 })).dueAtMs).toBe(getTimeAfter(28));
});

it('predicts nothing in the first two weeks of an item', async () => {
  const { equipment, addItem, addRun } = await createEquipmentFixture();
  const shoeId = await addItem('shoe', { limitKm: 600, startDate: '2026-10-01' });
  for (const monthDay of ['10-01', '10-02', '10-03']) await addRun(monthDay, 10, [shoeId]);
  expect((await equipment.getEquipment(shoeId)).dueAtMs).toBeNull();
});

it('orders the list by the nearer limit of each item, or of a bike’s worst part', async () => {
  const { equipment, addItem } = await createEquipmentFixture();
  await addItem('shoe', { name: 'Half worn', limitKm: 100, initialKm: 50 });
  await addItem('other', { name: 'No limit' });
  await addItem('shoe', { name: 'Out of hours', limitKm: 100, limitH: 10, initialH: 10 });
  await addItem('chain', { bikeId: await addItem('bike'), limitKm: 100, initialKm: 95 });
  await equipment.retireEquipment(await addItem('shoe', { name: 'Old', limitKm: 1, initialKm: 9 }));

  const { attention, fine, unlimited, retired } = groupItems(await equipment.listEquipment());
  expect(
    [attention, fine, unlimited, retired].map(entries => entries.map(({ item }) => item.name)),
  ).toEqual([['Out of hours', 'bike'], ['Half worn'], ['No limit'], ['Old']]);
});

it('predicts a new part from the rides of its bike', async () => {
  const { clock, equipment, addItem, addRide } = await createEquipmentFixture();
  const bikeId = await addItem('bike');
  await addItem('cassette', { bikeId, limitKm: 12_000 });
  for (const monthDay of ['09-01', '09-08', '09-15'])
    await addRide(monthDay, 400, [bikeId], { durationS: 50_000 });
  await addItem('chain', { bikeId, limitKm: 3000, startDate: '2026-10-06' });

  const items = await equipment.listEquipment();
  const tasks = listMaintenanceTasks(
    items,
    items.find(({ id }) => id === bikeId),
  );
  // 3,000 km at 100 km a week.
  expect(findNextTask(tasks)).toMatchObject({
    item: { name: 'chain' },
    dueAtMs: clock.getTimeMs() + 210 * MILLISECONDS_PER_DAY,
  });
});

it('starts a spare on the day that it was fitted, if that is before its start date', async () => {
  const { equipment, addItem, moveParts } = await createEquipmentFixture();
  const chainId = await addItem('chain', { startDate: '2026-10-06' });
  await moveParts('09-01', { [chainId]: await addItem('bike') });
  expect(await equipment.getEquipment(chainId)).toMatchObject({
    startDate: '2026-09-01',
    history: [{ kind: 'mounted' }, { kind: 'started' }],
  });
});

it('tells the history with the usage at each event', async () => {
  const { equipment, addItem, addRide, moveParts } = await createEquipmentFixture();
  const bikeId = await addItem('bike');
  const chainId = await addItem('chain', { limitKm: 100, initialKm: 5 });
  await moveParts('02-01', { [chainId]: bikeId });
  await addRide('03-01', 86, [bikeId]);
  await addRide('04-01', 20, [bikeId]);
  await moveParts('05-01', { [chainId]: null });

  const readHistory = async id =>
    (await equipment.getEquipment(id)).history.map(({ kind, usedKm }) => `${kind} ${usedKm}`);
  expect(await readHistory(chainId)).toEqual([
    'shelved 111',
    'replace 111',
    'warning 91',
    'mounted 5',
    'started 5',
  ]);
  expect(await readHistory(bikeId)).toEqual(['partRemoved 106', 'partMounted 0', 'started 0']);
  const { usageSeries } = await equipment.getEquipment(chainId);
  expect(usageSeries.map(point => point.usedKm)).toEqual([5, 91, 111, 111]);
  expect((await equipment.listEquipment())[0].limitReachedAtMs).toBe(
    Date.parse('2026-04-01T07:00:00Z'),
  );
});

it('sums a part with more mount periods than one statement can bind', async () => {
  const { equipment, addItem, addRide, readUsedKm } = await createEquipmentFixture();
  const [bikeId, chainId] = [await addItem('bike'), await addItem('chain')];
  for (let dayIndex = 0; dayIndex < 100; dayIndex++) {
    const placements = [{ partId: chainId, bikeId: dayIndex % 2 === 0 ? bikeId : null }];
    await equipment.moveParts({
      placements,
      timeMs: getNoonMs('01-01') + dayIndex * MILLISECONDS_PER_DAY,
    });
  }
  await addRide('01-02', 1, [bikeId]);
  await addRide('01-03', 2, [bikeId]);
  await addRide('04-10', 4, [bikeId], { isIndoor: true });
  expect(await readUsedKm(chainId)).toEqual([5]);
});

it('dates the crossing of a limit again when rides move but their sum stays', async () => {
  const { activities, equipment, addItem, addRun } = await createEquipmentFixture();
  const shoeId = await addItem('shoe', { limitKm: 15 });
  const runIds = [];
  for (const monthDay of ['03-01', '04-01', '05-01'])
    runIds.push(await addRun(monthDay, 10, [shoeId]));
  const readLimitDay = async () =>
    new Date((await equipment.listEquipment())[0].limitReachedAtMs).toISOString().slice(5, 10);
  expect([await readLimitDay(), await readLimitDay()]).toEqual(['04-01', '04-01']);
  for (const [monthDay, expectedDay] of [
    ['06-01', '05-01'],
    ['02-01', '04-01'],
  ]) {
    await activities.updateActivity(runIds[0], { startTimeMs: getNoonMs(monthDay) });
    expect(await readLimitDay()).toBe(expectedDay);
  }
});
