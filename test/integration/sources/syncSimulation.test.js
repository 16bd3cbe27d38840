import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { randomLcg } from 'd3-random';
import { beforeEach, expect, it, vi } from 'vitest';
import { createTestServices } from '../../support/createTestServices.js';
import { LibraryModel } from '../../support/sources/libraryModel.js';
import {
  DURATION_S,
  readActivities,
  readSourceIds,
  SERIES_VALUES,
  STEPS,
  syncPhone,
} from '../../support/sources/simulationSteps.js';
import { readLibrary } from '../../support/sync/readLibrary.js';
import { createSimulatedDevices } from '../../support/sync/simulatedDevices.js';

const FIRST_SEED = Number(process.env.LAPWING_SIMULATION_SEED ?? 1);
const RUN_COUNT = Number(process.env.LAPWING_SIMULATION_RUN_COUNT ?? 5);
const STEP_COUNT = 120;
const CLOCK_ERRORS_MS = [MILLISECONDS_PER_DAY + 300, -MILLISECONDS_PER_DAY - 300];
const STEP_WEIGHTS = {
  importFile: 4,
  syncPhone: 5,
  deleteActivity: 2,
  undoChange: 3,
  toggleTag: 2,
};
const WEIGHTED_STEP_NAMES = Object.keys(STEPS).flatMap(name =>
  Array(STEP_WEIGHTS[name] ?? 1).fill(name),
);

beforeEach(() => void vi.useFakeTimers());

async function expectModelledState(device, { shoeIds }, message) {
  const { model, services } = device;
  await services.tasks.waitForJobs();
  model.purgeDueCopies();
  const actual = (await readActivities(device)).map(({ activity, series, copies }) => ({
    copies,
    title: activity.title,
    rpe: activity.rpe,
    equipmentIds: activity.equipmentIds,
    tags: activity.tags,
    notes: activity.notes.split('\n\n').filter(Boolean).sort(),
    durationS: activity.durationS,
    columns: copies.map(copy => series[copy.split(' ')[1]]),
  }));
  const expected = model.listGroups({ isLive: true }).map(group => {
    const { shoeId, endS, ...values } = model.describeGroup(group);
    const durationS = Math.min(endS, DURATION_S);
    const columns = group.map(copy =>
      Array(durationS / 10 + 1).fill(SERIES_VALUES[copy.split(' ')[1]]),
    );
    return { ...values, equipmentIds: shoeId ? [shoeId] : [], durationS, columns };
  });
  expect(actual, message).toEqual(expected);
  const { totalCount } = await services.recentlyDeleted.listActivities();
  expect(totalCount, message).toBe(model.listGroups({ isLive: false }).length);
  expect((await services.athlete.getProfile()).weightKg, message).toBe(
    model.resolveValue(['profile'], 'weightKg'),
  );
  const items = await services.equipment.listEquipment();
  for (const id of shoeIds) {
    const [limitKm, notes] = ['limitKm', 'notes'].map(name => model.resolveValue([id], name));
    const activityCount = expected.filter(({ equipmentIds }) => equipmentIds[0] === id).length;
    expect(
      items.find(item => item.id === id),
      message,
    ).toMatchObject({ limitKm, notes: notes ?? '', activityCount });
  }
}

const seeds = Array.from({ length: RUN_COUNT }, (_, index) => FIRST_SEED + index);

it.each(seeds)(
  'two phones with wrong clocks and a desktop follow the model with seed %i',
  async seed => {
    const random = randomLcg(seed);
    const pickItem = items => items[Math.floor(random() * items.length)];
    const { network, phones, desktop } = await createSimulatedDevices(random, CLOCK_ERRORS_MS);
    const devices = [...phones, desktop];
    for (const device of devices)
      device.model = new LibraryModel(
        (await device.services.sync.getStatus()).device.id,
        device.clock.getTimeMs,
      );
    const shared = {
      shoeIds: [],
      trimCount: 0,
      idsByCopy: await readSourceIds(await createTestServices()),
    };
    for (const name of ['A', 'B'])
      shared.shoeIds.push(
        (await desktop.services.equipment.createEquipment({ name, type: 'shoe' })).id,
      );
    for (const phone of phones) await syncPhone({ phone, desktop });

    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
      const [stepName, device, phone] = [WEIGHTED_STEP_NAMES, devices, phones].map(pickItem);
      for (const { clock } of devices) clock.advanceTime(1000);
      await STEPS[stepName]({ device, phone, desktop, network, shared, stepIndex, pickItem });
      for (const changedDevice of /sync/i.test(stepName) ? [phone, desktop] : [device])
        await expectModelledState(changedDevice, shared, `step ${stepIndex}: ${stepName}`);
    }

    for (const phone of [...phones, ...phones]) {
      await syncPhone({ phone, desktop });
      for (const device of [phone, desktop]) await expectModelledState(device, shared, 'last sync');
    }
    for (const phone of phones)
      expect(await readLibrary(phone)).toEqual(await readLibrary(desktop));
  },
);
