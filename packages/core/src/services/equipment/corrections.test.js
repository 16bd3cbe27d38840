import { expectRejection } from '@lapwing/test/support/assertions.js';
import { createEquipmentFixture, getNoonMs } from '@lapwing/test/support/createEquipmentFixture.js';
import { expect, it } from 'vitest';

const RUN_DEFAULT = { defaultFor: ['run:outdoor'] };

it('moves no run with a start date, and all of them with the retirement', async () => {
  const { equipment, addItem, addRun, readUsedKm } = await createEquipmentFixture();
  const oldId = await addItem('shoe', RUN_DEFAULT);
  await addRun('06-01', 7);
  await addRun('08-01', 24);
  const { equipmentId: newId } = await equipment.replaceEquipment(oldId);
  await equipment.updateEquipment(newId, { startDate: '2026-07-01' });
  expect(await readUsedKm(oldId, newId)).toEqual([31, 0]);
  await equipment.retireEquipment(oldId, getNoonMs('07-01'));
  expect(await readUsedKm(oldId, newId)).toEqual([7, 24]);
});

it('recounts a backdated retirement, and gives a chosen link back when it is corrected again', async () => {
  const { equipment, addItem, addRun, readUsedKm } = await createEquipmentFixture();
  const [dailyId, raceId] = [await addItem('shoe', RUN_DEFAULT), await addItem('shoe')];
  await addRun('06-01', 7, [raceId]);
  await addRun('08-01', 24, [raceId]);
  await equipment.retireEquipment(raceId);
  await equipment.retireEquipment(raceId, getNoonMs('07-01'));
  expect(await readUsedKm(raceId, dailyId)).toEqual([7, 24]);
  await equipment.retireEquipment(raceId, getNoonMs('09-01'));
  expect(await readUsedKm(raceId, dailyId)).toEqual([31, 0]);
});

it.each(['replaceEquipment', 'retireEquipment'])(
  'gives the old pair a run that arrived before %s was undone',
  async methodName => {
    const { services, equipment, addItem, addRun, readLinkedIds } = await createEquipmentFixture();
    const shoeId = await addItem('shoe', RUN_DEFAULT);
    const { undoId } = await equipment[methodName](shoeId);
    const runId = await addRun('10-07', 5, null, { source: 'health' });
    await services.undo.undoChange(undoId);
    expect(await readLinkedIds(runId)).toEqual([shoeId]);
  },
);

it('gives a recording the successor of the chosen shoes, and no trainer outdoors', async () => {
  const { equipment, addItem, addRun, addRide, readLinkedIds } = await createEquipmentFixture();
  const [shoeId, bikeId, trainerId] = await Promise.all(
    ['shoe', 'bike', 'trainer'].map(type => addItem(type)),
  );
  const { equipmentId } = await equipment.replaceEquipment(shoeId);
  const recorded = { source: 'recorded' };
  expect(await readLinkedIds(await addRun('10-07', 5, [shoeId], recorded))).toEqual([equipmentId]);
  expect(await readLinkedIds(await addRide('10-08', 30, [bikeId, trainerId], recorded))).toEqual([
    bikeId,
  ]);
});

it('counts the rides of a part whose future start date is corrected to the past', async () => {
  const { equipment, addItem, addRide, readUsedKm } = await createEquipmentFixture();
  const bikeId = await addItem('bike');
  const tyreId = await addItem('tyre', { bikeId, startDate: '2027-05-01' });
  await addRide('06-01', 30, [bikeId]);
  await addRide('10-07', 20, [bikeId]);
  expect(await readUsedKm(tyreId)).toEqual([0]);
  await equipment.updateEquipment(tyreId, { startDate: '2026-05-01' });
  expect(await readUsedKm(tyreId)).toEqual([50]);
});

it('leaves rides out of a bulk link to shoes, and never gives a run two pairs', async () => {
  const { services, activities, equipment, addItem, addRun, addRide, readLinkedIds } =
    await createEquipmentFixture();
  const [firstId, secondId, thirdId, otherId] = await Promise.all(
    ['shoe', 'shoe', 'shoe', 'other'].map(type => addItem(type)),
  );
  const activityIds = [await addRun('06-01', 5, [firstId, otherId]), await addRide('06-02', 100)];
  const { undoId, ...counts } = await equipment.assignEquipment({
    activityIds,
    equipmentIds: [secondId],
  });
  expect(counts).toEqual({ linkedCount: 1, skippedCount: 1, skippedSports: ['ride'] });
  await equipment.assignEquipment({ activityIds, equipmentIds: [thirdId] });
  await services.undo.undoChange(undoId);

  const equipmentIds = [firstId, thirdId];
  await expectRejection(
    activities.updateActivity(activityIds[0], { equipmentIds }),
    'equipment_slot_taken',
  );
  await expectRejection(
    equipment.updateEquipment(otherId, { type: 'shoe' }),
    'equipment_type_conflict',
  );
  expect(await Promise.all(activityIds.map(readLinkedIds))).toEqual([
    [thirdId, otherId].sort(),
    [],
  ]);
});

it('refuses a start after the retirement, and a service before first use', async () => {
  const { equipment, addItem } = await createEquipmentFixture();
  const [shoeId, bikeId] = [
    await addItem('shoe'),
    await addItem('bike', { startDate: '2026-06-01' }),
  ];
  const setStart = (id, startDate) => equipment.updateEquipment(id, { startDate });
  await equipment.retireEquipment(shoeId, getNoonMs('07-01'));
  await expectRejection(setStart(shoeId, '2026-07-02'), 'equipment_start_after_retirement');

  const { reminderId } = await equipment.createReminder(bikeId, { name: 'Wash', intervalKm: 100 });
  await equipment.completeReminder(reminderId);
  const [{ serviceEntryId }] = (await equipment.getEquipment(bikeId)).history;
  await expectRejection(
    equipment.setServiceTime(serviceEntryId, getNoonMs('05-31')),
    'equipment_time_before_start',
  );
  await expectRejection(setStart(bikeId, '2026-10-07'), 'equipment_start_after_service');
});
