/**
 * The series that a track can hold. A value is stored as a multiple of `1 / scale`; a value outside
 * `min`..`max` is missing.
 */
export const SERIES_DEFINITIONS = {
  // Seconds since the activity's start, pauses included.
  t: { scale: 10, min: -4e9, max: 4e9 },
  lat: { scale: 1e7, min: -90, max: 90 },
  lon: { scale: 1e7, min: -180, max: 180 },
  // Cumulative distance.
  distM: { scale: 100, min: 0, max: 4e7 },
  eleM: { scale: 10, min: -1000, max: 20_000 },
  hr: { scale: 1, min: 1, max: 254 },
  powerW: { scale: 1, min: 0, max: 4000 },
  // Revolutions, strokes or strides a minute. On foot, one stride is two steps.
  cadence: { scale: 2, min: 0, max: 254 },
  speedMps: { scale: 100, min: 0, max: 350 },
  tempC: { scale: 10, min: -90, max: 90 },
  verticalOscillationMm: { scale: 10, min: 0, max: 1000 },
  verticalRatioPercent: { scale: 100, min: 0, max: 100 },
  groundContactTimeMs: { scale: 10, min: 0, max: 5000 },
  groundContactBalancePercent: { scale: 100, min: 0, max: 100 },
  stepLengthMm: { scale: 1, min: 0, max: 6000 },
  // The left side's share of power.
  leftBalancePercent: { scale: 10, min: 0, max: 100 },
};

/** Applies to every other series, whose label and unit are in the draft's `seriesInfo`. */
const CUSTOM_SERIES_DEFINITION = { scale: 1000, min: -5e9, max: 5e9 };

export function getSeriesDefinition(seriesName) {
  return Object.hasOwn(SERIES_DEFINITIONS, seriesName)
    ? SERIES_DEFINITIONS[seriesName]
    : CUSTOM_SERIES_DEFINITION;
}
