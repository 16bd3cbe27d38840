import { createObservableValue } from '@lapwing/shared/createObservableValue.js';

/** A `networkMonitor` that `setStatus({isConnected, isWifi})` drives. */
export function createFakeNetworkMonitor(initialStatus = { isConnected: true, isWifi: true }) {
  const { getValue, setValue, subscribe } = createObservableValue(initialStatus, JSON.stringify);
  return { getStatus: getValue, subscribe, setStatus: setValue };
}
