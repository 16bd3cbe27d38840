import { LapwingError } from '@lapwing/shared/LapwingError.js';

// 100,000 activities at the smallest page size. A longer list is a service that ignores paging.
const MAX_PAGE_COUNT = 4000;

/** Yields each `{items, nextPage}` of `readPage(page)`, until one has no `nextPage`. */
export async function* readPages(readPage, firstPage) {
  let page = firstPage;
  for (let pageCount = 1; ; pageCount++) {
    const { items, nextPage } = await readPage(page);
    if (nextPage && (nextPage === page || pageCount === MAX_PAGE_COUNT)) {
      throw new LapwingError('service_malformed_reply', `paging repeats at page ${pageCount}`);
    }
    yield { items, nextPage };
    if (!nextPage) return;
    page = nextPage;
  }
}

export async function readAllItems(readPage) {
  const allItems = [];
  for await (const { items } of readPages(readPage)) allItems.push(...items);
  return allItems;
}
