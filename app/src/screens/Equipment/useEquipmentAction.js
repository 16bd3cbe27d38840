import { showErrorToast } from '../../components/overlay/Toast.jsx';
import { useUndoToast } from '../../components/overlay/useUndoToast.js';
import { useChangeEquipment } from '../../data/equipment/equipmentApi.js';

/**
 * Returns `runAction(message, methodName, ...args)`, which makes an undoable change, shows `message`
 * with Undo or else the error, and resolves whether it succeeded.
 */
export function useEquipmentAction() {
  const changeEquipment = useChangeEquipment();
  const showUndoToast = useUndoToast();
  return async function runAction(message, ...call) {
    try {
      const { undoId } = await changeEquipment(...call);
      showUndoToast({ message, undoId });
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  };
}
