import { addDays } from '@lapwing/shared/analysis/dateSeries.js';
import { getDayStartMs } from '@lapwing/shared/calc/localTime.js';
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { assertReadable } from '@lapwing/shared/health/accessStatus.js';
import { HEALTH_IMPORT_TASK_KIND } from '@lapwing/shared/schemas/healthImport.js';
import { Mutex } from 'async-mutex';
import { chunk } from 'es-toolkit/array';
import {
  buildResultStatements,
  CLEAR_RESULTS_STATEMENT,
  readResults,
  readResultStatuses,
} from '../../repositories/healthWorkouts.js';
import { importDailySamples } from './importDailySamples.js';

const TASK = { taskId: HEALTH_IMPORT_TASK_KIND, kind: HEALTH_IMPORT_TASK_KIND };
const EARLIEST_START_MS = Date.UTC(2000, 0, 1);
// The most workouts that are in memory, and in one transaction.
const WORKOUT_BATCH_SIZE = 20;

function countStatuses(results) {
  const counts = { importedCount: 0, skippedCount: 0, failedCount: 0 };
  for (const { status } of results) counts[`${status}Count`]++;
  return counts;
}

/** Imports a date range, newest workouts first. Each result is stored with its workout. */
export function createRangeImporter(dependencies) {
  const { adapters, database, clock, events, lifecycle, draftSaver, healthState, workoutImporter } =
    dependencies;
  const mutex = new Mutex();
  let isDeletingData = false;
  const runExclusive = operation =>
    mutex.runExclusive(operation).finally(healthState.announceChange);

  function toTimeRange({ fromDate, toDate }) {
    const getStartMs = date => getDayStartMs(date, clock.getUtcOffsetS);
    const startMs = fromDate ? getStartMs(fromDate) : -Infinity;
    const endMs = toDate ? getStartMs(addDays(toDate, 1)) : Infinity;
    return {
      startMs: Math.max(startMs, EARLIEST_START_MS),
      endMs: Math.min(endMs, clock.getTimeMs() + MILLISECONDS_PER_DAY),
    };
  }

  const resetImport = state =>
    database.executeBatch([CLEAR_RESULTS_STATEMENT, healthState.rangeImport.buildStatement(state)]);

  async function importWorkouts({ batch, ...range }, task) {
    const results = await readResultStatuses(database);
    const finishedIds = new Set(results.map(result => result.workoutId));
    const workouts = (
      range.startMs < range.endMs ? await adapters.healthStore.listWorkouts(range) : []
    )
      .filter(({ id }) => !finishedIds.has(id))
      .sort((a, b) => b.startMs - a.startMs);
    const totalCount = finishedIds.size + workouts.length;
    for (const headers of chunk(workouts, WORKOUT_BATCH_SIZE)) {
      if (task.isCancelled()) return;
      const options = { batch, isAutomatic: false, task, buildResultStatements };
      results.push(...(await workoutImporter.importWorkouts(headers, options)));
      task.reportProgress({
        ...countStatuses(results),
        completedCount: results.length,
        totalCount,
      });
    }
  }

  const readCounts = async () => countStatuses(await readResultStatuses(database));

  async function readResult() {
    const state = await healthState.rangeImport.read();
    if (!state?.summary) return null;
    const workouts = await readResults(database);
    return { ...countStatuses(workouts), ...state.summary, workouts };
  }

  // An import that release 1 began has no batch.
  const runImport = ({ startMs, endMs, batch = draftSaver.startBatch('health') }) =>
    dependencies.taskRunner.runTask(TASK, async ({ isCancelled, ...controls }) => {
      const task = { ...controls, isCancelled: () => isDeletingData || isCancelled() };
      task.reportProgress({});
      assertReadable(await adapters.healthStore.getAccess());
      await importWorkouts({ startMs, endMs, batch }, task);
      const sampleCount = await importDailySamples(
        dependencies,
        { startMs, endMs: endMs - 1 },
        task.isCancelled,
      );
      if (lifecycle.isStopped()) return;
      const summary = { sampleCount, isCancelled: task.isCancelled() };
      await healthState.rangeImport.write({ startMs, endMs, batch, summary });
      const counts = await readCounts();
      await draftSaver.logFailures(batch, counts.failedCount);
      events.emit({ type: 'healthImportFinished', ...counts });
    });

  async function readUnfinishedRange() {
    const state = await healthState.rangeImport.read();
    return state?.summary ? null : state;
  }

  async function undoImport() {
    const { batch } = (await healthState.rangeImport.read()) ?? {};
    const result = await dependencies.undoImport(batch?.id);
    await resetImport(null);
    return result;
  }

  // An import that waits for `mutex` is not a task yet, so cancelAllTasks misses it.
  dependencies.dataDeletion.beforeDelete(async () => {
    isDeletingData = true;
    await mutex.runExclusive(() => (isDeletingData = false));
  });
  lifecycle.onStop(() => mutex.waitForUnlock());

  return {
    isRunning: () => mutex.isLocked(),
    /** The result of the latest import, or null if it has not ended. */
    readResult,

    importRange: dateRange =>
      runExclusive(async () => {
        const range = { ...toTimeRange(dateRange), batch: draftSaver.startBatch('health') };
        await resetImport(range);
        await runImport(range);
        return readResult();
      }),

    resumeImport: () =>
      runExclusive(async () => {
        const range = await readUnfinishedRange();
        if (range) await runImport(range);
      }),

    /** The counts of an import that is waiting to be resumed, or null. */
    async readInterruptedCounts() {
      if (mutex.isLocked() || !(await readUnfinishedRange())) return null;
      return readCounts();
    },

    discardImport: () => runExclusive(async () => void (await resetImport(null))),
    /** Undoes the latest import and forgets its result: `{keptCount}`. */
    undoImport: () => runExclusive(undoImport),
  };
}
