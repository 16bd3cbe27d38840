import { COMPARED_SERIES_NAMES } from '@lapwing/shared/analysis/comparison.js';
import { computeExtent } from '@lapwing/shared/chart/computeExtent.js';
import { buildChartModel } from '../../components/activity/buildChartModel.js';
import { describeMetric } from '../../components/activity/metrics.js';
import { findNearestIndex } from '../../components/chart/seriesGeometry.js';

/** Each series that some of `entries` can draw, as describeMetric's result plus those `entries`. */
export function listComparedMetrics(entries, format) {
  return COMPARED_SERIES_NAMES.map(name => {
    const metric = describeMetric(name, {}, format);
    const isDrawable = value => value !== null && Number.isFinite(metric.fromStored(value));
    return { ...metric, entries: entries.filter(({ track }) => track[name]?.some(isDrawable)) };
  }).filter(metric => metric.entries.length > 0);
}

/** The `series`, `xAxis` and `yAxes` that overlay `metric` of each of its entries on common axes. */
export function buildCompareChart(metric, xAxisName, format) {
  const models = metric.entries.map(({ track, color }) =>
    buildChartModel({
      overview: track,
      xAxisName,
      format,
      plottedMetrics: [{ ...metric, color, values: track[metric.name] }],
    }),
  );
  const mergeAxes = axes => ({
    ...axes[0],
    domain: computeExtent(axes.map(({ domain = [] }) => domain)),
  });
  return {
    series: models.map(({ series: [line] }, index) => ({
      ...line,
      key: metric.entries[index].letter,
      isFilled: false,
    })),
    xAxis: mergeAxes(models.map(({ xAxis }) => xAxis)),
    yAxes: [mergeAxes(models.map(({ yAxes }) => yAxes[0]))],
  };
}

/** The `{color, text}` of each of `series` at `cursorX`. A line that has ended has no value. */
export function listCursorItems(metric, series, cursorX) {
  return metric.entries.map(({ track, letter, color }, index) => {
    const { x } = series[index];
    const isCovered = cursorX >= x[0] && cursorX <= x.at(-1);
    const value = isCovered ? track[metric.name][findNearestIndex(x, cursorX)] : null;
    return { color, text: `${letter} ${metric.formatValue(value)}` };
  });
}
