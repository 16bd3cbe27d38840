import { createSelector } from '@reduxjs/toolkit';
import { selectUnitSystem } from '../settings/settingsSlice.js';
import { selectRecordSettings } from './recordSettingsSlice.js';

/** The settings that the recorder stores with a recording, because it outlives the screens. */
export const selectRecordingOptions = createSelector(
  [selectRecordSettings, selectUnitSystem],
  ({ hasAutoPause, hasSpokenSplits, autoLapUnitSystem }, unitSystem) => ({
    hasAutoPause,
    hasSpokenSplits,
    autoLapUnitSystem,
    unitSystem,
  }),
);
