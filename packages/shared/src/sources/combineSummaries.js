import { compact, uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { omit } from 'es-toolkit/object';
import { createInterpolator } from '../calc/interpolation.js';
import { TOTAL_NAMES } from '../schemas/activityDraft.js';
import { visitInSteps } from '../steps.js';
import { resampleColumn } from '../track/resampleColumn.js';
import { cutSummary, reviseSummary } from './cutSummary.js';
import { getSummaryPeriod, SUM_DECIMAL_COUNTS } from './cutTotals.js';
import { ALL_TIME, getOverlapMs, subtractIntervals } from './intervals.js';

const TOTAL_NAMES_BY_SERIES = {
  t: ['elapsedS', 'durationS', 'movingTimeS'],
  distM: ['distanceM'],
  eleM: ['ascentM', 'descentM'],
  hr: ['avgHr', 'maxHr'],
  powerW: ['avgPowerW', 'maxPowerW'],
  cadence: ['avgCadence'],
};
/** The totals that follow from a series. */
export const listTotalNames = seriesName =>
  Object.hasOwn(TOTAL_NAMES_BY_SERIES, seriesName) ? TOTAL_NAMES_BY_SERIES[seriesName] : [];

// A source's own totals describe a series while all but this fraction of it is that source's.
const TOTALS_TOLERANCE = 0.02;

function joinTotals(totalsList) {
  function joinTotal(name) {
    const parts = totalsList.filter(totals => totals[name] !== null);
    if (parts.length === 0) return null;
    if (name in SUM_DECIMAL_COUNTS) return sumBy(parts, totals => totals[name]);
    if (!name.startsWith('avg')) return Math.max(...parts.map(totals => totals[name]));
    const weightedSum = sumBy(parts, totals => totals[name] * totals.durationS);
    return weightedSum / sumBy(parts, totals => totals.durationS);
  }
  return Object.fromEntries(TOTAL_NAMES.map(name => [name, joinTotal(name)]));
}

/** One summary of `pieces`, which follow each other, with a pause between each two. */
function* joinSummaries(pieces) {
  const { startTimeMs } = pieces[0].measurement;
  const pointCount = sumBy(pieces, ({ measurement }) => measurement.pointCount);
  const seriesNames = uniq(pieces.flatMap(({ measurement }) => measurement.seriesNames));
  const series = Object.fromEntries(
    seriesNames.map(name => [name, new Float64Array(pointCount).fill(NaN)]),
  );
  const draft = { series, laps: [], pauses: [], breakIndexes: [] };
  let [pointOffset, endS] = [0, 0];
  const offsets = { t: 0, distM: 0 };
  for (const { measurement, track } of pieces) {
    offsets.t = (measurement.startTimeMs - startTimeMs) / 1000;
    for (const [name, column] of Object.entries(track.series)) {
      const offset = Object.hasOwn(offsets, name) ? offsets[name] : 0;
      series[name].set(offset ? column.map(value => value + offset) : column, pointOffset);
      yield;
    }
    for (const lap of track.laps.length > 0 ? track.laps : [{ ...measurement.totals, startS: 0 }])
      draft.laps.push({ ...lap, startS: lap.startS + offsets.t });
    draft.pauses.push({ startS: endS, endS: offsets.t });
    for (const pause of measurement.pauses)
      draft.pauses.push({ startS: pause.startS + offsets.t, endS: pause.endS + offsets.t });
    for (const index of [0, ...measurement.breakIndexes])
      if (index + pointOffset > 0) draft.breakIndexes.push(index + pointOffset);
    pointOffset += measurement.pointCount;
    offsets.distM += track.series.distM?.at(-1) ?? 0;
    endS = offsets.t + measurement.endS;
  }
  const totals = joinTotals(pieces.map(({ measurement }) => measurement.totals));
  const elapsedS = offsets.t + pieces.at(-1).measurement.totals.elapsedS;
  const joined = yield* reviseSummary(pieces[0], {
    ...draft,
    deviceTotals: { ...totals, elapsedS },
  });
  return { ...joined, pieces };
}

/** The first of `summaries`, continued by the others wherever it recorded nothing. */
function* buildTimeline([base, ...others]) {
  const pieces = [base];
  for (const summary of others) {
    const period = getSummaryPeriod(summary);
    for (const interval of subtractIntervals(period, pieces.map(getSummaryPeriod))) {
      const cuts = subtractIntervals(ALL_TIME, [interval]).filter(cut => getOverlapMs(cut, period));
      const piece = yield* cutSummary(summary, cuts);
      // A cut that would leave only paused time is ignored.
      const { startMs, endMs } = getSummaryPeriod(piece);
      if (startMs >= interval.startMs && endMs <= interval.endMs + 1000) pieces.push(piece);
    }
  }
  pieces.sort((a, b) => a.measurement.startTimeMs - b.measurement.startTimeMs);
  return pieces.length > 1 ? yield* joinSummaries(pieces) : base;
}

const getOffsetS = (summary, timeline) =>
  (summary.measurement.startTimeMs - timeline.measurement.startTimeMs) / 1000;

/** Two altimeters differ, so `values` are shifted to meet `column` at both ends of each of its gaps. */
function alignElevations(values, column) {
  const indexes = [];
  for (let index = 0, { length } = column; index < length; index++) {
    const isEdge = Number.isNaN(column[index - 1]) || Number.isNaN(column[index + 1]);
    if (isEdge && !Number.isNaN(column[index] - values[index])) indexes.push(index);
  }
  if (indexes.length === 0) return values;
  const getOffsetM = createInterpolator(
    indexes,
    indexes.map(index => column[index] - values[index]),
  );
  return values.map((value, index) =>
    Number.isNaN(column[index]) ? value + getOffsetM(index) : value,
  );
}

/**
 * One series at the times of `timeline`: `{column, origin}`. Each of `summaries` fills the gaps of
 * those before it. `origin` is the summary whose totals describe `column`, or null.
 */
function* combineColumn(timeline, summaries, seriesName) {
  const { t } = timeline.track.series;
  const column = new Float64Array(t.length).fill(NaN);
  const filledCounts = summaries.map(() => 0);
  for (const [summaryIndex, summary] of summaries.entries()) {
    const { series } = summary.track;
    if (!series[seriesName] || !column.includes(NaN)) continue;
    let values = series[seriesName];
    if (summary !== timeline) {
      const offsetS = getOffsetS(summary, timeline);
      const times = series.t.map(timeS => timeS + offsetS);
      yield;
      values = resampleColumn(times, values, t);
    }
    if (seriesName === 'eleM' && summaryIndex > 0) values = alignElevations(values, column);
    yield* visitInSteps(0, t.length, (startIndex, endIndex) => {
      for (let index = startIndex; index < endIndex; index++) {
        if (Number.isNaN(values[index]) || !Number.isNaN(column[index])) continue;
        column[index] = values[index];
        filledCounts[summaryIndex]++;
      }
    });
  }
  const minCount = (1 - TOTALS_TOLERANCE) * sumBy(filledCounts, Number);
  const origin = summaries[filledCounts.findIndex(count => count > minCount)];
  const timeRatio = origin?.measurement.totals.durationS / timeline.measurement.totals.durationS;
  return { column, origin: Math.abs(timeRatio - 1) <= TOTALS_TOLERANCE ? origin : null };
}

/** The laps of `summary` on `timeline`, without the totals of any series that is not its own. */
function moveLaps(summary, timeline, originsBySeries) {
  const offsetS = getOffsetS(summary, timeline);
  const staleNames = [...originsBySeries].flatMap(([seriesName, origin]) =>
    origin === summary ? [] : listTotalNames(seriesName),
  );
  const { elapsedS } = timeline.measurement.totals;
  const isInside = ({ startS, elapsedS: lapS }) =>
    summary === timeline || (startS + offsetS < elapsedS && startS + offsetS + lapS > 0);
  return summary.track.laps.filter(isInside).map((lap, index) => ({
    ...omit(lap, staleNames),
    startS: index === 0 && summary !== timeline ? 0 : lap.startS + offsetS,
  }));
}

/** One summary of a group's `summariesById`, each part from the source that `plan` names. */
export function* combineSummaries(plan, summariesById, ownPauses) {
  const timeline = yield* cutSummary(
    yield* buildTimeline(plan.timelineIds.map(id => summariesById.get(id))),
    ownPauses,
  );
  const getSummary = id => (id === plan.sourceIds[0] ? timeline : summariesById.get(id));
  const series = { ...timeline.track.series };
  const deviceTotals = { ...timeline.measurement.totals };
  const originsBySeries = new Map(Object.keys(series).map(name => [name, timeline]));
  for (const [seriesName, ids] of plan.seriesIds) {
    const { column, origin } = yield* combineColumn(timeline, ids.map(getSummary), seriesName);
    if (column.every(Number.isNaN)) continue;
    series[seriesName] = column;
    originsBySeries.set(seriesName, origin);
    for (const name of listTotalNames(seriesName))
      deviceTotals[name] = origin?.measurement.totals[name] ?? null;
  }

  // What no series measured comes from the first source that states it. A manual entry is last.
  const measurements = plan.sourceIds.map(id => getSummary(id).measurement);
  const findValue = getValue => compact(measurements.map(getValue))[0];
  const measuredNames = Object.keys(series).flatMap(listTotalNames);
  for (const name of TOTAL_NAMES.filter(totalName => !measuredNames.includes(totalName)))
    deviceTotals[name] = findValue(({ totals }) => totals[name]) ?? deviceTotals[name];
  const lapsSummary = plan.timelineIds.includes(plan.lapsId) ? timeline : getSummary(plan.lapsId);
  const combined = yield* reviseSummary(timeline, {
    series,
    deviceTotals,
    laps: moveLaps(lapsSummary, timeline, originsBySeries),
    seriesInfo: Object.assign({}, ...measurements.map(({ seriesInfo }) => seriesInfo).reverse()),
    extras: findValue(({ extras }) => extras.length > 0 && extras) ?? [],
    weatherTempC: measurements.find(({ weatherTempC }) => weatherTempC !== null)?.weatherTempC,
    deviceName: findValue(({ deviceName }) => deviceName),
    recordingReport: findValue(({ recordingReport }) => recordingReport) ?? null,
  });
  return { ...combined, pieces: timeline.pieces };
}
