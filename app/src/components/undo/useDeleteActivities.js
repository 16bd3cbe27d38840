import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteActivitiesMutation } from '../../data/list/activityChangesApi.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { showErrorToast } from '../Toast.jsx';
import { useUndoToast } from './useUndoToast.js';

/**
 * Returns `deleteActivities(activityIds)`, which offers Undo or shows the error, and resolves whether
 * it succeeded. A toast replaces the one before it, so consecutive deletes share one Undo.
 */
export function useDeleteActivities() {
  const { t } = useTranslation('list');
  const { formatNumber } = useFormatter();
  const [deleteActivities] = useDeleteActivitiesMutation();
  const showUndoToast = useUndoToast();
  return useCallback(
    async activityIds => {
      const { data, error } = await deleteActivities({ activityIds, extendsPreviousUndo: true });
      if (error) {
        showErrorToast(error);
        return false;
      }
      const { undoId, deletedCount: count } = data;
      const message = t('deleted', { count, countText: formatNumber(count) });
      showUndoToast({ undoId, message, tone: 'neutral', icon: 'trash-can-outline' });
      return true;
    },
    [deleteActivities, formatNumber, showUndoToast, t],
  );
}
