import { describeError } from '@lapwing/shared/describeError.js';
import { Mutex } from 'async-mutex';
import { coalesceCalls } from '../../../runtime/coalesceCalls.js';
import { connectToDesktop } from './connectToDesktop.js';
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
