import { indexById } from '@lapwing/shared/collections.js';
import { sumTotals } from '@lapwing/shared/list/sumTotals.js';
import { useMemo, useState } from 'react';
import { useServices } from '../dependencies.js';

const getRowsById = (state, filter) => (state?.filter === filter ? state.rowsById : new Map());

/**
 * The selected activities, which need not be loaded. Changing `filter` empties the selection, so an
 * action never reaches an activity that the filter hides. Selecting stops unless `isAvailable`.
 */
export function useSelection(filter, isAvailable = true) {
  const { list } = useServices();
  const [state, setState] = useState(null);

  if (!isAvailable && state !== null) setState(null);

  const actions = useMemo(() => {
    const createState = rows => ({ filter, rowsById: indexById(rows) });

    async function selectPendingRows(pendingRows) {
      setState(current => ({ filter, rowsById: getRowsById(current, filter), pendingRows }));
      const rows = await pendingRows;
      setState(current => (current?.pendingRows === pendingRows ? createState(rows) : current));
    }

    return {
      /** Starts selecting, with exactly `rows` selected. */
      selectRows: rows => setState(createState(rows)),
      /** The same for a promise of rows. Any later action cancels it. */
      selectPendingRows,
      selectAll: () => selectPendingRows(list.listMatches(filter)),
      toggleRow: row =>
        setState(current => {
          const rowsById = new Map(getRowsById(current, filter));
          if (!rowsById.delete(row.id)) rowsById.set(row.id, row);
          return { filter, rowsById };
        }),
      stopSelecting: () => setState(null),
    };
  }, [filter, list]);

  return useMemo(() => {
    const rowsById = getRowsById(state, filter);
    return {
      ...actions,
      isSelecting: state !== null,
      isSelected: activityId => rowsById.has(activityId),
      rows: [...rowsById.values()],
      activityIds: [...rowsById.keys()],
      totals: sumTotals([...rowsById.values()]),
    };
  }, [actions, filter, state]);
}
