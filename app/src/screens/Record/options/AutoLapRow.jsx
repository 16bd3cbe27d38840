import { UNIT_SYSTEMS } from '@lapwing/shared/calc/units.js';
import { recordingOptionsSchema } from '@lapwing/shared/schemas/recording.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';
import { ListRow } from '../../../components/content/ListRow.jsx';
import { FormSheet } from '../../../components/form/FormSheet.jsx';
import { useZodForm } from '../../../components/form/useZodForm.js';
import { useOverlay } from '../../../components/overlay/useOverlay.js';
import {
  selectRecordSettings,
  updateRecordSettings,
} from '../../../data/record/recordSettingsSlice.js';
import { ChipsField } from '../../Workouts/ChipsField.jsx';
import { INITIAL_LENGTH_VALUES, LengthField } from '../../Workouts/LengthField.jsx';
import { useWorkoutFormat } from '../../Workouts/useWorkoutFormat.js';

const MODES = ['off', ...UNIT_SYSTEMS, 'distance', 'time'];

const autoLapFormSchema = z.preprocess(
  ({ mode, autoLapLength }) => ({
    autoLapUnitSystem: UNIT_SYSTEMS.includes(mode) ? mode : null,
    autoLapLength: mode in INITIAL_LENGTH_VALUES ? { ...autoLapLength, type: mode } : null,
  }),
  recordingOptionsSchema.pick({ autoLapUnitSystem: true, autoLapLength: true }),
);

function AutoLapSheet({ defaultValues, onClose }) {
  const { t } = useTranslation('record');
  const dispatch = useDispatch();
  const form = useZodForm(autoLapFormSchema, { defaultValues });
  const { control, setValue } = form;
  return (
    <FormSheet
      form={form}
      title={t('options.autoLap.title')}
      onSubmit={values => dispatch(updateRecordSettings(values))}
      onClose={onClose}
    >
      <ChipsField
        control={control}
        name="mode"
        label={t('options.autoLap.label')}
        values={MODES}
        getLabel={mode => t(`options.autoLap.${mode}`)}
        onChange={mode => setValue('autoLapLength.value', INITIAL_LENGTH_VALUES[mode] ?? null)}
      />
      <LengthField
        control={control}
        name="autoLapLength.value"
        type={useWatch({ control, name: 'mode' })}
      />
    </FormSheet>
  );
}

export function AutoLapRow() {
  const { t } = useTranslation('record');
  const { formatLength } = useWorkoutFormat();
  const { autoLapUnitSystem, autoLapLength } = useSelector(selectRecordSettings);
  const sheet = useOverlay();
  const mode = autoLapUnitSystem ?? autoLapLength?.type ?? 'off';
  return (
    <>
      <ListRow
        title={t('options.autoLap.title')}
        value={
          mode in INITIAL_LENGTH_VALUES ? formatLength(autoLapLength) : t(`options.autoLap.${mode}`)
        }
        onPress={sheet.open}
      />
      {sheet.isVisible && (
        <AutoLapSheet
          defaultValues={{ mode, autoLapLength: { value: autoLapLength?.value ?? null } }}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
