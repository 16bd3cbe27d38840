import { listIds } from '@lapwing/shared/collections.js';

/**
 * Awaits `visitPage(activityIds)` for each page of the list's `{filter, sort, limit}`.
 * With `activityIds`, only those are visited.
 */
export async function visitListPages(list, { activityIds, ...request }, visitPage) {
  const selectedIds = activityIds && new Set(activityIds);
  let cursor = null;
  do {
    const { rows, hasMore } = await list.getPage({ ...request, cursor });
    await visitPage(listIds(rows).filter(id => !selectedIds || selectedIds.has(id)));
    cursor = hasMore ? rows.at(-1) : null;
  } while (cursor);
}
