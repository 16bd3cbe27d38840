import { findElapsedS } from '@lapwing/shared/track/pauses.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { z } from 'zod';
import { Card } from '../../../components/content/Card.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { Button, ButtonRow } from '../../../components/controls/Button.jsx';
import { DurationField } from '../../../components/form/DurationField.jsx';
import { useZodForm } from '../../../components/form/useZodForm.js';
import { useOverlay } from '../../../components/overlay/useOverlay.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { canTypeDistance, checkTypedDistance, DistanceField } from '../finish/DistanceField.jsx';
import { useRecorderCommands } from '../useRecorderCommands.js';
import { DiscardDialog } from './DiscardDialog.jsx';
import { LegList } from './LegList.jsx';
import { LiveMap } from './LiveMap.jsx';
import { RecordingFrame } from './RecordingFrame.jsx';
import { RecordingSummary } from './RecordingSummary.jsx';

function buildAnswersSchema({ sport, openEnd }) {
  if (!openEnd) return z.object({});
  return z
    .object({
      durationS: z.number().min(1).max(openEnd.maxDurationS),
      distanceM: z.number().nonnegative().nullable(),
    })
    .superRefine((answers, context) =>
      checkTypedDistance({ ...answers, sport }, context, ['distanceM']),
    );
}

/** Asks when a time-only recording ended and how far it went, which only the user knows. */
function EndQuestion({ control, recording }) {
  const { sport, startTimeMs, openEnd, totals } = recording;
  const { t } = useTranslation('record');
  const { formatDate } = useFormatter();
  const durationS = useWatch({ control, name: 'durationS' });
  const formatEndTime = timerS =>
    formatDate(startTimeMs + 1000 * findElapsedS(openEnd.pauses, timerS), {
      style: 'weekdayDateTime',
    });
  const isValid = durationS > 0 && durationS <= openEnd.maxDurationS;
  return (
    <>
      <Text role="heading" aria-level={2} variant="subtitle">
        {t('recovery.question')}
      </Text>
      <Text variant="small" color="textSecondary">
        {t('recovery.lastSeen', { time: formatEndTime(openEnd.lastSeenDurationS) })}
      </Text>
      <DurationField
        control={control}
        name="durationS"
        label={t('recovery.duration')}
        hint={isValid && t('recovery.endTime', { time: formatEndTime(durationS) })}
      />
      {canTypeDistance(recording) && totals.distanceM === 0 && (
        <DistanceField control={control} name="distanceM" sport={sport} />
      )}
    </>
  );
}

/** Offers to resume, save or discard a `recording` whose process was terminated. */
export function RecoveryView({ recording, writeErrorCode }) {
  const { t } = useTranslation('record');
  const { formatDate } = useFormatter();
  const { resumeRecording, finishRecording, isLoading } = useRecorderCommands();
  const discardDialog = useOverlay();
  const { openEnd, totals, earlierLegs } = recording;
  const { control, handleSubmit } = useZodForm(buildAnswersSchema(recording), {
    defaultValues: { durationS: totals.durationS, distanceM: null },
  });
  const saveRecording = ({ durationS, distanceM }) =>
    finishRecording({ durationS, legs: [...earlierLegs.map(() => ({})), { distanceM }] });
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
          onPress={() => handleSubmit(saveRecording)()}
        />
      </ButtonRow>
    </>
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <RecordingFrame recording={recording} writeErrorCode={writeErrorCode} footer={footer}>
        <Text role="heading" variant="headline">
          {t('recovery.title')}
        </Text>
        <Text color="textSecondary">
          {t(openEnd ? 'recovery.timeOnlyMessage' : 'recovery.message', { startTime })}
        </Text>
        {earlierLegs.length > 0 && <LegList legs={earlierLegs} />}
        <Card>
          {openEnd ? (
            <EndQuestion control={control} recording={recording} />
          ) : (
            <RecordingSummary recording={recording} />
          )}
        </Card>
        {recording.routePointCount > 0 && <LiveMap recording={recording} />}
        <DiscardDialog isVisible={discardDialog.isVisible} onClose={discardDialog.close} />
      </RecordingFrame>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
