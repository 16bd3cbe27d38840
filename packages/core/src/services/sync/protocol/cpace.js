// CPace (draft-irtf-cfrg-cpace) with ristretto255 and SHA-512, in the initiator-responder setting.
import { ristretto255, ristretto255_hasher } from '@noble/curves/ed25519.js';
import { bytesToNumberLE } from '@noble/curves/utils.js';
import { sha512 } from '@noble/hashes/sha2.js';
import { concatBytes, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';

const DOMAIN = 'CPaceRistretto255';
const SCALAR_LENGTH = 32;

function encodeLeb128(value) {
  return value < 0x80 ? [value] : [0x80 | (value & 0x7f), ...encodeLeb128(value >> 7)];
}

/** The specification's `lv_cat`. */
function concatWithLengths(...fields) {
  return concatBytes(
    ...fields.flatMap(field => [Uint8Array.from(encodeLeb128(field.length)), field]),
  );
}

function computeGenerator({ password, channelId, sessionId }) {
  const prefix = concatWithLengths(utf8ToBytes(DOMAIN), password);
  const padding = new Uint8Array(Math.max(0, sha512.blockLen - 1 - prefix.length));
  const generatorString = concatBytes(prefix, concatWithLengths(padding, channelId, sessionId));
  return ristretto255_hasher.deriveToCurve(sha512(generatorString));
}

// Uniform over 252 bits, which is just below the group's order.
function sampleScalarBytes() {
  const bytes = randomBytes(SCALAR_LENGTH);
  bytes[SCALAR_LENGTH - 1] &= 0x0f;
  return bytes;
}

/**
 * Starts one party's side of an exchange; every value is a Uint8Array. `deriveKey(peerMessage)`
 * takes the other party's `message` and returns the key, which both share only if their `inputs`
 * have the same password, channelId and sessionId. It throws if the peer's share is invalid.
 */
export function startKeyExchange(
  { isInitiator, associatedData, ...inputs },
  scalarBytes = sampleScalarBytes(),
) {
  const scalar = bytesToNumberLE(scalarBytes);
  const message = { share: computeGenerator(inputs).multiply(scalar).toBytes(), associatedData };

  function deriveKey(peerMessage) {
    const secretPoint = ristretto255.Point.fromBytes(peerMessage.share).multiply(scalar);
    if (secretPoint.is0()) throw new Error('peerMessage.share is the identity element');
    const messages = isInitiator ? [message, peerMessage] : [peerMessage, message];
    const transcript = messages.flatMap(party => [party.share, party.associatedData]);
    const domain = utf8ToBytes(`${DOMAIN}_ISK`);
    return sha512(
      concatWithLengths(domain, inputs.sessionId, secretPoint.toBytes(), ...transcript),
    );
  }

  return { message, deriveKey };
}
