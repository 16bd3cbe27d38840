import { createObservableValue } from '@lapwing/shared/createObservableValue.js';
import { sortBy } from 'es-toolkit/array';
import { createContext, useContext, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { describeMetric, listMetricNames } from '../../../components/activity/metrics.js';
import { useValueFormat } from '../../../components/activity/useValueFormat.js';
import { selectChartChoices, setChartChoices } from '../../../data/detail/chartChoicesSlice.js';
import { useObservableValue } from '../../../data/useObservableValue.js';
import { useTheme } from '../../../theme/ThemeProvider.jsx';
import { resolveChoices } from './chartChoices.js';
import { useTrackView } from './useTrackView.js';

export const TrackContext = createContext(null);

function listMetrics({ overview, seriesInfo, format, colors }) {
  const fallbackColors = [colors.series[0], colors.sports.strength, colors.sports.swim];
  // Without a route, elevation is mostly the barometer's drift, so it is offered last.
  const names = sortBy(listMetricNames(Object.keys(overview)), [
    name => name === 'eleM' && !overview.lat,
  ]);
  return names.map((name, index) => {
    const metric = describeMetric(name, seriesInfo, format);
    const color = colors.metrics[metric.quantity] ?? fallbackColors[index % fallbackColors.length];
    return { ...metric, color, values: overview[name] };
  });
}

/**
 * What the maps, the chart and the laps of one activity share, as the value of TrackContext.
 * `initialView` can have the `selection` and the `zoomRange` to start with.
 */
export function useTrackModel(activity, wholeOverview, initialView) {
  const { id: activityId, sport, seriesInfo } = activity;
  const view = useTrackView(activity, wholeOverview, initialView);
  const { overview } = view;
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const format = useValueFormat(sport);
  const choices = useSelector(state => selectChartChoices(state, sport));
  // The cursor is outside React's state, so that a scrub renders only the parts that show it.
  const points = useMemo(() => ({ overview, cursor: createObservableValue(null) }), [overview]);
  const metrics = useMemo(
    () => listMetrics({ overview, seriesInfo, format, colors }),
    [overview, seriesInfo, format, colors],
  );
  return useMemo(
    () => ({
      ...view,
      ...points,
      ...resolveChoices(choices, { metrics, sport, hasDistance: Boolean(points.overview.distM) }),
      activityId,
      sport,
      format,
      metrics,
      hasMap: Boolean(points.overview.lat),
      saveChoices: changes => dispatch(setChartChoices({ sport, ...changes })),
    }),
    [view, points, choices, metrics, activityId, sport, format, dispatch],
  );
}

export const useTrack = () => useContext(TrackContext);

/** The index of the overview point under the cursor, or null; or what `selectValue` derives from it. */
export const useCursor = selectValue => useObservableValue(useTrack().cursor, selectValue);
