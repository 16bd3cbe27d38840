import { useCallback } from 'react';
import { useCallServiceMutation } from '../../data/api.js';
import { useUndoActivityChangeMutation } from '../../data/list/activityChangesApi.js';
import { showErrorToast, showToast } from './Toast.jsx';

/** Returns `showUndoToast({message, undoId, icon?})`, whose Undo works after the caller unmounts. */
export function useUndoToast() {
  const [undoChange] = useUndoActivityChangeMutation();
  return useCallback(
    ({ undoId, ...toast }) =>
      showToast({ tone: 'success', ...toast, onUndo: () => undoChange(undoId).unwrap() }),
    [undoChange],
  );
}

/**
 * `applyChange(message, methodPath, ...args)` calls a service method that returns an `undoId`, and
 * shows `message` with Undo or else the error. `message` can be a function of the method's result.
 * It resolves that result, or undefined after an error.
 */
export function useUndoableChange() {
  const [runMutation, { isLoading }] = useCallServiceMutation();
  const showUndoToast = useUndoToast();

  async function applyChange(message, ...call) {
    const { data: result, error } = await runMutation(call);
    if (error) return void showErrorToast(error);
    const text = typeof message === 'function' ? message(result) : message;
    showUndoToast({ message: text, undoId: result.undoId });
    return result;
  }

  return { applyChange, isLoading };
}
