import { describeError } from '@lapwing/shared/describeError.js';
import { createBirpc } from 'birpc';
import { WebSocketServer } from 'ws';
import { decodeArguments, RPC_OPTIONS, RPC_PATH } from '../../protocol.js';

/** `[['service.method', method]]`. `subscribe` and `close` are functions, so they list nothing. */
const listMethods = services =>
  Object.entries(services).flatMap(([serviceName, service]) =>
    Object.entries(service).map(([name, method]) => [`${serviceName}.${name}`, method]),
  );

/**
 * Offers every service method to each window's WebSocket, and pushes the core's events to it. Keeps
 * `hasWindow` up to date.
 */
export function createRpcServer({ server, accessGuard, services, hasWindow, reportError }) {
  const pendingCalls = new Set();

  const wrapMethod = method => encodedArguments => {
    const pendingCall = (async () => method(...decodeArguments(encodedArguments)))()
      .catch(error => Promise.reject(describeError(error, reportError)))
      .finally(() => pendingCalls.delete(pendingCall));
    pendingCalls.add(pendingCall);
    return pendingCall;
  };
  const methods = listMethods(services);
  const functions = {
    __proto__: null,
    ...Object.fromEntries(methods.map(([path, method]) => [path, wrapMethod(method)])),
    listMethodPaths: () => methods.map(([path]) => path),
  };

  const socketServer = new WebSocketServer({
    server,
    path: RPC_PATH,
    // A browser lets a page set no header of a WebSocket but the subprotocol.
    verifyClient({ req: request }, respond) {
      if (!accessGuard.isSameOrigin(request)) respond(false, 403);
      else respond(accessGuard.isValidToken(request.headers['sec-websocket-protocol']), 401);
    },
  });

  socketServer.on('connection', socket => {
    const rpc = createBirpc(functions, {
      ...RPC_OPTIONS,
      post: text => socket.send(text),
      on: handleMessage =>
        socket.on('message', data => handleMessage(data).catch(() => socket.terminate())),
    });
    const unsubscribe = services.subscribe(event => rpc.$callEvent('emitEvent', event));
    hasWindow.setValue(true);
    socket.on('error', reportError);
    socket.on('close', () => {
      unsubscribe();
      hasWindow.setValue(socketServer.clients.size > 0);
    });
  });

  return {
    hasPendingCalls: () => pendingCalls.size > 0,
    waitForCalls: () => Promise.allSettled(pendingCalls),
    close() {
      socketServer.close();
      socketServer.clients.forEach(socket => socket.terminate());
    },
  };
}
