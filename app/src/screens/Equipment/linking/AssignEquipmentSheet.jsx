import { isLinkable } from '@lapwing/shared/equipment/equipmentTypes.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../../components/content/Footnote.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { Button, ButtonRow } from '../../../components/controls/Button.jsx';
import { BottomSheet } from '../../../components/overlay/BottomSheet.jsx';
import { useUndoableChange } from '../../../components/overlay/useUndoToast.js';
import { useEquipmentItems } from '../../../data/equipment/equipmentApi.js';
import { useEntitlement } from '../../../data/subscription/subscriptionApi.js';
import { EquipmentChoices } from './EquipmentPickerSheet.jsx';

function UnavailableSheet(sheetProps) {
  const { t } = useTranslation('equipment');
  const navigation = useNavigation();
  const { status, canEdit } = useEntitlement();
  const openNextStep = () => {
    sheetProps.onClose();
    navigation.navigate(canEdit ? 'EquipmentForm' : 'Paywall');
  };
  return (
    <BottomSheet
      {...sheetProps}
      footer={<Button label={t(`assign.unavailable.${status}.action`)} onPress={openNextStep} />}
    >
      <Text color="textSecondary">{t(`assign.unavailable.${status}.message`)}</Text>
    </BottomSheet>
  );
}

/** Links equipment to `activityIds`, with Undo, then calls `onDone`. */
export function AssignEquipmentSheet({
  isVisible,
  activityIds,
  sport,
  canRemove = true,
  onClose,
  onDone,
}) {
  const { t } = useTranslation('equipment');
  const { canEdit } = useEntitlement();
  const items = useEquipmentItems();
  const { applyChange } = useUndoableChange();
  const [selectedIds, setSelectedIds] = useState([]);
  const count = activityIds.length;

  const closeSheet = () => {
    setSelectedIds([]);
    onClose();
  };
  const assignEquipment = async (equipmentIds, message) => {
    closeSheet();
    if (await applyChange(message, 'equipment.assignEquipment', { activityIds, equipmentIds }))
      onDone?.();
  };

  function describeLinks({ linkedCount, skippedCount, skippedSports }) {
    const linkedText = t('assign.linked', { count: linkedCount });
    if (skippedCount === 0) return linkedText;
    const context = skippedSports.length === 1 ? skippedSports[0] : undefined;
    const countText = t('activityCount', { count: skippedCount, context });
    return t('assign.skipped', { linkedText, countText, count: skippedCount });
  }

  const sheetProps = {
    isVisible,
    label: t('activityCount', { count }),
    title: t('title'),
    onClose: closeSheet,
  };
  if (!canEdit || !items.some(isLinkable)) return <UnavailableSheet {...sheetProps} />;
  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <ButtonRow>
          {canRemove && (
            <Button
              variant="tonal"
              label={t('assign.remove')}
              onPress={() => assignEquipment([], t('assign.removed', { count }))}
            />
          )}
          <Button
            label={t('assign.link')}
            isDisabled={selectedIds.length === 0}
            onPress={() => assignEquipment(selectedIds, describeLinks)}
          />
        </ButtonRow>
      }
    >
      <EquipmentChoices sport={sport} selectedIds={selectedIds} onChange={setSelectedIds} />
      {canRemove && <Footnote message={t('assign.hint')} />}
    </BottomSheet>
  );
}
