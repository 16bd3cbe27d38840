import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/content/Badge.jsx';
import { ListRow } from '../../components/content/ListRow.jsx';
import { useSyncStatus } from './useSyncStatus.js';

const BADGE_PROPS = {
  synced: { tone: 'success', icon: 'check' },
  error: { tone: 'danger', icon: 'alert-circle' },
};

export function SyncRow() {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { query, summary } = useSyncStatus();
  if (query.isUninitialized) return null;
  const badgeProps = BADGE_PROPS[summary?.state];
  return (
    <ListRow
      icon="wifi"
      title={t('title')}
      value={badgeProps ? null : summary?.label}
      trailing={badgeProps && <Badge label={summary.label} {...badgeProps} />}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
