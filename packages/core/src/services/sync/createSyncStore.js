import { getItemKey } from '@lapwing/shared/records/skippedItems.js';
import { uniqBy } from 'es-toolkit/array';
import {
  MARK_COPIED_STATEMENT,
  readLocalValue,
  writeLocalValue,
} from '../../repositories/localState.js';
import { deletePeer, readPeers, updatePeer, writePeer } from '../../repositories/syncPeers.js';
import { INITIAL_CURSORS } from './protocol/methods.js';

const ENABLED_KEY = 'isSyncEnabled';

const getSecretKey = peerId => `sync.${peerId}`;

/** Whether sync is on, and the paired devices with their secrets. */
export function createSyncStore({ adapters: { secureStore }, database, clock, events }) {
  const announceChange = () => events.emitChange('sync');
  const getTimeMs = () => Math.round(clock.getTimeMs());
  const isEnabled = async () => (await readLocalValue(database, ENABLED_KEY)) === true;

  return {
    announceChange,
    isEnabled,
    readPeers: () => readPeers(database),
    readSecret: peerId => secureStore.getSecret(getSecretKey(peerId)),

    async setEnabled(value) {
      await writeLocalValue(database, ENABLED_KEY, value);
      announceChange();
    },

    /** Replaces any earlier pairing with that device, so the next sync compares every record. */
    async addPeer(peer, sharedSecret) {
      await secureStore.setSecret(getSecretKey(peer.id), sharedSecret);
      await writePeer(database, {
        ...peer,
        pairedAtMs: getTimeMs(),
        cursors: INITIAL_CURSORS,
        entitlement: null,
      });
      announceChange();
    },

    async removePeer(peerId) {
      await secureStore.deleteSecret(getSecretKey(peerId));
      await deletePeer(database, peerId);
      announceChange();
    },

    saveProgress: (peerId, { isComplete, ...changes }) =>
      updatePeer(
        database,
        peerId,
        {
          ...changes,
          ...(isComplete && { lastSyncAtMs: getTimeMs() }),
        },
        isComplete ? [MARK_COPIED_STATEMENT] : [],
      ),

    /** The status that both roles share. `getPairedState(peer)` gives the state of a working link. */
    async buildStatus({ hasNetwork, getPairedState }) {
      const [isSyncEnabled, peers] = await Promise.all([isEnabled(), readPeers(database)]);
      const getState = () => {
        if (!isSyncEnabled) return 'off';
        if (!hasNetwork) return 'waitingForNetwork';
        return peers.length > 0 ? getPairedState(peers[0]) : 'unpaired';
      };
      return {
        state: await getState(),
        lastSyncAtMs: peers.find(peer => peer.lastSyncAtMs !== null)?.lastSyncAtMs ?? null,
        skippedItems: uniqBy(
          peers.flatMap(({ cursors }) => cursors.skippedItems ?? []),
          getItemKey,
        ),
        peers: peers.map(({ id, name, pairedAtMs, lastSyncAtMs }) => ({
          id,
          name,
          pairedAtMs,
          lastSyncAtMs,
        })),
      };
    },
  };
}
