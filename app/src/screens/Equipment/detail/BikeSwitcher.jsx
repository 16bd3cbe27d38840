import { listActiveBikes } from '@lapwing/shared/equipment/maintenance.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/controls/Chip.jsx';
import { RadioChips } from '../../../components/controls/RadioChips.jsx';
import { useEquipmentItems } from '../../../data/equipment/equipmentApi.js';
import { useEntitlement } from '../../../data/subscription/useEntitlement.js';

export function BikeSwitcher({ bikeId }) {
  const { t } = useTranslation('equipment');
  const navigation = useNavigation();
  const { canEdit } = useEntitlement();
  const bikes = listActiveBikes(useEquipmentItems());
  return (
    <RadioChips
      isScrollable
      options={bikes.map(({ id, name }) => ({
        value: id,
        label: name,
        icon: id === bikeId && 'bike',
      }))}
      value={bikeId}
      onChange={equipmentId => navigation.replaceParams({ equipmentId })}
    >
      {canEdit && (
        <Chip
          icon="plus"
          label={t('bike.add')}
          onPress={() => navigation.navigate('EquipmentForm', { type: 'bike' })}
        />
      )}
    </RadioChips>
  );
}
