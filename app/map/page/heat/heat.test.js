import { encodePath } from '@lapwing/shared/paths/pathCodec.js';
import { expect, test } from 'vitest';
import { isLineNear, projectLines, WORLD_SIZE } from './heatGeometry.js';
import { HeatRaster } from './HeatRaster.js';

// One pixel for each degree on the equator, which is row 10. Column 10 is the date line.
const createRaster = () =>
  new HeatRaster({
    left: 350,
    top: 170,
    width: 20,
    height: 20,
    scale: 360 / WORLD_SIZE,
    lineRadius: 1,
  });
const buildLine = (...positions) => projectLines({ pathId: 1, path: encodePath([positions]) })[0];
const PALETTE = [0, 1, 2, 3, 4].map(level => [level, 0, 0]);

function readPixels(raster) {
  const steps = raster.paintPixels(PALETTE);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return (x, y) => ({
    level: step.value[4 * (20 * y + x)],
    alpha: step.value[4 * (20 * y + x) + 3],
  });
}

test('positions are projected to Web Mercator', () => {
  const { coordinates } = buildLine([0, 0], [66.51326, 90]);
  const expected = [0.5, 0.5, 0.75, 0.25].map(value => expect.closeTo(value, 6));
  expect([...coordinates].map(value => value / WORLD_SIZE)).toEqual(expected);
});

test('a line keeps its coordinates while later lines fill the shared buffer', () => {
  const positions = Array.from({ length: 4000 }, (_, index) => [index / 100, -index / 50]);
  const row = { pathId: 1, path: encodePath([positions]) };
  const firstLine = buildLine([1, 2], [3, 4]);
  const expected = [...firstLine.coordinates];
  const lines = Array(50).fill(row).flatMap(projectLines);
  expect([...firstLine.coordinates]).toEqual(expected);
  expect(new Set(lines.map(line => line.coordinates.join())).size).toBe(1);
});

test('one pass is an opaque line in the first colour, and many passes are hotter', () => {
  const raster = createRaster();
  raster.addLine(buildLine([0, 172], [0, 188]), 0);
  for (let count = 0; count < 99; count++) raster.addLine(buildLine([0, -178], [0, -172]), 0);
  const getPixel = readPixels(raster);
  expect(getPixel(5, 10)).toEqual({ level: 0, alpha: 255 });
  expect(getPixel(5, 12).alpha).toBe(0);
  expect(getPixel(15, 10)).toEqual({ level: 4, alpha: 255 });
});

test('a line that lies only in the margin is not in view, and a tiny one in the middle is', () => {
  const raster = createRaster();
  expect(raster.addLine(buildLine([0, 160], [0, 173]), 5)).toBe(false);
  expect(raster.addLine(buildLine([0, 160], [0, 177]), 5)).toBe(true);
  expect(raster.addLine(buildLine([0, 179.5], [0.001, 179.501]), 5)).toBe(true);
});

test('a press finds a line between its vertices, on any copy of the world', () => {
  const line = buildLine([0, 0], [0, 90]);
  const isNear = (x, offsetY) =>
    isLineNear(line, { x: x * WORLD_SIZE, y: WORLD_SIZE / 2 + offsetY }, 100);
  expect([isNear(0.6, 99), isNear(1.6, 99), isNear(0.6, 101), isNear(0.8, 0)]).toEqual([
    true,
    true,
    false,
    false,
  ]);
});
