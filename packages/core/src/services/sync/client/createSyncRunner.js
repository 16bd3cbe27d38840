import { describeError } from '@lapwing/shared/describeError.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { getItemKey } from '@lapwing/shared/records/skippedItems.js';
import { Mutex } from 'async-mutex';
import { intersectionBy } from 'es-toolkit/array';
import { selectEarliestCursor } from '../../../repositories/records.js';
import { coalesceCalls } from '../../../runtime/coalesceCalls.js';
import { requestSession } from './desktopRequests.js';
import { exchangeChanges } from './exchangeChanges.js';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
const INTERRUPT_PRIORITY = 1;

const buildLinkStatus = fields => ({
  state: 'searching',
  progress: null,
  errorCode: null,
  ...fields,
});

/**
 * Opens a session with the paired desktop, at its last address or else wherever Bonjour finds it.
 * Resolves `{desktop, address, cursors}`, where `desktop` has the session's methods.
 */
async function connectToDesktop({ adapters, deviceId }, { peer, sharedSecret, signal, onSearch }) {
  const { syncTransport } = adapters;
  // A library that has moved to a new phone comes without the old phone's secrets.
  if (!sharedSecret) throw new LapwingError('sync_not_paired', `peerId ${peer.id} has no secret`);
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
  throw new LapwingError('sync_unreachable', `peerId ${peer.id} is not on this network`);
}

/** Runs one sync at a time. In the foreground, it then waits for the desktop's changes or retries. */
export function createSyncRunner(dependencies, store) {
  const { adapters, lifecycle, reportError, taskRunner } = dependencies;
  const { appStateMonitor, networkMonitor } = adapters;
  const mutex = new Mutex();
  let linkStatus = buildLinkStatus();
  let controller = new AbortController();
  let retryTimer = null;
  let failureCount = 0;

  function setLinkStatus(fields) {
    linkStatus = buildLinkStatus(fields);
    store.announceChange();
  }

  function handleFailure(error, signal) {
    if (signal.aborted) return;
    const errorCode = describeError(error, reportError).code;
    setLinkStatus(
      errorCode === 'sync_unreachable' ? { state: 'searching' } : { state: 'error', errorCode },
    );
    const delayMs = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** failureCount++);
    if (appStateMonitor.isForeground()) retryTimer = setTimeout(requestSync, delayMs);
  }

  async function watchDesktop(desktop, cursor) {
    while (appStateMonitor.isForeground()) {
      if (await desktop.waitForChanges(cursor)) return void requestSync();
    }
  }

  async function syncWithDesktop(signal) {
    const [peer] = await store.readPeers();
    if (!peer || !networkMonitor.getStatus().isWifi || !(await store.isEnabled())) return;
    const connection = await connectToDesktop(dependencies, {
      peer,
      sharedSecret: await store.readSecret(peer.id),
      signal,
      onSearch: () => linkStatus.state === 'synced' && setLinkStatus({ state: 'searching' }),
    });
    setLinkStatus({ state: 'syncing' });
    async function saveProgress({ progress, ...changes }) {
      await store.saveProgress(peer.id, { ...changes, address: connection.address });
      setLinkStatus(changes.isComplete ? { state: 'synced' } : { state: 'syncing', progress });
    }
    // Wear notices are held while a task runs, so a large sync gives one summary.
    const cursors = await taskRunner.runTask({ kind: 'sync' }, () =>
      exchangeChanges(dependencies, connection, saveProgress),
    );
    failureCount = 0;
    watchDesktop(connection.desktop, cursors.desktop).catch(error => handleFailure(error, signal));
  }

  function abortSync() {
    controller.abort();
    clearTimeout(retryTimer);
  }

  /** Resolves after a sync that starts after this call. A failure only shows in the link status. */
  const requestSync = coalesceCalls(mutex, async () => {
    abortSync();
    if (lifecycle.isStopped()) return;
    controller = new AbortController();
    const { signal } = controller;
    await syncWithDesktop(signal).catch(error => handleFailure(error, signal));
  });

  return {
    requestSync,

    /** `{state, progress, errorCode}`, which applies while sync is on, paired and on WiFi. */
    getLinkStatus: () => linkStatus,

    /** Aborts the sync in progress, and runs `operation` before any that is queued. */
    interruptSync(operation) {
      abortSync();
      const runOperation = () => {
        failureCount = 0;
        setLinkStatus({ state: 'searching' });
        return operation?.();
      };
      return mutex.runExclusive(runOperation, INTERRUPT_PRIORITY);
    },
  };
}
