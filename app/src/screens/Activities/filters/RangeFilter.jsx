import { SECONDS_PER_MINUTE } from '@lapwing/shared/constants/time.js';
import { rangeSchema } from '@lapwing/shared/list/listQuery.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FIELD_QUANTITIES } from '../../../components/activity/describeRow.js';
import { Icon } from '../../../components/content/Icon.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { Touchable } from '../../../components/controls/Touchable.jsx';
import { DurationField } from '../../../components/form/DurationField.jsx';
import { QuantityField } from '../../../components/form/QuantityField.jsx';
import { useZodForm } from '../../../components/form/useZodForm.js';
import { ConfirmDialog } from '../../../components/overlay/ConfirmDialog.jsx';
import { useOverlay } from '../../../components/overlay/useOverlay.js';
import { useListView } from '../../../data/list/listView.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { spacing } from '../../../theme/tokens.js';
import { RangeSlider } from './RangeSlider.jsx';
import { useFilterTexts } from './useFilterTexts.js';

// In the user's unit, and in minutes for the duration.
const SLIDER_STOPS = {
  distanceM: [1, 2, 3, 5, 8, 10, 13, 15, 20, 25, 30, 40, 50, 75, 100, 150, 200],
  durationS: [10, 15, 20, 30, 40, 45, 60, 75, 90, 120, 150, 180, 240, 300, 360, 480],
  ascentM: [25, 50, 100, 150, 200, 300, 400, 500, 750, 1000, 1500, 2000, 3000, 5000],
  avgHr: [90, 100, 110, 120, 125, 130, 135, 140, 145, 150, 155, 160, 165, 170, 180, 190],
};

function RangeDialog({ field, range, onSubmit, onClose }) {
  const { t } = useTranslation('list');
  const { control, handleSubmit } = useZodForm(rangeSchema, { defaultValues: range });
  const submitForm = handleSubmit(onSubmit);
  const [BoundField, fieldProps] =
    field === 'durationS'
      ? [DurationField, { control }]
      : [
          QuantityField,
          { control, quantity: FIELD_QUANTITIES[field], onSubmitEditing: submitForm },
        ];
  return (
    <ConfirmDialog
      isVisible
      title={t(`fields.${field}`)}
      message={t('range.hint')}
      confirmLabel={t('actions.done')}
      onConfirm={submitForm}
      onCancel={onClose}
    >
      <BoundField {...fieldProps} name="min" label={t('range.min')} />
      <BoundField {...fieldProps} name="max" label={t('range.max')} />
    </ConfirmDialog>
  );
}

/** A slider over round values, and a dialog for exact ones. */
export function RangeFilter({ field }) {
  const { t } = useTranslation('list');
  const { getUnit } = useFormatter();
  const { filter, changeFilter } = useListView();
  const { getRangeText } = useFilterTexts(filter);
  const [draggedRange, setDraggedRange] = useState(null);
  const dialog = useOverlay();
  const range = draggedRange ?? filter[field];
  const label = t(`fields.${field}`);
  const toStoredValue =
    field === 'durationS'
      ? minutes => minutes * SECONDS_PER_MINUTE
      : getUnit(FIELD_QUANTITIES[field]).toStored;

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
        stops={SLIDER_STOPS[field].map(toStoredValue)}
        range={range}
        rangeText={getRangeText(field, range)}
        onDrag={setDraggedRange}
        onChange={applyRange}
      />
      {dialog.isVisible && (
        <RangeDialog field={field} range={range} onSubmit={applyRange} onClose={dialog.close} />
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
