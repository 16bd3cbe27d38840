import { createSlice } from '@reduxjs/toolkit';

export const THEME_MODES = ['system', 'light', 'dark'];

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: { unitSystem: 'metric', themeMode: 'system' },
  reducers: {
    setUnitSystem(state, { payload }) {
      state.unitSystem = payload;
    },
    setThemeMode(state, { payload }) {
      state.themeMode = payload;
    },
  },
  selectors: {
    selectUnitSystem: state => state.unitSystem,
    selectThemeMode: state => state.themeMode,
  },
});

export const { setUnitSystem, setThemeMode } = settingsSlice.actions;
export const { selectUnitSystem, selectThemeMode } = settingsSlice.selectors;

export function createInitialSettings(locale) {
  const unitSystem = locale.usesMetricSystem() ? 'metric' : 'imperial';
  return { ...settingsSlice.getInitialState(), unitSystem };
}
