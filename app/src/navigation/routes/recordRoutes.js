import { RecordingOptionsScreen } from '../../screens/Record/options/RecordingOptionsScreen.jsx';
import { RecordingBar } from '../../screens/Record/RecordingBar.jsx';
import { RecordingWatcher } from '../../screens/Record/RecordingWatcher.jsx';
import { RecordScreen } from '../../screens/Record/RecordScreen.jsx';
import { TrimActivityScreen } from '../../screens/Record/report/TrimActivityScreen.jsx';
import { SensorsScreen } from '../../screens/Record/sensors/SensorsScreen.jsx';
import { RecordingOptionsRow, SensorsSettingsRow } from '../../screens/Record/SettingsRows.jsx';

export const recordRoutes = {
  tabScreens: { Record: RecordScreen },
  stackScreens: { RecordingOptions: RecordingOptionsScreen, Sensors: SensorsScreen },
  fullScreens: { TrimActivity: TrimActivityScreen },
  settingsRows: { preferences: [RecordingOptionsRow], connections: [SensorsSettingsRow] },
  tabBarAccessories: [RecordingBar],
  backgroundComponents: [RecordingWatcher],
};
