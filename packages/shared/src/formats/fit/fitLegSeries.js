import { hasValues } from '../SeriesBuilder.js';

// A watch writes the previous sport's sensor values into a record or two after the change of sport.
const BOUNDARY_POINT_COUNT = 3;
const MIN_LEG_POINT_COUNT = 5 * BOUNDARY_POINT_COUNT;

const RUNNING_SERIES_NAMES = [
  ...['verticalOscillationMm', 'verticalRatioPercent', 'stepLengthMm', 'groundContactTimeMs'],
  ...['groundContactBalancePercent', 'custom:Ground contact share'],
];

const isBoundaryOnly = values =>
  values.length >= MIN_LEG_POINT_COUNT &&
  !hasValues(values.subarray(BOUNDARY_POINT_COUNT, -BOUNDARY_POINT_COUNT));

/** Removes from the draft of a multisport leg the series of its neighbours, and their totals. */
export function removeInheritedSeries(draft, sport) {
  const hasRunningSeries = !['ride', 'swim'].includes(sport);
  const names = Object.keys(draft.series).filter(
    name =>
      isBoundaryOnly(draft.series[name]) ||
      (!hasRunningSeries && RUNNING_SERIES_NAMES.includes(name)),
  );
  const clearedTotals = {
    ...(names.includes('cadence') && { avgCadence: null }),
    ...(names.includes('powerW') && { avgPowerW: null, maxPowerW: null }),
  };
  for (const name of names) {
    delete draft.series[name];
    delete draft.seriesInfo[name];
  }
  for (const totals of [draft.deviceTotals, ...draft.laps]) Object.assign(totals, clearedTotals);
}
