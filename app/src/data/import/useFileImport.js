import { BACKUP_IMPORT_CODE } from '@lapwing/shared/export/backupFormat.js';
import { useNavigation } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import { api } from '../api.js';
import { usePlatformAdapters } from '../dependencies.js';

const { useImportFilesMutation, useUndoFileImportMutation } = api.injectEndpoints({
  endpoints: build => ({
    importFiles: build.mutation({ query: request => ['fileImport.importFiles', request] }),
    undoFileImport: build.mutation({ query: undoId => ['fileImport.undoImport', undoId] }),
  }),
});

const isSingleBackup = (files, result) =>
  files.length === 1 &&
  result?.files.some(({ path, reason }) => path === files[0].path && reason === BACKUP_IMPORT_CODE);

/** The latest file import. Every caller shares it, so it outlives the screen that started it. */
export function useFileImport() {
  const navigation = useNavigation();
  const { filePicker } = usePlatformAdapters();
  const [runImport, importState] = useImportFilesMutation({ fixedCacheKey: 'fileImport' });
  const [runUndo, undoState] = useUndoFileImportMutation();

  async function importFiles(files) {
    const request = runImport({ taskId: nanoid(), files });
    if (isSingleBackup(files, (await request).data)) {
      request.reset();
      navigation.navigate('Restore', { file: files[0] });
    } else {
      await filePicker.releaseFiles(files);
    }
  }

  async function undoImport() {
    const undoResult = await runUndo(importState.data.undoId).unwrap();
    importState.reset();
    return undoResult;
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
