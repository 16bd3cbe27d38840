import { finishAnswersSchema } from '@lapwing/shared/schemas/recording.js';
import { sumBy } from 'es-toolkit/math';
import { Fragment } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SportIcon } from '../../../components/activity/SportIcon.jsx';
import { ListRow } from '../../../components/content/ListRow.jsx';
import { Button, ButtonRow } from '../../../components/controls/Button.jsx';
import { useZodForm } from '../../../components/form/useZodForm.js';
import { BottomSheet } from '../../../components/overlay/BottomSheet.jsx';
import { Notice } from '../../../components/status/Notice.jsx';
import { getSportLabel } from '../../../i18n/getSportLabel.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { RecordingSummary } from '../live/RecordingSummary.jsx';
import { useRecorderCommands } from '../useRecorderCommands.js';
import { canTypeDistance, checkTypedDistance, DistanceField } from './DistanceField.jsx';
import { EffortSlider } from './EffortSlider.jsx';
import { EquipmentTiles } from './EquipmentTiles.jsx';

/** A leg's totals, and the questions that its measurements leave open. */
function LegFields({ control, leg, legIndex }) {
  const { sport, totals } = leg;
  const typedDistanceM = useWatch({ control, name: `legs.${legIndex}.distanceM` });
  const distanceM = typedDistanceM > 0 ? typedDistanceM : totals.distanceM;
  const avgSpeedMps = typedDistanceM > 0 ? distanceM / totals.durationS : totals.avgSpeedMps;
  const shownLeg = { ...leg, totals: { ...totals, distanceM, avgSpeedMps } };
  const asksDistance = canTypeDistance(leg) && (totals.distanceM === 0 || typedDistanceM !== null);
  return (
    <>
      <RecordingSummary recording={shownLeg} hasDistance={!asksDistance} />
      {asksDistance && (
        <DistanceField control={control} name={`legs.${legIndex}.distanceM`} sport={sport} />
      )}
      <EquipmentTiles control={control} name={`legs.${legIndex}.equipmentIds`} leg={shownLeg} />
    </>
  );
}

/**
 * Guards against an accidental Finish, and asks for what is missing. The recording goes on behind it,
 * and "Keep going" lies where Finish was, so a second stray tap changes nothing either.
 */
export function FinishSheet({ recording, onNextSportPress, onDiscardPress, onClose }) {
  const { t } = useTranslation('record');
  const { formatDate } = useFormatter();
  const { finishRecording, isLoading } = useRecorderCommands();
  const legs = [...recording.earlierLegs, recording];
  const isMultisport = legs.length > 1;
  const isEmpty = sumBy(legs, ({ totals }) => totals.durationS) === 0;
  const schema = finishAnswersSchema.superRefine((answers, context) =>
    answers.legs.forEach(({ distanceM }, index) => {
      const { sport, totals } = legs[index];
      checkTypedDistance({ ...totals, sport, distanceM }, context, ['legs', index, 'distanceM']);
    }),
  );
  const { control, handleSubmit } = useZodForm(schema, {
    defaultValues: {
      rpe: null,
      legs: legs.map(({ equipmentIds }) => ({ distanceM: null, equipmentIds })),
    },
  });

  const startTimeMs = recording.startTimeMs - 1000 * recording.legStartS;
  const startTime = formatDate(startTimeMs, { style: 'weekdayDateTime' });
  const nextSportButton = onNextSportPress && (
    <Button
      variant="tonal"
      isCompact
      icon="skip-next"
      label={t('controls.nextSport')}
      onPress={onNextSportPress}
    />
  );
  const footer = (
    <>
      <Button
        icon="check"
        label={t('controls.save')}
        isLoading={isLoading}
        isDisabled={isEmpty}
        onPress={() => handleSubmit(finishRecording)()}
      />
      <ButtonRow>
        <Button variant="danger" label={t('controls.discard')} onPress={onDiscardPress} />
        <Button variant="tonal" label={t('finishSheet.cancel')} onPress={onClose} />
      </ButtonRow>
    </>
  );
  return (
    <BottomSheet
      isVisible
      headerLeading={
        <SportIcon sport={recording.sport} subSport={recording.subSport} hasTile size={44} />
      }
      label={startTime}
      title={t('finishSheet.title', { context: isMultisport ? '' : recording.sport })}
      footer={footer}
      onClose={onClose}
    >
      {isEmpty && <Notice tone="warning" message={t('errors.empty_recording')} />}
      {isMultisport && nextSportButton}
      {legs.map((leg, legIndex) => (
        <Fragment key={legIndex}>
          {isMultisport && (
            <ListRow
              leading={<SportIcon sport={leg.sport} subSport={leg.subSport} />}
              title={getSportLabel(leg, t)}
            />
          )}
          <LegFields control={control} leg={leg} legIndex={legIndex} />
        </Fragment>
      ))}
      <EffortSlider control={control} />
      {!isMultisport && nextSportButton}
    </BottomSheet>
  );
}
