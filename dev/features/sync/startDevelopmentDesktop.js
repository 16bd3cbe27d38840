import { join } from 'node:path';
import { buildWindow } from '@lapwing/desktop/host/buildWindow.js';
import { startHost } from '@lapwing/desktop/host/startHost.js';
import { startDevelopmentConnections } from '../connections/startDevelopmentConnections.js';

const DATA_DIRECTORY = join(import.meta.dirname, '../../../.dev-data');

/** The real desktop host, on loopback. Like the browser's storage, its library belongs to `appPort`. */
export async function startDevelopmentDesktop(appPort) {
  const volumesDirectory = join(DATA_DIRECTORY, `volumes-${appPort}`);
  const { url, services } = await startHost({
    ...(await startDevelopmentConnections(volumesDirectory)),
    dataDirectory: join(DATA_DIRECTORY, `desktop-${appPort}`),
    windowDirectory: await buildWindow(),
    syncOptions: { host: '127.0.0.1', port: 0, deviceName: 'Development desktop' },
  });
  return {
    url,

    /** What Bonjour would report. */
    async listAdvertisements() {
      const { device, addresses } = await services.sync.getStatus();
      return addresses.length > 0 ? [{ ...device, addresses }] : [];
    },
  };
}
