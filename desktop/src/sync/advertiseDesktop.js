import { SYNC_SERVICE } from '@lapwing/shared/sync/syncTransport.js';
import { Bonjour } from 'bonjour-service';

const ADDRESS_CHECK_INTERVAL_MS = 5000;
const ID_PREFIX_LENGTH = 12;

function publishService({ deviceId, deviceName, port, reportError }) {
  const bonjour = new Bonjour({}, reportError);
  // The library leaves this event unhandled, so an occupied port 5353 would end the process.
  bonjour.server.mdns.on('error', reportError);
  const name = `lapwing-${deviceId.slice(0, ID_PREFIX_LENGTH)}`;
  bonjour.publish({
    ...SYNC_SERVICE,
    name,
    // The default is the computer's own name, which the system's responder already claims.
    host: `${name}.local`,
    port,
    txt: { id: deviceId, name: deviceName },
    disableIPv6: true,
    probe: false,
  });
  return () => new Promise(resolve => bonjour.unpublishAll(() => bonjour.destroy(resolve)));
}

/** Advertises the desktop by Bonjour, and returns an async function that withdraws it. */
export function advertiseDesktop({ listHosts, ...service }) {
  let publishedHosts = listHosts().join();
  let unpublishService = publishService(service);
  // A published service keeps the addresses that the computer had at the time.
  const timer = setInterval(() => {
    const hosts = listHosts().join();
    if (hosts === publishedHosts) return;
    publishedHosts = hosts;
    const republishing = unpublishService().then(() => publishService(service));
    unpublishService = async () => (await republishing)();
  }, ADDRESS_CHECK_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return unpublishService();
  };
}
