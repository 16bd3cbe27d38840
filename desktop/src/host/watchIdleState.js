// Longer than a reload takes.
const CHECK_INTERVAL_MS = 5000;

/**
 * Calls `onIdle` once the last window has closed and `isBusy()` resolves false. Returns a function
 * that stops watching.
 */
export function watchIdleState({ hasWindow, isBusy, onIdle, reportError }) {
  let timer = null;

  async function checkIdleState() {
    if ((await isBusy()) || hasWindow.getValue()) return;
    clearInterval(timer);
    onIdle();
  }

  const unsubscribe = hasWindow.subscribe(isOpen => {
    clearInterval(timer);
    if (!isOpen) timer = setInterval(() => checkIdleState().catch(reportError), CHECK_INTERVAL_MS);
  });
  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}
