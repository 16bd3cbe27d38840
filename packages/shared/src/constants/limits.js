export const MAX_POINT_COUNT = 200_000;
export const MAX_SERIES_COUNT = 48;
export const MAX_LAP_COUNT = 10_000;
export const MAX_PAUSE_COUNT = 20_000;
export const MAX_EXTRA_COUNT = 200;

export const MAX_TITLE_LENGTH = 200;
export const MAX_NOTES_LENGTH = 20_000;
export const MAX_SPORT_NAME_LENGTH = 40;
export const MAX_TAG_LENGTH = 40;
export const MAX_TAG_COUNT = 50;

export const MIN_START_TIME_MS = Date.UTC(1970, 0, 2);
export const MAX_START_TIME_MS = Date.UTC(2100, 0, 1);
export const MAX_DURATION_S = 366 * 86_400;
export const MAX_DISTANCE_M = 40_000_000;
// Of ascent, calories and every other total that is neither a time nor a distance.
export const MAX_OTHER_TOTAL = 1e6;
