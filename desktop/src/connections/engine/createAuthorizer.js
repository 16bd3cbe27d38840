import { SECONDS_PER_MINUTE } from '@lapwing/shared/constants/time.js';
import { describeError } from '@lapwing/shared/describeError.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { Mutex } from 'async-mutex';
import express from 'express';
import helmet from 'helmet';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createRequire } from 'node:module';

const TIMEOUT_MS = 10 * SECONDS_PER_MINUTE * 1000;

const CALLBACK_PATH = '/callback';

const { callbackPage } = createRequire(import.meta.url)(
  '@lapwing/app/src/i18n/en/connections.json',
);

export const buildRedirectUrl = port => `http://localhost:${port}${CALLBACK_PATH}`;

const renderPage = ({ title, message }) => `<!doctype html>
<html lang="en"><title>Lapwing</title><meta name="color-scheme" content="light dark">
<link rel="icon" href="data:,">
<body style="margin-top: 30vh; font-family: system-ui, sans-serif; text-align: center">
<h1>${title}</h1><p>${message}</p>`;

/** Receives a service's redirect on loopback, and shows whether `handleCallback(url)` succeeded. */
async function startCallbackServer(port, handleCallback) {
  const app = express().use(helmet({ strictTransportSecurity: false }));
  const server = createServer(app);
  await once(server.listen(port, '127.0.0.1'), 'listening').catch(error => {
    const message = `listening on port ${port} failed: ${error.code}`;
    throw new LapwingError('redirect_port_in_use', message, { details: { port } });
  });
  const redirectUrl = buildRedirectUrl(server.address().port);

  app.get(CALLBACK_PATH, async (request, response) => {
    response.set({ 'Cache-Control': 'no-store', Connection: 'close' });
    await handleCallback(new URL(request.originalUrl, redirectUrl)).then(
      () => response.send(renderPage(callbackPage.success)),
      () => response.status(400).send(renderPage(callbackPage.failure)),
    );
  });
  // A browser's spare connection must not keep the host from exiting.
  server.on('connection', socket => socket.unref());
  return { redirectUrl, close: () => void server.close() };
}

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
