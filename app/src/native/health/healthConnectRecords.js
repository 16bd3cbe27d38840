// Translates Health Connect's records. The numbers are its EXERCISE_TYPE and other constants.
import { STEPS_PER_STRIDE } from '@lapwing/shared/constants/sports.js';
import { buildCustomSport } from '@lapwing/shared/formats/sportNames.js';

const STRENGTH_EXERCISE_TYPES = [
  1, 3, 6, 7, 12, 13, 15, 17, 18, 19, 20, 21, 22, 23, 24, 30, 42, 43, 49, 67, 70, 77, 81,
];
const SPORTS_BY_EXERCISE_TYPE = {
  ...Object.fromEntries(STRENGTH_EXERCISE_TYPES.map(type => [type, { sport: 'strength' }])),
  0: { sport: 'other' },
  8: { sport: 'ride' },
  9: { sport: 'ride', isIndoor: true },
  37: { sport: 'hike' },
  39: { sport: 'other', subSport: 'skating' },
  46: { sport: 'other', subSport: 'paddling' },
  51: { sport: 'other', subSport: 'climbing' },
  53: { sport: 'row' },
  54: { sport: 'row', isIndoor: true },
  56: { sport: 'run' },
  57: { sport: 'run', isIndoor: true },
  60: { sport: 'other', subSport: 'skating' },
  61: { sport: 'other', subSport: 'downhillSki' },
  62: { sport: 'other', subSport: 'snowboard' },
  73: { sport: 'swim', subSport: 'openWater' },
  74: { sport: 'swim', subSport: 'pool' },
  79: { sport: 'walk' },
  83: { sport: 'other', subSport: 'yoga' },
};
const PAUSE_SEGMENT_TYPE = 39;
// Unknown, unspecified, light, deep and REM sleep. The other stages are awake or out of bed.
const ASLEEP_STAGES = [0, 2, 4, 5, 6];

export const toInterval = ({ time, startTime = time, endTime = time }) => ({
  startMs: Date.parse(startTime),
  endMs: Date.parse(endTime),
});

const readAmount = getValue => record => [{ ...toInterval(record), value: getValue(record) }];
const readSeries = getValue => record => record.samples.flatMap(readAmount(getValue));

export const HEART_RATE_TYPE = {
  name: 'hr',
  recordType: 'HeartRate',
  readSamples: readSeries(sample => sample.beatsPerMinute),
};

/** The quantities of a workout, apart from heart rate. `sports` limits which workouts have one. */
export const WORKOUT_QUANTITY_TYPES = [
  {
    name: 'powerW',
    recordType: 'Power',
    sports: ['run', 'ride', 'row'],
    readSamples: readSeries(({ power }) => power.inWatts),
  },
  {
    name: 'cadence',
    recordType: 'CyclingPedalingCadence',
    sports: ['ride'],
    readSamples: readSeries(sample => sample.revolutionsPerMinute),
  },
  {
    name: 'cadence',
    recordType: 'StepsCadence',
    sports: ['run', 'walk', 'hike'],
    readSamples: readSeries(({ rate }) => rate / STEPS_PER_STRIDE),
  },
  {
    name: 'distanceM',
    recordType: 'Distance',
    readSamples: readAmount(({ distance }) => distance.inMeters),
  },
  {
    name: 'ascentM',
    recordType: 'ElevationGained',
    readSamples: readAmount(({ elevation }) => elevation.inMeters),
  },
  {
    name: 'calories',
    recordType: 'TotalCaloriesBurned',
    readSamples: readAmount(({ energy }) => energy.inKilocalories),
  },
];

function readSleep(session) {
  const { stages } = session;
  const intervals =
    stages.length > 0 ? stages.filter(({ stage }) => ASLEEP_STAGES.includes(stage)) : [session];
  return intervals.map(toInterval);
}

export const DAILY_TYPES = [
  {
    name: 'restHr',
    recordType: 'RestingHeartRate',
    readSamples: readAmount(record => record.beatsPerMinute),
  },
  {
    name: 'weight',
    recordType: 'Weight',
    readSamples: readAmount(({ weight }) => weight.inKilograms),
  },
  {
    name: 'hrv',
    recordType: 'HeartRateVariabilityRmssd',
    readSamples: readAmount(record => record.heartRateVariabilityMillis),
  },
  { name: 'sleepH', recordType: 'SleepSession', readSamples: readSleep },
];

export function toReadings(record, { name, readSamples }) {
  const utcOffsetS = (record.zoneOffset ?? record.endZoneOffset)?.totalSeconds;
  const { id } = record.metadata;
  return readSamples(record).map(sample => ({ id, type: name, ...sample, utcOffsetS }));
}

/** The library reports a missing altitude as 0. */
export function toRoute(locations) {
  return locations.map(({ time, latitude, longitude, altitude }) => ({
    timeMs: Date.parse(time),
    lat: latitude,
    lon: longitude,
    eleM: altitude.inMeters || null,
  }));
}

export const toWorkoutHeader = session => ({
  id: session.metadata.id,
  sport: SPORTS_BY_EXERCISE_TYPE[session.exerciseType]?.sport ?? 'other',
  ...toInterval(session),
});

/** Everything but the samples. `typesByName` is the library's ExerciseType. */
export function toWorkout(session, typesByName) {
  const { exerciseType, exerciseRoute, metadata } = session;
  const typeName = Object.keys(typesByName).find(name => typesByName[name] === exerciseType);
  return {
    ...toWorkoutHeader(session),
    subSport: null,
    isIndoor: false,
    ...(SPORTS_BY_EXERCISE_TYPE[exerciseType] ?? buildCustomSport(typeName)),
    title: session.title || null,
    notes: session.notes,
    utcOffsetS: session.startZoneOffset?.totalSeconds ?? null,
    deviceName:
      [metadata.device?.manufacturer, metadata.device?.model].filter(Boolean).join(' ') || null,
    weatherTempC: null,
    totals: {},
    legs: [],
    pauses: session.segments
      .filter(({ segmentType }) => segmentType === PAUSE_SEGMENT_TYPE)
      .map(toInterval),
    laps: session.laps.map(lap => ({ ...toInterval(lap), distanceM: lap.length.inMeters || null })),
    route: toRoute(exerciseRoute.route),
    // The type is a string, which the library's numeric ExerciseRouteResultType never equals.
    needsRouteConsent: exerciseRoute.type === 'CONSENT_REQUIRED',
  };
}
