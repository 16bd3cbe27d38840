import { useTranslation } from 'react-i18next';
import { ConfirmDialog, useConfirmation } from '../../components/overlay/ConfirmDialog.jsx';
import { showToast } from '../../components/overlay/Toast.jsx';

/** Returns `{openDialog, dialog}`. Once confirmed, `undoImport()` runs and its result is shown. */
export function useUndoImportDialog(undoImport, message) {
  const { t } = useTranslation('import');
  const confirmation = useConfirmation(async () => {
    const { keptCount } = await undoImport();
    showToast({
      message: keptCount > 0 ? t('result.partlyUndone', { count: keptCount }) : t('result.undone'),
    });
  });
  const dialog = (
    <ConfirmDialog
      {...confirmation.dialogProps}
      isDestructive
      title={t('undoDialog.title')}
      message={message ?? t('undoDialog.message')}
      confirmLabel={t('actions.undo')}
      cancelLabel={t('undoDialog.keep')}
    />
  );
  return { openDialog: confirmation.open, dialog };
}
