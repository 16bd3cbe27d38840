// The rest of a bar's interval is the gap to its neighbours.
const BAR_WIDTH_RATIO = 0.68;
// Between closer bars a gap would only make them pale.
const MIN_GAPPED_INTERVAL_PX = 3;

/** The value at each of `ratios` (0 to 1) among the finite `values`; undefined if there are none. */
export function computeQuantiles(values, ratios) {
  const sortedValues = Float64Array.from(values.filter(Number.isFinite)).sort();
  return ratios.map(ratio => sortedValues[Math.round(ratio * (sortedValues.length - 1))]);
}

/** The index of the value nearest to `target` in the ascending `values`. */
export function findNearestIndex(values, target) {
  let low = 0;
  let high = values.length - 1;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (values[middle] < target) low = middle + 1;
    else high = middle;
  }
  return low > 0 && target - values[low - 1] < values[low] - target ? low - 1 : low;
}

function listUnbrokenRanges({ y, breakIndexes }) {
  const breaks = new Set(breakIndexes);
  const ranges = [];
  let range = null;
  for (let index = 0; index < y.length; index++) {
    if (!Number.isFinite(y[index])) range = null;
    else if (range && !breaks.has(index)) range.endIndex = index;
    else ranges.push((range = { startIndex: index, endIndex: index }));
  }
  return ranges;
}

function downsampleRange({ x, y }, { startIndex, endIndex }, bucketWidth) {
  const indexes = [startIndex];
  let index = startIndex + 1;
  while (index < endIndex) {
    const bucketEnd = x[index] + bucketWidth;
    let minIndex = index;
    let maxIndex = index;
    for (index++; index < endIndex && x[index] < bucketEnd; index++) {
      if (y[index] < y[minIndex]) minIndex = index;
      else if (y[index] > y[maxIndex]) maxIndex = index;
    }
    indexes.push(Math.min(minIndex, maxIndex));
    if (minIndex !== maxIndex) indexes.push(Math.max(minIndex, maxIndex));
  }
  if (endIndex > startIndex) indexes.push(endIndex);
  return indexes;
}

/**
 * Returns the indexes to draw, as one array for each unbroken line. Every `bucketWidth` along x keeps
 * its lowest and highest value, so no peak is lost; a missing value or a break ends a line.
 */
export function downsampleSeries(series, bucketWidth) {
  return listUnbrokenRanges(series).map(range => downsampleRange(series, range, bucketWidth));
}

const roundPx = value => Math.round(value * 10) / 10;

/** The SVG paths of a series' line, and of the area between the line and `baselinePx`. */
export function buildSeriesPaths(series, { xScale, yScale, baselinePx }) {
  const getXPx = index => roundPx(xScale.toPx(series.x[index]));
  let linePath = '';
  let areaPath = '';
  for (const indexes of downsampleSeries(series, xScale.unitsPerPx)) {
    const points = indexes.map(
      index => `${getXPx(index)} ${roundPx(yScale.toPx(series.y[index]))}`,
    );
    // With round caps, a line of almost no length draws an isolated value as a dot.
    const path = `M${points.join('L')}${points.length === 1 ? 'h0.1' : ''}`;
    linePath += path;
    areaPath += `${path}V${baselinePx}H${getXPx(indexes[0])}Z`;
  }
  return { linePath, areaPath };
}

function listGappedBars({ x, y, baseY, barInterval }, xScale) {
  const halfWidth = (barInterval * BAR_WIDTH_RATIO) / 2;
  return y.map((value, index) => ({
    left: roundPx(xScale.toPx(x[index] - halfWidth)),
    right: roundPx(xScale.toPx(x[index] + halfWidth)),
    baseValue: baseY?.[index] ?? 0,
    value,
  }));
}

/** A bar on part of a pixel is pale, so bars fill whole pixels; of those that share one, the highest. */
function listDenseBars({ x, y, baseY, barInterval }, xScale) {
  const barsByLeft = new Map();
  y.forEach((value, index) => {
    const left = Math.round(xScale.toPx(x[index] - barInterval / 2));
    const previous = barsByLeft.get(left);
    barsByLeft.set(left, {
      left,
      right: Math.max(left + 1, Math.round(xScale.toPx(x[index] + barInterval / 2))),
      baseValue: Math.max(previous?.baseValue ?? 0, baseY?.[index] ?? 0),
      value: Math.max(previous?.value ?? 0, value ?? 0),
    });
  });
  return [...barsByLeft.values()];
}

function buildRoundedRectangle({ left, top, right, bottom }, maxRadiusPx) {
  const radius = roundPx(Math.min(maxRadiusPx, (right - left) / 2, (bottom - top) / 2));
  const drawCorner = (x, y) => `a${radius} ${radius} 0 0 1 ${x * radius} ${y * radius}`;
  return (
    `M${left} ${top + radius}${drawCorner(1, -1)}H${right - radius}${drawCorner(1, 1)}` +
    `V${bottom - radius}${drawCorner(-1, 1)}H${left + radius}${drawCorner(-1, -1)}Z`
  );
}

/** The SVG path of a series' bars, each from its `baseY`, or 0, up to its `y`. */
export function buildBarPath(series, { xScale, yScale }) {
  const isDense = series.barInterval < MIN_GAPPED_INTERVAL_PX * xScale.unitsPerPx;
  return (isDense ? listDenseBars : listGappedBars)(series, xScale)
    .filter(({ value, baseValue }) => value > baseValue)
    .map(({ left, right, value, baseValue }) => {
      const [top, bottom] = [value, baseValue].map(yScale.toPx).map(roundPx);
      if (series.barRadiusPx)
        return buildRoundedRectangle({ left, top, right, bottom }, series.barRadiusPx);
      return `M${left} ${bottom}V${top}H${right}V${bottom}Z`;
    })
    .join('');
}
