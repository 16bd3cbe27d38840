// Translates the JSON form of an HKWorkout. The numbers are HealthKit's enumeration values.
import { getTimeZoneOffsetS } from '@lapwing/shared/calc/timeZone.js';
import { buildCustomSport } from '@lapwing/shared/formats/sportNames.js';

const SPORTS_BY_ACTIVITY_TYPE = {
  13: 'ride',
  20: 'strength',
  24: 'hike',
  35: 'row',
  37: 'run',
  46: 'swim',
  50: 'strength',
  52: 'walk',
  59: 'strength',
  74: 'ride',
};
const SUB_SPORTS_BY_ACTIVITY_TYPE = {
  9: 'climbing',
  31: 'paddling',
  39: 'skating',
  57: 'yoga',
  60: 'crossCountrySki',
  61: 'downhillSki',
  67: 'snowboard',
};
const MULTISPORT_TYPE = 82;
const TRANSITION_TYPE = 83;
const OTHER_TYPE = 3000;
const SUB_SPORTS_BY_SWIMMING_LOCATION = { 1: 'pool', 2: 'openWater' };

// The user's pauses and automatic ones can overlap, so each kind is paired separately.
const PAUSE_EVENT_TYPES = [
  { pauseType: 1, resumeType: 2 },
  { pauseType: 5, resumeType: 6 },
];
const LAP_EVENT_TYPE = 3;
const MARKER_EVENT_TYPE = 4;

const getSport = activityType => SPORTS_BY_ACTIVITY_TYPE[activityType] ?? 'other';

export const toInterval = ({ startDate, endDate }) => ({
  startMs: startDate.getTime(),
  endMs: endDate.getTime(),
});

export const toWorkoutHeader = workout => ({
  id: workout.uuid,
  sport: getSport(workout.workoutActivityType),
  ...toInterval(workout),
});

function readPauses({ events = [], endDate }) {
  return PAUSE_EVENT_TYPES.flatMap(({ pauseType, resumeType }) =>
    events
      .filter(({ type }) => type === pauseType)
      .map(({ startDate }) => {
        const resume = events.find(
          event => event.type === resumeType && event.startDate >= startDate,
        );
        return toInterval({ startDate, endDate: resume?.startDate ?? endDate });
      }),
  );
}

function readLaps(workout) {
  const { events = [], activities = [], metadata, workoutActivityType } = workout;
  // An interval workout has one activity for each step.
  if (activities.length > 1 && workoutActivityType !== MULTISPORT_TYPE)
    return activities.map(toInterval);
  const listEvents = eventType => events.filter(({ type }) => type === eventType).map(toInterval);
  const laps = listEvents(LAP_EVENT_TYPE);
  if (laps.some(({ startMs, endMs }) => endMs > startMs)) {
    return laps.map(lap => ({ ...lap, distanceM: metadata.HKLapLength?.quantity }));
  }
  // An event without a duration marks the end of a lap.
  const splitTimesMs = (laps.length > 0 ? laps : listEvents(MARKER_EVENT_TYPE)).map(
    ({ endMs }) => endMs,
  );
  if (splitTimesMs.length === 0) return [];
  const { startMs, endMs } = toInterval(workout);
  return [startMs, ...splitTimesMs].map((lapStartMs, index) => ({
    startMs: lapStartMs,
    endMs: splitTimesMs[index] ?? endMs,
  }));
}

function readLegs({ activities = [], workoutActivityType }) {
  if (workoutActivityType !== MULTISPORT_TYPE) return [];
  return activities
    .filter(({ activityType }) => activityType !== TRANSITION_TYPE)
    .map(activity => ({ ...toInterval(activity), sport: getSport(activity.activityType) }));
}

function readUtcOffsetS({ metadata, startDate }) {
  if (!metadata.HKTimeZone) return null;
  try {
    return getTimeZoneOffsetS(metadata.HKTimeZone, startDate.getTime());
  } catch {
    // Foundation has zone names that Intl lacks, such as GMT+0530.
    const [, sign, hours, minutes] = /^GMT([+-])(\d\d):?(\d\d)$/.exec(metadata.HKTimeZone) ?? [];
    return sign ? Number(`${sign}60`) * (60 * Number(hours) + Number(minutes)) : null;
  }
}

/** Everything but the route and samples. `typeNames` is the library's WorkoutActivityType. */
export function toWorkout(workout, typeNames) {
  const { workoutActivityType, metadata, device, sourceRevision } = workout;
  const header = toWorkoutHeader(workout);
  const subSport =
    SUB_SPORTS_BY_ACTIVITY_TYPE[workoutActivityType] ??
    SUB_SPORTS_BY_SWIMMING_LOCATION[metadata.HKSwimmingLocationType] ??
    null;
  const isCustom =
    header.sport === 'other' &&
    !subSport &&
    ![MULTISPORT_TYPE, OTHER_TYPE].includes(workoutActivityType);
  return {
    ...header,
    subSport,
    ...(isCustom && buildCustomSport(typeNames[workoutActivityType])),
    isIndoor: Boolean(metadata.HKIndoorWorkout),
    title: null,
    utcOffsetS: readUtcOffsetS(workout),
    deviceName: device?.name ?? sourceRevision.source.name,
    weatherTempC: metadata.HKWeatherTemperature?.quantity ?? null,
    totals: {
      durationS: workout.duration.quantity,
      distanceM: workout.totalDistance?.quantity,
      ascentM: metadata.HKElevationAscended?.quantity,
      descentM: metadata.HKElevationDescended?.quantity,
      calories: workout.totalEnergyBurned?.quantity,
    },
    pauses: readPauses(workout),
    laps: readLaps(workout),
    legs: readLegs(workout),
    needsRouteConsent: false,
  };
}

/** Core Location marks an unknown value with a negative accuracy or speed. */
export function toRoute(routes) {
  return routes
    .flatMap(route => route.locations)
    .filter(location => location.horizontalAccuracy >= 0)
    .map(({ date, latitude, longitude, altitude, verticalAccuracy, speed }) => ({
      timeMs: date.getTime(),
      lat: latitude,
      lon: longitude,
      eleM: verticalAccuracy < 0 ? null : altitude,
      speedMps: speed < 0 ? null : speed,
    }));
}
