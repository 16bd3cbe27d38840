import { finishAnswersSchema, getMaxTypedDistanceM } from '@lapwing/shared/schemas/recording.js';
import { sumBy } from 'es-toolkit/math';
import { Fragment } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getSportLabel, SportIcon } from '../../../components/activity/SportIcon.jsx';
import { ListRow } from '../../../components/content/ListRow.jsx';
import { Button, ButtonRow } from '../../../components/controls/Button.jsx';
import { QuantityField } from '../../../components/form/QuantityField.jsx';
import { useZodForm } from '../../../components/form/useZodForm.js';
import { BottomSheet } from '../../../components/overlay/BottomSheet.jsx';
import { Notice } from '../../../components/status/Notice.jsx';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { typography } from '../../../theme/tokens.js';
import { RecordingSummary } from '../live/RecordingSummary.jsx';
import { useRecorderCommands } from '../useRecorderCommands.js';
import { EffortSlider } from './EffortSlider.jsx';
import { EquipmentTiles } from './EquipmentTiles.jsx';

const { fontSize, fontFamily } = typography.headline;

/** A leg's totals, and the questions that its measurements leave open. */
function LegFields({ control, leg, legIndex }) {
  const { t } = useTranslation('record');
  const { sport, totals } = leg;
  const typedDistanceM = useWatch({ control, name: `legs.${legIndex}.distanceM` });
  const distanceM = typedDistanceM > 0 ? typedDistanceM : totals.distanceM;
  const avgSpeedMps = typedDistanceM > 0 ? distanceM / totals.durationS : totals.avgSpeedMps;
  const shownLeg = { ...leg, totals: { ...totals, distanceM, avgSpeedMps } };
  const asksDistance =
    (leg.isIndoor || !leg.hasDistance) &&
    sport !== 'strength' &&
    (totals.distanceM === 0 || typedDistanceM !== null);
  return (
    <>
      <RecordingSummary recording={shownLeg} hasDistance={!asksDistance} />
      {asksDistance && (
        <QuantityField
          control={control}
          name={`legs.${legIndex}.distanceM`}
          quantity="distance"
          sport={sport}
          label={t('fields.distance')}
          hint={t('finishSheet.distanceHint', { context: sport })}
          textStyle={{ fontSize, fontFamily }}
        />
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
      if (distanceM <= getMaxTypedDistanceM(legs[index].sport, legs[index].totals.durationS))
        return;
      context.addIssue({
        code: 'custom',
        path: ['legs', index, 'distanceM'],
        message: 'distance_too_long',
      });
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
      {onNextSportPress && (
        <Button
          variant="tonal"
          isCompact
          icon="skip-next"
          label={t('controls.nextSport')}
          onPress={onNextSportPress}
        />
      )}
    </BottomSheet>
  );
}
