import { range } from 'es-toolkit/math';
import { expect, it } from 'vitest';
import { METRES_PER_DEGREE } from '../calc/geo.js';
import {
  getZoomRange,
  insertRangeSeries,
  moveBound,
  resolvePressedIndex,
} from './rangeSelection.js';

it('pushes the other bound instead of passing it, and stays on the axis', () => {
  const selection = { startS: 10, endS: 20 };
  expect(moveBound(selection, 'startS', 15, 60)).toMatchObject({ startS: 15, endS: 20 });
  expect(moveBound(selection, 'endS', 5, 60)).toMatchObject({ startS: 4, endS: 5 });
  expect(moveBound(selection, 'startS', 99, 60)).toMatchObject({ startS: 59, endS: 60 });
});

it('zooms with a margin, unless that would show everything', () => {
  expect(getZoomRange({ startS: 100, endS: 200 }, 210)).toEqual({ startS: 80, endS: 210 });
  expect(getZoomRange({ startS: 10, endS: 200 }, 210)).toBeNull();
});

it('replaces the points of a zoomed range', () => {
  const overview = { t: [0, 10, 20, 30], hr: [100, 110, 120, 130] };
  expect(insertRangeSeries(overview, overview.t, { t: [9, 10, 11], hr: [109, 110, 111] })).toEqual({
    t: [0, 9, 10, 11, 20, 30],
    hr: [100, 109, 110, 111, 120, 130],
  });
});

it('takes the first pass for a start, and the next one after it for an end', () => {
  // 600 m north and back, with a point every 12 m.
  const distM = range(0, 1201, 12);
  const lat = distM.map(distanceM => 50 + (600 - Math.abs(600 - distanceM)) / METRES_PER_DEGREE);
  const route = { distM, lat, lon: lat.map(() => 8) };
  expect(resolvePressedIndex(route, 30, 'startS', 80)).toBe(20);
  expect(resolvePressedIndex(route, 20, 'endS', 20)).toBe(80);
  expect(resolvePressedIndex(route, 80, 'endS', 50)).toBeNull();
});
