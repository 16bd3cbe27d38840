import { isMovable } from '@lapwing/shared/equipment/partMoves.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../../components/controls/Button.jsx';
import { useUndoableChange } from '../../../components/overlay/useUndoToast.js';
import { useEquipmentItems } from '../../../data/equipment/equipmentApi.js';

/** Swap, Replace, Move and Retire, or Bring back. `onAction` is called before any of them. */
export function ItemActions({ item, onAction }) {
  const { t } = useTranslation('equipment');
  const navigation = useNavigation();
  const canMove = isMovable(useEquipmentItems(), item);
  const { applyChange } = useUndoableChange();
  const { id: equipmentId, name } = item;

  const openForm =
    (routeName, params = { equipmentId }) =>
    () => {
      onAction?.();
      navigation.navigate(routeName, params);
    };
  const changeItem = (messageKey, methodPath) => () => {
    onAction?.();
    return applyChange(t(messageKey, { name }), methodPath, equipmentId);
  };

  if (item.retired) {
    return (
      <Button
        variant="tonal"
        icon="archive-arrow-up-outline"
        label={t('detail.reinstate')}
        onPress={changeItem('detail.reinstated', 'equipment.reinstateEquipment')}
      />
    );
  }
  return (
    <>
      {item.type === 'wheelset' && canMove && (
        <Button
          icon="swap-horizontal"
          label={t(item.bikeId ? 'swap.action' : 'swap.fit')}
          onPress={openForm(
            'EquipmentSwap',
            item.bikeId ? { bikeId: item.bikeId } : { wheelsetId: item.id },
          )}
        />
      )}
      {item.type !== 'bike' && (
        <Button
          variant={item.status === 'fine' ? 'tonal' : 'primary'}
          icon="autorenew"
          label={t('detail.replace')}
          onPress={openForm('EquipmentReplace')}
        />
      )}
      <ButtonRow>
        {canMove && (
          <Button
            variant="tonal"
            icon="swap-horizontal"
            label={t('detail.move')}
            onPress={openForm('EquipmentMove')}
          />
        )}
        <Button
          variant="tonal"
          icon="archive-outline"
          label={t('detail.retire')}
          onPress={changeItem('detail.retired', 'equipment.retireEquipment')}
        />
      </ButtonRow>
    </>
  );
}
