// A rule has any of the conditions `{sport, subSport, isIndoor, tag, deviceName, sensor}`. An item has
// its `rules`, and `formerRules`, which it has handed over and which hold before their `untilMs`.
// They are matched against `{sport, subSport, isIndoor, tags, deviceNames, sensors, startTimeMs,
// localDate}`, which describeActivity has among its values.
import { getTagKey } from '../activity/tags.js';
import { listIds } from '../collections.js';
import { hasDetailCondition, isSuitable, suitsSetting } from './activityKinds.js';
import { areAlternatives, getSlot, isExclusive } from './equipmentTypes.js';
import { compareRecency, findItemInService, isRetiredAt } from './succession.js';

const MATCHERS = {
  sport: (sport, activity) => activity.sport === sport,
  subSport: (subSport, activity) => activity.subSport === subSport,
  isIndoor: (isIndoor, activity) => activity.isIndoor === isIndoor,
  tag: (tag, { tags }) => tags.some(other => getTagKey(other) === getTagKey(tag)),
  sensor: (sensor, { sensors }) => sensors.some(({ id }) => id === sensor.id),
  deviceName: (deviceName, { deviceNames }) => deviceNames.includes(deviceName),
};

export const CONDITION_NAMES = Object.keys(MATCHERS);

export const listConditionNames = rule => CONDITION_NAMES.filter(name => rule[name] !== undefined);

/** A rule without a sport holds for the sports that suit its item. */
export const matchesRule = (item, rule, activity) =>
  (rule.sport ? suitsSetting(item, activity) : isSuitable(item, activity)) &&
  CONDITION_NAMES.every(name => rule[name] === undefined || MATCHERS[name](rule[name], activity));

/** Rules with the same key differ at most in `isIndoor`, and pass from one item to another. */
export const getHandoverKey = ({ sport, subSport, tag, sensor, deviceName }) =>
  JSON.stringify([sport, subSport, tag && getTagKey(tag), sensor?.id, deviceName]);

// The sport counts whether it is stated or follows from the item.
const countConditions = rule => listConditionNames(rule).length + Number(!rule.sport);

const compareMatches = (a, b) =>
  countConditions(a.rule) - countConditions(b.rule) ||
  hasDetailCondition(a.rule) - hasDetailCondition(b.rule) ||
  compareRecency(a.item, b.item);

const listAllRules = item => [...item.rules, ...item.formerRules];

/** Whether a rule of `item`, at any time, would link it to `activity`. */
export const hasMatchingRule = (item, activity) =>
  listAllRules(item).some(rule => matchesRule(item, rule, activity));

/** The tags that the rules of `items` name. */
export const listRuleTags = items => items.flatMap(listAllRules).flatMap(({ tag }) => tag ?? []);

function listMatches(items, activity) {
  const { localDate, startTimeMs } = activity;
  return items
    .filter(item => item.startDate <= localDate && !isRetiredAt(item, startTimeMs))
    .flatMap(item =>
      listAllRules(item)
        .filter(rule => !(startTimeMs >= rule.untilMs) && matchesRule(item, rule, activity))
        .map(rule => ({ item, rule })),
    );
}

/** Whether `earlier` holds until a replacement or a handover from which `match` starts. */
const precedesMatch = (earlier, match) =>
  (earlier.item.id === match.item.predecessorId && earlier.item.retiredAtMs !== null) ||
  (areAlternatives(earlier.item, match.item) &&
    earlier.rule.untilMs < (match.rule.untilMs ?? Infinity) &&
    getHandoverKey(earlier.rule) === getHandoverKey(match.rule));

/** The items that the rules give `activity`: at most one for each slot. */
export function selectRuleItems(items, activity) {
  const matches = listMatches(items, activity);
  const rankedMatches = matches
    .filter(match => !matches.some(other => precedesMatch(other, match)))
    .sort(compareMatches);
  return [...new Map(rankedMatches.map(({ item }) => [getSlot(item), item])).values()];
}

/** Whether `activity` has `item` from a rule, not from the user or from a service's own list. */
export const isRuleLink = (item, activity) =>
  !activity.chosenSlots.includes(getSlot(item)) && hasMatchingRule(item, activity);

/**
 * The equipment ids of `activity` once it has `changes`. Links from rules follow the rules. Any other
 * link stays while its item suits the activity, and so does a slot that the user has emptied.
 */
export function adaptEquipmentIds(items, activity, changes) {
  const changed = { ...activity, ...changes };
  const previousItems = selectRuleItems(items, activity);
  const nextItems = selectRuleItems(items, changed);
  const gainedItems = nextItems.filter(item => !previousItems.includes(item));
  const hasAlternative = (item, others) => others.some(other => areAlternatives(item, other));

  function isObsolete(item) {
    if (isSuitable(item, activity) && !isSuitable(item, changed)) return true;
    if (!isRuleLink(item, activity) || nextItems.includes(item)) return false;
    if (hasMatchingRule(item, changed)) return hasAlternative(item, gainedItems);
    // A run that was a walk still wore its shoes, unless walks have their own.
    return !isExclusive(item) || hasAlternative(item, nextItems);
  }

  const linkedItems = items.filter(({ id }) => activity.equipmentIds.includes(id));
  const obsoleteItems = linkedItems.filter(isObsolete);
  const hasFreeSlot = item =>
    !linkedItems.some(other => getSlot(other) === getSlot(item)) &&
    !(activity.chosenSlots.includes(getSlot(item)) && isSuitable(item, activity));
  const addedItems = nextItems.filter(
    item =>
      !linkedItems.includes(item) &&
      (hasAlternative(item, obsoleteItems) || (gainedItems.includes(item) && hasFreeSlot(item))),
  );
  return [
    ...activity.equipmentIds.filter(id => !listIds(obsoleteItems).includes(id)),
    ...listIds(addedItems),
  ];
}

/** `equipmentIds`, each retired item replaced by its successor or else by the item of the rules. */
export function replaceRetiredIds(items, equipmentIds, activity) {
  return equipmentIds.flatMap(id => {
    const item = items.find(candidate => candidate.id === id);
    const replacement =
      item &&
      (findItemInService(items, item, activity.startTimeMs) ??
        selectRuleItems(items, activity).find(other => areAlternatives(item, other)));
    return replacement?.id ?? [];
  });
}
