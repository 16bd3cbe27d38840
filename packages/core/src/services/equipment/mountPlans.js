// Pure functions from a catalog to the patches that equipmentStore.applyChange writes.
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { getLocalDate } from '@lapwing/shared/calc/localTime.js';
import { isMountable } from '@lapwing/shared/equipment/equipmentTypes.js';
import { v4 as createUuid } from 'uuid';
import { getLastBikeId, listPeriods, requireActiveItem, requireRecord } from './catalogLookup.js';

export function assertNotFuture(timeMs, clock) {
  if (timeMs <= clock.getTimeMs()) return;
  throw new LapwingError('equipment_time_in_future', `timeMs ${timeMs} is in the future`);
}

/** Keeps an item's moves and retirement in the order in which they were entered. */
function assertInOrder({ id, name }, timeMs, previousMs = -Infinity, nextMs = Infinity) {
  if (previousMs < timeMs && timeMs < nextMs) return;
  const code = timeMs <= previousMs ? 'equipment_time_too_early' : 'equipment_time_too_late';
  const message = `timeMs ${timeMs} of equipmentId ${id} is outside (${previousMs}, ${nextMs})`;
  throw new LapwingError(code, message, { details: { name } });
}

/** The time of a new event of `items`: `requestedTimeMs` if it is valid, or now if it is absent. */
function resolveEventTimeMs(catalog, items, requestedTimeMs, clock) {
  const getLastMoveMs = item => listPeriods(catalog, item.id).at(-1)?.fromMs ?? -Infinity;
  if (requestedTimeMs === undefined) {
    return Math.max(Math.floor(clock.getTimeMs()), ...items.map(item => getLastMoveMs(item) + 1));
  }
  assertNotFuture(requestedTimeMs, clock);
  for (const item of items) assertInOrder(item, requestedTimeMs, getLastMoveMs(item));
  return requestedTimeMs;
}

export function resolveRetirementTimeMs(catalog, item, requestedTimeMs, clock) {
  const timeMs = resolveEventTimeMs(catalog, [item], requestedTimeMs, clock);
  if (requestedTimeMs === undefined || getLocalDate(clock, timeMs) >= item.startDate) return timeMs;
  const message = `timeMs ${timeMs} is before startDate ${item.startDate}`;
  throw new LapwingError('equipment_time_before_start', message, { details: { name: item.name } });
}

/** The mount records that put each `{part, bikeId}` in place at `timeMs`, as one move. */
export function planMounts(catalog, placements, timeMs) {
  for (const { part, bikeId } of placements) {
    const targetType = bikeId === null ? 'bike' : requireRecord(catalog.items, bikeId).type;
    if (!isMountable(part) || targetType !== 'bike') {
      const message = `type ${part.type} cannot be mounted on type ${targetType}`;
      throw new LapwingError('equipment_not_mountable', message);
    }
  }
  const moveId = createUuid();
  return placements
    .filter(({ part, bikeId }) => bikeId !== getLastBikeId(catalog, part))
    .map(({ part, bikeId }) => ({ id: createUuid(), moveId, partId: part.id, bikeId, timeMs }));
}

export function planMove(catalog, move, clock) {
  const placements = move.placements.map(({ partId, bikeId }) => ({
    part: requireActiveItem(catalog, partId),
    bikeId: bikeId && requireActiveItem(catalog, bikeId).id,
  }));
  const parts = placements.map(({ part }) => part);
  const timeMs = resolveEventTimeMs(catalog, parts, move.timeMs, clock);
  const mounts = planMounts(catalog, placements, timeMs);
  // A spare that is fitted before its start date was first used then.
  const startDate = getLocalDate(clock, timeMs);
  const earlyParts = parts.filter(
    part => part.startDate > startDate && mounts.some(mount => mount.partId === part.id),
  );
  return { items: earlyParts.map(({ id }) => ({ id, startDate })), mounts };
}

/** A start date on the day of `previousTimeMs` follows it to `timeMs`. */
const planStartDate = ({ id, startDate }, previousTimeMs, timeMs, clock) =>
  startDate === getLocalDate(clock, previousTimeMs)
    ? [{ id, startDate: getLocalDate(clock, timeMs) }]
    : [];

/** Gives a move another time, and with it the start date and the retirement that it caused. */
export function planMoveTimeChange(catalog, moveId, timeMs, clock) {
  const { fromMs: previousTimeMs } = requireRecord(catalog.periods, moveId, 'moveId');
  assertNotFuture(timeMs, clock);
  const change = { items: [], mounts: [] };
  for (const period of catalog.periods.filter(candidate => candidate.moveId === moveId)) {
    const part = requireRecord(catalog.items, period.partId);
    const periods = listPeriods(catalog, part.id);
    const index = periods.indexOf(period);
    assertInOrder(part, timeMs, periods[index - 1]?.fromMs, period.toMs);
    change.mounts.push({ id: period.id, timeMs });
    if (index > 0) continue;

    change.items.push(...planStartDate(part, previousTimeMs, timeMs, clock));
    const predecessor = catalog.items.find(item => item.id === part.predecessorId);
    if (predecessor?.retiredAtMs === previousTimeMs) {
      const retiredAtMs = resolveRetirementTimeMs(catalog, predecessor, timeMs, clock);
      change.items.push({ id: predecessor.id, retiredAtMs });
    }
  }
  return change;
}

/** Retires `item`, or corrects the time of its retirement and with it of its successor's start. */
export function planRetirement(catalog, item, requestedTimeMs, clock) {
  const { id, retiredAtMs: previousTimeMs } = item;
  if (previousTimeMs !== null && requestedTimeMs === undefined) return {};
  const timeMs = resolveRetirementTimeMs(catalog, item, requestedTimeMs, clock);
  const patch = { id, retiredAtMs: timeMs };
  const successor = catalog.items.find(other => other.predecessorId === id);
  if (!successor || previousTimeMs === null) return { items: [patch] };

  const [firstPeriod] = listPeriods(catalog, successor.id);
  if (firstPeriod?.fromMs === previousTimeMs) {
    return planMoveTimeChange(catalog, firstPeriod.moveId, timeMs, clock);
  }
  const startPatches = planStartDate(successor, previousTimeMs, timeMs, clock);
  if (startPatches.length > 0)
    assertInOrder(successor, timeMs, -Infinity, successor.retiredAtMs ?? Infinity);
  return { items: [patch, ...startPatches] };
}
