import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { getItemKey } from '@lapwing/shared/records/skippedItems.js';
import { intersectionBy } from 'es-toolkit/array';
import { selectEarliestCursor } from '../../../repositories/records.js';
import { requestSession } from './desktopRequests.js';

/**
 * Opens a session with the paired desktop, at its last address or else wherever Bonjour finds it.
 * Resolves `{desktop, address, cursors}`, where `desktop` has the session's methods.
 */
export async function connectToDesktop(
  { adapters, deviceId },
  { peer, sharedSecret, signal, onSearch },
) {
  const { syncTransport } = adapters;
  // A library that has moved to a new phone comes without the old phone's secrets.
  if (!sharedSecret) throw new LapwingError('sync_not_paired', `peer ${peer.id} has no secret`);
  const credentials = { sharedSecret, phoneId: deviceId, desktopId: peer.id };

  async function connectToAny(addresses, skippedErrorCodes) {
    for (const address of addresses) {
      try {
        const desktop = await requestSession({ syncTransport, address, signal }, credentials);
        const remoteCursors = await desktop.readCursors();
        // Both sides store the cursors. If either was restored from a backup, its own are earlier.
        const selectCursor = role => selectEarliestCursor(peer.cursors[role], remoteCursors[role]);
        const skippedItems = intersectionBy(
          remoteCursors.skippedItems,
          peer.cursors.skippedItems ?? [],
          getItemKey,
        );
        return {
          desktop,
          address,
          cursors: { phone: selectCursor('phone'), desktop: selectCursor('desktop'), skippedItems },
        };
      } catch (error) {
        if (!skippedErrorCodes.includes(error.code) || signal.aborted) throw error;
      }
    }
    return null;
  }

  async function findAddresses() {
    onSearch();
    const desktops = await syncTransport.findDesktops();
    return desktops.filter(({ id }) => id === peer.id).flatMap(({ addresses }) => addresses);
  }

  // By now, another server may have the last address.
  const connection =
    (await connectToAny([peer.address], ['sync_unreachable', 'sync_invalid_message'])) ??
    (await connectToAny(await findAddresses(), ['sync_unreachable']));
  if (connection) return connection;
  throw new LapwingError('sync_unreachable', `peer ${peer.id} is not on this network`);
}
