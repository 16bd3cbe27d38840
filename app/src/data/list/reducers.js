import { listViewSlice } from './listView.js';

export const listReducers = { persisted: { listView: listViewSlice.reducer } };
