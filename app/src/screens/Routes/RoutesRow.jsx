import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/content/ListRow.jsx';
import { useListRoutesQuery } from '../../data/routes/routesApi.js';

export function RoutesRow() {
  const { t } = useTranslation('routes');
  const navigation = useNavigation();
  const count = useListRoutesQuery().data?.length;
  return (
    <ListRow
      icon="map-marker-path"
      title={t('title')}
      value={count === undefined ? null : t('count', { count })}
      onPress={() => navigation.navigate('Routes')}
    />
  );
}
