import {
  accumulateUsage,
  hasShortHistory,
  listCrossings,
} from '@lapwing/shared/equipment/usageHistory.js';
import { clipToBucket, getBucketIndex } from '@lapwing/shared/equipment/usageRanges.js';
import { uniq } from 'es-toolkit/array';
import { readActivityEntries, readBucketEntries } from '../../repositories/equipment/usage.js';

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
