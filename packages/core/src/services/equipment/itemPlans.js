// Pure functions from a catalog to the patches that equipmentStore.applyChange writes.
import { getDayStartMs, getLocalDate } from '@lapwing/shared/calc/localTime.js';
import { applyDefaultFor } from '@lapwing/shared/equipment/activityKinds.js';
import {
  getInitialItemFields,
  pickItemFields,
} from '@lapwing/shared/equipment/equipmentSchemas.js';
import { areAlternatives, canHold } from '@lapwing/shared/equipment/equipmentTypes.js';
import { getParentIdAt } from '@lapwing/shared/equipment/mountTimeline.js';
import {
  buildHandoverValues,
  buildRuleValues,
  planHandovers,
  planHandoverTimeChange,
} from '@lapwing/shared/equipment/ruleFields.js';
import { v4 as createUuid } from 'uuid';
import { createItemError, listMounts, listPeriods, requireActiveItem } from './catalogLookup.js';
import {
  combineChanges,
  planCausedMounts,
  planMounts,
  planMoveTimeChange,
  planShelving,
  resolveEventTimeMs,
} from './mountPlans.js';

const getStartMs = ({ startDate }, clock) => getDayStartMs(startDate, clock.getUtcOffsetS);

const resolveRules = (rules, defaultFor) =>
  defaultFor ? applyDefaultFor(rules, defaultFor) : rules;

/** A new item takes its rules over from its start date. */
export function planCreation(catalog, input, clock) {
  const {
    parentId,
    partIds = [],
    newParts = [],
    rules: inputRules = [],
    defaultFor,
    ...item
  } = input;
  const rules = resolveRules(inputRules, defaultFor);
  const startMs = getStartMs(item, clock);
  const nextCatalog = { ...catalog, items: [...catalog.items, item] };
  const planAdoption = partId =>
    planMounts(
      nextCatalog,
      [{ part: requireActiveItem(catalog, partId), parentId: item.id }],
      Math.max(startMs, ...listPeriods(catalog, partId).map(({ fromMs }) => fromMs + 1)),
    );
  const planNewPart = fields => {
    const part = { ...getInitialItemFields(fields.type, item.startDate), ...fields };
    return planCreation(nextCatalog, { ...part, id: createUuid(), parentId: item.id }, clock);
  };
  const change = {
    items: [
      { ...item, ...buildRuleValues(rules) },
      ...planHandovers(catalog.items, item, rules, startMs),
    ],
    mounts: [
      ...planMounts(catalog, parentId === null ? [] : [{ part: item, parentId }], startMs),
      ...partIds.flatMap(planAdoption),
    ],
  };
  return combineChanges([change, ...newParts.map(planNewPart)]);
}

function assertTypeAllowsMounts({ itemsById, periodsByPartId }, item) {
  const getItem = id => (id === item.id ? item : itemsById.get(id));
  const isIncompatible = ({ partId, parentId }) =>
    parentId !== null && !canHold(getItem(parentId), getItem(partId));
  if ([...periodsByPartId.values()].flat().some(isIncompatible))
    throw createItemError(
      'equipment_type_in_use',
      item,
      `type ${item.type} does not fit its mounts`,
    );
}

// What began with the start date follows it: a handover, and a mount that was made by itself.
function planStartDateChange(catalog, item, startMs, clock) {
  const [mount] = listMounts(catalog, item.id);
  const followsStartDate =
    mount &&
    getLocalDate(clock, mount.timeMs) <= item.startDate &&
    catalog.mounts.every(other => other === mount || other.moveId !== mount.moveId);
  return combineChanges([
    followsStartDate ? planMoveTimeChange(catalog, mount.moveId, startMs, clock) : {},
    { items: planHandoverTimeChange(catalog.items, item, getStartMs(item, clock), startMs) },
  ]);
}

/** An existing item takes a rule over from now on. */
function planRuleChange(catalog, item, rules, clock) {
  const timeMs = Math.max(Math.floor(clock.getTimeMs()), getStartMs(item, clock));
  return [
    { id: item.id, ...buildRuleValues(rules, item.rules) },
    ...(item.retiredAtMs === null ? planHandovers(catalog.items, item, rules, timeMs) : []),
  ];
}

export function planUpdate(catalog, item, { rules, defaultFor, ...fields }, clock) {
  const nextItem = { ...item, ...fields };
  assertTypeAllowsMounts(catalog, nextItem);
  const nextRules = (rules || defaultFor) && resolveRules(rules ?? item.rules, defaultFor);
  return combineChanges([
    nextItem.startDate === item.startDate
      ? {}
      : planStartDateChange(catalog, item, getStartMs(nextItem, clock), clock),
    { items: [{ ...fields, id: item.id }] },
    { items: nextRules ? planRuleChange(catalog, nextItem, nextRules, clock) : [] },
  ]);
}

/** Retires `item`. A new one takes over its limits, rules, reminders, position and parts. */
export function planReplacement(catalog, item, { id, timeMs: requestedTimeMs, ...fields }, clock) {
  const timeMs = resolveEventTimeMs(catalog, [item], requestedTimeMs, clock);
  const successor = {
    ...pickItemFields(item),
    ...buildRuleValues(item.rules),
    id,
    name: fields.name ?? item.name,
    price: fields.price === undefined ? item.price : fields.price,
    startDate: getLocalDate(clock, timeMs),
    initialKm: 0,
    initialH: 0,
    notes: '',
    predecessorId: item.id,
  };
  const parentId = getParentIdAt(listPeriods(catalog, item.id), timeMs);
  return {
    items: [{ id: item.id, retiredAtMs: timeMs }, successor],
    mounts: planMounts(catalog, parentId ? [{ part: successor, parentId }] : [], timeMs),
    reminders: catalog.reminders
      .filter(reminder => reminder.equipmentId === item.id)
      .map(reminder => ({
        ...reminder,
        id: createUuid(),
        equipmentId: id,
        createdAtMs: timeMs,
        carriedUse: null,
      })),
  };
}

/** Brings `item` back, on the shelf and without the rules and parts that another item now has. */
export function planReinstatement(catalog, item) {
  const { id, retiredAtMs } = item;
  if (retiredAtMs === null) return {};
  const successors = catalog.items.filter(other => other.predecessorId === id);
  const takenRules = catalog.items
    .filter(other => areAlternatives(item, other) || successors.includes(other))
    .flatMap(other => (other.retiredAtMs === null ? other.rules : []));
  return {
    items: [
      {
        id,
        retiredAtMs: null,
        reinstatementCount: item.reinstatementCount + 1,
        ...buildHandoverValues(item, takenRules, retiredAtMs),
      },
      ...successors.map(successor => ({ id: successor.id, predecessorId: null })),
    ],
    mounts: [...planShelving(catalog, item), ...planCausedMounts(catalog, [id], retiredAtMs)],
  };
}
