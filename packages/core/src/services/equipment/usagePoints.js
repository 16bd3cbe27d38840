import { toUsage } from '@lapwing/shared/equipment/summarizeItem.js';
import {
  accumulateUsage,
  getInitialUsage,
  hasReachedStatus,
  hasShortHistory,
  listCrossings,
} from '@lapwing/shared/equipment/usageHistory.js';
import { clipRanges, clipToBucket, getBucketIndex } from '@lapwing/shared/equipment/usageRanges.js';
import { uniq } from 'es-toolkit/array';
import {
  readActivityEntries,
  readBucketEntries,
  readUsageTotals,
} from '../../repositories/equipment/usage.js';

function planActivityRead({ item, ranges }, getBucketEntries) {
  if (hasShortHistory(item)) return { item, ranges, bucketEntries: [] };
  const entries = getBucketEntries(ranges);
  const crossings = listCrossings(item, accumulateUsage(item, entries));
  const bucketIndexes = uniq(crossings.map(getBucketIndex));
  return {
    item,
    ranges: bucketIndexes.flatMap(bucketIndex => clipToBucket(ranges, bucketIndex)),
    bucketEntries: entries.filter(entry => !bucketIndexes.includes(getBucketIndex(entry))),
  };
}

/**
 * The usage over time of each `{item, ranges}`. A short history has a point for each activity. A long
 * one has these only in the buckets where it crosses a threshold; elsewhere its usage is exact at
 * the end of each bucket and at each time that no range spans.
 */
export async function readUsagePoints(database, requests) {
  const listRanges = reads => reads.map(({ ranges }) => ranges);
  const longRequests = requests.filter(({ item }) => !hasShortHistory(item));
  const getBucketEntries = await readBucketEntries(database, listRanges(longRequests));
  const reads = requests.map(request => planActivityRead(request, getBucketEntries));
  const getActivityEntries = await readActivityEntries(database, listRanges(reads));
  return reads.map(({ item, ranges, bucketEntries }) =>
    accumulateUsage(item, [...bucketEntries, ...getActivityEntries(ranges)]),
  );
}

const isAtLimit = (item, usage) => hasReachedStatus(item, usage, 'replace');

/**
 * Returns `readLimitTimes(requests)`, which takes `{item, ranges}` for each item at its limit and
 * resolves a Map from its id to the start of the activity that took it there. A search reads the item's
 * whole history, so the previous result is tried first: two sums show whether it is still right.
 */
export function createLimitTimeReader(database) {
  let previousTimesById = new Map();

  async function verifyPreviousTimes(requests) {
    const checks = requests
      .map(request => ({ ...request, timeMs: previousTimesById.get(request.item.id) }))
      .filter(({ timeMs }) => timeMs !== undefined)
      .map(({ item, ranges, timeMs }) => {
        const rangeLists = [timeMs, timeMs + 1].map(toMs => clipRanges(ranges, 0, toMs));
        return { item, timeMs, rangeLists };
      });
    const getTotals = await readUsageTotals(
      database,
      checks.flatMap(({ rangeLists }) => rangeLists),
    );
    const isCrossing = ({ item, rangeLists: [before, after] }) =>
      !isAtLimit(item, toUsage(getTotals(before), item)) &&
      isAtLimit(item, toUsage(getTotals(after), item));
    return new Map(checks.filter(isCrossing).map(({ item, timeMs }) => [item.id, timeMs]));
  }

  return async function readLimitTimes(requests) {
    const timesById = await verifyPreviousTimes(requests);
    const searches = requests.filter(
      ({ item }) => !timesById.has(item.id) && !isAtLimit(item, getInitialUsage(item)),
    );
    const pointLists = await readUsagePoints(database, searches);
    searches.forEach(({ item }, index) =>
      timesById.set(item.id, pointLists[index].find(point => isAtLimit(item, point))?.timeMs),
    );
    previousTimesById = timesById;
    return timesById;
  };
}
