import { expectRejection } from '@lapwing/test/support/assertions.js';
import { createEquipmentFixture, getNoonMs } from '@lapwing/test/support/createEquipmentFixture.js';
import { expect, it } from 'vitest';

/** A bike with a chain since January, ridden 10, 20 and 40 km on the 15th of May, June and July. */
async function createBikeFixture() {
  const fixture = await createEquipmentFixture();
  const bikeId = await fixture.addItem('bike');
  const chainId = await fixture.addItem('chain', { bikeId, limitKm: 3000, price: 45 });
  const rideIds = [];
  for (const [monthDay, distanceKm] of Object.entries({ '05-15': 10, '06-15': 20, '07-15': 40 })) {
    rideIds.push(await fixture.addRide(monthDay, distanceKm, [bikeId]));
  }
  const findLatestMoveId = async partId =>
    (await fixture.equipment.getEquipment(partId)).history.find(event => event.moveId).moveId;
  return { ...fixture, bikeId, chainId, rideIds, findLatestMoveId };
}

it.each([
  ['name', '  '],
  ['name', 'x'.repeat(81)],
  ['type', 'kayak'],
  ['startDate', '2026-02-30'],
  ['startDate', '1826-02-03'],
  ['limitKm', 0],
  ['limitKm', '600'],
  ['limitH', -1],
  ['initialKm', 2e6],
  ['usedKm', 5],
])('refuses %s = %j and names the field', async (field, value) => {
  const { equipment, addItem } = await createEquipmentFixture();
  await expect(addItem('shoe', { [field]: value })).rejects.toMatchObject({
    code: 'invalid_input',
    message: expect.stringContaining(field),
  });
  expect(await equipment.listEquipment()).toEqual([]);
});

it('rotates two chains in one move, whose time can be corrected or the move deleted', async () => {
  const { equipment, addItem, moveParts, readUsedKm, findLatestMoveId, bikeId, chainId } =
    await createBikeFixture();
  const spareId = await addItem('chain');
  await moveParts('06-01', { [chainId]: null, [spareId]: bikeId });
  expect(await readUsedKm(chainId, spareId)).toEqual([10, 60]);

  const moveId = await findLatestMoveId(chainId);
  await equipment.setMoveTime(moveId, getNoonMs('07-01'));
  expect(await readUsedKm(chainId, spareId)).toEqual([30, 40]);
  await equipment.deleteMove(moveId);
  expect(await readUsedKm(chainId, spareId)).toEqual([70, 0]);
});

it('refuses a move that is out of order, in the future, or not of a part to a bike', async () => {
  const { equipment, addItem, moveParts, findLatestMoveId, bikeId, chainId } =
    await createBikeFixture();
  const [otherBikeId, shoeId] = [await addItem('bike'), await addItem('shoe')];
  const firstMoveId = await findLatestMoveId(chainId);
  await moveParts('06-01', { [chainId]: null });

  await expectRejection(moveParts('05-01', { [chainId]: otherBikeId }), 'equipment_time_too_early');
  await expectRejection(
    equipment.setMoveTime(firstMoveId, getNoonMs('06-02')),
    'equipment_time_too_late',
  );
  await expectRejection(moveParts('10-07', { [chainId]: bikeId }), 'equipment_time_in_future');
  await expectRejection(moveParts('07-01', { [chainId]: shoeId }), 'equipment_not_mountable');
  await expectRejection(moveParts('07-01', { [otherBikeId]: bikeId }), 'equipment_not_mountable');
  await expectRejection(moveParts('07-01', { unknown: bikeId }), 'equipment_not_found');
  await expectRejection(
    equipment.updateEquipment(bikeId, { type: 'shoe' }),
    'equipment_type_in_use',
  );
  const placements = [bikeId, otherBikeId].map(id => ({ partId: chainId, bikeId: id }));
  await expectRejection(equipment.moveParts({ placements }), 'invalid_input');
});

it('replaces a part in one step, and a corrected time moves usage between the two', async () => {
  const { equipment, readUsedKm, bikeId, chainId } = await createBikeFixture();
  await equipment.createReminder(chainId, { name: 'Wax', intervalKm: 300 });
  const { equipmentId } = await equipment.replaceEquipment(chainId, { timeMs: getNoonMs('07-01') });
  expect(await equipment.getEquipment(equipmentId)).toMatchObject({
    bikeId,
    limitKm: 3000,
    usedKm: 40,
    startDate: '2026-07-01',
    reminders: [{ name: 'Wax', wear: { used: 40 } }],
    predecessors: [{ id: chainId, retired: true, bikeId: null, usedKm: 30, costPerKm: 1.5 }],
  });

  await equipment.retireEquipment(chainId, getNoonMs('06-01'));
  expect(await readUsedKm(chainId, equipmentId)).toEqual([10, 60]);
  await equipment.updateEquipment(equipmentId, { startDate: '2026-05-01' });
  expect(await readUsedKm(chainId, equipmentId)).toEqual([0, 70]);
});

it('undoes a replacement and keeps an edit made since', async () => {
  const { services, equipment, bikeId, chainId } = await createBikeFixture();
  const { undoId } = await equipment.replaceEquipment(chainId);
  await equipment.updateEquipment(chainId, { name: 'Waxed chain' });
  await services.undo.undoChange(undoId);
  expect(await equipment.listEquipment()).toMatchObject([
    { name: 'Waxed chain', bikeId },
    { id: bikeId },
  ]);
});

it('brings a retired part back to the shelf, without the rides that it missed', async () => {
  const { equipment, chainId } = await createBikeFixture();
  await equipment.retireEquipment(chainId, getNoonMs('06-01'));
  await equipment.reinstateEquipment(chainId);
  expect(await equipment.getEquipment(chainId)).toMatchObject({
    retired: false,
    bikeId: null,
    usedKm: 10,
  });
});

it('counts indoor rides for a tyre only when switched on or linked directly', async () => {
  const { equipment, addItem, addRide, readUsedKm, bikeId, chainId } = await createBikeFixture();
  const tyreId = await addItem('tyre', { bikeId });
  await addRide('08-01', 1, [bikeId], { isIndoor: true });
  await addRide('08-02', 2, [bikeId, tyreId], { isIndoor: true });
  expect(await readUsedKm(chainId, tyreId)).toEqual([73, 72]);
  await equipment.updateEquipment(tyreId, { countsIndoor: true });
  expect(await readUsedKm(tyreId)).toEqual([73]);
});

it('deletes a bike, keeps its rides, and shelves its parts with their wear', async () => {
  const { equipment, addRide, readLinkedIds, bikeId, chainId, rideIds } = await createBikeFixture();
  await addRide('08-01', 5, [bikeId, chainId]);
  await equipment.deleteEquipment(bikeId);
  await expectRejection(equipment.deleteEquipment(bikeId), 'equipment_not_found');
  expect(await readLinkedIds(rideIds[0])).toEqual([]);
  expect(await equipment.listEquipment()).toMatchObject([
    { id: chainId, bikeId: null, usedKm: 75, usedH: 4 },
  ]);
});
