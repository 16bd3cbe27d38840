import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompareActivities } from '../../Compare/useCompareActivities.js';
import { AssignEquipmentSheet } from '../../Equipment/linking/AssignEquipmentSheet.jsx';
import { JoinSheet } from '../../Repair/JoinSheet.jsx';
import { DeleteSelectionDialog } from './DeleteSelectionDialog.jsx';
import { ExportSelectionSheet } from './ExportSelectionSheet.jsx';
import { SportSheet } from './SportSheet.jsx';
import { TagSheet } from './TagSheet.jsx';

// A `Dialog` takes `{isVisible, activityIds, onClose, onDone}`.
const ACTIONS = [
  { name: 'compare', icon: 'compare-horizontal' },
  { name: 'tags', icon: 'tag-outline', Dialog: TagSheet },
  { name: 'sport', icon: 'run', Dialog: SportSheet },
  { name: 'equipment', icon: 'shoe-sneaker', Dialog: AssignEquipmentSheet },
  { name: 'join', icon: 'call-merge', minCount: 2, Dialog: JoinSheet },
  { name: 'export', icon: 'export-variant', Dialog: ExportSelectionSheet },
  { name: 'delete', icon: 'trash-can-outline', color: 'dangerText', Dialog: DeleteSelectionDialog },
];

/** What can be done with `selection`, as buttons for any layout, and the open `dialog` to render. */
export function useSelectionActions({ activityIds, stopSelecting }) {
  const { t } = useTranslation('list');
  const [openAction, setOpenAction] = useState(null);
  const compareActivities = useCompareActivities();
  const closeDialog = () => setOpenAction(null);
  const finishAction = () => {
    closeDialog();
    stopSelecting();
  };
  const compareSelection = async () => {
    if (await compareActivities(activityIds)) stopSelecting();
  };
  return {
    actions: ACTIONS.map(action => ({
      ...action,
      label: t(`selection.actions.${action.name}`),
      isDisabled: activityIds.length < (action.minCount ?? 1),
      onPress: action.name === 'compare' ? compareSelection : () => setOpenAction(action),
    })),
    dialog: openAction && (
      <openAction.Dialog
        isVisible
        activityIds={activityIds}
        onClose={closeDialog}
        onDone={finishAction}
      />
    ),
  };
}
