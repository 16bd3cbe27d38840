const DEFAULT_SERIES_COUNT = 3;

/** The `colorSeriesName` of a track that is drawn in one colour. */
export const NO_COLOR_SERIES = '';

/** A device's own series, such as GPS accuracy, are plotted unasked only if there is no other. */
function listDefaultNames(metrics) {
  const standardMetrics = metrics.filter(({ isStandard }) => isStandard);
  const candidates = standardMetrics.length > 0 ? standardMetrics : metrics;
  return candidates.slice(0, DEFAULT_SERIES_COUNT).map(({ name }) => name);
}

/** An activity that lacks one of `seriesNames` uses and changes `fallbackSeriesNames` instead. */
function resolveSeries(choices, metrics) {
  const isAvailable = seriesName => metrics.some(({ name }) => name === seriesName);
  const { seriesNames = [] } = choices;
  const seriesField = seriesNames.every(isAvailable) ? 'seriesNames' : 'fallbackSeriesNames';
  const names = choices[seriesField] ?? seriesNames;
  return {
    seriesField,
    seriesNames: names.some(isAvailable) ? names : [...names, ...listDefaultNames(metrics)],
  };
}

/**
 * Applies the choices remembered for a sport to the `metrics` that one activity has. A change of
 * `seriesNames` is saved as the choice named `seriesField`.
 */
export function resolveChoices(choices, { metrics, sport, hasDistance }) {
  // A pool's distance advances a length at a time, and hides the rests.
  const defaultXAxisName = sport === 'swim' ? 'time' : 'distance';
  const { xAxisName = defaultXAxisName, colorSeriesName } = choices;
  const series = resolveSeries(choices, metrics);
  const colorMetric = metrics.find(({ name }) => name === colorSeriesName) ?? metrics[0] ?? null;
  return {
    ...series,
    plottedMetrics: metrics.filter(({ name }) => series.seriesNames.includes(name)),
    xAxisName: hasDistance ? xAxisName : 'time',
    colorMetric: colorSeriesName === NO_COLOR_SERIES ? null : colorMetric,
  };
}
