import { moveSchema } from '@lapwing/shared/equipment/equipmentSchemas.js';
import {
  fitsLocation,
  listPartsAt,
  suggestDestination,
  suggestPlacements,
} from '@lapwing/shared/equipment/partMoves.js';
import { intersection } from 'es-toolkit/array';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/content/ListRow.jsx';
import { RadioChips } from '../../../components/controls/RadioChips.jsx';
import { DateTimeField } from '../../../components/form/DateField.jsx';
import { Field } from '../../../components/form/Field.jsx';
import { getFieldErrorText } from '../../../components/form/fieldErrors.js';
import { FormScreen } from '../../../components/form/FormScreen.jsx';
import { useSubmitChange } from '../../../components/form/useSubmitChange.js';
import { EquipmentCheckRow } from '../linking/EquipmentCheckRow.jsx';
import { useEventForm, useLocationOptions } from './formHooks.js';
import { ItemFormLoader } from './ItemFormLoader.jsx';

/** Chooses which of `parts` go to `parentId`, in the `placements` of `field`. */
function PartsField({ field, parts, parentId, ...fieldProps }) {
  if (parts.length === 0) return null;
  const setMoved = (partId, isMoved) =>
    field.onChange(
      isMoved
        ? [...field.value, { partId, parentId }]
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
  const sourceId = part.parentId;
  const sourceName = items.find(({ id }) => id === sourceId)?.name ?? t('move.shelf');
  const destinations = useLocationOptions(items, part).filter(({ value }) => value !== sourceId);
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
  const listMovableParts = parentId =>
    listPartsAt(items, sourceId).filter(other => fitsLocation(items, other, parentId));
  const sourceParts = listMovableParts(destinationId);
  const movedParts = sourceParts.filter(({ id }) =>
    field.value.some(({ partId }) => partId === id),
  );
  const isExchangeable = other =>
    movedParts.some(({ type }) => type === other.type) ||
    field.value.some(({ partId }) => partId === other.id);

  const changeDestination = parentId => {
    setDestinationId(parentId);
    field.onChange(
      suggestPlacements(items, intersection(movedParts, listMovableParts(parentId)), parentId),
    );
  };
  const moveParts = values =>
    submitChange(
      t('move.done', { count: values.placements.length }),
      'equipment.moveParts',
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
        parentId={destinationId}
        label={t('move.source', { sourceName })}
        errorText={getFieldErrorText(fieldState.error)}
      />
      <PartsField
        field={field}
        parts={listPartsAt(items, destinationId).filter(isExchangeable)}
        parentId={sourceId}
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
