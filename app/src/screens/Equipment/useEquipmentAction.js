import { showErrorToast } from '../../components/overlay/Toast.jsx';
import { useUndoToast } from '../../components/overlay/useUndoToast.js';
import { useChangeEquipment } from '../../data/equipment/equipmentApi.js';

/**
 * Returns `runAction(message, methodName, ...args)`, which makes an undoable change, shows `message`
 * with Undo or else the error, and resolves whether it succeeded. `message` can be a function of the
 * method's result.
 */
export function useEquipmentAction() {
  const changeEquipment = useChangeEquipment();
  const showUndoToast = useUndoToast();
  return async function runAction(message, ...call) {
    try {
      const result = await changeEquipment(...call);
      const text = typeof message === 'function' ? message(result) : message;
      showUndoToast({ message: text, undoId: result.undoId });
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  };
}
