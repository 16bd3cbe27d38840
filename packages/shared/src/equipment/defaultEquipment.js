import { SPORTS } from '../constants/sports.js';
import { areAlternatives, EQUIPMENT_TYPE_DEFINITIONS } from './equipmentTypes.js';

/** An activity kind, such as "run:outdoor", is what an item can be the default for. */
export const getActivityKind = ({ sport, isIndoor }) =>
  `${sport}:${isIndoor ? 'indoor' : 'outdoor'}`;

export function parseActivityKind(activityKind) {
  const [sport, setting] = activityKind.split(':');
  return { sport, isIndoor: setting === 'indoor' };
}

export const listActivityKinds = sport =>
  [false, true].map(isIndoor => getActivityKind({ sport, isIndoor }));

export const ACTIVITY_KINDS = SPORTS.flatMap(listActivityKinds);

/** The kinds of the item's own sport in which its type can be used. */
export const listOwnKinds = ({ type, sport }) =>
  EQUIPMENT_TYPE_DEFINITIONS[type].isIndoorOnly
    ? [getActivityKind({ sport, isIndoor: true })]
    : listActivityKinds(sport);

/** The item's own sport, then the others that it is a default for. */
export const listItemSports = ({ sport, defaultFor }) => [
  ...new Set([sport, ...defaultFor.map(kind => parseActivityKind(kind).sport)]),
];

const RELATED_SPORTS_BY_TYPE = { shoe: ['run', 'walk', 'hike'], other: SPORTS };

/** The sports in which `item` is likely to be used. */
export const listCandidateSports = item =>
  SPORTS.filter(
    sport =>
      listItemSports(item).includes(sport) || RELATED_SPORTS_BY_TYPE[item.type]?.includes(sport),
  );

const isInServiceAt = ({ startDate, retiredAtMs }, { localDate, startTimeMs }) =>
  startDate <= localDate && startTimeMs < (retiredAtMs ?? Infinity);

const getRecencyKey = item => `${item.startDate} ${item.id}`;

/** The items to link to a new `activity`. Of two alternatives, the one that started later wins. */
export function selectDefaultItems(items, activity) {
  const activityKind = getActivityKind(activity);
  const matches = items.filter(
    item => item.defaultFor.includes(activityKind) && isInServiceAt(item, activity),
  );
  // On the day of a replacement, an activity from before it belongs to the predecessor.
  const candidates = matches.filter(item => !matches.some(({ id }) => id === item.predecessorId));
  const isSuperseded = item =>
    candidates.some(
      other => areAlternatives(item, other) && getRecencyKey(other) > getRecencyKey(item),
    );
  return candidates.filter(item => !isSuperseded(item));
}

const isSuitable = (item, { sport, isIndoor }) =>
  listCandidateSports(item).includes(sport) &&
  (isIndoor || !EQUIPMENT_TYPE_DEFINITIONS[item.type].isIndoorOnly);

/**
 * The equipment ids of `activity` once it is corrected to `{sport, isIndoor}`. Items that no longer
 * suit it give way to the new defaults; a suitable item that the user chose stays.
 */
export function adaptEquipmentIds(items, activity, { sport, isIndoor }) {
  const corrected = { ...activity, sport, isIndoor };
  const previousDefaults = selectDefaultItems(items, activity);
  const defaults = selectDefaultItems(items, corrected);

  function isObsolete(item) {
    if (isSuitable(item, activity) && !isSuitable(item, corrected)) return true;
    if (!previousDefaults.includes(item) || defaults.includes(item)) return false;
    // A run that was a walk still wore its shoes, unless walks have their own.
    const { isExclusive } = EQUIPMENT_TYPE_DEFINITIONS[item.type];
    return !isExclusive || defaults.some(other => areAlternatives(item, other));
  }

  const obsoleteIds = items.filter(isObsolete).map(({ id }) => id);
  const keptIds = activity.equipmentIds.filter(id => !obsoleteIds.includes(id));
  const keptItems = items.filter(({ id }) => keptIds.includes(id));
  const addedItems = defaults.filter(
    item =>
      !previousDefaults.includes(item) &&
      !keptItems.some(other => other === item || areAlternatives(item, other)),
  );
  return [...keptIds, ...addedItems.map(({ id }) => id)];
}

/** Those of `activityKinds` that no active alternative of `item` is the default for. */
export const listUnassignedKinds = (items, item, activityKinds) =>
  activityKinds.filter(
    kind => releaseDefaults(items, { ...item, defaultFor: [kind] }).length === 0,
  );

/** `{id, defaultFor}` of each active alternative of `item`, after it has lost a default to it. */
export function releaseDefaults(items, item) {
  const isTaken = kind => item.defaultFor.includes(kind);
  return items
    .filter(other => areAlternatives(item, other) && other.retiredAtMs === null)
    .filter(other => other.defaultFor.some(isTaken))
    .map(({ id, defaultFor }) => ({ id, defaultFor: defaultFor.filter(kind => !isTaken(kind)) }));
}

/** `equipmentIds` with `item` added and its alternatives among `items` removed. */
export function addItemId(equipmentIds, item, items) {
  const removedIds = items.filter(other => areAlternatives(item, other)).map(other => other.id);
  return [...equipmentIds.filter(id => id !== item.id && !removedIds.includes(id)), item.id];
}
