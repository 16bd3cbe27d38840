import { computeQuantiles } from '../../../components/chart/computeQuantiles.js';
import { getTrackColorIndex } from '../../../components/map/mapTheme.js';

// Excludes outliers, which would map the rest of the track to a single colour.
const RANGE_QUANTILES = [0.05, 0.95];

/** The legend's `min` and `max`, and the colour bucket of each of `values`. */
export function computeColorScale(values) {
  const [min = null, max = null] = computeQuantiles(values, RANGE_QUANTILES);
  const toColorIndex = value => {
    if (value === null) return null;
    const ratio = value === min && min === max ? 0.5 : (value - min) / (max - min);
    return getTrackColorIndex(ratio);
  };
  return { min, max, colorIndexes: values.map(toColorIndex) };
}
