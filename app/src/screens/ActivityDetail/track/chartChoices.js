const DEFAULT_SERIES_COUNT = 3;

/** The `colorSeriesName` of a track that is drawn in one colour. */
export const NO_COLOR_SERIES = '';

/**
 * Applies the choices remembered for a sport to the `metrics` that one activity has. A chosen series
 * that this activity lacks stays in `seriesNames`, so that it returns on the next one.
 */
export function resolveChoices(choices, { metrics, sport, hasDistance }) {
  // A pool's distance advances a length at a time, and hides the rests.
  const defaultXAxisName = sport === 'swim' ? 'time' : 'distance';
  const { seriesNames: chosenNames = [], xAxisName = defaultXAxisName, colorSeriesName } = choices;
  const defaultNames = metrics.slice(0, DEFAULT_SERIES_COUNT).map(({ name }) => name);
  const hasChosenSeries = metrics.some(({ name }) => chosenNames.includes(name));
  const seriesNames = hasChosenSeries ? chosenNames : [...chosenNames, ...defaultNames];
  const colorMetric = metrics.find(({ name }) => name === colorSeriesName) ?? metrics[0] ?? null;
  return {
    seriesNames,
    plottedMetrics: metrics.filter(({ name }) => seriesNames.includes(name)),
    xAxisName: hasDistance ? xAxisName : 'time',
    colorMetric: colorSeriesName === NO_COLOR_SERIES ? null : colorMetric,
  };
}
