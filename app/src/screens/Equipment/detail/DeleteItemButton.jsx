import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog.jsx';
import { TextButton } from '../../../components/TextButton.jsx';
import { showErrorToast, showToast } from '../../../components/Toast.jsx';
import { useChangeEquipment } from '../../../data/equipment/equipmentApi.js';

export function DeleteItemButton({ item: { id, name, type } }) {
  const { t } = useTranslation('equipment');
  const navigation = useNavigation();
  const changeEquipment = useChangeEquipment();
  const [isConfirming, setIsConfirming] = useState(false);

  const deleteItem = async () => {
    setIsConfirming(false);
    await changeEquipment('deleteEquipment', id);
    navigation.goBack();
    showToast({ message: t('delete.done', { name }), tone: 'success' });
  };

  return (
    <>
      <TextButton
        color="dangerText"
        label={t('delete.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('delete.title', { name })}
        message={t('delete.message', { context: type })}
        confirmLabel={t('actions.delete')}
        onConfirm={() => deleteItem().catch(showErrorToast)}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
