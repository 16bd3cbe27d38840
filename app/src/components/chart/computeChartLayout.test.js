import { describe, expect, it } from 'vitest';
import { computeChartLayout } from './computeChartLayout.js';

const computeLayout = options =>
  computeChartLayout({
    series: [{ x: [0, 3600], y: [240, 360] }],
    xAxis: {},
    yAxes: [{ side: 'left' }],
    limitLines: [],
    width: 330,
    height: 160,
    top: 10,
    ...options,
  });

describe('computeChartLayout', () => {
  it('puts the ticks of a time axis on round minutes', () => {
    const { xTicks } = computeLayout({ xAxis: { kind: 'duration' } });
    expect(xTicks.map(tick => tick.value / 60)).toEqual([0, 10, 20, 30, 40, 50, 60]);
  });

  it('labels fractional ticks without binary error', () => {
    const { xTicks } = computeLayout({ xAxis: { domain: [0.1, 0.5] } });
    expect(xTicks.map(tick => tick.label)).toEqual(['0.1', '0.2', '0.3', '0.4', '0.5']);
  });

  it('uses fewer ticks where their labels would touch', () => {
    const formatTick = (value, { isLast }) => (isLast ? `${value} yd` : `${value}`);
    const { xTicks } = computeLayout({ xAxis: { domain: [0, 3000], formatTick } });
    expect(xTicks.map(tick => tick.label)).toEqual(['0', '1000', '2000', '3000 yd']);
  });

  it('draws a faster pace higher on an inverted axis', () => {
    const [{ scale }] = computeLayout({ yAxes: [{ isInverted: true }] }).yAxes;
    expect(scale.toPx(240)).toBeLessThan(scale.toPx(360));
  });

  it('spans every series and limit line', () => {
    const series = [
      { x: [0, 5], y: [1, 2] },
      { x: [2, 9], y: [3, null] },
    ];
    const { xScale, yAxes } = computeLayout({ series, limitLines: [{ y: 600 }] });
    expect([xScale.min, xScale.max]).toEqual([0, 9]);
    expect(yAxes[0].scale.max).toBeGreaterThan(600);
  });

  it.each([[[]], [[150]], [[null]]])('has finite scales for the values %j', y => {
    const { xScale, yAxes } = computeLayout({ series: [{ x: y.map(() => 7), y }] });
    expect([xScale.toPx(7), yAxes[0].scale.toPx(150)].every(Number.isFinite)).toBe(true);
  });
});
