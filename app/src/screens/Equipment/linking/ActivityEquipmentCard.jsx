import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge.jsx';
import { ListCard, ListRow } from '../../../components/ListRow.jsx';
import { SectionLabel } from '../../../components/SectionLabel.jsx';
import { useSelectedItems } from '../../../data/equipment/equipmentApi.js';
import { EquipmentIcon } from '../EquipmentIcon.jsx';
import { useWearText } from '../useWearText.js';
import { WearBadge } from '../WearIndicators.jsx';

export function ActivityEquipmentCard({ activity }) {
  const { t } = useTranslation('equipment');
  const navigation = useNavigation();
  const { formatUsage } = useWearText();
  const items = useSelectedItems(activity.equipmentIds);
  if (items.length === 0) return null;
  return (
    <>
      <SectionLabel title={t('title')} />
      <ListCard>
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
    </>
  );
}
