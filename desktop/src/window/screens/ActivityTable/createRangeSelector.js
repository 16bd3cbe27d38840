import { readRowRange } from './readRowRange.js';

/**
 * Passes the result of readRowRange to `selectRows`, unless a later range or `cancelRange` has
 * superseded it. A range outside the loaded rows can take several queries.
 */
export function createRangeSelector() {
  let currentRead = null;
  return {
    async selectRange(source, anchorRow, targetRow, selectRows) {
      const read = readRowRange(source, anchorRow, targetRow);
      currentRead = read;
      const rows = await read;
      if (currentRead === read) selectRows(rows);
    },
    cancelRange() {
      currentRead = null;
    },
  };
}
