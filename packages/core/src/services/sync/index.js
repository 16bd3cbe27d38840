import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { z } from 'zod';
import { createSyncClient } from './client/createSyncClient.js';
import { createSyncStore } from './createSyncStore.js';
import { createSyncServer } from './server/createSyncServer.js';

const FACTORIES_BY_ROLE = { phone: createSyncClient, desktop: createSyncServer };

/** The `role` of the `syncTransport` decides the further methods. */
export function createSyncServices(dependencies) {
  const { role, deviceName } = dependencies.adapters.syncTransport;
  const device = { id: dependencies.deviceId, name: deviceName };
  const store = createSyncStore(dependencies);
  const { getStatus, applyEnabled, removePeer, ...methods } = FACTORIES_BY_ROLE[role](
    dependencies,
    store,
  );

  async function setEnabled(isEnabled) {
    await store.setEnabled(parseInput(z.boolean(), isEnabled));
    await applyEnabled();
  }

  async function removePeers(isRemoved) {
    for (const peer of (await store.readPeers()).filter(isRemoved)) await removePeer(peer);
  }

  dependencies.dataDeletion.beforeDelete(async () => {
    await removePeers(() => true);
    await setEnabled(false);
  });

  return {
    sync: {
      ...methods,
      setEnabled,

      /**
       * `{role, device, state, peers, lastSyncAtMs, progress, errorCode, skippedItems}`, and on the
       * desktop also `addresses` and `pairing`. `state` is off, waitingForNetwork, unpaired, searching,
       * syncing, synced or error.
       */
      getStatus: async () => ({ role, device, ...(await getStatus()) }),

      /** The names of the paired devices that lack some of this device's changes. */
      async listOutdatedPeerNames() {
        const peers = await store.readPeers();
        const counts = await Promise.all(
          peers.map(peer => dependencies.recordExchange.countChanges(peer.cursors[role])),
        );
        return peers
          .filter(({ cursors }, index) => counts[index] > 0 || cursors.skippedItems?.length > 0)
          .map(({ name }) => name);
      },

      unpairDevice: peerId => removePeers(peer => peer.id === peerId),
    },
  };
}
