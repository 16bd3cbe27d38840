import { once } from 'node:events';
import { createServer } from 'node:http';
import { hostname, networkInterfaces } from 'node:os';
import {
  DEFAULT_SYNC_PORT,
  MAX_MESSAGE_LENGTH,
  SYNC_PATH,
} from '@lapwing/shared/sync/syncTransport.js';
import express from 'express';
import { advertiseDesktop } from './advertiseDesktop.js';

const ANY_HOST = '0.0.0.0';

function listNetworkHosts() {
  return Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

function createApp(handleMessage) {
  const app = express().disable('x-powered-by');
  // Browsers send Origin with every POST and the phone never does, so no web page can guess codes.
  app.use((request, response, next) =>
    'origin' in request.headers ? response.sendStatus(403) : next(),
  );
  const readBody = express.text({
    type: 'application/json',
    limit: MAX_MESSAGE_LENGTH,
    inflate: false,
  });
  app.post(SYNC_PATH, readBody, async (request, response) => {
    response.type('json').end(await handleMessage(request.body ?? ''));
  });
  app.use((error, _request, response, next) =>
    error.status ? response.sendStatus(error.status) : next(error),
  );
  return app;
}

async function startServer(app, host, port) {
  const server = createServer(app);
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    // Another user of this computer may be running Lapwing too.
    if (error.code !== 'EADDRINUSE') throw error;
    await once(server.listen(0, host), 'listening');
  }
  return server;
}

/**
 * The desktop's `syncTransport`. By default it listens on every network and advertises itself; with
 * a `host`, such as 127.0.0.1, it listens only there and advertises nothing.
 */
export function createSyncTransport({
  host = ANY_HOST,
  port: preferredPort = DEFAULT_SYNC_PORT,
  deviceName = hostname().split('.')[0],
  reportError = console.error,
} = {}) {
  const listHosts = host === ANY_HOST ? listNetworkHosts : () => [host];
  return {
    role: 'desktop',
    deviceName,

    /** Answers each message with `await handleMessage(text)`, until the result is closed. */
    async listen({ deviceId, handleMessage }) {
      const server = await startServer(createApp(handleMessage), host, preferredPort);
      const { port } = server.address();
      const stopAdvertising =
        host === ANY_HOST
          ? advertiseDesktop({ deviceId, deviceName, port, listHosts, reportError })
          : null;
      return {
        listAddresses: () => listHosts().map(address => `${address}:${port}`),
        async close() {
          const closing = once(server.close(), 'close');
          server.closeAllConnections();
          await Promise.all([closing, stopAdvertising?.()]);
        },
      };
    },
  };
}
