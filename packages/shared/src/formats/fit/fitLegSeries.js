import { omit } from 'es-toolkit/object';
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

/** Returns the draft of a multisport leg without the series of its neighbours, or their totals. */
export function removeInheritedSeries(draft) {
  const hasRunningSeries = !['ride', 'swim'].includes(draft.sportHints.statedSport?.sport);
  const names = Object.keys(draft.series).filter(
    name =>
      isBoundaryOnly(draft.series[name]) ||
      (!hasRunningSeries && RUNNING_SERIES_NAMES.includes(name)),
  );
  const clearedTotals = {
    ...(names.includes('cadence') && { avgCadence: null }),
    ...(names.includes('powerW') && { avgPowerW: null, maxPowerW: null }),
  };
  return {
    ...draft,
    series: omit(draft.series, names),
    seriesInfo: omit(draft.seriesInfo, names),
    deviceTotals: { ...draft.deviceTotals, ...clearedTotals },
    laps: draft.laps.map(lap => ({ ...lap, ...clearedTotals })),
  };
}
