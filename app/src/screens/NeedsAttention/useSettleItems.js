import { showErrorToast } from '../../components/overlay/Toast.jsx';
import { useUndoToast } from '../../components/overlay/useUndoToast.js';
import { useSettleAttentionItemsMutation } from '../../data/repair/repairApi.js';

/**
 * `settleItems([methodName, argument], getMessage)` calls the service `attention`, then offers Undo with
 * `getMessage(result)`.
 */
export function useSettleItems() {
  const [runMutation, { isLoading }] = useSettleAttentionItemsMutation();
  const showUndoToast = useUndoToast();
  const settleItems = (call, getMessage) =>
    runMutation(call)
      .unwrap()
      .then(
        result => showUndoToast({ undoId: result.undoId, message: getMessage(result) }),
        showErrorToast,
      );
  return { settleItems, isLoading };
}
