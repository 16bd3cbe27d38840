import { startPlaceServer } from '@lapwing/server/startPlaceServer.js';
import { build, createServer, preview } from 'vite';
import { createSyncRelayPlugin } from './features/sync/createSyncRelayPlugin.js';

async function startDevelopmentServer(config, serverOptions) {
  const server = await createServer({ ...config, server: serverOptions });
  return server.listen();
}

async function startProductionServer(config, serverOptions) {
  await build(config);
  return preview({ ...config, preview: serverOptions });
}

/**
 * Serves the dev entry and the place server on loopback; `isProduction` serves a fresh production
 * build. `port` 0 takes any free port, and without `port` Vite takes the first free one from 5173.
 * `listDesktops` gives the desktops that the app finds when it searches the network.
 */
export async function serveApp({ isProduction = false, port, listDesktops = () => [] } = {}) {
  const placeServer = await startPlaceServer({ PORT: '0', LOG_LEVEL: 'error' });
  const startServer = isProduction ? startProductionServer : startDevelopmentServer;
  const server = await startServer(
    { root: import.meta.dirname, logLevel: 'warn', plugins: [createSyncRelayPlugin(listDesktops)] },
    { port, strictPort: Boolean(port), proxy: { '/v1/place': placeServer.url } },
  );
  return {
    url: server.resolvedUrls.local[0],
    placeServerUrl: placeServer.url,
    close: () => Promise.all([server.close(), placeServer.close()]),
  };
}
