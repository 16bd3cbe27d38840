import { createGaussMarkov } from '@lapwing/test/support/gps/simulateMotion.js';
import { createRandom } from '@lapwing/test/support/gps/simulateOuting.js';
import { matchSeries } from '@lapwing/test/support/segments/matchSeries.js';
import { buildPathSeries, toPositions } from '@lapwing/test/support/segments/segmentRoutes.js';
import { describe, expect, it } from 'vitest';
import { offsetPosition } from '../calc/geo.js';
import { mapSeries } from '../track/mapSeries.js';

/** "0,0 0,100,30" is a path 100 m north that ends with a stop of 30 s. */
const parsePath = text =>
  text
    .trim()
    .split(/ +/)
    .map(corner => corner.split(',').map(Number));

const STRAIGHT = '0,0 0,1000';
const LOOP = '0,0 200,0 200,200 0,200 0,0';
const SWITCHBACKS = '0,0 20,0 20,8 -10,8 -10,16 10,16 10,310';
const THROUGH_STRAIGHT = '0,-100 0,1100';

function findEfforts(
  segment,
  path,
  { editSeries = series => series, pauses = [], ...options } = {},
) {
  const series = editSeries(buildPathSeries(parsePath(path), options));
  const positions = toPositions(parsePath(segment), options.origin);
  const efforts = matchSeries(positions, series, { pauses });
  return efforts.map(({ startS, elapsedS }) => [startS, elapsedS]);
}

const dropPoints = (fromS, toS) => series =>
  mapSeries(series, column => column.filter((_, t) => t <= fromS || t >= toS));

function offsetPoints(series, getOffset) {
  const positions = series.t.map((t, index) =>
    offsetPosition({ lat: series.lat[index], lon: series.lon[index] }, getOffset(t)),
  );
  return {
    t: series.t,
    lat: positions.map(({ lat }) => lat),
    lon: positions.map(({ lon }) => lon),
  };
}

describe('efforts at 4 m/s, as [startS, elapsedS]', () => {
  it.each([
    ['a pass', STRAIGHT, THROUGH_STRAIGHT, [[25, 250]]],
    ['the reverse direction', STRAIGHT, '0,1100 0,-100', []],
    ['an out-and-back', STRAIGHT, '0,1100 0,-100 0,1100', [[325, 250]]],
    ['a parallel path 24 m away', STRAIGHT, '24,-100 24,1100', [[25, 250]]],
    ['a parallel path 26 m away', STRAIGHT, '26,-100 26,1100', []],
    ['a parallel road 40 m away', STRAIGHT, '40,-100 40,1100', []],
    ['a parallel road between the same ends', STRAIGHT, '0,0 40,0 40,1000 0,1000', []],
    ['a track that ends 20 m early', STRAIGHT, '0,0 0,980', [[0, 245]]],
    ['a track that ends 30 m early', STRAIGHT, '0,0 0,970', []],
    ['a track that joins 30 m late', STRAIGHT, '0,30 0,1000', []],
    ['a shortcut that misses 4%', '0,0 0,500 500,500', '0,0 0,452 36,500 500,500', [[0, 244]]],
    ['a shortcut that misses 17%', '0,0 0,500 500,500', '0,0 0,380 120,500 500,500', []],
    ['a detour that returns to the same spot', STRAIGHT, '0,0 0,500 300,500 0,500 0,1000', []],
    ['a stop inside', STRAIGHT, '0,0 0,500,600 0,1000', [[0, 850]]],
    ['stops on the start and the end', STRAIGHT, '0,-100 0,0,60 0,1000,60 0,1100', [[85, 250]]],
    ['a stroll around the end', STRAIGHT, '12,0 12,1010 0,1000 0,990 0,1010', [[0, 250]]],
    ['a turn just behind the start', STRAIGHT, '0,100 0,-28 0,1100', [[39, 250]]],
    ['switchbacks across the start', SWITCHBACKS, `-40,0 ${SWITCHBACKS}`, [[10, 95]]],
    ['a false start', STRAIGHT, '0,-40 0,100 0,-40 0,1100', [[80, 250]]],
    [
      'hill repeats that turn short',
      STRAIGHT,
      '0,8 0,992 0,8,30 0,992',
      [
        [0, 246],
        [522, 246],
      ],
    ],
    [
      'three laps',
      LOOP,
      `${LOOP} `.repeat(3),
      [
        [0, 200],
        [200, 200],
        [400, 200],
      ],
    ],
    ['a loop in the wrong direction', LOOP, '0,0 0,200 200,200 200,0 0,0 '.repeat(30), []],
    [
      'a cut lap between two laps',
      LOOP,
      `${LOOP} 120,0 120,160 ${LOOP}`,
      [
        [0, 200],
        [320, 200],
      ],
    ],
    ['two laps that each cut a half', LOOP, '0,0 200,0 200,200 0,0 200,200 0,200 0,0', []],
    [
      'four laps of a two-lap segment',
      `${LOOP} ${LOOP}`,
      `${LOOP} `.repeat(4),
      [
        [0, 400],
        [400, 400],
      ],
    ],
    [
      'laps of a loop that overlaps itself',
      `${LOOP} 60,0`,
      `${LOOP} ${LOOP} 100,0`,
      [
        [0, 215],
        [200, 215],
      ],
    ],
    ['an out-and-back segment', '0,0 0,500 0,0', '0,-100 0,500 0,-100', [[25, 250]]],
    ['an early turn on an out-and-back segment', '0,0 0,500 0,0', '0,-100 0,400 0,-100', []],
    [
      'hairpins that pass both ends',
      '0,0 0,-70 10,-70 10,2070 0,2070 0,2000',
      '0,0 0,-70 10,-70 10,2070 0,2070 0,1900',
      [[0, 575]],
    ],
  ])('%s', (_title, segment, path, expectedEfforts) => {
    expect(findEfforts(segment, path)).toEqual(expectedEfforts);
  });

  it.each([
    { lat: -16.8, lon: 179.999 },
    { lat: 78.2, lon: 15.6 },
    { lat: -0.001, lon: -0.001 },
  ])('laps at %o', origin => {
    expect(findEfforts(LOOP, LOOP, { origin })).toEqual([[0, 200]]);
  });
});

describe('imperfect tracks', () => {
  it('interpolates between points 10 s apart at cycling speed, none of them near an end', () => {
    const options = { speedMps: 12, intervalS: 10 };
    expect(findEfforts('0,0 0,1104', '0,-48 0,1400', options)).toEqual([[4, 92]]);
  });

  it('counts a pause in the time', () => {
    const options = { pauses: [{ startS: 125, endS: 245 }], editSeries: dropPoints(125, 245) };
    expect(findEfforts(STRAIGHT, '0,0 0,500,120 0,1000', options)).toEqual([[0, 370]]);
  });

  it('bridges a tunnel, but not the same distance while paused or a gap of over 500 m', () => {
    const editSeries = dropPoints(100, 175);
    const pauses = [{ startS: 100, endS: 175 }];
    expect(findEfforts(STRAIGHT, THROUGH_STRAIGHT, { editSeries })).toEqual([[25, 250]]);
    expect(findEfforts(STRAIGHT, THROUGH_STRAIGHT, { editSeries, pauses })).toEqual([]);
    expect(findEfforts(STRAIGHT, THROUGH_STRAIGHT, { editSeries: dropPoints(50, 180) })).toEqual(
      [],
    );
  });

  it('ignores a GPS jump and points without a position', () => {
    const editSeries = series => {
      const { t, lat, lon } = offsetPoints(series, timeS => ({
        eastM: timeS === 100 ? 200 : 0,
        northM: 0,
      }));
      return { t, lat: lat.fill(NaN, 20, 30), lon: lon.fill(NaN, 20, 30) };
    };
    expect(findEfforts(STRAIGHT, THROUGH_STRAIGHT, { editSeries })).toEqual([[25, 250]]);
  });

  it('gives no time to an effort during which the clock was set back', () => {
    const editSeries = series => ({ ...series, t: series.t.map(t => (t > 150 ? t - 100 : t)) });
    expect(findEfforts(STRAIGHT, THROUGH_STRAIGHT, { editSeries })).toEqual([]);
  });

  it.each([1, 2, 3, 4, 5])('times 20 laps with the GPS drift of a city, seed %i', seed => {
    const random = createRandom(seed);
    const [getEastM, getNorthM] = [6, 6].map(sigmaM => createGaussMarkov(random, sigmaM, 30));
    const editSeries = series =>
      offsetPoints(series, () => ({ eastM: getEastM(), northM: getNorthM() }));
    const efforts = findEfforts(LOOP, `${LOOP} `.repeat(20), { editSeries });
    expect(efforts).toHaveLength(20);
    for (const [, elapsedS] of efforts) expect(Math.abs(elapsedS - 200)).toBeLessThanOrEqual(8);
  });
});
