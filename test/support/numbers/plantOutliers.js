import {
  getMetresPerLongitude,
  METRES_PER_DEGREE,
  wrapLongitude,
} from '@lapwing/shared/calc/geo.js';
import { mapValues } from 'es-toolkit/object';
import { createPicker } from './generateTrack.js';

const POSITION = ['lat', 'lon'];
const DRIFT_SPEED_MPS = 50;

const copySeries = series =>
  mapValues(series, column =>
    column instanceof Float64Array
      ? column.slice()
      : new Float64Array(column.map(value => value ?? NaN)),
  );

/** The indexes of the points from `startIndex` that lie within `durationS` and have a value. */
function listSampleIndexes(t, column, startIndex, durationS) {
  const indexes = [];
  for (let index = startIndex; Math.abs(t[index] - t[startIndex]) < durationS; index++) {
    if (!Number.isNaN(column[index])) indexes.push(index);
  }
  return indexes;
}

function findAdjacentIndex(column, index, direction) {
  let adjacentIndex = index + direction;
  while (Number.isNaN(column[adjacentIndex])) adjacentIndex += direction;
  return adjacentIndex;
}

/**
 * A copy of `sourceDraft` with one fault of each kind for which it has a series, at separate times.
 * `faults` lists each one's `{kind, seriesNames, indexes}`.
 */
export function plantOutliers(sourceDraft, seed) {
  const { pickNumber, pickItem } = createPicker(seed + 1_000_000);
  const pickSigned = (min, max) => pickItem([-1, 1]) * pickNumber(min, max);
  const series = copySeries(sourceDraft.series);
  const { t, lat, lon, hr, eleM } = series;
  const originIndex = lat?.findIndex(Number.isFinite);
  const origin = { lat: lat?.[originIndex], lon: lon?.[originIndex] };
  const moveEast = (index, offsetM) =>
    (lon[index] = wrapLongitude(lon[index] + offsetM / getMetresPerLongitude(origin.lat)));
  const addOffset = (column, offset) => index => (column[index] += offset);
  const addEastOffset = offsetM => index => moveEast(index, offsetM);
  const wrongLat = origin.lat + pickSigned(30_000, 60_000) / METRES_PER_DEGREE;
  function driftEast(index, _, indexes) {
    const beforeS = t[findAdjacentIndex(lat, indexes[0], -1)] ?? -Infinity;
    const afterS = t[findAdjacentIndex(lat, indexes.at(-1), 1)] ?? Infinity;
    moveEast(index, DRIFT_SPEED_MPS * Math.min(t[index] - beforeS, afterS - t[index]));
  }
  const definitions = [
    ['wrongFix', POSITION, 1, addEastOffset(pickSigned(300, 50_000))],
    [
      'offsetPath',
      POSITION,
      pickNumber(5, 60),
      addOffset(lat, pickSigned(300, 2000) / METRES_PER_DEGREE),
    ],
    [
      'staleFixes',
      POSITION,
      pickNumber(5, 30),
      index => ([lat[index], lon[index]] = [wrongLat, origin.lon]),
    ],
    ['driftingPath', POSITION, 30, driftEast],
    ['powerSpike', ['powerW'], pickNumber(1, 3), addOffset(series.powerW, pickNumber(1500, 3500))],
    ['hrSpike', ['hr'], pickNumber(1, 10), addOffset(hr, pickSigned(50, 90))],
    ['elevationSpike', ['eleM'], pickNumber(1, 40), addOffset(eleM, pickSigned(60, 900))],
    [
      'stuckHr',
      ['hr'],
      pickNumber(30, 60),
      (index, _, [firstIndex]) => (hr[index] = hr[firstIndex]),
    ],
  ];

  const faults = [];
  function plantFault([kind, seriesNames, durationS, applyFault], startIndex) {
    const column = series[seriesNames[0]];
    const indexes = column ? listSampleIndexes(t, column, startIndex, durationS) : [];
    indexes.forEach(applyFault);
    if (indexes.length > 0) faults.push({ kind, seriesNames, indexes });
  }
  const rotation = Math.floor(pickNumber(0, definitions.length));
  definitions.forEach((definition, position) => {
    const slot = ((position + rotation) % definitions.length) + pickNumber(0.1, 0.6);
    plantFault(definition, Math.floor((slot * t.length) / definitions.length));
  });
  plantFault(['firstFix', POSITION, 0.1, addEastOffset(pickSigned(500, 3_000_000))], originIndex);
  const firstElevationM = pickItem([0, -500, 2000]);
  plantFault(
    ['firstElevation', ['eleM'], 0.1, index => (eleM[index] = firstElevationM)],
    eleM?.findIndex(Number.isFinite),
  );
  return { draft: { ...sourceDraft, series }, faults };
}

/** A copy of the unplanted `draft` in which the samples of `faults` are missing. */
export function omitSamples(draft, faults) {
  const series = copySeries(draft.series);
  for (const { seriesNames, indexes } of faults) {
    for (const name of seriesNames) for (const index of indexes) series[name][index] = NaN;
  }
  return { ...draft, series };
}
