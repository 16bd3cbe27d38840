import { expect, test } from 'vitest';
import { getDayStartMs } from './localTime.js';
import { getTimeZoneOffsetS } from './timeZone.js';

test.each([
  ['2025-04-06', 'Pacific/Auckland', '2025-04-05T11:00Z'],
  ['2025-03-30', 'Asia/Beirut', '2025-03-29T22:00Z'],
  ['2024-04-07', 'America/Santiago', '2024-04-07T04:00Z'],
  ['2024-09-08', 'America/Santiago', '2024-09-08T04:00Z'],
])('%s, when the clocks change in %s, starts at %s', (date, timeZone, expectedTime) => {
  const startMs = getDayStartMs(date, timeMs => getTimeZoneOffsetS(timeZone, timeMs));
  expect(startMs).toBe(Date.parse(expectedTime));
});
