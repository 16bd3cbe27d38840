import { ActivitiesScreen } from '../../screens/Activities/ActivitiesScreen.jsx';
import { ActivityEditScreen } from '../../screens/ActivityEdit/ActivityEditScreen.jsx';
import { ManualEntryScreen } from '../../screens/ActivityEdit/ManualEntryScreen.jsx';
import { NeedsAttentionScreen } from '../../screens/NeedsAttention/NeedsAttentionScreen.jsx';

export const listRoutes = {
  tabScreens: { Activities: ActivitiesScreen },
  stackScreens: { NeedsAttention: NeedsAttentionScreen },
  fullScreens: { ActivityEdit: ActivityEditScreen, ManualEntry: ManualEntryScreen },
};
