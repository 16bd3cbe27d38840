import {
  getZoomRange,
  moveBound,
  resolvePressedIndex,
} from '@lapwing/shared/chart/rangeSelection.js';
import { clamp } from 'es-toolkit/math';
import { isEqual } from 'es-toolkit/predicate';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { describeValue } from '../../../components/activity/activityValues.js';
import { buildChartModel } from '../../../components/activity/buildChartModel.js';
import { describeMetric } from '../../../components/activity/metrics.js';
import { Card } from '../../../components/content/Card.jsx';
import { Metric, MetricRow } from '../../../components/content/Metric.jsx';
import { IconButton } from '../../../components/controls/IconButton.jsx';
import { SegmentedControl } from '../../../components/controls/SegmentedControl.jsx';
import { SelectChip } from '../../../components/controls/SelectChip.jsx';
import { FormLoader } from '../../../components/form/FormLoader.jsx';
import { TrackMap } from '../../../components/map/TrackMap.jsx';
import { showToast } from '../../../components/overlay/Toast.jsx';
import { useGetActivityQuery, useGetOverviewSeriesQuery } from '../../../data/detail/detailApi.js';
import { spacing } from '../../../theme/tokens.js';
import { TrackContext, useTrack, useTrackModel } from '../track/trackModel.js';
import { RangeChart } from './RangeChart.jsx';
import { RangeOverview } from './RangeOverview.jsx';
import { BOUNDS, useHighlight, useRangeSelection, useSelectionTotals } from './selection.js';

// A shorter share of the activity opens zoomed.
const MAX_ZOOMED_RATIO = 0.25;
// A step button moves a handle by about a pixel, within these limits.
const STEPS_PER_CHART = 300;
const MAX_STEP_S = 5;
const HEIGHTS = {
  short: { map: 150, chart: 112 },
  tall: { map: 184, chart: 112 },
  large: { map: 240, chart: 150 },
};
const MIN_LARGE_SIZE = { cardWidth: 560, windowHeight: 760 };
// The route stays below the series chip, so that all of it can be tapped.
const MAP_PADDING = { top: 46, right: 20, bottom: 20, left: 20 };

function RangeProvider({ activity, overview, range, activeBound, children }) {
  const { axisEndS } = activity;
  const isShort = range && range.endS - range.startS < MAX_ZOOMED_RATIO * axisEndS;
  const track = useTrackModel(activity, overview, {
    selection: { startS: 0, endS: axisEndS, ...range, activeBound },
    zoomRange: isShort ? getZoomRange(range, axisEndS) : null,
  });
  return <TrackContext value={track}>{children}</TrackContext>;
}

/** Provides the TrackContext for a screen's `params`, with their `range` or everything selected. */
export function RangeLoader({ title, params: { activityId, range }, ...providerProps }) {
  const activityQuery = useGetActivityQuery(activityId);
  const overviewQuery = useGetOverviewSeriesQuery(activityId);
  return (
    <FormLoader title={title} query={activityQuery}>
      {activity => (
        <FormLoader title={title} query={overviewQuery}>
          {overview => (
            <RangeProvider
              {...providerProps}
              activity={activity}
              overview={overview}
              range={range}
            />
          )}
        </FormLoader>
      )}
    </FormLoader>
  );
}

function RangeMap({ minHeight, children }) {
  const { activity, overview, times, selection, shownIndexes, format } = useTrack();
  const highlight = useHighlight();

  function handleTrackPress(pressedIndex) {
    const selected = selection.getValue();
    const { activeBound } = selected;
    const index = resolvePressedIndex(overview, highlight.startIndex, activeBound, pressedIndex);
    if (index === null)
      return showToast({ message: format.t('repair:range.noLaterPass'), tone: 'warning' });
    const moved = moveBound(selected, activeBound, times[index], activity.axisEndS);
    selection.setValue({ ...moved, activeBound: 'endS' });
  }

  return (
    <TrackMap
      isInteractive
      label={format.t('repair:range.map')}
      activityId={activity.id}
      track={overview}
      sport={activity.sport}
      highlight={highlight}
      focus={shownIndexes}
      padding={MAP_PADDING}
      onTrackPress={handleTrackPress}
      style={[styles.growing, { minHeight }]}
    >
      <View style={styles.mapChip}>{children}</View>
    </TrackMap>
  );
}

function RangeMetrics({ speedFormat }) {
  const { activity, format } = useTrack();
  const totals = useSelectionTotals();
  const hasDistance = activity.distanceM > 0;
  const metrics = [
    hasDistance && { field: 'distanceM', caption: format.t('repair:range.selected') },
    { field: 'durationS', caption: format.t('repair:range.time') },
    activity.ascentM > 0 && { field: 'ascentM' },
    hasDistance
      ? { field: 'avgSpeedMps', valueFormat: speedFormat }
      : activity.avgHr && { field: 'avgHr' },
  ];
  return (
    <MetricRow>
      {metrics.filter(Boolean).map(({ field, caption, valueFormat = format }) => {
        const { label, value, unit } = describeValue(field, totals?.[field], valueFormat);
        return (
          <Metric
            key={field}
            testID={`range-${field}`}
            variant="subtitle"
            caption={caption ?? label}
            value={value}
            unit={unit}
          />
        );
      })}
    </MetricRow>
  );
}

/** Chooses the handle that the step buttons and a tap on the route move, and zooms. */
function HandleControls() {
  const { t } = useTranslation('repair', { keyPrefix: 'range' });
  const { activity, selection, zoomRange, setZoomRange } = useTrack();
  const { axisEndS } = activity;
  const selected = useRangeSelection();
  const { activeBound } = selected;
  const shownS = zoomRange ? zoomRange.endS - zoomRange.startS : Infinity;
  const stepS = clamp(Math.round(shownS / STEPS_PER_CHART), 1, MAX_STEP_S);
  const moveBy = changeS =>
    selection.setValue(moveBound(selected, activeBound, selected[activeBound] + changeS, axisEndS));
  const nextZoomRange = getZoomRange(selected, axisEndS);
  const buttons = [
    { icon: 'chevron-left', label: t(`earlier.${activeBound}`), onPress: () => moveBy(-stepS) },
    { icon: 'chevron-right', label: t(`later.${activeBound}`), onPress: () => moveBy(stepS) },
    isEqual(nextZoomRange, zoomRange) || !nextZoomRange
      ? {
          icon: 'magnify-minus-outline',
          label: t('zoomOut'),
          isDisabled: !zoomRange,
          onPress: () => setZoomRange(null),
        }
      : {
          icon: 'magnify-plus-outline',
          label: t('zoomIn'),
          onPress: () => setZoomRange(nextZoomRange),
        },
  ];
  return (
    <View style={styles.controls}>
      <View style={styles.bounds}>
        <SegmentedControl
          label={t('activeBound')}
          options={BOUNDS.map(value => ({ value, label: t(value) }))}
          value={activeBound}
          onChange={bound => selection.setValue({ ...selected, activeBound: bound })}
        />
      </View>
      {buttons.map((button, index) => (
        <IconButton key={index} isRepeatable variant="tonal" size={34} {...button} />
      ))}
    </View>
  );
}

/** The map, the numbers and the chart on which a range is chosen, inside a RangeLoader. */
export function RangeEditor({ xAxisName, defaultSeriesName }) {
  const track = useTrack();
  const { format, hasMap } = track;
  const [isWide, setIsWide] = useState(false);
  const isTall = useWindowDimensions().height >= MIN_LARGE_SIZE.windowHeight;
  const heights = isTall ? HEIGHTS[isWide ? 'large' : 'tall'] : HEIGHTS.short;
  const [seriesName, setSeriesName] = useState(defaultSeriesName);
  // As a pace, a vehicle's speed would hardly stand out and a stop would have no value.
  const speedFormat = useMemo(() => ({ ...format, sport: 'other' }), [format]);
  const { shownTrack, model, metrics } = useMemo(() => {
    const speedMetric = describeMetric('speedMps', {}, speedFormat);
    const unit = speedFormat.formatter.getUnit('speed', speedFormat.sport).label;
    const speedLabel = speedFormat.t('labelWithUnit', { label: speedMetric.label, unit });
    const allMetrics = track.metrics.map(metric =>
      metric.name === 'speedMps' ? { ...metric, ...speedMetric, label: speedLabel } : metric,
    );
    const metric = allMetrics.find(({ name }) => name === seriesName) ?? allMetrics[0];
    const shown = {
      ...track,
      plottedMetrics: metric ? [metric] : [],
      xAxisName: track.overview.distM ? xAxisName : 'time',
    };
    return {
      shownTrack: shown,
      model: buildChartModel(shown, { isStacked: true }),
      metrics: allMetrics,
    };
  }, [track, seriesName, xAxisName, speedFormat]);
  const seriesChip = metrics.length > 1 && (
    <SelectChip
      label={format.t('repair:range.series')}
      options={metrics.map(({ name, label }) => ({ value: name, label }))}
      value={shownTrack.plottedMetrics[0].name}
      onChange={setSeriesName}
    />
  );

  return (
    <Card
      onLayout={event => setIsWide(event.nativeEvent.layout.width >= MIN_LARGE_SIZE.cardWidth)}
      style={[styles.card, hasMap && styles.growing]}
    >
      {hasMap && <RangeMap minHeight={heights.map}>{seriesChip}</RangeMap>}
      <View style={styles.body}>
        <RangeMetrics speedFormat={speedFormat} />
        {!hasMap && <View style={styles.chip}>{seriesChip}</View>}
        <RangeChart
          hasWholeAxis
          hasLabelsAbove
          track={shownTrack}
          model={model}
          height={heights.chart}
        />
        {track.zoomRange && <RangeOverview track={shownTrack} />}
        <HandleControls />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  growing: { flexGrow: 1 },
  mapChip: { position: 'absolute', top: 2, right: spacing.sm },
  chip: { alignSelf: 'flex-start' },
  body: {
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.xxs,
  },
  controls: { flexDirection: 'row', alignItems: 'center' },
  bounds: { flex: 1, maxWidth: 180, marginRight: 'auto' },
});
