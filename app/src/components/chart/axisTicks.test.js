import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { expect, it } from 'vitest';
import { buildDayAxis } from './axisTicks.js';
import { computeChartLayout } from './computeChartLayout.js';

function listTickMonths(dates, width) {
  const domain = dates.map(date => Date.parse(date) / MILLISECONDS_PER_DAY);
  const xAxis = buildDayAxis(domain, date => date.slice(0, 7));
  const chart = { series: [], xAxis, yAxes: [], limitLines: [], width, height: 100, top: 0 };
  return computeChartLayout(chart)
    .xTicks.map(({ label }) => label)
    .join(' ');
}

it.each([
  [['2025-09-16', '2026-12-09'], 700, '2025-11 2026-01 2026-03 2026-05 2026-07 2026-09 2026-11'],
  [['2021-06-01', '2026-03-01'], 320, '2022-01 2023-01 2024-01 2025-01 2026-01'],
])('labels %j at equal numbers of calendar months', (dates, width, expectedMonths) => {
  expect(listTickMonths(dates, width)).toBe(expectedMonths);
});
