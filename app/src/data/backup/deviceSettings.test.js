import { combineSlices } from '@reduxjs/toolkit';
import { expect, it } from 'vitest';
import { PERSISTED_SLICES } from '../persistedSlices.js';
import {
  pickDeviceSettings,
  reduceDeviceSettings,
  restoreDeviceSettings,
} from './deviceSettings.js';

const initialState = combineSlices(...PERSISTED_SLICES)(undefined, { type: 'initialize' });

it("carries every persisted setting but the entitlement and the list's filter", () => {
  expect(pickDeviceSettings(initialState)).toEqual({
    ...initialState,
    entitlement: undefined,
    listView: { ...initialState.listView, filter: undefined },
  });
});

it('restores valid settings, and ignores invalid ones and an entitlement', () => {
  const action = restoreDeviceSettings({
    settings: { unitSystem: 'imperial' },
    recordSettings: { sport: 'chess' },
    listView: null,
    entitlement: { status: 'active' },
  });
  expect(reduceDeviceSettings(initialState, action)).toEqual({
    ...initialState,
    settings: { unitSystem: 'imperial', themeMode: 'system' },
  });
});
