import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { createFakeClock } from '@lapwing/test/fakes/createFakeClock.js';
import { createTestDatabase } from '@lapwing/test/support/createTestServices.js';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { migrateDatabase } from '../db/migrate.js';
import { buildEnqueueStatements } from '../repositories/jobs.js';
import { createRuntime } from './createRuntime.js';

async function createTestRuntime(usedDatabase) {
  const database = usedDatabase ?? (await createTestDatabase());
  await migrateDatabase(database);
  const runtime = await createRuntime({ database, clock: createFakeClock(), reportError: vi.fn() });
  onTestFinished(runtime.lifecycle.stop);
  const enqueueJobs = (type, subjectIds) =>
    runtime.commit(buildEnqueueStatements(type, subjectIds), { topics: [] });
  return { ...runtime, database, enqueueJobs };
}

describe('job queue', () => {
  async function runJobs(subjectIds, createFirstHandler) {
    const runtime = await createTestRuntime();
    const handleJobs = vi.fn().mockImplementationOnce(createFirstHandler(runtime));
    runtime.jobQueue.registerWorker({ type: 'scan', batchSize: 2, handleJobs });
    await runtime.enqueueJobs('scan', subjectIds);
    await runtime.jobQueue.waitUntilIdle();
    return { ...runtime, listBatches: () => handleJobs.mock.calls.map(([batch]) => batch) };
  }

  test('a job queued again while it is being handled runs again', async () => {
    const { listBatches } = await runJobs(
      ['a', 'b', 'c'],
      runtime => () => runtime.enqueueJobs('scan', ['a']),
    );
    expect(listBatches()).toEqual([
      ['a', 'b'],
      ['c', 'a'],
    ]);
  });

  test('the progress total includes jobs queued during the run', async () => {
    const progressEvents = [];
    await runJobs(['a', 'b'], ({ events, enqueueJobs, jobQueue, database }) => async () => {
      events.subscribe(event => event.type === 'taskProgress' && progressEvents.push(event));
      await enqueueJobs('scan', ['c', 'd', 'e']);
      // Polls at once; the query after it completes when the poll has counted the jobs.
      jobQueue.waitUntilIdle();
      await database.queryRows('SELECT 1', []);
    });
    expect(progressEvents.map(event => [event.completedCount, event.totalCount])).toEqual([
      [2, 5],
      [4, 5],
      [5, 5],
    ]);
  });

  test.each([
    [
      'meets an I/O error',
      () => Promise.reject(new LapwingError('database_error', 'disk I/O error')),
      1,
    ],
    ['suspends its worker', (_, { suspendWorker }) => suspendWorker(), 0],
  ])('jobs wait for resumeWorker when the handler %s', async (_, handleJobs, errorCount) => {
    const { listBatches, jobQueue, reportError } = await runJobs(['a'], () => handleJobs);
    expect(listBatches()).toEqual([['a']]);

    jobQueue.resumeWorker('scan');
    await jobQueue.waitUntilIdle();

    expect(listBatches()).toEqual([['a'], ['a']]);
    expect(reportError).toHaveBeenCalledTimes(errorCount);
  });

  test('a job that fails blocks no other, and runs again at the next start', async () => {
    const { database, jobQueue, enqueueJobs, reportError } = await createTestRuntime();
    const handledIds = [];
    function handleJobs(ids) {
      if (ids.includes('b')) throw new TypeError('failure');
      handledIds.push(...ids);
    }
    jobQueue.registerWorker({ type: 'scan', batchSize: 4, handleJobs });
    await enqueueJobs('scan', ['a', 'b', 'c', 'd', 'e']);
    await jobQueue.waitUntilIdle();
    expect(handledIds).toEqual(['a', 'c', 'd', 'e']);
    expect(reportError).toHaveBeenCalledOnce();

    const restarted = await createTestRuntime(database);
    restarted.jobQueue.registerWorker({
      type: 'scan',
      batchSize: 4,
      handleJobs: ids => handledIds.push(...ids),
    });
    await restarted.jobQueue.waitUntilIdle();
    expect(handledIds).toEqual(['a', 'c', 'd', 'e', 'b']);
  });

  test('jobs that met a full disk run again once an activity has been stored', async () => {
    const error = new LapwingError('storage_full', 'database or disk is full');
    const { listBatches, jobQueue, commit } = await runJobs(
      ['a'],
      () => () => Promise.reject(error),
    );

    await commit([], { topics: ['activities'] });
    await jobQueue.waitUntilIdle();

    expect(listBatches()).toEqual([['a'], ['a']]);
  });
});

test('a task sees its cancellation and ends with its last progress', async () => {
  const { taskRunner, events } = await createTestRuntime();
  const listener = vi.fn();
  events.subscribe(listener);

  await taskRunner.runTask({ taskId: 'task', kind: 'import' }, async task => {
    for (let completedCount = 1; !task.isCancelled(); completedCount++) {
      task.reportProgress({ completedCount, totalCount: 10 });
      taskRunner.cancelTask(completedCount === 3 ? 'task' : 'other task');
    }
  });

  expect(listener.mock.lastCall[0]).toMatchObject({ completedCount: 3, isFinished: true });
});

test('a listener that throws does not fail the commit', async () => {
  const { commit, events, reportError } = await createTestRuntime();
  const error = new Error('listener failure');
  events.subscribe(() => {
    throw error;
  });

  await commit([], { topics: ['activities'] });

  expect(reportError).toHaveBeenCalledWith(error);
});
