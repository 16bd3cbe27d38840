import { expect, test } from 'vitest';
import { computeDefaultZoneBounds, findZoneIndex } from './zones.js';

test.each([
  ['hr', null, [125, 138, 151, 164, 177]],
  ['power', 200, [0, 112, 152, 182, 212]],
  ['power', null, null],
  ['pace', 200, null],
])('the default %s bounds with an FTP of %s are %j', (metric, ftpW, expectedBounds) => {
  expect(computeDefaultZoneBounds(metric, { restHr: 60, maxHr: 190, ftpW })).toEqual(
    expectedBounds,
  );
});

test('a zone includes its lower bound', () => {
  const bounds = [125, 138, 151, 164, 177];
  expect([124, 125, 176, 177, 220].map(hr => findZoneIndex(bounds, hr))).toEqual([-1, 0, 3, 4, 4]);
});
