import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { postMessage } from '@lapwing/shared/sync/postMessage.js';
import { SYNC_PATH, SYNC_SERVICE } from '@lapwing/shared/sync/syncTransport.js';

const SCAN_DURATION_MS = 3000;
// kDNSServiceErr_PolicyDenied: the user has refused iOS's Local Network permission.
const ACCESS_DENIED_CODE = -65570;

// A service has only its name until it is resolved.
function toDesktops({ name, port, ipv4 = [], txt }) {
  if (!txt?.id || ipv4.length === 0) return [];
  return { id: txt.id, name: txt.name || name, addresses: ipv4.map(host => `${host}:${port}`) };
}

function getDeviceName({ OS, isPad, constants }) {
  if (OS === 'android') return constants.Model;
  return isPad ? 'iPad' : 'iPhone';
}

/** The phone's `syncTransport`: Bonjour through react-native-zeroconf, and HTTP. */
export function createSyncTransport(Zeroconf, Platform) {
  return {
    role: 'phone',
    deviceName: getDeviceName(Platform),

    sendMessage: (address, text, signal) =>
      postMessage(`http://${address}${SYNC_PATH}`, text, signal),

    /** Resolves `[{id, name, addresses}]`. Rejects with `sync_access_denied`. */
    async findDesktops() {
      const zeroconf = new Zeroconf();
      let accessError = null;
      // Other errors concern one service, which is then missing from the result.
      zeroconf.on('error', error => {
        if (error.code === ACCESS_DENIED_CODE) accessError = error;
      });
      zeroconf.scan(SYNC_SERVICE);
      await new Promise(resolve => setTimeout(resolve, SCAN_DURATION_MS));
      zeroconf.stop();
      zeroconf.removeDeviceListeners();
      if (!accessError) return Object.values(zeroconf.getServices()).flatMap(toDesktops);
      throw new LapwingError('sync_access_denied', accessError.message, { cause: accessError });
    },
  };
}
