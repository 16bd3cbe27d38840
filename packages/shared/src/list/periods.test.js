import { expect, test } from 'vitest';
import { resolvePeriod } from './periods.js';

test.each([
  ['last7Days', '2024-02-23', null],
  ['last30Days', '2024-01-31', null],
  ['thisMonth', '2024-02-01', '2024-02-29'],
  ['thisYear', '2024-01-01', '2024-12-31'],
  ['lastYear', '2023-01-01', '2023-12-31'],
  ['last2Years', '2022-03-01', null],
  ['allTime', null, null],
])('on a leap day, %s is %s to %s', (period, fromDate, toDate) => {
  expect(resolvePeriod({ period }, '2024-02-29')).toEqual({ fromDate, toDate });
});
