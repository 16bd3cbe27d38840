import { reminderSchema } from '@lapwing/shared/equipment/equipmentSchemas.js';
import { useTranslation } from 'react-i18next';
import { DeleteRecordButton } from '../../../components/form/DeleteRecordButton.jsx';
import { FormScreen } from '../../../components/form/FormScreen.jsx';
import { NumberField } from '../../../components/form/NumberField.jsx';
import { TextField } from '../../../components/form/TextField.jsx';
import { useSubmitChange } from '../../../components/form/useSubmitChange.js';
import { useZodForm } from '../../../components/form/useZodForm.js';
import { useNotificationRequest } from './formHooks.js';
import { UsageFields } from './UsageFields.jsx';

/** Edits the route's `reminder`, or adds one to `equipmentId`. */
export function ReminderScreen({ route }) {
  const { t } = useTranslation('equipment');
  const submitChange = useSubmitChange();
  const requestNotificationPermission = useNotificationRequest();
  const { equipmentId, reminder } = route.params;
  const {
    id,
    name = '',
    intervalKm = null,
    intervalH = null,
    intervalMonths = null,
  } = reminder ?? {};
  const form = useZodForm(reminderSchema, {
    defaultValues: { name, intervalKm, intervalH, intervalMonths },
  });
  const saveCall = reminder
    ? ['equipment.updateReminder', id]
    : ['equipment.createReminder', equipmentId];
  async function saveReminder(values, changes) {
    await submitChange(t('reminders.saved'), ...saveCall, reminder ? changes : values);
    requestNotificationPermission();
  }
  return (
    <FormScreen
      form={form}
      title={t(reminder ? 'reminders.edit' : 'reminders.add')}
      onSubmit={saveReminder}
      headerAction={
        reminder && (
          <DeleteRecordButton
            form={form}
            label={t('reminders.delete')}
            onDelete={() => submitChange(t('reminders.deleted'), 'equipment.deleteReminder', id)}
          />
        )
      }
    >
      <TextField
        control={form.control}
        name="name"
        label={t('reminders.name')}
        hint={t('reminders.nameHint')}
      />
      <UsageFields
        control={form.control}
        namePrefix="interval"
        distanceLabel={t('reminders.distanceInterval')}
        timeLabel={t('reminders.timeInterval')}
      />
      <NumberField
        isInteger
        control={form.control}
        name="intervalMonths"
        label={t('reminders.monthInterval')}
        unit={t('reminders.monthUnit')}
        hint={t('reminders.intervalHint')}
      />
    </FormScreen>
  );
}
