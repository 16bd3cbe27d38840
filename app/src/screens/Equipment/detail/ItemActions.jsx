import { isMountable } from '@lapwing/shared/equipment/equipmentTypes.js';
import { listActiveBikes } from '@lapwing/shared/equipment/maintenance.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../../components/Button.jsx';
import { useEquipmentItems } from '../../../data/equipment/equipmentApi.js';
import { useEquipmentAction } from '../useEquipmentAction.js';

/** Replace, Move and Retire, or Bring back. `onAction` is called before any of them. */
export function ItemActions({ item, onAction }) {
  const { t } = useTranslation('equipment');
  const navigation = useNavigation();
  const bikes = listActiveBikes(useEquipmentItems());
  const runAction = useEquipmentAction();
  const { id: equipmentId, name } = item;

  const renderButton = (actionName, icon, variant, performAction) => (
    <Button
      icon={icon}
      variant={variant}
      label={t(`detail.${actionName}`)}
      onPress={() => {
        onAction?.();
        performAction();
      }}
    />
  );

  if (item.retired) {
    return renderButton('reinstate', 'archive-arrow-up-outline', 'tonal', () =>
      runAction(t('detail.reinstated', { name }), 'reinstateEquipment', equipmentId),
    );
  }
  const canMove =
    item.bikeId !== null || (isMountable(item) && item.sport === 'ride' && bikes.length > 0);
  return (
    <>
      {item.type !== 'bike' &&
        renderButton('replace', 'autorenew', 'primary', () =>
          navigation.navigate('EquipmentReplace', { equipmentId }),
        )}
      <ButtonRow>
        {canMove &&
          renderButton('move', 'swap-horizontal', 'tonal', () =>
            navigation.navigate('EquipmentMove', { equipmentId }),
          )}
        {renderButton('retire', 'archive-outline', 'tonal', () =>
          runAction(t('detail.retired', { name }), 'retireEquipment', equipmentId),
        )}
      </ButtonRow>
    </>
  );
}
