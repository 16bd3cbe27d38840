import { createHash, randomBytes, timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createHttpApp } from './createHttpApp.js';
import { createRpcServer } from './createRpcServer.js';

const LOOPBACK_HOST = '127.0.0.1';
const TOKEN_BYTE_COUNT = 32;

const hashText = text => createHash('sha256').update(text).digest();

/** Decides which requests come from the window at `origin` that was given `token`. */
function createAccessGuard(origin, token) {
  const { host } = new URL(origin);
  const tokenHash = hashText(token);
  return {
    /** `Host` reveals a rebound DNS name, and `Origin` a request from another page. */
    isSameOrigin: ({ headers }) => headers.host === host && (headers.origin ?? origin) === origin,
    isValidToken: (candidate = '') => timingSafeEqual(hashText(candidate), tokenHash),
  };
}

/** Serves the window on a free loopback port. The fragment of `url` is this start's token. */
export async function startApiServer(options) {
  const server = createServer();
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const origin = `http://${LOOPBACK_HOST}:${server.address().port}`;
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('hex');
  const accessGuard = createAccessGuard(origin, token);
  server.on('request', createHttpApp({ ...options, accessGuard }));
  const rpcServer = createRpcServer({ ...options, server, accessGuard });

  return {
    ...rpcServer,
    url: `${origin}/#${token}`,
    async close() {
      const closing = once(server.close(), 'close');
      rpcServer.close();
      server.closeAllConnections();
      await closing;
    },
  };
}
