// A plain model of equipment, which shares no code with the services.

const THRESHOLDS = { warning: 0.9, replace: 1 };
const STATUS_RANKS = { fine: 0, warning: 1, replace: 2, service: 1 };

export const createModel = () => ({ items: [], activities: [], statusesById: {} });

/** The bike that `item` is on at `timeMs`, or null. */
export function getBikeIdAt(item, timeMs) {
  if (item.retiredAtMs !== null && timeMs >= item.retiredAtMs) return null;
  return item.moves.findLast(move => move.timeMs <= timeMs)?.bikeId ?? null;
}

/** The `{km, hours, count}` of the activities that count for `item` from `sinceMs` on. */
export function sumActivities(model, item, sinceMs = 0) {
  const totals = { km: 0, hours: 0, count: 0 };
  for (const { startTimeMs, equipmentIds, isIndoor, distanceM, movingTimeS } of model.activities) {
    const isOnBike = equipmentIds.includes(getBikeIdAt(item, startTimeMs));
    const isCounted =
      equipmentIds.includes(item.id) || (isOnBike && (item.countsIndoor || !isIndoor));
    if (!isCounted || startTimeMs < sinceMs) continue;
    totals.km += distanceM / 1000;
    totals.hours += movingTimeS / 3600;
    totals.count += 1;
  }
  return totals;
}

export function computeItemState(model, item) {
  const { km, hours, count } = sumActivities(model, item);
  const [usedKm, usedH] = [item.initialKm + km, item.initialH + hours];
  const fraction = Math.max(usedKm / item.limitKm, usedH / (item.limitH ?? Infinity));
  const status =
    Object.keys(THRESHOLDS).findLast(name => fraction > THRESHOLDS[name] - 1e-9) ?? 'fine';
  return { usedKm, usedH, activityCount: count, status };
}

/** "<equipmentId> <kind>" for each threshold that was crossed since the last call. */
export function takeExpectedNotices(model) {
  const alerts = model.items
    .filter(item => item.retiredAtMs === null)
    .filter(
      item =>
        !model.items.some(
          bike => bike.id === getBikeIdAt(item, Infinity) && bike.retiredAtMs !== null,
        ),
    )
    .flatMap(item => [
      { item, id: item.id, status: computeItemState(model, item).status },
      ...item.reminders.map(({ name, intervalKm, sinceMs }) => ({
        item,
        id: `${item.id} ${name}`,
        status: sumActivities(model, item, sinceMs).km > intervalKm - 1e-9 ? 'service' : 'fine',
      })),
    ]);
  const crossings = alerts.filter(
    ({ id, status }) => STATUS_RANKS[status] > STATUS_RANKS[model.statusesById[id] ?? 'fine'],
  );
  model.statusesById = Object.fromEntries(alerts.map(({ id, status }) => [id, status]));
  return crossings.map(({ item, status }) => `${item.id} ${status}`);
}
