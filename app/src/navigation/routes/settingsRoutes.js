import { AboutScreen } from '../../screens/Settings/AboutScreen.jsx';
import { AthleteProfileScreen } from '../../screens/Settings/AthleteProfileScreen.jsx';
import { PreferenceRows } from '../../screens/Settings/PreferenceRows.jsx';
import { SettingsScreen } from '../../screens/Settings/SettingsScreen.jsx';
import { ZoneEditorScreen } from '../../screens/Settings/zones/ZoneEditorScreen.jsx';
import { ZonesScreen } from '../../screens/Settings/zones/ZonesScreen.jsx';

export const settingsRoutes = {
  tabScreens: { Settings: SettingsScreen },
  stackScreens: { Zones: ZonesScreen, About: AboutScreen },
  fullScreens: { AthleteProfile: AthleteProfileScreen, ZoneEditor: ZoneEditorScreen },
  settingsRows: { preferences: [PreferenceRows] },
};
