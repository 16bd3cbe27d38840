import { maxBy } from 'es-toolkit/array';

export function appendToGroup(groups, key, item) {
  if (groups.has(key)) groups.get(key).push(item);
  else groups.set(key, [item]);
}

/** `Map.groupBy`, which Hermes lacks. Unlike an object, the Map is safe for keys read from files. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) appendToGroup(groups, getKey(item), item);
  return groups;
}

/** The items with the most frequent key. Of equally large groups, the first is selected. */
export const selectLargestGroup = (items, getKey) =>
  maxBy([...groupBy(items, getKey).values()], group => group.length) ?? [];

/** Batches of at most `maxSize` in total. An item that exceeds `maxSize` is a batch by itself. */
export function splitByTotalSize(items, getSize, maxSize) {
  const batches = [];
  let totalSize = Infinity;
  for (const item of items) {
    const size = getSize(item);
    if (totalSize + size > maxSize) {
      batches.push([]);
      totalSize = 0;
    }
    batches.at(-1).push(item);
    totalSize += size;
  }
  return batches;
}

export const indexById = records => new Map(records.map(record => [record.id, record]));

export const listIds = records => records.map(({ id }) => id);

export const compareTexts = (a, b) => Number(a > b) - Number(a < b);
