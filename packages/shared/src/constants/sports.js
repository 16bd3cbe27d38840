export const SPORTS = ['run', 'ride', 'swim', 'walk', 'hike', 'row', 'strength', 'other'];

export const SUB_SPORTS_BY_SPORT = {
  run: ['trail', 'track', 'virtual'],
  ride: ['mountain', 'gravel', 'ebike', 'track', 'virtual'],
  swim: ['pool', 'openWater'],
  walk: [],
  hike: [],
  row: ['virtual'],
  strength: [],
  // `custom` is named by the activity's `customSportName`.
  other: [
    'crossCountrySki',
    'downhillSki',
    'snowboard',
    'skating',
    'paddling',
    'yoga',
    'climbing',
    'custom',
  ],
};

export const SUB_SPORTS = [...new Set(Object.values(SUB_SPORTS_BY_SPORT).flat())];

export const SWIM_STROKES = [
  'freestyle',
  'backstroke',
  'breaststroke',
  'butterfly',
  'drill',
  'mixed',
  'medley',
];

/** Whether lifts carry the athlete uphill. Ski touring is not a downhill sport. */
export const isDownhillSport = ({ subSport }) =>
  subSport === 'downhillSki' || subSport === 'snowboard';

/** Whether the positions are those of a simulated course, not of the athlete. */
export const isVirtualSport = ({ subSport }) => subSport === 'virtual';

/** It always counts as indoor. */
export const isPoolSwim = ({ subSport }) => subSport === 'pool';

export const isFootSport = sport => sport === 'run' || sport === 'walk' || sport === 'hike';

export const STEPS_PER_STRIDE = 2;

/** Returns `{sport, subSport, customSportName}`, with null for what does not belong to `sport`. */
export function pickSportFields({ sport, subSport, customSportName }) {
  const validSubSport = SUB_SPORTS_BY_SPORT[sport].includes(subSport) ? subSport : null;
  return {
    sport,
    subSport: validSubSport,
    customSportName: (validSubSport === 'custom' && customSportName) || null,
  };
}

export const ACTIVITY_SOURCES = ['recorded', 'file', 'health', 'sync', 'manual'];

/**
 * Movement faster than this is a measurement fault and adds no distance. The limits are far above
 * each sport's records so that an activity with the wrong sport keeps its distance.
 */
export const IMPOSSIBLE_SPEED_MPS = {
  run: 30,
  ride: 50,
  swim: 30,
  walk: 30,
  hike: 30,
  row: 30,
  strength: 30,
  other: 100,
};
