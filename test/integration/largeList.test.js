import { createRowWindow } from '@lapwing/app/src/data/list/createRowWindow.js';
import { createServices } from '@lapwing/core';
import { createDevelopmentServices } from '@lapwing/dev/demo/createDevelopmentServices.js';
import { SORT_FIELDS } from '@lapwing/shared/list/listQuery.js';
import { beforeAll, expect, test } from 'vitest';
import { createFakeBaseAdapters } from '../fakes/createFakeBaseAdapters.js';
import { createTestDatabase, createTestServices } from '../support/createTestServices.js';
import { listPageValues, saveDailyActivities, scrollThroughRows } from '../support/listFixtures.js';
import { observeDatabase } from '../support/observeDatabase.js';

const SPECIAL_TEXTS = {
  0: { title: 'Another puncture' },
  77: { title: 'Gave it 100%' },
  3001: { notes: 'Ran home after a puncture.' },
  9999: { notes: 'Puncture at 40 km' },
};

let database;
let activityIds;

// Activities 1 to 4,000 are runs, longest first, of which the 500th to the 799th are 5,000 m.
function describeActivity(index) {
  const distanceM = 5000 + Math.max(0, 500 - index) - Math.max(0, index - 799) / 2;
  const series = { t: [0, 10], hr: [140, 150] };
  return {
    sport: index >= 1 && index <= 4000 ? 'run' : 'ride',
    distanceM,
    series,
    ...SPECIAL_TEXTS[index],
  };
}

beforeAll(async () => {
  database = await createTestDatabase();
  const adapters = { ...createFakeBaseAdapters(), database };
  const services = await createServices(adapters, [createDevelopmentServices]);
  activityIds = await saveDailyActivities(
    services,
    Array.from({ length: 10_000 }, (_, index) => describeActivity(index)),
  );
  await services.tasks.waitForJobs();
  await services.close();
});

test('search covers the notes of all 10,000 activities, and % is ordinary text', async () => {
  const { services } = await createTestServices({ database });
  const listIndexes = async filter =>
    (await listPageValues(services, 'id', { filter })).map(id => activityIds.indexOf(id));
  expect(await listIndexes({ search: 'PUNCTURE' })).toEqual([0, 3001, 9999]);
  expect(await listIndexes({ search: 'PUNCTURE', sports: ['ride'] })).toEqual([0, 9999]);
  expect(await listIndexes({ search: '%' })).toEqual([77]);
});

test('the list keeps its position through an edit among tied rows, and shows each run once', async () => {
  const { services } = await createTestServices({ database });
  const rowWindow = createRowWindow(services.list.getPage);
  await rowWindow.loadQuery({ filter: { sports: ['run'] }, sort: { field: 'distanceM' } });
  const editedId = activityIds[620];
  const earlierIds = await scrollThroughRows(rowWindow, { fromId: activityIds[1], toId: editedId });
  const editedIndex = rowWindow.getState().rows.findIndex(row => row.id === editedId);

  await services.activities.updateActivity(editedId, { title: 'Parkrun' });
  await rowWindow.refreshRows();
  expect(rowWindow.getState().rows[editedIndex]).toMatchObject({ id: editedId, title: 'Parkrun' });
  const laterIds = await scrollThroughRows(rowWindow, { fromId: editedId });
  expect([...earlierIds, ...laterIds]).toEqual(activityIds.slice(1, 4001));
});

test('a cold start reads one page, no track, and recalculates nothing', async () => {
  const statements = [];
  const { services } = await createTestServices({
    database: observeDatabase(database, sqlTexts => statements.push(...sqlTexts)),
  });
  const rowWindow = createRowWindow(services.list.getPage);
  await rowWindow.loadQuery({});
  await services.tasks.waitForJobs();
  const countStatements = pattern => statements.filter(sql => pattern.test(sql)).length;
  expect(rowWindow.getState().rows[0].id).toBe(activityIds[0]);
  expect(countStatements(/routeOutline/)).toBe(1);
  expect(
    countStatements(/track_chunks|measurement|(INTO|UPDATE) (activities|bests|zone_times)/),
  ).toBe(0);
});

test.each(SORT_FIELDS)('a page sorted by %s seeks in its index instead of sorting', async field => {
  const planDetails = [];
  async function queryRows(sql, params) {
    if (sql.includes('sortValue'))
      planDetails.push(
        ...(await database.queryRows(`EXPLAIN QUERY PLAN ${sql}`, params)).map(row => row.detail),
      );
    return database.queryRows(sql, params);
  }
  const { services } = await createTestServices({ database: { ...database, queryRows } });
  const { rows } = await services.list.getPage({ sort: { field }, isBackward: true });
  planDetails.length = 0;
  await services.list.getPage({ sort: { field }, cursor: rows[0] });
  expect(planDetails[0]).toContain(`SEARCH activities USING INDEX activities_by_${field}`);
  expect(planDetails.join('\n')).not.toMatch(/SCAN|B-TREE FOR ORDER BY/);
});
