import { analysisSlice } from './analysisSlice.js';

export const analysisReducers = { persisted: { analysis: analysisSlice.reducer } };
