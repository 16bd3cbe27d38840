import { MAX_EXTRA_COUNT, MAX_LAP_COUNT, MAX_PAUSE_COUNT } from '../../constants/limits.js';
import { SECONDS_PER_DAY } from '../../constants/time.js';
import { appendWithinLimit } from '../fileLimits.js';
import { applyClockCorrection, findClockCorrection } from '../firstFixClock.js';
import { repairTimes } from '../pointTimes.js';
import { addDerivedSeries } from './fitDerivedSeries.js';
import { removeInheritedSeries } from './fitLegSeries.js';
import { createSwimDescriber, listActiveLengths } from './fitLengths.js';
import { findFitSport, getDeviceName } from './fitNames.js';
import { listFitSensors } from './fitSensors.js';

const FIT_EPOCH_S = Date.UTC(1989, 11, 31) / 1000;
// Lower timestamps count seconds since the device was switched on.
const MIN_ABSOLUTE_TIMESTAMP = 0x10000000;
const UTC_OFFSET_STEP_S = 900;
const MIN_SWAPPED_TIME_RATIO = 1.5;

const TRANSITION_SPORT = 3;
const SWIMMING_SPORT = 5;
// Diving, snorkelling and pool apnoea.
const DIVING_SPORTS = [53, 82, 85];
const WATER_LABEL = 'Water temperature';
const TIMER_EVENT = 0;
const TIMER_START_TYPE = 0;
const TIMER_STOP_TYPES = [1, 4, 8, 9];

const TOTAL_NAMES = [
  ...['elapsedS', 'durationS', 'movingTimeS', 'distanceM', 'ascentM', 'descentM'],
  ...['avgHr', 'maxHr', 'avgPowerW', 'maxPowerW', 'calories'],
];

function pickTotals(message) {
  const { avgCadence, avgFractionalCadence = 0, elapsedS, durationS } = message;
  // Some exporters swap the two times.
  const isSwapped = elapsedS > 0 && durationS > MIN_SWAPPED_TIME_RATIO * elapsedS;
  const totals = {
    avgCadence: avgCadence === undefined ? null : avgCadence + avgFractionalCadence,
  };
  for (const name of TOTAL_NAMES) totals[name] = message[name] ?? null;
  return isSwapped ? { ...totals, elapsedS: durationS, durationS: elapsedS } : totals;
}

// A session or lap is written at its end, which is what its timestamp holds.
const getStartTime = ({ startTime, timestamp, elapsedS, durationS }) =>
  startTime || timestamp - (elapsedS ?? durationS);

/** Moves the start of a session or lap that began before the clock was corrected by `shiftS`. */
function shiftIntervalStart(interval, firstTime, shiftS) {
  const offsetS = interval?.startTime - firstTime;
  if (!(Math.abs(offsetS) < Math.abs(offsetS - shiftS))) return;
  interval.startTime += shiftS;
  for (const name of ['elapsedS', 'durationS']) {
    if (shiftS > 0 && interval[name] > interval.timestamp - interval.startTime + shiftS / 2)
      interval[name] -= shiftS;
  }
}

function correctClock(builder, { sessions, laps }, pauses) {
  const series = builder.getTrack();
  const correction = findClockCorrection(series);
  if (!correction) return;
  const { pointCount, shiftS } = correction;
  const midTime = series.t[pointCount] - shiftS / 2;
  if (shiftS > 0 && pauses.some(pause => pause.stopTime < midTime && pause.resumeTime > midTime))
    return;
  for (const interval of [sessions[0], laps[0]]) shiftIntervalStart(interval, series.t[0], shiftS);
  applyClockCorrection(series.t, correction);
}

function repairRecordTimes(times) {
  // A device that learns the date in mid-recording counts from power-on until then.
  const datedIndex = times.findIndex(time => time >= MIN_ABSOLUTE_TIMESTAMP);
  const shiftS = times[datedIndex] - 1 - times[datedIndex - 1];
  applyClockCorrection(times, { pointCount: datedIndex, shiftS });

  const [startIndex, endIndex] = repairTimes(times) ?? [0, 0];
  times.fill(times[startIndex], 0, startIndex).fill(times[endIndex - 1], endIndex);
}

/** Returns the sessions in start order. A recording that was cut off has none, and gets one. */
function listSessions({ sessions, sports, laps }, times) {
  const defaults = { sport: laps[0]?.sport, ...sports[0], timestamp: NaN };
  if (sessions.length > 1) {
    const sessionsByStartTime = new Map(sessions.map(session => [getStartTime(session), session]));
    const timedSessions = [...sessionsByStartTime]
      .map(([startTime, session]) => ({ ...session, startTime }))
      .filter(({ startTime }) => startTime >= 0)
      .sort((first, second) => first.startTime - second.startTime);
    if (timedSessions.length > 0) return timedSessions;
  }
  const session = Object.assign(defaults, sessions[0]);
  const statedTime = session.startTime || (times[0] ?? getStartTime(session));
  const isNearPoints = times.some(time => Math.abs(time - statedTime) < SECONDS_PER_DAY);
  const startTime = isNearPoints ? statedTime : (times[0] ?? statedTime);
  return startTime >= 0 ? [Object.assign(session, { startTime })] : [];
}

function listPauses(events) {
  const pauses = [];
  let stopTime = null;
  for (const { event, eventType, timestamp } of events) {
    if (event !== TIMER_EVENT) continue;
    if (TIMER_STOP_TYPES.includes(eventType)) stopTime ??= timestamp;
    if (eventType !== TIMER_START_TYPE) continue;
    if (stopTime !== null && timestamp > stopTime) {
      appendWithinLimit(pauses, { stopTime, resumeTime: timestamp }, MAX_PAUSE_COUNT);
    }
    stopTime = null;
  }
  return pauses;
}

/** Returns the Unix time of timestamp 0, and the UTC offset if the file has one. */
function readClock({ activities, fileIds }, startTime) {
  // The `activity` message gives one instant on both the device's clock and the local clock.
  const { timestamp, localTimestamp } = activities[0] ?? {};
  const differenceS = localTimestamp >= MIN_ABSOLUTE_TIMESTAMP ? localTimestamp - timestamp : NaN;
  if (startTime >= MIN_ABSOLUTE_TIMESTAMP) {
    // Apps that do not know the offset write the same time twice, so 0 says nothing.
    const utcOffsetS = Math.round(differenceS / UTC_OFFSET_STEP_S) * UTC_OFFSET_STEP_S || null;
    return { epochS: FIT_EPOCH_S, utcOffsetS };
  }
  if (differenceS > 0) return { epochS: FIT_EPOCH_S + differenceS, utcOffsetS: 0 };
  const creationTime = fileIds[0]?.creationTime;
  const shiftS = creationTime >= MIN_ABSOLUTE_TIMESTAMP ? creationTime - startTime : 0;
  return { epochS: FIT_EPOCH_S + shiftS, utcOffsetS: null };
}

/** Divides the points and laps among the sessions: each takes those before the next one starts. */
function splitIntoLegs(sessions, times, laps, lengths) {
  const describeSwim = createSwimDescriber(lengths);
  let endIndex = 0;
  return sessions.map((session, index) => {
    const fromTime = index === 0 ? -Infinity : session.startTime;
    const toTime = sessions[index + 1]?.startTime ?? Infinity;
    const startIndex = endIndex;
    if (toTime === Infinity) endIndex = times.length;
    while (endIndex < times.length && times[endIndex] < toTime) endIndex++;
    const hasLengths = session.poolLengthM > 0 && lengths.length > 0;
    const readTotals = interval => ({
      ...pickTotals(interval),
      ...(hasLengths && describeSwim(interval, getStartTime(interval))),
    });
    const legLaps = [];
    for (const lap of laps) {
      const lapStartTime = getStartTime(lap);
      if (!(lapStartTime >= fromTime && lapStartTime < toTime)) continue;
      const startS = Math.max(0, lapStartTime - session.startTime);
      appendWithinLimit(legLaps, { ...readTotals(lap), startS }, MAX_LAP_COUNT);
    }
    return { session, toTime, startIndex, endIndex, laps: legLaps, totals: readTotals(session) };
  });
}

function isActivityLeg({ session, startIndex, endIndex }, _, legs) {
  if (session.sport === TRANSITION_SPORT && legs.length > 1) return false;
  return endIndex > startIndex || session.durationS > 0 || session.elapsedS > 0;
}

// Deriving averages `tempC` into the weather, except for a swim.
function relabelDiveTemperature({ sport }, series, seriesInfo) {
  if (!DIVING_SPORTS.includes(sport) || !series.tempC) return;
  series[`custom:${WATER_LABEL}`] = series.tempC;
  seriesInfo[`custom:${WATER_LABEL}`] = { label: WATER_LABEL, unit: '°C' };
  delete series.tempC;
}

/** A draft's `weatherTempC` and `extras`. */
function readConditions({ sport, avgTempC, extras = [] }, series, [weatherReport]) {
  const isWater =
    (sport === SWIMMING_SPORT || DIVING_SPORTS.includes(sport)) && avgTempC !== undefined;
  const waterExtras = isWater ? [{ key: WATER_LABEL, value: avgTempC, unit: '°C' }] : [];
  return {
    weatherTempC: weatherReport?.tempC ?? (isWater || series.tempC ? null : avgTempC),
    extras: [...waterExtras, ...extras].slice(0, MAX_EXTRA_COUNT),
  };
}

/** Returns one draft for each session of a decoded file, transitions left out. */
export function buildFitDrafts(messages, builder) {
  const pauses = listPauses(messages.events);
  correctClock(builder, messages, pauses);
  repairRecordTimes(builder.getValues('t'));
  const lengths = listActiveLengths(messages);
  addDerivedSeries(builder, messages, lengths);
  const times = builder.getValues('t');
  const sessions = listSessions(messages, times);
  const { epochS, utcOffsetS } = readClock(messages, sessions[0]?.startTime);
  const deviceName = getDeviceName(messages.fileIds[0]);
  const sensors = listFitSensors(messages.devices);
  const [workout] = messages.workouts;
  const legs = splitIntoLegs(sessions, times, messages.laps, lengths);

  const drafts = legs
    .filter(isActivityLeg)
    .map(({ session, toTime, startIndex, endIndex, laps, totals }) => {
      const { startTime } = session;
      const { series, seriesInfo } = builder.takeSeries(startTime, startIndex, endIndex);
      relabelDiveTemperature(session, series, seriesInfo);
      return {
        sportHints: {
          statedSport: findFitSport(session),
          title: workout?.name,
          creatorNames: [deviceName],
        },
        series,
        seriesInfo,
        startTimeMs: (epochS + startTime) * 1000,
        utcOffsetS,
        title: workout?.name,
        notes: workout?.notes,
        rpe: session.rpe ? Math.round(session.rpe) : null,
        deviceName,
        sensors,
        ...readConditions(session, series, messages.weatherReports),
        deviceTotals: totals,
        laps,
        pauses: pauses
          .filter(({ stopTime, resumeTime }) => stopTime >= startTime && resumeTime < toTime)
          .map(pause => ({
            startS: pause.stopTime - startTime,
            endS: pause.resumeTime - startTime,
          })),
      };
    });
  if (legs.length > 1)
    for (const draft of drafts) removeInheritedSeries(draft, draft.sportHints.statedSport?.sport);
  return drafts;
}
