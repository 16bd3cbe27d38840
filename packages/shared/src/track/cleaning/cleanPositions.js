import { isFootSport } from '../../constants/sports.js';
import { computePositionSteps } from '../distances.js';
import { findPositionBursts } from './positionBursts.js';
import { findPositionOutliers } from './positionOutliers.js';
import { extendPath, rebuildExcursion, straightenPath } from './rebuildPath.js';
import { findStationaryDrift } from './stationaryDrift.js';

/** New `{lat, lon}` without the outliers and the drift in `stops`; null if there are none. */
function removeOutliers(series, sport, { excursions, startIndex, endIndex, stops = [] }) {
  const { t } = series;
  if (excursions.length + stops.length === 0 && endIndex - startIndex === t.length) return null;
  const [lat, lon] = [series.lat.slice(), series.lon.slice()];
  const track = { t, lat, lon, sport };
  for (const stop of stops) straightenPath(track, stop);
  for (const excursion of excursions) rebuildExcursion(track, excursion);
  for (const degrees of [lat, lon]) degrees.fill(NaN, 0, startIndex).fill(NaN, endIndex);
  extendPath(track, startIndex, -1);
  extendPath(track, endIndex - 1, 1);
  return { lat, lon };
}

/** New `{lat, lon}` without excursions, wrong fixes at either end and drift; null if there are none. */
export function cleanPositions(series, stepsM, sport) {
  // A device's own distance leaves drift out, and other sports do go to and fro in a small area.
  const isDriftCounted = !series.distM && (isFootSport(sport) || sport === 'ride');
  const positions = removeOutliers(series, sport, {
    ...findPositionOutliers(series, stepsM, sport),
    stops: isDriftCounted ? findStationaryDrift(series, stepsM) : [],
  });
  const cleaned = { ...series, ...positions };
  const cleanedStepsM = positions ? computePositionSteps(positions) : stepsM;
  return (
    removeOutliers(cleaned, sport, findPositionBursts(cleaned, cleanedStepsM, sport)) ?? positions
  );
}
