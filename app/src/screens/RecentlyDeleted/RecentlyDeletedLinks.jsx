import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/content/ListRow.jsx';
import { Chip } from '../../components/controls/Chip.jsx';
import { TextButton } from '../../components/controls/TextButton.jsx';
import { useDeletedCount } from '../../data/sources/sourcesApi.js';
import { useFormatter } from '../../i18n/useFormatter.js';

/** The `{label, onPress}` of a link to Recently deleted, or null while that is empty. */
function useLinkProps() {
  const { t } = useTranslation('sources');
  const { navigate } = useNavigation();
  const count = useDeletedCount();
  return count > 0
    ? { label: t('deleted.chip', { count }), onPress: () => navigate('RecentlyDeleted') }
    : null;
}

export function RecentlyDeletedChip() {
  const linkProps = useLinkProps();
  return linkProps && <Chip icon="trash-can-outline" {...linkProps} />;
}

export function RecentlyDeletedButton() {
  const linkProps = useLinkProps();
  return linkProps && <TextButton {...linkProps} />;
}

export function RecentlyDeletedRow() {
  const { t } = useTranslation('sources');
  const { navigate } = useNavigation();
  const { formatNumber } = useFormatter();
  const count = useDeletedCount();
  return (
    <ListRow
      icon="delete-clock-outline"
      title={t('deleted.title')}
      value={count > 0 ? formatNumber(count) : undefined}
      onPress={() => navigate('RecentlyDeleted')}
    />
  );
}
