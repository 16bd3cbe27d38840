import { buildSeries } from '@lapwing/test/support/buildDraft.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeBests, findExtremeIncrease } from './bests.js';
import { normalizeSeries } from './normalizeSeries.js';

const computeSeriesBests = series =>
  computeBests(normalizeSeries(series), new Uint8Array(series.t.length));

test('a distance best is interpolated between points', () => {
  const series = { t: [0, 300, 420, 900], distM: [0, 600, 1200, 1800] };
  expect(computeSeriesBests(series)).toEqual([{ kind: 'distance', key: '1km', valueS: 320 }]);
});

test('a rest counts inside a best but not before or after it', () => {
  const series = { t: [0, 50, 150, 210, 310, 400], distM: [0, 0, 500, 500, 1000, 1000] };
  expect(computeSeriesBests(series)[0].valueS).toBe(260);
});

test('a point out of order does not lengthen a best', () => {
  const series = { t: [0, 200, 100, 300], distM: [0, 400, 600, 1000] };
  expect(computeSeriesBests(series)[0].valueS).toBe(300);
});

test('power bests exist for each duration that the activity covers', () => {
  const series = buildSeries(120, t => ({ powerW: t > 30 && t <= 40 ? 800 : 200 }));
  expect(computeSeriesBests(series)).toEqual([
    { kind: 'power', key: '5s', valueW: 800 },
    { kind: 'power', key: '1min', valueW: 300 },
  ]);
});

test.each([8, 150])('extremes of windows up to %i wide equal a search over every offset', size => {
  const step = fc.tuple(fc.integer({ min: 1, max: 6 }), fc.nat(50));
  const property = fc.property(
    fc.array(step, { minLength: size }),
    fc.integer({ min: 1, max: size }),
    (steps, windowX) => {
      const [xs, ys, slopes] = [[0], [0], []];
      for (const [width, slope] of steps) {
        xs.push(xs.at(-1) + width);
        ys.push(ys.at(-1) + width * slope);
        slopes.push(...Array(width).fill(slope));
      }
      const sums = Array.from({ length: slopes.length - windowX + 1 }, (_, offset) =>
        slopes.slice(offset, offset + windowX).reduce((sum, slope) => sum + slope),
      );
      expect(findExtremeIncrease(xs, ys, windowX, false)).toBe(Math.min(...sums));
      expect(findExtremeIncrease(xs, ys, windowX, true)).toBe(Math.max(...sums));
    },
  );
  fc.assert(property, { seed: 2, numRuns: 250 });
});
