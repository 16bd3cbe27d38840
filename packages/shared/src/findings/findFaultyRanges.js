// Finds the parts of a track that are not the workout. A stretch is `{startIndex, endIndex}` of the
// spans from sampleSpans, with an exclusive end.
import { clamp, sumBy } from 'es-toolkit/math';
import { MAX_PLAUSIBLE_SPEED_MPS } from '../activity/implausibleSpeed.js';
import { addDescentSpeedMps } from '../calc/humanLimits.js';
import { isVirtualSport } from '../constants/sports.js';
import { MIN_MOVING_SPEED_MPS } from '../constants/training.js';
import { getEndS } from '../sources/cutTotals.js';
import { measureSeparationM, sampleSpans } from './sampleSpans.js';

// Below `idleMps` a position only drifts. A vehicle exceeds `vehicleMps` for `vehicleM` in all. Who
// `canCoast` is as fast as one downhill, or with effort.
const SLOW_RULES = { idleMps: 0.35, vehicleMps: 6, vehicleM: 600 };
const RUNNING_RULES = { idleMps: 0.7, vehicleMps: 7, vehicleM: 800 };
const COASTING_RULES = { idleMps: 0.7, vehicleMps: 10, vehicleM: 1200, canCoast: true };

// By sport, or by the sub-sport of Other. The rest can have any speed, or none.
const RULES_BY_SPORT = {
  run: RUNNING_RULES,
  ride: COASTING_RULES,
  swim: SLOW_RULES,
  walk: SLOW_RULES,
  hike: SLOW_RULES,
  row: RUNNING_RULES,
  paddling: RUNNING_RULES,
  crossCountrySki: COASTING_RULES,
  downhillSki: { ...COASTING_RULES, vehicleMps: 14 },
  snowboard: { ...COASTING_RULES, vehicleMps: 14 },
  skating: COASTING_RULES,
  ebike: { ...COASTING_RULES, vehicleMps: 14 },
};

// Less movement than this is a walk to the car or a wrong fix, and not a part of the workout.
const MIN_WORKOUT_M = 200;
const MIN_WORKOUT_S = 60;
const MAX_IDLE_PROGRESS_M = 120;
const MAX_IDLE_NET_SPEED_MPS = 0.05;
const MIN_FINAL_IDLE_S = 600;
const MIN_INITIAL_IDLE_S = 1800;
// Longer than a lunch break.
const MIN_INNER_IDLE_S = 7200;

const MIN_UNBROKEN_VEHICLE_M = 400;
const MIN_UNBROKEN_VEHICLE_S = 40;
const MAX_TRAFFIC_DELAY_S = 180;
// Next to a journey, slow traffic exceeds this multiple of the athlete's median speed and this fraction
// of `vehicleMps`.
const TRAFFIC_SPEED_RATIO = 1.4;
const TRAFFIC_SPEED_FRACTION = 0.75;
// Limits of a rider's speed on level ground: without sensors, relative to the median, and at any effort.
const UNMONITORED_SPEED_RATIO = 1.7;
const UNMONITORED_SPEED_RANGE_MPS = [11.5, 15.5];
const MAX_SPRINT_SPEED_MPS = 22;
// With a median above this fraction of the sport's highest plausible average, the sport is wrong.
const MISLABELLED_SPEED_FRACTION = 0.8;

const selectSpans = (spans, { startIndex, endIndex }) => spans.slice(startIndex, endIndex);

const sumDistancesM = spans => sumBy(spans, span => (span.isPaused ? 0 : span.distanceM));

const isWorkout = spans =>
  sumDistancesM(spans) >= MIN_WORKOUT_M && sumBy(spans, span => span.timerS) >= MIN_WORKOUT_S;

/** Drift cancels out over the span and its two neighbours, and progress does not. */
function measureProgressM(spans, index, { idleMps }) {
  const { from, to, distanceM, speedMps } = spans[index];
  if (speedMps > 3 * idleMps) return distanceM;
  const [first, last] = [spans[index - 1]?.from ?? from, spans[index + 1]?.to ?? to];
  const timeFraction = (to.timeS - from.timeS) / (last.timeS - first.timeS);
  const progressM = timeFraction * measureSeparationM(first, last);
  return progressM < distanceM ? progressM : distanceM;
}

/** Each longest stretch in which no part makes MAX_IDLE_PROGRESS_M more progress than drift does. */
function listStationaryStretches(spans, rules) {
  const stretches = [];
  let [stretch, marginM, maxMarginM] = [null, 0, 0];
  for (let index = 0; index < spans.length; index++) {
    marginM += rules.idleMps * spans[index].timerS - measureProgressM(spans, index, rules);
    if (marginM > maxMarginM) {
      if (!stretch) stretches.push((stretch = { startIndex: index }));
      stretch.endIndex = index + 1;
      maxMarginM = marginM;
    } else if (marginM <= 0 || marginM < maxMarginM - MAX_IDLE_PROGRESS_M) {
      stretch = null;
      marginM = maxMarginM = 0;
    }
  }
  return stretches;
}

function measureMedianSpeedMps(spans, stationaryStretches, { vehicleMps }) {
  const speedsMps = new Float64Array(spans.length);
  spans.forEach(({ speedMps, isPaused }, index) => {
    if (!isPaused && speedMps < vehicleMps) speedsMps[index] = speedMps;
  });
  for (const { startIndex, endIndex } of stationaryStretches)
    speedsMps.fill(0, startIndex, endIndex);
  const firstIndex = speedsMps.sort().lastIndexOf(0) + 1;
  return speedsMps[(firstIndex + speedsMps.length) >> 1];
}

/** NaN without elevations. */
function measureDescentGrade(spans, firstIndex, lastIndex) {
  const nearbySpans = spans.slice(Math.max(0, firstIndex), lastIndex + 1);
  return sumBy(nearbySpans, span => span.dropM) / sumBy(nearbySpans, span => span.distanceM);
}

/** Whether the span at `index` exceeds `levelMps`, by more than a descent around or before it explains. */
function exceedsSpeed(spans, index, levelMps, { canCoast }) {
  const { speedMps, isPaused } = spans[index];
  if (isPaused || speedMps <= levelMps) return false;
  if (!canCoast) return true;
  const grade = Math.max(
    measureDescentGrade(spans, index - 1, index + 1),
    measureDescentGrade(spans, index - 2, index),
  );
  return speedMps > addDescentSpeedMps('ride', levelMps, Number.isNaN(grade) ? undefined : grade);
}

function getVehicleSpeedMps({ isExercising }, { vehicleMps, canCoast }, medianMps) {
  if (!canCoast || isExercising === false) return vehicleMps;
  if (isExercising) return MAX_SPRINT_SPEED_MPS;
  const limitMps = clamp(UNMONITORED_SPEED_RATIO * medianMps, ...UNMONITORED_SPEED_RANGE_MPS);
  return Math.max(vehicleMps, limitMps);
}

/** The stretches at a vehicle's speed, with the delays in traffic inside them. */
function listFastStretches(spans, rules, medianMps) {
  const stretches = [];
  let [unbrokenM, unbrokenS] = [0, 0];
  spans.forEach((span, index) => {
    if (!exceedsSpeed(spans, index, getVehicleSpeedMps(span, rules, medianMps), rules)) return;
    let stretch = stretches.at(-1);
    if (stretch?.endIndex !== index) unbrokenM = unbrokenS = 0;
    if (!stretch || span.from.timeS - spans[stretch.endIndex].from.timeS > MAX_TRAFFIC_DELAY_S)
      stretches.push((stretch = { startIndex: index, fastM: 0, isSustained: false }));
    unbrokenM += span.distanceM;
    unbrokenS += span.timerS;
    stretch.endIndex = index + 1;
    stretch.fastM += span.distanceM;
    stretch.isSustained ||=
      unbrokenM >= MIN_UNBROKEN_VEHICLE_M && unbrokenS >= MIN_UNBROKEN_VEHICLE_S;
  });
  return stretches.filter(({ fastM, isSustained }) => isSustained && fastM >= rules.vehicleM);
}

/** From the span at `edgeIndex` in `direction`, the last one before the workout resumes. */
function findJourneyEdge(spans, edgeIndex, direction, { rules, medianMps }) {
  const trafficMps = Math.max(
    TRAFFIC_SPEED_RATIO * medianMps,
    TRAFFIC_SPEED_FRACTION * rules.vehicleMps,
  );
  let [lastIndex, workoutS] = [edgeIndex, 0];
  for (let index = edgeIndex + direction; spans[index]; index += direction) {
    const { speedMps, timerS, isExercising } = spans[index];
    const isPassive = rules.canCoast && isExercising === false;
    const limitMps = isPassive ? medianMps / 2 : trafficMps;
    const isCarried =
      !(rules.canCoast && isExercising) && exceedsSpeed(spans, index, limitMps, rules);
    if (isCarried) [lastIndex, workoutS] = [index, 0];
    else if (!isPassive && speedMps >= MIN_MOVING_SPEED_MPS) workoutS += timerS;
    const delayS = Math.abs(spans[index].from.timeS - spans[lastIndex].from.timeS);
    if (workoutS >= MIN_WORKOUT_S || delayS > MAX_TRAFFIC_DELAY_S) break;
  }
  return lastIndex;
}

/** Unites `stretches` that have no workout between them, and extends them to such ends of the track. */
function closeGaps(spans, stretches) {
  const hasWorkout = (startIndex, endIndex) => isWorkout(spans.slice(startIndex, endIndex));
  const closed = [];
  for (const { startIndex, endIndex } of stretches.sort((a, b) => a.startIndex - b.startIndex)) {
    const previous = closed.at(-1);
    if (hasWorkout(previous?.endIndex ?? 0, startIndex)) closed.push({ startIndex, endIndex });
    else if (previous) previous.endIndex = Math.max(previous.endIndex, endIndex);
    else closed.push({ startIndex: 0, endIndex });
  }
  const last = closed.at(-1);
  if (last && !hasWorkout(last.endIndex)) last.endIndex = spans.length;
  return closed;
}

const isAdjacent = (a, b) => a.startIndex <= b.endIndex + 1 && b.startIndex <= a.endIndex + 1;

/** Each journey in a vehicle, with the waiting before and after it. */
function listJourneys(spans, stationaryStretches, rules, sport) {
  if (!spans.some(({ speedMps }) => speedMps > rules.vehicleMps)) return [];
  const medianMps = measureMedianSpeedMps(spans, stationaryStretches, rules);
  if (!medianMps || medianMps > MISLABELLED_SPEED_FRACTION * MAX_PLAUSIBLE_SPEED_MPS[sport])
    return [];
  const journeys = listFastStretches(spans, rules, medianMps).map(({ startIndex, endIndex }) => ({
    startIndex: findJourneyEdge(spans, startIndex, -1, { rules, medianMps }),
    endIndex: findJourneyEdge(spans, endIndex - 1, 1, { rules, medianMps }) + 1,
  }));
  const waits = stationaryStretches.filter(
    stretch => journeys.some(journey => isAdjacent(journey, stretch)) && isConfined(spans, stretch),
  );
  return closeGaps(spans, [...journeys, ...waits]);
}

/** A steep climb is as slow as drift, but leads somewhere. */
function isConfined(spans, { startIndex, endIndex }) {
  const [{ from }, { to }] = [spans[startIndex], spans[endIndex - 1]];
  const maxM = MAX_IDLE_PROGRESS_M + MAX_IDLE_NET_SPEED_MPS * (to.timeS - from.timeS);
  return !(measureSeparationM(from, to) > maxM);
}

function listIdleStretches(spans, stationaryStretches) {
  const sumTimerS = (stretch, isCounted = () => true) =>
    sumBy(selectSpans(spans, stretch), span => (isCounted(span) ? span.timerS : 0));
  function isIdle(stretch) {
    const timerS = sumTimerS(stretch);
    return (
      timerS >= MIN_FINAL_IDLE_S &&
      sumTimerS(stretch, span => span.isExercising) < timerS / 2 &&
      isConfined(spans, stretch)
    );
  }
  return closeGaps(spans, stationaryStretches.filter(isIdle)).filter(
    stretch =>
      stretch.endIndex === spans.length ||
      sumTimerS(stretch) >= (stretch.startIndex === 0 ? MIN_INITIAL_IDLE_S : MIN_INNER_IDLE_S),
  );
}

/**
 * `[{reason, ranges, speedMps, spans}]` for an activity from deriveActivity. `reason` is `vehicle` or
 * `idle`, and `speedMps` the mean speed while moving in its `ranges`, `[{startS, endS}]`.
 */
export function findFaultyRanges(activity, series) {
  const { sport, subSport, isIndoor, measurement } = activity;
  const rules = RULES_BY_SPORT[subSport] ?? RULES_BY_SPORT[sport];
  const usesPositions = Boolean(measurement.route) && !isIndoor && !isVirtualSport(activity);
  if (!rules || measurement.pointCount < 2 || !(usesPositions || series.distM)) return [];

  const spans = sampleSpans(series, measurement, usesPositions);
  const stationaryStretches = listStationaryStretches(spans, rules);
  const vehicle = usesPositions ? listJourneys(spans, stationaryStretches, rules, sport) : [];
  const idle = listIdleStretches(
    spans,
    stationaryStretches.filter(stretch => !vehicle.some(other => isAdjacent(stretch, other))),
  );
  if (vehicle.length + idle.length === 0) return [];

  // An activity that is nothing but a journey, or that never leaves its place, has no part to keep.
  const workoutSpans = [...spans];
  for (const { startIndex, endIndex } of [...vehicle, ...idle, ...stationaryStretches])
    workoutSpans.fill(null, startIndex, endIndex);
  if (!isWorkout(workoutSpans.filter(Boolean))) return [];

  const toRange = ({ startIndex, endIndex }) => ({
    startS: startIndex === 0 ? 0 : spans[startIndex].from.timeS,
    endS: endIndex === spans.length ? getEndS(measurement) : spans[endIndex].from.timeS,
  });
  return Object.entries({ vehicle, idle }).flatMap(([reason, stretches]) => {
    const movingSpans = stretches
      .flatMap(stretch => selectSpans(spans, stretch))
      .filter(span => !span.isPaused && span.speedMps > rules.idleMps);
    const speedMps = sumDistancesM(movingSpans) / sumBy(movingSpans, span => span.timerS) || 0;
    return stretches.length > 0 ? { reason, ranges: stretches.map(toRange), speedMps, spans } : [];
  });
}
