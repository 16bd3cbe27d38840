import { getMonthCursor } from '@lapwing/shared/list/periods.js';
import { createTestServices } from '@lapwing/test/support/createTestServices.js';
import { listPageValues, saveDailyActivities } from '@lapwing/test/support/listFixtures.js';
import { expect, test } from 'vitest';

const buildDateFilter = (fromDate, toDate) => ({ filter: { period: 'custom', fromDate, toDate } });
const toCountsByValue = choices =>
  Object.fromEntries(choices.map(({ value, label = value, count }) => [label, count]));

test('sorting uses stored values and puts missing ones last in both directions', async () => {
  const { services } = await createTestServices();
  const heartRates = [150, null, 98, 142, null];
  await saveDailyActivities(
    services,
    [1004, 9500, 996, 10_200, 1001].map((distanceM, index) => ({
      distanceM,
      deviceTotals: { avgHr: heartRates[index] },
    })),
  );
  const listSorted = (field, direction) =>
    listPageValues(services, field, { sort: { field, direction } });
  expect(await listSorted('distanceM', 'desc')).toEqual([10_200, 9500, 1004, 1001, 996]);
  expect(await listSorted('avgHr', 'asc')).toEqual([98, 142, 150, null, null]);
  expect(await listSorted('avgHr', 'desc')).toEqual([150, 142, 98, null, null]);
});

test('text order ignores case and accents', async () => {
  const { services } = await createTestServices();
  await saveDailyActivities(
    services,
    ['Zoo', 'Étape', 'alps', 'Fell'].map(title => ({ title })),
  );
  expect(
    await listPageValues(services, 'title', { sort: { field: 'title', direction: 'asc' } }),
  ).toEqual(['alps', 'Étape', 'Fell', 'Zoo']);
});

test('a date range includes both ends by local date', async () => {
  const { services, clock } = await createTestServices();
  clock.setTimeZone('Europe/Berlin');
  const startTimes = ['2026-02-28T23:20Z', '2026-03-31T21:40Z', '2026-03-31T22:10Z'];
  await saveDailyActivities(
    services,
    startTimes.map(startTime => ({ startTime })),
  );
  expect(
    await listPageValues(services, 'localDate', buildDateFilter('2026-03-01', '2026-03-31')),
  ).toEqual(['2026-03-31', '2026-03-01']);
  const cursor = getMonthCursor('2026-03', 'desc');
  expect(await listPageValues(services, 'localDate', { cursor })).toEqual([
    '2026-03-31',
    '2026-03-01',
  ]);
  expect(await listPageValues(services, 'localDate', { cursor, isBackward: true })).toEqual([
    '2026-04-01',
  ]);
});

test('an activity keeps its local date after the device changes time zone', async () => {
  const { services, clock } = await createTestServices();
  clock.setTimeZone('Asia/Tokyo');
  await saveDailyActivities(services, [{ startTime: '2026-04-09T22:00Z' }]);
  clock.setTimeZone('Europe/London');
  const { rows } = await services.list.getPage(buildDateFilter('2026-04-10', '2026-04-10'));
  expect(rows).toMatchObject([
    {
      localDate: '2026-04-10',
      localStartMs: Date.parse('2026-04-10T07:00Z'),
      startTimeMs: Date.parse('2026-04-09T22:00Z'),
    },
  ]);
});

test('a year in a search matches the local date as well as the text', async () => {
  const { services } = await createTestServices();
  await saveDailyActivities(services, [
    { title: 'Route of 2019', startTime: '2021-05-01T10:00Z' },
    { title: 'Berlin Marathon', startTime: '2019-09-29T07:15Z' },
    { title: 'New Year', startTime: '2018-12-31T23:30Z', utcOffsetS: 3600 },
    { title: 'Paris Marathon', startTime: '2018-04-08T07:00Z' },
  ]);
  const listTitles = search => listPageValues(services, 'title', { filter: { search } });
  expect(await listTitles('2019')).toEqual(['Route of 2019', 'Berlin Marathon', 'New Year']);
  expect(await listTitles('marathon 2018')).toEqual(['Paris Marathon']);
  expect(await listTitles('2019-09')).toEqual(['Berlin Marathon']);
  expect(await listTitles('29')).toEqual([]);
});

test.each([
  [26.2, 100],
  [13.1, 400],
])('a range includes an activity of exactly %f miles and %i feet', async (miles, feet) => {
  const { services } = await createTestServices();
  const [distanceM, ascentM] = [miles * 1609.344, feet * 0.3048];
  await saveDailyActivities(services, [
    { title: 'Exact', distanceM, deviceTotals: { ascentM } },
    { distanceM: distanceM + 0.02, deviceTotals: { ascentM } },
  ]);
  const filter = {
    distanceM: { min: distanceM, max: distanceM },
    ascentM: { min: ascentM, max: ascentM },
  };
  expect(await listPageValues(services, 'title', { filter })).toEqual(['Exact']);
});

test('search and filter follow a renamed or deleted item of equipment', async () => {
  const { services } = await createTestServices();
  const shoe = await services.equipment.createEquipment({ name: 'Pegasus', type: 'shoe' });
  await saveDailyActivities(services, [
    { title: 'Shod', equipmentIds: [shoe.id] },
    { title: 'Barefoot' },
  ]);
  const listTitles = filter => listPageValues(services, 'title', { filter });
  await services.equipment.updateEquipment(shoe.id, { name: 'Mäch 6' });
  expect(await listTitles({ search: 'mach shod' })).toEqual(['Shod']);
  expect(await listTitles({ search: 'pegasus' })).toEqual([]);
  await services.equipment.deleteEquipment(shoe.id);
  expect(await listTitles({ equipmentIds: ['none'] })).toEqual(['Shod', 'Barefoot']);
});

test('each choice is counted under the other filters', async () => {
  const { services } = await createTestServices();
  const shoe = await services.equipment.createEquipment({ name: 'Speedgoat', type: 'shoe' });
  await saveDailyActivities(services, [
    { subSport: 'trail', place: 'Annecy, France', tags: ['race', 'long'], equipmentIds: [shoe.id] },
    { place: 'Paris, France', tags: ['Race'], isIndoor: true, startTime: '2025-05-01T10:00Z' },
    { place: 'Bath, United Kingdom', tags: ['race'] },
    { sport: 'ride', place: 'Annecy, France', source: 'manual' },
  ]);
  const filter = { sports: ['run'], countries: ['France'] };
  const counts = await services.list.getFilterCounts(filter);
  expect(
    Object.fromEntries(
      Object.entries(counts).map(([field, choices]) => [field, toCountsByValue(choices)]),
    ),
  ).toEqual({
    sports: { run: 2, ride: 1 },
    subSports: { trail: 1 },
    deviceNames: {},
    isRace: { false: 2 },
    weekdays: { 0: 0, 1: 0, 2: 0, 3: 0, 4: 2, 5: 0, 6: 0 },
    period: {
      thisWeek: 0,
      lastWeek: 1,
      last7Days: 1,
      last30Days: 1,
      thisMonth: 1,
      thisYear: 1,
      lastYear: 1,
      last2Years: 2,
      allTime: 2,
    },
    places: { 'Annecy, France': 1, 'Paris, France': 1, 'Bath, United Kingdom': 1 },
    countries: { France: 2, 'United Kingdom': 1 },
    tags: { race: 2, long: 1 },
    equipmentIds: { Speedgoat: 1, none: 1 },
    sources: { file: 2 },
    isIndoor: { true: 1, false: 1 },
  });
  const { tags } = await services.list.getFilterCounts({ tags: ['long'], tagMatch: 'all' });
  expect(toCountsByValue(tags)).toEqual({ race: 1, long: 1 });
});

test('an empty library differs from a filter without matches', async () => {
  const { services } = await createTestServices();
  const activityIds = await saveDailyActivities(services, [{}]);
  expect(await services.list.getSummary({ sports: ['swim'] })).toMatchObject({
    totals: { count: 0 },
    isLibraryEmpty: false,
  });
  await services.activities.deleteActivities(activityIds);
  expect((await services.list.getSummary({ sports: ['swim'] })).isLibraryEmpty).toBe(true);
});

test('totals have a sport only if every activity in them has it', async () => {
  const { services } = await createTestServices();
  const { getSummary, getTotals } = services.list;
  await saveDailyActivities(services, [
    { sport: 'ride', startTime: '2026-06-01T09:00Z' },
    { sport: 'swim', startTime: '2026-06-02T09:00Z', title: 'Masters' },
  ]);
  const listSports = async filter => [
    (await getSummary(filter)).onlySport,
    (await getTotals({ filter })).comparison.onlySport,
  ];
  expect(await listSports({})).toEqual([null, null]);
  expect(await listSports({ search: 'masters' })).toEqual(['swim', 'swim']);
  const swimDay = { period: 'custom', fromDate: '2026-06-02', toDate: '2026-06-02' };
  expect(await listSports(swimDay)).toEqual(['swim', null]);
});

test('the order by equipment follows links, renaming and deletion', async () => {
  const { services } = await createTestServices();
  const { equipment } = services;
  const [first, second] = await Promise.all(
    ['Alpha', 'Émeu'].map(name => equipment.createEquipment({ name, type: 'shoe' })),
  );
  await saveDailyActivities(services, [
    {},
    { equipmentIds: [second.id] },
    { equipmentIds: [first.id] },
  ]);
  const listNames = () =>
    listPageValues(services, 'equipment', { sort: { field: 'equipment', direction: 'asc' } });
  expect(await listNames()).toEqual(['Alpha', 'Émeu', null]);
  await equipment.updateEquipment(first.id, { name: 'Fox' });
  expect(await listNames()).toEqual(['Émeu', 'Fox', null]);
  await equipment.deleteEquipment(second.id);
  expect(await listNames()).toEqual(['Fox', null, null]);
});

test('the largest valid filter stays within the limits of SQLite', async () => {
  const { services } = await createTestServices();
  const words = Array.from({ length: 100 }, (_, index) => String.fromCharCode(0x4e00 + index));
  await services.equipment.createEquipment({ name: words.join('').slice(0, 80), type: 'shoe' });
  const filter = {
    search: words.join(' '),
    places: words,
    countries: words,
    tags: words,
    equipmentIds: words,
    deviceNames: words,
    excludedPlaces: words.slice(60),
    excludedCountries: words.slice(60),
    excludedTags: words.slice(60),
    excludedEquipmentIds: words.slice(60),
  };
  expect(await services.list.getPage({ filter })).toEqual({ rows: [], hasMore: false });
  expect((await services.list.getFilterCounts(filter)).sports).toEqual([]);
});

test.each([
  ['sort.field', { sort: { field: 'id; DROP TABLE activities' } }],
  ['filter.distanceM.max', { filter: { distanceM: { min: 2, max: 1 } } }],
  ['filter.fromDate', buildDateFilter('2026-02-30')],
  ['filter.period', { filter: { fromDate: '2026-02-01' } }],
  ['filter.search', { filter: { search: 'x'.repeat(201) } }],
  ['limit', { limit: 1001 }],
])('an invalid %s is refused by name', async (path, request) => {
  const { services } = await createTestServices();
  await expect(services.list.getPage(request)).rejects.toMatchObject({
    code: 'invalid_input',
    details: { issues: [{ path }] },
  });
});
