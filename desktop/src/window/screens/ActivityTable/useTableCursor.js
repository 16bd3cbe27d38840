import { showErrorToast } from '@lapwing/app/src/components/overlay/Toast.jsx';
import { useServices } from '@lapwing/app/src/data/dependencies.js';
import { useState } from 'react';
import { followRows } from './followRows.js';
import { readRowRange } from './readRowRange.js';

/**
 * The row that the keyboard acts on and the pane shows. A selected range runs from the anchor, which
 * is the last row that was reached without Shift.
 */
export function useTableCursor(rowWindow, selection) {
  const { query, rows } = rowWindow;
  const { list } = useServices();
  const [state, setState] = useState({});
  if (state.rows !== rows) setState(followRows(state, rowWindow));
  const updateState = changes =>
    setState(current => ({
      ...current,
      ...changes,
      activityId: changes.row.id,
      lastMove: changes,
    }));
  const moveTo = row => updateState({ row, anchorRow: row });

  return {
    activityId: state.activityId,
    row: state.row,
    /** Changes whenever the user moves the cursor, so that the table scrolls only then. */
    lastMove: state.lastMove,
    moveTo,

    extendTo(row) {
      updateState({ row });
      const range = readRowRange({ getPage: list.getPage, query, rows }, state.anchorRow, row);
      selection.selectPendingRows(range).catch(showErrorToast);
    },

    toggleRow(row) {
      // The highlighted row counts as selected, as it does in a file manager.
      if (selection.isSelecting) selection.toggleRow(row);
      else selection.selectRows([state.row ?? row, row]);
      moveTo(row);
    },
  };
}
