import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ExpandableMap } from '../../../components/map/ExpandableMap.jsx';
import { getTrackColorIndex } from '../../../components/map/mapTheme.js';
import { useLiveRoute } from '../../../data/record/useLiveRoute.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { createStyles } from '../../../theme/createStyles.js';
import { RouteBanner } from '../../Routes/live/RouteBanner.jsx';
import { RouteMenuButton } from '../../Routes/live/RouteMenuButton.jsx';

// The track's colours span this fraction of the average speed, centred on it.
const COLOR_SPEED_RANGE = 0.6;

function getColorIndex({ speedMps }, { avgSpeedMps }) {
  const fraction = 0.5 + (avgSpeedMps ? speedMps / avgSpeedMps - 1 : 0) / COLOR_SPEED_RANGE;
  return getTrackColorIndex(fraction);
}

/** TrackMap's `route` for the route guide's snapshot. */
function useFollowedRoute(guidance) {
  const { t } = useTranslation('routes');
  const { formatDate } = useFormatter();
  if (!guidance) return null;
  const { geometry, progressM, heading, wayBack, race } = guidance;
  const rival = race?.position && {
    ...race.position,
    isBest: race.isBest,
    label: race.isBest ? t('race.bestBadge') : formatDate(race.localDate),
  };
  return {
    polyline: geometry.polyline,
    progressM,
    heading,
    returnPosition: wayBack?.position,
    rival,
  };
}

/** The track so far. `receiverPosition` stands in while the recording has no position of its own. */
export function LiveMap({ recording, receiverPosition, isLocked }) {
  const { t } = useTranslation('record');
  const styles = useStyles();
  const guidance = recording.guidance.route;
  const liveTrack = useLiveRoute(recording.routePointCount, point =>
    getColorIndex(point, recording.totals),
  );
  return (
    <View style={styles.frame}>
      {guidance && <RouteBanner guidance={guidance} />}
      <ExpandableMap
        {...liveTrack}
        label={t('live.map')}
        sport={recording.sport}
        position={recording.position ?? receiverPosition ?? liveTrack.livePoints.at(-1)}
        route={useFollowedRoute(guidance)}
        isFollowing
        isDisabled={isLocked}
        overlayHeader={
          guidance && <RouteBanner isCompact guidance={guidance} style={styles.overlayBanner} />
        }
        style={styles.map}
      >
        <RouteMenuButton
          hasRoute={Boolean(guidance)}
          isDisabled={isLocked}
          style={styles.menuButton}
        />
      </ExpandableMap>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  frame: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  map: { flexGrow: 1, minHeight: 140 },
  menuButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  overlayBanner: { flex: 1, borderRadius: radii.card },
}));
