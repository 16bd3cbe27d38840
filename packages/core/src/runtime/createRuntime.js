import { Mutex } from 'async-mutex';
import { readDeviceId } from '../repositories/localState.js';
import { createEventBus } from './createEventBus.js';
import { createJobQueue } from './createJobQueue.js';
import { createLifecycle } from './createLifecycle.js';
import { createTaskRunner } from './createTaskRunner.js';
import { followAppState } from './createTimeSlicer.js';

/**
 * The hooks of "Delete all data", which empties every table by itself. A handler that fails
 * stops the deletion, and runs again when the user retries.
 */
function createDataDeletion() {
  const beforeHandlers = [];
  const afterHandlers = [];
  const resetHandlers = [];
  async function runSteps(steps) {
    for (const runStep of steps) await runStep();
  }
  return {
    /** For stopping whatever could write again, and deleting the secrets that rows refer to. */
    beforeDelete: handler => void beforeHandlers.push(handler),

    /** For deleting copies of the data that are kept outside the database. */
    afterDelete: handler => void afterHandlers.push(handler),

    /** For forgetting what was read from the database. It also runs when a damaged file is set aside. */
    afterReset: handler => void resetHandlers.push(handler),

    runResetHandlers: () => runSteps(resetHandlers),
    runDeletion: clearDatabase =>
      runSteps([...beforeHandlers, clearDatabase, ...resetHandlers, ...afterHandlers]),
  };
}

/** The mechanisms that every service shares. */
export async function createRuntime(adapters) {
  const { database, appStateMonitor, reportError = console.error } = adapters;
  const deviceId = await readDeviceId(database);
  const events = createEventBus(reportError);
  const lifecycle = createLifecycle(reportError);
  if (appStateMonitor?.pausesTimers) lifecycle.onStop(followAppState(appStateMonitor));
  const dataDeletion = createDataDeletion();
  const writeMutex = new Mutex();

  /** Runs `statements` as one transaction, then announces `change`: `{topics, activityIds?}`. */
  async function commit(statements, change) {
    await database.executeBatch(statements);
    events.emit({ type: 'change', ...change });
  }

  return {
    deviceId,
    events,
    lifecycle,
    reportError,
    dataDeletion,
    taskRunner: createTaskRunner({ events, lifecycle }),
    jobQueue: createJobQueue({ database, events, lifecycle, reportError, dataDeletion }),

    /** Held by whatever reads and then writes. It is not reentrant. */
    runExclusive: operation => writeMutex.runExclusive(operation),

    commit,
  };
}
