import { hasSameIdentity, isMountable } from './equipmentTypes.js';
import { toUsage } from './summarizeItem.js';
import { getGaugeStatus, getStatusRank, MEASURE_FIELDS } from './wear.js';

const MAX_SERIES_POINT_COUNT = 120;

/** The usage of `item` after each of its `activities`, which are in order of start time. */
export function accumulateUsage(item, activities) {
  const totals = { distanceM: 0, movingTimeS: 0 };
  return activities.map(({ startTimeMs, distanceM, movingTimeS }) => {
    totals.distanceM += distanceM;
    totals.movingTimeS += movingTimeS;
    return { timeMs: startTimeMs, ...toUsage(totals, item) };
  });
}

const getInitialUsage = item => toUsage({ distanceM: 0, movingTimeS: 0 }, item);

/** The one of `points` at which `item` reached `status`. Null if no activity took it there. */
export function findCrossingPoint(item, points, status) {
  const hasReached = usage =>
    Object.entries(MEASURE_FIELDS).some(([measure, fields]) => {
      const gauge = { measure, used: usage[fields.used], limit: item[fields.limit] ?? Infinity };
      return getStatusRank(getGaugeStatus(gauge)) >= getStatusRank(status);
    });
  if (points.length === 0 || hasReached(getInitialUsage(item)) || !hasReached(points.at(-1))) {
    return null;
  }
  return points.find(hasReached);
}

/** The chart's points from `startMs` to `endMs`, thinned evenly. */
export function buildUsageSeries(item, points, { startMs, endMs }) {
  const firstPoint = {
    ...getInitialUsage(item),
    timeMs: Math.min(startMs, points[0]?.timeMs ?? endMs),
  };
  const lastPoint = points.at(-1) ?? firstPoint;
  const stride = Math.ceil(points.length / MAX_SERIES_POINT_COUNT);
  return [
    firstPoint,
    ...points.filter((_, index) => (points.length - 1 - index) % stride === 0),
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

function listMoveEvents({ items, periods }, item) {
  const getName = id => items.find(other => other.id === id)?.name;
  return periods.flatMap(({ moveId, partId, bikeId, fromMs }, index) => {
    const buildEvent = (kind, name) => ({ kind, name, timeMs: fromMs, moveId });
    if (partId === item.id) {
      return getName(bikeId) ? buildEvent('mounted', getName(bikeId)) : buildEvent('shelved', null);
    }
    if (bikeId === item.id) return buildEvent('partMounted', getName(partId));
    const previous = periods[index - 1];
    const leftItem = previous?.partId === partId && previous.bikeId === item.id;
    return leftItem ? buildEvent('partRemoved', getName(partId)) : [];
  });
}

/**
 * What happened to `item`, the latest first: `{kind, timeMs, usedKm, usedH, name?}`. A move has its
 * `moveId` and a service its `serviceEntryId`.
 */
export function buildHistory(catalog, item, points, startMs) {
  const events = [
    { kind: 'started', timeMs: startMs, ...getInitialUsage(item) },
    ...listMoveEvents(catalog, item),
    ...catalog.serviceEntries
      .filter(entry => entry.equipmentId === item.id)
      .map(({ id, name, timeMs }) => ({ kind: 'serviced', name, timeMs, serviceEntryId: id })),
    ...['warning', 'replace'].flatMap(status => {
      const point = findCrossingPoint(item, points, status);
      return point ? { kind: status, ...point } : [];
    }),
    ...(item.retiredAtMs === null ? [] : [{ kind: 'retired', timeMs: item.retiredAtMs }]),
  ];

  let pointCount = 0;
  return events
    .sort((a, b) => a.timeMs - b.timeMs)
    .map(event => {
      while (points[pointCount]?.timeMs < event.timeMs) pointCount++;
      return { ...(points[pointCount - 1] ?? getInitialUsage(item)), ...event };
    })
    .reverse();
}
