import { LapwingError } from '@lapwing/shared/LapwingError.js';

const CANCELLATION_CODE = 'task_cancelled';

/** As `taskRunner.runTask`, but after a cancellation `yieldIfDue` ends the task, which resolves null. */
export function runCancellableTask(taskRunner, identity, operation) {
  return taskRunner.runTask(identity, async task => {
    async function yieldIfDue() {
      await task.yieldIfDue();
      if (task.isCancelled()) throw new LapwingError(CANCELLATION_CODE, 'The task was cancelled');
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
