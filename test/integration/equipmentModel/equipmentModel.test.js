import { EQUIPMENT_TABLES } from '@lapwing/core/repositories/equipment/tables.js';
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { randomInt, randomLcg } from 'd3-random';
import { groupBy, sortBy } from 'es-toolkit/array';
import { mapValues, pick } from 'es-toolkit/object';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createPairedDevices, syncPhone } from '../../support/sync/syncDevices.js';
import { ACTIVITY_OPERATIONS, addActivity } from './activityOperations.js';
import {
  computeItemState,
  createModel,
  findItem,
  listLiveItems,
  measureUsage,
  replayMoves,
  SLOT_TYPES,
  takeExpectedNotices,
} from './equipmentModel.js';
import {
  ACTIVE_ITEM_OPERATIONS,
  correctMoveTime,
  createItem,
  RETIRED_ITEM_OPERATIONS,
  swapWheelset,
} from './itemOperations.js';

const SEED_COUNT = Number(process.env.EQUIPMENT_MODEL_SEED_COUNT ?? 4);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);
const STEP_COUNT = 120;
const APART_ROUND_COUNT = 6;
const FIRST_TYPES = ['shoe', 'bike', 'wheelset', 'wheel', 'chain', 'cassette', 'tyre'];

const bindToRandomRecord = (operations, listRecords) =>
  mapValues(operations, operation => world => {
    const record = world.random.pick(listRecords(world.model));
    return record ? operation(world, record) : null;
  });
const listItems = isRetired => model =>
  listLiveItems(model).filter(item => (item.retiredAtMs !== null) === isRetired);

const EQUIPMENT_OPERATIONS = {
  createItem,
  swapWheelset,
  correctMoveTime,
  ...bindToRandomRecord(ACTIVE_ITEM_OPERATIONS, listItems(false)),
  ...bindToRandomRecord(RETIRED_ITEM_OPERATIONS, listItems(true)),
};
const OPERATIONS = {
  addActivity,
  ...bindToRandomRecord(ACTIVITY_OPERATIONS, model => model.activities),
  ...EQUIPMENT_OPERATIONS,
};
const EXTRA_WEIGHTS = {
  addActivity: 5,
  movePart: 3,
  addRule: 2,
  correctRetirement: 2,
  replaceItem: 1,
};
const listWeightedNames = operations =>
  Object.keys(operations).flatMap(name => Array(1 + (EXTRA_WEIGHTS[name] ?? 0)).fill(name));

function createRandom(seed) {
  const createIndexGenerator = randomInt.source(randomLcg(seed));
  const pickValue = values => values[createIndexGenerator(values.length)()];
  const sample = (values, maxCount) =>
    values.length === 0
      ? []
      : [...new Set(Array.from({ length: maxCount }, () => pickValue(values)))];
  return { pick: pickValue, sample };
}

// Ids break ties between rules, so they must follow the seed too.
function seedUuids(seed) {
  const drawDigit = randomInt.source(randomLcg(seed))(16);
  const createUuid = () =>
    'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => drawDigit().toString(16));
  const spy = vi.spyOn(crypto, 'randomUUID').mockImplementation(createUuid);
  onTestFinished(() => spy.mockRestore());
}

async function createWorld(seed) {
  seedUuids(seed);
  const { phone, desktop } = await createPairedDevices();
  const world = { ...phone, model: createModel(), random: createRandom(seed), stepNames: [] };
  for (const type of FIRST_TYPES.flatMap(name => [name, name])) await createItem(world, type);
  const [shoe, , bike] = world.model.items;
  await ACTIVE_ITEM_OPERATIONS.addRule(world, shoe, { sport: 'run' });
  await ACTIVE_ITEM_OPERATIONS.addRule(world, bike, { sport: 'ride' });
  // A device passes links on when it learns of a retirement, and the second sync carries those.
  async function syncDevices() {
    await syncPhone(phone);
    await syncPhone(phone);
  }
  const advanceDay = () =>
    [phone, desktop].forEach(({ clock }) => clock.advanceTime(MILLISECONDS_PER_DAY));
  return { world, desktop, syncDevices, advanceDay };
}

/** Resolves null if the operation had nothing to act on, or its date was refused. */
async function runRandomOperation(world, operations) {
  const name = world.random.pick(listWeightedNames(operations));
  try {
    const result = await operations[name](world);
    if (result) world.stepNames.push(name);
    return result;
  } catch (error) {
    if (/^equipment_(time|start)_/.test(error.code)) return null;
    throw error;
  }
}

async function readLinks(database) {
  const sql = 'SELECT * FROM activity_equipment WHERE equipmentId IN (SELECT id FROM equipment)';
  const linksByActivityId = groupBy(await database.queryRows(sql, []), link => link.activityId);
  return activityId => (linksByActivityId[activityId] ?? []).map(link => link.equipmentId).sort();
}

async function expectModelState({
  services: { equipment, list },
  database,
  model,
  random,
  stepNames,
}) {
  const context = `after ${stepNames.length} steps, last ${stepNames.slice(-3)}`;
  const getLinkedIds = await readLinks(database);
  const linkLists = model.activities.map(({ id }) => getLinkedIds(id));
  expect(linkLists, context).toEqual(
    model.activities.map(({ equipmentIds }) => [...equipmentIds].sort()),
  );
  const hasSecondItem = ids =>
    SLOT_TYPES.some(type => ids.filter(id => findItem(model, id).type === type).length > 1);
  expect(linkLists.filter(hasSecondItem), context).toEqual([]);

  const items = sortBy(await equipment.listEquipment(), ['id']);
  const sumActivities = measureUsage(model);
  const listChain = replayMoves(model, Number.MAX_VALUE);
  const expectedItems = sortBy(listLiveItems(model), ['id']).map(item => {
    const { usedKm, usedH, ...state } = computeItemState(sumActivities, item);
    const holderIds = listChain(item)
      .slice(1)
      .filter(holder => !holder.isDeleted)
      .map(({ id }) => id);
    return {
      ...state,
      type: item.type,
      holderIds,
      usedKm: expect.closeTo(usedKm, 4),
      usedH: expect.closeTo(usedH, 6),
    };
  });
  expect(items, context).toMatchObject(expectedItems);
  const singleKeys = items
    .filter(({ type, bikeId }) => bikeId && ['chain', 'cassette', 'wheelset'].includes(type))
    .map(({ type, bikeId }) => type + bikeId);
  expect(singleKeys, context).toEqual([...new Set(singleKeys)]);

  // The totals are read from the buckets, the chart from the ledger, and the filter from the spans.
  const { id, usedKm, activityCount } = random.pick(items);
  expect((await equipment.getEquipment(id)).usageSeries.at(-1).usedKm, context).toBeCloseTo(
    usedKm,
    4,
  );
  expect((await list.getPage({ filter: { equipmentIds: [id] } })).rows, context).toHaveLength(
    activityCount,
  );
  // A start date follows several corrections, and decides no more than where rules begin.
  for (const item of items) findItem(model, item.id).startDate = item.startDate;
  return sumActivities;
}

it.each(SEEDS)(
  'links and usage equal a calculation from scratch, with one notice for each crossing (seed %i)',
  async seed => {
    const { world, desktop, syncDevices, advanceDay } = await createWorld(seed);
    const { services, model, random, stepNames } = world;
    let noticeCount = 0;
    world.assertMatchesModel = async () => {
      const expectedNotices = takeExpectedNotices(model, await expectModelState(world));
      const notices = await services.equipment.takeWearNotices();
      expect(
        notices.map(({ equipmentId, kind }) => `${equipmentId} ${kind}`).sort(),
        `after ${stepNames.slice(-3)}`,
      ).toEqual(expectedNotices.sort());
      noticeCount += notices.length;
    };

    while (stepNames.length < STEP_COUNT) {
      advanceDay();
      const snapshot = structuredClone(
        pick({ frozenUntilMs: undefined, ...model }, [
          'items',
          'moves',
          'activities',
          'frozenUntilMs',
        ]),
      );
      const result = await runRandomOperation(world, OPERATIONS);
      if (!result) continue;
      await world.assertMatchesModel();
      if (result.undoId && random.pick([true, false, false, false])) {
        await services.undo.undoChange(result.undoId);
        Object.assign(model, snapshot);
        stepNames.push('undo');
        await world.assertMatchesModel();
      }
    }
    expect(noticeCount).toBeGreaterThan(0);
    await syncDevices();
    await expectModelState({ ...world, ...desktop });
  },
);

/** The model of what a device has stored. */
async function readModel({ database, services }) {
  const items = await EQUIPMENT_TABLES.items.readAll(database);
  const mounts = sortBy(await EQUIPMENT_TABLES.mounts.readAll(database), [
    'sequence',
    'moveId',
    'id',
  ]);
  const liveMounts = mounts.filter(({ partId }) => items.some(({ id }) => id === partId));
  const { rows } = await services.list.getPage({});
  const activities = await Promise.all(rows.map(({ id }) => services.activities.getActivity(id)));
  return {
    items: items.map(item => ({ ...structuredClone(item), reminders: [] })),
    moves: Object.values(groupBy(liveMounts, ({ moveId, timeMs }) => `${moveId} ${timeMs}`)).map(
      placements => ({ ...placements[0], placements }),
    ),
    activities: activities.map(activity => ({ ...activity, retiredLinks: {} })),
  };
}

it.each(SEEDS.slice(0, Math.ceil(SEED_COUNT / 2)))(
  'two devices that change equipment apart agree on a valid result (seed %i)',
  async seed => {
    const { world, desktop, syncDevices, advanceDay } = await createWorld(seed);
    const worlds = [world, { ...world, ...desktop }];
    const operations = {
      ...pick(OPERATIONS, ['addActivity', 'swapForOneRide']),
      ...EQUIPMENT_OPERATIONS,
    };
    for (let roundIndex = 0; roundIndex <= APART_ROUND_COUNT; roundIndex++) {
      await syncDevices();
      const model = await readModel(world);
      for (const device of worlds) await expectModelState({ ...device, model });
      for (const device of roundIndex < APART_ROUND_COUNT ? Array(8).fill(worlds).flat() : []) {
        advanceDay();
        await runRandomOperation({ ...device, model: await readModel(device) }, operations);
      }
    }
  },
);
