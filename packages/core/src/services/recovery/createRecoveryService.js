import { createZipWriter } from '@lapwing/shared/archives/zipWriter.js';
import { getToday } from '@lapwing/shared/calc/localTime.js';
import { RECOVERY_TASK_KIND } from '@lapwing/shared/export/backupFormat.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { omit } from 'es-toolkit/object';
import { z } from 'zod';
import { buildUncopiedChangeStatement } from '../../repositories/localState.js';
import { insertEntries, readUnfinishedRecordingId } from '../../repositories/recordingEntries.js';
import { createExportFileWriter } from '../backup/createExportFileWriter.js';
import { runCancellableTask } from '../backup/runCancellableTask.js';
import { visitLibraryParts } from '../backup/visitLibraryParts.js';
import { writePartsAndManifest } from '../backup/writeBackup.js';
import { openSalvage } from './openSalvage.js';

const requestSchema = z.strictObject({ taskId: z.string().optional() });
const backupRequestSchema = requestSchema.extend({ fileName: z.string() });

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

  const runSalvage = (taskId, file, operation) =>
    runCancellableTask(taskRunner, { taskId, kind: RECOVERY_TASK_KIND }, async task =>
      operation(await openSalvage(fileSystem, file, task), task),
    );

  async function requireDamagedFile() {
    await recoveryState.setAsideIfDamaged();
    const file = await libraryFile.findDamagedFile();
    if (file) return file;
    throw new LapwingError('no_damaged_file', 'No database file has been set aside');
  }

  /** Resolves a temporary backup of what is readable in `file`, dated `timeMs`. */
  const exportSalvage = ({ taskId, file, timeMs }) =>
    runSalvage(taskId, file, (salvage, task) =>
      writeFile(
        { fileName: `lapwing-recovered-${getToday(clock)}.zip`, mimeType: 'application/zip' },
        async writeBytes => {
          const { activityCount, proExpiresAt } = salvage;
          if ((await salvage.countChanges()) === 0)
            throw new LapwingError('nothing_readable', `${file.fileName} has no readable record`);
          const zipWriter = createZipWriter(writeBytes, task.yieldIfDue);
          const skippedItems = await writePartsAndManifest(salvage, zipWriter, {
            timeMs,
            proExpiresAt,
            activityCount,
            deviceSettings: {},
            onProgress: completedCount =>
              task.reportProgress({
                phase: 'exporting',
                completedCount,
                totalCount: activityCount,
              }),
          });
          await zipWriter.close();
          return skippedItems;
        },
      ),
    );

  async function mergeSalvage(salvage, task) {
    const refusedItems = [];
    const totalCount = await salvage.countChanges();
    let completedCount = 0;
    async function mergePart({ records, tracks }) {
      task.reportProgress({ phase: 'recovering', completedCount, totalCount });
      await task.yieldIfDue();
      const merge = await recordExchange.startMerge(records);
      await merge.addTracks(tracks);
      refusedItems.push(...merge.listSkippedItems());
      completedCount += Object.values(records).flat().length;
    }
    await entitlementStore.recordFormerSubscription(salvage.proExpiresAt);
    const unreadableItems = await visitLibraryParts(salvage, mergePart, { keepsDeleted: true });
    if (recorder && !(await readUnfinishedRecordingId(database))) {
      const entries = await salvage.readRecordingEntries();
      await insertEntries(database, entries[0]?.id, 0, entries);
      await recorder.restoreRecording();
    }
    if (completedCount > 0)
      await database.executeBatch([buildUncopiedChangeStatement(clock.getTimeMs())]);
    return [...unreadableItems, ...refusedItems];
  }

  return {
    /**
     * `{state, damagedFileName, skippedItems}`. `state` is ok, damaged (the file is still in use),
     * setAside or missing. `skippedItems` are what the last recovery could not read.
     */
    getStatus: async () => ({
      ...(await recoveryState.readState()),
      damagedFileName: (await libraryFile.findDamagedFile())?.fileName ?? null,
    }),

    /** Goes on in an empty library, if this one is damaged. recoverLibrary does that first. */
    setAsideLibrary: recoveryState.setAsideIfDamaged,

    /** Merges what is readable in the damaged file. Resolves `{activityCount, skippedItems}`. */
    async recoverLibrary(input = {}) {
      const { taskId } = parseInput(requestSchema, input);
      const skippedItems = await runSalvage(taskId, await requireDamagedFile(), mergeSalvage);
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
      const file = state !== 'damaged' && (await libraryFile.findDamagedFile());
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
