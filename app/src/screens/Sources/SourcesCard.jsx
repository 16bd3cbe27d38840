import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../components/content/ListRow.jsx';
import { useGetSourcesQuery } from '../../data/sources/sourcesApi.js';
import { useSourceNames } from './useSourceNames.js';

/** Leads from an activity's detail to its sources and repairs. */
export function SourcesCard({ activityId }) {
  const { t } = useTranslation('sources');
  const { navigate } = useNavigation();
  const { sources = [], repairs = [] } = useGetSourcesQuery(activityId).currentData ?? {};
  const captionParts = [...useSourceNames(sources).values()].map(({ name }) => name);
  if (repairs.length > 0) captionParts.push(t('repairs.count', { count: repairs.length }));
  return (
    <ListCard>
      <ListRow
        icon="source-merge"
        title={t('title')}
        caption={captionParts.join(' · ')}
        onPress={() => navigate('Sources', { activityId })}
      />
      <ListRow
        icon="wrench-outline"
        title={t('repair:entry.title')}
        caption={t('repair:entry.caption')}
        onPress={() => navigate('Repair', { activityId })}
      />
    </ListCard>
  );
}
