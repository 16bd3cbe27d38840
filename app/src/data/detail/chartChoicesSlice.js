import { createSlice } from '@reduxjs/toolkit';

const NO_CHOICES = {};

/** For each sport, the detail's `{seriesNames?, fallbackSeriesNames?, xAxisName?, colorSeriesName?}`. */
export const chartChoicesSlice = createSlice({
  name: 'chartChoices',
  initialState: {},
  reducers: {
    setChartChoices(state, { payload: { sport, ...choices } }) {
      state[sport] = { ...state[sport], ...choices };
    },
  },
  selectors: { selectChartChoices: (state, sport) => state[sport] ?? NO_CHOICES },
});

export const { setChartChoices } = chartChoicesSlice.actions;
export const { selectChartChoices } = chartChoicesSlice.selectors;
