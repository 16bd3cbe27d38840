// Each limit lies a little beyond the sport's world record.
const WALKING_LIMITS = { 200: 8, 1000: 4.8, 5000: 4.6 };

// Mean speeds in m/s on level ground, by the distance in metres from which they apply.
const SPEED_LIMITS_BY_SPORT = {
  run: { 200: 11, 400: 9.5, 1000: 7.7, 5000: 6.7, 10_000: 6.45, 21_000: 6.25 },
  ride: { 1000: 22.5, 5000: 19, 20_000: 17.5 },
  swim: { 200: 3, 1000: 2 },
  walk: WALKING_LIMITS,
  hike: WALKING_LIMITS,
  row: { 200: 9, 1000: 7 },
};

// Air drag balances gravity, so the square of a rider's speed grows with the downhill grade.
const SQUARED_SPEED_PER_GRADE = 3500;
const STEEP_ROAD_GRADE = 0.1;

/** The distances in metres at which the speed limit of `sport` changes; none if it has no limit. */
export const listLimitDistancesM = sport =>
  Object.keys(SPEED_LIMITS_BY_SPORT[sport] ?? {}).map(Number);

/** The highest mean speed that a human reaches over `distanceM` of level ground. */
export function getMaxLevelSpeedMps(sport, distanceM) {
  const limitDistancesM = listLimitDistancesM(sport).filter(limitM => limitM <= distanceM);
  return SPEED_LIMITS_BY_SPORT[sport]?.[limitDistancesM.at(-1)] ?? Infinity;
}

/** What `levelSpeedMps` becomes downhill. An unknown `descentGrade` is that of a steep road. */
export function addDescentSpeedMps(sport, levelSpeedMps, descentGrade = STEEP_ROAD_GRADE) {
  if (sport !== 'ride' || descentGrade <= 0) return levelSpeedMps;
  return Math.sqrt(levelSpeedMps ** 2 + SQUARED_SPEED_PER_GRADE * descentGrade);
}

/** The highest mean power for `durationS`: 2,550 W for 5 s, 1,175 W for 1 min, 591 W for 20 min. */
export const getMaxPowerW = durationS => 550 + 50_000 / (durationS + 20);
