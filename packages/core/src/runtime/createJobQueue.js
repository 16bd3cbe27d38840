import {
  countJobsByType,
  deleteJobs,
  isFailedJobType,
  markJobFailed,
  readNextJobs,
  requeueFailedJobs,
} from '../repositories/jobs.js';
import { createTimeSlicer } from './createTimeSlicer.js';
import { isolateFailures } from './isolateFailures.js';

// Lets the screens refetch first, and gathers the jobs of many commits into one pass.
const POLL_DELAY_MS = 150;

/**
 * Background work that survives a restart. Jobs are inserted in the transaction that causes them
 * and deleted once handled, so a handler must be idempotent. Each job type has its own worker.
 */
export function createJobQueue({ database, events, lifecycle, reportError, dataDeletion }) {
  const workersByType = new Map();
  const workersAwaitingStorage = [];
  let pollTimer = null;
  let isFirstPoll = true;

  async function drainJobs(worker) {
    const { type, batchSize, handleJobs } = worker;
    const yieldIfDue = createTimeSlicer();
    let completedCount = 0;
    const emitProgress = isFinished => {
      const counts = { completedCount, totalCount: completedCount + worker.queuedCount };
      events.emit({ type: 'taskProgress', taskId: type, kind: type, ...counts, isFinished });
    };
    const isActive = () => !lifecycle.isStopped() && !worker.isSuspended;
    function countFinishedJobs(jobCount) {
      completedCount += jobCount;
      worker.queuedCount = Math.max(0, worker.queuedCount - jobCount);
    }
    async function runJobs(jobs) {
      if (!isActive()) return;
      let isDeferred = false;
      const suspendWorker = () => {
        isDeferred = true;
        worker.isSuspended = true;
      };
      await handleJobs(
        jobs.map(job => job.subjectId),
        { suspendWorker, yieldIfDue },
      );
      if (isDeferred) return;
      await deleteJobs(database, jobs);
      countFinishedJobs(jobs.length);
      await yieldIfDue();
    }
    async function handleFailure(job, error) {
      reportError(error);
      await markJobFailed(database, job);
      countFinishedJobs(1);
      await yieldIfDue();
    }
    try {
      while (isActive()) {
        const jobs = await readNextJobs(database, type, batchSize);
        if (jobs.length === 0) break;
        emitProgress(false);
        await isolateFailures(jobs, runJobs, handleFailure);
      }
    } catch (error) {
      worker.isSuspended = true;
      if (error.code === 'storage_full') workersAwaitingStorage.push(worker);
      reportError(error);
    }
    worker.activeRun = null;
    emitProgress(true);
  }

  async function countJobs() {
    const counts = await countJobsByType(database);
    const hasEarlierFailures = isFirstPoll && counts.some(({ type }) => isFailedJobType(type));
    isFirstPoll = false;
    return hasEarlierFailures ? requeueFailedJobs(database).then(countJobs) : counts;
  }

  async function startWorkers() {
    if (lifecycle.isStopped()) return;
    for (const { type, jobCount } of await countJobs()) {
      const worker = workersByType.get(type);
      if (!worker || worker.isSuspended || lifecycle.isStopped()) continue;
      worker.queuedCount = jobCount;
      worker.activeRun ??= drainJobs(worker);
    }
  }

  function schedulePoll() {
    if (lifecycle.isStopped()) return;
    pollTimer ??= setTimeout(() => {
      pollTimer = null;
      startWorkers().catch(reportError);
    }, POLL_DELAY_MS);
  }

  const listActiveRuns = () =>
    [...workersByType.values()].flatMap(({ activeRun }) => activeRun ?? []);

  events.subscribe(event => event.type === 'change' && schedulePoll());
  // A stored activity shows that there may be free space again.
  events.subscribeToTopics(['activities'], () => {
    for (const worker of workersAwaitingStorage.splice(0)) worker.isSuspended = false;
  });
  dataDeletion.afterReset(() => workersByType.forEach(worker => (worker.isSuspended = false)));
  lifecycle.onStart(schedulePoll);
  lifecycle.onStop(() => {
    clearTimeout(pollTimer);
    return Promise.all(listActiveRuns());
  });

  return {
    /**
     * `handleJobs(subjectIds, {suspendWorker, yieldIfDue})` handles up to `batchSize` jobs. A job
     * whose data makes it throw waits for the next start, and the others go on. After any other error
     * or `suspendWorker`, all stay queued until resumeWorker or the next start, or after
     * `storage_full` until an activity is next written.
     */
    registerWorker({ type, batchSize, handleJobs }) {
      workersByType.set(type, { type, batchSize, handleJobs, isSuspended: false, activeRun: null });
    },

    resumeWorker(type) {
      workersByType.get(type).isSuspended = false;
      schedulePoll();
    },

    /** Resolves when every job is handled or its worker is suspended. */
    async waitUntilIdle() {
      await startWorkers();
      while (listActiveRuns().length > 0) {
        await Promise.all(listActiveRuns());
        await startWorkers();
      }
    },
  };
}
