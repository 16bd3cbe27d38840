import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/content/Card.jsx';
import { Metric, MetricRow } from '../../components/content/Metric.jsx';
import { Text } from '../../components/content/Text.jsx';
import { IconButton } from '../../components/controls/IconButton.jsx';
import { useSubmitChange } from '../../components/form/useSubmitChange.js';
import { NavigationBar } from '../../components/layout/NavigationBar.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { ExpandableMap } from '../../components/map/ExpandableMap.jsx';
import { OptionSheet } from '../../components/overlay/OptionSheet.jsx';
import { showErrorToast } from '../../components/overlay/Toast.jsx';
import { useOverlay } from '../../components/overlay/useOverlay.js';
import { useUndoableChange } from '../../components/overlay/useUndoToast.js';
import { QueryView } from '../../components/status/QueryView.jsx';
import { useServiceCall } from '../../data/api.js';
import { usePlatformAdapters, useServices } from '../../data/dependencies.js';
import { useGetRouteQuery } from '../../data/routes/routesApi.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { spacing } from '../../theme/tokens.js';
import { FollowButton } from './FollowButton.jsx';
import { RouteProfile } from './RouteProfile.jsx';
import { useRouteTrack } from './useRouteTrack.js';

function RouteActions({ routeId, name }) {
  const { t } = useTranslation('routes');
  const navigation = useNavigation();
  const { shareSheet } = usePlatformAdapters();
  const callService = useServiceCall();
  const { applyChange } = useUndoableChange();
  const submitChange = useSubmitChange();
  const menu = useOverlay();
  const handlersByAction = {
    rename: async () => navigation.navigate('RenameRoute', { routeId, name }),
    reverse: () => applyChange(t('detail.reversed'), 'routes.reverseRoute', routeId),
    export: async () => shareSheet.shareFile(await callService('routes.exportRoute', routeId)),
    delete: () => submitChange(t('detail.deleted'), 'routes.deleteRoute', routeId),
  };
  return (
    <>
      <IconButton icon="dots-horizontal" label={t('detail.actions')} onPress={menu.open} />
      <OptionSheet
        title={name}
        options={[
          { value: 'rename', label: t('detail.rename'), icon: 'pencil-outline' },
          { value: 'reverse', label: t('detail.reverse'), icon: 'swap-horizontal' },
          { value: 'export', label: t('detail.export'), icon: 'export-variant' },
          {
            value: 'delete',
            label: t('actions.delete'),
            icon: 'trash-can-outline',
            isDestructive: true,
          },
        ]}
        isVisible={menu.isVisible}
        onSelect={action => handlersByAction[action]().catch(showErrorToast)}
        onClose={menu.close}
      />
    </>
  );
}

function RouteCard({ name, distanceM, geometry }) {
  const { t } = useTranslation('routes');
  const { formatQuantityParts } = useFormatter();
  const { polyline, elevationsM, ascentM, descentM } = geometry;
  const partsByName = {
    distance: formatQuantityParts('distance', distanceM),
    ascent: formatQuantityParts('elevation', ascentM),
    descent: formatQuantityParts('elevation', descentM),
  };
  return (
    <Card style={styles.card}>
      <ExpandableMap
        label={t('detail.map')}
        track={useRouteTrack(geometry)}
        route={{ polyline }}
        style={styles.map}
      />
      <View style={styles.content}>
        <Text role="heading" aria-level={2} variant="title">
          {name}
        </Text>
        <MetricRow>
          {Object.entries(partsByName).map(([key, parts]) => (
            <Metric key={key} caption={t(`detail.${key}`)} {...parts} />
          ))}
        </MetricRow>
        {elevationsM && <RouteProfile elevationsM={elevationsM} height={84} />}
      </View>
    </Card>
  );
}

export function RouteDetailScreen({ route: { params } }) {
  const { t } = useTranslation('routes');
  const { routeId } = params;
  const query = useGetRouteQuery(routeId);
  const { recorder } = useServices();
  const isLoaded = Boolean(query.data) && !query.isError;
  return (
    <Screen
      header={
        <NavigationBar title={t('route')}>
          {isLoaded && <RouteActions routeId={routeId} name={query.data.name} />}
        </NavigationBar>
      }
      footer={isLoaded && recorder && <FollowButton source={{ routeId }} />}
    >
      <QueryView query={query}>{route => <RouteCard {...route} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: 0, overflow: 'hidden' },
  map: { flexGrow: 1, minHeight: 220 },
  content: { gap: spacing.md, padding: spacing.lg },
});
