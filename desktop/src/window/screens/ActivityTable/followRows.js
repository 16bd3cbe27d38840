/** The row that takes the place of a removed `row`, or undefined if `row` was only unloaded. */
function findSuccessor(row, previousRows, { rows, hasPrevious, hasNext }) {
  const index = previousRows.findIndex(({ id }) => id === row.id);
  if (index < 0) return undefined;
  const rowsById = new Map(rows.map(loadedRow => [loadedRow.id, loadedRow]));
  const findLoadedRow = candidates =>
    rowsById.get(candidates.find(({ id }) => rowsById.has(id))?.id);
  const rowAbove = findLoadedRow(previousRows.slice(0, index).reverse());
  const rowBelow = findLoadedRow(previousRows.slice(index + 1));
  const isPositionLoaded = (rowAbove || !hasPrevious) && (rowBelow || !hasNext);
  return isPositionLoaded ? (rowBelow ?? rowAbove ?? rows[0]) : undefined;
}

/**
 * The cursor's state after the loaded rows changed. A new query puts it on the first row, and the
 * removal of its row on a neighbour. Scrolling its row out of the loaded ones leaves it there.
 */
export function followRows(state, rowWindow) {
  const { query, rows } = rowWindow;
  const isSameQuery =
    state.row && state.query.filter === query.filter && state.query.sort === query.sort;
  if (!isSameQuery || rows.length === 0) {
    return { query, rows, row: rows[0], anchorRow: rows[0] };
  }
  const followRow = row =>
    rows.find(({ id }) => id === row.id) ?? findSuccessor(row, state.rows, rowWindow) ?? row;
  return { ...state, rows, row: followRow(state.row), anchorRow: followRow(state.anchorRow) };
}
