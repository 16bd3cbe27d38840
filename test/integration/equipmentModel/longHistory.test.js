// A long history is read from `equipment_buckets`. Each result is compared with a sum over the rides.
import { USAGE_BUCKET_MS } from '@lapwing/shared/equipment/usageRanges.js';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createFakeSyncNetwork } from '../../fakes/createFakeSyncNetwork.js';
import { createBackupHarness } from '../../support/backup/createBackupHarness.js';
import { buildDraft } from '../../support/buildDraft.js';
import { createDesktop, pairDevices, syncPhone } from '../../support/sync/syncDevices.js';
import { measureUsage } from './equipmentModel.js';

const RUN_COUNT = Math.ceil(Number(process.env.EQUIPMENT_MODEL_SEED_COUNT ?? 4) / 2);
const FIRST_BUCKET_MS = 1440 * USAGE_BUCKET_MS;

// Many rides and moves fall on, or a millisecond beside, a bucket boundary or each other.
const timeMsArbitrary = fc
  .tuple(fc.integer({ min: 1, max: 80 }), fc.integer({ min: -1, max: 1 }))
  .map(([step, offsetMs]) => FIRST_BUCKET_MS + (step * USAGE_BUCKET_MS) / 4 + offsetMs);
const rideArbitrary = fc.record({
  startTimeMs: timeMsArbitrary,
  distanceM: fc.integer({ min: 1000, max: 60_000 }),
  isIndoor: fc.boolean(),
});
const scenarioArbitrary = fc.record({
  rides: fc.array(rideArbitrary, { minLength: 500, maxLength: 500 }),
  edits: fc.array(rideArbitrary, { minLength: 5 }),
  moveTimesMs: fc.uniqueArray(timeMsArbitrary, { minLength: 2, maxLength: 4 }),
  limitKm: fc.integer({ min: 100, max: 8000 }),
});

async function seedEquipment({ activities, equipment }, { rides, moveTimesMs, limitKm }) {
  const items = [];
  for (const type of ['bike', 'bike', 'chain', 'wheelset', 'wheelset', 'tyre'])
    items.push(
      await equipment.createEquipment({ name: type, type, startDate: '2025-01-01', limitKm }),
    );
  const [road, gravel, chain, wheelset, spareSet, tyre] = items.map(({ id }) => id);
  const moves = [
    { timeMs: FIRST_BUCKET_MS, placements: [{ partId: tyre, parentId: wheelset }] },
    ...[FIRST_BUCKET_MS, ...moveTimesMs].sort().map((timeMs, index) => ({
      timeMs,
      placements: [chain, wheelset].map(partId => ({
        partId,
        parentId: [road, gravel][index % 2],
      })),
    })),
  ];
  for (const move of moves) await equipment.moveParts(move);
  const linkLists = [
    [road],
    [road, chain],
    [road, chain, spareSet],
    [gravel],
    [road, wheelset],
    [road],
  ];
  const drafts = rides.map((ride, index) =>
    buildDraft({
      source: 'manual',
      sport: 'ride',
      equipmentIds: linkLists[index % linkLists.length],
      ...ride,
    }),
  );
  const results = await activities.saveDrafts(drafts);
  return { items, moves, activities: results.map(({ activity }) => activity) };
}

function findCrossingTimeMs(model, sumActivities, item, fraction) {
  const totalKm = sumActivities(item).km;
  const hasReached = timeMs =>
    totalKm - sumActivities(item, timeMs + 1).km > item.limitKm * fraction - 1e-6;
  return [...new Set(model.activities.map(ride => ride.startTimeMs))].sort().find(hasReached);
}

async function expectModelUsage({ equipment }, model) {
  const sumActivities = measureUsage(model);
  const summaries = await equipment.listEquipment();
  for (const item of model.items) {
    const { km, hours, count } = sumActivities(item);
    const getKmBefore = timeMs => km - sumActivities(item, timeMs).km;
    expect(summaries.find(({ id }) => id === item.id)).toMatchObject({
      usedKm: expect.closeTo(km, 4),
      usedH: expect.closeTo(hours, 6),
      activityCount: count,
      limitReachedAtMs: findCrossingTimeMs(model, sumActivities, item, 1) ?? null,
    });

    const { history, usageSeries } = await equipment.getEquipment(item.id);
    const warning = history.find(({ kind }) => kind === 'warning');
    expect(warning?.timeMs).toBe(findCrossingTimeMs(model, sumActivities, item, 0.9));
    for (const { timeMs, usedKm } of history.filter(event => event.moveId)) {
      expect(usedKm).toBeCloseTo(getKmBefore(timeMs), 4);
    }
    const lastKmByTimeMs = new Map(usageSeries.map(point => [point.timeMs, point.usedKm]));
    for (const [timeMs, usedKm] of lastKmByTimeMs) {
      expect(usedKm).toBeCloseTo(getKmBefore(timeMs + 1), 4);
    }
  }
}

async function runScenario(scenario) {
  const network = createFakeSyncNetwork();
  const phone = await createBackupHarness({ syncTransport: network.createPhoneTransport() });
  const desktop = await createDesktop(network);
  const { activities, attention, backup, undo } = phone.services;
  const model = await seedEquipment(phone.services, scenario);
  await pairDevices(phone, desktop);

  for (const [index, changes] of scenario.edits.entries()) {
    const { id, equipmentIds } = model.activities[index];
    model.activities[index] = await activities.updateActivity(id, { ...changes, equipmentIds });
  }
  const deleteRides = rides => activities.deleteActivities(rides.map(ride => ride.id));
  await deleteRides(model.activities.splice(20, 20));
  await undo.undoChange((await deleteRides(model.activities.slice(0, 20))).undoId);
  const pair = model.activities
    .map(({ startTimeMs }) => model.activities.filter(ride => ride.startTimeMs === startTimeMs))
    .find(rides => rides.length > 1)
    .slice(0, 2);
  const { activityId } = await attention.mergeActivities(pair[0].id, pair[1].id);
  model.activities = [
    ...model.activities.filter(ride => !pair.includes(ride)),
    await activities.getActivity(activityId),
  ];
  await expectModelUsage(phone.services, model);

  await syncPhone(phone);
  await expectModelUsage(desktop.services, model);

  const bytes = await phone.exportBytes();
  await backup.deleteAllData();
  await phone.restoreBytes(bytes);
  await expectModelUsage(phone.services, model);
}

it('gives the usage, crossings and chart of a long history after edits, a merge, sync and restore', () =>
  fc.assert(fc.asyncProperty(scenarioArbitrary, runScenario), {
    numRuns: RUN_COUNT,
    endOnFailure: true,
  }));
