import { describeError } from '@lapwing/shared/describeError.js';
import { assertReadable } from '@lapwing/shared/health/accessStatus.js';
import { Mutex } from 'async-mutex';
import { HEALTH_CHECK_JOB } from '../../repositories/jobs.js';

/** The user's connection to the health store, and everything that starts a check without a tap. */
export function createHealthConnection(dependencies, { checker, rangeImporter }) {
  const { adapters, lifecycle, jobQueue, healthState, reportError } = dependencies;
  const { healthStore, appStateMonitor } = adapters;
  const mutex = new Mutex();
  let unsubscribeFromStore = null;

  // An expected failure is shown on the Watch screen, and the next trigger tries again.
  const handleError = error => void describeError(error, reportError);
  const startCheck = () => checker.requestCheck().catch(handleError);

  function handleForeground() {
    startCheck();
    if (!rangeImporter.isRunning()) rangeImporter.resumeImport().catch(handleError);
  }

  const updateBackgroundDelivery = () =>
    mutex.runExclusive(async () => {
      const isAutomatic = Boolean((await healthState.connection.read())?.isAutomatic);
      unsubscribeFromStore?.();
      unsubscribeFromStore = null;
      await healthStore.setBackgroundDelivery(isAutomatic);
      if (isAutomatic) unsubscribeFromStore = healthStore.subscribe(startCheck);
    });

  async function saveConnection(connection) {
    await healthState.connection.write(connection);
    healthState.announceChange();
    await updateBackgroundDelivery();
  }

  /** Shows the system's permission prompt. The first connection turns automatic import on. */
  async function connectStore(scanStartMs) {
    const access = await healthStore.requestAccess();
    healthState.announceChange();
    assertReadable(access);
    if (!(await healthState.connection.read()))
      await saveConnection({ isAutomatic: true, scanStartMs });
  }

  async function setAutomaticImport(isAutomatic) {
    const connection = await healthState.connection.read();
    if (!connection) assertReadable({ status: 'notRequested' });
    await saveConnection({ ...connection, isAutomatic });
    startCheck();
  }

  jobQueue.registerWorker({ type: HEALTH_CHECK_JOB, batchSize: 1, handleJobs: startCheck });

  dependencies.dataDeletion.beforeDelete(async () => {
    if (await healthState.connection.read()) await saveConnection(null).catch(handleError);
    await checker.waitUntilIdle();
  });

  lifecycle.onStart(() => {
    const unsubscribeFromAppState = appStateMonitor.subscribe(
      isForeground => isForeground && handleForeground(),
    );
    lifecycle.onStop(async () => {
      unsubscribeFromAppState();
      await mutex.waitForUnlock();
      unsubscribeFromStore?.();
    });
    updateBackgroundDelivery().catch(handleError);
    handleForeground();
  });

  return { connectStore, setAutomaticImport };
}
