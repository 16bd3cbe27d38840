import { createEquipmentFixture, getNoonMs } from '@lapwing/test/support/createEquipmentFixture.js';
import { expect, it } from 'vitest';

const POWER_METER = { id: 'power:168', kind: 'power', name: 'Garmin Vector 2 168' };
const TRAIL = { subSport: 'trail' };

it('links the item with the most specific rule, then the one that started later', async () => {
  const { addItem, addRun, addRide, readLinkedIds } = await createEquipmentFixture();
  const addShoes = (startDate, ...rules) => addItem('shoe', { startDate, rules });
  const dailyId = await addShoes('2026-04-01', { sport: 'run', isIndoor: false });
  const trailId = await addShoes('2026-02-01', { sport: 'run', ...TRAIL });
  const mudId = await addShoes('2026-03-01', { tag: 'Muddy' });
  const raceId = await addShoes('2026-01-01', { ...TRAIL, deviceName: 'Coros' });
  const bikeId = await addItem('bike', { rules: [{ sensor: POWER_METER }] });

  const cases = [
    [addRun, {}, [dailyId]],
    [addRun, TRAIL, [trailId]],
    [addRun, { ...TRAIL, tags: ['muddy'] }, [mudId]],
    [addRun, { ...TRAIL, tags: ['muddy'], deviceName: 'Coros' }, [raceId]],
    [addRide, { tags: ['muddy'] }, []],
    [addRide, { sensors: [POWER_METER] }, [bikeId]],
  ];
  for (const [addActivity, fields, expectedIds] of cases)
    expect(await readLinkedIds(await addActivity('06-01', 5, null, fields))).toEqual(expectedIds);
});

it('follows an edit and a further source, but never overrules the user', async () => {
  const { activities, addItem, addRun, addRide, readUsedKm } = await createEquipmentFixture();
  const dailyId = await addItem('shoe', { defaultFor: ['run:outdoor'] });
  const trailId = await addItem('shoe', { rules: [TRAIL] });
  const runIds = [
    await addRun('06-01', 1),
    await addRun('06-02', 2, [dailyId]),
    await addRun('06-03', 4, []),
  ];
  for (const runId of runIds) await activities.updateActivity(runId, TRAIL);
  expect(await readUsedKm(dailyId, trailId)).toEqual([2, 1]);

  const roadId = await addItem('bike', { defaultFor: ['ride:outdoor'] });
  const raceId = await addItem('bike', { rules: [{ sensor: POWER_METER }] });
  await addRide('06-04', 30, null, { source: 'health', sourceId: 'health:1' });
  await addRide('06-04', 30, null, {
    source: 'file',
    sourceId: 'garmin:1',
    sensors: [POWER_METER],
  });
  expect(await readUsedKm(roadId, raceId)).toEqual([0, 30]);
});

it('serves late activities from before each handover', async () => {
  const { clock, equipment, addItem, addRun, readUsedKm } = await createEquipmentFixture();
  const firstId = await addItem('shoe', { rules: [{ sport: 'run' }] });
  const secondId = await addItem('shoe', { startDate: '2026-02-01' });
  for (const [id, monthDay] of [
    [secondId, '10-10'],
    [firstId, '10-20'],
  ]) {
    clock.setTimeMs(getNoonMs(monthDay));
    await equipment.updateEquipment(id, { defaultFor: ['run:outdoor'] });
  }
  await addRun('10-05', 1);
  await addRun('10-15', 2);
  await addRun('10-25', 4);
  expect(await readUsedKm(firstId, secondId)).toEqual([5, 2]);
  expect((await equipment.getEquipment(secondId)).defaultFor).toEqual([]);

  const nextId = await addItem('shoe', { startDate: '2026-11-01', defaultFor: ['run:outdoor'] });
  await equipment.updateEquipment(nextId, { startDate: '2026-11-10' });
  await addRun('11-05', 8);
  expect(await readUsedKm(firstId, nextId)).toEqual([13, 0]);
});

it('counts the past matches of rules, and keeps offering those that it may take', async () => {
  const { services, equipment, addItem, addRun, readUsedKm } = await createEquipmentFixture();
  await addRun('06-01', 1, null, TRAIL);
  await addRun('06-02', 2, null, { ...TRAIL, tags: ['muddy'], deviceName: 'Coros' });
  await addRun('06-03', 4);
  const dailyId = await addItem('shoe', { rules: [{ sport: 'run' }] });
  const trailId = await addItem('shoe');
  await equipment.linkPastActivities(dailyId);
  await addRun('06-04', 8, [dailyId], TRAIL);
  await addRun('06-05', 16, [trailId], TRAIL);

  const rules = [TRAIL, { tag: 'muddy' }];
  expect(await equipment.previewRules(trailId, rules)).toMatchObject({
    ruleCounts: [4, 1],
    matchCount: 4,
    linkedCount: 1,
    linkable: { distanceM: 3000 },
  });
  expect(await equipment.listRuleChoices(trailId)).toEqual({
    tag: [{ value: 'muddy', count: 1 }],
    deviceName: [{ value: 'Coros', count: 1 }],
    sensor: [],
  });
  const { undoId } = await equipment.setRules(trailId, { rules, linksPast: true });
  expect(await readUsedKm(dailyId, trailId)).toEqual([12, 19]);
  await services.undo.undoChange(undoId);
  await equipment.setRules(trailId, { rules });
  expect(await equipment.getPastActivityTotals(trailId)).toMatchObject({
    activityCount: 2,
    replacedIds: [dailyId],
  });
  await expect(equipment.setRules(trailId, { rules: [{}] })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});
