import { showErrorToast } from '../../components/overlay/Toast.jsx';
import { useExportFileMutation } from '../../data/backup/backupApi.js';
import { usePlatformAdapters } from '../../data/dependencies.js';

/** `exportFile(request)` shares the file from the backup service's `method`, or shows its error. */
export function useFileExport(method) {
  const { shareSheet } = usePlatformAdapters();
  const [runExport, { isLoading }] = useExportFileMutation();
  const exportFile = request =>
    runExport({ method, request }).unwrap().then(shareSheet.shareFile).catch(showErrorToast);
  return { exportFile, isExporting: isLoading };
}
