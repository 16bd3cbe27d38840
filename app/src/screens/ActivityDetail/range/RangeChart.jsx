import { createInterpolator } from '@lapwing/shared/calc/interpolation.js';
import { moveBound } from '@lapwing/shared/chart/rangeSelection.js';
import { sumPausedTimeS } from '@lapwing/shared/track/pauses.js';
import { useMemo } from 'react';
import { describeValue } from '../../../components/activity/activityValues.js';
import { SeriesChart } from '../../../components/chart/SeriesChart.jsx';
import { BOUNDS, useRangeSelection } from './selection.js';

// An arrow key, or a screen reader's swipe, moves a handle by this share of the time that is shown.
const STEP_RATIO = 0.01;
const MAX_SHOWN_PAUSE_S = 600;

/** Converts between times and the `x` of the track's points, also before the first and after the last. */
export function createTimeAxis({ times, xAxisName, activity: { axisEndS, pauses } }, x) {
  const lastS = times.at(-1) ?? 0;
  const pausedS = times.length > 0 ? sumPausedTimeS(pauses, lastS, axisEndS) : 0;
  const tailS = axisEndS - lastS - (pausedS > MAX_SHOWN_PAUSE_S ? pausedS : 0);
  const endX = (x.at(-1) ?? 0) + (xAxisName === 'time' ? tailS : 0);
  const xs = [Math.min(0, x[0] ?? 0), ...x, endX];
  const timesS = [Math.min(0, times[0] ?? 0), ...times, axisEndS];
  const interpolateTimeS = createInterpolator(xs, timesS);
  return {
    toX: createInterpolator(timesS, xs),
    toTimeS(value) {
      if (value <= xs[0]) return 0;
      return value >= endX ? axisEndS : Math.round(interpolateTimeS(value));
    },
  };
}

/**
 * The chart of `track`, from its buildChartModel `model`, with the handles of its selection. With
 * `hasWholeAxis` it includes time after the last point.
 */
export function RangeChart({ track, model, hasWholeAxis, hasLabelsAbove, ...chartProps }) {
  const { activity, selection, zoomRange, xAxisName, format } = track;
  const { axisEndS } = activity;
  const { formatter, sport, t } = format;
  const selected = useRangeSelection();
  const axis = useMemo(() => createTimeAxis(track, model.x), [track, model]);
  const { startS, endS } = zoomRange ?? { startS: 0, endS: axisEndS };
  const hasOwnDomain = Boolean(zoomRange || hasWholeAxis || selected);
  const xAxis = useMemo(
    () => (hasOwnDomain ? { ...model.xAxis, domain: [startS, endS].map(axis.toX) } : model.xAxis),
    [model, axis, hasOwnDomain, startS, endS],
  );

  const formatX = x =>
    xAxisName === 'time'
      ? formatter.formatDuration(x)
      : describeValue('distanceM', formatter.getUnit('distance', sport).toStored(x), format).value;
  const stepS = Math.max(1, Math.round(STEP_RATIO * (endS - startS)));
  function describeHandle(bound) {
    const moveTo = timeS =>
      selection.setValue(moveBound(selection.getValue(), bound, timeS, axisEndS));
    const x = axis.toX(selected[bound]);
    return {
      x,
      label: t(`repair:range.handles.${bound}`),
      text: formatX(x),
      isActive: selected.activeBound === bound,
      onMove: nextX => moveTo(axis.toTimeS(nextX)),
      onStep: direction => moveTo(selected[bound] + direction * stepS),
    };
  }

  return (
    <SeriesChart
      {...chartProps}
      series={model.series}
      xAxis={xAxis}
      yAxes={model.yAxes}
      range={selected && { handles: BOUNDS.map(describeHandle), hasLabelsAbove }}
    />
  );
}
