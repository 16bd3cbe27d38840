import { SLOWEST_PACE_RATIO } from '../../../components/activity/buildChartModel.js';
import { computeQuantiles } from '../../../components/chart/seriesGeometry.js';
import { getTrackColorIndex } from '../../../components/map/mapTheme.js';

// Excludes outliers, which would map the rest of the track to a single colour.
const RANGE_QUANTILES = [0.05, 0.95];
// Below the slowest swimmer's speed, and still a pace that the formatter shows.
const MIN_MOVING_SPEED_MPS = 0.27;

/** Rests have no pace, so the range leaves them out, and ends where the chart's pace axis does. */
function computePaceRange(speedsMps) {
  const movingSpeedsMps = speedsMps.filter(speedMps => speedMps >= MIN_MOVING_SPEED_MPS);
  const [min, max, median] = computeQuantiles(movingSpeedsMps, [...RANGE_QUANTILES, 0.5]);
  return median ? [Math.max(min, median / SLOWEST_PACE_RATIO), max] : [];
}

/** The `min` and `max` of `values`, and the colour bucket of each of `drawnValues`; null without a range. */
export function computeColorScale({ values, isPace, drawnValues = values }) {
  const [min, max] = isPace ? computePaceRange(values) : computeQuantiles(values, RANGE_QUANTILES);
  if (min === undefined) return null;
  const toColorIndex = value => {
    if (value === null) return null;
    const ratio = value === min && min === max ? 0.5 : (value - min) / (max - min);
    return getTrackColorIndex(ratio);
  };
  return { min, max, colorIndexes: drawnValues.map(toColorIndex) };
}
