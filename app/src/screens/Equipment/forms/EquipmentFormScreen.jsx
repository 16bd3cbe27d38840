import { findCounterpart } from '@lapwing/shared/equipment/partMoves.js';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSportOptions } from '../../../components/activity/SportIcon.jsx';
import { Footnote } from '../../../components/content/Footnote.jsx';
import { ListCard } from '../../../components/content/ListRow.jsx';
import { ChoiceField } from '../../../components/form/ChoiceField.jsx';
import { DateField } from '../../../components/form/DateField.jsx';
import { FieldRow } from '../../../components/form/FieldRow.jsx';
import { FormScreen } from '../../../components/form/FormScreen.jsx';
import { NumberField } from '../../../components/form/NumberField.jsx';
import { SwitchField } from '../../../components/form/SwitchField.jsx';
import { TextField } from '../../../components/form/TextField.jsx';
import { useServiceCall } from '../../../data/api.js';
import { DefaultsField } from './DefaultsField.jsx';
import { ItemFormLoader } from './ItemFormLoader.jsx';
import { LimitCard } from './LimitCard.jsx';
import { TypeField } from './TypeField.jsx';
import { UsageFields } from './UsageFields.jsx';
import { useItemForm } from './useItemForm.js';
import { useLocationOptions } from './useLocationOptions.js';
import { useNotificationRequest } from './useNotificationRequest.js';
import { useWheelsetParts } from './useWheelsetParts.jsx';

const FIELD_NAMES_BY_ERROR_CODE = {
  equipment_start_after_retirement: 'startDate',
  equipment_start_after_service: 'startDate',
};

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
      <NumberField
        control={control}
        name="price"
        label={t('form.price')}
        hint={t('form.priceHint')}
      />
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
