import { computeExtent } from '@lapwing/shared/chart/computeExtent.js';
import { clamp } from 'es-toolkit/math';
import { listTicks } from './axisTicks.js';

export const X_AXIS_HEIGHT_PX = 22;
const STACKED_AXIS_GAP_PX = 10;
const LABEL_CHARACTER_WIDTH_PX = 7;
export const LABEL_GAP_PX = 8;
const MIN_X_TICK_SPACING_PX = 46;
const MIN_Y_TICK_SPACING_PX = 24;
const MAX_Y_TICK_COUNT = 7;
// Keeps lines clear of the top and bottom of the plot.
const Y_MARGIN_RATIO = 0.06;

function createScale([min, max], startPx, endPx) {
  const unitsPerPx = (max - min) / (endPx - startPx);
  const clampValue = value => clamp(value, min, max);
  return {
    min,
    max,
    unitsPerPx,
    toPx: value => startPx + (clampValue(value) - min) / unitsPerPx,
    toValue: px => clampValue(min + (px - startPx) * unitsPerPx),
  };
}

const ensureNonZeroSpan = ([min, max]) => (min < max ? [min, max] : [min, min + 1]);

function computeYDomain({ domain, includesZero, minSpan = 0 }, columns) {
  const [min, max] = domain ?? computeExtent(includesZero ? [...columns, [0]] : columns) ?? [0, 0];
  const margin = Math.max((max - min) * Y_MARGIN_RATIO, (minSpan - (max - min)) / 2) || 1;
  return [min >= 0 ? Math.max(0, min - margin) : min - margin, max + margin];
}

function listLabelledTicks({ ticks, kind, origin = 0, formatTick = String }, domain, maxCount) {
  const offsetDomain = domain.map(value => value - origin);
  const values =
    ticks ?? listTicks(offsetDomain, Math.floor(maxCount), kind).map(offset => origin + offset);
  return values.map((value, index) => ({
    value,
    label: formatTick(value, { isLast: index === values.length - 1 }),
  }));
}

function layOutYAxis(axis, columns, { top, bottom }) {
  const domain = computeYDomain(axis, columns);
  const axisTop = bottom - (bottom - top) * (axis.heightRatio ?? 1);
  const maxTickCount = Math.min(MAX_Y_TICK_COUNT, (bottom - axisTop) / MIN_Y_TICK_SPACING_PX + 1);
  return {
    side: axis.side,
    isStacked: axis.isStacked,
    bottom,
    ticks: axis.side ? listLabelledTicks(axis, domain, maxTickCount) : [],
    scale: axis.isInverted
      ? createScale(domain, axisTop, bottom)
      : createScale(domain, bottom, axisTop),
  };
}

export const estimateLabelWidthPx = label => label.length * LABEL_CHARACTER_WIDTH_PX;

function computeGutterPx(axes, side) {
  const ticks = axes.filter(axis => axis.side === side).flatMap(axis => axis.ticks);
  return Math.max(0, ...ticks.map(tick => estimateLabelWidthPx(tick.label))) + LABEL_GAP_PX;
}

const hasCollision = ticks =>
  ticks.some((tick, index) => {
    const previous = ticks[index - 1];
    return previous && tick.xPx - previous.xPx < tick.halfWidthPx + previous.halfWidthPx;
  });

/** The most ticks whose labels, centred at `xPx` and kept inside the chart's `width`, do not touch. */
function layOutXTicks(axis, scale, width, maxCount) {
  const ticks = listLabelledTicks(axis, [scale.min, scale.max], maxCount).map(tick => {
    const halfWidthPx = estimateLabelWidthPx(tick.label) / 2;
    const xPx = clamp(scale.toPx(tick.value), halfWidthPx, width - halfWidthPx);
    return { ...tick, halfWidthPx, xPx };
  });
  const canReduce = !axis.ticks && maxCount > 2;
  return canReduce && hasCollision(ticks) ? layOutXTicks(axis, scale, width, maxCount - 1) : ticks;
}

/** Computes the plot rectangle, and the scale and ticks of each axis. */
export function computeChartLayout({ series, xAxis, yAxes, limitLines, width, height, top }) {
  const bottom = height - X_AXIS_HEIGHT_PX;
  const yAxisLayouts = yAxes.map((axis, index) => {
    const isOnAxis = ({ axisIndex = 0 }) => axisIndex === index;
    const columns = series.filter(isOnAxis).map(({ y }) => y);
    columns.push(limitLines.filter(isOnAxis).map(({ y }) => y));
    if (!axis.isStacked) return layOutYAxis(axis, columns, { top, bottom });
    const rowHeight = bottom / yAxes.length;
    return layOutYAxis(axis, columns, {
      top: index * rowHeight + STACKED_AXIS_GAP_PX,
      bottom: (index + 1) * rowHeight - STACKED_AXIS_GAP_PX / 2,
    });
  });
  const left = computeGutterPx(yAxisLayouts, 'left');
  const right = width - computeGutterPx(yAxisLayouts, 'right');
  const xExtent = computeExtent(series.map(({ x }) => [x[0], x[x.length - 1]]));
  const xScale = createScale(ensureNonZeroSpan(xAxis.domain ?? xExtent ?? [0, 1]), left, right);
  return {
    width,
    height,
    plot: { left, right, top, bottom },
    yAxes: yAxisLayouts,
    xScale,
    xTicks: layOutXTicks(xAxis, xScale, width, (right - left) / MIN_X_TICK_SPACING_PX + 1),
  };
}
