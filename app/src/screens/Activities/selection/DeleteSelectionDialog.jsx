import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteActivities } from '../../../components/activity/useDeleteActivities.js';
import { ConfirmDialog } from '../../../components/overlay/ConfirmDialog.jsx';
import { useCountText } from '../../../i18n/useCountText.js';

export function DeleteSelectionDialog({ isVisible, activityIds, onClose, onDone }) {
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
