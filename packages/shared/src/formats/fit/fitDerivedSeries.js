import { hasValues } from '../SeriesBuilder.js';

const TICKS_PER_SECOND = 1024;
const MAX_HEART_BEAT_GAP_S = 10;
const ACTIVE_LENGTH_TYPE = 1;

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

/** The cumulative distance at the start and at the end of each length that was swum. */
function listLengthDistances({ lengths, sessions }) {
  const samples = { times: [], values: [] };
  const poolLengthM = sessions.find(session => session.poolLengthM > 0)?.poolLengthM;
  for (const { startTime, elapsedS, lengthType = ACTIVE_LENGTH_TYPE } of lengths) {
    if (!poolLengthM || lengthType !== ACTIVE_LENGTH_TYPE || !(startTime && elapsedS)) continue;
    const distanceM = samples.values.at(-1) ?? 0;
    const lengthStartTime = Math.max(startTime, samples.times.at(-1) ?? 0);
    samples.times.push(lengthStartTime, Math.max(lengthStartTime, startTime + elapsedS));
    samples.values.push(distanceM, distanceM + poolLengthM);
  }
  return samples;
}

function addPoints(builder, times) {
  for (const time of new Set(times)) {
    const index = builder.addPoint();
    builder.getColumn('t').values[index] = time;
  }
}

/** Calls `visit(pointIndex, time, sampleIndex)` with the last sample not after each point, or 0. */
function alignSamples(builder, { times }, visit) {
  let sampleIndex = 0;
  builder.getValues('t').forEach((time, pointIndex) => {
    while (times[sampleIndex + 1] <= time) sampleIndex++;
    visit(pointIndex, time, sampleIndex);
  });
}

function fillHeartRate(builder, beats) {
  const { values } = builder.getColumn('hr');
  alignSamples(builder, beats, (pointIndex, time, beatIndex) => {
    const isNear = Math.abs(time - beats.times[beatIndex]) <= MAX_HEART_BEAT_GAP_S;
    if (isNear && !(values[pointIndex] > 0)) values[pointIndex] = beats.values[beatIndex];
  });
}

function fillDistance(builder, distances) {
  const { values } = builder.getColumn('distM');
  alignSamples(builder, distances, (pointIndex, time, index) => {
    const [startTime, endTime] = distances.times.slice(index, index + 2);
    const [startM, endM] = distances.values.slice(index, index + 2);
    const isBetween = time > startTime && time < endTime;
    const fraction = (time - startTime) / (endTime - startTime);
    values[pointIndex] = isBetween ? startM + fraction * (endM - startM) : startM;
  });
}

// A watch that reports distance only at the wall leaves the rests indistinguishable from swimming.
const hasContinuousDistance = builder =>
  builder.getValues('distM')?.filter(value => value > 0).length > builder.pointCount / 2;

// Running power meters write a developer field, which stands in for a missing native one.
function promoteDeveloperPower(builder) {
  const name = [...builder.columns.keys()].find(key => /^custom:(rp )?power$/i.test(key));
  if (!name || hasValues(builder.getValues('powerW'))) return;
  builder.getColumn('powerW').values = builder.getColumn(name).values;
  builder.columns.delete(name);
}

/** Adds the series that a FIT file keeps outside the standard fields of its `record` messages. */
export function addDerivedSeries(builder, messages) {
  const beats = listHeartBeats(messages.heartRates);
  const distances = listLengthDistances(messages);
  if (builder.pointCount === 0) {
    const times = [...beats.times.map(Math.ceil), ...distances.times];
    addPoints(builder, Float64Array.from(times).sort());
  }
  if (beats.times.length > 0) fillHeartRate(builder, beats);
  if (distances.times.length > 0 && !hasContinuousDistance(builder))
    fillDistance(builder, distances);
  promoteDeveloperPower(builder);
}
