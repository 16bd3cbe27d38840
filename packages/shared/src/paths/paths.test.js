import polyline from '@mapbox/polyline';
import { expect, test } from 'vitest';
import { METRES_PER_DEGREE } from '../calc/geo.js';
import { findBusiestArea, isPathInArea } from './area.js';
import { buildPath } from './buildPath.js';
import { decodeDeltas, decodePath, encodePath } from './pathCodec.js';

/** Series on the equator from `[t, eastM, northM]`. */
const buildSeries = (fixes, originLon = 10) => ({
  t: fixes.map(([t]) => t),
  lat: fixes.map(([, , northM = 0]) => northM / METRES_PER_DEGREE),
  lon: fixes.map(([, eastM]) => ((originLon + eastM / METRES_PER_DEGREE + 180) % 360) - 180),
});
const listFixes = (length, getFix) => Array.from({ length }, (_, index) => getFix(index));

test('a path decodes as the polyline library decodes its lines', () => {
  const lines = [
    [
      [57.70001, 11.9],
      [-33.5, -70.25],
      [0, 180.5],
    ],
    [
      [89.9, -179.99999],
      [89.9, -179.99998],
    ],
  ];
  const path = encodePath(lines);
  const { lat, lon, isBreak } = decodePath(path);
  expect(path.split(' ').map(line => polyline.decode(line))).toEqual(lines);
  expect(lat.map((value, index) => [value, lon[index]])).toEqual(lines.flat());
  expect(isBreak).toEqual([true, false, false, true, false]);
});

test('decodeDeltas writes the differences between vertices from startIndex', () => {
  const line = polyline.encode([
    [57.70001, 11.9],
    [-33.5, -70.25],
    [-33.5, -70.24999],
  ]);
  const deltas = new Int32Array(8).fill(7);
  expect(decodeDeltas(line, deltas, 1)).toBe(7);
  expect([...deltas]).toEqual([7, 5_770_001, 1_190_000, -9_120_001, -8_215_000, 0, 1, 7]);
});

test.each([
  ['a straight line', t => [t, 5 * t], 1, 3000],
  ['a jump of one fix', t => [t, 5 * t, t === 300 ? 150 : 0], 1, 3000],
  ['four lengths of one street', t => [t, 5 * Math.abs(((t + 150) % 300) - 150)], 1, 3000],
  [
    'a pause of 10 minutes and 2 km',
    t => (t < 300 ? [t, 5 * t] : [t + 600, 5 * t + 2000]),
    2,
    5000,
  ],
])('the path of %s', (_, getFix, lineCount, lengthM) => {
  const { path, ...values } = buildPath(buildSeries(listFixes(601, getFix)));
  expect(path.split(' ')).toHaveLength(lineCount);
  expect(values).toMatchObject({ lengthM, north: 0 });
});

test('a winding path keeps few vertices, and passes every fix within 5 m', () => {
  const series = buildSeries(listFixes(601, t => [t, 13 * t, 150 * Math.sin(t / 12)]));
  const { lat, lon } = decodePath(buildPath(series).path);
  expect(lat.length).toBeLessThan(100);
  // The line leads east, so one edge spans each fix's longitude.
  const offsetsM = series.lon.slice(0, -1).map((fixLon, fixIndex) => {
    const index = lon.findIndex(vertexLon => vertexLon > fixLon);
    const [edgeX, edgeY] = [lon[index] - lon[index - 1], lat[index] - lat[index - 1]];
    const [fixX, fixY] = [fixLon - lon[index - 1], series.lat[fixIndex] - lat[index - 1]];
    return (METRES_PER_DEGREE * Math.abs(edgeX * fixY - edgeY * fixX)) / Math.hypot(edgeX, edgeY);
  });
  expect(Math.max(...offsetsM)).toBeLessThan(5);
});

test('a path across the date line has narrow bounds', () => {
  const { west, east } = buildPath(
    buildSeries(
      listFixes(601, t => [t, 5 * t]),
      179.99,
    ),
  );
  expect([west, east]).toEqual([expect.closeTo(179.99, 4), expect.closeTo(180.017, 4)]);
});

test('a track without positions or movement has no path', () => {
  expect(buildPath({ t: [0, 1] })).toBeNull();
  expect(buildPath({ t: [0, 1], lat: [NaN, null], lon: [NaN, null] })).toBeNull();
  expect(buildPath(buildSeries(listFixes(100, t => [t, t % 5])))).toBeNull();
});

test.each([
  [
    'has a vertex in it',
    [
      [
        [0, 0],
        [1.5, 1.5],
      ],
    ],
    true,
  ],
  [
    'crosses it between two vertices',
    [
      [
        [0, 1.5],
        [3, 1.6],
      ],
    ],
    true,
  ],
  [
    'passes its corner',
    [
      [
        [0, 1.9],
        [1.9, 0],
      ],
    ],
    false,
  ],
  [
    'surrounds it',
    [
      [
        [0, 0],
        [0, 3],
        [3, 3],
        [3, 0],
        [0, 0],
      ],
    ],
    false,
  ],
  [
    'has a gap across it',
    [
      [
        [0, 0],
        [0.5, 0.5],
      ],
      [
        [2.5, 2.5],
        [3, 3],
      ],
    ],
    false,
  ],
])('a path that %s is in an area: %s', (_, lines, expected) => {
  expect(isPathInArea(encodePath(lines), { south: 1, west: 1, north: 2, east: 2 })).toBe(expected);
});

test('the busiest area is that of the largest cluster, without its one long ride', () => {
  const buildBounds = (south, west, size) => ({
    south,
    west,
    north: south + size,
    east: west + size,
  });
  const home = buildBounds(57.5, 12, 0.125);
  const trips = [buildBounds(35, 139, 0.1), buildBounds(35, 139, 0.1), buildBounds(45, 6, 0.1)];
  expect(findBusiestArea([...trips, buildBounds(57.5, 12, 2), ...Array(4).fill(home)])).toEqual(
    home,
  );
  expect(findBusiestArea([])).toBeNull();
});
