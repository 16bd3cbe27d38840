import { Mutex } from 'async-mutex';
import { ADVANCE_CHANGE_SEQ_STATEMENT } from '../db/versioning.js';
import { readDeviceId } from '../repositories/localState.js';
import { createDataDeletion } from './createDataDeletion.js';
import { createEventBus } from './createEventBus.js';
import { createJobQueue } from './createJobQueue.js';
import { createLifecycle } from './createLifecycle.js';
import { createTaskRunner } from './createTaskRunner.js';
import { createUndoRegistry } from './createUndoRegistry.js';

/** The mechanisms that every service shares. */
export async function createRuntime(adapters) {
  const { database, clock, reportError = console.error } = adapters;
  const deviceId = await readDeviceId(database);
  const events = createEventBus(reportError);
  const lifecycle = createLifecycle(reportError);
  const writeMutex = new Mutex();

  /** Runs `statements` as one transaction, then announces `change`: `{topics, activityIds?}`. */
  async function commit(statements, change) {
    await database.executeBatch([ADVANCE_CHANGE_SEQ_STATEMENT, ...statements]);
    events.emit({ type: 'change', ...change });
  }

  return {
    adapters,
    database,
    clock,
    deviceId,
    events,
    lifecycle,
    reportError,
    dataDeletion: createDataDeletion(),
    taskRunner: createTaskRunner({ events, lifecycle }),
    jobQueue: createJobQueue({ database, events, lifecycle, reportError }),
    undoRegistry: createUndoRegistry({ lifecycle, reportError }),

    /** The tables from defineRecordTable that sync and backup carry. Each feature adds its own. */
    recordTables: [],

    /** Held by whatever reads and then writes. It is not reentrant. */
    runExclusive: operation => writeMutex.runExclusive(operation),

    /** A version later than that of `previous`, even when this device's clock is behind. */
    createVersion: previous => ({
      updatedAtMs: Math.max(Math.round(clock.getTimeMs()), (previous?.updatedAtMs ?? 0) + 1),
      updatedBy: deviceId,
    }),

    commit,

    /** Commits versioned `records` of a table from defineRecordTable. */
    commitRecords: (table, records, options) =>
      commit(table.buildWriteStatements(records, options), { topics: [table.topic] }),
  };
}
