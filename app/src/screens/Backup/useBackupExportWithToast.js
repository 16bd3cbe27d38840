import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '../../components/overlay/Toast.jsx';
import { useBackupExport } from '../../data/backup/backupApi.js';
import { useFormatter } from '../../i18n/useFormatter.js';

/** useBackupExport in the user's number format, with a toast for the outcome. */
export function useBackupExportWithToast() {
  const { t } = useTranslation('backup');
  const { unitSystem, hasDecimalComma } = useFormatter();
  const { exportBackup, saveFile, ...state } = useBackupExport();
  const announceFile = file =>
    file &&
    showToast({ message: t(file.skippedItems.length > 0 ? 'export.partlySaved' : 'export.saved') });
  return {
    ...state,
    exportBackup: options =>
      exportBackup({ ...options, unitSystem, hasDecimalComma }).then(announceFile, showErrorToast),
    saveFile: file => saveFile(file).then(announceFile, showErrorToast),
  };
}
