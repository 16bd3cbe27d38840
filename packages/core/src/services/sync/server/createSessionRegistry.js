import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { createSyncEndpoint } from '../createSyncEndpoint.js';
import { createSessionChannel } from '../protocol/channels.js';
import { assertLength, createNonce } from '../protocol/messages.js';

/**
 * The desktop's sessions. Anyone can ask for one, so it replaces the phone's session in use only
 * once a request in it has been authenticated. A phone thus has two sessions at most.
 */
export function createSessionRegistry({ deviceId, recordExchange }, store) {
  const sessionsById = new Map();

  function closeSessions(isClosed) {
    for (const session of [...sessionsById.values()].filter(isClosed)) {
      sessionsById.delete(session.id);
      session.endWait?.();
    }
  }

  return {
    closeSessions,

    async openSession({ nonce, phoneId, desktopId }) {
      if (desktopId !== deviceId) {
        throw new LapwingError('sync_unreachable', `desktopId ${desktopId} is another device`);
      }
      const isPaired = (await store.readPeers()).some(peer => peer.id === phoneId);
      const sharedSecret = isPaired && (await store.readSecret(phoneId));
      if (!sharedSecret) throw new LapwingError('sync_not_paired', `phoneId ${phoneId} is unknown`);
      closeSessions(session => session.peerId === phoneId && session.counter === 0);
      const id = createNonce();
      sessionsById.set(id, {
        id,
        peerId: phoneId,
        counter: 0,
        channel: createSessionChannel(sharedSecret, { phoneNonce: nonce, desktopNonce: id }),
        endpoint: createSyncEndpoint(recordExchange),
      });
      return { sessionId: id };
    },

    /** Returns the `session` and the decrypted `call`. Each request is accepted at most once. */
    authenticateCall({ sessionId, counter, ciphertext }) {
      const session = sessionsById.get(sessionId);
      if (!session) throw new LapwingError('sync_unreachable', `sessionId ${sessionId} is unknown`);
      if (counter <= session.counter) {
        const description = `counter is ${counter}, expected more than ${session.counter}`;
        throw new LapwingError('sync_invalid_message', description);
      }
      // A phone's first call is short, and only that proves its secret.
      if (session.counter === 0) assertLength(ciphertext);
      const call = session.channel.request.decryptValue(counter, ciphertext);
      session.counter = counter;
      session.endWait?.();
      closeSessions(
        other => other !== session && other.peerId === session.peerId && other.counter > 0,
      );
      return { session, call };
    },
  };
}
