import { describeError } from '@lapwing/shared/describeError.js';
import { assertReadable } from '@lapwing/shared/health/accessStatus.js';
import { buildHeartRateSeries } from '@lapwing/shared/health/workoutSeries.js';
import { getPeriod } from '@lapwing/shared/sources/describeSource.js';
import { Mutex } from 'async-mutex';
import { readLinkedNames } from '../../repositories/equipment/links.js';
import { readRecordingIdsSince } from '../../repositories/healthWorkouts.js';
import { coalesceCalls } from '../../runtime/coalesceCalls.js';
import { LATE_DATA_PERIOD_MS } from './createWorkoutImporter.js';
import { importChanges } from './importChanges.js';

const SUFFICIENT_COVERAGE = 0.9;

/** The draft of what the watch measured during a recording's source, or null. */
async function readHeartRateDraft(healthStore, { identity, measurement }) {
  const { sport, isIndoor, startTimeMs, pauses, summary } = measurement;
  const period = getPeriod(measurement);
  const series = buildHeartRateSeries(await healthStore.readHeartRate(period), {
    ...period,
    pauses,
  });
  return (
    series && {
      source: 'health',
      sourceId: `healthHr:${identity.originKeys[0] ?? startTimeMs}`,
      linkedSourceIds: identity.originKeys.slice(0, 1),
      sport,
      isIndoor,
      startTimeMs,
      utcOffsetS: summary.utcOffsetS,
      deviceTotals: { elapsedS: summary.elapsedS, durationS: summary.durationS },
      pauses,
      series,
    }
  );
}

/** Adds the heart rate that a watch measured during the phone's recordings since `startMs`. */
async function fillRecordingHeartRates(
  { adapters, database, activityReader, draftSaver },
  startMs,
) {
  const activities = await activityReader.readActivities(
    await readRecordingIdsSince(database, startMs),
  );
  const incompleteIds = activities.flatMap(({ id, measurement }) =>
    measurement.hrCoverage < SUFFICIENT_COVERAGE ? id : [],
  );
  const sources = (await activityReader.readParts(incompleteIds)).flatMap(
    part => part.recipe.sources,
  );
  for (const source of new Set(sources.filter(({ identity }) => identity.source === 'recorded'))) {
    const draft = await readHeartRateDraft(adapters.healthStore, source);
    if (draft) await draftSaver.saveDraft(draft, { isAutomatic: true });
  }
}

/** Runs checks of the health store, one at a time, and keeps the outcome of the last. */
export function createHealthChecker(dependencies) {
  const { adapters, clock, events, lifecycle, healthState, reportError, taskRunner, checkWear } =
    dependencies;
  const { healthStore, appStateMonitor, notificationService } = adapters;
  const mutex = new Mutex();
  let isManualCheckQueued = false;

  async function importNewData({ scanStartMs }, isManual) {
    const previousCheck = (await healthState.lastCheck.read()) ?? { timeMs: null, newCount: 0 };
    const newIds = [];
    const onResult = ({ status, activityIds }) =>
      status === 'imported' && newIds.push(activityIds[0]);
    let check;
    try {
      assertReadable(await healthStore.getAccess());
      // As a task, so that the wear notices of several workouts become one.
      await taskRunner.runTask({ kind: 'healthCheck' }, () =>
        importChanges(dependencies, { scanStartMs, isManual, onResult }),
      );
      await fillRecordingHeartRates(
        dependencies,
        (previousCheck.timeMs ?? scanStartMs) - LATE_DATA_PERIOD_MS,
      );
      check = { timeMs: clock.getTimeMs(), newCount: newIds.length, error: null };
    } catch (error) {
      check = { ...previousCheck, error: describeError(error, reportError) };
    }
    await healthState.lastCheck.write(check);
    return newIds;
  }

  async function runCheck(isManual) {
    const connection = await healthState.connection.read();
    if (!connection || !(isManual || connection.isAutomatic)) return;
    healthState.announceChange();
    const newIds = await importNewData(connection, isManual).finally(() =>
      events.emit({ type: 'healthCheckFinished' }),
    );
    if (newIds.length === 0 || appStateMonitor.isForeground()) return;
    // The system suspends the app soon after a background delivery, so nothing is left to a timer.
    await checkWear();
    const names =
      newIds.length === 1 ? await readLinkedNames(dependencies.database, newIds[0]) : [];
    const equipmentValues = names.length > 0 && { context: 'equipment', names: names.join(', ') };
    await notificationService.showNotification({
      id: 'newWorkouts',
      messageKey: 'watch:notification',
      values: { count: newIds.length, ...equipmentValues },
    });
  }

  const queueCheck = coalesceCalls(mutex, async () => {
    const isManual = isManualCheckQueued;
    isManualCheckQueued = false;
    if (!lifecycle.isStopped()) await runCheck(isManual);
  });

  function requestCheck({ isManual = false } = {}) {
    isManualCheckQueued ||= isManual;
    return queueCheck().finally(healthState.announceChange);
  }

  const waitUntilIdle = () => mutex.runExclusive(() => {});
  lifecycle.onStop(waitUntilIdle);

  return { requestCheck, waitUntilIdle, isChecking: () => mutex.isLocked() };
}
