const MIN_INTERVAL_MS = 50;
const MAX_INTERVAL_MS = 1600;
const BULK_ACTIVITY_COUNT = 100;

/**
 * Passes change topics to `flushTopics` at once, and then in batches whose interval doubles while
 * changes keep arriving. One edit shows immediately; a long import causes few refetches. The
 * transactions of a bulk write are too far apart for the doubling, so a second one in quick
 * succession starts the longest interval.
 */
export function createTopicBatcher(flushTopics) {
  const pendingTopics = new Set();
  let timeoutId = null;
  let lastBulkTimeMs = -Infinity;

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

  function chooseInterval(activityCount) {
    if (activityCount < BULK_ACTIVITY_COUNT) return MIN_INTERVAL_MS;
    const gapMs = Date.now() - lastBulkTimeMs;
    lastBulkTimeMs = Date.now();
    return gapMs < MAX_INTERVAL_MS ? MAX_INTERVAL_MS : MIN_INTERVAL_MS;
  }

  return {
    addChange({ topics, activityIds }) {
      for (const topic of topics) pendingTopics.add(topic);
      const intervalMs = chooseInterval(activityIds?.length ?? 0);
      if (timeoutId === null) flushPending(intervalMs);
    },
    cancelFlush: () => clearTimeout(timeoutId),
  };
}
