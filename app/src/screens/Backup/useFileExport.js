import { showErrorToast, showToast } from '../../components/overlay/Toast.jsx';
import { useExportFileMutation } from '../../data/backup/backupApi.js';
import { usePlatformAdapters } from '../../data/dependencies.js';
import { useCountText } from '../../i18n/useCountText.js';

/** `exportFile(request)` shares the file from the backup service's `method`, or shows its error. */
export function useFileExport(method) {
  const { shareSheet } = usePlatformAdapters();
  const [runExport, { isLoading }] = useExportFileMutation();
  const getCountText = useCountText('backup');
  async function shareFile(file) {
    await shareSheet.shareFile(file);
    const { length } = file.skippedItems;
    if (length > 0) showToast({ tone: 'danger', message: getCountText('skipped.export', length) });
  }
  const exportFile = request =>
    runExport({ method, request }).unwrap().then(shareFile).catch(showErrorToast);
  return { exportFile, isExporting: isLoading };
}
