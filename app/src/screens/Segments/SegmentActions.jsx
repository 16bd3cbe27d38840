import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { OptionSheet } from '../../components/OptionSheet.jsx';
import { showErrorToast, showToast } from '../../components/Toast.jsx';
import { useDeleteSegmentMutation } from '../../data/segments/segmentsApi.js';

export function SegmentActions({ segment: { id: segmentId, name } }) {
  const { t } = useTranslation('segments');
  const navigation = useNavigation();
  const [deleteSegment] = useDeleteSegmentMutation();
  const [overlay, setOverlay] = useState(null);
  const closeOverlay = () => setOverlay(null);

  async function confirmDeletion() {
    closeOverlay();
    await deleteSegment(segmentId).unwrap();
    navigation.goBack();
    showToast({ message: t('delete.done'), tone: 'success' });
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('detail.actions')}
        onPress={() => setOverlay('menu')}
      />
      <OptionSheet
        isVisible={overlay === 'menu'}
        title={name}
        options={[
          { value: 'rename', label: t('rename'), icon: 'pencil-outline' },
          {
            value: 'delete',
            label: t('delete.action'),
            icon: 'trash-can-outline',
            isDestructive: true,
          },
        ]}
        onSelect={action =>
          action === 'rename'
            ? navigation.navigate('RenameSegment', { segmentId, name })
            : setOverlay('confirmation')
        }
        onClose={closeOverlay}
      />
      <ConfirmDialog
        isVisible={overlay === 'confirmation'}
        isDestructive
        title={t('delete.title', { name })}
        message={t('delete.message')}
        confirmLabel={t('actions.delete')}
        onConfirm={() => confirmDeletion().catch(showErrorToast)}
        onCancel={closeOverlay}
      />
    </>
  );
}
