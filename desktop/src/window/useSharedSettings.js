import {
  pickDeviceSettings,
  restoreDeviceSettings,
} from '@lapwing/app/src/data/backup/deviceSettings.js';
import { useServices } from '@lapwing/app/src/data/dependencies.js';
import { PERSISTED_SLICES } from '@lapwing/app/src/data/persistedSlices.js';
import { noop } from 'es-toolkit/function';
import { mapValues, omitBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { useEffect } from 'react';
import { useStore } from 'react-redux';

function pickChangedSettings(state, previousState) {
  const previousSettings = pickDeviceSettings(previousState);
  return mapValues(pickDeviceSettings(state), (fields, sliceName) =>
    omitBy(fields, (value, name) => isEqual(value, previousSettings[sliceName][name])),
  );
}

function connectSettings(store, services) {
  const windowId = crypto.randomUUID();
  let knownState = store.getState();
  let isReceiving = false;

  const unsubscribeFromStore = store.subscribe(() => {
    const previousState = knownState;
    knownState = store.getState();
    const hasChange = PERSISTED_SLICES.some(({ name }) => knownState[name] !== previousState[name]);
    if (isReceiving || !hasChange) return;
    const settings = pickChangedSettings(knownState, previousState);
    // The call fails only when the host has stopped, which HostStoppedOverlay shows.
    services.windowStorage.publishSettings(windowId, settings).catch(noop);
  });

  const unsubscribeFromHost = services.subscribe(event => {
    if (event.type !== 'deviceSettingsChange' || event.windowId === windowId) return;
    isReceiving = true;
    store.dispatch(restoreDeviceSettings(event.settings));
    isReceiving = false;
  });

  return () => {
    unsubscribeFromStore();
    unsubscribeFromHost();
  };
}

/** Keeps the device settings the same in every window. Each window has its own list filter. */
export function useSharedSettings() {
  const store = useStore();
  const services = useServices();
  useEffect(() => connectSettings(store, services), [store, services]);
}
