import { RPC_PATH } from '@lapwing/desktop/protocol.js';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { createTemporaryDirectory, deleteDirectory, startTestHost } from './startTestHost.js';

/** A directory that is deleted when the Vitest test ends. */
export async function createTestDirectory() {
  const directory = await createTemporaryDirectory();
  onTestFinished(() => deleteDirectory(directory));
  return directory;
}

/** A host that stops when the Vitest test ends. `openSocket` connects as its window does. */
export async function connectTestHost(overrides) {
  const options = {
    dataDirectory: await createTestDirectory(),
    windowDirectory: await createTestDirectory(),
    ...overrides,
  };
  const host = await startTestHost(options);
  onTestFinished(host.close);
  const { origin, hash } = new URL(host.url);
  const token = hash.slice(1);
  const openSocket = (protocols = [token], headers = { origin }) =>
    new WebSocket(origin + RPC_PATH, protocols, { headers });
  return { ...options, ...host, origin, token, openSocket };
}
