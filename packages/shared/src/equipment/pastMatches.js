import { indexById } from '../collections.js';
import { isRuleLink, matchesRule, selectRuleItems } from './equipmentRules.js';
import { areAlternatives, getSlot } from './equipmentTypes.js';
import { listFreeRules } from './ruleFields.js';

/** The rules by which past activities are offered to `item`: its own, or else its sport. */
const listOfferRules = item => (item.rules.length > 0 ? item.rules : [{ sport: item.sport }]);

/**
 * Those of `activities` that match a rule of `item`, each with a `state`:
 *   linked    it has the item
 *   linkable  it would have it if the item had held its rules since its start date
 *   kept      it has the user's own choice, or another item has the better rule
 */
export function listPastMatches(items, item, activities) {
  const itemsById = indexById(items);
  const candidates = [
    { ...item, formerRules: [] },
    ...items
      .filter(other => areAlternatives(item, other) || other.id === item.predecessorId)
      .map(other => ({
        ...other,
        rules:
          other.retiredAtMs === null && other.id !== item.predecessorId
            ? listFreeRules([item], other, other.rules)
            : other.rules,
        formerRules: [],
      })),
  ];

  function getState(activity) {
    if (activity.equipmentIds.includes(item.id)) return 'linked';
    const holders = activity.equipmentIds
      .flatMap(id => itemsById.get(id) ?? [])
      .filter(other => areAlternatives(item, other));
    const isLinkable =
      !activity.chosenSlots.includes(getSlot(item)) &&
      !activity.equipmentIds.includes(item.predecessorId) &&
      (item.rules.length === 0
        ? holders.length === 0
        : holders.every(holder => isRuleLink(holder, activity)) &&
          selectRuleItems(candidates, activity).includes(candidates[0]));
    return isLinkable ? 'linkable' : 'kept';
  }

  const rules = listOfferRules(item);
  return activities
    .filter(activity => rules.some(rule => matchesRule(item, rule, activity)))
    .map(activity => Object.assign(activity, { state: getState(activity) }));
}
