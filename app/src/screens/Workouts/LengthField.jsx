import { getLengthUnit, listLengthUnits } from '@lapwing/shared/workouts/lengthUnits.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/controls/SegmentedControl.jsx';
import { DurationField } from '../../components/form/DurationField.jsx';
import { Field } from '../../components/form/Field.jsx';
import { FieldRow } from '../../components/form/FieldRow.jsx';
import { NumberField } from '../../components/form/NumberField.jsx';
import { useFormatter } from '../../i18n/useFormatter.js';

/** What a length starts as when its type is chosen. */
export const INITIAL_LENGTH_VALUES = { time: 120, distance: 400 };

function DistanceField({ control, name, sport }) {
  const { t } = useTranslation('workouts');
  const { unitSystem, formatNumberInput, parseNumber } = useFormatter();
  const { value, onChange } = useController({ control, name }).field;
  const [unit, setUnit] = useState(() => getLengthUnit(value, unitSystem, sport));
  const units = listLengthUnits(unitSystem);

  // The typed number stays, so that the unit can be chosen before or after it.
  function changeUnit(unitName) {
    const nextUnit = units.find(candidate => candidate.name === unitName);
    setUnit(nextUnit);
    onChange(value && nextUnit.toStored(unit.fromStored(value)));
  }

  return (
    <FieldRow>
      <NumberField
        control={control}
        name={name}
        label={t('step.distance')}
        unit={t(`units.${unit.name}`)}
        selectTextOnFocus
        formatValue={distanceM => formatNumberInput(unit.fromStored(distanceM), 2)}
        parseText={text => unit.toStored(parseNumber(text))}
      />
      <Field label={t('step.unit')}>
        <SegmentedControl
          label={t('step.unit')}
          options={units.map(({ name: unitName }) => ({
            value: unitName,
            label: t(`units.${unitName}`),
          }))}
          value={unit.name}
          onChange={changeUnit}
        />
      </Field>
    </FieldRow>
  );
}

/** Edits the seconds or metres of a length whose `type` is 'time' or 'distance'; else null. */
export function LengthField({ type, sport, ...fieldProps }) {
  const { t } = useTranslation('workouts');
  if (type === 'time') return <DurationField {...fieldProps} label={t('step.time')} />;
  return type === 'distance' ? <DistanceField {...fieldProps} sport={sport} /> : null;
}
