import { closeUpPauses } from '@lapwing/shared/chart/closeUpPauses.js';
import { memoize } from 'es-toolkit/function';
import { computeQuantiles } from '../chart/seriesGeometry.js';

const AXIS_SIDES = ['left', 'right'];
// A speed of 0 is an infinite pace, so the axis ends at this multiple of the median.
export const SLOWEST_PACE_RATIO = 1.75;
// These keep sensor noise on a flat course or at a steady pace from filling the chart.
const MIN_PACE_SPAN_RATIO = 0.4;
const MIN_ELEVATION_SPAN_M = 30;
const BACKDROP_HEIGHT_RATIO = 0.45;
const LINE_WIDTH_PX = 1.25;

// The tooltip reads these at every step of a scrub.
const getChartTimes = memoize(closeUpPauses, { cache: new WeakMap() });

function describeXAxis({ overview, xAxisName, format: { sport, formatter } }) {
  if (xAxisName === 'time') {
    return {
      x: getChartTimes(overview),
      xAxis: { kind: 'duration', formatTick: timeS => formatter.formatDuration(timeS) },
    };
  }
  const unit = formatter.getUnit('distance', sport);
  const formatTick = (value, { isLast }) =>
    formatter.formatNumberInput(value) + (isLast ? ` ${unit.label}` : '');
  return { x: overview.distM.map(unit.fromStored), xAxis: { formatTick } };
}

function describePaceAxis(paces) {
  const [fastest = 0, median = 0, slowest = 0] = computeQuantiles(paces, [0, 0.5, 1]);
  return {
    kind: 'duration',
    isInverted: true,
    domain: [fastest, Math.min(slowest, median * SLOWEST_PACE_RATIO)],
    minSpan: median * MIN_PACE_SPAN_RATIO,
  };
}

/**
 * The `series`, `xAxis` and `yAxes` of the chart of `track`, and the `x` of each of its points. With
 * `shownIndexes`, the series hold only those points. `isStacked` gives each series a row of its own.
 */
export function buildChartModel(track, { isStacked = false } = {}) {
  const { overview, plottedMetrics, shownIndexes } = track;
  const { x: allX, xAxis } = describeXAxis(track);
  const selectShown = values =>
    shownIndexes ? values.slice(shownIndexes.startIndex, shownIndexes.endIndex + 1) : values;
  const x = selectShown(allX);
  const gapFlags = selectShown(overview.isGap);
  const breakIndexes = [...gapFlags.keys()].filter(index => gapFlags[index]);
  const series = [];
  const yAxes = [];
  const unusedSides = [...AXIS_SIDES];
  for (const { name, color, values, isPace, fromStored, formatTick } of plottedMetrics) {
    const y = selectShown(values).map(value => (value === null ? null : fromStored(value)));
    const isElevation = name === 'eleM';
    const isBackdrop = isElevation && !isStacked && plottedMetrics.length > AXIS_SIDES.length;
    const style = { isFilled: isElevation || isStacked, lineWidth: isBackdrop ? 0 : LINE_WIDTH_PX };
    // The first metric is drawn last, on top.
    series.unshift({ key: name, color, x, y, breakIndexes, axisIndex: yAxes.length, ...style });
    yAxes.push({
      formatTick,
      ...(isBackdrop ? { heightRatio: BACKDROP_HEIGHT_RATIO } : { side: unusedSides.shift() }),
      ...(isStacked && { isStacked, side: 'left', includesZero: name === 'speedMps' }),
      ...(isElevation && { minSpan: fromStored(MIN_ELEVATION_SPAN_M) }),
      ...(isPace && describePaceAxis(y)),
    });
  }
  return { x: allX, xAxis: { ...xAxis, domain: [Math.min(0, x[0]), x.at(-1)] }, series, yAxes };
}

/** The ChartTooltip items for the overview point at `index`. */
export function listTooltipItems({ overview, plottedMetrics, xAxisName, format }, index) {
  if (index === null) return [];
  const xText =
    xAxisName === 'time'
      ? format.formatter.formatDuration(getChartTimes(overview)[index])
      : format.formatter.formatQuantity('distance', overview.distM[index], { sport: format.sport });
  return [
    { text: xText },
    ...plottedMetrics.map(({ color, values, formatValue }) => ({
      color,
      text: formatValue(values[index]),
    })),
  ];
}
