// Pure functions from a catalog to the patches that equipmentStore.applyChange writes.
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { getDayStartMs, getLocalDate, getToday } from '@lapwing/shared/calc/localTime.js';
import {
  canHold,
  isMountable,
  isWheelPart,
  SINGLE_PART_TYPES,
} from '@lapwing/shared/equipment/equipmentTypes.js';
import { getParentIdAt } from '@lapwing/shared/equipment/mountTimeline.js';
import { findSuccessor } from '@lapwing/shared/equipment/succession.js';
import { difference } from 'es-toolkit/array';
import { v4 as createUuid } from 'uuid';
import {
  createItemError,
  listMounts,
  listPeriods,
  requireActiveItem,
  requireRecord,
} from './catalogLookup.js';

export const toDeletion = ({ id }) => ({ id, deleted: true });

export function assertNotFuture(timeMs, clock) {
  if (timeMs <= clock.getTimeMs()) return;
  throw new LapwingError('equipment_time_in_future', `timeMs ${timeMs} is in the future`);
}

/** Keeps an item's moves and retirement in the order in which they were entered. */
function assertInOrder(item, timeMs, previousMs = -Infinity, nextMs = Infinity) {
  if (previousMs < timeMs && timeMs < nextMs) return;
  const code = timeMs <= previousMs ? 'equipment_time_too_early' : 'equipment_time_too_late';
  throw createItemError(code, item, `timeMs ${timeMs} is outside (${previousMs}, ${nextMs})`);
}

/** The mounts that wait for the start date of their part. */
const listPendingMounts = ({ mounts, itemsById }, clock) =>
  mounts.filter(
    ({ partId, timeMs }) =>
      timeMs > clock.getTimeMs() && itemsById.get(partId).startDate > getToday(clock),
  );

/** The time of a new event of `items`: `requestedTimeMs` if it is valid, or now if it is absent. */
export function resolveEventTimeMs(catalog, items, requestedTimeMs, clock) {
  const mounts = difference(catalog.mounts, listPendingMounts(catalog, clock));
  const getLastMoveMs = isMatch => mounts.findLast(isMatch)?.timeMs ?? -Infinity;
  const getOwnMoveMs = item => getLastMoveMs(({ partId }) => partId === item.id);
  if (requestedTimeMs === undefined) {
    // The part that this one displaces may have been fitted on a device whose clock is ahead.
    const sameTypeMoveMs = getLastMoveMs(({ partId }) =>
      items.some(({ type }) => type === catalog.itemsById.get(partId).type),
    );
    const nowMs = Math.floor(clock.getTimeMs());
    return Math.max(nowMs, sameTypeMoveMs, ...items.map(item => getOwnMoveMs(item) + 1));
  }
  assertNotFuture(requestedTimeMs, clock);
  for (const item of items) assertInOrder(item, requestedTimeMs, getOwnMoveMs(item));
  return requestedTimeMs;
}

function buildMounts({ mounts }, placements, timeMs) {
  const moveId = createUuid();
  const sequence = mounts.reduce((last, mount) => Math.max(last, mount.sequence), 0) + 1;
  return placements.map(({ partId, parentId }) => {
    return { id: createUuid(), moveId, partId, parentId, timeMs, sequence };
  });
}

function assertFits({ items }, { part, parentId }, placements) {
  if (!(parentId === null ? isMountable(part) : canHold(requireRecord(items, parentId), part)))
    throw createItemError('equipment_not_mountable', part, `parentId ${parentId} cannot hold it`);
  const hasConflict = placements.some(
    other => other.part !== part && other.part.type === part.type && other.parentId === parentId,
  );
  if (parentId !== null && hasConflict && SINGLE_PART_TYPES.includes(part.type))
    throw createItemError('equipment_single_part', part, `parentId ${parentId} would get two`);
}

/** The mount records that put each `{part, parentId}` in place at `timeMs`, as one move. */
export function planMounts(catalog, placements, timeMs) {
  for (const placement of placements) assertFits(catalog, placement, placements);
  const changedPlacements = placements
    .map(({ part, parentId }) => ({ partId: part.id, parentId }))
    .filter(
      ({ partId, parentId }) => parentId !== getParentIdAt(listPeriods(catalog, partId), timeMs),
    );
  return buildMounts(catalog, changedPlacements, timeMs);
}

const listAllPeriods = ({ periodsByPartId }) =>
  [...periodsByPartId.values()].flat().filter(({ fromMs, toMs }) => fromMs < toMs);

/** The patch of the mount that starts `period`, or a new mount if another event started it. */
const planPeriodMounts = (catalog, period) =>
  period.id
    ? [{ id: period.id, parentId: period.parentId }]
    : buildMounts(catalog, [period], period.fromMs);

/** The mounts that keep the moves which `causeIds` have caused from `fromMs` on, once they no longer do. */
export const planCausedMounts = (catalog, causeIds, fromMs = 0) =>
  listAllPeriods(catalog)
    .filter(period => causeIds.includes(period.causeId) && period.fromMs >= fromMs)
    .flatMap(period => planPeriodMounts(catalog, period));

/** The mounts that turn every period on `holderId` into one on the shelf. */
export const planDetachment = (catalog, holderId) =>
  listAllPeriods(catalog)
    .filter(({ parentId }) => parentId === holderId)
    .flatMap(period => planPeriodMounts(catalog, { ...period, parentId: null }));

/** The mount that keeps a retired `part` off its last holder when it is brought back. */
export const planShelving = (catalog, { id: partId, retiredAtMs }) =>
  listPeriods(catalog, partId).at(-1)?.parentId
    ? buildMounts(catalog, [{ partId, parentId: null }], retiredAtMs)
    : [];

export function planMove(catalog, move, clock) {
  const placements = move.placements.map(({ partId, parentId }) => ({
    part: requireActiveItem(catalog, partId),
    parentId: parentId && requireActiveItem(catalog, parentId).id,
  }));
  const parts = placements.map(({ part }) => part);
  const timeMs = resolveEventTimeMs(catalog, parts, move.timeMs, clock);
  const mounts = planMounts(catalog, placements, timeMs);
  const pendingMounts = listPendingMounts(catalog, clock).filter(({ partId }) =>
    parts.some(({ id }) => id === partId),
  );
  const movedParts = parts.filter(({ id }) => mounts.some(({ partId }) => partId === id));
  return combineChanges([
    { mounts: [...mounts, ...pendingMounts.map(toDeletion)] },
    ...movedParts.map(part => planEarlyUse(catalog, part, timeMs, clock)),
  ]);
}

/** A spare that is used before its start date starts then, and so do the parts that came with it. */
export function planEarlyUse(catalog, part, timeMs, clock) {
  const startDate = getLocalDate(clock, timeMs);
  if (part.startDate <= startDate) return {};
  const mounts = listFirstMountsOn(catalog, part, clock);
  const dayStartMs = getDayStartMs(startDate, clock.getUtcOffsetS);
  return {
    items: [part.id, ...mounts.map(({ partId }) => partId)].map(id => ({ id, startDate })),
    mounts: mounts.map(({ id }) => ({ id, timeMs: dayStartMs })),
  };
}

/** The mounts of the parts that were added on `holder`, at any depth, with its start date. */
function listFirstMountsOn(catalog, holder, clock) {
  return catalog.items.flatMap(part => {
    const [mount] = listMounts(catalog, part.id);
    const isAddedWithHolder =
      mount?.parentId === holder.id &&
      canHold(holder, part) &&
      part.predecessorId === null &&
      [part.startDate, getLocalDate(clock, mount.timeMs)].every(date => date === holder.startDate);
    return isAddedWithHolder ? [mount, ...listFirstMountsOn(catalog, part, clock)] : [];
  });
}

/** Fits a wheelset to a bike. The bike's set goes where that came from, and loose wheels to the shelf. */
export function planSwap(catalog, { wheelsetId, bikeId, timeMs: requestedTimeMs }, clock) {
  const wheelset = requireActiveItem(catalog, wheelsetId);
  const timeMs = resolveEventTimeMs(catalog, [wheelset], requestedTimeMs, clock);
  const getParentId = part => getParentIdAt(listPeriods(catalog, part.id), timeMs);
  const origin = catalog.itemsById.get(getParentId(wheelset));
  if (origin?.id === bikeId) return {};
  const exchangeId = origin?.retiredAtMs === null ? origin.id : null;
  const removals = catalog.items
    .filter(part => isWheelPart(part) && part.retiredAtMs === null && getParentId(part) === bikeId)
    .map(({ id, type }) => ({ partId: id, parentId: type === 'wheelset' ? exchangeId : null }));
  const placements = [{ partId: wheelsetId, parentId: bikeId }, ...removals];
  return planMove(catalog, { placements, timeMs: requestedTimeMs }, clock);
}

/** A start date on the day of `previousTimeMs`, and reminders from that time, follow it to `timeMs`. */
function planStartChange({ reminders }, { id, startDate }, previousTimeMs, timeMs, clock) {
  const isOnStartDate = startDate === getLocalDate(clock, previousTimeMs);
  return {
    items: isOnStartDate ? [{ id, startDate: getLocalDate(clock, timeMs) }] : [],
    reminders: reminders
      .filter(
        ({ equipmentId, createdAtMs }) => equipmentId === id && createdAtMs === previousTimeMs,
      )
      .map(reminder => ({ id: reminder.id, createdAtMs: timeMs })),
  };
}

/** One change with the patches of all `changes`. */
export function combineChanges(changes) {
  const combined = {};
  for (const [tableKey, patches] of changes.flatMap(change => Object.entries(change)))
    combined[tableKey] = [...(combined[tableKey] ?? []), ...patches];
  return combined;
}

/** Gives a move another time, and with it the start date and the retirement that it caused. */
export function planMoveTimeChange(catalog, moveId, timeMs, clock) {
  const { timeMs: previousTimeMs } = requireRecord(catalog.mounts, moveId, 'moveId');
  if (timeMs === previousTimeMs) return {};

  function planPeriodChange(period, index, periods) {
    if (period.moveId !== moveId) return [];
    const part = catalog.itemsById.get(period.partId);
    assertInOrder(part, timeMs, periods[index - 1]?.fromMs, period.toMs);
    const changes = [{ mounts: period.id ? [{ id: period.id, timeMs }] : [] }];
    if (index > 0) return changes;

    changes.push(planStartChange(catalog, part, previousTimeMs, timeMs, clock));
    const predecessor = catalog.itemsById.get(part.predecessorId);
    if (predecessor?.retiredAtMs !== previousTimeMs) return changes;
    const retiredAtMs = resolveEventTimeMs(catalog, [predecessor], timeMs, clock);
    return [...changes, { items: [{ id: predecessor.id, retiredAtMs }] }];
  }

  return combineChanges(
    [...catalog.periodsByPartId.values()].flatMap(periods => periods.flatMap(planPeriodChange)),
  );
}

/** Retires `item`, or corrects the time of its retirement and with it of its successor's start. */
export function planRetirement(catalog, item, requestedTimeMs, clock) {
  const { id, retiredAtMs: previousTimeMs } = item;
  if (previousTimeMs !== null && requestedTimeMs === undefined) return {};
  const timeMs = resolveEventTimeMs(catalog, [item], requestedTimeMs, clock);
  const change = { items: [{ id, retiredAtMs: timeMs }] };
  const successor = findSuccessor(catalog.items, item);
  if (!successor || previousTimeMs === null) return change;

  const [firstMount] = listMounts(catalog, successor.id);
  if (firstMount?.timeMs === previousTimeMs)
    return planMoveTimeChange(catalog, firstMount.moveId, timeMs, clock);
  assertInOrder(successor, timeMs, -Infinity, (successor.retiredAtMs ?? Infinity) + 1);
  return combineChanges([
    change,
    planStartChange(catalog, successor, previousTimeMs, timeMs, clock),
  ]);
}
