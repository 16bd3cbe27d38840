import { describe, expect, it } from 'vitest';
import { buildTrackOverview } from './trackOverview.js';

function buildOverview(pointCount, getHr, getTimeS = index => index) {
  const createColumn = getValue =>
    Float64Array.from({ length: pointCount }, (_, index) => getValue(index));
  const series = { t: createColumn(getTimeS), hr: createColumn(getHr) };
  return buildTrackOverview(series, new Uint8Array(pointCount));
}

describe('buildTrackOverview', () => {
  it('keeps a one-second peak and a one-minute dropout among 200,000 points', () => {
    const isInDropout = index => index >= 70_100 && index < 70_160;
    const getHr = index => (index === 123_457 ? 201 : 140);
    const { t, hr } = buildOverview(200_000, index => (isInDropout(index) ? NaN : getHr(index)));
    const readHr = timeS => hr[t.indexOf(timeS)];
    expect([123_457, 70_099, 70_100, 70_160].map(readHr)).toEqual([201, 140, NaN, 140]);
    expect(t.length).toBeLessThan(700);
  });

  it.each([5, 40])('joins a sensor that reports every %i s', intervalS => {
    const { hr } = buildOverview(401, index => (index % intervalS === 0 ? 130 : NaN));
    expect(new Set(hr)).toEqual(new Set([130]));
  });

  it.each([1, 60])('marks ten silent minutes among points %i s apart', intervalS => {
    const getTimeS = index => index * intervalS + (index >= 30 ? 600 : 0);
    const { isGap } = buildOverview(50, () => 130, getTimeS);
    expect([...isGap.keys()].filter(index => isGap[index])).toEqual([30]);
  });
});
