import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { RouteThumbnail } from '../../components/activity/RouteThumbnail.jsx';
import { ListRow } from '../../components/content/ListRow.jsx';
import { selectRecordSettings } from '../../data/record/recordSettingsSlice.js';
import { useRouteCaption } from './useRouteCaption.js';

/** A route serves any sport, so it takes the colour of the one that Record is set to. */
export function RouteListRow({ route, ...rowProps }) {
  const { t } = useTranslation('routes');
  const { sport } = useSelector(selectRecordSettings);
  const getCaption = useRouteCaption();
  return (
    <ListRow
      leading={<RouteThumbnail outline={route.routeOutline} sport={sport} size={44} />}
      title={route.name ?? t('choice.unnamed')}
      caption={getCaption(route)}
      {...rowProps}
    />
  );
}
