import { expect, it } from 'vitest';
import { suggestDestination, suggestPlacements } from './partMoves.js';

const buildPart = (id, type, parentId, usedKm = 0) => ({
  id,
  type,
  parentId,
  holderIds: parentId ? [parentId] : [],
  usedKm,
  retired: false,
});

const MOUNTED_CHAIN = buildPart('mounted', 'chain', 'road', 900);
const FRESH_CHAIN = buildPart('fresh', 'chain', null, 300);
const TYRE = buildPart('tyre', 'tyre', 'road');
const ITEMS = [
  MOUNTED_CHAIN,
  buildPart('used', 'chain', null, 600),
  FRESH_CHAIN,
  TYRE,
  buildPart('spareTyre', 'tyre', null),
];

it('rotates a mounted chain with the least used one on the shelf', () => {
  expect(suggestDestination(ITEMS, MOUNTED_CHAIN, ['gravel', null])).toBeNull();
  expect(suggestPlacements(ITEMS, [MOUNTED_CHAIN], null)).toEqual([
    { partId: 'mounted', parentId: null },
    { partId: 'fresh', parentId: 'road' },
  ]);
});

it('sends a spare chain to a bike that has a chain to exchange', () => {
  expect(suggestDestination(ITEMS, FRESH_CHAIN, ['gravel', 'road'])).toBe('road');
  expect(suggestPlacements(ITEMS, [FRESH_CHAIN], 'road')).toContainEqual({
    partId: 'mounted',
    parentId: null,
  });
});

it('suggests no exchange for a tyre', () => {
  expect(suggestDestination(ITEMS, TYRE, ['gravel', null])).toBe('gravel');
  expect(suggestPlacements(ITEMS, [TYRE], null)).toEqual([{ partId: 'tyre', parentId: null }]);
});
