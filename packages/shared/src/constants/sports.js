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
