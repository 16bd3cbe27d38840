import { listActiveBikes } from '@lapwing/shared/equipment/maintenance.js';
import { useNavigation } from '@react-navigation/native';
import { RadioChips } from '../../../components/controls/RadioChips.jsx';
import { useEquipmentItems } from '../../../data/equipment/equipmentApi.js';

export function BikeSwitcher({ bikeId }) {
  const navigation = useNavigation();
  const bikes = listActiveBikes(useEquipmentItems());
  if (bikes.every(({ id }) => id === bikeId)) return null;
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
    />
  );
}
