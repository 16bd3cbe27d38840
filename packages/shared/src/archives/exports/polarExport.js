import { getPositionOffsetS } from '../../calc/timeZone.js';
import { SECONDS_PER_MINUTE } from '../../constants/time.js';
import { normalizePauses, sumPausedTimeS } from '../../track/pauses.js';
import { parseDateText } from '../dateText.js';
import { readJson } from '../entryText.js';
import { buildReading, buildSleepReading, describeSport, scaleValue } from './exportFields.js';
import { sessionSchema, sleepResultsSchema } from './polarSchemas.js';
import { buildPolarSeries } from './polarSeries.js';

const SESSION_PATTERN = /(^|\/)training-session[^/]*\.json$/i;
const SLEEP_PATTERN = /(^|\/)sleep_result[^/]*\.json$/i;

// The ids of the sports that Lapwing has.
const SPORT_IDS_BY_NAME = {
  running: [1, 4, 19, 84, 92],
  treadmill_running: [17],
  trail_running: [27],
  track_running: [36],
  cycling: [2, 38],
  mountain_biking: [5, 86],
  indoor_cycling: [18, 118],
  e_biking: [177, 179],
  walking: [3, 9],
  hiking: [11],
  swimming: [23],
  pool_swimming: [103],
  open_water_swimming: [105],
  rowing: [8],
  indoor_rowing: [117],
  strength_training: [15],
};

/** The name of a numeric Polar sport id, for classifySportName; undefined for any other sport. */
const getPolarSportName = sportId =>
  Object.keys(SPORT_IDS_BY_NAME).find(name => SPORT_IDS_BY_NAME[name].includes(Number(sportId)));

const toTotals = interval => ({
  durationS: scaleValue(interval.durationMillis, 0.001) ?? interval.duration,
  distanceM: interval.distanceMeters ?? interval.distance,
});

/** Relates an exercise's wall-clock times and its timer, which stops in pauses, to elapsed time. */
function createExerciseClock(exercise, startText) {
  const startTimeS = parseDateText(startText).timeMs / 1000;
  const getTimeS = text => parseDateText(text).timeMs / 1000 - startTimeS;
  const pauses = normalizePauses(
    exercise.pauseTimes.map(pause => ({
      startS: getTimeS(pause.startTime),
      endS: getTimeS(pause.endTime),
    })),
  );
  const addPauses = timerS =>
    pauses.reduce(
      (timeS, { startS, endS }) => (timeS > startS ? timeS + endS - startS : timeS),
      timerS,
    );
  const thresholdS = toTotals(exercise).durationS + sumPausedTimeS(pauses, 0, Infinity) / 2;
  return {
    startTimeS,
    pauses,
    elapsedS: exercise.stopTime ? getTimeS(exercise.stopTime) : null,
    addPauses,
    // Nothing says whether a list of samples runs on through the pauses, but its length shows it.
    selectConverter: spanS => (spanS < thresholdS ? addPauses : timeS => timeS),
  };
}

function listLaps(exercise, clock) {
  const { laps, autoLaps } = exercise.laps?.autoLaps ? exercise.laps : exercise;
  let timerS = 0;
  return (laps?.length > 0 ? laps : autoLaps).map(toTotals).map(totals => {
    const startS = clock.addPauses(timerS);
    timerS += totals.durationS ?? 0;
    return { ...totals, startS };
  });
}

function resolveUtcOffsetS(sources, { lat = [], lon }, wallClockMs, getDeviceOffsetS) {
  const offsetMinutes = sources
    .map(source => source.timezoneOffsetMinutes ?? source.timezoneOffset)
    .find(Number.isFinite);
  if (offsetMinutes !== undefined) return offsetMinutes * SECONDS_PER_MINUTE;
  const index = lat.findIndex((value, at) => Math.abs(value) <= 90 && Math.abs(lon?.[at]) <= 180);
  return (
    (index < 0 ? null : getPositionOffsetS(lat[index], lon[index], wallClockMs)) ??
    getDeviceOffsetS(wallClockMs)
  );
}

function toDraft(exercise, session, getDeviceOffsetS) {
  const clock = createExerciseClock(exercise, exercise.startTime ?? session.startTime ?? '');
  const series = buildPolarSeries(exercise, clock);
  const wallClockMs = clock.startTimeS * 1000;
  const utcOffsetS = resolveUtcOffsetS([exercise, session], series, wallClockMs, getDeviceOffsetS);
  const sport = exercise.sport ?? session.sport;
  const sportName = (typeof sport === 'string' ? sport : getPolarSportName(sport?.id)) ?? '';
  const { title, ...sportFields } = describeSport(sportName);
  // A session that the user has not named carries the name of its sport.
  const isNamed = session.name?.toLowerCase() !== sportName.toLowerCase().replaceAll('_', ' ');
  const sessionTotals = session.exercises.length > 1 ? {} : session;
  return {
    ...sportFields,
    sourceId: `polar:${Math.floor(clock.startTimeS)}`,
    startTimeMs: wallClockMs - utcOffsetS * 1000,
    utcOffsetS,
    title: (isNamed && session.name) || title,
    notes: session.note,
    deviceName: session.product?.modelName,
    deviceTotals: {
      ...toTotals(exercise),
      elapsedS: clock.elapsedS,
      calories: exercise.calories ?? exercise.kiloCalories,
      avgHr: exercise.heartRate?.avg ?? sessionTotals.hrAvg,
      maxHr: exercise.heartRate?.max ?? sessionTotals.hrMax,
    },
    series,
    laps: listLaps(exercise, clock),
    pauses: clock.pauses,
  };
}

async function readSession(entry, archive, readings) {
  const session = await readJson(entry, sessionSchema);
  const exercises = session.exercises.length > 0 ? session.exercises : [session];
  const drafts = exercises.map(exercise => toDraft(exercise, session, archive.getUtcOffsetS));
  const { startTimeMs: timeMs, utcOffsetS } = drafts[0];
  const weightKg =
    session.physicalInformation?.weightKg ?? session.physicalInformation?.['weight, kg'];
  if (weightKg) readings.push(buildReading('weight', { timeMs, utcOffsetS }, weightKg));
  return drafts;
}

export const polarExport = {
  entryPatterns: [SESSION_PATTERN, SLEEP_PATTERN],

  async readContents(archive, { listings, readings }) {
    for (const entry of archive.listEntries(SESSION_PATTERN)) {
      listings.push({ name: entry.name, buildDrafts: () => readSession(entry, archive, readings) });
    }
    await archive.readEntries(SLEEP_PATTERN, async entry => {
      for (const { night, evaluation, sleepResult } of await readJson(entry, sleepResultsSchema)) {
        const endTime = parseDateText(sleepResult?.hypnogram.sleepEnd ?? night);
        readings.push(buildSleepReading(endTime, evaluation?.asleepDuration ?? 0));
      }
    });
  },
};
