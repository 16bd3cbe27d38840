import { sumTotals } from '@lapwing/shared/list/sumTotals.js';
import { useMemo, useState } from 'react';
import { useServices } from '../dependencies.js';

/**
 * The selected activities, which need not be loaded. Changing `filter` empties the selection, so an
 * action never reaches an activity that the filter hides.
 */
export function useSelection(filter) {
  const { list } = useServices();
  const [state, setState] = useState(null);

  const actions = useMemo(() => {
    const createState = rows => ({ filter, rowsById: new Map(rows.map(row => [row.id, row])) });
    return {
      /** Starts selecting, with exactly `rows` selected. */
      selectRows: rows => setState(createState(rows)),
      toggleRow: row =>
        setState(current => {
          const rowsById = new Map(current?.filter === filter ? current.rowsById : []);
          if (!rowsById.delete(row.id)) rowsById.set(row.id, row);
          return { filter, rowsById };
        }),
      async selectAll() {
        const matches = await list.listMatches(filter);
        setState(current => current && createState(matches));
      },
      stopSelecting: () => setState(null),
    };
  }, [filter, list]);

  return useMemo(() => {
    const rowsById = state?.filter === filter ? state.rowsById : new Map();
    return {
      ...actions,
      isSelecting: state !== null,
      isSelected: activityId => rowsById.has(activityId),
      activityIds: [...rowsById.keys()],
      totals: sumTotals(rowsById.values()),
    };
  }, [actions, filter, state]);
}
