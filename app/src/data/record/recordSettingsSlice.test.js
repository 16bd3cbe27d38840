import { expect, it } from 'vitest';
import { recordSettingsSlice, updateRecordSettings } from './recordSettingsSlice.js';

const YOGA = { sport: 'other', subSport: 'yoga' };

it.each([
  [{ sport: 'run' }, { sport: 'run', subSport: null }],
  [{ sport: 'other' }, YOGA],
  [{ hasAutoPause: true }, YOGA],
])('after yoga, the update %o sets up %o', (changes, expected) => {
  const actions = [updateRecordSettings(YOGA), updateRecordSettings(changes)];
  expect(actions.reduce(recordSettingsSlice.reducer, undefined)).toMatchObject(expected);
});
