/** The row that takes the place of a removed `row`, or undefined if `row` was only unloaded. */
function findReplacementRow(row, previousRows, { rows, hasPrevious, hasNext }) {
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
 * The cursor's state after the loaded rows changed. A new filter puts it on the first row, and the
 * removal of its row on a neighbour. Scrolling its row out of the loaded ones leaves it there. A new
 * sort keeps `activityId`, whose `row` is undefined until it is loaded in that order.
 */
export function reconcileCursor(state, rowWindow) {
  const { query, rows } = rowWindow;
  const isSameFilter = state.activityId && rows.length > 0 && state.query.filter === query.filter;
  if (!isSameFilter || state.query.sort !== query.sort || !state.row) {
    const activityId = isSameFilter ? state.activityId : rows[0]?.id;
    const row = rows.find(({ id }) => id === activityId);
    return { query, rows, activityId, row, anchorRow: row ?? rows[0] };
  }
  const resolveRow = row =>
    rows.find(({ id }) => id === row.id) ?? findReplacementRow(row, state.rows, rowWindow) ?? row;
  const row = resolveRow(state.row);
  return { ...state, rows, activityId: row.id, row, anchorRow: resolveRow(state.anchorRow) };
}
