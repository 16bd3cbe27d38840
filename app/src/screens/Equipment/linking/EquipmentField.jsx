import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components/form/Field.jsx';
import { PickerButton } from '../../../components/form/PickerButton.jsx';
import { useEquipmentItems, useSelectedItems } from '../../../data/equipment/equipmentApi.js';
import { useEntitlement } from '../../../data/subscription/useEntitlement.js';
import { TYPE_ICONS } from '../EquipmentIcon.jsx';
import { EquipmentPickerSheet, isSelectable } from './EquipmentPickerSheet.jsx';

/** Edits an activity's equipment ids. A value of null stands for the defaults at `startTimeMs`. */
export function EquipmentField({ control, name, sport, isIndoor, startTimeMs }) {
  const { t } = useTranslation('equipment');
  const { canEdit } = useEntitlement();
  const { field, fieldState } = useController({ control, name });
  const items = useEquipmentItems();
  const selectedItems = useSelectedItems(field.value, { sport, isIndoor, startTimeMs });
  const [isOpen, setIsOpen] = useState(false);
  if (selectedItems.length === 0 && !fieldState.isDirty && !items.some(isSelectable)) return null;
  return (
    <Field label={t('title')} hint={canEdit ? undefined : t('subscription:lapsed.message')}>
      <PickerButton
        label={t('title')}
        text={selectedItems.map(item => item.name).join(', ') || t('picker.none')}
        icon={TYPE_ICONS[selectedItems[0]?.type]}
        isDisabled={!canEdit}
        onPress={() => setIsOpen(true)}
      />
      <EquipmentPickerSheet
        isVisible={isOpen}
        sport={sport}
        selectedItems={selectedItems}
        onChange={field.onChange}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}
