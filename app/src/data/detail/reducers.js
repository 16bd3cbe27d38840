import { chartChoicesSlice } from './chartChoicesSlice.js';

export const detailReducers = { persisted: { chartChoices: chartChoicesSlice.reducer } };
