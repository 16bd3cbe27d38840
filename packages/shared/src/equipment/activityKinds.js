// An activity kind, such as "run:outdoor", is a sport indoors or outdoors. A list of them, `defaultFor`,
// is the short form of the rules that have no further condition.
import { uniq } from 'es-toolkit/array';
import { SPORTS } from '../constants/sports.js';
import { EQUIPMENT_TYPE_DEFINITIONS } from './equipmentTypes.js';

const RELATED_SPORTS_BY_TYPE = { shoe: ['run', 'walk', 'hike'], other: SPORTS };

export const getActivityKind = ({ sport, isIndoor }) =>
  `${sport}:${isIndoor ? 'indoor' : 'outdoor'}`;

/** The values of `isIndoor` that `rule` matches. */
export const listSettings = ({ isIndoor }) => (isIndoor === undefined ? [false, true] : [isIndoor]);

const listRuleKinds = rule =>
  listSettings(rule).map(isIndoor => getActivityKind({ sport: rule.sport, isIndoor }));

export const listActivityKinds = sport => listRuleKinds({ sport });

export const ACTIVITY_KINDS = SPORTS.flatMap(listActivityKinds);

export const hasDetailCondition = ({ subSport, tag, deviceName, sensor }) =>
  Boolean(subSport ?? tag ?? deviceName ?? sensor);

const isDefaultRule = rule => rule.sport !== undefined && !hasDetailCondition(rule);

export function toDefaultFor(rules) {
  const kinds = rules.filter(isDefaultRule).flatMap(listRuleKinds);
  return ACTIVITY_KINDS.filter(kind => kinds.includes(kind));
}

/** `rules` with their defaults replaced by those of `defaultFor`. */
export function applyDefaultFor(rules, defaultFor) {
  const defaultRules = SPORTS.flatMap(sport => {
    const settings = [false, true].filter(isIndoor =>
      defaultFor.includes(getActivityKind({ sport, isIndoor })),
    );
    return settings.length > 1 ? { sport } : settings.map(isIndoor => ({ sport, isIndoor }));
  });
  return [...defaultRules, ...rules.filter(rule => !isDefaultRule(rule))];
}

/** The kinds of the item's own sport in which its type can be used. */
export const listOwnKinds = ({ type, sport }) =>
  listRuleKinds({ sport, isIndoor: EQUIPMENT_TYPE_DEFINITIONS[type].isIndoorOnly });

/** The item's own sport, then the others that its rules name. */
export const listItemSports = ({ sport, rules = [] }) =>
  uniq([sport, ...rules.flatMap(rule => rule.sport ?? [])]);

const suitsSport = ({ type, sport: ownSport, rules = [] }, sport) =>
  sport === ownSport ||
  Boolean(RELATED_SPORTS_BY_TYPE[type]?.includes(sport)) ||
  rules.some(rule => rule.sport === sport);

/** The sports in which `item` can be used. */
export const listCandidateSports = item => SPORTS.filter(sport => suitsSport(item, sport));

export const suitsSetting = ({ type }, { isIndoor }) =>
  isIndoor || !EQUIPMENT_TYPE_DEFINITIONS[type].isIndoorOnly;

export const isSuitable = (item, activity) =>
  suitsSport(item, activity.sport) && suitsSetting(item, activity);
