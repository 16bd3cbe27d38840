import { Mutex } from 'async-mutex';
import { readDeviceId } from '../repositories/localState.js';
import { createDataDeletion } from './createDataDeletion.js';
import { createEventBus } from './createEventBus.js';
import { createJobQueue } from './createJobQueue.js';
import { createLifecycle } from './createLifecycle.js';
import { createTaskRunner } from './createTaskRunner.js';
import { followAppState } from './createTimeSlicer.js';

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
