import { wheelSettingsSchema } from '@lapwing/shared/recording/sensors/wheelCalibration.js';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../../components/form/FormScreen.jsx';
import { NumberField } from '../../../components/form/NumberField.jsx';
import { SwitchField } from '../../../components/form/SwitchField.jsx';
import { useZodForm } from '../../../components/form/useZodForm.js';
import { useServiceCall } from '../../../data/api.js';

export function WheelSizeScreen({ navigation, route }) {
  const { t } = useTranslation('sensors');
  const { sensorId, wheel } = route.params;
  const callService = useServiceCall();
  const form = useZodForm(wheelSettingsSchema, { defaultValues: wheel });

  async function saveWheel(settings) {
    await callService('sensors.setWheel', { sensorId, ...settings });
    navigation.goBack();
  }

  return (
    <FormScreen form={form} title={t('wheel.title')} onSubmit={saveWheel}>
      <NumberField
        isInteger
        control={form.control}
        name="circumferenceMm"
        label={t('wheel.circumference')}
        unit={t('wheel.unit')}
        hint={t('wheel.hint')}
      />
      <SwitchField
        control={form.control}
        name="isAutomatic"
        label={t('wheel.automatic')}
        caption={t('wheel.automaticCaption')}
      />
    </FormScreen>
  );
}
