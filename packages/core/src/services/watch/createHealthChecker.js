import { describeError } from '@lapwing/shared/describeError.js';
import { Mutex } from 'async-mutex';
import { readLinkedNames } from '../../repositories/equipment/links.js';
import { coalesceCalls } from '../../runtime/coalesceCalls.js';
import { fillRecordingHeartRates } from './fillRecordingHeartRates.js';
import { assertReadable } from './healthErrors.js';
import { importChanges } from './importChanges.js';
import { LATE_DATA_PERIOD_MS } from './planWorkout.js';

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
