import { ActivityDetailScreen } from '../../screens/ActivityDetail/ActivityDetailScreen.jsx';
import { StreetMapsRow } from '../../screens/StreetMaps/StreetMapsRow.jsx';
import { StreetMapsScreen } from '../../screens/StreetMaps/StreetMapsScreen.jsx';

export const detailRoutes = {
  stackScreens: { ActivityDetail: ActivityDetailScreen, StreetMaps: StreetMapsScreen },
  settingsRows: { preferences: [StreetMapsRow] },
};
