import { LapwingError } from '../LapwingError.js';
import { MIN_TRIMMED_DURATION_S } from '../schemas/recording.js';
import { mapSeries } from '../track/mapSeries.js';
import { sumPausedTimeS } from '../track/pauses.js';

const SERIES_NAMES_BY_TOTAL = {
  distanceM: 'distM',
  ascentM: 'eleM',
  descentM: 'eleM',
  avgHr: 'hr',
  avgPowerW: 'powerW',
  avgCadence: 'cadence',
};

/** Moves an end of the range that lies in a pause to the recorded part next to it. */
function excludeEdgePauses({ startS, endS }, pauses) {
  return {
    startS: pauses.find(pause => pause.startS <= startS && startS < pause.endS)?.endS ?? startS,
    endS: pauses.find(pause => pause.startS < endS && endS <= pause.endS)?.startS ?? endS,
  };
}

// A lap that is cut loses its totals, which are then computed from the points that remain.
function trimLaps(laps, { startS, endS }) {
  const keptLaps = laps.filter(lap => lap.startS < endS && lap.startS + lap.elapsedS > startS);
  return keptLaps.map(lap => ({
    ...(lap.startS >= startS && lap.startS + lap.elapsedS <= endS && lap),
    startS: Math.max(0, lap.startS - startS),
  }));
}

/** The indexes of the `times` inside a range; `endIndex` is exclusive. */
export const findPointRange = (times, { startS, endS }) => ({
  startIndex: times.filter(timeS => timeS < startS).length,
  endIndex: times.filter(timeS => timeS <= endS).length,
});

function trimPoints({ series, breakIndexes }, { startS, endS }) {
  const { startIndex, endIndex } = findPointRange(series.t ?? [], { startS, endS });
  const keptSeries = mapSeries(series, column => column.slice(startIndex, endIndex));
  const offsets = { t: startS, distM: startS > 0 ? keptSeries.distM?.find(Number.isFinite) : 0 };
  return {
    series: mapSeries(keptSeries, (column, name) =>
      offsets[name] ? column.map(value => value - offsets[name]) : column,
    ),
    breakIndexes: breakIndexes
      .filter(index => index > startIndex && index < endIndex)
      .map(index => index - startIndex),
  };
}

/** The device totals that the points cannot supply: averages as they are, sums by `keptFraction`. */
function trimDeviceTotals({ deviceTotals, series }, keptFraction) {
  const entries = Object.entries(SERIES_NAMES_BY_TOTAL)
    .filter(([name, seriesName]) => deviceTotals[name] && !series[seriesName])
    .map(([name]) => [name, deviceTotals[name] * (name.startsWith('avg') ? 1 : keptFraction)]);
  return Object.fromEntries(entries);
}

function computeKeptFraction({ deviceTotals, series, pauses }, { startS, endS }) {
  const getTimerTimeS = (fromS, toS) => toS - fromS - sumPausedTimeS(pauses, fromS, toS);
  const elapsedS = Math.max(
    endS,
    deviceTotals.elapsedS,
    deviceTotals.durationS,
    series.t?.at(-1) ?? 0,
  );
  return getTimerTimeS(startS, endS) / getTimerTimeS(0, elapsedS);
}

/** The part of a measured draft from `startS` to `endS`, to be summarized again. */
export function trimDraft(draft, requestedRange) {
  const range = excludeEdgePauses(requestedRange, draft.pauses);
  const { startS, endS } = range;
  if (endS - startS < MIN_TRIMMED_DURATION_S) {
    throw new LapwingError('empty_trim_range', `No recorded time from ${startS} s to ${endS} s`);
  }
  return {
    ...draft,
    ...trimPoints(draft, range),
    startTimeMs: draft.startTimeMs + startS * 1000,
    deviceTotals: {
      ...trimDeviceTotals(draft, computeKeptFraction(draft, range)),
      elapsedS: endS - startS,
    },
    laps: trimLaps(draft.laps, range),
    pauses: draft.pauses
      .filter(pause => pause.startS >= startS && pause.endS <= endS)
      .map(pause => ({ startS: pause.startS - startS, endS: pause.endS - startS })),
  };
}
