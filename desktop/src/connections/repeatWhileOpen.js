/** Runs `operation` from the start of the services until they close, never twice at once. */
export function repeatWhileOpen({ lifecycle, reportError }, intervalMs, operation) {
  let timer = null;
  let currentRun = null;

  function startRun() {
    currentRun = operation()
      .catch(reportError)
      .then(() => {
        if (!lifecycle.isStopped()) timer = setTimeout(startRun, intervalMs);
      });
  }

  lifecycle.onStart(startRun);
  lifecycle.onStop(() => {
    clearTimeout(timer);
    return currentRun;
  });
}
