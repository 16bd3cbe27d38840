import { createSlice } from '@reduxjs/toolkit';

export const recordSettingsSlice = createSlice({
  name: 'recordSettings',
  initialState: {
    sport: 'run',
    isIndoorBySport: { strength: true },
    fieldNamesBySport: {},
    hasAutoPause: false,
    hasSpokenSplits: false,
    autoLapUnitSystem: null,
    keepsScreenOn: true,
  },
  reducers: {
    updateRecordSettings: (state, { payload }) => ({ ...state, ...payload }),
    setIndoor(state, { payload: isIndoor }) {
      state.isIndoorBySport[state.sport] = isIndoor;
    },
    setLiveFieldNames(state, { payload: { sport, fieldNames } }) {
      state.fieldNamesBySport[sport] = fieldNames;
    },
  },
});

export const { updateRecordSettings, setIndoor, setLiveFieldNames } = recordSettingsSlice.actions;
export const selectRecordSettings = recordSettingsSlice.selectSlice;
