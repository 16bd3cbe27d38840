import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../../components/controls/TextButton.jsx';
import { ConfirmDialog } from '../../../components/overlay/ConfirmDialog.jsx';
import { useConfirmation } from '../../../components/overlay/useConfirmation.js';
import { useUndoToast } from '../../../components/overlay/useUndoToast.js';
import { useChangeEquipment } from '../../../data/equipment/equipmentApi.js';

export function DeleteItemButton({ item: { id, name, type } }) {
  const { t } = useTranslation('equipment');
  const navigation = useNavigation();
  const changeEquipment = useChangeEquipment();
  const showUndoToast = useUndoToast();

  const confirmation = useConfirmation(async () => {
    const { undoId } = await changeEquipment('deleteEquipment', id);
    navigation.goBack();
    showUndoToast({ undoId, message: t('delete.done', { name }) });
  });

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
