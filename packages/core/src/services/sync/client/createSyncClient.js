import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { pairingInputSchema } from '@lapwing/shared/sync/pairingSchemas.js';
import { throttle } from 'es-toolkit/function';
import { createSyncRunner } from './createSyncRunner.js';
import { isReachable, requestPairing, requestSession } from './desktopRequests.js';

// Gathers the commits of one action into one sync.
const CHANGE_DELAY_MS = 500;

/** The phone's role: it pairs with one desktop and starts every sync. */
export function createSyncClient(dependencies, store) {
  const { adapters, deviceId, events, lifecycle, recordExchange, reportError } = dependencies;
  const { appStateMonitor, networkMonitor, syncTransport } = adapters;
  const { requestSync, interruptSync, getLinkStatus } = createSyncRunner(dependencies, store);

  async function restartSync(operation) {
    await interruptSync(operation);
    requestSync();
  }

  // Recalculated values and merged records also cause change events, but leave nothing to send.
  async function syncPendingChanges() {
    const [peer] = await store.readPeers();
    if (peer && (await recordExchange.countChanges(peer.cursors.phone)) > 0) await requestSync();
  }

  const scheduleSync = throttle(
    () => lifecycle.isStopped() || syncPendingChanges().catch(reportError),
    CHANGE_DELAY_MS,
    { edges: ['trailing'] },
  );

  // A desktop that misses this keeps listing the phone until its user unpairs it there.
  async function notifyUnpaired({ id, address }, sharedSecret) {
    if (!sharedSecret || !networkMonitor.getStatus().isWifi) return;
    try {
      const credentials = { sharedSecret, phoneId: deviceId, desktopId: id };
      const desktop = await requestSession({ syncTransport, address }, credentials);
      await desktop.unpair();
    } catch (error) {
      if (!(error instanceof LapwingError)) throw error;
    }
  }

  // A desktop also advertises addresses that the phone cannot reach, such as that of a VPN.
  async function selectAddress({ id, name, addresses }) {
    const results = await Promise.all(
      addresses.map(address => isReachable({ syncTransport, address })),
    );
    return { id, name, address: addresses[Math.max(0, results.indexOf(true))] };
  }

  lifecycle.onStart(() => {
    events.subscribeToTopics(recordExchange.listTopics(), scheduleSync);
    events.subscribeToTopics(['entitlement'], requestSync);
    requestSync();
  });
  dependencies.dataDeletion.afterReset(() => restartSync());
  lifecycle.onStop(networkMonitor.subscribe(() => restartSync()));
  lifecycle.onStop(appStateMonitor.subscribe(isForeground => isForeground && requestSync()));
  lifecycle.onStop(() => interruptSync(scheduleSync.cancel));

  return {
    applyEnabled: () => restartSync(),

    async getStatus() {
      const { state, ...details } = getLinkStatus();
      const hasNetwork = networkMonitor.getStatus().isWifi;
      return {
        ...(await store.buildStatus({ hasNetwork, getPairedState: () => state })),
        ...details,
      };
    },

    async removePeer(peer) {
      const sharedSecret = await store.readSecret(peer.id);
      await interruptSync(() => store.removePeer(peer.id));
      await notifyUnpaired(peer, sharedSecret);
    },

    /** Searches the network for a few seconds: `[{id, name, address}]`. */
    async findDesktops() {
      const desktops = await Promise.all((await syncTransport.findDesktops()).map(selectAddress));
      return desktops.filter(desktop => desktop.address);
    },

    /** Pairs with the desktop at `address` that shows `code`, in place of any other. */
    async pairDesktop(input) {
      const { address, code } = parseInput(pairingInputSchema, input);
      const phone = { id: deviceId, name: syncTransport.deviceName };
      const { desktop, sharedSecret } = await requestPairing(
        { syncTransport, address },
        { code, phone },
      );
      await restartSync(async () => {
        for (const { id } of await store.readPeers()) await store.removePeer(id);
        await store.addPeer({ ...desktop, address }, sharedSecret);
        await store.setEnabled(true);
      });
    },

    /** Resolves when the attempt has ended. getStatus tells how. */
    syncNow: requestSync,
  };
}
