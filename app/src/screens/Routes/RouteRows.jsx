import { roundOrNull } from '@lapwing/shared/calc/rounding.js';
import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { RouteThumbnail } from '../../components/activity/RouteThumbnail.jsx';
import { Badge } from '../../components/content/Badge.jsx';
import { IconTile } from '../../components/content/IconTile.jsx';
import { ListRow } from '../../components/content/ListRow.jsx';
import { Chip, ChipRow } from '../../components/controls/Chip.jsx';
import { OptionSheet } from '../../components/overlay/OptionSheet.jsx';
import { useOverlay } from '../../components/overlay/useOverlay.js';
import { chooseRival, chooseRoute, routeChoiceSlice } from '../../data/routes/routeChoiceSlice.js';
import {
  useGetRoutePlanQuery,
  useListNearbyRoutesQuery,
  useListRouteAttemptsQuery,
  useListRoutesQuery,
} from '../../data/routes/routesApi.js';
import { useEntitlement } from '../../data/subscription/subscriptionApi.js';
import { getErrorText } from '../../i18n/getErrorText.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { spacing } from '../../theme/tokens.js';
import { useRouteCaption } from './RouteListRow.jsx';
import { RouteSheet } from './RouteSheet.jsx';

const NEARBY_RADIUS_M = 500;
// About 100 m, so that GPS drift rarely repeats the query.
const POSITION_DECIMAL_COUNT = 3;

/** The chosen route's `source` and `rival`, and the `plan` that the recorder takes for them. */
export function useRouteChoice({ sport, isIndoor }) {
  const dispatch = useDispatch();
  const choice = useSelector(routeChoiceSlice.selectSlice);
  const source = isIndoor ? null : choice.source;
  const rival = useEntitlement().canEdit ? choice.rival : 'none';
  const query = useGetRoutePlanQuery(source ? { ...source, sport, rival } : skipToken);
  const error = source ? query.error : undefined;
  const plan = (source && !error && query.currentData) || null;
  return {
    sport,
    source,
    rival,
    plan,
    error,
    isLoading: Boolean(source) && !plan && !error,
    setSource: nextSource => dispatch(chooseRoute(nextSource)),
  };
}

/** The attempt to race, on a route that has any. */
function RivalRow({ source, sport, rival }) {
  const { t } = useTranslation('routes');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { formatDate, formatDuration } = useFormatter();
  const sheet = useOverlay();
  const { attemptCount, attempts } =
    useListRouteAttemptsQuery({ ...source, sport }).currentData ?? {};
  if (!attemptCount) return null;

  const leading = <IconTile icon="trophy" color="warningText" />;
  if (attempts.length === 0) {
    return (
      <ListRow
        leading={leading}
        title={t('race.lockedTitle')}
        caption={t('race.locked')}
        trailing={<Badge tone="accent" label={t('race.pro')} />}
        onPress={() => navigation.navigate('Paywall')}
      />
    );
  }
  const [best, ...others] = attempts;
  const options = [
    { value: 'none', label: t('race.nobody') },
    {
      value: 'best',
      label: t('race.best'),
      caption: `${formatDuration(best.durationS)} · ${formatDate(best.localDate)}`,
    },
    ...others.map(({ id, localDate, durationS }) => ({
      value: id,
      label: formatDate(localDate),
      caption: formatDuration(durationS),
    })),
  ];
  const { value, label, caption } = options.find(option => option.value === rival) ?? options[1];
  return (
    <>
      <ListRow
        leading={leading}
        title={t('race.title')}
        caption={caption ? `${label} · ${caption}` : label}
        onPress={sheet.open}
      />
      <OptionSheet
        isVisible={sheet.isVisible}
        title={t('race.title')}
        options={options}
        value={value}
        onSelect={nextRival => dispatch(chooseRival(nextRival))}
        onClose={sheet.close}
      />
    </>
  );
}

function useNearbyRoutes(sport, position) {
  const roundDegrees = degrees => roundOrNull(degrees, POSITION_DECIMAL_COUNT);
  const request = position && {
    sport,
    lat: roundDegrees(position.lat),
    lon: roundDegrees(position.lon),
    radiusM: NEARBY_RADIUS_M,
  };
  return useListNearbyRoutesQuery(request ?? skipToken).data ?? [];
}

/** The rows of the ready view for `choice`, a result of useRouteChoice. */
export function RouteRows({ choice, position }) {
  const { t } = useTranslation('routes');
  const navigation = useNavigation();
  const sheet = useOverlay();
  const { sport, source, plan, error, setSource } = choice;
  const nearbyRoutes = useNearbyRoutes(sport, position);
  const hasNoRoutes =
    useListRoutesQuery().data?.length === 0 && nearbyRoutes.length === 0 && !source;
  const describeRoute = useRouteCaption();
  const formatRoute = ({ name, distanceM, attemptCount }) =>
    name ? `${name} · ${describeRoute({ distanceM })}` : describeRoute({ distanceM, attemptCount });

  function getCaption() {
    if (plan) return formatRoute({ ...plan, name: plan.name ?? t('choice.unnamed') });
    if (error) return getErrorText(error);
    return t(source ? 'choice.loading' : 'choice.none');
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon="map-marker-path" color="successText" />}
        title={t('route')}
        caption={getCaption()}
        trailing={plan && <RouteThumbnail outline={plan.routeOutline} sport={sport} size={44} />}
        onPress={hasNoRoutes ? () => navigation.navigate('Routes') : sheet.open}
      />
      {source && <RivalRow {...choice} />}
      {!source && nearbyRoutes.length > 0 && (
        <ChipRow isScrollable style={styles.suggestions}>
          {nearbyRoutes.map(route => (
            <Chip
              key={route.activityId}
              icon="history"
              label={formatRoute(route)}
              aria-label={t('choice.follow', { name: formatRoute(route) })}
              onPress={() => setSource({ activityId: route.activityId })}
            />
          ))}
        </ChipRow>
      )}
      {sheet.isVisible && (
        <RouteSheet
          actions={[{ icon: 'close', title: t('choice.noRoute'), onPress: () => setSource(null) }]}
          nearbyRoutes={nearbyRoutes}
          source={source}
          onSelect={setSource}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: { marginTop: -spacing.sm, marginBottom: spacing.xxs },
});
