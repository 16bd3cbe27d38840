import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/controls/Chip.jsx';
import { useMissingEquipmentCount } from '../../data/equipment/equipmentApi.js';
import { useCountAttentionItemsQuery } from '../../data/repair/repairApi.js';

/** Opens Needs attention. All activities without equipment count as one item, as they have one fix. */
export function AttentionChip({ isHiddenWhenEmpty = false, onOpen }) {
  const { t } = useTranslation('repair');
  const navigation = useNavigation();
  const { data } = useCountAttentionItemsQuery(null, { skip: !useIsFocused() });
  const count = (data?.count ?? 0) + (useMissingEquipmentCount() > 0 ? 1 : 0);
  if (count === 0 && isHiddenWhenEmpty) return null;
  const openScreen = () => {
    onOpen?.();
    navigation.navigate('NeedsAttention');
  };
  return (
    <Chip
      icon={count > 0 ? 'alert' : 'check-circle-outline'}
      iconColor={count > 0 ? 'warningText' : 'successText'}
      label={
        count > 0
          ? t(data?.hasMore ? 'attention.chipOverflow' : 'attention.chip', { count })
          : t('attention.title')
      }
      onPress={openScreen}
    />
  );
}
