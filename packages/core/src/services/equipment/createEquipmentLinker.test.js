import { createEquipmentFixture, getNoonMs } from '@lapwing/test/support/createEquipmentFixture.js';
import { expect, it } from 'vitest';

it('keeps separate defaults for each sport, indoors and outdoors', async () => {
  const { equipment, addItem, addRun, readLinkedIds } = await createEquipmentFixture();
  const roadId = await addItem('shoe', {
    defaultFor: ['run:outdoor', 'run:indoor', 'walk:outdoor'],
  });
  const treadmillId = await addItem('shoe', {
    defaultFor: ['run:indoor'],
    startDate: '2025-01-01',
  });
  const strapId = await addItem('other', { defaultFor: ['run:outdoor'] });

  expect(await readLinkedIds(await addRun('06-01', 5))).toEqual([roadId, strapId].sort());
  expect(await readLinkedIds(await addRun('06-02', 5, null, { isIndoor: true }))).toEqual([
    treadmillId,
  ]);
  expect(await equipment.getDefaultEquipmentIds({ sport: 'walk' })).toEqual([roadId]);
  expect(await equipment.getDefaultEquipmentIds({ sport: 'walk', isIndoor: true })).toEqual([]);
});

it('compares the start date with the local date of the activity', async () => {
  const { addItem, addRun, readLinkedIds } = await createEquipmentFixture();
  const shoeId = await addItem('shoe', { startDate: '2026-06-01', defaultFor: ['run:outdoor'] });
  const inSydney = { startTime: '2026-05-31T20:00:00Z', utcOffsetS: 36_000 };
  expect(await readLinkedIds(await addRun('05-31', 5, null, inSydney))).toEqual([shoeId]);
  expect(await readLinkedIds(await addRun('06-01', 5, null, { utcOffsetS: -36_000 }))).toEqual([]);
});

it('splits the day of a replacement between the old and the new default', async () => {
  const { equipment, addItem, addRun, readLinkedIds } = await createEquipmentFixture();
  const oldId = await addItem('shoe', { defaultFor: ['run:outdoor'] });
  const { equipmentId: newId } = await equipment.replaceEquipment(oldId, {
    timeMs: getNoonMs('06-01'),
  });
  const inEvening = { startTime: '2026-06-01T18:00:00Z' };
  expect(await readLinkedIds(await addRun('06-01', 5))).toEqual([oldId]);
  expect(await readLinkedIds(await addRun('06-01', 5, null, inEvening))).toEqual([newId]);

  await equipment.reinstateEquipment(oldId);
  expect(await equipment.getDefaultEquipmentIds({ sport: 'run' })).toEqual([newId]);
});

it('links the past activities that have no other shoes, with undo', async () => {
  const { services, equipment, addItem, addRun, addRide, readUsedKm } =
    await createEquipmentFixture();
  await addRun('04-30', 1);
  await addRun('05-01', 2);
  await addRun('05-02', 4, [await addItem('other')]);
  await addRun('05-03', 8, [await addItem('shoe')]);
  await addRide('05-04', 16);
  const shoeId = await addItem('shoe', { startDate: '2026-05-01' });

  expect(await equipment.getPastActivityTotals(shoeId)).toEqual({
    activityCount: 2,
    distanceM: 6000,
    movingTimeS: 7200,
    replacedIds: [],
  });
  const { undoId } = await equipment.linkPastActivities(shoeId);
  expect(await readUsedKm(shoeId)).toEqual([6]);
  expect((await equipment.getPastActivityTotals(shoeId)).activityCount).toBe(0);
  await services.undo.undoChange(undoId);
  expect(await readUsedKm(shoeId)).toEqual([0]);
});

it('takes past activities from the default that it replaced, but not from other shoes', async () => {
  const { services, equipment, addItem, addRun, readUsedKm } = await createEquipmentFixture();
  const oldId = await addItem('shoe', { defaultFor: ['run:outdoor'] });
  const racingShoeId = await addItem('shoe');
  await addRun('04-30', 1);
  await addRun('05-01', 2);
  await addRun('05-02', 4, [racingShoeId]);
  const newId = await addItem('shoe', { startDate: '2026-05-01', defaultFor: ['run:outdoor'] });

  expect(await equipment.getPastActivityTotals(newId)).toMatchObject({
    distanceM: 2000,
    replacedIds: [oldId],
  });
  const { undoId } = await equipment.linkPastActivities(newId);
  expect(await readUsedKm(oldId, newId, racingShoeId)).toEqual([1, 2, 4]);
  await services.undo.undoChange(undoId);
  expect(await readUsedKm(oldId, newId, racingShoeId)).toEqual([3, 0, 4]);
});

it('divides the runs between old and new shoes at the time of the replacement', async () => {
  const { services, equipment, addItem, addRun, readUsedKm } = await createEquipmentFixture();
  const oldId = await addItem('shoe', { defaultFor: ['run:outdoor'] });
  for (const distanceKm of [1, 2, 4, 8]) await addRun(`06-0${distanceKm}`, distanceKm);

  const { undoId } = await equipment.replaceEquipment(oldId, { timeMs: getNoonMs('06-01') });
  await services.undo.undoChange(undoId);
  expect(await readUsedKm(oldId)).toEqual([15]);

  const { equipmentId: newId } = await equipment.replaceEquipment(oldId, {
    timeMs: getNoonMs('06-02'),
  });
  expect(await readUsedKm(oldId, newId)).toEqual([3, 12]);
  await equipment.retireEquipment(oldId, getNoonMs('06-05'));
  expect(await readUsedKm(oldId, newId)).toEqual([7, 8]);
  await equipment.retireEquipment(oldId, getNoonMs('06-01'));
  expect(await readUsedKm(oldId, newId)).toEqual([1, 14]);
  expect((await equipment.getEquipment(newId)).startDate).toBe('2026-06-01');
  await expect(equipment.retireEquipment(newId, getNoonMs('05-31'))).rejects.toMatchObject({
    code: 'equipment_time_before_start',
  });
  await equipment.retireEquipment(newId, getNoonMs('06-10'));
  await expect(equipment.retireEquipment(oldId, getNoonMs('06-11'))).rejects.toMatchObject({
    code: 'equipment_time_too_late',
  });
});

it('assigns shoes to a selection in place of other shoes and keeps other items', async () => {
  const { equipment, addItem, addRun, readUsedKm } = await createEquipmentFixture();
  const [oldId, newId, strapId] = [
    await addItem('shoe'),
    await addItem('shoe'),
    await addItem('other'),
  ];
  const activityIds = [await addRun('05-01', 1, [oldId, strapId]), await addRun('05-02', 2)];

  await equipment.assignEquipment({ activityIds, equipmentIds: [newId] });
  expect(await readUsedKm(oldId, newId, strapId)).toEqual([0, 3, 1]);
  await equipment.assignEquipment({ activityIds, equipmentIds: [] });
  expect(await readUsedKm(oldId, newId, strapId)).toEqual([0, 0, 0]);
});

it('lists activities without equipment in a sport that has some, until dismissed', async () => {
  const { equipment, addItem, addRun, addRide } = await createEquipmentFixture();
  const shoeId = await addItem('shoe', { startDate: '2026-05-01' });
  await addRun('04-30', 5);
  await addRun('05-01', 5, [shoeId]);
  await addRide('05-02', 5);
  const runId = await addRun('05-03', 5);
  expect(await equipment.listMissingEquipment()).toMatchObject([{ id: runId }]);

  await equipment.dismissMissingEquipment('run');
  expect(await equipment.countMissingEquipment()).toBe(0);
  await addRun('10-07', 5);
  expect(await equipment.countMissingEquipment()).toBe(1);
});

it.each([0, 1])('keeps only the shoes chosen for copy %i when two copies merge', async index => {
  const { services, activities, addItem, addRun, readLinkedIds } = await createEquipmentFixture();
  await addItem('shoe', { defaultFor: ['run:outdoor'] });
  const strapId = await addItem('other', { defaultFor: ['run:outdoor'] });
  const racingShoeId = await addItem('shoe');
  const copyIds = [await addRun('06-01', 10), await addRun('06-01', 10.5)].sort();
  await activities.updateActivity(copyIds[index], { equipmentIds: [racingShoeId, strapId] });

  const { activityId } = await services.attention.mergeActivities(...copyIds);
  expect(await readLinkedIds(activityId)).toEqual([racingShoeId, strapId].sort());
});

it('adds no second pair of shoes from an imported duplicate', async () => {
  const { addItem, addRun, readUsedKm } = await createEquipmentFixture();
  const dailyId = await addItem('shoe', { defaultFor: ['run:outdoor'] });
  const archivedId = await addItem('shoe');
  await addRun('06-01', 10, null, { source: 'health', sourceId: 'health:1' });
  await addRun('06-01', 10, [archivedId], { source: 'file', sourceId: 'strava:1' });
  expect(await readUsedKm(dailyId, archivedId)).toEqual([10, 0]);
});
