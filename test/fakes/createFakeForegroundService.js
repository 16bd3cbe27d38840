import { createObservableValue } from '@lapwing/shared/createObservableValue.js';

/** A `foregroundService`. `shownStatus` holds what its notification shows, or null. */
export function createFakeForegroundService() {
  const shownStatus = createObservableValue(null);
  const listeners = new Set();
  return {
    showStatus: async status => shownStatus.setValue(status),
    stop: async () => shownStatus.setValue(null),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    shownStatus,
    pressAction: index =>
      Promise.all([...listeners].map(listener => listener(shownStatus.getValue().actions[index]))),
  };
}
