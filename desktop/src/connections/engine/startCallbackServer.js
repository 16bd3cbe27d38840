import { once } from 'node:events';
import { createServer } from 'node:http';
import { createRequire } from 'node:module';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import express from 'express';
import helmet from 'helmet';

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
export async function startCallbackServer(port, handleCallback) {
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
