import { showErrorToast } from './Toast.jsx';
import { useOverlay } from './useOverlay.js';

/**
 * Asks before `runAction`. `open` shows the ConfirmDialog that has `dialogProps`. Confirming closes it
 * and runs the action, whose rejection is shown as a toast.
 */
export function useConfirmation(runAction) {
  const { isVisible, open, close } = useOverlay();
  function confirmAction() {
    close();
    return runAction().catch(showErrorToast);
  }
  return { open, dialogProps: { isVisible, onConfirm: confirmAction, onCancel: close } };
}
