import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListCard, ListRow } from '../../components/content/ListRow.jsx';
import { useGetRouteMatchesQuery } from '../../data/list/sameRouteApi.js';
import { useEntitlement } from '../../data/subscription/subscriptionApi.js';
import { useCountText } from '../../i18n/useCountText.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { RouteNameButton } from './RouteNameButton.jsx';

export function useShowRouteInList() {
  const navigation = useNavigation();
  return route => navigation.navigate('Activities', { filter: { route } });
}

/** How often an activity's route was done. Empty for a route done once that has no name. */
export function SameRouteCard({ activityId }) {
  const { t } = useTranslation('views');
  const navigation = useNavigation();
  const getCountText = useCountText('views');
  const { formatNumber } = useFormatter();
  const showRouteInList = useShowRouteInList();
  const hasPro = useEntitlement().status !== 'none';
  const { currentData: matches } = useGetRouteMatchesQuery(activityId);
  if (!(matches?.count > 1 || matches?.name)) return null;

  const { route, name, count, rank, rankedCount } = matches;
  const countText = getCountText('sameRoute.times', count);
  const rankText =
    rank === 1
      ? t('sameRoute.fastest')
      : t('sameRoute.rank', { rank: formatNumber(rank), total: formatNumber(rankedCount) });
  return (
    <ListCard>
      <View style={styles.row}>
        <ListRow
          icon="repeat"
          iconColor="accentText"
          title={countText}
          caption={name}
          onPress={() => showRouteInList(route)}
          style={styles.fill}
        />
        <RouteNameButton
          route={route}
          name={name}
          variant="plain"
          color="textSecondary"
          style={styles.nameButton}
        />
      </View>
      <ListRow
        icon={hasPro ? 'trophy-outline' : 'lock-outline'}
        iconColor={rank === 1 ? 'warningText' : 'textSecondary'}
        title={rank ? rankText : t('sameRoute.attempts')}
        caption={t(hasPro ? 'sameRoute.attemptsCaption' : 'sameRoute.proCaption')}
        onPress={() => navigation.navigate('SameRoute', { activityId })}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  nameButton: { marginLeft: 8, marginRight: -10 },
});
