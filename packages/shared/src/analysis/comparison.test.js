import { expect, test } from 'vitest';
import { chooseUnitSport, computeLead, getCommonDistanceM, planTray } from './comparison.js';

test.each([
  ['one activity joins the tray', 'ab', 'c', ['a', 'b', 'c']],
  ['an activity in a full tray stays where it is', 'abcd', 'b', ['a', 'b', 'c', 'd']],
  ['a fifth activity is refused', 'abcd', 'e', null],
  ['a selection of several replaces the tray', 'abcd', 'xy', ['x', 'y']],
  ['a selection of five is refused', '', 'vwxyz', null],
])('%s', (_, trayIds, chosenIds, expected) => {
  expect(planTray([...trayIds], [...chosenIds])).toEqual(expected);
});

test('sports keep their own units only if they share them', () => {
  expect(chooseUnitSport(['run', 'walk', 'hike'])).toBe('run');
  expect(chooseUnitSport(['run', 'ride'])).toBe('other');
  expect(chooseUnitSport(['swim', 'run'])).toBe('other');
});

const STEADY_TRACK = { t: [0, 500], distM: [0, 2000] };
const STOPPING_TRACK = { t: [0, 100, 200, 400], distM: [0, 500, 500, 1500] };
const SLOW_TRACK = { t: [0, 400], distM: [0, 800] };

test('the common distance is that of the shortest track, and 0 if one has none', () => {
  expect(getCommonDistanceM([STEADY_TRACK, STOPPING_TRACK])).toBe(1500);
  expect(getCommonDistanceM([STEADY_TRACK, { t: [0, 60] }])).toBe(0);
});

test.each([
  [0, { trackIndex: 0, leadS: 0 }],
  [400, { trackIndex: 1, leadS: 20 }],
  [500, { trackIndex: 1, leadS: 25 }],
  [1000, { trackIndex: 0, leadS: 50 }],
  [1500 + 1e-9, { trackIndex: 0, leadS: expect.closeTo(25) }],
  [1501, null],
])('the lead at %d m is %o', (distanceM, expected) => {
  expect(computeLead([STEADY_TRACK, STOPPING_TRACK, SLOW_TRACK], distanceM)).toEqual(expected);
});
