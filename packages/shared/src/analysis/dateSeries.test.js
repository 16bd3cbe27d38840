import { expect, test } from 'vitest';
import { buildDateSeries, getWeekEnd, getWeekStart, listSeriesDays } from './dateSeries.js';

test.each([
  ['2026-10-05', '2026-10-05', '2026-10-11'],
  ['2026-10-04', '2026-09-28', '2026-10-04'],
  ['2026-01-01', '2025-12-29', '2026-01-04'],
  ['2024-02-29', '2024-02-26', '2024-03-03'],
  ['1970-01-01', '1969-12-29', '1970-01-04'],
])('the week of %s runs from Monday %s to Sunday %s', (date, monday, sunday) => {
  expect([getWeekStart(date, 1), getWeekEnd(date, 1)]).toEqual([monday, sunday]);
});

test('a date without a sample is null, zero is a value, and samples outside the range are left out', () => {
  const samples = [
    { date: '2024-02-26', value: 9 },
    { date: '2024-02-28', value: 0 },
    { date: '2024-03-01', value: -3 },
  ];
  const { values } = buildDateSeries(samples, { fromDate: '2024-02-27', toDate: '2024-03-02' });
  expect(values).toEqual([null, 0, null, -3, null]);
});

test('a weekly series includes the week that has just begun', () => {
  const range = { fromDate: '1970-01-05', toDate: '1970-01-19' };
  const series = buildDateSeries([{ date: '1970-01-12', value: 7 }], range, 7);
  expect(series.values).toEqual([null, 7, null]);
  expect(listSeriesDays(series)).toEqual([4, 11, 18]);
});
