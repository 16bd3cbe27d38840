import { SECONDS_PER_MINUTE } from '@lapwing/shared/constants/time.js';
import { describeError } from '@lapwing/shared/describeError.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { Mutex } from 'async-mutex';
import { startCallbackServer } from './startCallbackServer.js';

const TIMEOUT_MS = 10 * SECONDS_PER_MINUTE * 1000;

/** Runs one browser sign-in at a time. Its credentials stay in memory until it succeeds. */
export function createAuthorizer({ adapters, events, reportError }) {
  const mutex = new Mutex();
  let pendingSignIn = null;
  let lastFailure = null;

  function endAuthorization(error) {
    lastFailure = error && {
      connection: pendingSignIn.connection,
      error: describeError(error, reportError),
    };
    clearTimeout(pendingSignIn?.timer);
    pendingSignIn?.server.close();
    pendingSignIn = null;
    events.emitChange('connections');
  }

  async function completeAuthorization(callbackUrl) {
    // Any page can request the callback, so a wrong `state` leaves the sign-in as it is.
    if (!pendingSignIn || callbackUrl.searchParams.get('state') !== pendingSignIn.state) {
      throw new LapwingError('invalid_callback_url', 'state matches no pending authorization');
    }
    const { connection, completeGrant, timer } = pendingSignIn;
    clearTimeout(timer);
    try {
      await completeGrant(callbackUrl);
      await connection.restartImport();
    } catch (error) {
      endAuthorization(error);
      throw error;
    }
    endAuthorization();
  }

  const handleCallback = url => mutex.runExclusive(() => completeAuthorization(url));

  async function startAuthorization(connection, credentials) {
    endAuthorization();
    const server = await startCallbackServer(adapters.serviceGateway.redirectPort, handleCallback);
    const grant = await connection.account
      .startAuthorization(credentials, server.redirectUrl)
      .catch(error => {
        server.close();
        throw error;
      });
    const timeoutError = new LapwingError('authorization_timeout', `timeout of ${TIMEOUT_MS} ms`);
    const timer = setTimeout(endAuthorization, TIMEOUT_MS, timeoutError);
    pendingSignIn = { ...grant, connection, server, timer };
    events.emitChange('connections');
    return grant.url;
  }

  return {
    handleCallback,
    /** Resolves the URL of the service's consent page. */
    startAuthorization: (connection, credentials) =>
      mutex.runExclusive(() => startAuthorization(connection, credentials)),
    cancelAuthorization: () => mutex.runExclusive(() => endAuthorization()),

    getStatus: connection => ({
      authorization:
        pendingSignIn?.connection === connection
          ? { url: pendingSignIn.url, hasOwnRedirect: pendingSignIn.hasOwnRedirect }
          : null,
      authorizationError: lastFailure?.connection === connection ? lastFailure.error : null,
    }),
  };
}
