/**
 * What the GPS filter assumes of each sport. Below `stopSpeedMps` the athlete is stationary;
 * `slowSpeedMps` is the slowest usual pace, which sets the strongest smoothing; `maxSpeedMps` bounds
 * the distance that a gap in the fixes can hide.
 */
export const SPORT_PROFILES = {
  run: { stopSpeedMps: 0.6, slowSpeedMps: 1.8, maxSpeedMps: 8, altitudeSmoothingS: 30 },
  ride: { stopSpeedMps: 0.7, slowSpeedMps: 2.5, maxSpeedMps: 28, altitudeSmoothingS: 25 },
  swim: { stopSpeedMps: 0.3, slowSpeedMps: 0.7, maxSpeedMps: 3, altitudeSmoothingS: null },
  walk: { stopSpeedMps: 0.5, slowSpeedMps: 1.3, maxSpeedMps: 5, altitudeSmoothingS: 60 },
  hike: { stopSpeedMps: 0.4, slowSpeedMps: 1, maxSpeedMps: 5, altitudeSmoothingS: 60 },
  row: { stopSpeedMps: 0.5, slowSpeedMps: 1.5, maxSpeedMps: 8, altitudeSmoothingS: null },
  strength: { stopSpeedMps: 0.6, slowSpeedMps: 1.3, maxSpeedMps: 8, altitudeSmoothingS: 60 },
  other: { stopSpeedMps: 0.5, slowSpeedMps: 1.3, maxSpeedMps: 40, altitudeSmoothingS: 30 },
};
