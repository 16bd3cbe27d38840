import { MAX_POINT_COUNT, MAX_SERIES_COUNT } from '../constants/limits.js';
import { SERIES_DEFINITIONS } from '../constants/series.js';
import { assertPointCount } from './fileLimits.js';

const INITIAL_CAPACITY = 1024;
const CAPACITY_MARGIN = 1.05;
const MAX_CUSTOM_SERIES_COUNT = MAX_SERIES_COUNT - Object.keys(SERIES_DEFINITIONS).length;

export function hasValues(values = []) {
  for (let index = 0, { length } = values; index < length; index++) {
    if (values[index] === values[index]) return true;
  }
  return false;
}

/**
 * Collects points column by column. A reader calls `addPoint`, then assigns
 * `column.values[index]`; a value that it does not assign is NaN.
 */
export class SeriesBuilder {
  /** `getReadFraction()` is the part of the input read so far, from which columns are sized. */
  constructor(maxPointCount, getReadFraction = () => NaN) {
    this.maxPointCount = maxPointCount;
    this.getReadFraction = getReadFraction;
    this.pointCount = 0;
    this.capacity = 0;
    this.customSeriesCount = 0;
    this.columns = new Map();
  }

  /** Returns the new point's index. */
  addPoint() {
    if (this.pointCount === this.capacity) this.growColumns();
    return this.pointCount++;
  }

  growColumns() {
    assertPointCount(this.pointCount + 1, this.maxPointCount);
    const expectedCount = Math.min(this.pointCount / this.getReadFraction(), MAX_POINT_COUNT);
    const capacity =
      expectedCount > this.capacity
        ? Math.ceil(CAPACITY_MARGIN * expectedCount)
        : 2 * this.capacity;
    this.capacity = Math.min(Math.max(INITIAL_CAPACITY, capacity), this.maxPointCount);
    for (const column of this.columns.values()) {
      const values = new Float64Array(this.capacity).fill(NaN, this.pointCount);
      values.set(column.values);
      column.values = values;
    }
  }

  getColumn(name, info = null) {
    if (!this.columns.has(name)) {
      this.columns.set(name, { values: new Float64Array(this.capacity).fill(NaN), info });
    }
    return this.columns.get(name);
  }

  /** For a series that constants/series.js does not define. Null once there are too many. */
  getCustomColumn(label, unit = null) {
    const name = `custom:${label}`;
    if (!this.columns.has(name) && ++this.customSeriesCount > MAX_CUSTOM_SERIES_COUNT) return null;
    return this.getColumn(name, { label, unit });
  }

  hasOmittedSeries() {
    return this.customSeriesCount > MAX_CUSTOM_SERIES_COUNT;
  }

  /** Returns a view of the values added so far, or undefined when there is no such column. */
  getValues(name) {
    return this.columns.get(name)?.values.subarray(0, this.pointCount);
  }

  /** Returns views of `t`, `lat` and `lon` for a range of points. */
  getTrack(startIndex = 0, endIndex = this.pointCount) {
    const [t, lat, lon] = ['t', 'lat', 'lon'].map(name =>
      this.columns.get(name)?.values.subarray(startIndex, endIndex),
    );
    return { t, lat, lon };
  }

  /**
   * Returns a draft's `series` and `seriesInfo` for a range of points, as views of the columns.
   * Subtracts `startTimeS` from that range of `t` in place, so each range is taken once.
   */
  takeSeries(startTimeS, startIndex = 0, endIndex = this.pointCount) {
    const series = {};
    const seriesInfo = {};
    for (const [name, column] of this.columns) {
      const values = column.values.subarray(startIndex, endIndex);
      if (!hasValues(values)) continue;
      series[name] = values;
      if (column.info) seriesInfo[name] = column.info;
    }
    const { t = [] } = series;
    for (let index = 0, { length } = t; index < length; index++) t[index] -= startTimeS;
    return { series, seriesInfo };
  }
}
