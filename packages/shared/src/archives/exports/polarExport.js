import { z } from 'zod';
import { getPositionOffsetS } from '../../calc/timeZone.js';
import { SECONDS_PER_MINUTE } from '../../constants/time.js';
import { linkLegs } from '../../list/multisport.js';
import { findElapsedS, normalizePauses, sumPausedTimeS } from '../../track/pauses.js';
import { parseDateText } from '../dateText.js';
import { readJson } from '../entryJson.js';
import { createMissingValueError } from '../rowErrors.js';
import {
  buildReading,
  buildSleepReading,
  describeSport,
  parseItem,
  scaleValue,
} from './exportFields.js';
import { exerciseSchema, nightSchema, sessionSchema } from './polarSchemas.js';
import { buildPolarSeries } from './polarSeries.js';
import { getPolarSportName } from './polarSports.js';
import { defineJsonReadings, readReadings } from './readingSources.js';

const SESSION_TYPE = {
  pattern: /(^|\/)training-session[^/]*\.json$/i,
  matchesHead: head => /"stopTime"[^]*"physicalInformation/.test(head),
  isList: true,
};
const SLEEP_SOURCE = defineJsonReadings(
  /(^|\/)sleep_result[^/]*\.json$/i,
  nightSchema,
  ({ night, evaluation, sleepResult }) =>
    buildSleepReading(
      parseDateText(sleepResult?.hypnogram?.sleepEnd || night),
      evaluation?.asleepDuration ?? 0,
    ),
);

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
  const addPauses = timerS => findElapsedS(pauses, timerS);
  const thresholdS = toTotals(exercise).durationS + sumPausedTimeS(pauses, 0, Infinity) / 2;
  return {
    startTimeS,
    getTimeS,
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
    .map(source => source.timezoneOffsetMinutes ?? source.timezoneOffset ?? source.timeZoneOffset)
    .find(Number.isFinite);
  if (offsetMinutes !== undefined) return offsetMinutes * SECONDS_PER_MINUTE;
  const index = lat.findIndex((value, at) => Math.abs(value) <= 90 && Math.abs(lon?.[at]) <= 180);
  return (
    (index < 0 ? null : getPositionOffsetS(lat[index], lon[index], wallClockMs)) ??
    getDeviceOffsetS(wallClockMs)
  );
}

async function toDraft(exercise, session, { listing, archive }) {
  const { getUtcOffsetS: getDeviceOffsetS, yieldIfDue } = archive;
  const clock = createExerciseClock(exercise, exercise.startTime ?? session.startTime ?? '');
  const series = await buildPolarSeries(exercise, clock, { listing, yieldIfDue });
  const wallClockMs = clock.startTimeS * 1000;
  const utcOffsetS = resolveUtcOffsetS([exercise, session], series, wallClockMs, getDeviceOffsetS);
  const sportName = getPolarSportName(exercise.sport ?? session.sport) ?? '';
  if (!sportName) listing.addWarning(createMissingValueError('sport'));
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
      ascentM: exercise.ascentMeters ?? exercise.ascent,
      descentM: exercise.descentMeters ?? exercise.descent,
      calories: exercise.calories ?? exercise.kiloCalories,
      avgHr: exercise.heartRate?.avg ?? sessionTotals.hrAvg ?? sessionTotals.averageHeartRate,
      maxHr: exercise.heartRate?.max ?? sessionTotals.hrMax ?? sessionTotals.maximumHeartRate,
      avgPowerW: exercise.power?.avg,
      maxPowerW: exercise.power?.max,
    },
    series,
    laps: listLaps(exercise, clock),
    pauses: clock.pauses,
  };
}

async function readSession(listing, archive) {
  const json = await readJson(listing.entry, z.looseObject({}));
  const session = parseItem(sessionSchema, json, listing.addWarning);
  const exercises = session.exercises.map(item =>
    parseItem(exerciseSchema, item, listing.addWarning),
  );
  const drafts = [];
  for (const exercise of exercises.length > 0 ? exercises : [session]) {
    drafts.push(await toDraft(exercise, session, { listing, archive }));
    listing.checkDraft(drafts.at(-1));
  }
  const { startTimeMs: timeMs, utcOffsetS } = drafts[0];
  const physique = session.physicalInformation ?? session.physicalInformationSnapshot;
  const weightKg = physique?.weightKg ?? physique?.['weight, kg'];
  if (!listing.error)
    listing.tryReading(() =>
      archive.addReading(buildReading('weight', { timeMs, utcOffsetS }, weightKg)),
    );
  const links = linkLegs(
    drafts[0].sourceId,
    drafts.map(({ sport, startTimeMs, deviceTotals }) => ({
      sport,
      startTimeMs,
      elapsedS: deviceTotals.elapsedS ?? deviceTotals.durationS,
    })),
  );
  return drafts.map((draft, index) => ({ ...draft, multisport: links[index] }));
}

export const polarExport = {
  entryTypes: [SESSION_TYPE, SLEEP_SOURCE],

  async readContents(archive) {
    for (const entry of archive.listEntries(SESSION_TYPE)) {
      const listing = archive.addListing(entry, null);
      listing.buildDrafts = () => readSession(listing, archive);
    }
    await readReadings(archive, [SLEEP_SOURCE]);
  },
};
