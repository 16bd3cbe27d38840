import { compact } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { RouteThumbnail } from '../../components/activity/RouteThumbnail.jsx';
import { ListRow } from '../../components/content/ListRow.jsx';
import { selectRecordSettings } from '../../data/record/recordSettingsSlice.js';
import { useFormatter } from '../../i18n/useFormatter.js';

/** Returns `getCaption(route)`, such as "9.08 km · 86 m ascent" or "5.00 km · 23 times". */
export function useRouteCaption() {
  const { t } = useTranslation('routes');
  const { formatQuantity } = useFormatter();
  return ({ distanceM, ascentM, attemptCount }) =>
    compact([
      formatQuantity('distance', distanceM),
      ascentM && t('ascent', { ascent: formatQuantity('elevation', ascentM) }),
      attemptCount && t('timesCount', { count: attemptCount }),
    ]).join(' · ');
}

/** A route serves any sport, so it takes the colour of the one that Record is set to. */
export function RouteListRow({ route, ...rowProps }) {
  const { t } = useTranslation('routes');
  const { sport } = useSelector(selectRecordSettings);
  const { formatQuantity } = useFormatter();
  const getCaption = useRouteCaption();
  const title = route.name ?? formatQuantity('distance', route.distanceM);
  return (
    <ListRow
      leading={<RouteThumbnail outline={route.routeOutline} sport={sport} size={44} />}
      title={title}
      caption={route.name ? getCaption(route) : t('timesCount', { count: route.attemptCount })}
      {...rowProps}
    />
  );
}
