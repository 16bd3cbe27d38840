import { createSlice } from '@reduxjs/toolkit';

const INDOOR_SPORTS = ['strength', 'yoga'];

export const recordSettingsSlice = createSlice({
  name: 'recordSettings',
  initialState: {
    sport: 'run',
    subSport: null,
    customSportName: null,
    // By sub-sport where one is chosen.
    isIndoorBySport: {},
    fieldNamesBySport: {},
    hasAutoPause: false,
    hasSpokenSplits: false,
    autoLapUnitSystem: null,
    keepsScreenOn: true,
  },
  reducers: {
    updateRecordSettings: (state, { payload }) => ({ ...state, ...payload }),
    setIndoor(state, { payload: isIndoor }) {
      state.isIndoorBySport[state.subSport ?? state.sport] = isIndoor;
    },
    setLiveFieldNames(state, { payload: { sport, fieldNames } }) {
      state.fieldNamesBySport[sport] = fieldNames;
    },
  },
});

export const { updateRecordSettings, setIndoor, setLiveFieldNames } = recordSettingsSlice.actions;
export const selectRecordSettings = recordSettingsSlice.selectSlice;

export function selectIsIndoor(state) {
  const { sport, subSport, isIndoorBySport } = selectRecordSettings(state);
  return isIndoorBySport[subSport ?? sport] ?? INDOOR_SPORTS.includes(subSport ?? sport);
}
