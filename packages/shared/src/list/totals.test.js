import { expect, test } from 'vitest';
import { chooseOpeningMonth } from './calendar.js';
import { comparePeriods, getPreviousRange, planBars } from './totals.js';

const OPEN_RANGE = { fromDate: null, toDate: null };
const buildRange = (fromDate, toDate) => ({ fromDate, toDate });
const buildDays = dates =>
  dates.map(date => ({ date, count: 1, distanceM: 0, durationS: 0, ascentM: 0 }));

function planMonths(request) {
  const { ranges, selectedIndex, ...links } = planBars(
    {
      unit: 'month',
      date: null,
      filterRange: OPEN_RANGE,
      matchRange: buildRange('2019-03-05', '2026-10-01'),
      ...request,
    },
    { today: '2026-10-29', firstWeekday: 1 },
  );
  return { first: ranges[0].fromDate, selected: ranges[selectedIndex].fromDate, ...links };
}

test('the bars open on today, page by twelve, and show the whole of a filtered year', () => {
  expect(planMonths({})).toEqual({
    first: '2025-11-01',
    selected: '2026-10-01',
    earlierDate: '2025-10-31',
    laterDate: null,
  });
  expect(planMonths({ date: '2019-04-02' })).toEqual({
    first: '2018-11-01',
    selected: '2019-04-01',
    earlierDate: null,
    laterDate: '2019-11-01',
  });
  const year = {
    filterRange: buildRange('2026-01-01', '2026-12-31'),
    matchRange: buildRange('2026-02-01', '2026-03-01'),
  };
  expect(planMonths(year)).toEqual({
    first: '2026-01-01',
    selected: '2026-10-01',
    earlierDate: null,
    laterDate: null,
  });
});

test('old matches open the bars and the calendar on the last of them', () => {
  expect(planMonths({ matchRange: buildRange('2019-03-05', '2019-09-29') }).selected).toBe(
    '2019-09-01',
  );
  const chooseMonth = lastMatchDate =>
    chooseOpeningMonth({ filterRange: OPEN_RANGE, lastMatchDate, today: '2026-10-01' });
  expect([null, '2026-09-01', '2026-08-31'].map(chooseMonth)).toEqual([
    '2026-10',
    '2026-10',
    '2026-08',
  ]);
});

test.each([
  ['2024-03-01', '2024-03-31', '2024-02-01', '2024-02-29'],
  ['2025-01-01', '2025-12-31', '2024-01-01', '2024-12-31'],
  ['2025-04-01', '2025-06-30', '2025-01-01', '2025-03-31'],
  ['2024-03-04', '2024-03-10', '2024-02-26', '2024-03-03'],
])('the period before %s to %s is %s to %s', (fromDate, toDate, ...expected) => {
  expect(getPreviousRange({ fromDate, toDate })).toEqual(buildRange(...expected));
});

test.each([
  ['2025-01-01', '2025-12-31', '2025-02-28', 2, 1],
  ['2025-01-01', '2025-12-31', '2025-03-01', 3, 3],
  ['2024-01-01', '2024-12-31', '2024-02-29', 2, 1],
  ['2025-02-01', '2025-02-28', '2025-02-28', 1, 0],
  ['2025-02-01', '2025-02-28', '2025-03-01', 1, 1],
])(
  '%s to %s, on %s, has %i activities against %i up to the same date',
  (fromDate, toDate, today, ...expected) => {
    const days = buildDays([
      '2023-02-28',
      '2023-03-01',
      '2024-02-28',
      '2024-02-29',
      '2024-03-01',
      '2024-03-02',
      '2025-01-30',
      '2025-02-28',
      '2025-03-01',
    ]);
    const { current, previous } = comparePeriods({ fromDate, toDate }, days, today);
    expect([current.at(-1).count, previous[current.length - 1].count]).toEqual(expected);
  },
);
