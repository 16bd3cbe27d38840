import { RANGE_FIELDS, SORT_FIELDS } from '@lapwing/shared/list/listQuery.js';
import { createTestServices } from '@lapwing/test/support/createTestServices.js';
import { filterActivities, sortActivities } from '@lapwing/test/support/listReference.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const SEED = 20_261_006;
const EQUIPMENT_NAMES = ['Pégase 40', 'Café racer'];
const TEXTS = [
  'Café ride',
  'cafe RIDE',
  'Åsa',
  'zebra',
  '100% "hard"',
  "o'clock_run",
  'Бег',
  '東京 run',
  '007',
  '7',
];
const PLACES = ['Annecy, France', 'Évian, France', 'Bath, United Kingdom', 'Gym'];
const TAGS = ['race', 'Race', 'long', 'race day', '%'];
const VALUES = {
  distanceM: [0, 996, 5000, 5000.01, 21_097.5],
  durationS: [1799, 1800, 3600],
  ascentM: [0, 0.1, 250.3],
  avgHr: [98, 142, 150],
};

const oneOf = values => fc.constantFrom(...values);
const someOf = values => fc.subarray(values, { maxLength: 2 });

// Few distinct values, and times around a month's end in several zones, so that most rows tie.
const draftArbitrary = fc.record({
  source: oneOf(['manual', 'manual', 'manual', 'file']),
  sport: oneOf(['run', 'ride', 'swim']),
  subSport: oneOf([null, 'trail', 'virtual', 'pool']),
  isIndoor: fc.boolean(),
  startTimeMs: fc.nat(8).map(step => Date.parse('2026-03-31T00:00Z') + step * 6 * 3_600_000),
  utcOffsetS: oneOf([-21_600, 0, 32_400]),
  title: oneOf([null, ...TEXTS]),
  notes: oneOf([null, ...TEXTS]),
  place: oneOf([null, ...PLACES]),
  tags: someOf(TAGS),
  equipmentIds: someOf(EQUIPMENT_NAMES),
  deviceTotals: fc.record({
    distanceM: oneOf(VALUES.distanceM),
    durationS: oneOf(VALUES.durationS),
    ascentM: oneOf([null, ...VALUES.ascentM]),
    avgHr: oneOf([null, ...VALUES.avgHr]),
    avgPowerW: oneOf([null, 200, 201]),
  }),
});

const buildRangeArbitrary = values =>
  fc
    .record({ min: oneOf([null, ...values]), max: oneOf([null, ...values]) })
    .filter(({ min, max }) => max === null || min <= max);
const dateArbitrary = oneOf([null, '2026-03-31', '2026-04-01']);

const filterArbitrary = fc
  .array(
    fc.oneof(
      ...[
        {
          search: oneOf([
            'CAFÉ',
            'ride caf',
            '%',
            '_',
            "'",
            '"',
            'бег',
            '京',
            'pegase',
            'race',
            'france asa',
            '7',
          ]),
        },
        {
          sports: someOf(['run', 'ride', 'swim']),
          subSports: someOf(['trail', 'virtual', 'pool']),
        },
        { period: fc.constant('custom'), fromDate: dateArbitrary, toDate: dateArbitrary },
        { places: someOf(PLACES), countries: someOf(['France', 'Peru']) },
        { tags: someOf(TAGS), tagMatch: oneOf(['any', 'all']) },
        { equipmentIds: someOf([...EQUIPMENT_NAMES, 'none']) },
        { sources: someOf(['manual', 'file']) },
        { isIndoor: fc.boolean() },
        ...RANGE_FIELDS.map(field => ({ [field]: buildRangeArbitrary(VALUES[field]) })),
      ].map(fields => fc.record(fields)),
    ),
    { maxLength: 3 },
  )
  .map(parts => Object.assign({}, ...parts));

const requestArbitrary = fc.record({
  filter: filterArbitrary,
  sort: fc.record({ field: oneOf(SORT_FIELDS), direction: oneOf(['asc', 'desc']) }),
  limit: fc.integer({ min: 1, max: 12 }),
});

async function createLibrary(drafts) {
  const { services } = await createTestServices();
  const idsByName = { none: 'none' };
  for (const name of EQUIPMENT_NAMES) {
    idsByName[name] = (await services.equipment.createEquipment({ name, type: 'shoe' })).id;
  }
  const resolveEquipment = ({ equipmentIds = [], ...fields }) => ({
    ...fields,
    equipmentIds: equipmentIds.map(name => idsByName[name]),
  });
  const outcomes = await services.activities.saveDrafts(drafts.map(resolveEquipment));
  const [deletedId, ...activityIds] = new Set(outcomes.map(({ activity }) => activity.id));
  await services.activities.deleteActivities([deletedId]);
  const activities = (await Promise.all(activityIds.map(services.activities.getActivity))).map(
    activity => ({
      ...activity,
      equipmentNames: EQUIPMENT_NAMES.filter(name =>
        activity.equipmentIds.includes(idsByName[name]),
      ),
    }),
  );
  return { services, activities, resolveEquipment };
}

async function readAllIds(services, request, isBackward) {
  const rows = [];
  for (let hasMore = true; hasMore;) {
    const page = await services.list.getPage({
      ...request,
      isBackward,
      cursor: rows.at(isBackward ? 0 : -1),
    });
    rows.splice(isBackward ? 0 : rows.length, 0, ...page.rows);
    hasMore = page.hasMore;
  }
  return rows.map(row => row.id);
}

const sumField = (activities, field) =>
  expect.closeTo(
    activities.reduce((sum, activity) => sum + activity[field], 0),
    4,
  );

/** The count of a choice must be the number of matches with that choice. */
async function expectFilterCounts(services, activities, filter) {
  const counts = await services.list.getFilterCounts(filter);
  const requiredTags = filter.tagMatch === 'all' ? filter.tags : [];
  for (const [field, value, changes] of [
    ['sports', 'ride', { subSports: [] }],
    ['sources', 'file'],
    ['isIndoor', true, { isIndoor: true }],
    ['tags', 'long', { tags: [...requiredTags, 'long'] }],
    ['countries', 'France', { places: [] }],
  ]) {
    const matches = filterActivities(activities, { ...filter, [field]: [value], ...changes });
    const count = counts[field].find(choice => choice.value === value)?.count ?? 0;
    expect(count, JSON.stringify({ field, filter })).toBe(matches.length);
  }
}

test('the pages in both directions, the totals, the counts and the matches equal an in-memory reference', async () => {
  const property = fc.asyncProperty(
    fc.array(draftArbitrary, { minLength: 30, maxLength: 50 }),
    fc.array(requestArbitrary, { minLength: 60, maxLength: 60 }),
    async (drafts, requests) => {
      const { services, activities, resolveEquipment } = await createLibrary(drafts);
      for (const { sort, limit, ...request } of requests) {
        const filter = resolveEquipment(request.filter);
        await expectFilterCounts(services, activities, filter);
        const matches = sortActivities(filterActivities(activities, filter), sort);
        const expectedIds = matches.map(({ id }) => id);
        const { totals, months } = await services.list.getSummary(filter);
        expect(
          {
            forwardIds: await readAllIds(services, { filter, sort, limit }, false),
            backwardIds: await readAllIds(services, { filter, sort, limit }, true),
            matchedIds: (await services.list.listMatches(filter)).map(({ id }) => id).sort(),
            months: months.flatMap(({ month, count }) => Array(count).fill(month)),
            totals,
          },
          JSON.stringify({ filter, sort, limit }),
        ).toEqual({
          forwardIds: expectedIds,
          backwardIds: expectedIds,
          matchedIds: [...expectedIds].sort(),
          months: matches.map(({ localDate }) => localDate.slice(0, 7)).sort(),
          totals: {
            count: matches.length,
            distanceM: sumField(matches, 'distanceM'),
            durationS: sumField(matches, 'durationS'),
            ascentM: sumField(matches, 'ascentM'),
          },
        });
      }
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: 6, endOnFailure: true });
});
