import { FILE_IMPORT_TASK_KIND, fileImportSchema } from '@lapwing/shared/schemas/fileImport.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { Mutex } from 'async-mutex';
import { createSourceImporter } from './createSourceImporter.js';

export function createImportServices(context) {
  const { adapters, taskRunner } = context;
  const { importSources, undoImport } = createSourceImporter(context);
  // A file that another app hands over during an import waits for that import.
  const importMutex = new Mutex();

  const toSource = ({ path, name }) => ({
    path,
    name,
    getSize: () => adapters.fileSystem.getFileSize(path),
    readChunk: (offset, length) => adapters.fileSystem.readChunk(path, offset, length),
  });

  async function importFiles(request) {
    const { taskId, files } = parseInput(fileImportSchema, request);
    return taskRunner.runTask({ taskId, kind: FILE_IMPORT_TASK_KIND }, task =>
      importMutex.runExclusive(() => importSources(files.map(toSource), task)),
    );
  }

  return { fileImport: { importFiles, undoImport } };
}
