import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/content/ListRow.jsx';
import { useListStreetMapsQuery } from '../../data/detail/detailApi.js';

export function StreetMapsRow() {
  const { t } = useTranslation('detail');
  const navigation = useNavigation();
  const { data: streetMaps } = useListStreetMapsQuery();
  return (
    <ListRow
      icon="map-outline"
      title={t('streetMaps.title')}
      value={streetMaps && t('streetMaps.count', { count: streetMaps.length })}
      onPress={() => navigation.navigate('StreetMaps')}
    />
  );
}
