import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/overlay/ConfirmDialog.jsx';
import { useRecorderCommands } from '../useRecorderCommands.js';

export function DiscardDialog({ isVisible, onClose }) {
  const { t } = useTranslation('record');
  const { discardRecording, isLoading } = useRecorderCommands();
  return (
    <ConfirmDialog
      isVisible={isVisible}
      isDestructive
      isLoading={isLoading}
      title={t('discardDialog.title')}
      message={t('discardDialog.message')}
      confirmLabel={t('controls.discard')}
      onConfirm={() => discardRecording().then(onClose)}
      onCancel={onClose}
    />
  );
}
