import { createEquipmentFixture, getNoonMs } from '@lapwing/test/support/createEquipmentFixture.js';
import { expect, it } from 'vitest';

/** A bike with the set A, a spare set B, and rides of 10, 20 and 40 km in May, June and July. */
async function createWheelsetFixture(spareStartDate = '2026-01-01') {
  const fixture = await createEquipmentFixture();
  const bikeId = await fixture.addItem('bike');
  const addWheelset = (name, fields) => {
    const buildPart = type => ({ name: `${type} ${name}`, type, limitKm: null });
    const newParts = [{ ...buildPart('wheel'), newParts: ['tyre', 'cassette'].map(buildPart) }];
    return fixture.addItem('wheelset', { name, newParts, ...fields });
  };
  await addWheelset('A', { bikeId });
  await addWheelset('B', { startDate: spareStartDate });
  const rideIds = [];
  for (const [monthDay, distanceKm] of Object.entries({ '05-15': 10, '06-15': 20, '07-15': 40 }))
    rideIds.push(await fixture.addRide(monthDay, distanceKm, [bikeId]));
  const items = await fixture.equipment.listEquipment();
  const ids = Object.fromEntries(items.map(({ name, id }) => [name, id]));
  const readKm = (...names) => fixture.readUsedKm(...names.map(name => ids[name]));
  return { ...fixture, bikeId, rideIds, ids, readKm };
}

it('swaps a new set in from a past date and for one ride, with everything on it', async () => {
  const { equipment, bikeId, rideIds, ids, readKm } = await createWheelsetFixture('2026-10-06');
  await equipment.swapWheelset({ wheelsetId: ids.B, bikeId, timeMs: getNoonMs('07-01') });
  expect(await readKm('A', 'tyre A', 'B', 'cassette B')).toEqual([30, 30, 40, 40]);
  await equipment.swapWheelset({ wheelsetId: ids.B, activityId: rideIds[0] });
  expect(await readKm('bike', 'A', 'tyre A', 'B', 'cassette B')).toEqual([70, 20, 20, 50, 50]);
});

it("does not give a deleted set's single rides to the wheels that were on the bike", async () => {
  const { services, clock, equipment, addRide, bikeId, rideIds, ids, readKm } =
    await createWheelsetFixture();
  await equipment.swapWheelset({ wheelsetId: ids.B, activityId: rideIds[0] });
  await equipment.deleteEquipment(ids.B);
  expect(await readKm('bike', 'A', 'tyre A', 'tyre B')).toEqual([70, 60, 60, 10]);

  // This write purges the record of the deleted set.
  clock.setTimeMs(getNoonMs('11-20'));
  await addRide('11-19', 5, [bikeId]);
  expect(await readKm('A', 'tyre A')).toEqual([65, 65]);
  const { rows } = await services.list.getPage({ filter: { equipmentIds: [ids['tyre A']] } });
  expect(rows.map(({ distanceM }) => distanceM)).toEqual([5000, 40_000, 20_000]);
});

it('takes the first chain and cassette off, and follows a corrected time', async () => {
  const { equipment, addItem, moveParts, readUsedKm, bikeId, ids, readKm } =
    await createWheelsetFixture();
  await moveParts('06-01', { [ids['cassette B']]: bikeId });
  expect(await readKm('cassette A', 'cassette B', 'wheel A')).toEqual([10, 60, 70]);

  const oldId = await addItem('chain', { bikeId });
  const newId = await addItem('chain', { bikeId, startDate: '2026-07-01' });
  await equipment.updateEquipment(newId, { startDate: '2026-06-01' });
  expect(await readUsedKm(oldId, newId)).toEqual([10, 60]);
  await equipment.deleteEquipment(newId);
  expect(await equipment.getEquipment(oldId)).toMatchObject({ parentId: null, usedKm: 10 });
});

it('passes the tyre to a replaced wheel, where it stays when the old one is brought back', async () => {
  const { equipment, moveParts, ids } = await createWheelsetFixture();
  const { equipmentId } = await equipment.replaceEquipment(ids['wheel A'], {
    timeMs: getNoonMs('06-01'),
  });
  await equipment.reinstateEquipment(ids['wheel A']);
  expect(await equipment.getEquipment(ids['tyre A'])).toMatchObject({
    parentId: equipmentId,
    usedKm: 70,
  });
  await expect(moveParts('08-01', { [ids.A]: equipmentId })).rejects.toMatchObject({
    code: 'equipment_not_mountable',
  });
});

it('keeps a wheel worn and its service due when its bike is deleted', async () => {
  const { clock, equipment, addRide, bikeId, ids } = await createWheelsetFixture();
  const { reminderId } = await equipment.createReminder(ids['wheel A'], {
    name: 'True',
    intervalKm: 100,
  });
  await addRide('10-07', 120, [bikeId]);
  clock.setTimeMs(getNoonMs('10-08'));
  await equipment.deleteEquipment(bikeId);
  const readWheel = () => equipment.getEquipment(ids['wheel A']);
  expect(await readWheel()).toMatchObject({
    usedKm: 190,
    holderIds: [ids.A],
    reminders: [{ status: 'replace', wear: { used: 120 } }],
  });
  await equipment.completeReminder(reminderId);
  expect((await readWheel()).reminders[0].wear.used).toBe(0);
});
