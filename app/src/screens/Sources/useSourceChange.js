import { showErrorToast } from '../../components/overlay/Toast.jsx';
import { useUndoToast } from '../../components/overlay/useUndoToast.js';
import { useChangeSourcesMutation } from '../../data/sources/sourcesApi.js';

/** Returns `applyChange(message, methodPath, ...args)`, which then offers Undo or shows the error. */
export function useSourceChange(activityId) {
  const [changeSources] = useChangeSourcesMutation();
  const showUndoToast = useUndoToast();
  return (message, methodPath, ...args) =>
    changeSources([methodPath, activityId, ...args])
      .unwrap()
      .then(result => {
        showUndoToast({ undoId: result.undoId, message });
        return result;
      }, showErrorToast);
}
