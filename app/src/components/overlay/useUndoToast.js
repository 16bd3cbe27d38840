import { useCallback } from 'react';
import { useUndoActivityChangeMutation } from '../../data/list/activityChangesApi.js';
import { showToast } from './Toast.jsx';

/** Returns `showUndoToast({message, undoId, icon?})`, whose Undo works after the caller unmounts. */
export function useUndoToast() {
  const [undoChange] = useUndoActivityChangeMutation();
  return useCallback(
    ({ undoId, ...toast }) =>
      showToast({ tone: 'success', ...toast, onUndo: () => undoChange(undoId).unwrap() }),
    [undoChange],
  );
}
