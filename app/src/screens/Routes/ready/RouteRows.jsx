import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RouteThumbnail } from '../../../components/activity/RouteThumbnail.jsx';
import { IconTile } from '../../../components/content/IconTile.jsx';
import { ListRow } from '../../../components/content/ListRow.jsx';
import { useOverlay } from '../../../components/overlay/useOverlay.js';
import { useListRoutesQuery } from '../../../data/routes/routesApi.js';
import { getErrorText } from '../../../i18n/getErrorText.js';
import { RouteSheet } from '../RouteSheet.jsx';
import { useRouteCaption } from '../useRouteCaption.js';

/** The rows of the ready view for `choice`, a result of useRouteChoice. */
export function RouteRows({ choice }) {
  const { t } = useTranslation('routes');
  const navigation = useNavigation();
  const sheet = useOverlay();
  const { sport, source, plan, error, setSource } = choice;
  const hasNoRoutes = useListRoutesQuery().data?.length === 0 && !source;
  const describeRoute = useRouteCaption();
  const formatRoute = ({ name, distanceM, attemptCount }) =>
    name ? `${name} · ${describeRoute({ distanceM })}` : describeRoute({ distanceM, attemptCount });

  function getCaption() {
    if (plan) return formatRoute(plan);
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
      {sheet.isVisible && (
        <RouteSheet
          actions={[{ icon: 'close', title: t('choice.noRoute'), onPress: () => setSource(null) }]}
          source={source}
          onSelect={setSource}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
