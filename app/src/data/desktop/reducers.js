import { tableColumnsSlice } from './tableColumnsSlice.js';

export const desktopReducers = { persisted: { tableColumns: tableColumnsSlice.reducer } };
