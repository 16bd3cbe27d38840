import { getSeriesDefinition } from '../constants/series.js';
import { defineSteps } from '../steps.js';

// Devices write zeros to these series when they have no sensor for them.
const ZERO_FILLED_SERIES_NAMES = ['distM', 'speedMps'];

const normalizedColumns = new WeakSet();

function toFloat64Array(values) {
  if (values instanceof Float64Array) return values;
  const column = new Float64Array(values.length);
  for (let index = 0, { length } = column; index < length; index++) {
    column[index] = values[index] ?? NaN;
  }
  return column;
}

/** Rounds `column` in place to multiples of `1 / scale`. A value outside `min`..`max` becomes NaN. */
export function normalizeColumn(column, { scale, min, max }) {
  const { floor } = Math;
  for (let index = 0, { length } = column; index < length; index++) {
    const value = column[index];
    if (value >= min && value <= max) column[index] = floor(value * scale + 0.5) / scale;
    else column[index] = NaN;
  }
  return column;
}

function fillMissingTimes(times) {
  if (!times.includes(NaN)) return;
  for (let index = 0, { length } = times; index < length; index++) {
    if (times[index] !== times[index]) times[index] = index > 0 ? times[index - 1] : 0;
  }
}

function clearInvalidPositions(lats, lons) {
  for (let index = 0, { length } = lats; index < length; index++) {
    const lat = lats[index];
    const lon = lons[index];
    if (!(lat * lat + lon * lon > 0)) {
      lats[index] = NaN;
      lons[index] = NaN;
    }
  }
}

function hasValues(seriesName, column) {
  const lowerBound = ZERO_FILLED_SERIES_NAMES.includes(seriesName) ? 0 : -Infinity;
  return column.some(value => value > lowerBound);
}

/**
 * A draft's series as Float64Arrays at storage precision, with NaN for each missing or out-of-range
 * value. Series without any value are left out; `t` is always present. A Float64Array is changed in
 * place, which halves an import's memory; a second call does not round it again.
 */
export const normalizeSeries = defineSteps(function* (draftSeries) {
  const entries = [];
  for (const [seriesName, values] of Object.entries({ t: [], ...draftSeries })) {
    const column = toFloat64Array(values);
    yield;
    if (!normalizedColumns.has(column))
      normalizedColumns.add(normalizeColumn(column, getSeriesDefinition(seriesName)));
    entries.push([seriesName, column]);
    yield;
  }
  const { t, lat, lon, ...otherColumns } = Object.fromEntries(entries);
  fillMissingTimes(t);
  if (lat && lon) clearInvalidPositions(lat, lon);
  const columns = Object.entries(lat && lon ? { lat, lon, ...otherColumns } : otherColumns);
  return { t, ...Object.fromEntries(columns.filter(entry => hasValues(...entry))) };
});
