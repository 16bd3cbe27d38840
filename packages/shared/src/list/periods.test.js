import { expect, test } from 'vitest';
import { resolvePeriod } from './periods.js';

test.each([
  ['thisWeek', '2024-02-25', '2024-03-02'],
  ['lastWeek', '2024-02-18', '2024-02-24'],
  ['last7Days', '2024-02-23', null],
  ['last30Days', '2024-01-31', null],
  ['thisMonth', '2024-02-01', '2024-02-29'],
  ['thisYear', '2024-01-01', '2024-12-31'],
  ['lastYear', '2023-01-01', '2023-12-31'],
  ['last2Years', '2022-03-01', null],
  ['allTime', null, null],
])('on a leap day, in weeks from Sunday, %s is %s to %s', (period, fromDate, toDate) => {
  expect(resolvePeriod({ period }, { today: '2024-02-29', firstWeekday: 0 })).toEqual({
    fromDate,
    toDate,
  });
});
