// Decides how links follow a change of the items: a retirement that is entered, corrected or undone
// passes the activities between its two times to the item that the new time implies.
import { compact } from 'es-toolkit/array';
import { indexById } from '../collections.js';
import { getEditTimeMs, getValue, listEntries } from '../records/fields.js';
import { hasMatchingRule, selectRuleItems } from './equipmentRules.js';
import { areAlternatives, getSlot, RETIRED_LINK_PREFIX, SLOT_PREFIX } from './equipmentTypes.js';
import { findItemInService, findSuccessor, isRetiredAt } from './succession.js';
import { END_OF_TIME_MS } from './usageRanges.js';

/**
 * `{item, stored, previous}` for each item whose slot or retirement has changed. Bring back moves no
 * link, so after it `previous` is the `stored` item without its retirement.
 */
function listItemChanges(previousItems, items) {
  const previousById = indexById(previousItems);
  return items
    .filter(({ id }) => previousById.has(id))
    .map(item => {
      const stored = previousById.get(item.id);
      const isReinstated = item.reinstatementCount > stored.reinstatementCount;
      return { item, stored, previous: isReinstated ? { ...stored, retiredAtMs: null } : stored };
    })
    .filter(
      ({ item, stored }) =>
        item.retiredAtMs !== stored.retiredAtMs || getSlot(item) !== getSlot(stored),
    );
}

function listScopes({ item, stored, previous }) {
  const timesMs = [item, stored, previous].map(({ retiredAtMs }) => retiredAtMs ?? END_OF_TIME_MS);
  const [fromMs, toMs] = [Math.min(...timesMs), Math.max(...timesMs)];
  return compact([
    getSlot(item) !== getSlot(stored) && { linkedId: item.id },
    fromMs < toMs && { fromMs, toMs },
  ]);
}

/**
 * Returns the `scopes` of the activities that can be affected, `{fromMs, toMs}` or `{linkedId}`, and
 * `planTransfer(record, activity)`, a Map from field names to the `{value, editTimeMs}` that they get.
 * A link keeps its edit time, so that the user's choice stays a choice and a rule's link stays automatic.
 */
export function createLinkTransfer(previousItems, items) {
  const itemsById = indexById(items);
  const changes = listItemChanges(previousItems, items);
  const changesById = new Map(changes.map(change => [change.item.id, change]));
  // The successors of replacements that were undone.
  const withdrawnById = indexById(
    previousItems.filter(
      ({ id, predecessorId }) =>
        !itemsById.has(id) && changesById.get(predecessorId)?.item.retiredAtMs === null,
    ),
  );

  const wasRetiredAt = (item, timeMs) =>
    isRetiredAt(changesById.get(item.id)?.previous ?? item, timeMs);
  const hasReturnedAt = (item, timeMs) => wasRetiredAt(item, timeMs) && !isRetiredAt(item, timeMs);

  function findLinkTarget(item, timeMs) {
    if (isRetiredAt(item, timeMs) && !wasRetiredAt(item, timeMs))
      return findItemInService(items, item, timeMs);
    const lineage = new Set([item]);
    for (const { predecessorId } of lineage) {
      const predecessor = itemsById.get(predecessorId);
      if (predecessor && hasReturnedAt(predecessor, timeMs)) lineage.add(predecessor);
    }
    return [...lineage].at(-1);
  }

  function planTransfer(record, activity) {
    const writes = new Map();
    const readField = name =>
      writes.get(name) ?? {
        value: getValue(record, name),
        editTimeMs: getEditTimeMs(record, name),
      };
    const writeField = (name, value, editTimeMs = null) => writes.set(name, { value, editTimeMs });
    const getHolder = slot => itemsById.get(readField(SLOT_PREFIX + slot).value);
    const isSelected = (candidates, item) =>
      selectRuleItems(candidates, activity).some(({ id }) => id === item.id);

    function passLink(slot, id) {
      const item = itemsById.get(id) ?? itemsById.get(withdrawnById.get(id)?.predecessorId);
      if (!item) return;
      const target = findLinkTarget(item, activity.startTimeMs);
      // A second pair of shoes from release 1 has its id as its slot, and keeps that.
      const isExtra = slot === id && getSlot(changesById.get(id)?.stored ?? item) !== id;
      const targetSlot = target && (isExtra ? target.id : getSlot(target));
      if (target?.id === id && targetSlot === slot) return;
      const { editTimeMs } = readField(SLOT_PREFIX + slot);
      writeField(SLOT_PREFIX + slot, null);
      if (target) {
        if (!getHolder(targetSlot)) writeField(SLOT_PREFIX + targetSlot, target.id, editTimeMs);
        return;
      }
      // No rule would bring this link back if the retirement were corrected again.
      if (editTimeMs !== null || !isSelected(previousItems, item))
        writeField(RETIRED_LINK_PREFIX + id, true, editTimeMs);
      const other = selectRuleItems(items, activity).find(match => areAlternatives(item, match));
      if (other && !isExtra) writeField(SLOT_PREFIX + getSlot(other), other.id);
    }

    function returnLink(item) {
      const slot = getSlot(item);
      const retiredLink = readField(RETIRED_LINK_PREFIX + item.id);
      if (retiredLink.value) writeField(RETIRED_LINK_PREFIX + item.id, null);
      if (readField(SLOT_PREFIX + slot).editTimeMs !== null) return;
      const holder = getHolder(slot);
      if (
        retiredLink.value ||
        (isSelected(items, item) && (!holder || hasMatchingRule(holder, activity)))
      )
        writeField(SLOT_PREFIX + slot, item.id, retiredLink.editTimeMs);
    }

    for (const [slot, id] of listEntries(record, SLOT_PREFIX)) passLink(slot, id);
    for (const { item } of changes) {
      if (hasReturnedAt(item, activity.startTimeMs) && !findSuccessor(previousItems, item))
        returnLink(item);
    }
    return writes;
  }

  const scopes = [
    ...changes.flatMap(listScopes),
    ...[...withdrawnById.keys()].map(linkedId => ({ linkedId })),
  ];
  return { scopes, planTransfer };
}
