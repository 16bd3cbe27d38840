// The phone sends requests and the desktop answers. Each message is JSON with a `version`.
import { toBase64 } from '@exodus/bytes/base64.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { MAX_MESSAGE_LENGTH } from '@lapwing/shared/sync/syncTransport.js';
import { randomBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

/** Any change to a message, or to the fields of a synced record, needs a new version. */
export const PROTOCOL_VERSION = 2;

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
  defineRequest('finishPairing', { nonce: tokenSchema, ...encryptedSchema.shape }),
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

/** Checks the size, syntax and version of a message, and returns its unvalidated fields. */
export function decodeMessage(text) {
  if (text.length > MAX_MESSAGE_LENGTH) {
    const description = `message length ${text.length} exceeds ${MAX_MESSAGE_LENGTH}`;
    throw new LapwingError(INVALID_MESSAGE_CODE, description);
  }
  const message = decodePeerValue(() => JSON.parse(text));
  const version = parsePeerValue(z.int(), message?.version);
  if (version === PROTOCOL_VERSION) return message;
  throw new LapwingError(
    version > PROTOCOL_VERSION ? 'sync_app_outdated' : 'sync_peer_outdated',
    `protocol version is ${version}, expected ${PROTOCOL_VERSION}`,
  );
}
