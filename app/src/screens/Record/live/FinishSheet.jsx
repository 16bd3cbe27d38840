import { useTranslation } from 'react-i18next';
import { getSportLabel } from '../../../components/activity/SportIcon.jsx';
import { Button, ButtonRow } from '../../../components/controls/Button.jsx';
import { BottomSheet } from '../../../components/overlay/BottomSheet.jsx';
import { useRecorderCommands } from '../useRecorderCommands.js';
import { RecordingSummary } from './RecordingSummary.jsx';

/**
 * Guards against an accidental Finish. The recording goes on behind it, and "Keep going" lies where
 * Finish was, so a second stray tap changes nothing either.
 */
export function FinishSheet({ isVisible, recording, onDiscardPress, onClose }) {
  const { t } = useTranslation('record');
  const { finishRecording, isLoading } = useRecorderCommands();
  const footer = (
    <>
      <Button
        icon="check"
        label={t('controls.save')}
        isLoading={isLoading}
        onPress={() => finishRecording().then(onClose)}
      />
      <ButtonRow>
        <Button variant="danger" label={t('controls.discard')} onPress={onDiscardPress} />
        <Button variant="tonal" label={t('finishSheet.cancel')} onPress={onClose} />
      </ButtonRow>
    </>
  );
  return (
    <BottomSheet
      isVisible={isVisible}
      label={getSportLabel(recording, t)}
      title={t('finishSheet.title')}
      footer={footer}
      onClose={onClose}
    >
      <RecordingSummary recording={recording} />
    </BottomSheet>
  );
}
