// A usage range, `{linkedId, isIndoor, exceptIds, fromMs, toMs}`, selects the activities that are
// linked to `linkedId` but to none of `exceptIds` and start in [fromMs, toMs).
import { groupBy } from '../collections.js';
import { MAX_START_TIME_MS } from '../constants/limits.js';
import { MILLISECONDS_PER_DAY } from '../constants/time.js';

export const END_OF_TIME_MS = MAX_START_TIME_MS + 1;

/** The period of each row of `equipment_buckets`. Changing it takes a migration. */
export const USAGE_BUCKET_MS = 14 * MILLISECONDS_PER_DAY;

export const getBucketIndex = ({ timeMs }) => Math.floor(timeMs / USAGE_BUCKET_MS);

export const clipRanges = (ranges, fromMs, toMs = END_OF_TIME_MS) =>
  ranges
    .filter(range => range.fromMs < toMs && range.toMs > fromMs)
    .map(range => ({
      ...range,
      fromMs: Math.max(range.fromMs, fromMs),
      toMs: Math.min(range.toMs, toMs),
    }));

export const clipToBucket = (ranges, bucketIndex) =>
  clipRanges(ranges, bucketIndex * USAGE_BUCKET_MS, (bucketIndex + 1) * USAGE_BUCKET_MS);

/** Cuts `ranges` at each of the ascending `timesMs`. */
export const splitRanges = (ranges, timesMs) =>
  [0, ...timesMs].flatMap((fromMs, index) => clipRanges(ranges, fromMs, timesMs[index]));

/**
 * The disjoint ranges that count for `item`: its own links and its `spans`. Only the items in the Set
 * `linkedIds` have links, and leaving out the others lets the parts of a bike share their ranges.
 */
export function buildUsageRanges(item, spans, linkedIds) {
  const ownSpan = { linkedId: item.id, exceptIds: [], fromMs: 0, toMs: END_OF_TIME_MS };
  return [ownSpan, ...spans]
    .filter(({ linkedId }) => linkedIds.has(linkedId))
    .flatMap(span => {
      const { linkedId, fromMs, toMs } = span;
      const exceptIds = [...new Set(span.exceptIds)].filter(id => linkedIds.has(id)).sort();
      const settings = span === ownSpan || item.countsIndoor ? [false, true] : [false];
      return settings.map(isIndoor => ({ linkedId, isIndoor, exceptIds, fromMs, toMs }));
    });
}

/**
 * Cuts overlapping `ranges` into disjoint `slices`, so that a bike's rides are read once for all of
 * its parts. A gap between ranges has no slice. `getSliceSpan(range)` is the `[start, end)` of the
 * indexes of the slices that it covers.
 */
export function sliceUsageRanges(ranges) {
  const getKey = ({ linkedId, isIndoor, exceptIds }) => `${linkedId} ${isIndoor} ${exceptIds}`;
  const slices = [];
  const indexMapsByKey = new Map();
  for (const [key, group] of groupBy(ranges, getKey)) {
    // For each bound, the latest end of the ranges that start there.
    const endsByTimeMs = new Map();
    for (const { fromMs, toMs } of group) {
      endsByTimeMs.set(fromMs, Math.max(toMs, endsByTimeMs.get(fromMs) ?? toMs));
      if (!endsByTimeMs.has(toMs)) endsByTimeMs.set(toMs, toMs);
    }
    const timesMs = [...endsByTimeMs.keys()].sort((a, b) => a - b);
    const indexesByTimeMs = new Map();
    let coveredUntilMs = -Infinity;
    timesMs.forEach((fromMs, index) => {
      indexesByTimeMs.set(fromMs, slices.length);
      coveredUntilMs = Math.max(coveredUntilMs, endsByTimeMs.get(fromMs));
      if (coveredUntilMs > fromMs) slices.push({ ...group[0], fromMs, toMs: timesMs[index + 1] });
    });
    indexMapsByKey.set(key, indexesByTimeMs);
  }

  function getSliceSpan(range) {
    const indexesByTimeMs = indexMapsByKey.get(getKey(range));
    return [indexesByTimeMs.get(range.fromMs), indexesByTimeMs.get(range.toMs)];
  }

  return { slices, getSliceSpan };
}
