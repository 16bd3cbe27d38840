// Translates an activity's equipment into values for the fields `equipment:<slot>` of its sources.
import { compact, difference, uniq } from 'es-toolkit/array';
import { toLocalDate } from '../calc/localTime.js';
import { adaptEquipmentIds, selectRuleItems } from '../equipment/equipmentRules.js';
import { getSlot, SLOT_PREFIX } from '../equipment/equipmentTypes.js';
import { getEditTimeMs, getValue, listEntries } from '../records/fields.js';
import { describeEquipmentUse, getTags } from './deriveActivity.js';

/**
 * The values that link exactly `equipmentIds`. Choices for one slot on two devices replace each other.
 * An item whose slot is taken, as in a record of release 1, has its id as its slot.
 */
export function buildEquipmentValues(record, equipmentIds, items) {
  const entries = listEntries(record, SLOT_PREFIX);
  const idsBySlot = new Map(
    entries.map(([slot, id]) => [slot, equipmentIds.includes(id) ? id : null]),
  );
  for (const id of difference(equipmentIds, [...idsBySlot.values()])) {
    const item = items.find(candidate => candidate.id === id);
    idsBySlot.set(item && !idsBySlot.get(getSlot(item)) ? getSlot(item) : id, id);
  }
  return Object.fromEntries(
    [...idsBySlot]
      .map(([slot, id]) => [SLOT_PREFIX + slot, id])
      .filter(([name, id]) => id !== getValue(record, name)),
  );
}

/** The links to `items` that `record` has from a rule. Written as an edit, they become the user's choice. */
export const buildConfirmationValues = (record, items) =>
  Object.fromEntries(
    items
      .map(item => [SLOT_PREFIX + getSlot(item), item.id])
      .filter(
        ([name, id]) => getValue(record, name) === id && getEditTimeMs(record, name) === null,
      ),
  );

/** What the rules need to know of a part from listActivityParts. */
export function describePart(part) {
  const { record, interval, recipe } = part;
  const { measurement } = recipe.sources[0];
  const start = getValue(record, 'startTimeMs');
  const startTimeMs = start?.value ?? Math.max(measurement.startTimeMs, interval.startMs);
  return {
    ...recipe.kind,
    ...describeEquipmentUse(part),
    tags: getTags(record),
    startTimeMs,
    localDate: toLocalDate(startTimeMs, (start ?? measurement.summary).utcOffsetS),
  };
}

/** The `edits` and `automaticValues` by which the part's equipment follows `changes` to its conditions. */
export function planEquipmentAdaptation(part, changes, items) {
  const plan = { edits: {}, automaticValues: {} };
  const equipmentIds = adaptEquipmentIds(items, describePart(part), changes);
  for (const [name, id] of Object.entries(buildEquipmentValues(part.record, equipmentIds, items)))
    plan[getEditTimeMs(part.record, name) === null ? 'automaticValues' : 'edits'][name] = id;
  return plan;
}

/**
 * `{name, equipmentIds}` for each slot in which the rules gave the part's sources different items, as
 * when each device has saved one of them. The user's choice and a service's list leave no conflict.
 */
export function listRuleConflicts({ scope, record, recipe: { sources } }) {
  if (sources.length === 1) return [];
  return listEntries(record, SLOT_PREFIX).flatMap(([slot]) => {
    const name = SLOT_PREFIX + slot;
    const getItemId = source => getValue(source, scope + name);
    const equipmentIds = uniq(compact(sources.map(getItemId)));
    const isDecided =
      getEditTimeMs(record, name) !== null ||
      sources.some(source => source.measurement.isListing && getItemId(source));
    return isDecided || equipmentIds.length < 2 ? [] : { name, equipmentIds };
  });
}

/** The automatic values that give each such slot the item whose rule fits the whole activity best. */
export const resolveRuleConflicts = (part, items) =>
  Object.fromEntries(
    listRuleConflicts(part).flatMap(({ name, equipmentIds }) => {
      const candidates = items.filter(({ id }) => equipmentIds.includes(id));
      return selectRuleItems(candidates, describePart(part)).map(({ id }) => [name, id]);
    }),
  );
