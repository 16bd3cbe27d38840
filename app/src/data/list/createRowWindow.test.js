import { getMonthCursor } from '@lapwing/shared/list/periods.js';
import { createTestServices } from '@lapwing/test/support/createTestServices.js';
import { saveDailyActivities, scrollThroughRows } from '@lapwing/test/support/listFixtures.js';
import { expect, test, vi } from 'vitest';
import { createRowWindow, MAX_ROW_COUNT } from './createRowWindow.js';

async function openWindow(activityCount, query = {}) {
  const { services } = await createTestServices();
  const activityIds = await saveDailyActivities(services, Array(activityCount).fill({}));
  const getPage = vi.fn(services.list.getPage);
  const rowWindow = createRowWindow(getPage);
  await rowWindow.loadQuery(query);
  return { services, activityIds, getPage, rowWindow };
}

test('tied rows appear once each, down and up, in a bounded window', async () => {
  const { activityIds, rowWindow } = await openWindow(1300, { sort: { field: 'distanceM' } });
  let maxRowCount = 0;
  rowWindow.subscribe(({ rows }) => (maxRowCount = Math.max(maxRowCount, rows.length)));
  expect(await scrollThroughRows(rowWindow, { fromId: activityIds[0] })).toEqual(activityIds);
  expect(await scrollThroughRows(rowWindow, { fromId: activityIds.at(-1), step: -1 })).toEqual(
    activityIds.toReversed(),
  );
  expect(maxRowCount).toBeLessThanOrEqual(MAX_ROW_COUNT);
});

test('no row is skipped or repeated when rows are added and deleted during a scroll', async () => {
  const { services, activityIds, rowWindow } = await openWindow(800);
  const deletedIds = [];
  async function changeData(index) {
    if (index % 100 !== 50) return;
    deletedIds.push(activityIds[index + 40]);
    await services.activities.deleteActivities([activityIds[index - 20], activityIds[index + 40]]);
    await saveDailyActivities(services, [{ startTime: `${2030 + deletedIds.length}-01-01` }]);
    await rowWindow.refreshRows();
  }
  const seenIds = await scrollThroughRows(rowWindow, { fromId: activityIds[0], onRow: changeData });
  expect(seenIds).toEqual(activityIds.filter(id => !deletedIds.includes(id)));
  expect(rowWindow.getState().positionKey).toBe(1);
});

test('a jump to a month reads one page on each side of it', async () => {
  const { getPage, rowWindow } = await openWindow(500);
  getPage.mockClear();
  await rowWindow.loadQuery({}, getMonthCursor('2025-11', 'desc'));
  const { rows, startIndex } = rowWindow.getState();
  expect([rows[startIndex - 1].localDate, rows[startIndex].localDate]).toEqual([
    '2025-12-01',
    '2025-11-30',
  ]);
  expect(getPage).toHaveBeenCalledTimes(2);
});

test('a slow earlier result does not replace a newer one', async () => {
  const { services, getPage, rowWindow } = await openWindow(3);
  let releaseSlowPage;
  getPage.mockImplementationOnce(
    request =>
      new Promise(resolve => (releaseSlowPage = () => resolve(services.list.getPage(request)))),
  );
  const slowLoad = rowWindow.loadQuery({ filter: { search: 'r' } });
  await rowWindow.loadQuery({ filter: { search: 'ride' } });
  releaseSlowPage();
  await slowLoad;
  expect(rowWindow.getState()).toMatchObject({ query: { filter: { search: 'ride' } }, rows: [] });
});

test('a failed query is reported, and a refresh retries it', async () => {
  const { activityIds, getPage, rowWindow } = await openWindow(2);
  getPage.mockRejectedValueOnce({ code: 'database_error' });
  await rowWindow.loadQuery({ sort: { direction: 'asc' } });
  expect(rowWindow.getState().error).toEqual({ code: 'database_error' });
  await rowWindow.refreshRows();
  expect(rowWindow.getState()).toMatchObject({
    error: null,
    rows: [{ id: activityIds[1] }, { id: activityIds[0] }],
  });
});

test('a list at its top moves to show a new first row', async () => {
  const { services, rowWindow } = await openWindow(2);
  const [newId] = await saveDailyActivities(services, [{ startTime: '2026-11-01' }]);
  await rowWindow.refreshRows();
  const { rows, startIndex, positionKey } = rowWindow.getState();
  expect([rows[startIndex].id, positionKey]).toEqual([newId, 2]);
});
