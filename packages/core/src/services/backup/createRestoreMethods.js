import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { createRecordCounter, RESTORE_TASK_KIND } from '@lapwing/shared/export/backupFormat.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { isEqual } from 'es-toolkit/predicate';
import { z } from 'zod';
import { openBackup } from './openBackup.js';
import { runCancellableTask } from './runCancellableTask.js';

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

export function createRestoreMethods({ adapters, entitlementStore, recordExchange, taskRunner }) {
  const openPath = path => openBackup(adapters.fileSystem, path).catch(rethrowDamage);

  /** Validates every part without writing, and resolves the ids of the backup's activities. */
  async function verifyBackup(backup, task) {
    const recordCounter = createRecordCounter();
    await visitParts(backup, { task, phase: 'checking' }, async ({ records, tracks }) => {
      await recordExchange.validateBatch(records, tracks);
      recordCounter.addRecords(records);
    });
    const counts = [recordCounter.getCounts(), backup.manifest.recordCounts];
    if (isEqual(...counts)) return recordCounter.activityIds;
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
      return { createdAt: manifest.createdAt, recordCounts: manifest.recordCounts };
    },

    /**
     * Merges a backup by id, once all of it has proved valid. Resolves `{isCancelled, writtenCounts,
     * deviceSettings}`, with the number of changed records by table name. The caller applies the
     * settings. Each part is one transaction, so another restore completes an interrupted one.
     */
    async restoreBackup(input) {
      const { path, taskId } = parseInput(requestSchema, input);
      const writtenCounts = {};

      async function mergePart({ records, tracks }, liveIds) {
        const options = { isRestore: true, liveIds, writtenCounts };
        await (await recordExchange.startMerge(records, options)).addTracks(tracks);
      }

      const identity = { taskId, kind: RESTORE_TASK_KIND };
      const deviceSettings = await runCancellableTask(taskRunner, identity, async task => {
        const backup = await openPath(path);
        const liveIds = await verifyBackup(backup, task).catch(rethrowDamage);
        await entitlementStore.recordFormerSubscription(backup.manifest.proExpiresAt);
        await visitParts(backup, { task, phase: 'restoring' }, part => mergePart(part, liveIds));
        return backup.manifest.deviceSettings;
      });
      return { isCancelled: deviceSettings === null, writtenCounts, deviceSettings };
    },
  };
}
