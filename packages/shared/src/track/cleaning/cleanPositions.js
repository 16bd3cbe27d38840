import { wrapLongitude } from '../../calc/geo.js';
import { SERIES_DEFINITIONS } from '../../constants/series.js';
import { isFootSport } from '../../constants/sports.js';
import { normalizeColumn } from '../normalizeSeries.js';
import { findPositionOutliers } from './positionOutliers.js';
import { findStationaryDrift } from './stationaryDrift.js';

/**
 * Rebuilds one coordinate of the points between `startIndex` and `endIndex` without the steps to
 * `jumpIndexes`, or without any step. A path that was only displaced keeps its shape.
 */
function rejoinPath({ t, stepsM }, degrees, { startIndex, endIndex, jumpIndexes }) {
  const skippedIndexes = new Set(jumpIndexes);
  const hasShape =
    jumpIndexes &&
    stepsM.subarray(startIndex + 1, endIndex + 1).filter(stepM => stepM > 0).length >
      jumpIndexes.length;
  const offsets = new Float64Array(endIndex - startIndex + 1).fill(NaN);
  const skippedTimesS = offsets.slice();
  let offset = 0;
  let skippedS = 0;
  for (let index = startIndex + 1, previousIndex = startIndex; index <= endIndex; index++) {
    if (Number.isNaN(degrees[index])) continue;
    const isKept = hasShape && !skippedIndexes.has(index);
    if (isKept) offset += wrapLongitude(degrees[index] - degrees[previousIndex]);
    else skippedS += t[index] - t[previousIndex];
    offsets[index - startIndex] = offset;
    skippedTimesS[index - startIndex] = skippedS;
    previousIndex = index;
  }
  // What the kept steps leave of the way was travelled during the others.
  const remainder = wrapLongitude(degrees[endIndex] - degrees[startIndex]) - offset;
  for (let position = 1; position < offsets.length - 1; position++) {
    const travelled = offsets[position] + (remainder * skippedTimesS[position]) / (skippedS || 1);
    degrees[startIndex + position] = wrapLongitude(degrees[startIndex] + travelled);
  }
}

/** New `{lat, lon}` without excursions, wrong fixes at either end and drift; null if there are none. */
export function cleanPositions(series, stepsM, sport) {
  const { excursions, startIndex, endIndex } = findPositionOutliers(series, stepsM, sport);
  // A device's own distance leaves drift out, and other sports do go to and fro in a small area.
  const isDriftCounted = !series.distM && (isFootSport(sport) || sport === 'ride');
  const ranges = [...(isDriftCounted ? findStationaryDrift(series, stepsM) : []), ...excursions];
  if (ranges.length === 0 && endIndex - startIndex === stepsM.length) return null;
  function cleanCoordinate(name) {
    const degrees = series[name].slice();
    for (const range of ranges) {
      rejoinPath({ t: series.t, stepsM }, degrees, range);
      normalizeColumn(degrees.subarray(range.startIndex, range.endIndex), SERIES_DEFINITIONS.lon);
    }
    return degrees.fill(NaN, 0, startIndex).fill(NaN, endIndex);
  }
  return { lat: cleanCoordinate('lat'), lon: cleanCoordinate('lon') };
}
