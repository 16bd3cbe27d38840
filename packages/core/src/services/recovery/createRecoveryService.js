import { createZipWriter } from '@lapwing/shared/archives/zipWriter.js';
import { getToday } from '@lapwing/shared/calc/localTime.js';
import { RECOVERY_TASK_KIND } from '@lapwing/shared/export/backupFormat.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { getItemKey } from '@lapwing/shared/records/skippedItems.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { uniqBy } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';
import { z } from 'zod';
import { buildUncopiedChangeStatement } from '../../repositories/localState.js';
import { insertEntries, readUnfinishedRecordingId } from '../../repositories/recordingEntries.js';
import { runCancellableTask } from '../../runtime/createTaskRunner.js';
import { createExportFileWriter } from '../backup/createExportFileWriter.js';
import { visitLibraryParts } from '../backup/visitLibraryParts.js';
import { writePartsAndManifest } from '../backup/writeBackup.js';
import { openSalvage } from './openSalvage.js';

const requestSchema = z.strictObject({ taskId: z.string().optional() });
const backupRequestSchema = requestSchema.extend({ fileName: z.string() });

function assertReadable(recordCount) {
  if (recordCount === 0)
    throw new LapwingError('nothing_readable', 'the readable recordCount is 0');
}

/** The ways on from a damaged library. A method that takes a `taskId` resolves null if it is cancelled. */
export function createRecoveryService({
  libraryFile,
  databaseBackups,
  fileSystem,
  database,
  clock,
  taskRunner,
  recoveryState,
  recordExchange,
  entitlementStore,
  list,
  recorder,
}) {
  const writeFile = createExportFileWriter(fileSystem);

  const runTask = (taskId, operation) =>
    runCancellableTask(taskRunner, { taskId, kind: RECOVERY_TASK_KIND }, operation);

  /** Resolves a temporary backup of what is readable in `file`, dated `timeMs`. */
  const exportSalvage = ({ taskId, file, timeMs }) =>
    runTask(taskId, async task => {
      const salvage = await openSalvage(fileSystem, file, task);
      assertReadable(await salvage.countChanges());
      const { activityCount, proExpiresAt } = salvage;
      const onProgress = completedCount =>
        task.reportProgress({ phase: 'exporting', completedCount, totalCount: activityCount });
      const options = { timeMs, proExpiresAt, activityCount, deviceSettings: {}, onProgress };
      const fileName = `lapwing-recovered-${getToday(clock)}.zip`;
      return writeFile({ fileName, mimeType: 'application/zip' }, async writeBytes => {
        const zipWriter = createZipWriter(writeBytes, task.yieldIfDue);
        const skippedItems = await writePartsAndManifest(salvage, zipWriter, options);
        await zipWriter.close();
        return skippedItems;
      });
    });

  async function mergeSalvage(salvage, task) {
    const refusedItems = [];
    const totalCount = await salvage.countChanges();
    let completedCount = 0;
    async function mergePart(part) {
      task.reportProgress({ phase: 'recovering', completedCount, totalCount });
      await task.yieldIfDue();
      refusedItems.push(...(await recordExchange.mergePart(part)));
      completedCount += Object.values(part.records).flat().length;
    }
    await entitlementStore.recordFormerSubscription(salvage.proExpiresAt);
    const unreadableItems = await visitLibraryParts(salvage, mergePart, { keepsDeleted: true });
    return [...unreadableItems, ...refusedItems];
  }

  /** Resolves the number of its entries. */
  async function restoreRecording(salvage) {
    const entries = await salvage.readRecordingEntries();
    if (await readUnfinishedRecordingId(database)) return 0;
    await insertEntries(database, entries[0]?.id, 0, entries);
    await recorder.restoreRecording();
    return entries.length;
  }

  // A file can be damaged again before an earlier one has been recovered into it.
  async function mergeDamagedFiles(task) {
    const skippedItems = [];
    let recordCount = 0;
    for (const [index, file] of (await libraryFile.listDamagedFiles()).entries()) {
      const salvage = await openSalvage(fileSystem, file, task);
      skippedItems.push(await mergeSalvage(salvage, task));
      recordCount += await salvage.countChanges();
      if (recorder && index === 0) recordCount += await restoreRecording(salvage);
    }
    assertReadable(recordCount);
    await database.executeBatch([buildUncopiedChangeStatement(clock.getTimeMs())]);
    return uniqBy(skippedItems.flat(), getItemKey);
  }

  return {
    /**
     * `{state, damagedFileName, skippedItems}`. `state` is ok, damaged (the file is still in use),
     * setAside or missing. `skippedItems` are what the last recovery could not read.
     */
    getStatus: async () => ({
      ...(await recoveryState.readState()),
      damagedFileName: (await libraryFile.listDamagedFiles())[0]?.fileName ?? null,
    }),

    /** Goes on in an empty library, if this one is damaged. recoverLibrary does that first. */
    setAsideLibrary: recoveryState.setAsideIfDamaged,

    /** Merges what is readable in every damaged file. Resolves `{activityCount, skippedItems}`. */
    async recoverLibrary(input = {}) {
      const { taskId } = parseInput(requestSchema, input);
      await recoveryState.setAsideIfDamaged();
      const skippedItems = await runTask(taskId, mergeDamagedFiles);
      if (!skippedItems) return null;
      await recoveryState.writeState({ state: 'ok', skippedItems });
      return {
        activityCount: (await list.getSummary()).totals.count,
        skippedItems: (await recoveryState.readState()).skippedItems,
      };
    },

    /** As `backup.exportBackup`, for every readable page of the damaged file, in use or set aside. */
    async exportReadable(input = {}) {
      const { taskId } = parseInput(requestSchema, input);
      const exportFile = file => exportSalvage({ taskId, file, timeMs: clock.getTimeMs() });
      const { state } = await recoveryState.readState();
      const [file] = state === 'damaged' ? [] : await libraryFile.listDamagedFiles();
      return file ? exportFile(file) : libraryFile.readCurrentFile(exportFile);
    },

    finishRecovery: recoveryState.finishRecovery,

    ...(databaseBackups && {
      /** The desktop's own backups, `{fileName, timeMs}`, the latest first. */
      listBackups: async () =>
        (await databaseBackups.listBackups()).map(file => omit(file, ['path'])),

      /** Resolves one of them as a temporary file for `backup.restoreBackup`. */
      async prepareBackup(input) {
        const { taskId, fileName } = parseInput(backupRequestSchema, input);
        const file = (await databaseBackups.listBackups()).find(
          backup => backup.fileName === fileName,
        );
        if (!file) throw new LapwingError('file_not_found', `fileName ${fileName} is not a backup`);
        return exportSalvage({ taskId, file, timeMs: file.timeMs });
      },
    }),
  };
}
