import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { PAIRING_CODE_LENGTH } from '@lapwing/shared/sync/pairingSchemas.js';
import { randomBytes } from '@noble/hashes/utils.js';
import { startPairingExchange } from '../protocol/channels.js';
import { deviceSchema, parsePeerValue } from '../protocol/messages.js';

const CODE_LIFETIME_MS = 5 * 60_000;
const MAX_ATTEMPT_COUNT = 5;

// The remainder of a 128-bit number, whose bias is negligible.
function generateCode() {
  const modulus = 10 ** PAIRING_CODE_LENGTH;
  const value = randomBytes(16).reduce((remainder, byte) => (remainder * 256 + byte) % modulus, 0);
  return String(value).padStart(PAIRING_CODE_LENGTH, '0');
}

/** The desktop's side of pairing. The phone proves the code first, so every guess is counted. */
export function createPairingResponder({ adapters, clock, deviceId, lifecycle }, store) {
  let pairing = null;
  let expiryTimer = null;

  function getPairingState() {
    if (pairing.remainingAttemptCount === 0) return 'locked';
    // The monotonic clock may stop while the computer sleeps, and the wall clock can be set back.
    const isExpired =
      clock.getTimeMs() >= pairing.expiresAtMs ||
      clock.getMonotonicTimeMs() >= pairing.monotonicExpiryMs;
    return isExpired ? 'expired' : 'open';
  }

  function assertCodeValid() {
    if (pairing && getPairingState() === 'open') return;
    throw new LapwingError('sync_code_expired', 'no pairing code is valid');
  }

  function cancelPairing() {
    clearTimeout(expiryTimer);
    pairing = null;
    store.announceChange();
  }

  function verifyPhone(channel, ciphertext) {
    try {
      return channel.request.decryptValue(0, ciphertext);
    } catch (cause) {
      pairing.remainingAttemptCount -= 1;
      store.announceChange();
      assertCodeValid();
      throw new LapwingError('sync_wrong_code', 'the pairing codes differ', { cause });
    }
  }

  lifecycle.onStop(() => clearTimeout(expiryTimer));

  return {
    cancelPairing,

    /** Replaces any earlier code. */
    async createPairingCode() {
      clearTimeout(expiryTimer);
      pairing = {
        code: generateCode(),
        expiresAtMs: clock.getTimeMs() + CODE_LIFETIME_MS,
        monotonicExpiryMs: clock.getMonotonicTimeMs() + CODE_LIFETIME_MS,
        remainingAttemptCount: MAX_ATTEMPT_COUNT,
        attempt: null,
      };
      // A timer can fire a millisecond before the clock reaches its time.
      expiryTimer = setTimeout(store.announceChange, CODE_LIFETIME_MS + 100);
      store.announceChange();
      return pairing.code;
    },

    /** Null, or `{state, code, expiresAtMs}`. `code` is null once `state` is expired or locked. */
    describePairing() {
      if (!pairing) return null;
      const state = getPairingState();
      return {
        state,
        code: state === 'open' ? pairing.code : null,
        expiresAtMs: pairing.expiresAtMs,
      };
    },

    startPairing({ nonce, share }) {
      assertCodeValid();
      const exchange = startPairingExchange({ code: pairing.code, nonce, isInitiator: false });
      pairing.attempt = { nonce, ...exchange.completeExchange(share) };
      return { share: exchange.share };
    },

    /** Returns the `phone`, its `sharedSecret` and the `response` to send once they are stored. */
    finishPairing({ nonce, ciphertext }) {
      assertCodeValid();
      const { attempt } = pairing;
      if (attempt?.nonce !== nonce) {
        throw new LapwingError('sync_invalid_message', 'nonce is not that of the latest attempt');
      }
      pairing.attempt = null;
      const phone = parsePeerValue(deviceSchema, verifyPhone(attempt.channel, ciphertext));
      cancelPairing();
      const desktop = { id: deviceId, name: adapters.syncTransport.deviceName };
      const response = { ciphertext: attempt.channel.response.encryptValue(0, desktop) };
      return { phone, sharedSecret: attempt.sharedSecret, response };
    },
  };
}
