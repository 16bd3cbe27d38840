import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { getEntryKind } from '@lapwing/shared/archives/accountExports.js';
import { isZip, ZIP_SIGNATURE_BYTE_COUNT } from '@lapwing/shared/archives/zipReader.js';
import { FILE_IMPORT_TASK_KIND, fileImportSchema } from '@lapwing/shared/schemas/fileImport.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { Mutex } from 'async-mutex';
import { createImportRun, isCancellation } from './createImportRun.js';
import { importArchive } from './importArchive.js';
import { openFile } from './openFile.js';

export function createFileImportService({ lifecycle, taskRunner, ...dependencies }) {
  const { fileSystem, reportError, draftSaver } = dependencies;
  // A file that another app hands over during an import waits for that import.
  const importMutex = new Mutex();

  // The process can end while a nested archive is copied out.
  lifecycle.onStart(() => fileSystem.deleteTemporaryFiles().catch(reportError));

  async function importFile(item, run) {
    const file = await openFile(fileSystem, item.path);
    if (isZip(await file.readChunk(0, ZIP_SIGNATURE_BYTE_COUNT))) {
      await importArchive(dependencies, run, { path: item.path, file });
      return;
    }
    if (getEntryKind(item.name) === 'export') {
      throw new LapwingError('archive_part', `name "${item.name}" is an account export's entry`);
    }
    await run.queueDrafts(item, await run.readActivityFile(file));
  }

  async function runImport({ files, isAutomatic }, task) {
    const batch = draftSaver.startBatch('file', files.length === 1 ? files[0].name : null);
    const run = createImportRun(dependencies, { task, batch, saveOptions: { isAutomatic } });
    run.progress.totalCount = files.length;
    let isCancelled = false;
    try {
      for (const item of files) {
        await run.catchFailure(item, () => importFile(item, run));
        run.progress.completedCount++;
      }
    } catch (error) {
      isCancelled = isCancellation(error);
      if (!isCancelled) throw error;
    }
    await run.finishBatch();
    return {
      ...run.counts,
      files: run.files,
      isCancelled,
      undoId: run.hasChanges() ? batch.id : null,
    };
  }

  /**
   * Imports activity files and ZIP archives. The result has a line in `files` for each file, or for
   * each activity of an archive, and counts those lines. After a cancellation it lacks the rest.
   */
  async function importFiles(unvalidatedRequest) {
    const request = parseInput(fileImportSchema, unvalidatedRequest);
    return taskRunner.runTask({ taskId: request.taskId, kind: FILE_IMPORT_TASK_KIND }, task =>
      importMutex.runExclusive(() => runImport(request, task)),
    );
  }

  return { importFiles };
}
