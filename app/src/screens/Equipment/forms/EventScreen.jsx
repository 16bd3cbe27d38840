import { timeMsSchema } from '@lapwing/shared/schemas/fields.js';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ListCard, ListRow } from '../../../components/content/ListRow.jsx';
import { DateTimeField } from '../../../components/form/DateField.jsx';
import { FormScreen } from '../../../components/form/FormScreen.jsx';
import { useZodForm } from '../../../components/form/useZodForm.js';
import { EVENT_ICONS } from '../detail/HistoryRows.jsx';
import { DeleteRecordButton } from './DeleteRecordButton.jsx';
import { useSubmitChange } from './useSubmitChange.js';

const eventSchema = z.object({ timeMs: timeMsSchema });

function getEventMethods({ moveId, serviceEntryId }, equipmentId) {
  if (moveId) return { id: moveId, setTime: 'setMoveTime', remove: 'deleteMove' };
  if (serviceEntryId)
    return { id: serviceEntryId, setTime: 'setServiceTime', remove: 'deleteServiceEntry' };
  return { id: equipmentId, setTime: 'retireEquipment' };
}

/** Corrects the time of a move, a service or a retirement from an item's history. */
export function EventScreen({ route }) {
  const { t } = useTranslation('equipment');
  const submitChange = useSubmitChange();
  const { equipmentId, itemName, event } = route.params;
  const { id, setTime, remove } = getEventMethods(event, equipmentId);
  const form = useZodForm(eventSchema, { defaultValues: { timeMs: event.timeMs } });
  return (
    <FormScreen
      form={form}
      title={t('event.title')}
      onSubmit={({ timeMs }) => submitChange(t('event.saved'), setTime, id, timeMs)}
      headerAction={
        remove && (
          <DeleteRecordButton
            form={form}
            label={t('event.delete')}
            onDelete={() => submitChange(t('event.deleted'), remove, id)}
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
