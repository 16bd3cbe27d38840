import { PairDesktopScreen } from '../../screens/Sync/PairDesktopScreen.jsx';
import { SyncRow } from '../../screens/Sync/SyncRow.jsx';
import { SyncScreen } from '../../screens/Sync/SyncScreen.jsx';

export const syncRoutes = {
  stackScreens: { Sync: SyncScreen },
  fullScreens: { PairDesktop: PairDesktopScreen },
  settingsRows: { connections: [SyncRow] },
};
