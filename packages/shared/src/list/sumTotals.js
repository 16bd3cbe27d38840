import { sumBy } from 'es-toolkit/math';
import { roundOrNull } from '../calc/rounding.js';

/** Adds up activities, or groups of them that have their own `count`. */
export function sumTotals(items) {
  // Rounding removes the error that depends on the order, which can change a displayed digit.
  const sumField = field =>
    roundOrNull(
      sumBy(items, item => item[field] ?? 0),
      4,
    );
  return {
    count: sumBy(items, ({ count = 1 }) => count),
    distanceM: sumField('distanceM'),
    durationS: sumField('durationS'),
    ascentM: sumField('ascentM'),
  };
}

/** The value that all of `values` equal; null if they differ or there are none. */
export const getCommonValue = ([first = null, ...others]) =>
  others.every(value => value === first) ? first : null;
