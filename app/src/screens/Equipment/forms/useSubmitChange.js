import { useNavigation } from '@react-navigation/native';
import { useUndoToast } from '../../../components/overlay/useUndoToast.js';
import { useChangeEquipment } from '../../../data/equipment/equipmentApi.js';

/**
 * Returns `submitChange(message, methodName, ...args)`, which saves, closes the form and offers
 * Undo. It rejects if the save fails, so that the form keeps its input.
 */
export function useSubmitChange() {
  const navigation = useNavigation();
  const changeEquipment = useChangeEquipment();
  const showUndoToast = useUndoToast();
  return async function submitChange(message, ...call) {
    const { undoId } = await changeEquipment(...call);
    navigation.goBack();
    showUndoToast({ message, undoId });
  };
}
