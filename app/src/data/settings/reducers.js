import { settingsSlice } from './settingsSlice.js';

export const settingsReducers = { persisted: { settings: settingsSlice.reducer } };
