import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { randomInt, randomLcg } from 'd3-random';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createTestServices } from '../../support/createTestServices.js';
import { computeItemState, createModel, takeExpectedNotices } from './equipmentModel.js';
import { OPERATIONS } from './operations.js';

const SEED_COUNT = Number(process.env.EQUIPMENT_MODEL_SEED_COUNT ?? 4);
const STEP_COUNT = 150;
const WEIGHTED_NAMES = [
  ...Object.keys(OPERATIONS),
  'addActivity',
  'addActivity',
  'addActivity',
  'moveParts',
];

function createRandom(seed) {
  const createIndexGenerator = randomInt.source(randomLcg(seed));
  const pick = values => values[createIndexGenerator(values.length)()];
  const sample = (values, maxCount) =>
    values.length === 0 ? [] : [...new Set(Array.from({ length: maxCount }, () => pick(values)))];
  return { pick, sample };
}

// Of two merged activities the one with the lower id survives, so the ids must follow the seed too.
function seedUuids(seed) {
  const drawDigit = randomInt.source(randomLcg(seed))(16);
  const createUuid = () =>
    'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => drawDigit().toString(16));
  const spy = vi.spyOn(crypto, 'randomUUID').mockImplementation(createUuid);
  onTestFinished(() => spy.mockRestore());
}

async function assertMatchesModel({ services: { equipment }, model, random, stepNames }) {
  const context = `after ${stepNames.length} steps, last ${stepNames.slice(-3)}`;
  const items = await equipment.listEquipment();
  expect(items.length, context).toBe(model.items.length);
  for (const item of model.items) {
    const { usedKm, usedH, ...expected } = computeItemState(model, item);
    expect(
      items.find(({ id }) => id === item.id),
      context,
    ).toMatchObject({
      ...expected,
      usedKm: expect.closeTo(usedKm, 4),
      usedH: expect.closeTo(usedH, 6),
    });
  }

  // The chart of a short history is read from the ledger, and the totals from the buckets.
  for (const { id, usedKm } of random.sample(items, 1)) {
    expect((await equipment.getEquipment(id)).usageSeries.at(-1).usedKm, context).toBeCloseTo(
      usedKm,
      4,
    );
  }

  const notices = (await equipment.takeWearNotices()).map(
    ({ equipmentId, kind }) => `${equipmentId} ${kind}`,
  );
  expect(notices.sort(), context).toEqual(takeExpectedNotices(model).sort());
  return notices.length;
}

it.each(Array.from({ length: SEED_COUNT }, (_, index) => index + 1))(
  'usage equals a calculation from scratch, with one notice for each crossing (seed %i)',
  async seed => {
    seedUuids(seed);
    const { services, clock } = await createTestServices();
    const world = {
      services,
      clock,
      model: createModel(),
      random: createRandom(seed),
      stepNames: [],
    };
    let noticeCount = 0;
    world.assertMatchesModel = async () => {
      noticeCount += await assertMatchesModel(world);
    };
    for (const type of ['bike', 'bike', 'chain', 'chain', 'tyre', 'shoe'])
      await OPERATIONS.createItem(world, type);

    while (world.stepNames.length < STEP_COUNT) {
      clock.advanceTime(MILLISECONDS_PER_DAY);
      const { items, activities } = structuredClone(world.model);
      const name = world.random.pick(WEIGHTED_NAMES);
      const result = await OPERATIONS[name](world);
      if (!result) continue;
      world.stepNames.push(name);
      await world.assertMatchesModel();

      if (result.undoId && world.random.pick([true, false, false, false])) {
        await services.undo.undoChange(result.undoId);
        Object.assign(world.model, { items, activities });
        world.stepNames.push('undo');
        await world.assertMatchesModel();
      }
    }
    expect(noticeCount).toBeGreaterThan(0);
  },
);
