import { EquipmentDetailScreen } from '../../screens/Equipment/detail/EquipmentDetailScreen.jsx';
import { EquipmentScreen } from '../../screens/Equipment/EquipmentScreen.jsx';
import { EquipmentFormScreen } from '../../screens/Equipment/forms/EquipmentFormScreen.jsx';
import { EventScreen } from '../../screens/Equipment/forms/EventScreen.jsx';
import { MoveScreen } from '../../screens/Equipment/forms/MoveScreen.jsx';
import { ReminderScreen } from '../../screens/Equipment/forms/ReminderScreen.jsx';
import { ReplaceScreen } from '../../screens/Equipment/forms/ReplaceScreen.jsx';
import { useEquipmentBadge } from '../../screens/Equipment/useEquipmentBadge.js';
import { WearNotices } from '../../screens/Equipment/WearNotices.jsx';
import { withProGate } from '../../screens/Pro/withProGate.jsx';

export const equipmentRoutes = {
  stackScreens: {
    Equipment: withProGate(EquipmentScreen),
    EquipmentDetail: withProGate(EquipmentDetailScreen),
  },
  fullScreens: {
    EquipmentForm: EquipmentFormScreen,
    EquipmentReplace: ReplaceScreen,
    EquipmentMove: MoveScreen,
    EquipmentReminder: ReminderScreen,
    EquipmentEvent: EventScreen,
  },
  backgroundComponents: [WearNotices],
  tabBadgeHooks: { Pro: useEquipmentBadge },
};
