import { timeMsSchema } from '@lapwing/shared/schemas/fields.js';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ListCard, ListRow } from '../../../components/content/ListRow.jsx';
import { DateTimeField } from '../../../components/form/DateField.jsx';
import { DeleteRecordButton } from '../../../components/form/DeleteRecordButton.jsx';
import { FormScreen } from '../../../components/form/FormScreen.jsx';
import { useSubmitChange } from '../../../components/form/useSubmitChange.js';
import { useZodForm } from '../../../components/form/useZodForm.js';
import { EVENT_ICONS } from '../detail/HistorySection.jsx';

const eventSchema = z.object({ timeMs: timeMsSchema });

function getEventMethods({ moveId, serviceEntryId }, equipmentId) {
  if (moveId)
    return {
      id: moveId,
      setTimeMethod: 'equipment.setMoveTime',
      deleteMethod: 'equipment.deleteMove',
    };
  if (serviceEntryId)
    return {
      id: serviceEntryId,
      setTimeMethod: 'equipment.setServiceTime',
      deleteMethod: 'equipment.deleteServiceEntry',
    };
  return { id: equipmentId, setTimeMethod: 'equipment.retireEquipment' };
}

/** Corrects the time of a move, a service or a retirement from an item's history. */
export function EventScreen({ route }) {
  const { t } = useTranslation('equipment');
  const submitChange = useSubmitChange();
  const { equipmentId, itemName, event } = route.params;
  const { id, setTimeMethod, deleteMethod } = getEventMethods(event, equipmentId);
  const form = useZodForm(eventSchema, { defaultValues: { timeMs: event.timeMs } });
  return (
    <FormScreen
      form={form}
      title={t('event.title')}
      onSubmit={({ timeMs }) => submitChange(t('event.saved'), setTimeMethod, id, timeMs)}
      headerAction={
        deleteMethod && (
          <DeleteRecordButton
            form={form}
            label={t('event.delete')}
            onDelete={() => submitChange(t('event.deleted'), deleteMethod, id)}
          />
        )
      }
    >
      <ListCard>
        <ListRow
          icon={EVENT_ICONS[event.kind]}
          title={t(`history.${event.kind}`, { name: event.name })}
          caption={itemName}
        />
      </ListCard>
      <DateTimeField
        control={form.control}
        name="timeMs"
        label={t('event.time')}
        hint={t(event.moveId ? 'event.moveHint' : 'event.hint')}
      />
    </FormScreen>
  );
}
