import {
  createFakeSyncNetwork,
  createUnreachableError,
} from '../../fakes/createFakeSyncNetwork.js';
import { createFakeAppStateMonitor } from '../../fakes/createFakeAppStateMonitor.js';
import { createTestServices } from '../createTestServices.js';
import { pairDevices } from './pairDevices.js';

export { pairDevices, syncPhone } from './pairDevices.js';

/** A desktop on `network` with sync turned on. */
export async function createDesktop(network, adapterOverrides) {
  const syncTransport = network.createDesktopTransport();
  const desktop = await createTestServices({
    syncTransport,
    billingService: undefined,
    ...adapterOverrides,
  });
  await desktop.services.sync.setEnabled(true);
  return desktop;
}

/** A phone on `network`. It is in the background, so it neither waits for changes nor retries. */
export function createPhone(network, adapterOverrides, createHarness = createTestServices) {
  const appStateMonitor = createFakeAppStateMonitor();
  appStateMonitor.setForeground(false);
  return createHarness({
    syncTransport: network.createPhoneTransport(),
    appStateMonitor,
    ...adapterOverrides,
  });
}

/** `{network, phone, desktop}`, not yet paired. */
export async function createDevices(createPhoneHarness) {
  const network = createFakeSyncNetwork();
  return {
    network,
    phone: await createPhone(network, {}, createPhoneHarness),
    desktop: await createDesktop(network),
  };
}

export async function createPairedDevices() {
  const devices = await createDevices();
  await pairDevices(devices.phone, devices.desktop);
  return devices;
}

/** Returns an array that collects each `{request, response}` on `network` from now on. */
export function recordMessages(network) {
  const exchanges = [];
  network.setInterceptor(async (request, deliver) => {
    const response = await deliver(request);
    exchanges.push({ request, response });
    return response;
  });
  return exchanges;
}

/** Syncs until `messageCount` messages have been answered, then loses the connection. */
export async function syncUntilDisconnected(
  { phone, network },
  { messageCount, isOnlyResponseLost },
) {
  let remainingCount = messageCount;
  network.setInterceptor(async (text, deliver) => {
    if (remainingCount-- > 0) return deliver(text);
    if (isOnlyResponseLost) await deliver(text);
    throw createUnreachableError();
  });
  await phone.services.sync.syncNow();
  network.setInterceptor(null);
}
