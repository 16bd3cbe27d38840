import { showErrorToast, showToast } from '../../components/overlay/Toast.jsx';
import { useCallServiceMutation } from '../../data/api.js';
import { usePlatformAdapters } from '../../data/dependencies.js';
import { useCountText } from '../../i18n/useCountText.js';

/** `exportFile(request)` shares the file from the service method `methodPath`, or shows its error. */
export function useFileExport(methodPath) {
  const { shareSheet } = usePlatformAdapters();
  const [runExport, { isLoading }] = useCallServiceMutation();
  const getCountText = useCountText('backup');
  async function shareFile(file) {
    await shareSheet.shareFile(file);
    const { length } = file.skippedItems;
    if (length > 0) showToast({ tone: 'danger', message: getCountText('skipped.export', length) });
  }
  const exportFile = request =>
    runExport([methodPath, request]).unwrap().then(shareFile).catch(showErrorToast);
  return { exportFile, isExporting: isLoading };
}
