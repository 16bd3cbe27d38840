import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { usePlatformAdapters } from '../dependencies.js';
import { useRestoreBackupMutation } from './backupApi.js';
import { restoreDeviceSettings } from './deviceSettings.js';

/**
 * The latest restore, which outlives the screen that started it. The picked `file` is released once
 * it has been restored, replaced or abandoned.
 */
export function useRestore(file) {
  const dispatch = useDispatch();
  const { filePicker } = usePlatformAdapters();
  const [runRestore, restoreState] = useRestoreBackupMutation({ fixedCacheKey: 'backupRestore' });
  const restoredFileRef = useRef(null);
  useEffect(
    () => () => {
      if (file && file !== restoredFileRef.current) filePicker.releaseFiles([file]);
    },
    [file, filePicker],
  );

  /** Resolves `{data}` or `{error}`. */
  async function restoreFile({ restoresSettings }) {
    restoredFileRef.current = file;
    const outcome = await runRestore({ taskId: nanoid(), path: file.path });
    const deviceSettings = outcome.data?.deviceSettings;
    if (deviceSettings && restoresSettings) dispatch(restoreDeviceSettings(deviceSettings));
    await filePicker.releaseFiles([file]);
    return outcome;
  }

  return {
    result: restoreState.data,
    error: restoreState.error,
    isRunning: restoreState.isLoading,
    restoreFile,
  };
}
