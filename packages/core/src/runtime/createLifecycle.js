export function createLifecycle(reportError) {
  const startHandlers = [];
  const stopHandlers = [];
  let isStopped = false;

  // One failing handler, as on a full disk, must not prevent the library from opening.
  async function runHandlers(handlers) {
    for (const handler of handlers.splice(0)) {
      try {
        await handler();
      } catch (error) {
        reportError(error);
      }
    }
  }

  return {
    /** The first screen waits for start handlers, so they only begin long work. */
    onStart: handler => void startHandlers.push(handler),
    onStop: handler => void stopHandlers.unshift(handler),
    isStopped: () => isStopped,
    start: () => runHandlers(startHandlers),
    stop() {
      isStopped = true;
      return runHandlers(stopHandlers);
    },
  };
}
