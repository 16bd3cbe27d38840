import { networkInterfaces } from 'node:os';
import { createObservableValue } from '@lapwing/shared/createObservableValue.js';

const POLL_INTERVAL_MS = 3000;

function readStatus(host) {
  const isConnected = Object.values(networkInterfaces())
    .flat()
    .some(({ address, family, internal }) => family === 'IPv4' && (!internal || address === host));
  // Node cannot tell WiFi from a cable, and either reaches the local network.
  return { isConnected, isWifi: isConnected };
}

/**
 * The `networkMonitor` adapter. Loopback counts as a network only if it is the sync `host`. Node has
 * no event for a network change, so it polls.
 */
export function createNetworkMonitor(host) {
  const { getValue, setValue, subscribe } = createObservableValue(readStatus(host), JSON.stringify);
  const timer = setInterval(() => setValue(readStatus(host)), POLL_INTERVAL_MS);
  return { getStatus: getValue, subscribe, close: () => clearInterval(timer) };
}
