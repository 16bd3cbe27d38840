import { MAX_POINT_COUNT } from '../constants/limits.js';
import { assertPointCount } from '../formats/fileLimits.js';
import { resampleColumn } from '../track/resampleColumn.js';

const POSITION_SERIES_NAMES = ['lat', 'lon'];

const sortTimes = times => Float64Array.from(times).sort();

/** Joins samples that each series has on its own clock, in any order, into a draft's columns. */
export class TimedSeries {
  valuesBySeries = new Map();

  /** `timeS` counts from the activity's start. A series keeps one value for each second. */
  addSample(seriesName, timeS, value) {
    if (!Number.isFinite(value) || !(timeS > -1)) return;
    if (!this.valuesBySeries.has(seriesName)) this.valuesBySeries.set(seriesName, new Map());
    this.valuesBySeries.get(seriesName).set(Math.max(0, Math.round(timeS)), value);
  }

  hasSamples(seriesName) {
    return this.valuesBySeries.has(seriesName);
  }

  async buildSeries(yieldIfDue) {
    const allTimes = new Set();
    for (const values of this.valuesBySeries.values()) {
      for (const timeS of values.keys()) allTimes.add(timeS);
      await yieldIfDue();
    }
    assertPointCount(allTimes.size, MAX_POINT_COUNT);
    const series = { t: sortTimes(allTimes) };
    for (const [seriesName, values] of this.valuesBySeries) {
      const getValue = timeS => values.get(timeS) ?? NaN;
      const times = sortTimes(values.keys());
      series[seriesName] = POSITION_SERIES_NAMES.includes(seriesName)
        ? series.t.map(getValue)
        : resampleColumn(times, times.map(getValue), series.t);
      await yieldIfDue();
    }
    return series;
  }
}
