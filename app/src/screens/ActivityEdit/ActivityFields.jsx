import { isPoolSwim } from '@lapwing/shared/constants/sports.js';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SportPicker } from '../../components/activity/SportPicker.jsx';
import { TagInput } from '../../components/activity/TagInput.jsx';
import { Chip, ChipRow } from '../../components/controls/Chip.jsx';
import { DateTimeField } from '../../components/form/DateField.jsx';
import { DurationField } from '../../components/form/DurationField.jsx';
import { Field } from '../../components/form/Field.jsx';
import { getFieldErrorText } from '../../components/form/fieldErrors.js';
import { FieldRow } from '../../components/form/FieldRow.jsx';
import { QuantityField } from '../../components/form/QuantityField.jsx';
import { SwitchField } from '../../components/form/SwitchField.jsx';
import { TextField } from '../../components/form/TextField.jsx';
import { EquipmentField } from '../Equipment/linking/EquipmentField.jsx';
import { RaceFields } from './RaceFields.jsx';

/** The rating of perceived effort, 1 to 10. Pressing the chosen rating again removes it. */
function EffortField({ control }) {
  const { t } = useTranslation('list');
  const { value, onChange } = useController({ control, name: 'rpe' }).field;
  const effortNames = t('edit.effortNames', { returnObjects: true });
  return (
    <Field label={t('edit.effort')} hint={effortNames[value - 1] ?? t('edit.effortHint')}>
      <ChipRow>
        {effortNames.map((name, index) => {
          const rpe = index + 1;
          return (
            <Chip
              key={rpe}
              role="radio"
              label={rpe}
              aria-label={`${rpe}, ${name}`}
              isSelected={rpe === value}
              onPress={() => onChange(rpe === value ? null : rpe)}
              style={styles.rating}
            />
          );
        })}
      </ChipRow>
    </Field>
  );
}

export function TitleAndSportFields({ control, isSportGuessed = false }) {
  const { t } = useTranslation('list');
  const { field: sportField, fieldState } = useController({ control, name: 'sport' });
  const { field: subSportField } = useController({ control, name: 'subSport' });
  const { field: sportNameField } = useController({ control, name: 'customSportName' });
  const changeSport = ({ sport, subSport, customSportName }) => {
    sportField.onChange(sport);
    subSportField.onChange(subSport);
    sportNameField.onChange(customSportName);
  };
  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t('fields.title')}
        placeholder={t('edit.titlePlaceholder')}
      />
      <Field
        label={t('fields.sport')}
        hint={isSportGuessed && !fieldState.isDirty && t('guessedSport.hint')}
      >
        <SportPicker
          sport={sportField.value}
          subSport={subSportField.value}
          customSportName={sportNameField.value}
          onChange={changeSport}
        />
      </Field>
    </>
  );
}

/** When, how long, how far and where. With `isEntry`, also the other totals of a manual entry. */
export function MeasuredFields({ control, utcOffsetS, maxDate, distanceHint, isEntry }) {
  const { t } = useTranslation('list');
  const [sport, subSport] = useWatch({ control, name: ['sport', 'subSport'] });
  return (
    <>
      <DateTimeField
        control={control}
        name="startTimeMs"
        label={t('edit.start')}
        utcOffsetS={utcOffsetS}
        maxDate={maxDate}
      />
      <DurationField
        control={control}
        name="durationS"
        label={t('fields.durationS')}
        hint={!isEntry && t('edit.durationHint')}
      />
      <QuantityField
        control={control}
        name="distanceM"
        quantity="distance"
        sport={sport}
        label={t('fields.distanceM')}
        hint={distanceHint}
      />
      <FieldRow>
        <QuantityField
          control={control}
          name="ascentM"
          quantity="elevation"
          label={t('fields.ascentM')}
        />
        {isEntry && (
          <QuantityField
            control={control}
            name="avgHr"
            quantity="heartRate"
            isInteger
            label={t('fields.avgHr')}
          />
        )}
      </FieldRow>
      <TextField
        control={control}
        name="place"
        label={t('fields.place')}
        placeholder={t('edit.placePlaceholder')}
      />
      {!isPoolSwim({ subSport }) && (
        <SwitchField control={control} name="isIndoor" label={t('indoor.true')} />
      )}
    </>
  );
}

/** `activity` is the stored one, if the form edits one. */
export function DescriptionFields({ control, activity }) {
  const { t } = useTranslation('list');
  const { field, fieldState } = useController({ control, name: 'tags' });
  return (
    <>
      <TextField control={control} name="notes" label={t('edit.notes')} multiline />
      <TagInput
        label={t('edit.tags')}
        tags={field.value}
        onChange={field.onChange}
        errorText={getFieldErrorText(fieldState.error)}
      />
      <EquipmentField control={control} name="equipmentIds" activity={activity} />
      <EffortField control={control} />
      <RaceFields control={control} />
    </>
  );
}

const styles = StyleSheet.create({ rating: { flexBasis: '17%', flexGrow: 1 } });
