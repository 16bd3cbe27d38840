const PAGE_SIZE = 1000;

/** The rows after `cursor` up to and including `targetId`, or null if it is not in that direction. */
async function readRowsUntil(getPage, request, cursor, targetId) {
  const page = await getPage({ ...request, cursor, limit: PAGE_SIZE });
  const rows = request.isBackward ? page.rows.toReversed() : page.rows;
  const targetIndex = rows.findIndex(row => row.id === targetId);
  if (targetIndex >= 0) return rows.slice(0, targetIndex + 1);
  if (!page.hasMore) return null;
  const laterRows = await readRowsUntil(getPage, request, rows.at(-1), targetId);
  return laterRows && [...rows, ...laterRows];
}

/**
 * The rows of `query` from `anchorRow` to `targetRow`, both included. It reads pages only if either
 * has left the loaded `rows`.
 */
export async function readRowRange({ getPage, query, rows }, anchorRow, targetRow) {
  const indexes = [anchorRow, targetRow].map(({ id }) => rows.findIndex(row => row.id === id));
  if (!indexes.includes(-1)) return rows.slice(Math.min(...indexes), Math.max(...indexes) + 1);
  const readDirection = isBackward =>
    readRowsUntil(getPage, { ...query, isBackward }, anchorRow, targetRow.id);
  const otherRows = (await readDirection(false)) ?? (await readDirection(true)) ?? [];
  return [anchorRow, ...otherRows];
}
