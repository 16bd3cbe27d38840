import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/content/Icon.jsx';
import { ListGroup, ListRow } from '../../components/content/ListRow.jsx';
import { Button } from '../../components/controls/Button.jsx';
import { SectionLabel } from '../../components/layout/SectionLabel.jsx';
import { BottomSheet } from '../../components/overlay/BottomSheet.jsx';
import { QueryView } from '../../components/status/QueryView.jsx';
import { useListRoutesQuery } from '../../data/routes/routesApi.js';
import { RouteListRow } from './RouteListRow.jsx';

function RouteSection({ title, routes, source, onSelect }) {
  if (routes.length === 0) return null;
  function renderRoute(route) {
    const { id, activityId } = route;
    const routeSource = activityId ? { activityId } : { routeId: id };
    const isChosen = isEqual(routeSource, source);
    return (
      <RouteListRow
        key={activityId ?? id}
        route={route}
        role="radio"
        aria-checked={isChosen}
        hasChevron={false}
        trailing={isChosen && <Icon name="check" color="accentText" />}
        onPress={() => onSelect(routeSource)}
      />
    );
  }
  return (
    <>
      <SectionLabel title={title} />
      <ListGroup>{routes.map(renderRoute)}</ListGroup>
    </>
  );
}

/** Offers `actions` (props of a ListRow), `nearbyRoutes` and the saved routes. Each closes it. */
export function RouteSheet({ actions, nearbyRoutes = [], source, onSelect, onClose }) {
  const { t } = useTranslation('routes');
  const navigation = useNavigation();
  const query = useListRoutesQuery();
  const wrapWithClose = handler => value => {
    onClose();
    handler(value);
  };
  const sectionProps = { source, onSelect: wrapWithClose(onSelect) };
  const openRoutes = wrapWithClose(() => navigation.navigate('Routes'));
  return (
    <BottomSheet
      isVisible
      title={t('route')}
      footer={<Button variant="tonal" label={t('choice.manage')} onPress={openRoutes} />}
      onClose={onClose}
    >
      <ListGroup>
        {actions.map(({ onPress, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            {...rowProps}
            hasChevron={false}
            onPress={wrapWithClose(onPress)}
          />
        ))}
      </ListGroup>
      <RouteSection title={t('choice.nearby')} routes={nearbyRoutes} {...sectionProps} />
      <QueryView query={query}>
        {routes => <RouteSection title={t('choice.saved')} routes={routes} {...sectionProps} />}
      </QueryView>
    </BottomSheet>
  );
}
