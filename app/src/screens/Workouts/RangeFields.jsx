import { TARGET_METRICS } from '@lapwing/shared/workouts/workoutSchema.js';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../components/form/FieldRow.jsx';
import { QuantityField } from '../../components/form/QuantityField.jsx';
import { useWorkoutFormat } from './useWorkoutFormat.js';

/** Edits the form values `${prefix}min` and `${prefix}max`, with the smaller displayed number first. */
export function RangeFields({ control, prefix = '', metric, sport }) {
  const { t } = useTranslation('workouts');
  const { isPace } = useWorkoutFormat(sport).getMetricUnit(metric);
  const names = isPace ? ['max', 'min'] : ['min', 'max'];
  return (
    <FieldRow>
      {names.map(name => (
        <QuantityField
          key={name}
          control={control}
          name={`${prefix}${name}`}
          label={t(`step.${name}`, { context: metric })}
          quantity={TARGET_METRICS[metric].quantity}
          sport={sport}
        />
      ))}
    </FieldRow>
  );
}
