import { createEventBus } from '@lapwing/core/runtime/createEventBus.js';
import { createBirpc } from 'birpc';
import { encodeArguments, RPC_OPTIONS } from '../../protocol.js';
import { createDisconnectedError, toHostError } from './hostErrors.js';

/**
 * Resolves the host's services behind the connecting `socket`, in the shape that createServices
 * returns. A service that the host lacks is undefined here too.
 */
export async function connectServices(socket) {
  const events = createEventBus(console.error);
  const rpc = createBirpc(
    { emitEvent: events.emit },
    {
      ...RPC_OPTIONS,
      post: text => socket.send(text),
      on: handleMessage => socket.addEventListener('message', ({ data }) => handleMessage(data)),
    },
  );
  await new Promise((resolve, reject) => {
    socket.addEventListener('open', resolve);
    socket.addEventListener('error', () =>
      reject(createDisconnectedError(`connecting to ${socket.url}`)),
    );
  });
  socket.addEventListener('close', () =>
    rpc.$close(createDisconnectedError(`the connection to ${socket.url}`)),
  );

  const createMethod =
    methodPath =>
    (...values) =>
      rpc.$call(methodPath, encodeArguments(values)).catch(error => {
        throw rpc.$closed ? createDisconnectedError(methodPath) : toHostError(error);
      });

  const services = { subscribe: events.subscribe };
  for (const methodPath of await rpc.listMethodPaths()) {
    const [serviceName, methodName] = methodPath.split('.');
    services[serviceName] = { ...services[serviceName], [methodName]: createMethod(methodPath) };
  }
  return services;
}
