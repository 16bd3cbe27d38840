import { DeleteDataScreen } from '../../screens/Backup/DeleteDataScreen.jsx';
import { ExportDataScreen } from '../../screens/Backup/ExportDataScreen.jsx';
import { RestoreScreen } from '../../screens/Backup/RestoreScreen.jsx';
import { BackupSettingsRows } from '../../screens/Backup/SettingsRows.jsx';

export const backupRoutes = {
  fullScreens: {
    ExportData: ExportDataScreen,
    Restore: RestoreScreen,
    DeleteData: DeleteDataScreen,
  },
  settingsRows: { data: [BackupSettingsRows] },
};
