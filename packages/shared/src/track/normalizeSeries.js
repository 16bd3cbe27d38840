import { getSeriesDefinition } from '../constants/series.js';

// Devices write zeros to these series when they have no sensor for them.
const ZERO_FILLED_SERIES_NAMES = ['distM', 'speedMps'];

function normalizeColumn(values, { scale, min, max }) {
  const column = new Float64Array(values.length);
  for (let index = 0, { length } = column; index < length; index++) {
    const value = values[index] ?? NaN;
    column[index] = value >= min && value <= max ? Math.floor(value * scale + 0.5) / scale : NaN;
  }
  return column;
}

function fillMissingTimes(times) {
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
 * Copies a draft's series into Float64Arrays at storage precision, with NaN for each missing or
 * out-of-range value. Series without any value are left out; `t` is always present.
 */
export function normalizeSeries(draftSeries) {
  const { t, lat, lon, ...otherColumns } = Object.fromEntries(
    Object.entries({ t: [], ...draftSeries }).map(([seriesName, values]) => [
      seriesName,
      normalizeColumn(values, getSeriesDefinition(seriesName)),
    ]),
  );
  fillMissingTimes(t);
  if (lat && lon) clearInvalidPositions(lat, lon);
  const columns = Object.entries(lat && lon ? { lat, lon, ...otherColumns } : otherColumns);
  return { t, ...Object.fromEntries(columns.filter(entry => hasValues(...entry))) };
}
