import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/content/Text.jsx';
import { Button, ButtonRow } from '../../../components/controls/Button.jsx';
import { useOverlay } from '../../../components/overlay/useOverlay.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { useRecorderCommands } from '../useRecorderCommands.js';
import { DiscardDialog } from './DiscardDialog.jsx';
import { LiveMap } from './LiveMap.jsx';
import { RecordingFrame } from './RecordingFrame.jsx';
import { RecordingSummary } from './RecordingSummary.jsx';

/** Offers to resume, save or discard a `recording` whose process was terminated. */
export function RecoveryView({ recording, writeErrorCode }) {
  const { t } = useTranslation('record');
  const { formatDate } = useFormatter();
  const { resumeRecording, finishRecording, isLoading } = useRecorderCommands();
  const discardDialog = useOverlay();
  const startTime = formatDate(recording.startTimeMs, { style: 'weekdayDateTime' });
  const footer = (
    <>
      <Button
        icon="play"
        label={t('controls.resume')}
        isDisabled={isLoading}
        onPress={resumeRecording}
      />
      <ButtonRow>
        <Button
          variant="danger"
          label={t('controls.discard')}
          isDisabled={isLoading}
          onPress={discardDialog.open}
        />
        <Button
          variant="tonal"
          label={t('actions.save')}
          isDisabled={isLoading}
          onPress={finishRecording}
        />
      </ButtonRow>
    </>
  );
  return (
    <RecordingFrame recording={recording} writeErrorCode={writeErrorCode} footer={footer}>
      <Text role="heading" variant="headline">
        {t('recovery.title')}
      </Text>
      <Text color="textSecondary">
        {t(recording.usesLocation ? 'recovery.message' : 'recovery.timeOnlyMessage', { startTime })}
      </Text>
      <RecordingSummary recording={recording} />
      {recording.routePointCount > 0 && <LiveMap recording={recording} />}
      <DiscardDialog isVisible={discardDialog.isVisible} onClose={discardDialog.close} />
    </RecordingFrame>
  );
}
