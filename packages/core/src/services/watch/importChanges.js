import { listIds } from '@lapwing/shared/collections.js';
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { readEntriesToReread, readLogEntries } from '../../repositories/healthWorkouts.js';
import { LATE_DATA_PERIOD_MS } from './createWorkoutImporter.js';
import { applyReadingDeletions, importDailySamples } from './importDailySamples.js';

const MAX_REREAD_COUNT = 25;
const VERIFICATION_INTERVAL_MS = MILLISECONDS_PER_DAY;

/**
 * Imports what changed in the health store since the stored cursor, then rereads the workouts that
 * failed or were incomplete. Calls `onResult` with the result for each workout.
 */
export async function importChanges(dependencies, { scanStartMs, isManual, onResult }) {
  const { adapters, database, clock, lifecycle, healthState, workoutImporter } = dependencies;
  const { healthStore } = adapters;
  const nowMs = clock.getTimeMs();
  // The watch's clock can be ahead of the phone's.
  const endMs = nowMs + MILLISECONDS_PER_DAY;
  // A workout from before the user connected may still be on the watch.
  const feedStartMs = scanStartMs - LATE_DATA_PERIOD_MS;
  const importedIds = new Set();

  async function importWorkouts(workouts) {
    for (const workout of workouts) {
      if (lifecycle.isStopped()) return;
      importedIds.add(workout.id);
      onResult(await workoutImporter.importWorkout(workout));
    }
  }

  /** The store lists workouts by their start, and one that was in progress at `timeMs` counts too. */
  async function listUnknownWorkouts(timeMs) {
    const minEndMs = Math.min(timeMs, nowMs);
    const range = { startMs: minEndMs - LATE_DATA_PERIOD_MS, endMs };
    const workouts = (await healthStore.listWorkouts(range)).filter(item => item.endMs >= minEndMs);
    const entries = await readLogEntries(database, listIds(workouts));
    const knownIds = new Set(listIds(entries));
    return workouts.filter(({ id }) => !knownIds.has(id));
  }

  async function saveFeed(feed) {
    if (!lifecycle.isStopped()) await healthState.changeFeed.write(feed);
  }

  // The cursor is created first, so that it covers whatever arrives during the scan.
  async function rescanStore() {
    const cursor = await healthStore.createCursor(feedStartMs);
    await importWorkouts(await listUnknownWorkouts(scanStartMs));
    await importDailySamples(dependencies, { startMs: scanStartMs, endMs }, lifecycle.isStopped);
    await saveFeed({ cursor, verifiedAtMs: nowMs });
  }

  async function importPage({ workouts, readings, deletedIds }) {
    const isRecent = item => item.endMs >= feedStartMs;
    await importWorkouts(workouts.filter(isRecent));
    const startMs = readings
      .filter(isRecent)
      .reduce((minMs, reading) => Math.min(minMs, reading.startMs), Infinity);
    await importDailySamples(dependencies, { startMs, endMs }, lifecycle.isStopped);
    await applyReadingDeletions(dependencies, deletedIds);
  }

  /** Resolves false if the cursor is no longer valid. */
  async function followFeed({ cursor, verifiedAtMs }) {
    for (let hasMore = true; hasMore && !lifecycle.isStopped();) {
      const page = await healthStore.readChanges(cursor);
      if (page.isExpired) return false;
      await importPage(page);
      ({ cursor, hasMore } = page);
      await saveFeed({ cursor, verifiedAtMs });
    }
    if (!isManual && Math.abs(nowMs - verifiedAtMs) < VERIFICATION_INTERVAL_MS) return true;
    // A cursor restored from another phone's backup can skip workouts without reporting an error.
    const startMs = Math.max(scanStartMs, verifiedAtMs - LATE_DATA_PERIOD_MS);
    if ((await listUnknownWorkouts(startMs)).length > 0) return false;
    await saveFeed({ cursor, verifiedAtMs: nowMs });
    return true;
  }

  const entriesToReread = await readEntriesToReread(database, MAX_REREAD_COUNT);
  const feed = await healthState.changeFeed.read();
  if (!feed || !(await followFeed(feed))) await rescanStore();
  await importWorkouts(entriesToReread.filter(({ id }) => !importedIds.has(id)));
}
