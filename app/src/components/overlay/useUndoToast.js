import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useUndoActivityChangeMutation } from '../../data/list/activityChangesApi.js';
import { showErrorToast, showToast } from './Toast.jsx';

/** Returns `showUndoToast({message, undoId, icon?})`, whose Undo works after the caller unmounts. */
export function useUndoToast() {
  const { t } = useTranslation();
  const [undoChange] = useUndoActivityChangeMutation();
  return useCallback(
    ({ undoId, ...toast }) =>
      showToast({
        tone: 'success',
        ...toast,
        actionLabel: t('actions.undo'),
        onActionPress: () => undoChange(undoId).unwrap().catch(showErrorToast),
      }),
    [t, undoChange],
  );
}
