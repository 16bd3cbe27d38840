import { RANGE_FIELDS, SORT_FIELDS } from '@lapwing/shared/list/listQuery.js';
import { encodePath } from '@lapwing/shared/paths/pathCodec.js';
import { createFakeClock } from '@lapwing/test/fakes/createFakeClock.js';
import { createFakeLocale } from '@lapwing/test/fakes/createFakeLocale.js';
import { createTestServices } from '@lapwing/test/support/createTestServices.js';
import {
  addDays,
  expectCalendar,
  expectMap,
  expectTotals,
  findWeekStart,
  sumMatches,
} from '@lapwing/test/support/expectListViews.js';
import { filterActivities, sortActivities } from '@lapwing/test/support/listReference.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const SEED = 20_261_006;
const RUN_COUNT = Number(process.env.LIST_PROPERTY_RUN_COUNT ?? 2);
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
const PLACES = ['Annecy, France', 'Évian, France', 'evian, france', 'Bath, United Kingdom', 'Gym'];
const TAGS = ['race', 'Race', 'long', 'race day', '%'];
const VALUES = {
  distanceM: [0, 996, 5000, 5000.01, 21_097.5],
  durationS: [1799, 1800, 3600],
  ascentM: [0, 0.1, 250.3],
  avgHr: [98, 142, 150],
  avgSpeedMps: [1, 5000 / 1800, 6],
  avgPowerW: [200, 201],
  trainingLoad: [0, 30, 100],
  rpe: [3, 7],
};
const DEVICE_NAMES = ['Édge 530', 'Edge 830', 'fenix 7'];

// Saturday 1 March 2025 in UTC, and already Sunday in Auckland.
const NOW = '2025-03-01T12:00:00Z';
const DEVICES = [
  { languageTag: 'en-GB', timeZone: 'UTC', firstWeekday: 1, today: '2025-03-01' },
  { languageTag: 'en-US', timeZone: 'Pacific/Auckland', firstWeekday: 0, today: '2025-03-02' },
  { languageTag: 'ar-EG', timeZone: 'America/Denver', firstWeekday: 6, today: '2025-03-01' },
];
const BASE_DATES = ['2024-02-28', '2024-12-31', '2025-02-22', '2025-02-28'];

// An activity's first latitude tells which of these it follows.
const ROUTES = {
  corner: [
    [45, 6],
    [45, 6.02],
    [45.02, 6.02],
  ],
  reversedCorner: [
    [45.02, 6.02],
    [45, 6.02],
    [45, 6],
  ],
  diagonal: [
    [45.0001, 6],
    [45.02, 6.02],
  ],
};
const AREAS = [
  { area: { south: 45.009, west: 6.009, north: 45.011, east: 6.011 }, routeNames: ['diagonal'] },
  {
    area: { south: 44.9, west: 6.015, north: 45.001, east: 6.016 },
    routeNames: ['corner', 'reversedCorner'],
  },
  { area: { south: 45.015, west: 6.001, north: 45.019, east: 6.005 }, routeNames: [] },
];

const oneOf = values => fc.constantFrom(...values);
const someOf = values => fc.subarray(values, { maxLength: 2 });

// Few distinct values, and times around the ends of weeks, months and a leap year in several
// zones, so that most rows tie.
const draftArbitrary = fc.record({
  source: oneOf(['manual', 'manual', 'manual', 'file']),
  sport: oneOf(['run', 'ride', 'swim']),
  subSport: oneOf([null, 'trail', 'virtual', 'pool']),
  isIndoor: fc.boolean(),
  startTimeMs: fc
    .tuple(oneOf(BASE_DATES), fc.nat(8))
    .map(([date, step]) => Date.parse(date) + step * 6 * 3_600_000),
  utcOffsetS: oneOf([-21_600, 0, 32_400]),
  title: oneOf([null, ...TEXTS]),
  notes: oneOf([null, ...TEXTS]),
  place: oneOf([null, ...PLACES]),
  tags: someOf(TAGS),
  equipmentIds: someOf(EQUIPMENT_NAMES),
  rpe: oneOf([null, ...VALUES.rpe]),
  race: oneOf([null, null, { officialTimeS: null }]),
  deviceName: oneOf([null, ...DEVICE_NAMES]),
  routeName: oneOf([null, null, null, ...Object.keys(ROUTES)]),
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
const dateArbitrary = oneOf([null, '2024-02-29', '2025-01-01', '2025-03-01']);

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
        { isRace: fc.boolean() },
        { deviceNames: someOf(DEVICE_NAMES) },
        { weekdays: someOf([0, 3, 4, 6]) },
        { period: oneOf(['thisWeek', 'lastWeek']), fromDate: oneOf([null]), toDate: oneOf([null]) },
        {
          excludedSports: someOf(['run', 'swim']),
          excludedSubSports: someOf(['trail', 'virtual']),
        },
        { excludedPlaces: someOf(PLACES), excludedCountries: someOf(['France', 'Peru']) },
        { excludedTags: someOf(TAGS) },
        { excludedEquipmentIds: someOf([...EQUIPMENT_NAMES, 'none']) },
        { area: oneOf(AREAS.map(({ area }) => area)) },
        {
          route: fc.record({
            sport: oneOf(['run', 'ride']),
            isVirtual: fc.boolean(),
            path: oneOf(Object.values(ROUTES).map(line => encodePath([line]))),
          }),
        },
        ...RANGE_FIELDS.map(field => ({ [field]: buildRangeArbitrary(VALUES[field]) })),
      ].map(fields => fc.record(fields)),
    ),
    { maxLength: 3 },
  )
  .map(parts => Object.assign({}, ...parts));

const requestArbitrary = fc.record({
  filter: filterArbitrary,
  sort: fc.record({ field: oneOf(SORT_FIELDS), direction: oneOf(['asc', 'desc']) }),
  unit: oneOf(['week', 'month', 'year']),
  limit: fc.integer({ min: 1, max: 12 }),
});

function addSeries({ routeName, ...draft }) {
  const line = ROUTES[routeName];
  if (!line) return draft;
  const [lat, lon] = [0, 1].map(axis => line.map(position => position[axis]));
  const t = line.map((_, index) => (1799 * index) / (line.length - 1));
  return { ...draft, source: 'file', series: { t, lat, lon } };
}

async function createLibrary(drafts, { languageTag, timeZone }) {
  const { services } = await createTestServices({
    locale: createFakeLocale(languageTag),
    clock: createFakeClock({ time: NOW, timeZone }),
  });
  const idsByName = { none: 'none' };
  for (const name of EQUIPMENT_NAMES) {
    idsByName[name] = (await services.equipment.createEquipment({ name, type: 'shoe' })).id;
  }
  const resolveEquipment = ({ equipmentIds = [], excludedEquipmentIds, ...fields }) => ({
    ...fields,
    equipmentIds: equipmentIds.map(name => idsByName[name]),
    ...(excludedEquipmentIds && {
      excludedEquipmentIds: excludedEquipmentIds.map(name => idsByName[name]),
    }),
  });
  const outcomes = await services.activities.saveDrafts(
    drafts.map(resolveEquipment).map(addSeries),
  );
  const [deletedId, ...activityIds] = new Set(outcomes.map(({ activity }) => activity.id));
  await services.activities.deleteActivities([deletedId]);
  const activities = (await Promise.all(activityIds.map(services.activities.getActivity))).map(
    activity => ({
      ...activity,
      routeName: Object.keys(ROUTES).find(name => ROUTES[name][0][0] === activity.lat),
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

/** filterActivities, extended by the week presets and by the labels of AREAS and ROUTES. */
function selectReferenceMatches(activities, { today, firstWeekday }, filter) {
  const { period, area, route } = filter;
  const weekOffset = { thisWeek: 0, lastWeek: -7 }[period];
  const fromDate =
    weekOffset === undefined ? null : addDays(findWeekStart(today, firstWeekday), weekOffset);
  const isOnRoute = ({ routeName, sport, subSport }) =>
    routeName &&
    encodePath([ROUTES[routeName]]) === route.path &&
    sport === route.sport &&
    (subSport === 'virtual') === route.isVirtual;
  return filterActivities(activities, {
    ...filter,
    ...(fromDate && { fromDate, toDate: addDays(fromDate, 6) }),
  }).filter(
    activity =>
      (!area ||
        (AREAS.find(entry => entry.area === area).routeNames.includes(activity.routeName) &&
          !activity.isIndoor &&
          activity.subSport !== 'virtual')) &&
      (!route || isOnRoute(activity)),
  );
}

/** The count of a choice must be the number of matches with that choice. */
async function expectFilterCounts(services, selectMatches, filter) {
  const counts = await services.list.getFilterCounts(filter);
  const requiredTags = filter.tagMatch === 'all' ? filter.tags : [];
  for (const [field, value, changes] of [
    ['sports', 'ride', { subSports: [] }],
    ['sources', 'file'],
    ['isIndoor', true, { isIndoor: true }],
    ['tags', 'long', { tags: [...requiredTags, 'long'] }],
    ['countries', 'France', { places: [] }],
    ['weekdays', 4],
    ['deviceNames', 'fenix 7'],
    ['isRace', true, { isRace: true }],
  ]) {
    const matches = selectMatches({ ...filter, [field]: [value], ...changes });
    const count = counts[field].find(choice => choice.value === value)?.count ?? 0;
    expect(count, JSON.stringify({ field, filter })).toBe(matches.length);
  }
}

test.each(DEVICES)(
  'the pages, counts and every view equal an in-memory reference in $languageTag',
  async device => {
    const property = fc.asyncProperty(
      fc.array(draftArbitrary, { minLength: 30, maxLength: 50 }),
      fc.array(requestArbitrary, { minLength: 60, maxLength: 60 }),
      async (drafts, requests) => {
        const { services, activities, resolveEquipment } = await createLibrary(drafts, device);
        const selectMatches = filter => selectReferenceMatches(activities, device, filter);
        for (const { sort, limit, unit, ...request } of requests) {
          const filter = resolveEquipment(request.filter);
          await expectFilterCounts(services, selectMatches, filter);
          const matches = sortActivities(selectMatches(filter), sort);
          for (const expectView of [expectCalendar, expectTotals, expectMap])
            await expectView(services, { filter, matches, device, unit, selectMatches });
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
            totals: sumMatches(matches),
          });
        }
      },
    );
    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
  },
);
