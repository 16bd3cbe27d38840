import { expect, it } from 'vitest';
import { suggestItemFields } from './suggestItemFields.js';

const ITEMS = [
  { id: 'road', type: 'bike', holderIds: [] },
  { id: 'chain', type: 'chain', holderIds: ['road'] },
  { id: 'frontTyre', type: 'tyre', holderIds: ['road'] },
];

it.each([
  ['chain', null],
  ['cassette', 'road'],
  ['tyre', 'road'],
])('suggests for a new %s beside a chain and a tyre the parentId %s', (type, expectedBikeId) => {
  expect(suggestItemFields(ITEMS, { type, unitSystem: 'metric' }).parentId).toBe(expectedBikeId);
});
