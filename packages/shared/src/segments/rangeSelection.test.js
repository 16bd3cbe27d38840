import { buildPathSeries } from '@lapwing/test/support/segments/segmentRoutes.js';
import { expect, it } from 'vitest';
import { buildSelectableRoute, moveBound, resolvePressedIndex } from './rangeSelection.js';

// 600 m north, a stop, and back: one point every 12 m.
const route = buildSelectableRoute(
  buildPathSeries([
    [0, 0],
    [0, 600, 90],
    [0, 0],
  ]),
);

it('keeps one point of a stop, and none without positions', () => {
  expect(route.t.slice(49, 52)).toEqual([147, 150, 243]);
  expect(route.distM.at(-1)).toBeCloseTo(1200);
  expect(buildSelectableRoute({ t: [0, 1] }).t).toEqual([]);
});

it('measures around corners that lie between its points', () => {
  const staircase = Array.from({ length: 21 }, (_, index) => [
    8 * (index >> 1),
    8 * ((index + 1) >> 1),
  ]);
  expect(buildSelectableRoute(buildPathSeries(staircase)).distM.at(-1)).toBeCloseTo(160, 0);
});

it('pushes the other bound instead of passing it', () => {
  const range = { startIndex: 10, endIndex: 20 };
  expect(moveBound(range, 'startIndex', 15)).toEqual({ startIndex: 15, endIndex: 20 });
  expect(moveBound(range, 'endIndex', 5)).toEqual({ startIndex: 5, endIndex: 5 });
});

it('takes the first pass for a start, and the next one after it for an end', () => {
  expect(resolvePressedIndex(route, { startIndex: 30 }, 'startIndex', 80)).toBe(20);
  expect(resolvePressedIndex(route, { startIndex: 20 }, 'endIndex', 20)).toBe(80);
  expect(resolvePressedIndex(route, { startIndex: 80 }, 'endIndex', 50)).toBeNull();
});
