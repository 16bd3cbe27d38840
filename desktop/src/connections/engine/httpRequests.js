import { readLocalValue, writeLocalValue } from '@lapwing/core/repositories/localState.js';
import { assertFileSize } from '@lapwing/shared/formats/fileLimits.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { readRetryTimeMs } from '@lapwing/shared/readRetryTimeMs.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { Mutex } from 'async-mutex';
import pRetry from 'p-retry';

// No error from this module has a cause, a header or a body, since those can hold credentials.

const TIMEOUT_MS = 60_000;
const MAX_REPLY_MEGABYTES = 128;
const MAX_REDIRECT_COUNT = 5;
const RETRY_COUNT = 3;
const RETRIED_CODES = ['service_unreachable', 'service_failed'];

const CODES_BY_STATUS = {
  401: 'service_unauthorized',
  403: 'service_forbidden',
  404: 'service_not_found',
  408: 'service_failed',
  429: 'service_rate_limited',
};

// These would fail every other request too.
const CONNECTION_ERROR_CODES = [
  'account_not_linked',
  'request_cancelled',
  'service_rate_limited',
  'service_unauthorized',
  'service_unreachable',
  'storage_full',
];

export const isConnectionError = ({ code }) => CONNECTION_ERROR_CODES.includes(code);

export const parseReply = (schema, value) => parseInput(schema, value, 'service_malformed_reply');

/** The JSON value in a reply's body, or null for an empty one. */
export function readJsonBody({ body }) {
  try {
    return body.length === 0 ? null : JSON.parse(body);
  } catch {
    throw new LapwingError('service_malformed_reply', `body of ${body.length} bytes is not JSON`);
  }
}

async function readBody(response) {
  const chunks = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    assertFileSize((byteCount += chunk.length), MAX_REPLY_MEGABYTES);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

// On a redirect to another origin, fetch would drop only Authorization and send an API key along.
async function fetchWithRedirects(url, options, redirectCount = 0) {
  const response = await fetch(url, { ...options, redirect: 'manual' });
  const location = !response.ok && response.status < 400 && response.headers.get('location');
  if (!location || options.method === 'POST' || redirectCount === MAX_REDIRECT_COUNT)
    return response;
  await response.body?.cancel();
  const nextUrl = new URL(location, url);
  const nextOptions = nextUrl.origin === url.origin ? options : { signal: options.signal };
  return fetchWithRedirects(nextUrl, nextOptions, redirectCount + 1);
}

async function fetchReply(url, { signal, ...options }) {
  const timeoutSignal = AbortSignal.timeout(TIMEOUT_MS);
  try {
    const signals = [timeoutSignal, signal].filter(Boolean);
    const response = await fetchWithRedirects(url, {
      ...options,
      signal: AbortSignal.any(signals),
    });
    return { status: response.status, headers: response.headers, body: await readBody(response) };
  } catch (error) {
    if (error instanceof LapwingError) throw error;
    const reason = timeoutSignal.aborted ? 'timeout' : (error.cause?.code ?? error.name);
    throw new LapwingError('service_unreachable', `request to ${url.host} failed: ${reason}`);
  }
}

/**
 * Returns `reserveRequest()`, which counts a request against the connector's `quotas`, or rejects if
 * it would exceed one. The count outlives a restart and a new sign-in, as the service's own does.
 */
function createRequestQuota({ database, clock }, { id, quotas = [] }) {
  const key = `connection.${id}.requestTimes`;
  const mutex = new Mutex();

  async function reserveRequest() {
    const nowMs = clock.getTimeMs();
    // A time in the future is from before the clock was set back.
    const timesMs = ((await readLocalValue(database, key)) ?? []).filter(timeMs => timeMs <= nowMs);
    const retryAtMs = Math.max(
      ...quotas.map(
        ({ requestCount, periodMs }) => (timesMs.at(-requestCount) ?? -Infinity) + periodMs,
      ),
    );
    if (retryAtMs > nowMs) {
      const details = { retryAtMs };
      throw new LapwingError(
        'service_rate_limited',
        `serviceId ${id} has no quota left until retryAtMs ${retryAtMs}`,
        { details },
      );
    }
    const keptCount = Math.max(...quotas.map(({ requestCount }) => requestCount));
    await writeLocalValue(database, key, [...timesMs, nowMs].slice(-keptCount));
  }

  return async () => quotas.length > 0 && mutex.runExclusive(reserveRequest);
}

/**
 * Returns `sendRequest(url, fetchOptions)`, which resolves a successful `{status, headers, body}`.
 * It retries network and server failures with exponential backoff, unless `isRetried` is false.
 * Every attempt at the connector's API counts against its quotas.
 */
export function createRequestSender({ serviceGateway, database, clock }, connector) {
  const reserveRequest = createRequestQuota({ database, clock }, connector);

  function assertSuccess({ status, headers, body }, { host }) {
    if (status < 300) return;
    const nowMs = clock.getTimeMs();
    const retryAtMs = readRetryTimeMs(headers, nowMs);
    // An exhausted quota can also be a 403 or 503, which then says when to retry.
    const code = retryAtMs ? CODES_BY_STATUS[429] : CODES_BY_STATUS[status];
    throw new LapwingError(
      connector.findErrorCode?.(body) ??
        code ??
        (status >= 500 ? 'service_failed' : 'service_refused'),
      `${host} answered with status ${status}`,
      { details: { status, retryAtMs: retryAtMs ?? connector.getRetryTimeMs?.(headers, nowMs) } },
    );
  }

  return function sendRequest(urlText, { isRetried = true, ...options }) {
    const url = new URL(urlText);
    async function sendOnce() {
      if (url.href.startsWith(connector.apiUrl)) await reserveRequest();
      const reply = await fetchReply(serviceGateway.resolveUrl(url), options);
      assertSuccess(reply, url);
      connector.assertReply?.(reply);
      return reply;
    }
    return pRetry(sendOnce, {
      retries: isRetried ? RETRY_COUNT : 0,
      minTimeout: serviceGateway.retryDelayMs,
      randomize: true,
      signal: options.signal,
      shouldRetry: ({ error }) => RETRIED_CODES.includes(error.code),
    });
  };
}
