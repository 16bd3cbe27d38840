import { useTranslation } from 'react-i18next';
import { getTrackColorIndex } from '../../../components/map/mapTheme.js';
import { TrackMap } from '../../../components/map/TrackMap.jsx';
import { useLiveRoute } from '../../../data/record/useLiveRoute.js';
import { createStyles } from '../../../theme/createStyles.js';

// The track's colours span this fraction of the average speed, centred on it.
const COLOR_SPEED_RANGE = 0.6;

function getColorIndex({ speedMps }, { avgSpeedMps }) {
  const fraction = 0.5 + (avgSpeedMps ? speedMps / avgSpeedMps - 1 : 0) / COLOR_SPEED_RANGE;
  return getTrackColorIndex(fraction);
}

/** The route so far. `receiverPosition` stands in while the recording has no position of its own. */
export function LiveMap({ recording, receiverPosition }) {
  const { t } = useTranslation('record');
  const route = useLiveRoute(recording.routePointCount, point =>
    getColorIndex(point, recording.totals),
  );
  const position = recording.position ?? receiverPosition ?? route.livePoints.at(-1);
  return (
    <TrackMap
      {...route}
      label={t('live.map')}
      position={position}
      isFollowing
      style={useStyles().map}
    />
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  map: {
    flexGrow: 1,
    minHeight: 140,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
