import { recordingOptionsSchema } from '@lapwing/shared/schemas/recording.js';
import { createSelector } from '@reduxjs/toolkit';
import { pick } from 'es-toolkit/object';
import { selectUnitSystem } from '../settings/settingsSlice.js';
import { selectRecordSettings } from './recordSettingsSlice.js';

const OPTION_NAMES = Object.keys(recordingOptionsSchema.shape);

/** The settings that the recorder stores with a recording, because it outlives the screens. */
export const selectRecordingOptions = createSelector(
  [selectRecordSettings, selectUnitSystem],
  (settings, unitSystem) => pick({ ...settings, unitSystem }, OPTION_NAMES),
);
