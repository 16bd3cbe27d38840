import { createBirpc } from 'birpc';

/** Serves `methods` on `port`, a Worker or a worker's global scope, and returns the other side's. */
export const createWorkerRpc = (port, methods) =>
  createBirpc(methods, {
    post: message => port.postMessage(message),
    on: handleMessage => port.addEventListener('message', ({ data }) => handleMessage(data)),
    timeout: -1,
  });
