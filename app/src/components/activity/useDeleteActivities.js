import { useCallback } from 'react';
import { useDeleteActivitiesMutation } from '../../data/list/activityChangesApi.js';
import { useCountText } from '../../i18n/useCountText.js';
import { showErrorToast } from '../overlay/Toast.jsx';
import { useUndoToast } from '../overlay/useUndoToast.js';

/**
 * Returns `deleteActivities(activityIds)`, which offers Undo or shows the error, and resolves whether
 * it succeeded. A toast replaces the one before it, so consecutive deletes share one Undo.
 */
export function useDeleteActivities() {
  const getCountText = useCountText('list');
  const [deleteActivities] = useDeleteActivitiesMutation();
  const showUndoToast = useUndoToast();
  return useCallback(
    async activityIds => {
      const { data, error } = await deleteActivities({ activityIds, extendsPreviousUndo: true });
      if (error) {
        showErrorToast(error);
        return false;
      }
      const { undoId, deletedCount } = data;
      const message = getCountText('deleted', deletedCount);
      showUndoToast({ undoId, message, tone: 'neutral', icon: 'trash-can-outline' });
      return true;
    },
    [deleteActivities, getCountText, showUndoToast],
  );
}
