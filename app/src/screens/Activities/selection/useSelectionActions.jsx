import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteActivities } from '../../../components/activity/useDeleteActivities.js';
import { ConfirmDialog } from '../../../components/overlay/ConfirmDialog.jsx';
import { useCountText } from '../../../i18n/useCountText.js';
import { useCompareActivities } from '../../Compare/useCompareActivities.js';
import { AssignEquipmentSheet } from '../../Equipment/linking/AssignEquipmentSheet.jsx';
import { JoinSheet } from '../../Repair/JoinSheet.jsx';
import { SportSheet, TagSheet } from './BulkEditSheets.jsx';
import { ExportSelectionSheet } from './ExportSelectionSheet.jsx';

// A `Dialog` takes `{isVisible, activityIds, onClose, onDone}`.
const ACTIONS = [
  { name: 'compare', icon: 'compare-horizontal' },
  { name: 'sport', icon: 'run', Dialog: SportSheet },
  { name: 'tags', icon: 'tag-outline', Dialog: TagSheet },
  { name: 'equipment', icon: 'shoe-sneaker', Dialog: AssignEquipmentSheet },
  { name: 'join', icon: 'call-merge', minCount: 2, Dialog: JoinSheet },
  { name: 'export', icon: 'export-variant', Dialog: ExportSelectionSheet },
  { name: 'delete', icon: 'trash-can-outline', color: 'dangerText', Dialog: DeleteSelectionDialog },
];

function DeleteSelectionDialog({ isVisible, activityIds, onClose, onDone }) {
  const { t } = useTranslation('list');
  const getCountText = useCountText('list');
  const deleteActivities = useDeleteActivities();
  const [isDeleting, setIsDeleting] = useState(false);
  const confirmDeletion = async () => {
    setIsDeleting(true);
    if (await deleteActivities(activityIds)) onDone();
    else onClose();
  };
  const title = getCountText('selection.deleteTitle', activityIds.length);
  return (
    <ConfirmDialog
      isVisible={isVisible}
      isDestructive
      title={title}
      message={t('selection.deleteMessage')}
      confirmLabel={t('actions.delete')}
      isLoading={isDeleting}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}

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
