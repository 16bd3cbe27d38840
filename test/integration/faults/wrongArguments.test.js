import { expect, it } from 'vitest';
import { createFakeHealthStore } from '../../fakes/createFakeHealthStore.js';
import { createFakeRecordAdapters } from '../../fakes/createFakeRecordAdapters.js';
import { createFakeSyncNetwork } from '../../fakes/createFakeSyncNetwork.js';
import { createSampleHarness } from '../../support/backup/createBackupHarness.js';
import { buildDraft } from '../../support/buildDraft.js';
import { readLibrary } from '../../support/sync/readLibrary.js';

const WRONG_VALUES = [null, -1, 'x', [null], { unknownField: 1 }, { length: 2 ** 32 - 1 }];
// It takes no argument, and empties the library.
const EXCLUDED_METHOD_NAME = 'deleteAllData';

const isClearError = error => error.name === 'LapwingError' && error.code !== 'database_error';

it('every service method refuses or ignores wrong arguments, and changes no record', async () => {
  const harness = await createSampleHarness({
    ...createFakeRecordAdapters().coreAdapters,
    healthStore: createFakeHealthStore(),
    syncTransport: createFakeSyncNetwork().createPhoneTransport(),
  });
  const library = await readLibrary(harness);
  const methods = Object.values(harness.services)
    .flatMap(Object.entries)
    .filter(([methodName]) => methodName !== EXCLUDED_METHOD_NAME);
  const failures = [];
  for (const [methodName, callMethod] of methods) {
    for (const value of WRONG_VALUES) {
      await callMethod(value, value).catch(error => {
        if (!isClearError(error))
          failures.push(`${methodName}(${JSON.stringify(value)}): ${error}`);
      });
    }
  }
  expect(methods.length).toBeGreaterThan(100);
  expect(failures).toEqual([]);
  expect(await readLibrary(harness)).toEqual(library);
});

const buildManualDrafts = length => Array(length).fill(buildDraft({ source: 'manual' }));

it.each([
  [
    'a misspelt profile field',
    'invalid_input',
    ({ athlete }) => athlete.updateProfile({ maxHR: 180 }),
  ],
  [
    'a list in place of an id',
    'invalid_input',
    ({ activities }, id) => activities.getActivity([id]),
  ],
  [
    'a link to unknown equipment',
    'equipment_not_found',
    ({ activities }, id) => activities.updateActivity(id, { equipmentIds: ['unknown'] }),
  ],
  [
    'an invalid draft after many valid ones',
    'invalid_activity',
    ({ activities }) => activities.saveDrafts([...buildManualDrafts(101), { sport: 'run' }]),
  ],
])('refuses %s as %s, and writes nothing', async (_, code, callService) => {
  const harness = await createSampleHarness();
  const library = await readLibrary(harness);
  await expect(callService(harness.services, harness.runId)).rejects.toMatchObject({ code });
  expect(await readLibrary(harness)).toEqual(library);
});

it('a deletion neither counts nor restores activities that were already gone', async () => {
  const { services, runId, trainerRideId } = await createSampleHarness();
  await services.activities.deleteActivities([runId]);
  const { undoId, deletedCount } = await services.activities.deleteActivities([
    runId,
    trainerRideId,
    'unknown',
  ]);
  await services.undo.undoChange(undoId);
  expect(deletedCount).toBe(1);
  expect((await services.list.getPage()).rows).toMatchObject([
    { sport: 'swim' },
    { sport: 'ride' },
  ]);
});
