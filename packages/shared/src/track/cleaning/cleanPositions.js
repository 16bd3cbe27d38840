import { wrapLongitude } from '../../calc/geo.js';
import { SERIES_DEFINITIONS } from '../../constants/series.js';
import { isFootSport } from '../../constants/sports.js';
import { normalizeColumn } from '../normalizeSeries.js';
import { computePositionSteps } from '../positionSteps.js';
import { findPositionOutliers } from './positionOutliers.js';
import { findStationaryDrift } from './stationaryDrift.js';

/**
 * Rebuilds one coordinate of the points between `startIndex` and `endIndex` without the steps to
 * `jumpIndexes`, or without any step. A path that was only displaced keeps its shape.
 */
function rejoinPath(t, degrees, { startIndex, endIndex, jumpIndexes }) {
  const skippedIndexes = jumpIndexes && new Set(jumpIndexes);
  let previous = degrees[startIndex];
  let offset = 0;
  const offsets = degrees.slice(startIndex, endIndex + 1).map((value, position) => {
    if (Number.isNaN(value)) return NaN;
    const isKept = skippedIndexes && !skippedIndexes.has(startIndex + position);
    if (isKept) offset += wrapLongitude(value - previous);
    previous = value;
    return offset;
  });
  const remainder = wrapLongitude(degrees[endIndex] - degrees[startIndex]) - offset;
  for (let index = startIndex + 1; index < endIndex; index++) {
    const fraction = (t[index] - t[startIndex]) / (t[endIndex] - t[startIndex] || 1);
    const value = degrees[startIndex] + offsets[index - startIndex] + fraction * remainder;
    degrees[index] = wrapLongitude(value);
  }
}

/** New `{lat, lon}` without excursions, wrong fixes at either end and drift; null if there are none. */
export function cleanPositions(series, sport) {
  const stepsM = computePositionSteps(series);
  const { excursions, startIndex, endIndex } = findPositionOutliers(series, stepsM, sport);
  // A device's own distance leaves drift out, and other sports do go to and fro in a small area.
  const isDriftCounted = !series.distM && (isFootSport(sport) || sport === 'ride');
  const ranges = [...(isDriftCounted ? findStationaryDrift(series, stepsM) : []), ...excursions];
  if (ranges.length === 0 && endIndex - startIndex === stepsM.length) return null;
  function cleanCoordinate(name) {
    const degrees = series[name].slice();
    for (const range of ranges) {
      rejoinPath(series.t, degrees, range);
      normalizeColumn(degrees.subarray(range.startIndex, range.endIndex), SERIES_DEFINITIONS.lon);
    }
    return degrees.fill(NaN, 0, startIndex).fill(NaN, endIndex);
  }
  return { lat: cleanCoordinate('lat'), lon: cleanCoordinate('lon') };
}
