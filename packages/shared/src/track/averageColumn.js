import { AverageAccumulator } from './AverageAccumulator.js';

/** An AverageAccumulator that has received every value of `column`. */
export function averageColumn(times, column) {
  const accumulator = new AverageAccumulator();
  for (let index = 0; index < column.length; index++) {
    if (column[index] > -Infinity) accumulator.addSample(times[index], column[index]);
  }
  return accumulator;
}
