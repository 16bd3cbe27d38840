import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListCard, ListRow } from '../../components/content/ListRow.jsx';
import { SectionLabel } from '../../components/layout/SectionLabel.jsx';
import { ErrorNotice } from '../../components/status/ErrorNotice.jsx';
import { useFindDesktopsQuery } from '../../data/sync/syncApi.js';
import { useTheme } from '../../theme/ThemeProvider.jsx';

const SEARCH_INTERVAL_MS = 1000;

export function NearbyDesktops() {
  const { t } = useTranslation('sync');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const pollingInterval = useIsFocused() ? SEARCH_INTERVAL_MS : 0;
  const { data: desktops = [], error } = useFindDesktopsQuery(undefined, { pollingInterval });
  return (
    <>
      <SectionLabel title={t('nearby.title')} />
      <ErrorNotice tone="warning" error={error} />
      <ListCard>
        {desktops.map(({ id, name, address }) => (
          <ListRow
            key={id}
            icon="laptop"
            title={name}
            caption={address}
            onPress={() => navigation.navigate('PairDesktop', { name, address })}
          />
        ))}
        {desktops.length === 0 && !error && (
          <ListRow
            leading={<ActivityIndicator aria-hidden color={colors.accentText} />}
            title={t('nearby.searching')}
          />
        )}
        <ListRow
          icon="keyboard-outline"
          title={t('nearby.enterAddress')}
          onPress={() => navigation.navigate('PairDesktop')}
        />
      </ListCard>
    </>
  );
}
