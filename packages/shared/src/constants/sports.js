export const SPORTS = ['run', 'ride', 'swim', 'walk', 'hike', 'row', 'strength', 'other'];

export const SUB_SPORTS_BY_SPORT = {
  run: ['trail', 'track', 'virtual'],
  ride: ['mountain', 'gravel', 'ebike', 'track', 'virtual'],
  swim: ['pool', 'openWater'],
  walk: [],
  hike: [],
  row: ['virtual'],
  strength: [],
  other: [],
};

export const SUB_SPORTS = [...new Set(Object.values(SUB_SPORTS_BY_SPORT).flat())];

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
