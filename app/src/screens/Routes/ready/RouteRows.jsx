import { roundOrNull } from '@lapwing/shared/calc/rounding.js';
import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RouteThumbnail } from '../../../components/activity/RouteThumbnail.jsx';
import { IconTile } from '../../../components/content/IconTile.jsx';
import { ListRow } from '../../../components/content/ListRow.jsx';
import { Chip, ChipRow } from '../../../components/controls/Chip.jsx';
import { useOverlay } from '../../../components/overlay/useOverlay.js';
import { useListNearbyRoutesQuery, useListRoutesQuery } from '../../../data/routes/routesApi.js';
import { getErrorText } from '../../../i18n/getErrorText.js';
import { spacing } from '../../../theme/tokens.js';
import { RouteSheet } from '../RouteSheet.jsx';
import { useRouteCaption } from '../useRouteCaption.js';
import { RivalRow } from './RivalRow.jsx';

const NEARBY_RADIUS_M = 500;
// About 100 m, so that GPS drift rarely repeats the query.
const POSITION_DECIMAL_COUNT = 3;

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
