import { expect, it } from 'vitest';
import { suggestItemFields } from './suggestItemFields.js';

const ITEMS = [
  { id: 'road', type: 'bike', bikeId: null },
  { id: 'chain', type: 'chain', bikeId: 'road' },
  { id: 'frontTyre', type: 'tyre', bikeId: 'road' },
];

it.each([
  ['chain', null],
  ['cassette', 'road'],
  ['tyre', 'road'],
])('suggests for a new %s beside a chain and a tyre the bikeId %s', (type, expectedBikeId) => {
  expect(suggestItemFields(ITEMS, { type, unitSystem: 'metric' }).bikeId).toBe(expectedBikeId);
});
