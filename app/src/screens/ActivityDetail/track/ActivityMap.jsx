import { useMemo } from 'react';
import { TrackMap } from '../../../components/map/TrackMap.jsx';
import { useHighlight } from '../range/selection.js';
import { computeColorScale } from './computeColorScale.js';
import { TrackLegend } from './TrackLegend.jsx';
import { useCursor, useTrack } from './trackModel.js';

function CursorMap({ hasCursor = true, ...mapProps }) {
  const { activityId, sport, overview, cursor, shownIndexes } = useTrack();
  const highlight = useHighlight(hasCursor);
  const index = useCursor(cursorIndex => (hasCursor ? cursorIndex : null));
  const position = useMemo(() => {
    const lat = overview.lat[index] ?? null;
    return lat === null ? null : { lat, lon: overview.lon[index] };
  }, [overview, index]);
  return (
    <TrackMap
      activityId={activityId}
      track={overview}
      sport={sport}
      position={position}
      highlight={highlight}
      focus={hasCursor ? shownIndexes : null}
      onTrackPress={cursor.setValue}
      {...mapProps}
    />
  );
}

/** The activity's track, coloured by the chosen metric, with its cursor and selection. */
export function ActivityMap({ hasLegend = false, children, ...mapProps }) {
  const { colorMetric, metrics } = useTrack();
  const colorScale = useMemo(() => colorMetric && computeColorScale(colorMetric), [colorMetric]);
  return (
    <CursorMap {...mapProps} colorIndexes={colorScale?.colorIndexes}>
      {children}
      {hasLegend && metrics.length > 0 && <TrackLegend colorScale={colorScale} />}
    </CursorMap>
  );
}
