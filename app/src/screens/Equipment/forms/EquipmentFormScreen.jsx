import { listIds } from '@lapwing/shared/collections.js';
import { releaseDefaults } from '@lapwing/shared/equipment/defaultEquipment.js';
import { isMountable } from '@lapwing/shared/equipment/equipmentTypes.js';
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
import { showErrorToast } from '../../../components/overlay/Toast.jsx';
import { useChangeEquipment } from '../../../data/equipment/equipmentApi.js';
import { DefaultsField } from './DefaultsField.jsx';
import { ItemFormLoader } from './ItemFormLoader.jsx';
import { LimitCard } from './LimitCard.jsx';
import { TypeField } from './TypeField.jsx';
import { UsageFields } from './UsageFields.jsx';
import { useItemForm } from './useItemForm.js';
import { useLocationOptions } from './useLocationOptions.js';

function ItemForm({ title, items, item, preset }) {
  const { t } = useTranslation('equipment');
  const navigation = useNavigation();
  const changeEquipment = useChangeEquipment();
  const sportOptions = useSportOptions();
  const locationOptions = useLocationOptions(items);
  const { form, applySuggestions } = useItemForm({ items, item, ...preset });
  const { control } = form;
  const [type, chosenBikeId, defaultFor] = useWatch({
    control,
    name: ['type', 'bikeId', 'defaultFor'],
  });
  const isPart = isMountable({ type });
  const bikeId = isPart ? (item?.bikeId ?? chosenBikeId ?? null) : null;
  const canBeMounted = isPart && locationOptions.length > 1;

  const requestNotificationPermission = () =>
    void changeEquipment('requestNotificationPermission').catch(showErrorToast);

  async function updateItem(values, changes) {
    await changeEquipment('updateEquipment', item.id, changes);
    // An imported item was never added through this form, and has no limit until it is edited.
    if (item.wear === null && (values.limitKm || values.limitH)) requestNotificationPermission();
    navigation.goBack();
  }

  async function createItem(values) {
    const { id } = await changeEquipment('createEquipment', { ...values, bikeId });
    requestNotificationPermission();
    if (bikeId) navigation.goBack();
    else
      navigation.replace('EquipmentDetail', {
        equipmentId: id,
        offersLinking: !canBeMounted || values.sport !== 'ride',
        replacedIds: listIds(releaseDefaults(items, values)),
      });
  }

  return (
    <FormScreen
      form={form}
      title={title}
      submitLabel={item ? undefined : title}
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
          name="bikeId"
          label={t('form.location')}
          hint={bikeId && t('form.locationHint')}
          options={locationOptions}
        />
      )}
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
        {(bikeId === null || defaultFor.length > 0) && (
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

/** Edits `equipmentId`, or adds an item, for which the route can preset `type` and `bikeId`. */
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
