// The phone's side of the wire protocol.
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { z } from 'zod';
import { createSessionChannel, startPairingExchange } from '../protocol/channels.js';
import {
  createNonce,
  decodeMessage,
  deviceSchema,
  encodeMessage,
  encryptedSchema,
  parsePeerValue,
  tokenSchema,
} from '../protocol/messages.js';
import { CALL_TIMEOUT_MS, METHOD_SCHEMAS } from '../protocol/methods.js';

const CONNECT_TIMEOUT_MS = 5000;

// Any other code, such as that of a full disk, would read as if it were about this phone.
const RELAYED_ERROR_CODES = [
  'invalid_record',
  'sync_code_expired',
  'sync_invalid_message',
  'sync_not_paired',
  'sync_unreachable',
  'sync_wrong_code',
];

const responseSchema = z.object({ result: z.unknown(), errorCode: z.string().max(100) }).partial();
const shareSchema = z.object({ share: tokenSchema });
const sessionSchema = z.object({ sessionId: tokenSchema });

function unwrapResponse(response, resultSchema) {
  const { result, errorCode } = parsePeerValue(responseSchema, response);
  if (errorCode === undefined) return parsePeerValue(resultSchema, result);
  const code = RELAYED_ERROR_CODES.includes(errorCode) ? errorCode : 'sync_peer_failed';
  throw new LapwingError(code, `the desktop answered with errorCode ${errorCode}`);
}

async function sendRequest({ syncTransport, address, signal }, request, resultSchema) {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(
    abortRequest,
    request.type === 'call' ? CALL_TIMEOUT_MS : CONNECT_TIMEOUT_MS,
  );
  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) abortRequest();
  try {
    const text = await syncTransport.sendMessage(
      address,
      encodeMessage(request),
      controller.signal,
    );
    return unwrapResponse(decodeMessage(text), resultSchema);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

/** Whether a desktop, of any version, answers at `target`: `{syncTransport, address, signal?}`. */
export function isReachable(target) {
  return sendRequest(target, { type: 'ping' }, z.unknown()).then(
    () => true,
    error => error.code !== 'sync_unreachable',
  );
}

/** Resolves the `desktop` and the `sharedSecret`. */
export async function requestPairing(target, { code, phone }) {
  const nonce = createNonce();
  const exchange = startPairingExchange({ code, nonce, isInitiator: true });
  const startRequest = { type: 'startPairing', nonce, share: exchange.share };
  const { share } = await sendRequest(target, startRequest, shareSchema);
  const { channel, sharedSecret } = exchange.completeExchange(share);
  const finishRequest = {
    type: 'finishPairing',
    nonce,
    ciphertext: channel.request.encryptValue(0, phone),
  };
  const { ciphertext } = await sendRequest(target, finishRequest, encryptedSchema);
  return {
    desktop: parsePeerValue(deviceSchema, channel.response.decryptValue(0, ciphertext)),
    sharedSecret,
  };
}

/** Resolves an object with a function for each key of METHOD_SCHEMAS. */
export async function requestSession(target, { sharedSecret, ...deviceIds }) {
  const nonce = createNonce();
  const openRequest = { type: 'openSession', nonce, ...deviceIds };
  const { sessionId } = await sendRequest(target, openRequest, sessionSchema);
  const channel = createSessionChannel(sharedSecret, {
    phoneNonce: nonce,
    desktopNonce: sessionId,
  });
  let latestCounter = 0;

  async function callMethod(method, params) {
    const counter = ++latestCounter;
    const request = {
      type: 'call',
      sessionId,
      counter,
      ciphertext: channel.request.encryptValue(counter, { method, params }),
    };
    const { ciphertext } = await sendRequest(target, request, encryptedSchema);
    return unwrapResponse(
      channel.response.decryptValue(counter, ciphertext),
      METHOD_SCHEMAS[method].result,
    );
  }

  return Object.fromEntries(
    Object.keys(METHOD_SCHEMAS).map(method => [method, params => callMethod(method, params)]),
  );
}
