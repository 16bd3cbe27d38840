import { createAction } from '@reduxjs/toolkit';
import { analysisSlice } from './analysis/analysisSlice.js';
import { chartChoicesSlice } from './detail/chartChoicesSlice.js';
import { listViewSlice } from './list/listView.js';
import { tableColumnsSlice } from './list/tableColumnsSlice.js';
import { recordSettingsSlice } from './record/recordSettingsSlice.js';
import { settingsSlice } from './settings/settingsSlice.js';
import { entitlementSlice } from './subscription/subscriptionApi.js';

/** Device settings, which redux-persist stores. The state of each is an object. */
export const PERSISTED_SLICES = [
  analysisSlice,
  chartChoicesSlice,
  entitlementSlice,
  listViewSlice,
  recordSettingsSlice,
  settingsSlice,
  tableColumnsSlice,
];

/** Returns every feature's slice, persisted or not, to its state after a fresh install. */
export const resetDeviceState = createAction('device/resetState');
