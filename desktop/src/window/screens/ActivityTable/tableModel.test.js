import { createTestServices } from '@lapwing/test/support/createTestServices.js';
import { saveDailyActivities } from '@lapwing/test/support/listFixtures.js';
import { describe, expect, it, vi } from 'vitest';
import { fitColumns } from './columns.js';
import { createRangeSelector } from './createRangeSelector.js';
import { followRows } from './followRows.js';
import { readRowRange } from './readRowRange.js';

describe('fitColumns', () => {
  it.each([
    [100, {}, ['date', 'title']],
    [420, {}, ['date', 'title', 'distanceM', 'durationS']],
    [420, { durationS: false }, ['date', 'title', 'distanceM', 'avgSpeedMps']],
  ])('fills %i points with the choices %j', (tableWidth, choices, expectedFields) => {
    expect(fitColumns(choices, tableWidth).map(({ field }) => field)).toEqual(expectedFields);
  });
});

describe('followRows', () => {
  const query = { filter: {}, sort: {} };
  const toRows = ids => [...ids].map(id => ({ id }));

  it.each([
    ['stays when a row is added', 'xabcd', {}, 'c'],
    ['moves down when its row is deleted', 'abd', {}, 'd'],
    ['moves up when the last rows are deleted', 'ab', {}, 'b'],
    ['stays when its row is unloaded above', 'de', { hasPrevious: true }, 'c'],
    ['stays when its row is unloaded below', 'ab', { hasNext: true }, 'c'],
    ['starts again for another sort', 'dcba', { query: { ...query, sort: {} } }, 'd'],
    ['has no row in an empty list', '', {}, undefined],
  ])('%s', (_title, ids, rowWindow, expectedId) => {
    const rows = toRows('abcd');
    const state = { query, rows, row: rows[2], anchorRow: rows[2] };
    expect(followRows(state, { query, rows: toRows(ids), ...rowWindow }).row?.id).toBe(expectedId);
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

describe('createRangeSelector', () => {
  const rows = [{ id: 'a' }, { id: 'b' }];
  const unloadedRow = { id: 'c' };
  const source = { rows, query: {}, getPage: async () => ({ rows: [rows[1], unloadedRow] }) };

  it('ignores a range that resolves after a later one', async () => {
    const { selectRange } = createRangeSelector();
    const selectRows = vi.fn();
    await Promise.all(
      [unloadedRow, rows[1]].map(row => selectRange(source, rows[0], row, selectRows)),
    );
    expect(selectRows.mock.calls).toEqual([[rows]]);
  });

  it('ignores a cancelled range', async () => {
    const { selectRange, cancelRange } = createRangeSelector();
    const selectRows = vi.fn();
    const selecting = selectRange(source, rows[0], unloadedRow, selectRows);
    cancelRange();
    await selecting;
    expect(selectRows).not.toHaveBeenCalled();
  });
});
