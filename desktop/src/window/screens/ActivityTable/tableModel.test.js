import { createTestServices } from '@lapwing/test/support/createTestServices.js';
import { saveDailyActivities } from '@lapwing/test/support/listFixtures.js';
import { describe, expect, it } from 'vitest';
import { fitColumns } from './columns.js';
import { readRowRange } from './readRowRange.js';
import { reconcileCursor } from './reconcileCursor.js';

describe('fitColumns', () => {
  it.each([
    [100, {}, ['date', 'title']],
    [490, {}, ['date', 'title', 'distanceM', 'durationS']],
    [490, { durationS: false }, ['date', 'title', 'distanceM', 'avgSpeedMps']],
  ])('fills %i points with the choices %j', (tableWidth, choices, expectedFields) => {
    expect(fitColumns(choices, tableWidth).map(({ field }) => field)).toEqual(expectedFields);
  });
});

describe('reconcileCursor', () => {
  const query = { filter: {}, sort: {} };
  const toRows = ids => [...ids].map(id => ({ id }));
  const rows = toRows('abcd');
  const state = { query, rows, activityId: 'c', row: rows[2], anchorRow: rows[2] };

  it.each([
    ['stays when a row is added', 'xabcd', {}, 'c'],
    ['moves down when its row is deleted', 'abd', {}, 'd'],
    ['moves up when the last rows are deleted', 'ab', {}, 'b'],
    ['stays when its row is unloaded above', 'de', { hasPrevious: true }, 'c'],
    ['stays when its row is unloaded below', 'ab', { hasNext: true }, 'c'],
    ['stays for another sort', 'dcba', { query: { ...query, sort: {} } }, 'c'],
    ['starts again for another filter', 'bc', { query: { ...query, filter: {} } }, 'b'],
    ['has no row in an empty list', '', {}, undefined],
  ])('%s', (_title, ids, rowWindow, expectedId) => {
    expect(reconcileCursor(state, { query, rows: toRows(ids), ...rowWindow }).row?.id).toBe(
      expectedId,
    );
  });

  it('keeps an activity that a sort unloads, and finds its row when that loads', () => {
    const sortedQuery = { ...query, sort: {} };
    const sortedState = reconcileCursor(state, { query: sortedQuery, rows: toRows('db') });
    expect(sortedState).toMatchObject({ activityId: 'c', row: undefined, anchorRow: { id: 'd' } });
    expect(reconcileCursor(sortedState, { query: sortedQuery, rows: toRows('dbc') }).row.id).toBe(
      'c',
    );
  });
});

describe('readRowRange', () => {
  it.each([
    [1, 3],
    [3, 1],
  ])('reads the unloaded rows from index %i to %i', async (anchorIndex, targetIndex) => {
    const { services } = await createTestServices();
    const ids = await saveDailyActivities(services, Array(5).fill({}));
    const { getPage } = services.list;
    const { rows } = await getPage({});
    const source = { getPage, query: {}, rows: [rows[targetIndex]] };
    const range = await readRowRange(source, rows[anchorIndex], rows[targetIndex]);
    expect(new Set(range.map(({ id }) => id))).toEqual(new Set(ids.slice(1, 4)));
  });
});
