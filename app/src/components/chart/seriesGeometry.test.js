import { describe, expect, it } from 'vitest';
import { buildBarPath, downsampleSeries, findNearestIndex } from './seriesGeometry.js';

const createSeries = (y, breakIndexes) => ({ x: y.map((_, index) => index), y, breakIndexes });

describe('downsampleSeries', () => {
  it('keeps a one-sample peak and dip among 200,000 points', () => {
    const y = new Array(200_000).fill(200);
    y[123_457] = 1400;
    y[123_458] = 0;
    const [indexes] = downsampleSeries(createSeries(y), 200_000 / 300);
    expect(indexes).toEqual(expect.arrayContaining([0, 123_457, 123_458, 199_999]));
    expect(indexes.length).toBeLessThanOrEqual(602);
  });

  it('ends a line at a missing value or a break, however narrow', () => {
    const series = createSeries([1, 2, null, 4, 5, NaN, 7, 8, 0], [8]);
    expect(downsampleSeries(series, 100)).toEqual([[0, 1], [3, 4], [6, 7], [8]]);
  });
});

describe('findNearestIndex', () => {
  it.each([
    [-5, 0],
    [14, 1],
    [16, 2],
    [99, 3],
  ])('maps %d to index %d', (target, expectedIndex) => {
    expect(findNearestIndex([0, 10, 20, 40], target)).toBe(expectedIndex);
  });
});

it('buildBarPath draws each bar from its base, and none for a missing or empty value', () => {
  const series = { x: [1, 2, 3], y: [5, null, 2], baseY: [2, 0, 2], barInterval: 1 };
  const scales = { xScale: { toPx: x => 100 * x }, yScale: { toPx: y => 100 - 10 * y } };
  expect(buildBarPath(series, scales)).toBe('M66 80V50H134V80Z');
});

it('buildBarPath gives each whole pixel the highest of the bars that share it', () => {
  const series = { x: [0.5, 1.5, 2.5, 3.5], y: [5, 2, null, 3], barInterval: 1 };
  const xScale = { toPx: x => 0.3 * x, unitsPerPx: 1 / 0.3 };
  expect(buildBarPath(series, { xScale, yScale: { toPx: y => 10 - y } })).toBe(
    'M0 10V5H1V10ZM1 10V7H2V10Z',
  );
});
