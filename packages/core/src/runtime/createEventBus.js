/** Delivers JSON events, each with a `type`, to services and screens. */
export function createEventBus(reportError) {
  const listeners = new Set();

  function subscribe(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  function emit(event) {
    for (const listener of [...listeners]) {
      try {
        listener(event);
      } catch (error) {
        // A faulty listener must not make a committed write look failed.
        reportError(error);
      }
    }
  }

  return {
    subscribe,
    subscribeToTopics: (topics, listener) =>
      subscribe(event => {
        if (event.type === 'change' && event.topics.some(topic => topics.includes(topic))) {
          listener(event);
        }
      }),
    emit,
    /** For state that changes without a commit. */
    emitChange: topic => emit({ type: 'change', topics: [topic] }),
  };
}
