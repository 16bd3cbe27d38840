// Derives where each part was from the mount records, `{id, moveId, partId, parentId, timeMs,
// sequence}`. The result is valid for any set of them, so also for the merge of two devices' records.
import { appendToGroup, compareTexts, groupBy, indexById, listIds } from '../collections.js';
import { canHold, isMountable, isWheelPart, SINGLE_PART_TYPES } from './equipmentTypes.js';
import { findItemInService, isRetiredAt } from './succession.js';
import { END_OF_TIME_MS } from './usageRanges.js';

// A mount of release 1 has no `sequence`, and displaces nothing.
const hasSequence = mount => mount.sequence !== null;

export const compareMounts = (a, b) =>
  a.timeMs - b.timeMs ||
  a.sequence - b.sequence ||
  (hasSequence(a) && compareTexts(a.moveId, b.moveId)) ||
  compareTexts(a.id, b.id);

function createAssembly(items) {
  const periodsByPartId = new Map();
  const parentsByPart = new Map();

  /** `item`, what holds it, and so on. */
  const listAncestry = item =>
    parentsByPart.has(item) ? [item, ...listAncestry(parentsByPart.get(item))] : [item];

  function placePart(part, parent, { id = null, moveId = null, causeId = null, timeMs }) {
    const previous = periodsByPartId.get(part.id)?.at(-1);
    if (previous) previous.toMs = Math.min(previous.toMs, timeMs);
    appendToGroup(periodsByPartId, part.id, {
      id,
      moveId,
      causeId,
      partId: part.id,
      parentId: parent?.id ?? null,
      fromMs: timeMs,
      toMs: part.retiredAtMs ?? END_OF_TIME_MS,
    });
    if (parent && !isRetiredAt(part, timeMs)) parentsByPart.set(part, parent);
    else parentsByPart.delete(part);
  }

  /** A retired wheel or set is represented by its successor. Parts stay on a retired bike. */
  function resolveParent(part, parent, timeMs) {
    const holder =
      parent && isMountable(parent) ? findItemInService(items, parent, timeMs) : parent;
    return holder && canHold(holder, part) ? holder : undefined;
  }

  function displaceSameTypeParts(part, { moveId, timeMs }) {
    const root = listAncestry(part).at(-1);
    for (const type of SINGLE_PART_TYPES) {
      const sameTypeLists = [...parentsByPart.keys()]
        .filter(other => other.type === type && listAncestry(other).at(-1) === root)
        .map(listAncestry);
      const fittedAncestry = sameTypeLists.find(ancestry => ancestry.includes(part));
      for (const [sameTypePart, holder] of fittedAncestry ? sameTypeLists : []) {
        if (listAncestry(sameTypePart).includes(part)) continue;
        // A wheel that brings a cassette takes the place of the wheel with the other one.
        const isWheelExchanged =
          part.type !== type && holder.type === 'wheel' && !fittedAncestry.includes(holder);
        placePart(isWheelExchanged ? holder : sameTypePart, null, {
          moveId,
          timeMs,
          causeId: part.id,
        });
      }
    }
  }

  function retirePart(part) {
    const { id: causeId, retiredAtMs: timeMs } = part;
    parentsByPart.delete(part);
    for (const [child, parent] of [...parentsByPart]) {
      if (parent === part && !isRetiredAt(child, timeMs))
        placePart(child, resolveParent(child, part, timeMs), { timeMs, causeId });
    }
  }

  return { periodsByPartId, placePart, resolveParent, displaceSameTypeParts, retirePart };
}

/**
 * A Map from the id of each part to its periods in order, `{id, moveId, causeId, partId, parentId,
 * fromMs, toMs}`. `id` is that of the mount, if one starts the period. `causeId` is the item whose
 * fitting or retirement moved the part. Since a type can only be held by a higher one, there is no cycle.
 */
export function derivePeriods(items, mounts) {
  const itemsById = indexById(items);
  const assembly = createAssembly(items);
  const retiringParts = items
    .filter(item => isMountable(item) && item.retiredAtMs !== null)
    .sort((a, b) => b.retiredAtMs - a.retiredAtMs || compareTexts(a.id, b.id));
  const retireUntil = timeMs => {
    while (retiringParts.at(-1)?.retiredAtMs <= timeMs) assembly.retirePart(retiringParts.pop());
  };

  const sortedMounts = mounts.filter(({ partId }) => itemsById.has(partId)).sort(compareMounts);
  const fittedParts = [];
  sortedMounts.forEach((mount, index) => {
    retireUntil(mount.timeMs);
    const [part, target] = [itemsById.get(mount.partId), itemsById.get(mount.parentId)];
    const parent = assembly.resolveParent(part, target, mount.timeMs);
    assembly.placePart(part, parent, parent === target ? mount : { ...mount, causeId: target.id });
    if (parent && hasSequence(mount)) fittedParts.push(part);
    // The parts of one move change places at once.
    const next = sortedMounts[index + 1];
    if (next?.moveId === mount.moveId && next.timeMs === mount.timeMs) return;
    for (const fittedPart of fittedParts.splice(0))
      assembly.displaceSameTypeParts(fittedPart, mount);
  });
  retireUntil(Infinity);
  return assembly.periodsByPartId;
}

const intersectPeriods = (a, b) => ({
  fromMs: Math.max(a.fromMs, b.fromMs),
  toMs: Math.min(a.toMs, b.toMs),
});

/** `span`, cut wherever one of `exceptions` starts or ends, with their `linkedId` among `exceptIds`. */
function addExceptions(span, exceptions) {
  const overlaps = exceptions
    .map(exception => ({ ...exception, ...intersectPeriods(exception, span) }))
    .filter(({ fromMs, toMs }) => fromMs < toMs);
  const timesMs = [
    ...new Set([span, ...overlaps].flatMap(({ fromMs, toMs }) => [fromMs, toMs])),
  ].sort((a, b) => a - b);
  return timesMs.slice(1).map((toMs, index) => {
    const fromMs = timesMs[index];
    const ids = overlaps
      .filter(overlap => overlap.fromMs <= fromMs && fromMs < overlap.toMs)
      .map(({ linkedId }) => linkedId);
    return { ...span, fromMs, toMs, exceptIds: [...span.exceptIds, ...ids] };
  });
}

/**
 * A Map from the id of each part to its spans, `{partId, linkedId, exceptIds, fromMs, toMs}`: the part
 * counts the activities of that period that are linked to `linkedId` but to none of `exceptIds`. No
 * activity is in two spans of a part. A ride that is linked to a wheelset was made on that set, so it
 * does not count for the wheels that were on its bike.
 */
export function deriveSpans(items, periodsByPartId) {
  const itemsById = indexById(items);
  const getType = id => itemsById.get(id).type;
  const wheelsetIds = listIds(items.filter(({ type }) => type === 'wheelset'));

  const listSpans = (ancestryIds, bounds) =>
    (periodsByPartId.get(ancestryIds.at(-1)) ?? []).flatMap(period => {
      const { fromMs, toMs } = intersectPeriods(period, bounds);
      const linkedId = period.parentId;
      if (linkedId === null || fromMs >= toMs) return [];
      const span = { partId: ancestryIds[0], linkedId, exceptIds: ancestryIds, fromMs, toMs };
      if (getType(linkedId) !== 'bike')
        return [span, ...listSpans([...ancestryIds, linkedId], span)];
      const isSwappable = isWheelPart(itemsById.get(period.partId));
      return isSwappable ? { ...span, exceptIds: [...ancestryIds, ...wheelsetIds] } : span;
    });

  const spans = [...periodsByPartId.keys()].flatMap(partId =>
    listSpans([partId], { fromMs: 0, toMs: END_OF_TIME_MS }),
  );
  // A cassette that sits on the bike itself gives way only to a set that has one.
  const isCassetteOn = (span, type) =>
    getType(span.partId) === 'cassette' && getType(span.linkedId) === type;
  const cassetteSetSpans = spans.filter(span => isCassetteOn(span, 'wheelset'));
  const cutSpans = spans.flatMap(span =>
    isCassetteOn(span, 'bike') && span.exceptIds.length === 1
      ? addExceptions(span, cassetteSetSpans)
      : span,
  );
  function addDeletedWheelsets(span) {
    const { deletedWheelsetIds = [] } = itemsById.get(span.partId);
    return getType(span.linkedId) === 'bike'
      ? { ...span, exceptIds: [...span.exceptIds, ...deletedWheelsetIds] }
      : span;
  }
  return groupBy(cutSpans.map(addDeletedWheelsets), span => span.partId);
}

/** The id of what held the part with `periods` at `timeMs`, or null. */
export const getParentIdAt = (periods, timeMs) =>
  periods.find(({ fromMs, toMs }) => fromMs <= timeMs && timeMs < toMs)?.parentId ?? null;
