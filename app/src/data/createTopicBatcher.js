const MIN_INTERVAL_MS = 50;
const MAX_INTERVAL_MS = 1600;

/**
 * Passes change topics to `flushTopics` at once, and then in batches whose interval doubles while
 * changes keep arriving. One edit shows immediately; a long import causes few refetches.
 */
export function createTopicBatcher(flushTopics) {
  const pendingTopics = new Set();
  let timeoutId = null;

  function flushPending(intervalMs) {
    timeoutId = null;
    if (pendingTopics.size === 0) return;
    const topics = [...pendingTopics];
    pendingTopics.clear();
    timeoutId = setTimeout(
      () => flushPending(Math.min(intervalMs * 2, MAX_INTERVAL_MS)),
      intervalMs,
    );
    flushTopics(topics);
  }

  return {
    addTopics(topics) {
      for (const topic of topics) pendingTopics.add(topic);
      if (timeoutId === null) flushPending(MIN_INTERVAL_MS);
    },
    cancelFlush: () => clearTimeout(timeoutId),
  };
}
