/**
 * Returns a function that resolves after a run of `operation`, under `mutex`, that starts after the
 * call. The calls that arrive before that run starts share it.
 */
export function coalesceCalls(mutex, operation) {
  let queuedRun = null;
  return () =>
    (queuedRun ??= mutex.runExclusive(async () => {
      queuedRun = null;
      await operation();
    }));
}
