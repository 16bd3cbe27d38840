import { useTranslation } from 'react-i18next';
import { TextButton } from '../../../components/controls/TextButton.jsx';
import { useSubmitChange } from '../../../components/form/useSubmitChange.js';
import { ConfirmDialog } from '../../../components/overlay/ConfirmDialog.jsx';
import { useConfirmation } from '../../../components/overlay/useConfirmation.js';

export function DeleteItemButton({ item: { id, name, type } }) {
  const { t } = useTranslation('equipment');
  const submitChange = useSubmitChange();
  const confirmation = useConfirmation(() =>
    submitChange(t('delete.done', { name }), 'equipment.deleteEquipment', id),
  );

  return (
    <>
      <TextButton color="dangerText" label={t('delete.action')} onPress={confirmation.open} />
      <ConfirmDialog
        {...confirmation.dialogProps}
        isDestructive
        title={t('delete.title', { name })}
        message={t('delete.message', { context: type })}
        confirmLabel={t('actions.delete')}
      />
    </>
  );
}
