import { HealthImportScreen } from '../../screens/HealthImport/HealthImportScreen.jsx';
import { WatchSettingsRow } from '../../screens/Watch/WatchRow.jsx';
import { WatchScreen } from '../../screens/Watch/WatchScreen.jsx';
import { WorkoutAnnouncer } from '../../screens/Watch/WorkoutAnnouncer.jsx';

export const watchRoutes = {
  fullScreens: { Watch: WatchScreen, HealthImport: HealthImportScreen },
  settingsRows: { connections: [WatchSettingsRow] },
  backgroundComponents: [WorkoutAnnouncer],
};
