import { TRACK_COLOR_COUNT } from '../../../components/map/mapTheme.js';
import { computeQuantiles } from './computeQuantiles.js';

// One GPS spike or one stop must not squeeze the rest of the track into a single colour.
const RANGE_QUANTILES = [0.05, 0.95];

/** The legend's `min` and `max`, and the colour bucket of each of `values`. */
export function computeColorScale(values) {
  const [min = null, max = null] = computeQuantiles(values, RANGE_QUANTILES);
  const toColorIndex = value => {
    if (value === null) return null;
    const ratio = value === min && min === max ? 0.5 : (value - min) / (max - min);
    return Math.round(Math.max(0, Math.min(1, ratio)) * (TRACK_COLOR_COUNT - 1));
  };
  return { min, max, colorIndexes: values.map(toColorIndex) };
}
