import { createObservableValue } from '@lapwing/shared/createObservableValue.js';

const PAGE_SIZE = 60;
const PREFETCH_ROW_COUNT = 30;
const RETAINED_ROW_COUNT = 100;
export const MAX_ROW_COUNT = 600;

const INITIAL_STATE = {
  /** The `{filter, sort}` that `rows` answer; null until the first page arrives. */
  query: null,
  rows: [],
  hasPrevious: false,
  hasNext: false,
  /** Increases when the view must drop its scroll position and show `rows[startIndex]`. */
  positionKey: 0,
  startIndex: 0,
  /** Increases with `positionKey`, unless the view is at the top and stays there. */
  mountKey: 0,
  error: null,
};

// An activity that is edited between two reads can come back in both.
function omitRows(rows, omittedRows) {
  const omittedIds = new Set(omittedRows.map(row => row.id));
  return rows.filter(row => !omittedIds.has(row.id));
}

/**
 * A bounded, contiguous part of the list that follows the visible rows. `getPage` is the service
 * method. Each load supersedes the one before it, so a slow result never replaces a newer one.
 */
export function createRowWindow(getPage) {
  const state = createObservableValue(INITIAL_STATE);
  let currentLoad = null;
  let pendingStart = null;
  let firstIndex = 0;
  let visibleCount = 1;

  /** `firstVisibleIndex` is where the first visible row is in the new `rows`, if it moved. */
  function updateState({ firstVisibleIndex = firstIndex, ...changes }) {
    const nextState = { ...state.getValue(), ...changes };
    firstIndex = Math.max(0, Math.min(firstVisibleIndex, nextState.rows.length - 1));
    state.setValue(nextState);
  }

  async function runLoad(readChanges) {
    const load = readChanges().catch(error => ({ error }));
    currentLoad = load;
    const changes = await load;
    if (currentLoad !== load) return;
    currentLoad = null;
    if (!changes.error) pendingStart = null;
    updateState({ error: null, ...changes });
    await extendIfNeeded();
  }

  async function readAround(query, cursor, previousCount, nextCount) {
    const [next, previous] = await Promise.all([
      getPage({ ...query, cursor, limit: nextCount }),
      cursor
        ? getPage({ ...query, cursor, limit: previousCount, isBackward: true })
        : { rows: [], hasMore: false },
    ]);
    const previousRows = omitRows(previous.rows, next.rows);
    return {
      query,
      rows: [...previousRows, ...next.rows],
      hasPrevious: previous.hasMore,
      hasNext: next.hasMore,
      firstVisibleIndex: previousRows.length,
    };
  }

  const isAtTop = () => firstIndex === 0 && !state.getValue().hasPrevious;

  function addPositionKey(changes) {
    const { positionKey, mountKey } = state.getValue();
    const startIndex = changes.firstVisibleIndex;
    return {
      ...changes,
      startIndex,
      positionKey: positionKey + 1,
      mountKey: isAtTop() && startIndex === 0 ? mountKey : mountKey + 1,
    };
  }

  /** Shows `query` from `cursor`, or from its first row. */
  function loadQuery(query, cursor = null) {
    pendingStart = { query, cursor };
    return runLoad(() => readAround(query, cursor, PAGE_SIZE, PAGE_SIZE).then(addPositionKey));
  }

  /** Reads the window again around the first visible row, which keeps its index if it can. */
  async function refreshRows() {
    if (pendingStart) return loadQuery(pendingStart.query, pendingStart.cursor);
    const { query, rows } = state.getValue();
    const { sortValue, localStartMs } = rows[firstIndex] ?? {};
    const cursor = isAtTop() ? null : { sortValue, localStartMs };
    return runLoad(async () => {
      const counts = [firstIndex, rows.length - firstIndex].map(count =>
        Math.max(count, PAGE_SIZE),
      );
      const changes = await readAround(query, cursor, ...counts);
      const isNewRow = row => !rows.some(previousRow => previousRow.id === row.id);
      // Holding the scroll position would leave a new first row out of sight.
      const hasNewFirstRow = !cursor && changes.rows.slice(0, 1).some(isNewRow);
      return hasNewFirstRow ? addPositionKey(changes) : changes;
    });
  }

  async function readAdjacentPage(isBackward) {
    const { query, rows } = state.getValue();
    const cursor = rows[isBackward ? 0 : rows.length - 1];
    const page = await getPage({ ...query, cursor, isBackward, limit: PAGE_SIZE });
    const newRows = omitRows(page.rows, rows);
    return isBackward
      ? {
          rows: [...newRows, ...rows],
          hasPrevious: page.hasMore,
          firstVisibleIndex: firstIndex + newRows.length,
        }
      : { rows: [...rows, ...newRows], hasNext: page.hasMore };
  }

  // Rows are evicted rarely, and in an update of their own: FlashList corrects its scroll offset only
  // when the number of items changes.
  async function extendIfNeeded() {
    const { rows, hasPrevious, hasNext, error } = state.getValue();
    if (currentLoad || error) return;
    const endIndex = firstIndex + visibleCount;
    const isFull = rows.length + PAGE_SIZE > MAX_ROW_COUNT;
    if (hasNext && rows.length - endIndex <= PREFETCH_ROW_COUNT) {
      if (isFull && firstIndex > RETAINED_ROW_COUNT) {
        updateState({
          rows: rows.slice(firstIndex - RETAINED_ROW_COUNT),
          hasPrevious: true,
          firstVisibleIndex: RETAINED_ROW_COUNT,
        });
      }
      await runLoad(() => readAdjacentPage(false));
    } else if (hasPrevious && firstIndex < PREFETCH_ROW_COUNT) {
      if (isFull)
        updateState({ rows: rows.slice(0, endIndex + RETAINED_ROW_COUNT), hasNext: true });
      await runLoad(() => readAdjacentPage(true));
    }
  }

  return {
    getState: state.getValue,
    subscribe: state.subscribe,
    loadQuery,
    refreshRows,
    /** The view reports its first and last visible row; pages are read and evicted to follow. */
    async setVisibleRows(firstId, lastId) {
      const ids = state.getValue().rows.map(row => row.id);
      if (!ids.includes(firstId)) return;
      firstIndex = ids.indexOf(firstId);
      visibleCount = Math.max(1, ids.indexOf(lastId) - firstIndex + 1);
      await extendIfNeeded();
    },
  };
}
