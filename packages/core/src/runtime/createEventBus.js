/** Delivers JSON events, each with a `type`, to services and screens. */
export function createEventBus(reportError) {
  const listeners = new Set();

  function subscribe(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  return {
    subscribe,

    subscribeToTopics: (topics, listener) =>
      subscribe(event => {
        if (event.type === 'change' && event.topics.some(topic => topics.includes(topic))) {
          listener(event);
        }
      }),

    emit(event) {
      for (const listener of [...listeners]) {
        try {
          listener(event);
        } catch (error) {
          // A faulty listener must not make a committed write look failed.
          reportError(error);
        }
      }
    },
  };
}
