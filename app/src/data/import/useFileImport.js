import { nanoid } from '@reduxjs/toolkit';
import { api } from '../api.js';
import { usePlatformAdapters } from '../dependencies.js';

const { useImportFilesMutation, useUndoFileImportMutation } = api.injectEndpoints({
  endpoints: build => ({
    importFiles: build.mutation({ query: request => ['fileImport.importFiles', request] }),
    undoFileImport: build.mutation({ query: undoId => ['fileImport.undoImport', undoId] }),
  }),
});

/** The latest file import. Every caller shares it, so it outlives the screen that started it. */
export function useFileImport() {
  const { filePicker } = usePlatformAdapters();
  const [runImport, importState] = useImportFilesMutation({ fixedCacheKey: 'fileImport' });
  const [runUndo, undoState] = useUndoFileImportMutation();

  async function importFiles(files) {
    await runImport({ taskId: nanoid(), files });
    await filePicker.releaseFiles(files);
  }

  async function undoImport() {
    await runUndo(importState.data.undoId).unwrap();
    importState.reset();
  }

  return {
    result: importState.data,
    error: importState.error,
    isRunning: importState.isLoading,
    isUndoing: undoState.isLoading,
    importFiles,
    undoImport,
  };
}
