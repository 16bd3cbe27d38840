import { createSlice } from '@reduxjs/toolkit';
import { api } from '../api.js';

const INITIAL_STATE = { source: null, rival: 'best' };

const isRecordingStart = action =>
  api.endpoints.callService.matchFulfilled(action) &&
  action.meta.arg.originalArgs[0] === 'recorder.startRecording';

/** The route of the next recording: `{source, rival}`. A source has a `routeId` or `activityId`. */
export const routeChoiceSlice = createSlice({
  name: 'routeChoice',
  initialState: INITIAL_STATE,
  reducers: {
    chooseRoute: (state, { payload: source }) => ({ ...INITIAL_STATE, source }),
    chooseRival: (state, { payload: rival }) => ({ ...state, rival }),
  },
  // The recording after this one is plain again.
  extraReducers: builder => builder.addMatcher(isRecordingStart, () => INITIAL_STATE),
});

export const { chooseRoute, chooseRival } = routeChoiceSlice.actions;
