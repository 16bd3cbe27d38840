import { isWheelPart } from '@lapwing/shared/equipment/equipmentTypes.js';
import { listActiveBikes } from '@lapwing/shared/equipment/maintenance.js';
import { listPartsAt } from '@lapwing/shared/equipment/partMoves.js';
import { timeMsSchema } from '@lapwing/shared/schemas/fields.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ActivityPickerSheet } from '../../../components/activity/ActivityPickerSheet.jsx';
import { ListCard, ListRow } from '../../../components/content/ListRow.jsx';
import { Button } from '../../../components/controls/Button.jsx';
import { CheckMark } from '../../../components/controls/CheckRow.jsx';
import { RadioChips } from '../../../components/controls/RadioChips.jsx';
import { SegmentedControl } from '../../../components/controls/SegmentedControl.jsx';
import { DateTimeField } from '../../../components/form/DateField.jsx';
import { Field } from '../../../components/form/Field.jsx';
import { getFieldErrorText } from '../../../components/form/fieldErrors.js';
import { FormScreen } from '../../../components/form/FormScreen.jsx';
import { PickerButton } from '../../../components/form/PickerButton.jsx';
import { useSubmitChange } from '../../../components/form/useSubmitChange.js';
import { NavigationBar } from '../../../components/layout/NavigationBar.jsx';
import { Screen } from '../../../components/layout/Screen.jsx';
import { useOverlay } from '../../../components/overlay/useOverlay.js';
import { EmptyState } from '../../../components/status/EmptyState.jsx';
import { Notice } from '../../../components/status/Notice.jsx';
import { useGetActivityQuery } from '../../../data/detail/detailApi.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { EquipmentIcon, TYPE_ICONS } from '../EquipmentIcon.jsx';
import { useLocationText, useWearText } from '../equipmentTexts.js';
import { useEventForm } from './formHooks.js';
import { ItemFormLoader } from './ItemFormLoader.jsx';

const SCHEMAS_BY_MODE = {
  date: z.object({ timeMs: timeMsSchema }),
  ride: z.object({ activityId: z.string('equipment_ride_required') }),
};

function RideField({ control, bike }) {
  const { t } = useTranslation('equipment');
  const { formatDate } = useFormatter();
  const { field, fieldState } = useController({ control, name: 'activityId' });
  const { currentData: ride } = useGetActivityQuery(field.value, { skip: !field.value });
  const sheet = useOverlay();
  return (
    <Field
      label={t('swap.ride')}
      hint={t('swap.rideHint')}
      errorText={getFieldErrorText(fieldState.error)}
    >
      <PickerButton
        label={t('swap.ride')}
        text={ride ? `${ride.title} · ${formatDate(ride.localDate)}` : t('actions.choose')}
        onPress={sheet.open}
      />
      {sheet.isVisible && (
        <ActivityPickerSheet
          title={t('swap.rides', { name: bike.name })}
          filter={{ equipmentIds: [bike.id] }}
          onSelect={field.onChange}
          onClose={sheet.close}
        />
      )}
    </Field>
  );
}

function WheelsetField({ wheelsets, wheelset, onChange, onAdd }) {
  const { t } = useTranslation('equipment');
  const { formatUsage } = useWearText();
  const describeLocation = useLocationText();
  return (
    <Field label={t('types.wheelset')}>
      <ListCard>
        {wheelsets.map(item => (
          <ListRow
            key={item.id}
            role="radio"
            aria-checked={item === wheelset}
            leading={<EquipmentIcon item={item} />}
            title={item.name}
            caption={`${formatUsage(item)} · ${describeLocation(item) || t('onShelf')}`}
            hasChevron={false}
            trailing={<CheckMark isChecked={item === wheelset} />}
            onPress={() => onChange(item.id)}
          />
        ))}
        <ListRow icon="plus" title={t('wheelset.add')} onPress={onAdd} />
      </ListCard>
    </Field>
  );
}

function SwapNotice({ items, bike, wheelset, mode }) {
  const { t } = useTranslation('equipment');
  const removedParts = listPartsAt(items, bike.id).filter(isWheelPart);
  if (removedParts.length === 0) return null;
  const otherBike = listActiveBikes(items).find(({ id }) => id === wheelset.parentId);
  const isExchange =
    mode === 'date' && otherBike && removedParts.every(({ type }) => type === 'wheelset');
  const values = {
    names: removedParts.map(({ name }) => name).join(', '),
    bikeName: otherBike?.name,
  };
  return (
    <Notice
      icon="swap-horizontal"
      message={t(`swap.notices.${isExchange ? 'exchange' : mode}`, values)}
    />
  );
}

function SwapForm({ items, preset }) {
  const { t } = useTranslation('equipment');
  const navigation = useNavigation();
  const submitChange = useSubmitChange();
  const [choice, setChoice] = useState({ mode: 'date', ...preset });
  const { mode } = choice;
  const { form, toRequest } = useEventForm(SCHEMAS_BY_MODE[mode], { activityId: null });
  const presetSet = items.find(({ id }) => id === preset.wheelsetId);
  const bikes = listActiveBikes(items).filter(({ id }) => id !== presetSet?.parentId);
  const bike = bikes.find(({ id }) => id === choice.bikeId) ?? bikes[0];
  const wheelsets = items
    .filter(item => item.type === 'wheelset' && !item.retired && item.parentId !== bike?.id)
    .sort((a, b) => a.holderIds.length - b.holderIds.length);
  const wheelset = wheelsets.find(({ id }) => id === choice.wheelsetId) ?? wheelsets[0];
  const addWheelset = () =>
    navigation.navigate('EquipmentForm', { type: 'wheelset', isSpare: true });

  if (!bike || !wheelset) {
    return (
      <Screen hasGradient={false} header={<NavigationBar isModal title={t('swap.title')} />}>
        <EmptyState
          icon={TYPE_ICONS.wheelset}
          title={t('swap.emptyTitle')}
          message={t('swap.emptyMessage')}
        >
          <Button icon="plus" label={t('wheelset.add')} onPress={addWheelset} />
        </EmptyState>
      </Screen>
    );
  }

  const swapWheelset = values =>
    submitChange(t(`swap.done.${mode}`, { name: wheelset.name }), 'equipment.swapWheelset', {
      wheelsetId: wheelset.id,
      ...(mode === 'date' ? { bikeId: bike.id, ...toRequest(values) } : values),
    });
  return (
    <FormScreen
      form={form}
      title={t('swap.title')}
      submitLabel={t('swap.action')}
      onSubmit={swapWheelset}
    >
      {!preset.bikeId && (
        <Field label={t('types.bike')}>
          <RadioChips
            options={bikes.map(({ id, name }) => ({
              value: id,
              label: name,
              icon: TYPE_ICONS.bike,
            }))}
            value={bike.id}
            onChange={bikeId => setChoice({ ...choice, bikeId })}
          />
        </Field>
      )}
      <WheelsetField
        wheelsets={wheelsets}
        wheelset={wheelset}
        onChange={wheelsetId => setChoice({ ...choice, wheelsetId })}
        onAdd={addWheelset}
      />
      <SegmentedControl
        label={t('swap.mode')}
        options={Object.keys(SCHEMAS_BY_MODE).map(value => ({
          value,
          label: t(`swap.modes.${value}`),
        }))}
        value={mode}
        onChange={nextMode => setChoice({ ...choice, mode: nextMode })}
      />
      {mode === 'date' ? (
        <DateTimeField control={form.control} name="timeMs" label={t('event.time')} />
      ) : (
        <RideField control={form.control} bike={bike} />
      )}
      <SwapNotice items={items} bike={bike} wheelset={wheelset} mode={mode} />
    </FormScreen>
  );
}

/** Puts another wheelset on the route's `bikeId`, or the route's `wheelsetId` on another bike. */
export function SwapScreen({ route }) {
  const { t } = useTranslation('equipment');
  const { bikeId, wheelsetId } = route.params;
  return (
    <ItemFormLoader title={t('swap.title')} equipmentId={bikeId ?? wheelsetId}>
      {items => <SwapForm items={items} preset={{ bikeId, wheelsetId }} />}
    </ItemFormLoader>
  );
}
