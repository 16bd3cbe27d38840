import { postMessage } from '@lapwing/shared/sync/postMessage.js';
import { MAX_MESSAGE_LENGTH, SYNC_PATH } from '@lapwing/shared/sync/syncTransport.js';
import express from 'express';

const LOOPBACK_ADDRESS_PATTERN = /^(?:127\.0\.0\.1|localhost):(\d+)$/;

async function relayMessage(request, response) {
  const [, port] = LOOPBACK_ADDRESS_PATTERN.exec(request.params.address) ?? [];
  if (!port || !request.body) return response.sendStatus(403);
  const controller = new AbortController();
  response.on('close', () => controller.abort());
  return postMessage(`http://127.0.0.1:${port}${SYNC_PATH}`, request.body, controller.signal).then(
    text => response.type('json').end(text),
    () => response.sendStatus(502),
  );
}

/**
 * The Vite plugin behind the browser's `syncTransport`. It forwards messages to desktops on loopback,
 * and answers a search with `await listDesktops()`.
 */
export function createSyncRelayPlugin(listDesktops) {
  const relay = express()
    .get('/', async (_request, response) => response.json(await listDesktops()))
    .post('/:address', express.text({ type: 'json', limit: MAX_MESSAGE_LENGTH }), relayMessage);
  const addRelay = server => void server.middlewares.use('/sync-relay', relay);
  return { name: 'sync-relay', configureServer: addRelay, configurePreviewServer: addRelay };
}
