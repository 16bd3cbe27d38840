import { decodePath } from '@lapwing/shared/paths/pathCodec.js';
import { medianBy } from 'es-toolkit/math';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/content/Badge.jsx';
import { Card } from '../../components/content/Card.jsx';
import { ListCard, ListRow } from '../../components/content/ListRow.jsx';
import { Text } from '../../components/content/Text.jsx';
import { NavigationBar } from '../../components/layout/NavigationBar.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { SectionLabel } from '../../components/layout/SectionLabel.jsx';
import { useIsNarrow } from '../../components/layout/useIsNarrow.js';
import { TrackMap } from '../../components/map/TrackMap.jsx';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { QueryView } from '../../components/status/QueryView.jsx';
import { useServices } from '../../data/dependencies.js';
import { useGetRouteAttemptsQuery } from '../../data/list/sameRouteApi.js';
import { useCountText } from '../../i18n/useCountText.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { spacing } from '../../theme/tokens.js';
import { FollowButton } from '../Routes/FollowButton.jsx';
import { AttemptChart } from './AttemptChart.jsx';
import { RouteNameButton } from './RouteNameButton.jsx';
import { useShowRouteInList } from './SameRouteCard.jsx';

const LATEST_ATTEMPT_COUNT = 5;

function RouteSummary({ route: { sport, path }, name, attempts }) {
  const { t } = useTranslation('views');
  const { formatNumber, formatQuantity } = useFormatter();
  const track = useMemo(() => decodePath(path), [path]);
  const getMedian = field =>
    medianBy(
      attempts.filter(attempt => attempt[field] > 0),
      attempt => attempt[field],
    );
  const facts = [
    formatQuantity('distance', getMedian('distanceM'), { sport }),
    getMedian('ascentM') &&
      t('sameRoute.ascent', { value: formatQuantity('elevation', getMedian('ascentM')) }),
    attempts.find(({ place }) => place)?.place.split(',')[0],
  ];
  return (
    <Card style={styles.card}>
      <TrackMap label={t('sameRoute.map')} track={track} style={styles.map} />
      <View style={styles.summary}>
        <View style={styles.fill}>
          <Text role="heading" aria-level={2} variant="title">
            {name ?? t('sameRoute.unnamed')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </View>
        <View accessible>
          <Text variant="title" align="right">
            {formatNumber(attempts.length)}
          </Text>
          <Text variant="caption" color="textSecondary" align="right" maxFontSizeMultiplier={1.4}>
            {t('sameRoute.timesUnit', { count: attempts.length })}
          </Text>
        </View>
      </View>
    </Card>
  );
}

function AttemptRow({ attempt: { localDate, sport, avgSpeedMps, durationS, rank }, onPress }) {
  const { t } = useTranslation('views');
  const { formatDate, formatDuration, formatQuantity } = useFormatter();
  const isNarrow = useIsNarrow();
  const speedText = formatQuantity('speed', avgSpeedMps, { sport });
  return (
    <ListRow
      title={formatDate(localDate)}
      caption={isNarrow && speedText}
      onPress={onPress}
      trailing={
        <>
          {rank === 1 && <Badge tone="warning" icon="trophy" label={t('sameRoute.best')} />}
          {!isNarrow && (
            <Text variant="small" color="textSecondary" isTabular>
              {speedText}
            </Text>
          )}
          <Text weight="bold" isTabular>
            {formatDuration(durationS)}
          </Text>
        </>
      }
    />
  );
}

/** The attempts on the route of `params.activityId`. */
export function SameRouteScreen({ navigation, route: { params } }) {
  const { t } = useTranslation('views');
  const getCountText = useCountText('views');
  const showRouteInList = useShowRouteInList();
  const { recorder } = useServices();
  const query = useGetRouteAttemptsQuery(params.activityId);
  const header = (
    <NavigationBar title={t('sameRoute.title')}>
      {query.data && <RouteNameButton route={query.data.route} name={query.data.name} />}
    </NavigationBar>
  );
  const { sport, isVirtual } = query.data?.route ?? {};
  const footer = recorder && sport && !isVirtual && (
    <FollowButton source={{ activityId: query.data.activityId }} sport={sport} />
  );
  const empty = (
    <EmptyState
      icon="map-marker-path"
      title={t('sameRoute.missingTitle')}
      message={t('sameRoute.missingMessage')}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <QueryView query={query} empty={empty}>
        {({ route, name, attempts }) => (
          <>
            <RouteSummary route={route} name={name} attempts={attempts} />
            {attempts.length > 1 && <AttemptChart sport={route.sport} attempts={attempts} />}
            <SectionLabel
              title={t('sameRoute.latest')}
              actionLabel={getCountText('sameRoute.showAll', attempts.length)}
              onActionPress={() => showRouteInList(route)}
            />
            <ListCard>
              {attempts
                .filter(({ rank }, index) => index < LATEST_ATTEMPT_COUNT || rank === 1)
                .map(attempt => (
                  <AttemptRow
                    key={attempt.id}
                    attempt={attempt}
                    onPress={() => navigation.push('ActivityDetail', { activityId: attempt.id })}
                  />
                ))}
            </ListCard>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  map: { height: 180 },
  summary: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  fill: { flex: 1 },
});
