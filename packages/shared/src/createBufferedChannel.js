/** Delivers each message once, to the latest subscriber, and buffers it while there is none. */
export function createBufferedChannel() {
  const pendingMessages = [];
  let currentListener = null;

  function flushMessages() {
    while (currentListener && pendingMessages.length > 0) currentListener(pendingMessages.shift());
  }

  return {
    publish(message) {
      pendingMessages.push(message);
      flushMessages();
    },
    subscribe(listener) {
      currentListener = listener;
      flushMessages();
      return () => {
        if (currentListener === listener) currentListener = null;
      };
    },
  };
}
