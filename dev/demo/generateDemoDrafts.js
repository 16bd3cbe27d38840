import { getTimeZoneOffsetS } from '@lapwing/shared/calc/timeZone.js';
import { MILLISECONDS_PER_DAY, SECONDS_PER_HOUR } from '@lapwing/shared/constants/time.js';
import { randomLcg } from 'd3-random';
import { HOME, NOTES, TRIPS, WORKOUTS } from './demoAthlete.js';
import { SHOWCASE_DAYS } from './demoShowcase.js';
import { buildCoarseSeries, buildFullSeries, drawRoute } from './demoTracks.js';

const DAYS_PER_ACTIVITY = 1.4;
const MAX_DAY_COUNT = 15 * 365;
const TRIP_DAY_COUNT = 10;
const DAY_START_S = 6 * SECONDS_PER_HOUR;
const DAY_LENGTH_S = 15 * SECONDS_PER_HOUR;
// One point a second on average, which is 3,500 for each of 10,000 activities.
const REAL_SIZE_INTERVALS_S = [0.5, 0.5, 1, 1, 1, 1, 1, 2, 3, 5];
const HOME_WORKOUTS = Object.values(WORKOUTS).filter(({ isTripOnly }) => !isTripOnly);

const drawBetween = (random, min, max) => min + (max - min) * random();
const drawItem = (random, items) => items[Math.floor(random() * items.length)];
const varyValue = (random, value, spread) =>
  value ? value * drawBetween(random, 1 - spread, 1 + spread) : null;

function describeDay(dayStartMs) {
  const date = new Date(dayStartMs);
  const trip = TRIPS.find(
    ({ month, isAnnual }, index) =>
      month === date.getUTCMonth() + 1 &&
      date.getUTCDate() <= TRIP_DAY_COUNT &&
      (isAnnual || (date.getUTCFullYear() + index) % 3 > 0),
  );
  const location = trip ?? HOME;
  const utcOffsetS = getTimeZoneOffsetS(location.timeZone, dayStartMs + MILLISECONDS_PER_DAY / 2);
  return {
    location,
    utcOffsetS,
    localMidnightMs: dayStartMs - utcOffsetS * 1000,
    // 0 in January, 1 in July.
    summerFraction: (1 - Math.cos((date.getUTCMonth() * Math.PI) / 6)) / 2,
  };
}

function drawWorkout({ location, summerFraction }, { slotCount, sport }, random) {
  const workouts = sport
    ? HOME_WORKOUTS.filter(workout => workout.sport === sport)
    : (location.workoutNames?.map(name => WORKOUTS[name]) ?? HOME_WORKOUTS);
  let weightSum = 0;
  const weightSums = workouts.map(({ frequency: [winterWeight, summerWeight], isOccasional }) => {
    const weight = winterWeight + (summerWeight - winterWeight) * summerFraction ** 2;
    return (weightSum += isOccasional ? weight / slotCount : weight);
  });
  const threshold = random() * weightSum;
  return workouts[weightSums.findIndex(sum => sum > threshold)];
}

function drawEffort(workout, location, maxDurationS, random) {
  const speedMps = varyValue(random, workout.speedMps, 0.07);
  const targetDistanceM =
    speedMps &&
    Math.min(1000 * drawBetween(random, ...workout.distanceKm), 0.7 * maxDurationS * speedMps);
  const route = workout.isIndoor ? null : drawRoute(workout, targetDistanceM, random);
  const distanceM = route
    ? varyValue(random, route.distanceM, 0.008)
    : Math.round(targetDistanceM / 50) * 50;
  const durationS = speedMps
    ? distanceM / speedMps
    : Math.min(maxDurationS, drawBetween(random, 1500, 3900));
  const avgHr = varyValue(random, workout.avgHr, 0.04);
  const totals = {
    distanceM,
    durationS: Math.floor(durationS),
    ascentM: varyValue(random, (workout.climbRate * location.climbFactor * distanceM) / 1000, 0.15),
    avgHr,
    maxHr: avgHr && avgHr + 14,
    avgPowerW: varyValue(random, workout.avgPowerW, 0.1),
    avgCadence: varyValue(random, workout.cadence, 0.02),
  };
  return { route, location, totals };
}

function drawDraft({ day, slotIndex, slotCount, trackDetail, sport }, random) {
  const { location } = day;
  const workout = drawWorkout(day, { slotCount, sport }, random);
  const slotLengthS = DAY_LENGTH_S / slotCount;
  const effort = drawEffort(workout, location, slotLengthS, random);
  const startS =
    DAY_START_S + slotIndex * slotLengthS + random() * (slotLengthS - effort.totals.durationS);
  const source = drawItem(random, [
    'file',
    'file',
    'health',
    workout.isIndoor ? 'manual' : 'recorded',
  ]);
  const fileDeviceName = workout.sport === 'ride' ? 'Garmin Edge 530' : 'Garmin Forerunner 255';
  const draft = {
    source,
    deviceName: { file: fileDeviceName, health: 'Apple Watch' }[source],
    race: workout.isRace ? { officialTimeS: effort.totals.durationS - 2 } : null,
    sport: workout.sport,
    subSport: workout.subSport,
    isIndoor: workout.isIndoor,
    startTimeMs: day.localMidnightMs + Math.round(startS) * 1000,
    utcOffsetS: day.utcOffsetS,
    title: drawItem(random, workout.titles),
    notes: random() < 0.2 ? drawItem(random, NOTES) : null,
    tags: [...(workout.tags ?? []), ...(location.tag ? [location.tag] : [])],
    place: workout.isIndoor ? null : location.place,
    rpe: workout.avgHr && random() < 0.6 ? null : workout.rpe,
    weatherTempC: workout.isIndoor
      ? null
      : location.meanTempC + 17 * (day.summerFraction - 0.5) + drawBetween(random, -3, 3),
    deviceTotals: effort.totals,
  };
  if (trackDetail === 'realSize')
    draft.series = buildFullSeries(effort, random, drawItem(random, REAL_SIZE_INTERVALS_S));
  if (trackDetail === 'full') draft.series = buildFullSeries(effort, random);
  if (trackDetail === 'coarse' && effort.route) draft.series = buildCoarseSeries(effort, random);
  return draft;
}

/**
 * Yields `count` drafts that do not overlap, newest first, ending the day before `nowMs`. The first
 * `fullTrackCount` have full tracks, and the first `routeCount` at least a route. With `isRealSize`,
 * all have full tracks at a device's sampling rate. With `hasShowcase`, they include a triathlon and a
 * few faulty recordings. With `sport`, all are of that sport.
 */
export function* generateDemoDrafts({
  count,
  seed = 1,
  nowMs = Date.now(),
  fullTrackCount = 40,
  routeCount = count,
  isRealSize = false,
  hasShowcase = false,
  sport,
}) {
  const random = randomLcg(seed);
  const dayCount = Math.min(MAX_DAY_COUNT, Math.ceil(count * DAYS_PER_ACTIVITY));
  const todayStartMs = nowMs - (nowMs % MILLISECONDS_PER_DAY);
  const getTrackDetail = index => {
    if (isRealSize) return 'realSize';
    if (index < fullTrackCount) return 'full';
    return index < routeCount ? 'coarse' : 'none';
  };
  const addSourceId = draft => ({ ...draft, sourceId: `demo:${draft.startTimeMs}` });
  const showcaseDays = hasShowcase ? [...SHOWCASE_DAYS] : [];
  let draftIndex = 0;
  for (let dayNumber = 1; dayNumber <= dayCount; dayNumber++) {
    const day = describeDay(todayStartMs - dayNumber * MILLISECONDS_PER_DAY);
    const slotCount = Math.ceil((count * dayNumber) / dayCount) - draftIndex;
    if (slotCount > 0 && showcaseDays[0]?.isDue(day, { draftIndex, count })) {
      const drafts = showcaseDays.shift().buildDrafts(day, random);
      draftIndex += drafts.length;
      yield* drafts.reverse().map(addSourceId);
      continue;
    }
    for (let slotIndex = slotCount - 1; slotIndex >= 0; slotIndex--) {
      const draft = drawDraft(
        { day, slotIndex, slotCount, sport, trackDetail: getTrackDetail(draftIndex++) },
        random,
      );
      yield addSourceId(draft);
    }
  }
}
