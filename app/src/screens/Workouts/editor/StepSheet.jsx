import { ZONE_COUNT, ZONE_METRICS } from '@lapwing/shared/constants/training.js';
import { STEP_KINDS, stepSchema, TARGET_METRICS } from '@lapwing/shared/workouts/workoutSchema.js';
import { compact } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { findKey, pick } from 'es-toolkit/object';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../../components/controls/Button.jsx';
import { FieldRow } from '../../../components/form/FieldRow.jsx';
import { FormSheet } from '../../../components/form/FormSheet.jsx';
import { NumberField } from '../../../components/form/NumberField.jsx';
import { TextField } from '../../../components/form/TextField.jsx';
import { useZodForm } from '../../../components/form/useZodForm.js';
import { getMetricName } from '../../../i18n/workoutText.js';
import { ChipsField } from '../ChipsField.jsx';
import { INITIAL_LENGTH_VALUES, LengthField } from '../LengthField.jsx';
import { RangeFields } from '../RangeFields.jsx';

const FIELD_NAMES_BY_BASIS = {
  range: ['min', 'max'],
  zone: ['zone'],
  percent: ['minPercent', 'maxPercent'],
};
const INITIAL_ZONE = 2;

// The form keeps every field, and only those of the chosen ending and basis become the step.
const toFormValues = ({ length, target, ...fields }) => ({
  ...fields,
  length: length ?? { type: 'lap', value: null },
  target: { metric: 'none', ...target, zone: target?.zone ?? INITIAL_ZONE },
  basis: findKey(FIELD_NAMES_BY_BASIS, ([name]) => target?.[name] != null) ?? 'range',
});

const stepFormSchema = z.preprocess(({ length, target, basis, ...fields }, context) => {
  const fieldNames = target.metric === 'none' ? [] : FIELD_NAMES_BY_BASIS[basis];
  for (const name of fieldNames.filter(fieldName => target[fieldName] == null)) {
    context.addIssue({ code: 'custom', path: ['target', name], message: 'required' });
  }
  return {
    ...fields,
    length: length.type === 'lap' ? null : length,
    target: fieldNames.length > 0 ? pick(target, ['metric', ...fieldNames]) : null,
  };
}, stepSchema);

const listBases = metric =>
  compact([
    'range',
    ZONE_METRICS.includes(metric) && 'zone',
    TARGET_METRICS[metric].referenceName && 'percent',
  ]);

function TargetValueFields({ control, metric, sport }) {
  const { t } = useTranslation('workouts');
  const basis = useWatch({ control, name: 'basis' });
  const bases = listBases(metric);
  return (
    <>
      {bases.length > 1 && (
        <ChipsField
          control={control}
          name="basis"
          label={t('step.basis')}
          values={bases}
          getLabel={value => t(`step.bases.${value}`, { context: metric })}
        />
      )}
      {basis === 'range' && (
        <RangeFields control={control} prefix="target." metric={metric} sport={sport} />
      )}
      {basis === 'zone' && (
        <ChipsField
          control={control}
          name="target.zone"
          label={t('step.zone')}
          values={range(1, ZONE_COUNT + 1)}
          getLabel={zone => `${zone} · ${t(`zoneNames.${zone - 1}`)}`}
        />
      )}
      {basis === 'percent' && (
        <FieldRow>
          {FIELD_NAMES_BY_BASIS.range.map(name => (
            <NumberField
              key={name}
              control={control}
              name={`target.${name}Percent`}
              label={t(`step.${name}`)}
              unit={t('units.percent')}
            />
          ))}
        </FieldRow>
      )}
    </>
  );
}

/** Edits one step. Without `onRemove`, the step is a new one. */
export function StepSheet({ step, sport, onSubmit, onRemove, onClose }) {
  const { t } = useTranslation('workouts');
  const form = useZodForm(stepFormSchema, { defaultValues: toFormValues(step) });
  const { control, setValue } = form;
  const [lengthType, metric] = useWatch({ control, name: ['length.type', 'target.metric'] });

  function resetTargetValues() {
    setValue('basis', 'range');
    for (const name of FIELD_NAMES_BY_BASIS.range) setValue(`target.${name}`, null);
  }

  function handleRemove() {
    onRemove();
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={t('step.title')}
      secondaryAction={
        onRemove && <Button variant="danger" label={t('editor.remove')} onPress={handleRemove} />
      }
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <ChipsField
        control={control}
        name="kind"
        label={t('step.kind')}
        values={STEP_KINDS}
        getLabel={kind => t(`kinds.${kind}`)}
      />
      <ChipsField
        control={control}
        name="length.type"
        label={t('step.ending')}
        values={['time', 'distance', 'lap']}
        getLabel={type => t(`step.endings.${type}`)}
        onChange={type => setValue('length.value', INITIAL_LENGTH_VALUES[type] ?? null)}
      />
      <LengthField control={control} name="length.value" type={lengthType} sport={sport} />
      <ChipsField
        control={control}
        name="target.metric"
        label={t('step.target')}
        values={['none', ...Object.keys(TARGET_METRICS)]}
        getLabel={value => (value === 'none' ? t('step.noTarget') : getMetricName(value, sport))}
        onChange={resetTargetValues}
      />
      {metric !== 'none' && <TargetValueFields control={control} metric={metric} sport={sport} />}
      <TextField control={control} name="name" label={t('step.name')} />
    </FormSheet>
  );
}
