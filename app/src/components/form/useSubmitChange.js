import { useNavigation } from '@react-navigation/native';
import { useServiceCall } from '../../data/api.js';
import { useUndoToast } from '../overlay/useUndoToast.js';

/**
 * Returns `submitChange(message, methodPath, ...args)`, which saves, closes the screen and offers
 * Undo. It rejects if the save fails, so that the form keeps its input.
 */
export function useSubmitChange() {
  const navigation = useNavigation();
  const callService = useServiceCall();
  const showUndoToast = useUndoToast();
  return async function submitChange(message, ...call) {
    const { undoId } = await callService(...call);
    navigation.goBack();
    showUndoToast({ message, undoId });
  };
}
