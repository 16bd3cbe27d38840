import { createRecordCounter, RESTORE_TASK_KIND } from '@lapwing/shared/export/backupFormat.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { omit, pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { attempt } from 'es-toolkit/util';
import { z } from 'zod';
import { countLiveActivities } from '../../repositories/activities.js';
import { runCancellableTask } from '../../runtime/createTaskRunner.js';
import { listBatchEntries } from '../records/createRecordExchange.js';
import { openBackup } from './openBackup.js';

const requestSchema = z.object({ path: z.string(), taskId: z.string().optional() });

const DAMAGE_CODES = ['damaged_archive', 'damaged_file', 'unknown_layout', 'invalid_record'];

function rethrowDamage(cause) {
  if (!DAMAGE_CODES.includes(cause.code)) throw cause;
  throw new LapwingError('damaged_backup', cause.message, { cause });
}

async function visitParts({ manifest, readPart }, { task, phase }, visitPart) {
  for (let partIndex = 0; partIndex < manifest.partCount; partIndex++) {
    task.reportProgress({ phase, completedCount: partIndex, totalCount: manifest.partCount });
    await task.yieldIfDue();
    await visitPart(await readPart(partIndex));
  }
}

/** Screens count activities, each of which can have several sources. */
const toShownCounts = (recordCounts, activities) => ({
  ...omit(recordCounts, ['sources']),
  activities,
});

export function createRestoreMethods({
  fileSystem,
  database,
  taskRunner,
  recordExchange,
  entitlementStore,
  recoveryState,
}) {
  const openPath = path => openBackup(fileSystem, path).catch(rethrowDamage);

  /** Checks, without writing, that the file is as it was exported. */
  async function verifyBackup(backup, task) {
    const recordCounter = createRecordCounter();
    await visitParts(backup, { task, phase: 'checking' }, part => {
      for (const { table, record } of listBatchEntries(part.records)) {
        const [, isLive] = attempt(() => table.isLive(record));
        if (isLive) recordCounter.addIds(table.tableName, [record.id]);
      }
    });
    const counts = [recordCounter.getCounts(), backup.manifest.recordCounts];
    if (isEqual(...counts)) return;
    const [actualText, expectedText] = counts.map(value => JSON.stringify(value));
    throw new LapwingError(
      'damaged_backup',
      `recordCounts is ${actualText}, expected ${expectedText}`,
    );
  }

  return {
    /** Resolves `{createdAt, recordCounts}` from the manifest alone. */
    async describeBackup(input) {
      const { manifest } = await openPath(parseInput(requestSchema, input).path);
      const { createdAt, recordCounts, activityCount } = manifest;
      return { createdAt, recordCounts: toShownCounts(recordCounts, activityCount) };
    },

    /**
     * Merges a backup by id, once all of it has proved intact. Resolves `{isCancelled, writtenCounts,
     * skippedItems, deviceSettings}`, with the number of changed records by table name and the invalid
     * records. The caller applies the settings. Another restore completes an interrupted one.
     */
    async restoreBackup(input) {
      const { path, taskId } = parseInput(requestSchema, input);
      const recordCounter = createRecordCounter();
      const sourceIds = [];
      const skippedItems = [];
      function onWritten(tableName, id) {
        recordCounter.addIds(tableName, [id]);
        if (tableName === 'sources') sourceIds.push(id);
      }

      async function mergePart(part) {
        skippedItems.push(
          ...(await recordExchange.mergePart(part, { isRestore: true, onWritten })),
        );
      }

      const identity = { taskId, kind: RESTORE_TASK_KIND };
      const deviceSettings = await runCancellableTask(taskRunner, identity, async task => {
        const backup = await openPath(path);
        await verifyBackup(backup, task).catch(rethrowDamage);
        await entitlementStore.recordFormerSubscription(backup.manifest.proExpiresAt);
        await visitParts(backup, { task, phase: 'restoring' }, mergePart);
        // A file that has been set aside may still hold later changes, so its notice stays.
        if ((await recoveryState?.readState())?.state === 'missing')
          await recoveryState.finishRecovery();
        return backup.manifest.deviceSettings;
      });
      const activityCount = await countLiveActivities(database, sourceIds);
      const writtenCounts = pickBy(
        toShownCounts(recordCounter.getCounts(), activityCount),
        count => count > 0,
      );
      return { isCancelled: deviceSettings === null, writtenCounts, skippedItems, deviceSettings };
    },
  };
}
