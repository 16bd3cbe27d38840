// An item's record has a field `rule:<key>` for each rule, so rules added on two devices both survive.
import { difference, sortBy } from 'es-toolkit/array';
import { SPORTS } from '../constants/sports.js';
import { hashTexts } from '../formats/createContentHasher.js';
import { hasDetailCondition, listSettings, toDefaultFor } from './activityKinds.js';
import { getHandoverKey } from './equipmentRules.js';
import { areAlternatives } from './equipmentTypes.js';

export const RULE_PREFIX = 'rule:';

const getRuleKey = rule => `${getHandoverKey(rule)} ${rule.isIndoor} ${rule.untilMs}`;

/** The `{rules, formerRules, defaultFor}` of an item that has `storedRules`. */
export function describeRules(storedRules) {
  const sortedRules = sortBy(storedRules, [
    hasDetailCondition,
    ({ sport }) => (sport ? SPORTS.indexOf(sport) : SPORTS.length),
    getRuleKey,
  ]);
  const rules = sortedRules.filter(rule => rule.untilMs === undefined);
  return { rules, formerRules: difference(sortedRules, rules), defaultFor: toDefaultFor(rules) };
}

/** The field values that replace `removedRules` by `addedRules`. */
export function buildRuleValues(addedRules, removedRules = []) {
  const getFieldName = rule => RULE_PREFIX + hashTexts([getRuleKey(rule)]);
  return Object.fromEntries([
    ...removedRules.map(rule => [getFieldName(rule), null]),
    ...addedRules.map(rule => [getFieldName(rule), rule]),
  ]);
}

/** What is left of `rule` beside `takenRules`: all of it, its indoor or outdoor half, or nothing. */
function subtractRules(rule, takenRules) {
  const takenSettings = takenRules
    .filter(other => getHandoverKey(other) === getHandoverKey(rule))
    .flatMap(listSettings);
  const settings = difference(listSettings(rule), takenSettings);
  if (settings.length === listSettings(rule).length) return [rule];
  return settings.map(isIndoor => ({ ...rule, isIndoor }));
}

const listActiveAlternatives = (items, item) =>
  items.filter(other => areAlternatives(item, other) && other.retiredAtMs === null);

/** The field values with which `item` gives up, from `untilMs` on, what it shares with `takenRules`. */
export function buildHandoverValues(item, takenRules, untilMs) {
  const lostRules = item.rules.filter(rule => subtractRules(rule, takenRules)[0] !== rule);
  return buildRuleValues(
    lostRules.flatMap(rule => [{ ...rule, untilMs }, ...subtractRules(rule, takenRules)]),
    lostRules,
  );
}

/** A patch for each other pair of shoes, or bike, in use that hands one of `rules` over to `item`. */
export const planHandovers = (items, item, rules, timeMs) =>
  listActiveAlternatives(items, item)
    .map(other => ({ id: other.id, ...buildHandoverValues(other, rules, timeMs) }))
    .filter(patch => Object.keys(patch).length > 1);

export const listHandoverNames = (items, item, rules) =>
  planHandovers(items, item, rules, 0).map(patch => items.find(({ id }) => id === patch.id).name);

/** The patches that move the handovers to `item` from `previousTimeMs` to `timeMs`. */
export function planHandoverTimeChange(items, item, previousTimeMs, timeMs) {
  const isHandedOver = rule =>
    rule.untilMs === previousTimeMs && subtractRules(rule, item.rules)[0] !== rule;
  return items
    .filter(other => areAlternatives(item, other))
    .map(({ id, formerRules }) => {
      const rules = formerRules.filter(isHandedOver);
      const movedRules = rules.map(rule => ({ ...rule, untilMs: timeMs }));
      return { id, ...buildRuleValues(movedRules, rules) };
    });
}

/** `rules` without what an alternative of `item` that is in use holds. */
export function listFreeRules(items, item, rules) {
  const takenRules = listActiveAlternatives(items, item).flatMap(other => other.rules);
  return rules.flatMap(rule => subtractRules(rule, takenRules));
}
