import { pick, pickBy } from 'es-toolkit/object';
import { isVirtualSport } from '../constants/sports.js';

// A file without its own, as any GPX, gets those that the service showed.
const SHOWN_TOTAL_NAMES = ['distanceM', 'ascentM', 'descentM'];
const ELAPSED_TIME_TOLERANCE = 0.02;

/**
 * Adds to a file's summary what only the `row` that an archive lists for it states. The totals of a
 * cropped or longer period are left out. No point is read again.
 */
export function completeFromRow(summary, { measurement: row }) {
  const { measurement } = summary;
  const { totals, deviceTotals } = measurement;
  const isSamePeriod =
    Math.abs(row.totals.elapsedS / totals.elapsedS - 1) <= ELAPSED_TIME_TOLERANCE;
  // A distance that nothing measured is a correction, which the user can clear.
  const isMissing = name =>
    SHOWN_TOTAL_NAMES.includes(name)
      ? measurement.route && !deviceTotals[name]
      : totals[name] === null;
  const listedTotals = pickBy(
    row.totals,
    (value, name) => isSamePeriod && value && isMissing(name),
  );
  // The positions of a virtual course say nothing about the time zone.
  const hasBetterOffset =
    measurement.sourceUtcOffsetS === null &&
    (row.sourceUtcOffsetS !== null || isVirtualSport(summary.kind));
  return {
    ...summary,
    measurement: {
      ...measurement,
      ...(hasBetterOffset && pick(row, ['utcOffsetS', 'sourceUtcOffsetS'])),
      totals: { ...totals, ...listedTotals },
      deviceTotals: { ...deviceTotals, ...listedTotals },
      hrCoverage: listedTotals.avgHr ? row.hrCoverage : measurement.hrCoverage,
      weatherTempC: row.weatherTempC ?? measurement.weatherTempC,
    },
  };
}
