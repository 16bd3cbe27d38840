import { roundOrNull } from '../calc/rounding.js';
import { getUnit } from '../calc/units.js';

const definePartType = (partGroup, countsIndoor, limitsKm, limitsMi) => ({
  sport: 'ride',
  partGroup,
  countsIndoor,
  suggestedLimits: { metric: limitsKm, imperial: limitsMi },
});

const NO_SUGGESTIONS = { metric: [], imperial: [] };

/**
 * An activity normally has one item of an `isExclusive` type. A type with a `partGroup` is a bike
 * part. `suggestedLimits` are round numbers of each system's distance unit; the second is typical.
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
  chain: definePartType('drivetrain', true, [2000, 3000, 5000], [1500, 2000, 3000]),
  cassette: definePartType('drivetrain', true, [8000, 12_000, 16_000], [5000, 7500, 10_000]),
  chainring: definePartType('drivetrain', true, [15_000, 25_000, 35_000], [10_000, 15_000, 20_000]),
  tyre: definePartType('wheelsAndBrakes', false, [3000, 4000, 6000], [2000, 2500, 4000]),
  brakePads: definePartType('wheelsAndBrakes', false, [1500, 3000, 5000], [1000, 2000, 3000]),
  wheel: definePartType('wheelsAndBrakes', false, [20_000, 30_000], [12_000, 20_000]),
  other: { ...definePartType('other', true), sport: 'other', suggestedLimits: NO_SUGGESTIONS },
};

export const EQUIPMENT_TYPES = Object.keys(EQUIPMENT_TYPE_DEFINITIONS);

export const PART_GROUPS = ['drivetrain', 'wheelsAndBrakes', 'other'];

export const listSuggestedLimitsKm = (type, unitSystem) =>
  EQUIPMENT_TYPE_DEFINITIONS[type].suggestedLimits[unitSystem].map(limit =>
    roundOrNull(getUnit('usageDistance', unitSystem).toStored(limit), 6),
  );

export const isWearItem = ({ type }) =>
  EQUIPMENT_TYPE_DEFINITIONS[type].suggestedLimits !== NO_SUGGESTIONS;

export const getPartGroup = ({ type }) => EQUIPMENT_TYPE_DEFINITIONS[type].partGroup;

export const isMountable = item => Boolean(getPartGroup(item));

/** True for two pairs of shoes or two bikes, which stand in for each other on an activity. */
export const areAlternatives = (item, otherItem) =>
  item.id !== otherItem.id &&
  item.type === otherItem.type &&
  Boolean(EQUIPMENT_TYPE_DEFINITIONS[item.type].isExclusive);

export const hasSameIdentity = (item, otherItem) =>
  item.type === otherItem.type && item.name.toLowerCase() === otherItem.name.toLowerCase();

/** Whether an activity can be linked to `item`. A mounted part has its bike's activities. */
export const isLinkable = item => !item.retired && item.bikeId === null;

/** A bike part on the shelf. An item of type "other" may belong to no bike at all. */
export const isSpare = item => isMountable(item) && item.type !== 'other' && isLinkable(item);
