import { mapSeries } from '@lapwing/shared/track/mapSeries.js';
import { mapValues } from 'es-toolkit/object';
import { useMemo } from 'react';
import { findNearestIndex } from '../../../components/chart/seriesGeometry.js';
import { TrackMap } from '../../../components/map/TrackMap.jsx';
import { useHighlight } from '../range/selection.js';
import { computeColorScale } from './computeColorScale.js';
import { TrackLegend } from './TrackLegend.jsx';
import { useCursor, useTrack } from './trackModel.js';

const CONTEXT_POINT_COUNT = 200;

/**
 * The `points` that a map draws, of which the first has `firstIndex`. The points that a zoom adds reach
 * only a map that follows it, and a fixed one is not sent the far parts of the track again.
 */
function useMapPoints({ hasCursor, isInteractive }) {
  const { overview, wholeOverview, shownIndexes } = useTrack();
  const series = hasCursor ? overview : wholeOverview;
  const indexes = series === wholeOverview || isInteractive ? null : shownIndexes;
  return useMemo(() => {
    if (!indexes) return { points: series, firstIndex: 0 };
    const firstIndex = Math.max(0, indexes.startIndex - CONTEXT_POINT_COUNT);
    const endIndex = indexes.endIndex + CONTEXT_POINT_COUNT;
    return { points: mapSeries(series, values => values.slice(firstIndex, endIndex)), firstIndex };
  }, [series, indexes]);
}

const useMapIndexes = (indexes, firstIndex) =>
  useMemo(() => indexes && mapValues(indexes, index => index - firstIndex), [indexes, firstIndex]);

function CursorMap({ hasCursor, points, firstIndex, onTrackPress, ...mapProps }) {
  const { activityId, sport, overview, times, cursor, shownIndexes } = useTrack();
  const index = useCursor(cursorIndex => (hasCursor ? cursorIndex : null));
  const position = useMemo(() => {
    const lat = overview.lat[index] ?? null;
    return lat === null ? null : { lat, lon: overview.lon[index] };
  }, [overview, index]);

  function handleTrackPress(pressedIndex) {
    const sharesIndexes = hasCursor || points === overview;
    cursor.setValue(
      sharesIndexes ? firstIndex + pressedIndex : findNearestIndex(times, points.t[pressedIndex]),
    );
    onTrackPress?.();
  }

  return (
    <TrackMap
      activityId={activityId}
      track={points}
      sport={sport}
      position={position}
      highlight={useMapIndexes(useHighlight(hasCursor), firstIndex)}
      focus={useMapIndexes(hasCursor ? shownIndexes : null, firstIndex)}
      onTrackPress={handleTrackPress}
      {...mapProps}
    />
  );
}

/** The activity's track, coloured by the chosen metric, with its cursor and selection. */
export function ActivityMap({ hasLegend = false, hasCursor = true, children, ...mapProps }) {
  const { wholeOverview, colorMetric, metrics } = useTrack();
  const { points, firstIndex } = useMapPoints({ hasCursor, ...mapProps });
  const { name, isPace } = colorMetric ?? {};
  const colorScale = useMemo(
    () =>
      name
        ? computeColorScale({ values: wholeOverview[name], isPace, drawnValues: points[name] })
        : null,
    [wholeOverview, points, name, isPace],
  );
  return (
    <CursorMap
      {...mapProps}
      hasCursor={hasCursor}
      points={points}
      firstIndex={firstIndex}
      colorIndexes={colorScale?.colorIndexes}
    >
      {children}
      {hasLegend && metrics.length > 0 && <TrackLegend colorScale={colorScale} />}
    </CursorMap>
  );
}
