import { createSlice } from '@reduxjs/toolkit';

/** `trayIds` may name deleted activities, so that Undo returns them to the comparison. */
export const analysisSlice = createSlice({
  name: 'analysis',
  initialState: { trayIds: [], plannedLoad: 0 },
  reducers: {
    setTrayIds(state, { payload }) {
      state.trayIds = payload;
    },
    removeFromTray(state, { payload }) {
      state.trayIds = state.trayIds.filter(activityId => activityId !== payload);
    },
    setPlannedLoad(state, { payload }) {
      state.plannedLoad = payload;
    },
  },
  selectors: {
    selectTrayIds: state => state.trayIds,
    selectPlannedLoad: state => state.plannedLoad,
  },
});

export const { setTrayIds, removeFromTray, setPlannedLoad } = analysisSlice.actions;
export const { selectTrayIds, selectPlannedLoad } = analysisSlice.selectors;
