import { listActiveBikes } from '@lapwing/shared/equipment/maintenance.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components/Chip.jsx';
import { useEquipmentItems } from '../../../data/equipment/equipmentApi.js';
import { useEntitlement } from '../../../data/subscription/useEntitlement.js';

export function BikeSwitcher({ bikeId }) {
  const { t } = useTranslation('equipment');
  const navigation = useNavigation();
  const { canEdit } = useEntitlement();
  const bikes = listActiveBikes(useEquipmentItems());
  return (
    <ChipRow isScrollable>
      {bikes.map(({ id, name }) => (
        <Chip
          key={id}
          role="radio"
          label={name}
          icon={id === bikeId ? 'bike' : undefined}
          isSelected={id === bikeId}
          onPress={() => navigation.setParams({ equipmentId: id, offersLinking: false })}
        />
      ))}
      {canEdit && (
        <Chip
          icon="plus"
          label={t('bike.add')}
          onPress={() => navigation.navigate('EquipmentForm', { type: 'bike' })}
        />
      )}
    </ChipRow>
  );
}
