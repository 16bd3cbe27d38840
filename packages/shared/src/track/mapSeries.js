/** Applies `transformColumn(column, seriesName)` to every series. */
export function mapSeries(series, transformColumn) {
  return Object.fromEntries(
    Object.entries(series).map(([seriesName, column]) => [
      seriesName,
      transformColumn(column, seriesName),
    ]),
  );
}

/** Converts to plain arrays with null for missing values, as service methods return them. */
export function toSerializableSeries(series) {
  return mapSeries(series, column =>
    Array.from(column, value => (Number.isNaN(value) ? null : value)),
  );
}
