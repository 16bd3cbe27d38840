import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { parsePeerValue } from '../protocol/messages.js';
import {
  CALL_TIMEOUT_MS,
  callSchema,
  METHOD_SCHEMAS,
  WAIT_DURATION_MS,
} from '../protocol/methods.js';

const IDLE_TRANSFER = { progress: null, errorCode: null };

const compareEntitlements = (a, b) =>
  a.pro - b.pro || Date.parse(a.expiresAt) - Date.parse(b.expiresAt);

/** The `{progress, errorCode}` of the latest sync, and the task that runs while it is in progress. */
function createTransferTracker({ lifecycle, reportError, taskRunner }, store) {
  let transfer = IDLE_TRANSFER;
  let transferTimer = null;
  let resolveTask = null;

  function endTask() {
    clearTimeout(transferTimer);
    resolveTask?.();
    resolveTask = null;
  }
  lifecycle.onStop(endTask);

  // As on the phone, a transfer of several batches is one task, and so gives one wear summary.
  function extendTask() {
    if (lifecycle.isStopped()) return;
    // A phone that goes out of range reports nothing, so its transfer ends after a timeout.
    clearTimeout(transferTimer);
    transferTimer = setTimeout(setTransfer, CALL_TIMEOUT_MS);
    if (resolveTask) return;
    const waitForEnd = () => new Promise(resolve => (resolveTask = resolve));
    taskRunner
      .runTask({ kind: 'sync', onCancel: () => setTransfer() }, waitForEnd)
      .catch(reportError);
  }

  function setTransfer(changes) {
    transfer = { ...IDLE_TRANSFER, ...changes };
    if (transfer.progress) extendTask();
    else endTask();
    store.announceChange();
  }

  return { getTransfer: () => transfer, setTransfer, extendTask };
}

/** Runs the authenticated calls of paired phones. */
export function createCallHandler(dependencies, store, removePeer) {
  const { entitlementStore, events, recordExchange, reportError } = dependencies;
  const { getTransfer, setTransfer, extendTask } = createTransferTracker(dependencies, store);

  // With several phones, one that has no subscription must not lock the desktop.
  async function adoptBestEntitlement() {
    const best = (await store.readPeers())
      .map(peer => peer.entitlement)
      .filter(entitlement => entitlement?.expiresAt)
      .sort(compareEntitlements)
      .at(-1);
    if (best) await entitlementStore.updateCachedEntitlement(() => best);
  }

  const sessionMethods = {
    async readCursors(_, { peerId }) {
      const peer = (await store.readPeers()).find(({ id }) => id === peerId);
      if (!peer) throw new LapwingError('sync_not_paired', `peerId ${peerId} has been unpaired`);
      return peer.cursors;
    },

    async saveProgress({ progress, ...changes }, { peerId }) {
      await store.saveProgress(peerId, changes);
      setTransfer({ progress: changes.isComplete ? null : progress });
      await adoptBestEntitlement();
      return (await entitlementStore.readCachedEntitlement()).expiresAt;
    },

    /** Resolves true as soon as the feed has a change after `cursor`, or else false. */
    waitForChanges: (cursor, session) =>
      new Promise(resolve => {
        function endWait(hasChanges = false) {
          clearTimeout(timer);
          unsubscribe();
          resolve(hasChanges);
        }
        const checkFeed = () =>
          recordExchange
            .countChanges(cursor)
            .then(count => count > 0 && endWait(true), reportError);
        const timer = setTimeout(endWait, WAIT_DURATION_MS);
        const unsubscribe = events.subscribeToTopics(recordExchange.listTopics(), checkFeed);
        session.endWait = endWait;
        checkFeed();
      }),

    unpair: (_, { peerId }) => removePeer({ id: peerId }),
  };

  return {
    getTransfer,

    async handleCall(call, session) {
      try {
        const { method, params } = parsePeerValue(callSchema, call);
        if (method === 'mergeChanges') extendTask();
        const runMethod = sessionMethods[method] ?? session.endpoint[method];
        return await runMethod(parsePeerValue(METHOD_SCHEMAS[method].params, params), session);
      } catch (error) {
        setTransfer({ errorCode: error.code ?? 'unexpected' });
        throw error;
      }
    },
  };
}
