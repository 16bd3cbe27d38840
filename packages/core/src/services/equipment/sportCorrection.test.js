import { createEquipmentFixture } from '@lapwing/test/support/createEquipmentFixture.js';
import { expect, it } from 'vitest';

async function seedEquipment() {
  const fixture = await createEquipmentFixture();
  return {
    ...fixture,
    shoeId: await fixture.addItem('shoe', { defaultFor: ['run:outdoor'] }),
    bikeId: await fixture.addItem('bike', { defaultFor: ['ride:outdoor', 'ride:indoor'] }),
    trainerId: await fixture.addItem('trainer', { defaultFor: ['ride:indoor'] }),
  };
}

it('moves the distance from the shoes to the bike when a run is corrected to a ride', async () => {
  const { activities, addRun, readUsedKm, shoeId, bikeId } = await seedEquipment();
  await activities.updateActivity(await addRun('06-01', 40), { sport: 'ride' });
  expect(await readUsedKm(shoeId, bikeId)).toEqual([0, 40]);
});

it('does the same for a selection, and undo restores the links', async () => {
  const { services, addRun, addRide, readUsedKm, shoeId, bikeId } = await seedEquipment();
  const activityIds = [await addRun('06-01', 40), await addRide('06-02', 25, [])];
  const { undoId } = await services.list.editActivities(activityIds, { sport: 'ride' });
  expect(await readUsedKm(shoeId, bikeId)).toEqual([0, 40]);
  await services.undo.undoChange(undoId);
  expect(await readUsedKm(shoeId, bikeId)).toEqual([40, 0]);
});

it('keeps the shoes on a run that was a walk, unless walks have their own default', async () => {
  const { activities, addItem, addRun, readUsedKm, shoeId } = await seedEquipment();
  await activities.updateActivity(await addRun('06-01', 5), { sport: 'walk' });
  const bootId = await addItem('shoe', { defaultFor: ['walk:outdoor'] });
  await activities.updateActivity(await addRun('06-02', 3), { sport: 'walk' });
  expect(await readUsedKm(shoeId, bootId)).toEqual([5, 3]);
});

it('links the trainer only while a ride is indoors, and keeps the chosen bike', async () => {
  const { activities, addItem, addRide, readUsedKm, bikeId, trainerId } = await seedEquipment();
  const gravelId = await addItem('bike');
  const rideId = await addRide('06-01', 30, [gravelId]);
  await activities.updateActivity(rideId, { isIndoor: true });
  expect(await readUsedKm(gravelId, bikeId, trainerId)).toEqual([30, 0, 30]);
  await activities.updateActivity(rideId, { isIndoor: false });
  expect(await readUsedKm(gravelId, bikeId, trainerId)).toEqual([30, 0, 0]);
});

it('links exactly the equipmentIds of an edit that also changes the sport', async () => {
  const { activities, addRun, shoeId } = await seedEquipment();
  const changes = { sport: 'row', equipmentIds: [shoeId] };
  expect(await activities.updateActivity(await addRun('06-01', 5), changes)).toMatchObject(changes);
});
