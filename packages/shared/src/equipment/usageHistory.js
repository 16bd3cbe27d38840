import { hasSameIdentity, isMountable } from './equipmentTypes.js';
import { toUsage } from './summarizeItem.js';
import { getBucketIndex } from './usageRanges.js';
import { getGaugeStatus, getStatusRank, MEASURE_FIELDS } from './wear.js';

const MAX_SHORT_HISTORY_ACTIVITY_COUNT = 300;

/** Whether `item` has few enough activities to read and chart them one by one. */
export const hasShortHistory = item => item.activityCount <= MAX_SHORT_HISTORY_ACTIVITY_COUNT;

const sortByTime = records => [...records].sort((a, b) => a.timeMs - b.timeMs);

/** The usage of `item` after each of `entries`, `{timeMs, distanceM, movingTimeS}`, in order. */
export function accumulateUsage(item, entries) {
  const totals = { distanceM: 0, movingTimeS: 0 };
  return sortByTime(entries).map(({ timeMs, distanceM, movingTimeS }) => {
    totals.distanceM += distanceM;
    totals.movingTimeS += movingTimeS;
    const { usedKm, usedH } = toUsage(totals, item);
    return { timeMs, usedKm, usedH };
  });
}

export const getInitialUsage = item => toUsage({ distanceM: 0, movingTimeS: 0 }, item);

const MEASURE_ENTRIES = Object.entries(MEASURE_FIELDS);

/** Whether `usage`, `{usedKm, usedH}`, gives `item` at least `status`. */
export const hasReachedStatus = (item, usage, status) =>
  MEASURE_ENTRIES.some(
    ([measure, { used, limit }]) =>
      item[limit] !== null &&
      getStatusRank(getGaugeStatus({ measure, used: usage[used], limit: item[limit] })) >=
        getStatusRank(status),
  );

/** The `points` at which an activity took `item` to each status, with that status as `kind`. */
export const listCrossings = (item, points) =>
  ['warning', 'replace'].flatMap(kind => {
    const hasReached = usage => hasReachedStatus(item, usage, kind);
    const point = !hasReached(getInitialUsage(item)) && points.find(hasReached);
    return point ? { kind, ...point } : [];
  });

/** The chart's points from `startMs` to `endMs`: one for each activity, or else for each bucket. */
export function buildUsageSeries(item, points, { startMs, endMs }) {
  const firstPoint = {
    ...getInitialUsage(item),
    timeMs: Math.min(startMs, points[0]?.timeMs ?? endMs),
  };
  const lastPoint = points.at(-1) ?? firstPoint;
  const isLastInBucket = (point, index) =>
    point === lastPoint || getBucketIndex(points[index + 1]) > getBucketIndex(point);
  return [
    firstPoint,
    ...(hasShortHistory(item) ? points : points.filter(isLastInBucket)),
    { ...lastPoint, timeMs: Math.max(lastPoint.timeMs, endMs) },
  ];
}

/** The items that `item` replaced, the latest first. Shoes and bikes also match by name. */
export function listPredecessors(items, item) {
  const predecessorIds = new Set([item.predecessorId]);
  for (const id of predecessorIds) {
    predecessorIds.add(items.find(other => other.id === id)?.predecessorId);
  }
  const isEarlierWithSameName = other =>
    !isMountable(item) && other.startDate < item.startDate && hasSameIdentity(item, other);
  return items
    .filter(other => other.retiredAtMs !== null)
    .filter(other => predecessorIds.has(other.id) || isEarlierWithSameName(other))
    .sort((a, b) => b.retiredAtMs - a.retiredAtMs);
}

function listMoveEvents({ itemsById, periodsByPartId }, item) {
  const getName = id => itemsById.get(id).name;
  const listPartEvents = periods =>
    periods.flatMap(({ moveId, partId, parentId, fromMs }, index) => {
      const previousParentId = periods[index - 1]?.parentId;
      if (parentId === previousParentId) return [];
      const buildEvent = (kind, name) => ({ kind, name, timeMs: fromMs, moveId });
      if (partId === item.id)
        return parentId ? buildEvent('mounted', getName(parentId)) : buildEvent('shelved', null);
      if (parentId === item.id) return buildEvent('partMounted', getName(partId));
      return previousParentId === item.id ? buildEvent('partRemoved', getName(partId)) : [];
    });
  return [...periodsByPartId.values()].flatMap(listPartEvents);
}

/**
 * What was done to `item`, in order: `{kind, timeMs, name?}`. A move has its `moveId` and a service
 * its `serviceEntryId`.
 */
export function listEvents(catalog, item, startMs) {
  return sortByTime([
    { kind: 'started', timeMs: startMs, ...getInitialUsage(item) },
    ...listMoveEvents(catalog, item),
    ...catalog.serviceEntries
      .filter(entry => entry.equipmentId === item.id)
      .map(({ id, name, timeMs }) => ({ kind: 'serviced', name, timeMs, serviceEntryId: id })),
    ...(item.retiredAtMs === null ? [] : [{ kind: 'retired', timeMs: item.retiredAtMs }]),
  ]);
}

/** `events` and the crossings, the latest first, each with the `usedKm` and `usedH` of its time. */
export function buildHistory(item, events, points) {
  let pointCount = 0;
  return sortByTime([...events, ...listCrossings(item, points)])
    .map(event => {
      while (points[pointCount]?.timeMs < event.timeMs) pointCount++;
      return { ...(points[pointCount - 1] ?? getInitialUsage(item)), ...event };
    })
    .reverse();
}
