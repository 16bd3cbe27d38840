import { recordingOptionsSchema } from '@lapwing/shared/schemas/recording.js';
import { createSelector, createSlice } from '@reduxjs/toolkit';
import { pick } from 'es-toolkit/object';
import { selectUnitSystem } from '../settings/settingsSlice.js';

const INDOOR_SPORTS = ['strength', 'yoga'];
const OPTION_NAMES = Object.keys(recordingOptionsSchema.shape);

/** A sub-sport belongs to its sport, so another sport clears it. */
function applyChanges(state, changes) {
  if (changes.sport && changes.sport !== state.sport) state.subSport = null;
  Object.assign(state, changes);
}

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
    hasSpokenLaps: false,
    autoLapUnitSystem: null,
    autoLapLength: null,
    limits: [],
    keepsScreenOn: true,
    // Of the next recording only.
    workoutId: null,
  },
  reducers: {
    updateRecordSettings: (state, { payload }) => applyChanges(state, payload),
    setIndoor(state, { payload: isIndoor }) {
      state.isIndoorBySport[state.subSport ?? state.sport] = isIndoor;
    },
    setLimit(state, { payload: limit }) {
      state.limits = state.limits.filter(
        ({ sport, metric }) => sport !== limit.sport || metric !== limit.metric,
      );
      if ((limit.min ?? limit.max) !== null) state.limits.push(limit);
    },
    chooseWorkout(state, { payload: workout }) {
      applyChanges(state, { workoutId: workout?.id ?? null, sport: workout?.sport ?? state.sport });
    },
    setLiveFieldNames(state, { payload: { sport, fieldNames } }) {
      state.fieldNamesBySport[sport] = fieldNames;
    },
  },
});

export const { updateRecordSettings, setIndoor, setLimit, chooseWorkout, setLiveFieldNames } =
  recordSettingsSlice.actions;
export const selectRecordSettings = recordSettingsSlice.selectSlice;

export function selectIsIndoor(state) {
  const { sport, subSport, isIndoorBySport } = selectRecordSettings(state);
  return isIndoorBySport[subSport ?? sport] ?? INDOOR_SPORTS.includes(subSport ?? sport);
}

/** The settings that the recorder stores with a recording, because it outlives the screens. */
export const selectRecordingOptions = createSelector(
  [selectRecordSettings, selectUnitSystem],
  (settings, unitSystem) => pick({ ...settings, unitSystem }, OPTION_NAMES),
);
