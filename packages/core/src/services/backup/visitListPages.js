import { listIds } from '@lapwing/shared/collections.js';

/** Awaits `visitPage(activityIds)` for each page of the list's `{filter, sort, limit}`. */
export async function visitListPages(list, request, visitPage) {
  let cursor = null;
  do {
    const { rows, hasMore } = await list.getPage({ ...request, cursor });
    await visitPage(listIds(rows));
    cursor = hasMore ? rows.at(-1) : null;
  } while (cursor);
}
