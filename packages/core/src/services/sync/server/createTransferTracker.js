import { CALL_TIMEOUT_MS } from '../protocol/methods.js';

const IDLE_TRANSFER = { progress: null, errorCode: null };

/** The `{progress, errorCode}` of the latest sync, and the task that runs while it is in progress. */
export function createTransferTracker({ lifecycle, reportError, taskRunner }, store) {
  let transfer = IDLE_TRANSFER;
  let transferTimer = null;
  let resolveTask = null;

  function endTask() {
    clearTimeout(transferTimer);
    resolveTask?.();
    resolveTask = null;
  }
  lifecycle.onStop(endTask);

  // As on the phone, a transfer of several batches is one task, and so gives one wear summary.
  function extendTask() {
    if (lifecycle.isStopped()) return;
    // A phone that goes out of range reports nothing, so its transfer ends after a timeout.
    clearTimeout(transferTimer);
    transferTimer = setTimeout(setTransfer, CALL_TIMEOUT_MS);
    if (resolveTask) return;
    const waitForEnd = () => new Promise(resolve => (resolveTask = resolve));
    taskRunner
      .runTask({ kind: 'sync', onCancel: () => setTransfer() }, waitForEnd)
      .catch(reportError);
  }

  function setTransfer(changes) {
    transfer = { ...IDLE_TRANSFER, ...changes };
    if (transfer.progress) extendTask();
    else endTask();
    store.announceChange();
  }

  return { getTransfer: () => transfer, setTransfer, extendTask };
}
