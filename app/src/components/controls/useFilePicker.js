import { useState } from 'react';
import { usePlatformAdapters } from '../../data/dependencies.js';
import { showErrorToast } from '../overlay/Toast.jsx';

/** `pickFiles()` opens the file picker, and calls `onFilesPicked(files)` unless it is cancelled. */
export function useFilePicker(pickerOptions, onFilesPicked) {
  const { filePicker } = usePlatformAdapters();
  // The phone copies the chosen files before it returns them, which takes a while for an archive.
  const [isPicking, setIsPicking] = useState(false);

  async function pickFiles() {
    setIsPicking(true);
    const files = await filePicker.pickFiles(pickerOptions).catch(showErrorToast);
    setIsPicking(false);
    if (files?.length > 0) onFilesPicked(files);
  }

  return { isPicking, pickFiles };
}
