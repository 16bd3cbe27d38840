import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { createTimeSlicer } from './createTimeSlicer.js';

const PROGRESS_INTERVAL_MS = 100;

const CANCELLATION_CODE = 'task_cancelled';

/** Runs long work that the user started, with `taskProgress` events and cancellation. */
export function createTaskRunner({ events, lifecycle }) {
  const runningTasks = new Set();

  /**
   * `taskId` is chosen by the caller, so that it can follow and cancel the task while it waits.
   * `onCancel` is for ending a wait during which the task cannot check `isCancelled`.
   */
  async function runTask({ taskId = null, kind, onCancel }, operation) {
    const task = { taskId, onCancel, isCancelled: false };
    let resolveFinished;
    task.finished = new Promise(resolve => (resolveFinished = resolve));
    let progress = { completedCount: 0, totalCount: null };
    let lastEmitMs = -Infinity;
    const emitProgress = isFinished =>
      events.emit({ type: 'taskProgress', taskId, kind, ...progress, isFinished });

    runningTasks.add(task);
    try {
      return await operation({
        isCancelled: () => task.isCancelled || lifecycle.isStopped(),
        yieldIfDue: createTimeSlicer(),
        reportProgress(nextProgress) {
          progress = { ...progress, ...nextProgress };
          if (performance.now() - lastEmitMs < PROGRESS_INTERVAL_MS) return;
          lastEmitMs = performance.now();
          emitProgress(false);
        },
      });
    } finally {
      runningTasks.delete(task);
      emitProgress(true);
      resolveFinished();
    }
  }

  function markCancelled(task) {
    task.isCancelled = true;
    task.onCancel?.();
  }

  function cancelTask(taskId) {
    for (const task of runningTasks) if (task.taskId === taskId) markCancelled(task);
  }

  /** Resolves once every running task has ended. */
  async function cancelAllTasks() {
    runningTasks.forEach(markCancelled);
    await Promise.all([...runningTasks].map(task => task.finished));
  }

  return { runTask, cancelTask, cancelAllTasks, hasRunningTasks: () => runningTasks.size > 0 };
}

/** As `taskRunner.runTask`, but after a cancellation `yieldIfDue` ends the task, which resolves null. */
export function runCancellableTask(taskRunner, identity, operation) {
  return taskRunner.runTask(identity, async task => {
    async function yieldIfDue() {
      await task.yieldIfDue();
      if (task.isCancelled())
        throw new LapwingError(CANCELLATION_CODE, `taskId ${identity.taskId} was cancelled`);
    }
    try {
      task.reportProgress({});
      return await operation({ ...task, yieldIfDue });
    } catch (error) {
      if (error.code === CANCELLATION_CODE) return null;
      throw error;
    }
  });
}
