import { moveSchema } from '@lapwing/shared/equipment/equipmentSchemas.js';
import {
  listPartsAt,
  suggestDestination,
  suggestPlacements,
} from '@lapwing/shared/equipment/partMoves.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/content/ListRow.jsx';
import { RadioChips } from '../../../components/controls/RadioChips.jsx';
import { DateTimeField } from '../../../components/form/DateField.jsx';
import { Field } from '../../../components/form/Field.jsx';
import { getFieldErrorText } from '../../../components/form/fieldErrors.js';
import { FormScreen } from '../../../components/form/FormScreen.jsx';
import { EquipmentCheckRow } from '../linking/EquipmentCheckRow.jsx';
import { ItemFormLoader } from './ItemFormLoader.jsx';
import { useEventForm } from './useEventForm.js';
import { useLocationOptions } from './useLocationOptions.js';
import { useSubmitChange } from './useSubmitChange.js';

/** Chooses which of `parts` go to `bikeId`, in the `placements` of `field`. */
function PartsField({ field, parts, bikeId, ...fieldProps }) {
  if (parts.length === 0) return null;
  const setMoved = (partId, isMoved) =>
    field.onChange(
      isMoved
        ? [...field.value, { partId, bikeId }]
        : field.value.filter(placement => placement.partId !== partId),
    );
  return (
    <Field {...fieldProps}>
      <ListCard>
        {parts.map(part => (
          <EquipmentCheckRow
            key={part.id}
            item={part}
            isChecked={field.value.some(({ partId }) => partId === part.id)}
            onChange={isChecked => setMoved(part.id, isChecked)}
          />
        ))}
      </ListCard>
    </Field>
  );
}

function MoveForm({ items, part }) {
  const { t } = useTranslation('equipment');
  const submitChange = useSubmitChange();
  const sourceId = part.bikeId;
  const sourceName = items.find(({ id }) => id === sourceId)?.name ?? t('move.shelf');
  const destinations = useLocationOptions(items).filter(({ value }) => value !== sourceId);
  const [destinationId, setDestinationId] = useState(() =>
    suggestDestination(
      items,
      part,
      destinations.map(({ value }) => value),
    ),
  );
  const { form, toRequest } = useEventForm(moveSchema, {
    placements: suggestPlacements(items, [part], destinationId),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'placements' });
  const sourceParts = listPartsAt(items, sourceId);
  const movedParts = sourceParts.filter(({ id }) =>
    field.value.some(({ partId }) => partId === id),
  );
  const isExchangeable = other =>
    movedParts.some(({ type }) => type === other.type) ||
    field.value.some(({ partId }) => partId === other.id);

  const changeDestination = bikeId => {
    setDestinationId(bikeId);
    field.onChange(suggestPlacements(items, movedParts, bikeId));
  };
  const moveParts = values =>
    submitChange(
      t('move.done', { count: values.placements.length }),
      'moveParts',
      toRequest(values),
    );

  return (
    <FormScreen
      form={form}
      title={t('move.title')}
      submitLabel={t('move.submit', { count: field.value.length })}
      onSubmit={moveParts}
    >
      <Field label={t('move.destination')}>
        <RadioChips options={destinations} value={destinationId} onChange={changeDestination} />
      </Field>
      <DateTimeField control={form.control} name="timeMs" label={t('event.time')} />
      <PartsField
        field={field}
        parts={sourceParts}
        bikeId={destinationId}
        label={t('move.source', { sourceName })}
        errorText={getFieldErrorText(fieldState.error)}
      />
      <PartsField
        field={field}
        parts={listPartsAt(items, destinationId).filter(isExchangeable)}
        bikeId={sourceId}
        label={t('move.exchange', { sourceName })}
      />
    </FormScreen>
  );
}

export function MoveScreen({ route }) {
  const { t } = useTranslation('equipment');
  return (
    <ItemFormLoader title={t('move.title')} equipmentId={route.params.equipmentId}>
      {(items, part) => <MoveForm items={items} part={part} />}
    </ItemFormLoader>
  );
}
