import { recordSettingsSlice } from './recordSettingsSlice.js';

export const recordReducers = {
  persisted: { recordSettings: recordSettingsSlice.reducer },
  transient: {},
};
