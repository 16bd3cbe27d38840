import { FILE_IMPORT_TASK_KIND, fileImportSchema } from '@lapwing/shared/schemas/fileImport.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { Mutex } from 'async-mutex';
import { createImportRun, isCancellation } from './createImportRun.js';
import { importPickedFiles } from './importEntries.js';

export function createFileImportService({ lifecycle, taskRunner, ...dependencies }) {
  const { fileSystem, reportError, draftSaver } = dependencies;
  // A file that another app hands over during an import waits for that import.
  const importMutex = new Mutex();

  // The process can end while a nested archive is copied out.
  lifecycle.onStart(() => fileSystem.deleteTemporaryFiles().catch(reportError));

  async function runImport({ files, isAutomatic }, task) {
    const batch = draftSaver.startBatch('file', files.length === 1 ? files[0].name : null);
    const run = createImportRun(dependencies, { task, batch, saveOptions: { isAutomatic } });
    let isCancelled = false;
    try {
      await importPickedFiles(dependencies, run, files);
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
   * Imports activity files and account exports, zipped or not. The result has a line in `files` for
   * each file or listed activity, and counts those lines. After a cancellation it lacks the rest.
   */
  async function importFiles(unvalidatedRequest) {
    const request = parseInput(fileImportSchema, unvalidatedRequest);
    return taskRunner.runTask({ taskId: request.taskId, kind: FILE_IMPORT_TASK_KIND }, task =>
      importMutex.runExclusive(() => runImport(request, task)),
    );
  }

  return { importFiles };
}
