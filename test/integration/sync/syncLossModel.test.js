import { listIds } from '@lapwing/shared/collections.js';
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { randomLcg } from 'd3-random';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { COMMANDS, createModel, listExpectedSeries } from '../../support/sync/lossModel.js';
import { readLibrary } from '../../support/sync/readLibrary.js';
import { createSimulatedDevices, syncUntilStable } from '../../support/sync/simulatedDevices.js';

const RUN_COUNT = Number(process.env.LAPWING_SIMULATION_RUN_COUNT ?? 20);
const SEED = Number(process.env.LAPWING_SIMULATION_SEED ?? 1);
const STEP_DURATION_MS = 2000;
const FREQUENT_COMMAND_NAMES = [
  'importFile',
  'importFile',
  'undoImport',
  'syncPhone',
  'dropConnection',
];
const EXPECTED_ERROR_CODES = ['undo_expired', 'import_undo_expired'];

const scenarioArbitrary = fc.record({
  idSeed: fc.noShrink(fc.nat()),
  clockErrorsMs: fc.array(fc.constantFrom(0, MILLISECONDS_PER_DAY, -MILLISECONDS_PER_DAY), {
    minLength: 1,
    maxLength: 2,
  }),
  // Each is `[commandName, deviceIndex, itemIndex]`.
  commands: fc.array(
    fc.tuple(
      fc.constantFrom(...Object.keys(COMMANDS), ...FREQUENT_COMMAND_NAMES),
      fc.nat(5),
      fc.nat(5),
    ),
    { maxLength: 24, size: 'max' },
  ),
});

async function runCommands({ network, phones, desktop }, commands) {
  const devices = [desktop, ...phones];
  const model = createModel();
  for (const [stepIndex, [commandName, deviceIndex, itemIndex]] of commands.entries()) {
    await COMMANDS[commandName]({
      device: devices[deviceIndex % devices.length],
      phone: phones[deviceIndex % phones.length],
      pickItem: items => items[itemIndex % items.length],
      network,
      model,
      stepIndex,
    }).catch(error => {
      if (!EXPECTED_ERROR_CODES.includes(error.code)) throw error;
    });
    devices.forEach(({ clock }) => clock.advanceTime(STEP_DURATION_MS));
    await vi.advanceTimersByTimeAsync(0);
  }
  return model;
}

async function expectNoLoss({ phones, desktop }, model) {
  const library = await readLibrary(desktop);
  for (const phone of phones) expect(await readLibrary(phone)).toEqual(library);

  const seriesNames = [];
  for (const { id } of library.activities) {
    seriesNames.push(...Object.keys(await desktop.services.activities.getSeries(id)));
  }
  expect(seriesNames).toEqual(expect.arrayContaining(listExpectedSeries(model)));

  const sourceIds = library.activities.flatMap(activity => activity.sourceIds);
  expect(sourceIds, 'a source in two activities').toEqual([...new Set(sourceIds)]);

  const equipmentIds = listIds(await desktop.services.equipment.listEquipment());
  const linkedIds = library.activities.flatMap(activity => activity.equipmentIds);
  expect(equipmentIds).toEqual(expect.arrayContaining([...model.equipmentIds, ...linkedIds]));
  await Promise.all(equipmentIds.map(id => desktop.services.equipment.getEquipment(id)));
}

async function checkScenario({ idSeed, clockErrorsMs, commands }) {
  const devices = await createSimulatedDevices(randomLcg(idSeed), clockErrorsMs);
  try {
    const model = await runCommands(devices, commands);
    await syncUntilStable(devices);
    await expectNoLoss(devices, model);
  } finally {
    for (const { services } of [...devices.phones, devices.desktop]) await services.close();
  }
}

it('two or three devices converge, and lose nothing that the user did not delete', async () => {
  vi.useFakeTimers();
  const parameters = { numRuns: RUN_COUNT, seed: SEED, unbiased: true };
  await fc.assert(fc.asyncProperty(scenarioArbitrary, checkScenario), parameters);
});
