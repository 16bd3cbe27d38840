import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { Mutex } from 'async-mutex';
import { createRequestSender, parseReply, readJsonBody } from './httpRequests.js';

const EXPIRY_MARGIN_MS = 60_000;
// A token endpoint refuses a key, a code or a refresh token with 400, 401 or 403.
const REFUSAL_CODES = ['service_refused', 'service_unauthorized', 'service_forbidden'];

const rethrowRefusalAs = code => error => {
  throw REFUSAL_CODES.includes(error.code) ? new LapwingError(code, error.message) : error;
};

/** The user's account at one service. Its keys and tokens are stored only in the secure store. */
export function createAccount(adapters, connector) {
  const { secureStore, clock } = adapters;
  const { authentication } = connector;
  const sendRequest = createRequestSender(adapters, connector);
  const secretKey = `connection.${connector.id}`;
  // A refresh token can be valid only once, and a late renewal must not undo a disconnect.
  const secretMutex = new Mutex();
  let abortController = new AbortController();

  const readSecret = async () => JSON.parse(await secureStore.getSecret(secretKey));

  async function writeSecret(credentials, { lifetimeS, ...tokens }) {
    const expiresAtMs = lifetimeS ? clock.getTimeMs() + lifetimeS * 1000 : null;
    const secret = { credentials, ...tokens, expiresAtMs };
    await secureStore.setSecret(secretKey, JSON.stringify(secret));
    return secret;
  }

  const storeGrant = (credentials, requestTokens) =>
    secretMutex.runExclusive(async () => {
      const tokens = await requestTokens().catch(rethrowRefusalAs('credentials_refused'));
      await writeSecret(credentials, tokens);
    });

  // A renewal is never aborted, since its reply can hold the only valid refresh token.
  async function readValidSecret(rejectedToken) {
    const secret = await readSecret();
    if (!secret)
      throw new LapwingError('request_cancelled', `serviceId ${connector.id} is disconnected`);
    const { credentials, accessToken, refreshToken, expiresAtMs } = secret;
    const isExpired = (expiresAtMs ?? Infinity) < clock.getTimeMs() + EXPIRY_MARGIN_MS;
    if (!isExpired && !secret.isRevoked && accessToken !== rejectedToken) return secret;
    const tokens = await authentication
      .renewTokens(sendRequest, credentials, refreshToken)
      .catch(rethrowRefusalAs('service_unauthorized'));
    return writeSecret(credentials, {
      ...tokens,
      refreshToken: tokens.refreshToken ?? refreshToken,
    });
  }

  async function sendAuthorizedRequest(path, { query = {}, headers, ...options } = {}) {
    const { signal } = abortController;
    const url = new URL(connector.apiUrl + path);
    url.search = new URLSearchParams(Object.entries(query).filter(([, value]) => value != null));
    const sendWithSecret = ({ credentials, accessToken }) =>
      sendRequest(url, {
        ...options,
        signal,
        headers: {
          ...headers,
          ...connector.getHeaders?.(credentials),
          Authorization: `Bearer ${accessToken}`,
        },
      });

    const secret = await secretMutex.runExclusive(() => readValidSecret(null));
    try {
      return await sendWithSecret(secret);
    } catch (error) {
      if (error.code !== 'service_unauthorized') throw error;
      return sendWithSecret(
        await secretMutex.runExclusive(() => readValidSecret(secret.accessToken)),
      );
    }
  }

  // The next writeSecret, after a sign-in or a successful renewal, drops the flag.
  const markRevoked = () =>
    secretMutex.runExclusive(async () => {
      const secret = await readSecret();
      if (secret)
        await secureStore.setSecret(secretKey, JSON.stringify({ ...secret, isRevoked: true }));
    });

  /** Sends a request to the connector's API. Undefined values of `query` are left out. */
  const requestPath = (path, options) =>
    sendAuthorizedRequest(path, options).catch(async error => {
      if (error.code === 'service_unauthorized') await markRevoked();
      throw error;
    });

  function abortRequests() {
    abortController.abort(
      new LapwingError(
        'request_cancelled',
        `the requests to serviceId ${connector.id} were aborted`,
      ),
    );
    abortController = new AbortController();
  }

  return {
    connector,
    requestPath,
    abortRequests,
    isConnected: async () => (await readSecret()) !== null,
    isRevoked: async () => Boolean((await readSecret())?.isRevoked),

    async requestJson(path, schema, options) {
      const headers = { Accept: 'application/json', ...options?.headers };
      return parseReply(schema, readJsonBody(await requestPath(path, { ...options, headers })));
    },

    /** For a service that needs no consent page. */
    connectWithKey: credentials =>
      storeGrant(credentials, () => authentication.renewTokens(sendRequest, credentials)),

    /** Without `newCredentials`, the stored ones are authorized again. */
    async startAuthorization(newCredentials, defaultRedirectUrl) {
      const credentials = newCredentials ?? (await readSecret()).credentials;
      const redirectUrl = credentials.redirectUrl || defaultRedirectUrl;
      const grant = await authentication.startAuthorization(credentials, redirectUrl);
      return {
        url: adapters.serviceGateway.resolveUrl(grant.url).href,
        state: grant.state,
        hasOwnRedirect: redirectUrl !== defaultRedirectUrl,
        completeGrant: callbackUrl =>
          storeGrant(credentials, () => grant.exchangeCode(sendRequest, callbackUrl)),
      };
    },

    disconnectAccount() {
      abortRequests();
      return secretMutex.runExclusive(() => secureStore.deleteSecret(secretKey));
    },
  };
}
