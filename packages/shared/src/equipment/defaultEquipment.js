import { SPORTS } from '../constants/sports.js';
import { areAlternatives } from './equipmentTypes.js';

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
