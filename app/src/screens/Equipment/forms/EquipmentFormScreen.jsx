import {
  getInitialItemFields,
  itemInputSchema,
  newItemSchema,
  pickItemFields,
} from '@lapwing/shared/equipment/equipmentSchemas.js';
import {
  EQUIPMENT_TYPES,
  listSuggestedLimitsKm,
} from '@lapwing/shared/equipment/equipmentTypes.js';
import { findCounterpart } from '@lapwing/shared/equipment/partMoves.js';
import { suggestItemFields } from '@lapwing/shared/equipment/suggestItemFields.js';
import { WARNING_FRACTION } from '@lapwing/shared/equipment/wear.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSportOptions } from '../../../components/activity/SportIcon.jsx';
import { Card } from '../../../components/content/Card.jsx';
import { Footnote } from '../../../components/content/Footnote.jsx';
import { ListCard } from '../../../components/content/ListRow.jsx';
import { OptionTileGroup } from '../../../components/controls/OptionTile.jsx';
import { RadioChips } from '../../../components/controls/RadioChips.jsx';
import { ChoiceField } from '../../../components/form/ChoiceField.jsx';
import { DateField } from '../../../components/form/DateField.jsx';
import { Field } from '../../../components/form/Field.jsx';
import { FieldRow } from '../../../components/form/FieldRow.jsx';
import { FormScreen } from '../../../components/form/FormScreen.jsx';
import { SwitchField } from '../../../components/form/SwitchField.jsx';
import { TextField } from '../../../components/form/TextField.jsx';
import { useZodForm } from '../../../components/form/useZodForm.js';
import { useServiceCall } from '../../../data/api.js';
import { getDeviceDate } from '../../../i18n/deviceTime.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { TYPE_ICONS } from '../EquipmentIcon.jsx';
import { useWearText } from '../equipmentTexts.js';
import { DefaultsField } from './DefaultsField.jsx';
import { useLocationOptions, useNotificationRequest } from './formHooks.js';
import { ItemFormLoader } from './ItemFormLoader.jsx';
import { PriceField } from './PriceField.jsx';
import { UsageFields } from './UsageFields.jsx';
import { useWheelsetParts } from './useWheelsetParts.jsx';

const FIELD_NAMES_BY_ERROR_CODE = {
  equipment_start_after_retirement: 'startDate',
  equipment_start_after_service: 'startDate',
};
const TILE_TYPES = ['shoe', 'bike', 'chain', 'tyre'];
const CHIP_TYPES = EQUIPMENT_TYPES.filter(type => !TILE_TYPES.includes(type));

/** The common types as tiles. The last tile reveals the rest. */
function TypeField({ control, onChange }) {
  const { t } = useTranslation('equipment');
  const { field } = useController({ control, name: 'type' });
  const showsChips = CHIP_TYPES.includes(field.value);
  const changeType = type => {
    field.onChange(type);
    onChange?.(type);
  };
  const toOption = type => ({ value: type, label: t(`types.${type}`), icon: TYPE_ICONS[type] });
  return (
    <Field label={t('form.type')}>
      <OptionTileGroup
        label={t('form.type')}
        options={[
          ...TILE_TYPES.map(toOption),
          { value: 'other', label: t('form.moreTypes'), icon: 'dots-horizontal' },
        ]}
        value={showsChips ? 'other' : field.value}
        onChange={changeType}
      />
      {showsChips && (
        <RadioChips options={CHIP_TYPES.map(toOption)} value={field.value} onChange={changeType} />
      )}
    </Field>
  );
}

function LimitCard({ form: { control, setValue } }) {
  const { t } = useTranslation('equipment');
  const { unitSystem } = useFormatter();
  const { formatAmount } = useWearText();
  const [type, limitKm, limitH] = useWatch({ control, name: ['type', 'limitKm', 'limitH'] });
  const suggestionsKm = listSuggestedLimitsKm(type, unitSystem);
  const amounts = Object.entries({ distance: limitKm, time: limitH })
    .filter(([, limit]) => limit > 0)
    .map(([measure, limit]) => formatAmount(measure, limit * WARNING_FRACTION))
    .join(t('reminders.intervalSeparator'));
  return (
    <Card>
      <UsageFields
        control={control}
        namePrefix="limit"
        distanceLabel={t('form.distanceLimit')}
        timeLabel={t('form.timeLimit')}
      />
      {suggestionsKm.length > 0 && (
        <RadioChips
          options={suggestionsKm.map(value => ({ value, label: formatAmount('distance', value) }))}
          value={limitKm}
          onChange={value =>
            setValue('limitKm', value, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
      <Footnote
        icon="bell-outline"
        message={t(amounts ? 'form.warningHint' : 'form.noLimitHint', { amounts })}
      />
    </Card>
  );
}

/**
 * The form of `item`, or of a new one of `type`. For a new one, `applySuggestions({type, sport?})`
 * updates the fields that still hold the previous suggestion.
 */
function useItemForm({ items, item, type = 'shoe', parentId = null, isSpare = false }) {
  const { unitSystem } = useFormatter();
  const suggestFields = choice => ({
    ...suggestItemFields(items, { parentId, unitSystem, today: getDeviceDate(), ...choice }),
    ...(isSpare && { parentId: null }),
  });
  const [suggestion, setSuggestion] = useState(() => suggestFields({ type }));
  const [defaultValues] = useState(() =>
    item
      ? { ...pickItemFields(item), defaultFor: item.defaultFor }
      : { name: '', ...getInitialItemFields(type, getDeviceDate()), ...suggestion },
  );
  const form = useZodForm(item ? itemInputSchema : newItemSchema, { defaultValues });

  function applySuggestions(choice) {
    if (item) return;
    const nextSuggestion = suggestFields(choice);
    for (const [name, value] of Object.entries(nextSuggestion)) {
      const isUnedited = JSON.stringify(form.getValues(name)) === JSON.stringify(suggestion[name]);
      if (isUnedited) form.setValue(name, value);
    }
    setSuggestion(nextSuggestion);
  }

  return { form, applySuggestions };
}

function ItemForm({ title, items, item, preset }) {
  const { t } = useTranslation('equipment');
  const navigation = useNavigation();
  const callService = useServiceCall();
  const sportOptions = useSportOptions();
  const { form, applySuggestions } = useItemForm({ items, item, ...preset });
  const { control } = form;
  const [type, chosenParentId, defaultFor] = useWatch({
    control,
    name: ['type', 'parentId', 'defaultFor'],
  });
  const locationOptions = useLocationOptions(items, { type });
  const chosenOption = locationOptions.find(({ value }) => value === chosenParentId);
  const parentId = item?.parentId ?? chosenOption?.value ?? null;
  const canBeMounted = locationOptions.length > 1;
  const displacedPart = parentId && findCounterpart(items, { type }, parentId);
  const wheelsetParts = useWheelsetParts(items, parentId);
  const isNewWheelset = !item && type === 'wheelset';

  const requestNotificationPermission = useNotificationRequest();

  async function updateItem(values, changes) {
    await callService('equipment.updateEquipment', item.id, changes);
    // An imported item was never added through this form, and has no limit until it is edited.
    if (item.wear === null && (values.limitKm || values.limitH)) requestNotificationPermission();
    navigation.goBack();
  }

  async function createItem(values) {
    const input = { ...values, parentId, ...(isNewWheelset && wheelsetParts.values) };
    const { id } = await callService('equipment.createEquipment', input);
    requestNotificationPermission();
    const offersLinking = !canBeMounted || values.sport !== 'ride';
    if (parentId || preset.isSpare) navigation.goBack();
    else navigation.replace('EquipmentDetail', { equipmentId: id, offersLinking });
  }

  return (
    <FormScreen
      form={form}
      title={title}
      submitLabel={item ? undefined : title}
      fieldNamesByErrorCode={FIELD_NAMES_BY_ERROR_CODE}
      onSubmit={item ? updateItem : createItem}
    >
      <TypeField control={control} onChange={nextType => applySuggestions({ type: nextType })} />
      <TextField control={control} name="name" label={t('form.name')} />
      <FieldRow>
        <ChoiceField
          control={control}
          name="sport"
          label={t('form.sport')}
          options={sportOptions}
          onChange={sport => applySuggestions({ type, sport })}
        />
        <DateField control={control} name="startDate" label={t('form.startDate')} />
      </FieldRow>
      {canBeMounted && !item && (
        <ChoiceField
          control={control}
          name="parentId"
          label={t('form.location')}
          hint={
            parentId &&
            t(displacedPart ? 'form.displacementHint' : 'form.locationHint', {
              name: displacedPart?.name,
            })
          }
          options={locationOptions}
        />
      )}
      {isNewWheelset && wheelsetParts.field}
      <LimitCard form={form} />
      <UsageFields
        control={control}
        namePrefix="initial"
        distanceLabel={t('form.initialDistance')}
        timeLabel={t('form.initialTime')}
      />
      <Footnote message={t('form.initialHint')} />
      <ListCard>
        {canBeMounted && (
          <SwitchField
            control={control}
            name="countsIndoor"
            label={t('form.countsIndoor')}
            caption={t('form.countsIndoorHint')}
          />
        )}
        {(parentId === null || defaultFor.length > 0) && (
          <DefaultsField control={control} equipmentId={item?.id} items={items} />
        )}
      </ListCard>
      <PriceField control={control} />
      <TextField multiline control={control} name="notes" label={t('form.notes')} />
    </FormScreen>
  );
}

/** Edits `equipmentId`, or adds an item, for which the route can preset `type`, `parentId` or `isSpare`. */
export function EquipmentFormScreen({ route }) {
  const { t } = useTranslation('equipment');
  const { equipmentId, ...preset } = route.params ?? {};
  const title = t(equipmentId ? 'form.editTitle' : 'form.addTitle');
  return (
    <ItemFormLoader title={title} equipmentId={equipmentId}>
      {(items, item) => <ItemForm title={title} items={items} item={item} preset={preset} />}
    </ItemFormLoader>
  );
}
