// The phone sends requests and the desktop answers. Each message is JSON with a `version`.
import { toBase64 } from '@exodus/bytes/base64.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { MAX_MESSAGE_LENGTH } from '@lapwing/shared/sync/syncTransport.js';
import { randomBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

/** Any change to a message, or to the fields of a synced record, needs a new version. */
export const PROTOCOL_VERSION = 2;

/** The limit for a message without its ciphertext, and for a ciphertext from an unverified sender. */
const MAX_UNVERIFIED_LENGTH = 4096;

const CIPHERTEXT_PREFIX = '"ciphertext":"';
const MAX_DEVICE_NAME_LENGTH = 80;
const INVALID_MESSAGE_CODE = 'sync_invalid_message';

/** 32 bytes in base64: a nonce or a CPace share. */
export const tokenSchema = z.string().regex(/^[A-Za-z\d+/]{42}[AEIMQUYcgkosw048]=$/);

export const createNonce = () => toBase64(randomBytes(32));

const deviceIdSchema = z.string().regex(/^[\da-f]{32}$/);

export const deviceSchema = z.object({
  id: deviceIdSchema,
  name: z
    .string()
    .transform(name => name.replace(/\p{Cc}/gu, ' ').slice(0, MAX_DEVICE_NAME_LENGTH)),
});

export const encryptedSchema = z.object({ ciphertext: z.string() });

const defineRequest = (type, shape) => z.object({ type: z.literal(type), ...shape });

export const requestSchema = z.discriminatedUnion('type', [
  defineRequest('ping'),
  defineRequest('startPairing', { nonce: tokenSchema, share: tokenSchema }),
  defineRequest('finishPairing', {
    nonce: tokenSchema,
    ciphertext: z.string().max(MAX_UNVERIFIED_LENGTH),
  }),
  defineRequest('openSession', {
    nonce: tokenSchema,
    phoneId: deviceIdSchema,
    desktopId: deviceIdSchema,
  }),
  defineRequest('call', { sessionId: tokenSchema, counter: z.uint32(), ...encryptedSchema.shape }),
]);

/** Validates a value that the peer has sent. */
export const parsePeerValue = (schema, value) => parseInput(schema, value, INVALID_MESSAGE_CODE);

/** Returns `decodeValue()`, and reports whatever that throws as the peer's invalid message. */
export function decodePeerValue(decodeValue) {
  try {
    return decodeValue();
  } catch (cause) {
    throw new LapwingError(INVALID_MESSAGE_CODE, `message is malformed: ${cause.message}`, {
      cause,
    });
  }
}

export const encodeMessage = fields => JSON.stringify({ version: PROTOCOL_VERSION, ...fields });

export function assertLength({ length }, maxLength = MAX_UNVERIFIED_LENGTH) {
  if (length > maxLength)
    throw new LapwingError(INVALID_MESSAGE_CODE, `message length ${length} exceeds ${maxLength}`);
}

/** Anyone on the network can send megabytes of nested JSON, so only the short envelope is parsed. */
function parseMessage(text) {
  const prefixIndex = text.slice(0, MAX_UNVERIFIED_LENGTH).indexOf(CIPHERTEXT_PREFIX);
  const startIndex = prefixIndex + CIPHERTEXT_PREFIX.length;
  const endIndex = prefixIndex < 0 ? -1 : text.indexOf('"', startIndex);
  const envelope = endIndex < 0 ? text : text.slice(0, startIndex) + text.slice(endIndex);
  assertLength(envelope);
  const restoreCiphertext = (key, value) =>
    key === 'ciphertext' && endIndex >= 0 ? text.slice(startIndex, endIndex) : value;
  return decodePeerValue(() => JSON.parse(envelope, restoreCiphertext));
}

/** Checks the size, syntax and version of a message, and returns its unvalidated fields. */
export function decodeMessage(text) {
  assertLength(text, MAX_MESSAGE_LENGTH);
  const message = parseMessage(text);
  const version = parsePeerValue(z.int(), message?.version);
  if (version === PROTOCOL_VERSION) return message;
  throw new LapwingError(
    version > PROTOCOL_VERSION ? 'sync_app_outdated' : 'sync_peer_outdated',
    `protocol version is ${version}, expected ${PROTOCOL_VERSION}`,
  );
}
