import { AverageAccumulator } from './AverageAccumulator.js';

/** An AverageAccumulator that has received every value of `column`. */
export function averageColumn(times, column) {
  const accumulator = new AverageAccumulator();
  accumulator.addSamples(times, column, 0, column.length);
  return accumulator;
}

/** The time in seconds for which `series` has values of `seriesName`. */
export function getCoveredTimeS(series, seriesName) {
  return series[seriesName] ? averageColumn(series.t, series[seriesName]).coveredTimeS : 0;
}
