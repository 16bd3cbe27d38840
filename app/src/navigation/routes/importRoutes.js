import { ImportScreen } from '../../screens/Import/ImportScreen.jsx';
import { ImportSettingsRow } from '../../screens/Import/ImportSettingsRow.jsx';
import { ImportWatcher } from '../../screens/Import/ImportWatcher.jsx';

export const importRoutes = {
  fullScreens: { Import: ImportScreen },
  settingsRows: { data: [ImportSettingsRow] },
  backgroundComponents: [ImportWatcher],
};
