// A channel is a pair of ciphers, `request` and `response`, each with a key of its own.
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8toString } from '@exodus/bytes/utf8.js';
import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { startKeyExchange } from './cpace.js';
import { decodePeerValue, PROTOCOL_VERSION } from './messages.js';

const KEY_LENGTH = 32;
const CIPHER_NONCE_LENGTH = 12;

const buildLabel = purpose => utf8ToBytes(`lapwing-sync ${PROTOCOL_VERSION} ${purpose}`);

const deriveKey = (secret, salt, purpose) =>
  hkdf(sha256, secret, utf8ToBytes(salt), buildLabel(purpose), KEY_LENGTH);

/** Encrypts JSON values. `counter` is the nonce, so each value needs one of its own. */
function createCipher(key) {
  function createAead(counter) {
    const nonce = new Uint8Array(CIPHER_NONCE_LENGTH);
    new DataView(nonce.buffer).setUint32(CIPHER_NONCE_LENGTH - 4, counter);
    return chacha20poly1305(key, nonce);
  }

  return {
    encryptValue: (counter, value) =>
      toBase64(createAead(counter).encrypt(utf8ToBytes(JSON.stringify(value)))),

    /** Throws `sync_invalid_message` unless `ciphertext` was made with this key and `counter`. */
    decryptValue: (counter, ciphertext) =>
      decodePeerValue(() =>
        JSON.parse(utf8toString(createAead(counter).decrypt(fromBase64(ciphertext)))),
      ),
  };
}

const createChannel = (secret, salt) => ({
  request: createCipher(deriveKey(secret, salt, 'request')),
  response: createCipher(deriveKey(secret, salt, 'response')),
});

/** Both sides contribute a fresh nonce, so no message of an earlier session decrypts in this one. */
export function createSessionChannel(sharedSecret, { phoneNonce, desktopNonce }) {
  return createChannel(fromBase64(sharedSecret), phoneNonce + desktopNonce);
}

/**
 * One side of a pairing attempt. `completeExchange(peerShare)` returns the `sharedSecret` to store
 * and a `channel` whose first message in each direction proves that the sender knows the code.
 */
export function startPairingExchange({ code, nonce, isInitiator }) {
  const associatedData = new Uint8Array();
  const exchange = startKeyExchange({
    password: utf8ToBytes(code),
    channelId: buildLabel('pairing'),
    sessionId: fromBase64(nonce),
    associatedData,
    isInitiator,
  });
  return {
    share: toBase64(exchange.message.share),
    completeExchange(peerShare) {
      const key = decodePeerValue(() =>
        exchange.deriveKey({ share: fromBase64(peerShare), associatedData }),
      );
      return {
        sharedSecret: toBase64(deriveKey(key, nonce, 'shared secret')),
        channel: createChannel(key, nonce),
      };
    },
  };
}
