import { isPoolSwim } from '@lapwing/shared/constants/sports.js';
import { adaptEquipmentIds } from '@lapwing/shared/equipment/equipmentRules.js';
import { isLinkable } from '@lapwing/shared/equipment/equipmentTypes.js';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components/form/Field.jsx';
import { PickerButton } from '../../../components/form/PickerButton.jsx';
import { useOverlay } from '../../../components/overlay/useOverlay.js';
import { useEquipmentItems } from '../../../data/equipment/equipmentApi.js';
import { useSelectedItems } from '../../../data/equipment/equipmentSelection.js';
import { useEntitlement } from '../../../data/subscription/subscriptionApi.js';
import { TYPE_ICONS } from '../EquipmentIcon.jsx';
import { EquipmentPickerSheet } from './EquipmentPickerSheet.jsx';

/**
 * Edits equipment ids. Without a value it shows what a save would link: the equipment of the stored
 * `activity` adapted to the form's other fields, or for a new one what the rules give those.
 */
export function EquipmentField({ control, name, activity }) {
  const { t } = useTranslation('equipment');
  const { canEdit } = useEntitlement();
  const { field, fieldState } = useController({ control, name });
  const items = useEquipmentItems();
  const [sport, subSport, isIndoor, tags, startTimeMs] = useWatch({
    control,
    name: ['sport', 'subSport', 'isIndoor', 'tags', 'startTimeMs'],
  });
  const conditions = { sport, subSport, tags, isIndoor: isIndoor || isPoolSwim({ subSport }) };
  const adaptedIds = activity ? adaptEquipmentIds(items, activity, conditions) : null;
  const selectedItems = useSelectedItems(field.value ?? adaptedIds, { ...conditions, startTimeMs });
  const sheet = useOverlay();
  if (selectedItems.length === 0 && !fieldState.isDirty && !items.some(isLinkable)) return null;
  return (
    <Field label={t('title')} hint={canEdit ? undefined : t('subscription:lapsed.message')}>
      <PickerButton
        label={t('title')}
        text={selectedItems.map(item => item.name).join(', ') || t('picker.none')}
        icon={TYPE_ICONS[selectedItems[0]?.type]}
        isDisabled={!canEdit}
        onPress={sheet.open}
      />
      <EquipmentPickerSheet
        isVisible={sheet.isVisible}
        sport={sport}
        selectedItems={selectedItems}
        onChange={field.onChange}
        onClose={sheet.close}
      />
    </Field>
  );
}
