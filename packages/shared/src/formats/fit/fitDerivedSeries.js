import { resampleColumn } from '../../track/resampleColumn.js';
import { hasValues } from '../SeriesBuilder.js';
import {
  fillLengthSeries,
  listLengthTimes,
  needsLengthPoints,
  prefersLengths,
} from './fitLengths.js';

const TICKS_PER_SECOND = 1024;
const MAX_HEART_BEAT_GAP_S = 10;
const MAX_LENGTH_DURATION_S = 120;

/** A strap's `hr` messages count ticks; a message with a timestamp ties the count to the clock. */
function listHeartBeats(heartRates) {
  const samples = { times: [], values: [] };
  let tickZeroTime = NaN;
  let ticks = 0;
  for (const message of heartRates) {
    const { anchorTimestamp, fractionalTimestamp = 0, eventTicks, rates = [] } = message;
    if (anchorTimestamp !== undefined && eventTicks) {
      tickZeroTime = anchorTimestamp + fractionalTimestamp - eventTicks[0] / TICKS_PER_SECOND;
    }
    const tickValues = eventTicks ?? message.packedEventTicks ?? [];
    tickValues.slice(0, rates.length).forEach((value, index) => {
      ticks = eventTicks ? value : ticks + ((value - ticks) & 0xfff);
      const time = tickZeroTime + ticks / TICKS_PER_SECOND;
      if (rates[index] > 0 && time > (samples.times.at(-1) ?? 0)) {
        samples.times.push(time);
        samples.values.push(rates[index]);
      }
    });
  }
  return samples;
}

/** Gives `builder` one point for each distinct time of its own and of `addedTimes`, in order. */
function insertPoints(builder, addedTimes) {
  const recordTimes = builder.getValues('t');
  const times = Float64Array.from(new Set([...recordTimes, ...addedTimes])).sort();
  const columns = [...builder.columns.keys()].map(name => [
    builder.getColumn(name),
    name === 't'
      ? times
      : resampleColumn(recordTimes, builder.getValues(name), times, MAX_LENGTH_DURATION_S),
  ]);
  while (builder.pointCount < times.length) builder.addPoint();
  builder.pointCount = times.length;
  for (const [column, values] of columns) column.values.set(values);
}

function fillHeartRate(builder, beats) {
  const { values } = builder.getColumn('hr');
  let beatIndex = 0;
  builder.getValues('t').forEach((time, pointIndex) => {
    while (beats.times[beatIndex + 1] <= time) beatIndex++;
    const isNear = Math.abs(time - beats.times[beatIndex]) <= MAX_HEART_BEAT_GAP_S;
    if (isNear && !(values[pointIndex] > 0)) values[pointIndex] = beats.values[beatIndex];
  });
}

// Running power meters write a developer field, which stands in for a missing native one.
function promoteDeveloperPower(builder) {
  const name = [...builder.columns.keys()].find(key => /^custom:(rp )?power$/i.test(key));
  if (!name || hasValues(builder.getValues('powerW'))) return;
  builder.getColumn('powerW').values = builder.getColumn(name).values;
  builder.columns.delete(name);
}

/** Adds the series that a FIT file keeps outside the standard fields of its `record` messages. */
export function addDerivedSeries(builder, messages, lengths) {
  const beats = listHeartBeats(messages.heartRates);
  const usesLengths = prefersLengths(lengths, builder, messages.sessions);
  if (
    builder.pointCount === 0 ||
    (usesLengths && needsLengthPoints(lengths, builder.getValues('t')))
  ) {
    insertPoints(builder, [...beats.times.map(Math.ceil), ...listLengthTimes(lengths)]);
  }
  if (beats.times.length > 0) fillHeartRate(builder, beats);
  if (usesLengths) fillLengthSeries(builder, lengths);
  promoteDeveloperPower(builder);
}
