import { postMessage } from '@lapwing/shared/sync/postMessage.js';

// A page can use neither Bonjour nor the desktop's sync port, so the development server relays both.
const syncTransport = {
  role: 'phone',
  deviceName: 'Browser phone',
  findDesktops: async () => (await fetch('/sync-relay')).json(),
  sendMessage: (address, text, signal) => postMessage(`/sync-relay/${address}`, text, signal),
};

export function createSyncFeature() {
  return { coreAdapters: { syncTransport } };
}
