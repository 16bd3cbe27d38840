import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/content/IconTile.jsx';
import { ListRow } from '../../components/content/ListRow.jsx';
import { useServices } from '../../data/dependencies.js';
import { useGetHealthStatusQuery, useListWatchWorkoutsQuery } from '../../data/watch/healthApi.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { useTheme } from '../../theme/ThemeProvider.jsx';
import { getWatchState } from './watchState.js';

const TEXT_KEYS_BY_STATE = {
  unavailable: ['notConnected', 'connect'],
  notConnected: ['notConnected', 'connect'],
  blocked: ['blocked', 'fix'],
  incomplete: ['incomplete', 'fix'],
  manual: ['manual', 'off'],
  upToDate: ['automatic', 'on'],
};

function WatchLink(rowProps) {
  const { t } = useTranslation('watch');
  const { navigate } = useNavigation();
  const { formatDate } = useFormatter();
  const hasHealthStore = Boolean(useServices().health);
  const { data: status } = useGetHealthStatusQuery(undefined, { skip: !hasHealthStore });
  const { data: workouts } = useListWatchWorkoutsQuery(undefined, { skip: !status?.isConnected });
  if (!hasHealthStore) return null;

  const checkTimeMs = status?.lastCheck?.timeMs;
  const values = {
    context: checkTimeMs && 'checked',
    time: formatDate(checkTimeMs, { style: 'time' }),
  };
  const [caption, value] = status
    ? TEXT_KEYS_BY_STATE[getWatchState(status, workouts)].map(key => t(`row.${key}`, values))
    : [];
  return (
    <ListRow
      title={t('title')}
      caption={caption}
      value={value}
      onPress={() => navigate('Watch')}
      {...rowProps}
    />
  );
}

/** The row on the Record screen. Like WatchSettingsRow, it is absent without a health store. */
export function WatchRow() {
  const { colors } = useTheme();
  return <WatchLink leading={<IconTile icon="watch" color={colors.metrics.power} />} />;
}

export function WatchSettingsRow() {
  return <WatchLink icon="watch" caption={null} />;
}
