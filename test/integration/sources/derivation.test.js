import { readStoredRecords } from '@lapwing/core/repositories/records.js';
import { readGroupActivities } from '@lapwing/core/repositories/activities.js';
import { measureParts } from '@lapwing/core/services/activities/measureParts.js';
import { deriveActivity, listActivityParts } from '@lapwing/shared/sources/deriveActivity.js';
import { describeSource } from '@lapwing/shared/sources/describeSource.js';
import { groupSources } from '@lapwing/shared/sources/groupSources.js';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { buildTrackDraft } from '../../support/buildDraft.js';
import { createDevicePair, RUN } from '../../support/sources/createDevicePair.js';

const SEED = Number(process.env.LAPWING_SIMULATION_SEED ?? 1);
const RUN_COUNT = Number(process.env.LAPWING_SIMULATION_RUN_COUNT ?? 10);
const START_MS = Date.parse(RUN.startTime);
const REFUSAL_CODES = [
  'activity_not_found',
  'merge_incomplete',
  'empty_trim_range',
  'undo_expired',
  'invalid_input',
];
const DERIVED_TABLE_NAMES = [
  'sources',
  'source_keys',
  'activities',
  'activity_tags',
  'activity_equipment',
  'activity_dismissals',
  'activity_findings',
  'activity_laps',
  'activity_positions',
  'bests',
  'zone_times',
  'equipment_ledger',
  'track_chunks',
  'track_laps',
];

// These values make chains of duplicates, in which the first does not match the last.
const workoutArbitrary = fc.record({
  startTimeMs: fc
    .constantFrom(0, 50, 100, 150, 500, 4000)
    .map(offsetS => START_MS + offsetS * 1000),
  durationS: fc.constantFrom(400, 420, 900),
  distanceM: fc.constantFrom(1200, 1220, 1240, 2000),
  sport: fc.constantFrom('run', 'run', 'walk', 'ride'),
});

const COMMANDS = {
  async saveDraft({ activities }, { workout, pickItem }) {
    const source = pickItem(['file', 'health', 'recorded']);
    const values = pickItem([{}, { hr: 150 }, { hr: 140, powerW: 200 }]);
    const laps = pickItem([[], [{ startS: 0 }, { startS: 200 }]]);
    const sourceId = `${source}:${pickItem([1, 2, 3])}`;
    const draft = buildTrackDraft({
      ...workout,
      source,
      sourceId,
      laps,
      intervalS: 20,
      getPoint: () => values,
    });
    await activities.saveDrafts([draft], { isAutomatic: source === 'health' });
  },
  addManualEntry: ({ list }, { workout }) => list.addManualActivity(workout),
  correctActivity: ({ activities }, { ids, workout, pickItem }) =>
    activities.updateActivity(
      pickItem(ids),
      Object.fromEntries([pickItem(Object.entries(workout))]),
    ),
  editAll: ({ list }, { ids, workout: { sport }, pickItem }) =>
    list.editActivities(ids, pickItem([{ sport }, { addedTags: [sport] }])),
  mergeActivities: ({ attention }, { ids, pickItem }) =>
    attention.mergeActivities(pickItem(ids), pickItem(ids)),
  separateSources: ({ sources }, { ids, pickItem }) => sources.separateSources(pickItem(ids)),
  async chooseSource({ sources }, { ids, pickItem }) {
    const id = pickItem(ids);
    const { name, optionIds = [] } = pickItem((await sources.getSources(id)).choices) ?? {};
    return sources.chooseSource(id, name, pickItem(optionIds));
  },
  trimActivity: ({ repair }, { ids, pickItem }) =>
    repair.trimActivity(pickItem(ids), { startS: 40, endS: 300 }),
  splitActivity: ({ repair }, { ids, pickItem }) => repair.splitActivity(pickItem(ids), 120),
  deleteActivity: ({ activities }, { ids, pickItem }) =>
    activities.deleteActivities([pickItem(ids)]),
  restoreActivity: ({ recentlyDeleted }, { deletedIds, pickItem }) =>
    recentlyDeleted.restoreActivities([pickItem(deletedIds)]),
  purgeActivity: ({ recentlyDeleted }, { deletedIds, pickItem }) =>
    recentlyDeleted.purgeActivities([pickItem(deletedIds)]),
  undoChange: ({ undo }, { undoIds, pickItem }) => undo.undoChange(pickItem(undoIds)),
};

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(COMMANDS), ...Array(4).fill('saveDraft')),
  workout: workoutArbitrary,
  indexes: fc.array(fc.nat(59), { minLength: 4, maxLength: 4 }),
});

async function deriveFromScratch(database) {
  const rows = await database.queryRows("SELECT id FROM records WHERE tableName = 'sources'");
  const storedRecords = await readStoredRecords(
    database,
    'sources',
    rows.map(({ id }) => id),
  );
  const sources = storedRecords.map(({ record }) => describeSource(record));
  const parts = groupSources(sources.filter(({ measurement }) => measurement)).flatMap(
    listActivityParts,
  );
  const activities = [];
  await measureParts(database, parts, (part, { measurement }) =>
    activities.push(deriveActivity(part, measurement)),
  );
  return JSON.parse(JSON.stringify(activities));
}

async function expectDerivedActivities({ database, tasks }) {
  await tasks.waitForJobs();
  const sortById = activities => activities.sort((a, b) => a.id.localeCompare(b.id));
  const groupRows = await database.queryRows('SELECT DISTINCT groupId FROM activity_details');
  const stored = await readGroupActivities(
    database,
    groupRows.map(row => row.groupId),
  );
  const expected = sortById(await deriveFromScratch(database));
  expect(sortById(stored)).toEqual(
    expected.map(activity => ({ ...activity, isStale: false, trainingLoad: expect.any(Number) })),
  );
}

async function readDerivedTables({ database }) {
  const readRows = async name => [
    name,
    (await database.queryRows(`SELECT * FROM ${name}`)).map(row => JSON.stringify(row)).sort(),
  ];
  return Object.fromEntries(await Promise.all(DERIVED_TABLE_NAMES.map(readRows)));
}

async function runSteps(steps) {
  const { phone, desktop, syncDevices } = await createDevicePair();
  await phone.addShoes('Daily', { defaultFor: ['run:outdoor'] });
  const undoIds = [];
  const listIds = async deleted => {
    const sql = 'SELECT id FROM activities WHERE deleted = ? ORDER BY rowid';
    return (await phone.database.queryRows(sql, [deleted])).map(({ id }) => id);
  };
  for (const { name, workout, indexes } of steps) {
    const remainingIndexes = [...indexes];
    const pickItem = items => items[remainingIndexes.pop() % items.length];
    const step = {
      workout,
      pickItem,
      undoIds,
      ids: await listIds(0),
      deletedIds: await listIds(1),
    };
    const result = await COMMANDS[name](phone, step).catch(error => {
      if (!REFUSAL_CODES.includes(error.code)) throw error;
    });
    if (result?.undoId) undoIds.push(result.undoId);
    await expectDerivedActivities(phone);
  }
  // The desktop derives everything from the final records.
  await syncDevices();
  expect(await readDerivedTables(phone)).toEqual(await readDerivedTables(desktop));
}

it('stores the activities that a derivation from scratch gives, after any writes', async () => {
  vi.useFakeTimers();
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 50, size: 'max' });
  await fc.assert(fc.asyncProperty(stepsArbitrary, runSteps), { seed: SEED, numRuns: RUN_COUNT });
});
