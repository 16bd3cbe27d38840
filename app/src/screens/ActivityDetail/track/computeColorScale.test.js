import { describe, expect, it } from 'vitest';
import { computeColorScale } from './computeColorScale.js';

describe('computeColorScale', () => {
  it('clamps a spike instead of stretching the range', () => {
    const { min, max, colorIndexes } = computeColorScale({ values: [...Array(100).keys(), 9000] });
    expect([min, max]).toEqual([5, 95]);
    expect([0, 50, 95, 100].map(index => colorIndexes[index])).toEqual([0, 8, 15, 15]);
  });

  it('gives a constant series the middle colour, and a missing value none', () => {
    expect(computeColorScale({ values: [7, null, 7] }).colorIndexes).toEqual([8, null, 8]);
  });

  it('leaves rests out of a range of pace', () => {
    const values = [0, 0, 0, 0, 0.1, 2.5, 3, 4];
    expect(computeColorScale({ values, isPace: true })).toMatchObject({ min: 2.5, max: 4 });
    expect(computeColorScale({ values: [0, 0], isPace: true })).toBeNull();
  });
});
