import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/controls/IconButton.jsx';
import { ConfirmDialog } from '../../components/overlay/ConfirmDialog.jsx';
import { OptionSheet } from '../../components/overlay/OptionSheet.jsx';
import { showToast } from '../../components/overlay/Toast.jsx';
import { useConfirmation } from '../../components/overlay/useConfirmation.js';
import { useOverlay } from '../../components/overlay/useOverlay.js';
import { useDeleteSegmentMutation } from '../../data/segments/segmentsApi.js';

export function SegmentActions({ segment: { id: segmentId, name, sport } }) {
  const { t } = useTranslation('segments');
  const navigation = useNavigation();
  const [deleteSegment] = useDeleteSegmentMutation();
  const menu = useOverlay();
  const confirmation = useConfirmation(async () => {
    await deleteSegment(segmentId).unwrap();
    navigation.goBack();
    showToast({ message: t('delete.done'), tone: 'success' });
  });

  return (
    <>
      <IconButton icon="dots-horizontal" label={t('detail.actions')} onPress={menu.open} />
      <OptionSheet
        isVisible={menu.isVisible}
        title={name}
        options={[
          { value: 'edit', label: t('edit'), icon: 'pencil-outline' },
          {
            value: 'delete',
            label: t('delete.action'),
            icon: 'trash-can-outline',
            isDestructive: true,
          },
        ]}
        onSelect={action =>
          action === 'edit'
            ? navigation.navigate('EditSegment', { segmentId, name, sport })
            : confirmation.open()
        }
        onClose={menu.close}
      />
      <ConfirmDialog
        {...confirmation.dialogProps}
        isDestructive
        title={t('delete.title', { name })}
        message={t('delete.message')}
        confirmLabel={t('actions.delete')}
      />
    </>
  );
}
