import { SECONDS_PER_MINUTE } from '@lapwing/shared/constants/time.js';
import { rangeSchema } from '@lapwing/shared/list/listQuery.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/content/Icon.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { Touchable } from '../../../components/controls/Touchable.jsx';
import { DurationField } from '../../../components/form/DurationField.jsx';
import { NumberField } from '../../../components/form/NumberField.jsx';
import { QuantityField } from '../../../components/form/QuantityField.jsx';
import { useZodForm } from '../../../components/form/useZodForm.js';
import { ConfirmDialog } from '../../../components/overlay/ConfirmDialog.jsx';
import { useOverlay } from '../../../components/overlay/useOverlay.js';
import { useListView } from '../../../data/list/listView.js';
import { spacing } from '../../../theme/tokens.js';
import { RangeSlider } from './RangeSlider.jsx';
import { useFilterTexts } from './useFilterTexts.js';

// In the user's unit, and in minutes for the duration.
const SLIDER_STOPS = {
  distanceM: [1, 2, 3, 5, 8, 10, 13, 15, 20, 25, 30, 40, 50, 75, 100, 150, 200],
  durationS: [10, 15, 20, 30, 40, 45, 60, 75, 90, 120, 150, 180, 240, 300, 360, 480],
  ascentM: [25, 50, 100, 150, 200, 300, 400, 500, 750, 1000, 1500, 2000, 3000, 5000],
  avgHr: [90, 100, 110, 120, 125, 130, 135, 140, 145, 150, 155, 160, 165, 170, 180, 190],
  avgSpeedMps: [3, 4, 5, 6, 8, 10, 12, 14, 16, 18, 20, 22, 25, 28, 30, 35, 40],
  avgPowerW: [50, 75, 100, 125, 150, 175, 200, 225, 250, 275, 300, 350, 400],
  trainingLoad: [10, 20, 30, 40, 50, 75, 100, 125, 150, 200, 250, 300, 400, 500],
  rpe: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10],
};

// In seconds, from the slowest, by the name of the pace's unit.
const SWIM_PACE_STOPS_S = [210, 180, 165, 150, 135, 120, 110, 100, 90, 80, 70];
const PACE_STOPS_S = {
  perKm: [900, 720, 600, 480, 420, 390, 360, 345, 330, 315, 300, 285, 270, 255, 240, 210, 180],
  perMi: [1500, 1200, 900, 780, 720, 660, 600, 570, 540, 510, 480, 450, 420, 390, 360, 330, 300],
  per100m: SWIM_PACE_STOPS_S,
  per100yd: SWIM_PACE_STOPS_S,
  per500m: [180, 165, 150, 140, 130, 125, 120, 115, 110, 105, 100, 95],
};

function listStops(field, unit) {
  if (field === 'durationS')
    return SLIDER_STOPS[field].map(minutes => minutes * SECONDS_PER_MINUTE);
  return unit
    ? (PACE_STOPS_S[unit.name] ?? SLIDER_STOPS[field]).map(unit.toStored)
    : SLIDER_STOPS[field];
}

function RangeDialog({ field, label, unit, range, onSubmit, onClose }) {
  const { t } = useTranslation('list');
  const { control, handleSubmit } = useZodForm(rangeSchema, { defaultValues: range });
  const submitForm = handleSubmit(onSubmit);
  const [BoundField, fieldProps] =
    field === 'durationS'
      ? [DurationField, { control }]
      : [
          unit ? QuantityField : NumberField,
          {
            control,
            onSubmitEditing: submitForm,
            ...(unit && { quantity: unit.quantity, sport: unit.sport }),
          },
        ];
  const prefix = unit?.isPace ? 'range.pace' : 'range';
  return (
    <ConfirmDialog
      isVisible
      title={label}
      message={t('range.hint')}
      confirmLabel={t('actions.done')}
      onConfirm={submitForm}
      onCancel={onClose}
    >
      <BoundField {...fieldProps} name="min" label={t(`${prefix}.min`)} />
      <BoundField {...fieldProps} name="max" label={t(`${prefix}.max`)} />
    </ConfirmDialog>
  );
}

/** A slider over round values, and a dialog for exact ones. */
export function RangeFilter({ field }) {
  const { t } = useTranslation('list');
  const { filter, changeFilter } = useListView();
  const { getRangeText, getRangeUnit } = useFilterTexts(filter);
  const [draggedRange, setDraggedRange] = useState(null);
  const dialog = useOverlay();
  const range = draggedRange ?? filter[field];
  const unit = getRangeUnit(field);
  const speedKey = unit?.isPace ? 'range.pace.title' : 'range.speed';
  const label = t(field === 'avgSpeedMps' ? speedKey : `fields.${field}`);

  const applyRange = nextRange => {
    changeFilter({ [field]: nextRange });
    setDraggedRange(null);
    dialog.close();
  };
  return (
    <>
      <Touchable onPress={dialog.open} style={styles.heading}>
        <Text variant="small" weight="semiBold" style={styles.label}>
          {label}
        </Text>
        <Text variant="small" weight="bold">
          {getRangeText(field, range)}
        </Text>
        <Icon name="pencil-outline" size={15} color="accentText" />
      </Touchable>
      <RangeSlider
        label={label}
        stops={listStops(field, unit)}
        range={range}
        rangeText={getRangeText(field, range)}
        onDrag={setDraggedRange}
        onChange={applyRange}
      />
      {dialog.isVisible && (
        <RangeDialog
          field={field}
          label={label}
          unit={unit}
          range={range}
          onSubmit={applyRange}
          onClose={dialog.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: -spacing.lg,
  },
  label: { flex: 1 },
});
