import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/controls/Chip.jsx';
import { TextButton } from '../../components/controls/TextButton.jsx';
import { useDeletedCount } from '../../data/sources/sourcesApi.js';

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
