import { expect, test } from 'vitest';
import { formatDuration, parsePace } from './durationFormat.js';

test.each([
  [0, '0:00'],
  [59.5, '1:00'],
  [2349, '39:09'],
  [3599.6, '1:00:00'],
  [360_005, '100:00:05'],
  [-75, '−1:15'],
  [-0.2, '0:00'],
  [null, '–'],
])('formatDuration turns %s s into %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

test('formatDuration signs a positive difference on request', () => {
  expect(formatDuration(12, { isSigned: true })).toBe('+0:12');
});

test.each([
  ['4:30', 270],
  [' 12:05 ', 725],
  ['5', 300],
  ['4.30', NaN],
  ['4:3', NaN],
  ['4:60', NaN],
  ['-4:30', NaN],
  ['', NaN],
])('parsePace reads "%s" as %s', (text, expectedS) => {
  expect(parsePace(text)).toBe(expectedS);
});
