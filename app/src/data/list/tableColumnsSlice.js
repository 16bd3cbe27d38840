import { createSlice } from '@reduxjs/toolkit';

/** Whether the desktop's table shows each optional column, by sort field. */
export const tableColumnsSlice = createSlice({
  name: 'tableColumns',
  initialState: {
    sport: false,
    place: true,
    distanceM: true,
    durationS: true,
    avgSpeedMps: true,
    avgHr: true,
    avgPowerW: false,
    ascentM: true,
    trainingLoad: true,
    avgCadence: false,
    rpe: false,
    equipment: false,
    tags: false,
    deviceName: false,
  },
  reducers: {
    toggleColumn(state, { payload: field }) {
      state[field] = !state[field];
    },
  },
});
