import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow } from '../../components/controls/Chip.jsx';
import { Field } from '../../components/form/Field.jsx';

/** The rating of perceived effort, 1 to 10. Pressing the chosen rating again removes it. */
export function EffortField({ control }) {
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

const styles = StyleSheet.create({ rating: { flexBasis: '17%', flexGrow: 1 } });
