import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/content/Badge.jsx';
import { ListCard, ListRow } from '../../../components/content/ListRow.jsx';
import { SectionLabel } from '../../../components/layout/SectionLabel.jsx';
import { showErrorToast } from '../../../components/overlay/Toast.jsx';
import { useEquipmentItems } from '../../../data/equipment/equipmentApi.js';
import { useSelectedItems } from '../../../data/equipment/equipmentSelection.js';
import { useUpdateActivityMutation } from '../../../data/list/activityChangesApi.js';
import { useEntitlement } from '../../../data/subscription/subscriptionApi.js';
import { EquipmentIcon } from '../EquipmentIcon.jsx';
import { useWearText } from '../equipmentTexts.js';
import { WearBadge } from '../WearIndicators.jsx';
import { EquipmentPickerSheet, hasChoicesForSport } from './EquipmentPickerSheet.jsx';

/** Saves when the picker closes, so that trying out a choice raises no wear notice. */
function useEquipmentPicker({ id: activityId, sport, equipmentIds }) {
  const [updateActivity] = useUpdateActivityMutation();
  const [isVisible, setIsVisible] = useState(false);
  const [chosenIds, setChosenIds] = useState(null);
  const selectedItems = useSelectedItems(chosenIds ?? equipmentIds);

  function openPicker() {
    setChosenIds(null);
    setIsVisible(true);
  }

  function onClose() {
    setIsVisible(false);
    if (chosenIds === null) return;
    updateActivity({ activityId, changes: { equipmentIds: chosenIds } })
      .unwrap()
      .catch(showErrorToast);
  }

  return {
    openPicker,
    pickerProps: { isVisible, sport, selectedItems, onChange: setChosenIds, onClose },
  };
}

export function ActivityEquipmentCard({ activity }) {
  const { t } = useTranslation('equipment');
  const navigation = useNavigation();
  const { formatUsage } = useWearText();
  const items = useSelectedItems(activity.equipmentIds);
  const allItems = useEquipmentItems();
  const canChange = useEntitlement().canEdit && hasChoicesForSport(allItems, activity.sport);
  const { openPicker, pickerProps } = useEquipmentPicker(activity);
  if (items.length === 0 && !canChange) return null;
  return (
    <>
      <SectionLabel
        title={t('title')}
        actionLabel={canChange && items.length > 0 ? t('record.change') : undefined}
        onActionPress={openPicker}
      />
      <ListCard>
        {items.length === 0 && <ListRow title={t('picker.choose')} onPress={openPicker} />}
        {items.map(item => (
          <ListRow
            key={item.id}
            leading={<EquipmentIcon item={item} />}
            title={item.name}
            caption={formatUsage(item)}
            trailing={
              item.retired ? <Badge label={t('status.retired')} /> : <WearBadge task={item} />
            }
            onPress={() => navigation.navigate('EquipmentDetail', { equipmentId: item.id })}
          />
        ))}
      </ListCard>
      <EquipmentPickerSheet {...pickerProps} />
    </>
  );
}
