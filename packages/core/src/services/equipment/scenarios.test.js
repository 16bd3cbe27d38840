import { getUnit } from '@lapwing/shared/calc/units.js';
import { pickItemFields } from '@lapwing/shared/equipment/equipmentSchemas.js';
import { createEquipmentFixture, getNoonMs } from '@lapwing/test/support/createEquipmentFixture.js';
import { expect, it } from 'vitest';

it('a retired part stops counting and stays on its old rides', async () => {
  const { activities, equipment, addItem, addRide, readUsedKm, readLinkedIds, takeNoticeKinds } =
    await createEquipmentFixture();
  const bikeId = await addItem('bike', { initialKm: 4900 });
  const chainId = await addItem('chain', { bikeId, initialKm: 2800, limitKm: 3000 });
  const oldRideId = await addRide('09-01', 100, [bikeId, chainId]);
  expect(await takeNoticeKinds()).toEqual(['warning']);

  await equipment.retireEquipment(chainId, getNoonMs('09-02'));
  await addRide('09-03', 150, [bikeId]);
  await activities.updateActivity(oldRideId, { title: 'Coast loop' });

  expect(await readUsedKm(bikeId, chainId)).toEqual([5150, 2900]);
  expect(await takeNoticeKinds()).toEqual([]);
  expect(await readLinkedIds(oldRideId)).toContain(chainId);
});

it('a link from before the start date counts until it is removed', async () => {
  const { activities, equipment, addItem, addRun, readUsedKm } = await createEquipmentFixture();
  const shoeId = await addItem('shoe', { startDate: '2026-05-01' });
  const runId = await addRun('05-03', 8, [shoeId]);
  await addRun('05-12', 10, [shoeId]);

  await equipment.updateEquipment(shoeId, { startDate: '2026-05-08' });
  expect(await readUsedKm(shoeId)).toEqual([18]);
  await activities.updateActivity(runId, { equipmentIds: [] });
  expect(await readUsedKm(shoeId)).toEqual([10]);
});

it('relinking, deleting and undoing update both items', async () => {
  const { services, activities, equipment, addItem, addRun, readUsedKm } =
    await createEquipmentFixture();
  const wornId = await addItem('shoe', { initialKm: 443, limitKm: 500 });
  const otherId = await addItem('shoe', { initialKm: 100 });
  const runId = await addRun('06-01', 12, [wornId]);
  expect((await equipment.getEquipment(wornId)).status).toBe('warning');

  await activities.updateActivity(runId, { equipmentIds: [otherId] });
  expect(await readUsedKm(wornId, otherId)).toEqual([443, 112]);
  expect((await equipment.getEquipment(wornId)).status).toBe('fine');

  const { undoId } = await activities.deleteActivities([runId]);
  expect(await readUsedKm(otherId)).toEqual([100]);
  await services.undo.undoChange(undoId);
  expect(await readUsedKm(otherId)).toEqual([112]);
});

it('a part follows its bikes, also for a ride that is imported later', async () => {
  const { services, addItem, addRide, moveParts, readUsedKm } = await createEquipmentFixture();
  const firstBikeId = await addItem('bike');
  const secondBikeId = await addItem('bike');
  const tyreId = await addItem('tyre', { bikeId: firstBikeId, startDate: '2026-03-01' });
  await moveParts('03-31', { [tyreId]: null });
  await moveParts('05-01', { [tyreId]: secondBikeId });
  const distancesKm = { '03-10': [400, 50], '04-10': [300, 60], '05-10': [200, 250] };
  for (const [monthDay, [firstKm, secondKm]] of Object.entries(distancesKm)) {
    await addRide(monthDay, firstKm, [firstBikeId], { durationS: 50_000 });
    await addRide(monthDay, secondKm, [secondBikeId], { durationS: 50_000 });
  }
  expect(await readUsedKm(tyreId, firstBikeId, secondBikeId)).toEqual([650, 900, 360]);

  await addRide('03-15', 30, [firstBikeId], { source: 'file' });
  expect(await readUsedKm(tyreId, firstBikeId, secondBikeId)).toEqual([680, 930, 360]);
  const { rows } = await services.list.getPage({ filter: { equipmentIds: [tyreId] } });
  expect(rows.map(row => row.distanceM / 1000)).toEqual([250, 30, 400]);
});

it('earlier use counts toward the limit and survives a restart', async () => {
  const { activities, equipment, addItem, addRun, restartServices } =
    await createEquipmentFixture();
  const shoeId = await addItem('shoe', { initialKm: 520, limitKm: 600 });
  const runId = await addRun('06-01', 20, [shoeId]);
  expect(await equipment.getEquipment(shoeId)).toMatchObject({ usedKm: 540, status: 'warning' });

  await activities.deleteActivities([runId]);
  const restarted = await restartServices();
  expect(await restarted.equipment.getEquipment(shoeId)).toMatchObject({
    usedKm: 520,
    status: 'fine',
  });
});

it.each([
  ['metric', 300],
  ['imperial', 482.8032],
])(
  'warns at exactly 90%% and 100%% of a limit in %s units',
  async (unitSystem, expectedLimitKm) => {
    const { equipment, addItem, addRun, takeNoticeKinds } = await createEquipmentFixture();
    const toKm = getUnit('usageDistance', unitSystem).toStored;
    const shoeId = await addItem('shoe', { limitKm: toKm(300), initialKm: toKm(265) });

    const results = [];
    for (const distance of [4, 1, 29, 1]) {
      await addRun('06-01', toKm(distance), [shoeId]);
      const { status, wear } = await equipment.getEquipment(shoeId);
      results.push([status, wear.percent, await takeNoticeKinds()]);
    }
    expect(results).toEqual([
      ['fine', 89, []],
      ['warning', 90, ['warning']],
      ['warning', 99, []],
      ['replace', 100, ['replace']],
    ]);
    const unchangedFields = pickItemFields(await equipment.getEquipment(shoeId));
    expect((await equipment.updateEquipment(shoeId, unchangedFields)).limitKm).toBe(
      expectedLimitKm,
    );
  },
);

it('a default attaches to its sport from every source, between its start and retirement', async () => {
  const { equipment, addItem, addRun, addRide, readUsedKm, readLinkedIds } =
    await createEquipmentFixture();
  const shoeId = await addItem('shoe', { startDate: '2026-06-01', defaultFor: ['run:outdoor'] });
  await addRun('06-02', 5, null, { source: 'recorded' });
  await addRun('06-03', 8, null, { source: 'health' });
  await addRide('06-04', 30, null, { source: 'file' });
  await addRun('05-20', 10, null, { source: 'file' });
  expect(await readUsedKm(shoeId)).toEqual([13]);

  await equipment.retireEquipment(shoeId, getNoonMs('07-01'));
  expect(await readLinkedIds(await addRun('07-02', 5))).toEqual([]);
  expect(await readLinkedIds(await addRun('07-01', 5))).toEqual([shoeId]);
});
