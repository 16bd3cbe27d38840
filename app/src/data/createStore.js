import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { api } from './api.js';
import { reduceDeviceSettings } from './backup/deviceSettings.js';
import { PERSISTED_SLICES, resetDeviceState } from './persistedSlices.js';
import { routeChoiceSlice } from './routes/routeChoiceSlice.js';
import { createInitialSettings } from './settings/settingsSlice.js';
import { tasksSlice } from './tasks.js';

const PERSISTED_SLICE_NAMES = PERSISTED_SLICES.map(({ name }) => name);

/** Restores each slice over its initial state, so a setting added by an update gets its default. */
function mergeStoredSlices(storedState, _, initialState) {
  const restoredSlices = PERSISTED_SLICE_NAMES.map(name => [
    name,
    { ...initialState[name], ...storedState?.[name] },
  ]);
  return { ...initialState, ...Object.fromEntries(restoredSlices) };
}

export function createStore({ services, platformAdapters }) {
  const preloadedState = { settings: createInitialSettings(platformAdapters.locale) };
  const combinedReducer = combineSlices(...PERSISTED_SLICES, api, routeChoiceSlice, tasksSlice);
  const rootReducer = (state, action) =>
    combinedReducer(
      resetDeviceState.match(action)
        ? { ...preloadedState, api: state.api, tasks: state.tasks }
        : reduceDeviceSettings(state, action),
      action,
    );
  const persistConfig = {
    key: 'lapwing',
    storage: platformAdapters.keyValueStorage,
    whitelist: PERSISTED_SLICE_NAMES,
    stateReconciler: mergeStoredSlices,
    // After a timeout, redux-persist would overwrite the stored settings with the defaults.
    timeout: 0,
  };

  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    preloadedState,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { services, platformAdapters } },
        // Both checks walk the whole state on each action, and cached tracks are large.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
  return { store, persistor: persistStore(store) };
}
