import { uniqBy } from 'es-toolkit/array';
import { roundOrNull } from '../calc/rounding.js';
import { getUnit } from '../calc/units.js';

/** The fields of a source that hold its links, and those that a retirement has ended. */
export const SLOT_PREFIX = 'equipment:';
export const RETIRED_LINK_PREFIX = 'retiredEquipment:';

/** A bike has one of each, so fitting another takes the first off. */
export const SINGLE_PART_TYPES = ['wheelset', 'chain', 'cassette'];

// Each type holds only types that come after it here, so parts can form no cycle.
const PART_TYPES_BY_HOLDER_TYPE = {
  bike: ['chain', 'cassette', 'chainring', 'wheelset', 'wheel', 'tyre', 'brakePads', 'other'],
  wheelset: ['wheel', 'tyre', 'cassette', 'other'],
  wheel: ['tyre', 'cassette', 'other'],
};

const definePartType = (countsIndoor, limitsKm, limitsMi) => ({
  sport: 'ride',
  countsIndoor,
  suggestedLimits: { metric: limitsKm, imperial: limitsMi },
});

const NO_SUGGESTIONS = { metric: [], imperial: [] };

/**
 * An activity has one item of an `isExclusive` type. `suggestedLimits` are round numbers of each
 * system's distance unit; the second is typical.
 */
export const EQUIPMENT_TYPE_DEFINITIONS = {
  shoe: {
    sport: 'run',
    isExclusive: true,
    countsIndoor: true,
    suggestedLimits: { metric: [400, 600, 700, 800], imperial: [250, 350, 400, 500] },
  },
  bike: { sport: 'ride', isExclusive: true, countsIndoor: true, suggestedLimits: NO_SUGGESTIONS },
  trainer: {
    sport: 'ride',
    isExclusive: true,
    isIndoorOnly: true,
    countsIndoor: true,
    suggestedLimits: NO_SUGGESTIONS,
  },
  chain: definePartType(true, [2000, 3000, 5000], [1500, 2000, 3000]),
  cassette: definePartType(true, [8000, 12_000, 16_000], [5000, 7500, 10_000]),
  chainring: definePartType(true, [15_000, 25_000, 35_000], [10_000, 15_000, 20_000]),
  tyre: definePartType(false, [3000, 4000, 6000], [2000, 2500, 4000]),
  brakePads: definePartType(false, [1500, 3000, 5000], [1000, 2000, 3000]),
  wheel: definePartType(false, [20_000, 30_000], [12_000, 20_000]),
  wheelset: {
    ...definePartType(false),
    isExclusive: true,
    suggestedLimits: NO_SUGGESTIONS,
  },
  other: { ...definePartType(true), sport: 'other', suggestedLimits: NO_SUGGESTIONS },
};

export const EQUIPMENT_TYPES = Object.keys(EQUIPMENT_TYPE_DEFINITIONS);

export const listSuggestedLimitsKm = (type, unitSystem) =>
  EQUIPMENT_TYPE_DEFINITIONS[type].suggestedLimits[unitSystem].map(limit =>
    roundOrNull(getUnit('usageDistance', unitSystem).toStored(limit), 6),
  );

export const isWearItem = ({ type }) =>
  EQUIPMENT_TYPE_DEFINITIONS[type].suggestedLimits !== NO_SUGGESTIONS;

export const isMountable = ({ type }) => PART_TYPES_BY_HOLDER_TYPE.bike.includes(type);

/** The types that can be fitted to `holder`, the most usual first. */
export const listPartTypes = holder => PART_TYPES_BY_HOLDER_TYPE[holder.type] ?? [];

export const canHold = (holder, part) => listPartTypes(holder).includes(part.type);

/** Whether `part`, where it sits on the bike itself, gives way to another wheelset. */
export const isWheelPart = ({ type }) => ['wheelset', 'wheel', 'tyre'].includes(type);

export const isExclusive = ({ type }) => Boolean(EQUIPMENT_TYPE_DEFINITIONS[type].isExclusive);

/** An activity has one item in each slot. */
export const getSlot = item => (isExclusive(item) ? item.type : item.id);

/** True for two pairs of shoes or two bikes, which stand in for each other on an activity. */
export const areAlternatives = (item, otherItem) =>
  item.id !== otherItem.id && item.type === otherItem.type && isExclusive(item);

/** `equipmentIds` with only the first for each slot. */
export const keepOnePerSlot = (equipmentIds, items) =>
  uniqBy(equipmentIds, id => getSlot(items.find(item => item.id === id) ?? { id, type: 'other' }));

/** `equipmentIds` with `item` added and its alternatives among `items` removed. */
export function addItemId(equipmentIds, item, items) {
  const removedIds = items.filter(other => areAlternatives(item, other)).map(other => other.id);
  return [...equipmentIds.filter(id => id !== item.id && !removedIds.includes(id)), item.id];
}

export const hasSameIdentity = (item, otherItem) =>
  item.type === otherItem.type && item.name.toLowerCase() === otherItem.name.toLowerCase();

/** Whether an activity can be linked to `item`. A mounted part has its bike's activities. */
export const isLinkable = item => !item.retired && item.parentId === null;

/** A bike part on the shelf. An item of type "other" may belong to no bike at all. */
export const isSpare = item => isMountable(item) && item.type !== 'other' && isLinkable(item);
