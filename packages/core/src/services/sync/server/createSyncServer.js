import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { Mutex } from 'async-mutex';
import { debounce } from 'es-toolkit/function';
import {
  decodeMessage,
  encodeMessage,
  parsePeerValue,
  requestSchema,
} from '../protocol/messages.js';
import { createCallHandler } from './createCallHandler.js';
import { createPairingResponder } from './createPairingResponder.js';
import { createSessionRegistry } from './createSessionRegistry.js';

// A connected phone fetches a change well within this time, so its status does not flicker.
const PENDING_CHANGE_NOTICE_DELAY_MS = 2000;

/** The desktop's role: it listens while sync is on, and answers the phones. */
export function createSyncServer(dependencies, store) {
  const { adapters, deviceId, events, lifecycle, recordExchange, reportError } = dependencies;
  const { syncTransport, networkMonitor } = adapters;
  const pairingResponder = createPairingResponder(dependencies, store);
  const sessions = createSessionRegistry(dependencies, store);
  const { getTransfer, handleCall } = createCallHandler(dependencies, store, removePeer);
  const listenerMutex = new Mutex();
  const pendingResponses = new Set();
  let listener = null;

  async function removePeer({ id }) {
    await store.removePeer(id);
    sessions.closeSessions(session => session.peerId === id);
  }

  /** `{result}`, or `{errorCode}` without any detail of the failure. */
  async function buildResponse(getResult) {
    try {
      return { result: await getResult() };
    } catch (error) {
      if (error instanceof LapwingError) return { errorCode: error.code };
      reportError(error);
      return { errorCode: 'sync_peer_failed' };
    }
  }

  const requestHandlers = {
    ping: () => undefined,
    startPairing: pairingResponder.startPairing,
    async finishPairing(request) {
      const { phone, sharedSecret, response } = pairingResponder.finishPairing(request);
      sessions.closeSessions(session => session.peerId === phone.id);
      await store.addPeer(phone, sharedSecret);
      return response;
    },
    openSession: sessions.openSession,
    async call(request) {
      const { session, call } = sessions.authenticateCall(request);
      const response = await buildResponse(() => handleCall(call, session));
      return { ciphertext: session.channel.response.encryptValue(request.counter, response) };
    },
  };

  async function handleMessage(text) {
    const pendingResponse = buildResponse(() => {
      const request = parsePeerValue(requestSchema, decodeMessage(text));
      return requestHandlers[request.type](request);
    });
    pendingResponses.add(pendingResponse);
    const response = await pendingResponse;
    pendingResponses.delete(pendingResponse);
    return encodeMessage(response);
  }

  async function stopListening() {
    await listener?.close();
    listener = null;
    pairingResponder.cancelPairing();
    sessions.closeSessions(() => true);
    await Promise.all(pendingResponses);
  }

  const applyEnabled = () =>
    listenerMutex.runExclusive(async () => {
      if (lifecycle.isStopped() || !(await store.isEnabled())) return stopListening();
      try {
        listener ??= await syncTransport.listen({ deviceId, handleMessage });
      } catch (cause) {
        await store.setEnabled(false);
        throw new LapwingError('sync_listen_failed', `listening failed: ${cause.message}`, {
          cause,
        });
      }
      store.announceChange();
    });

  const announcePendingChange = debounce(store.announceChange, PENDING_CHANGE_NOTICE_DELAY_MS);

  lifecycle.onStart(() => {
    events.subscribeToTopics(
      recordExchange.listTopics(),
      () => listener && announcePendingChange(),
    );
    return applyEnabled();
  });
  // A phone reads the cursors again only in a new session.
  dependencies.dataDeletion.afterReset(() => sessions.closeSessions(() => true));
  lifecycle.onStop(networkMonitor.subscribe(store.announceChange));
  lifecycle.onStop(announcePendingChange.cancel);
  lifecycle.onStop(applyEnabled);

  async function getPairedState({ cursors, lastSyncAtMs }) {
    const { progress, errorCode } = getTransfer();
    if (errorCode) return 'error';
    if (progress) return 'syncing';
    const isInSync =
      lastSyncAtMs !== null && (await recordExchange.countChanges(cursors.desktop)) === 0;
    return isInSync ? 'synced' : 'searching';
  }

  return {
    applyEnabled,
    removePeer,

    // A desktop on a cable shares its network with phones on WiFi.
    getStatus: async () => ({
      ...(await store.buildStatus({
        hasNetwork: networkMonitor.getStatus().isConnected,
        getPairedState,
      })),
      ...getTransfer(),
      addresses: listener?.listAddresses() ?? [],
      pairing: pairingResponder.describePairing(),
    }),

    /** Resolves a new code. It pairs one phone. */
    createPairingCode: pairingResponder.createPairingCode,

    cancelPairing: async () => pairingResponder.cancelPairing(),
  };
}
