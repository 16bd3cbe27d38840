import { expect, test } from 'vitest';
import { sumTotals } from './sumTotals.js';

test('the totals do not depend on the order of the activities', () => {
  const items = [0.1, 0.2, 0.3, null].map(ascentM => ({ distanceM: 5, durationS: 2, ascentM }));
  const expected = { count: 4, distanceM: 20, durationS: 8, ascentM: 0.6 };
  expect([items, items.toReversed()].map(sumTotals)).toEqual([expected, expected]);
});
