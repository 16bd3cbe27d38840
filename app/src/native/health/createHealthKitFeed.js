import { DAILY_TYPES, WORKOUT_IDENTIFIER } from './healthKitTypes.js';
import { toInterval, toWorkoutHeader } from './healthKitWorkout.js';

const WORKOUT_PAGE_SIZE = 25;
const READING_PAGE_SIZE = 1000;
const UNREADABLE_ANCHOR_PATTERN = /Error recreating|Invalid base64/;

/** Copies the header of each workout proxy and releases its native memory. */
export function takeWorkoutHeaders(proxies) {
  const headers = proxies.map(toWorkoutHeader);
  proxies.forEach(proxy => proxy.dispose());
  return headers;
}

/** `createCursor` and `readChanges` over anchored queries. A cursor has one anchor for each type. */
export function createHealthKitFeed(HealthKit) {
  async function queryChanges({ startMs, anchors }) {
    const nextCursor = { startMs, anchors: { ...anchors } };
    const deletedIds = [];
    let hasMore = false;

    async function queryType(identifier, limit, runQuery) {
      const filter = { date: { startDate: new Date(startMs) } };
      const reply = await runQuery({ limit, filter, anchor: anchors[identifier] });
      const samples = reply.workouts ?? reply.samples;
      const changeCount = samples.length + reply.deletedSamples.length;
      // A denied type also replies with nothing, and its new anchor could pass the hidden samples.
      if (changeCount > 0) nextCursor.anchors[identifier] = reply.newAnchor;
      if (changeCount >= limit) hasMore = true;
      deletedIds.push(...reply.deletedSamples.map(({ uuid }) => uuid));
      return samples;
    }

    const workouts = takeWorkoutHeaders(
      await queryType(
        WORKOUT_IDENTIFIER,
        WORKOUT_PAGE_SIZE,
        HealthKit.queryWorkoutSamplesWithAnchor,
      ),
    );
    const sampleLists = await Promise.all(
      DAILY_TYPES.map(({ identifier, unit, isCategory }) =>
        queryType(identifier, READING_PAGE_SIZE, options =>
          isCategory
            ? HealthKit.queryCategorySamplesWithAnchor(identifier, options)
            : HealthKit.queryQuantitySamplesWithAnchor(identifier, { ...options, unit }),
        ),
      ),
    );
    const readings = sampleLists.flat().map(toInterval);
    return { workouts, readings, deletedIds, cursor: nextCursor, hasMore, isExpired: false };
  }

  return {
    // HealthKit has no anchor for "now", so this pages to the end of the changes.
    async createCursor(startMs) {
      let page = { cursor: { startMs, anchors: {} }, hasMore: true };
      while (page.hasMore) page = await queryChanges(page.cursor);
      return page.cursor;
    },

    readChanges: cursor =>
      queryChanges(cursor).catch(error => {
        if (UNREADABLE_ANCHOR_PATTERN.test(error.message)) return { isExpired: true };
        throw error;
      }),
  };
}
