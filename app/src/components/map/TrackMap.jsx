import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlatformAdapters, useServices } from '../../data/dependencies.js';
import { useListStreetMapsQuery } from '../../data/detail/detailApi.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { createStyles } from '../../theme/createStyles.js';
import { useTheme } from '../../theme/ThemeProvider.jsx';
import { Chip } from '../controls/Chip.jsx';
import { IconButton } from '../controls/IconButton.jsx';
import { createMapTheme } from './mapTheme.js';
import { useMapPage } from './useMapPage.js';

const DEFAULT_PADDING = { top: 20, right: 20, bottom: 24, left: 20 };
const NO_STREET_MAPS = [];

function NoStreetsLink({ onPress, style }) {
  const { t } = useTranslation('detail');
  return (
    <Chip
      icon="map-outline"
      trailingIcon="chevron-right"
      label={t('streetMaps.noStreets')}
      aria-label={t('streetMaps.noStreetsAction')}
      onPress={onPress}
      style={style}
    />
  );
}

/** Null while they load. */
function useAvailableStreetMaps() {
  const { data } = useListStreetMapsQuery();
  // Compared by content, because each change makes the page reload its tiles.
  const json = JSON.stringify(data?.filter(streetMap => streetMap.isAvailable) ?? null);
  return useMemo(() => JSON.parse(json), [json]);
}

/**
 * The offline map. `style` gives it a size, and `children` are laid over it. A prop is sent to the
 * page whenever its identity changes, so objects and arrays should be memoized.
 *
 * - `track`: columns `{lat, lon, distM?, isBreak?}`. The view fits it, inside `padding`.
 * - `sport`: chooses the unit of the distance markers.
 * - `colorIndexes`: a result of getTrackColorIndex, or null, for each point of `track`.
 * - `trackColors`: replaces the gradient that `colorIndexes` refer to.
 * - `highlight`: `{startIndex, endIndex}`. The rest of a track of one colour is dimmed.
 * - `focus`: the same for a part of `track` that the view fits instead.
 * - `position`: `{lat, lon}` of the marker. With `isFollowing`, the view stays centred on it.
 * - `livePoints`: an append-only array of `{lat, lon, distM, isBreak?, colorIndex?}`, of which the
 *   first `livePointCount` are drawn. Only new points are sent; another array starts over.
 * - `route`: `{polyline, progressM, heading, returnPosition, rival}` of a route that is being
 *   followed. `rival` is `{lat, lon, label, isBest}`, and `heading` is in radians from north.
 * - `heat`: `{pathIds, area, onDrawn({visibleCount, area}), onPress(pathIds), onError}` of a heat map,
 *   which replaces the grey routes. The view fits `area`.
 * - `onStreetMapsPress`: makes the map say where it has no streets, as a link.
 * - `activityId`: the activity to leave out of the grey routes.
 * - `isInteractive`: allows panning and zooming. `onTrackPress(index)` works without it.
 */
export function TrackMap({
  label,
  track,
  sport,
  colorIndexes = null,
  trackColors,
  highlight = null,
  focus = null,
  position = null,
  isFollowing = false,
  livePoints,
  livePointCount = livePoints?.length,
  route,
  heat,
  activityId,
  isInteractive = false,
  hasZoomButtons = false,
  padding = DEFAULT_PADDING,
  onTrackPress,
  onTrackDrawn,
  onStreetMapsPress,
  style,
  children,
}) {
  const { t } = useTranslation('detail');
  const { mapView: MapView } = usePlatformAdapters();
  const { list, maps } = useServices();
  const styles = useStyles();
  const [hasStreets, setHasStreets] = useState(true);
  const streetMaps = useAvailableStreetMaps();
  const appTheme = useTheme();
  const theme = useMemo(() => createMapTheme(appTheme, trackColors), [appTheme, trackColors]);
  const pageStyle = useMemo(() => ({ backgroundColor: theme.land }), [theme]);
  const { lat, lon, distM, isBreak } = track ?? {};
  const pageTrack = useMemo(
    () => (lat ? { lat, lon, distM, isBreak } : null),
    [lat, lon, distM, isBreak],
  );

  const { page, viewProps } = useMapPage({
    state: {
      theme,
      streetMaps: streetMaps ?? NO_STREET_MAPS,
      distanceUnitM: useFormatter().getUnit('distance', sport).toStored(1),
      attribution: useMemo(() => t('map.attribution'), [t]),
      track: pageTrack,
      colorIndexes,
      highlight,
      focus,
      isDimmed: highlight !== null && !colorIndexes,
      position,
      heading: route?.heading ?? null,
      routePolyline: route?.polyline ?? null,
      routeProgressM: route?.progressM ?? 0,
      returnPosition: route?.returnPosition ?? null,
      rival: route?.rival ?? null,
      heatPathIds: heat?.pathIds ?? null,
      area: heat?.area ?? null,
      isFollowing,
      isInteractive,
      padding,
    },
    livePoints,
    livePointCount,
    methods: {
      readTiles: range => maps.readTiles(range),
      listRoutes: bounds => maps.listRoutes({ bounds, excludedActivityId: activityId }),
      readPaths: pathIds => list.readPaths(pathIds),
      onHeatDrawn: view => void heat?.onDrawn(view),
      onHeatPress: pathIds => void heat?.onPress(pathIds),
      onHeatError: () => void heat?.onError(),
      onTrackPress: index => void onTrackPress?.(index),
      onCoverageChange: setHasStreets,
      onTrackDrawn: () => void onTrackDrawn?.(),
    },
  });

  return (
    <View style={[styles.container, style]}>
      <MapView {...viewProps} label={label} isInteractive={isInteractive} style={pageStyle} />
      {hasZoomButtons && (
        <View style={styles.zoomButtons}>
          <IconButton
            isRepeatable
            icon="plus"
            label={t('map.zoomIn')}
            onPress={() => page.changeZoom(1)}
          />
          <IconButton
            isRepeatable
            icon="minus"
            label={t('map.zoomOut')}
            onPress={() => page.changeZoom(-1)}
          />
        </View>
      )}
      {onStreetMapsPress && streetMaps && !hasStreets && (
        <NoStreetsLink onPress={onStreetMapsPress} style={styles.noStreetsLink} />
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { overflow: 'hidden', backgroundColor: colors.mapLand },
  // Below the row of buttons that a screen lays over the map.
  zoomButtons: { position: 'absolute', top: 56, right: 10, gap: 2 },
  noStreetsLink: { position: 'absolute', top: 56, left: 14 },
}));
