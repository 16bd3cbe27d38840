import { roundOrNull } from '../calc/rounding.js';
import { MAX_POINT_COUNT } from '../constants/limits.js';
import { IMPOSSIBLE_SPEED_MPS, isDownhillSport } from '../constants/sports.js';
import { SECONDS_PER_DAY } from '../constants/time.js';
import { ActivityAccumulator, createEmptyPoint } from '../track/ActivityAccumulator.js';
import { mapSeries } from '../track/mapSeries.js';

const TIME_RESOLUTION_S = 0.1;
const SENSOR_POINT_INTERVAL_S = 1;
const DROPOUT_MARK_DELAY_S = 2;
const ROUTE_POINT_SPACING_M = 5;

// Sensors and fixes both arrive about once a second, but not in step. A reading therefore serves the
// points up to this long after it; beyond that, the series has a gap.
const MAX_READING_AGE_S = 1.9;

/** Rounds as stored tracks do, so that points and pauses keep their order when saved. */
export const roundTimeS = timeS => roundOrNull(timeS, 1);

function thinColumn(column) {
  if (column.length <= MAX_POINT_COUNT) return column;
  const stride = (column.length - 1) / (MAX_POINT_COUNT - 1);
  return Array.from({ length: MAX_POINT_COUNT }, (_, index) => column[Math.round(index * stride)]);
}

/** Holds sensor readings `{hr, powerW, cadence}` until the point that they belong to is written. */
function createSensorBuffer() {
  const readings = [];
  const latestByName = new Map();

  function consumeReadings(timeS) {
    if (readings.length === 0) return;
    const consumedByName = new Map();
    while (readings[0]?.t <= timeS) {
      const { t, values } = readings.shift();
      for (const [name, value] of Object.entries(values)) {
        const { sum = 0, count = 0 } = consumedByName.get(name) ?? {};
        consumedByName.set(name, { t, sum: sum + value, count: count + 1 });
      }
    }
    consumedByName.forEach((consumed, name) => latestByName.set(name, consumed));
  }

  return {
    addReading: (t, values) => void readings.push({ t, values }),
    getOldestTimeS: () => readings[0]?.t ?? Infinity,

    /** Removes the readings up to `timeS` and returns the mean of each series. */
    takeValues(timeS) {
      consumeReadings(timeS);
      const values = {};
      latestByName.forEach(({ t, sum, count }, name) => {
        if (timeS - t <= MAX_READING_AGE_S) values[name] = sum / count;
      });
      return values;
    },
  };
}

/** Merges filtered GPS points and sensor readings into one track, with its running totals. */
export function createTrackBuilder({ sport, subSport, isIndoor }) {
  const accumulator = new ActivityAccumulator({ sport, isIndoor });
  const { elevation } = accumulator;
  const { hr, power, cadence } = accumulator.sensors;
  const hasLifts = isDownhillSport({ subSport });
  const sensorBuffer = createSensorBuffer();
  const series = mapSeries(createEmptyPoint(), () => []);
  const routePoints = [];
  let lastTimeS = -Infinity;
  let segmentEndS = -Infinity;
  let lastGpsPoint = { t: 0, distM: 0 };
  let isSegmentStart = true;
  let stepSumM = 0;
  let distanceM = 0;

  const getElevationTotal = name => (elevation.hasSamples ? elevation[name] : null);

  function appendPoint(values) {
    const point = Object.assign(createEmptyPoint(), sensorBuffer.takeValues(values.t), values);
    point.t = lastTimeS = roundTimeS(Math.max(values.t, lastTimeS + TIME_RESOLUTION_S));
    for (const name in series) series[name].push(point[name]);
    accumulator.addPoint(series, series.t.length - 1);
    return point;
  }

  /** Gives the readings up to `endS` points of their own, as indoors or in a tunnel. */
  function appendSensorPoints(endS) {
    for (;;) {
      const t = Math.max(sensorBuffer.getOldestTimeS(), lastTimeS + SENSOR_POINT_INTERVAL_S);
      if (t > endS) return;
      // An empty point marks a dropout, which charts would otherwise draw a line across.
      if (t - lastTimeS > 2 * DROPOUT_MARK_DELAY_S && lastTimeS > segmentEndS) {
        appendPoint({ t: lastTimeS + DROPOUT_MARK_DELAY_S });
      }
      appendPoint({ t });
    }
  }

  // Slow progress arrives as one long step, which readers of the track would reject as a jump.
  function advanceOdometerM({ t, stepM, lagM }) {
    if (hasLifts && elevation.direction > 0) return lastGpsPoint.distM;
    stepSumM += stepM;
    distanceM = Math.max(distanceM, stepSumM + lagM);
    const maxStepM = (IMPOSSIBLE_SPEED_MPS[sport] - 1) * (roundTimeS(t) - lastGpsPoint.t);
    return Math.min(stepSumM, lastGpsPoint.distM + Math.max(0, maxStepM));
  }

  function extendRoute({ lat, lon, eleM, distM, speedMps }) {
    if (!isSegmentStart && distM - routePoints.at(-1).distM < ROUTE_POINT_SPACING_M) return;
    routePoints.push({
      lat,
      lon,
      eleM: roundOrNull(eleM, 1),
      distM,
      speedMps,
      isBreak: isSegmentStart,
    });
    isSegmentStart = false;
  }

  return {
    addReading: sensorBuffer.addReading,
    dropReadings: endS => void sensorBuffer.takeValues(endS),
    appendSensorPoints,

    addGpsPoint(gpsPoint) {
      const { t, lat, lon, eleM, speedMps } = gpsPoint;
      appendSensorPoints(t - SENSOR_POINT_INTERVAL_S);
      lastGpsPoint = appendPoint({
        t,
        lat,
        lon,
        eleM: eleM ?? NaN,
        speedMps: roundOrNull(speedMps, 2),
        distM: advanceOdometerM(gpsPoint),
      });
      if (!Number.isNaN(lat)) extendRoute(lastGpsPoint);
    },

    endSegment(endS) {
      appendSensorPoints(endS);
      sensorBuffer.takeValues(Infinity);
      accumulator.addBreak();
      stepSumM = distanceM;
      segmentEndS = lastTimeS;
      isSegmentStart = true;
    },

    /**
     * The stopwatch's `times` and the running totals, with the time-weighted sums from which a lap's
     * averages follow. It is one literal, because a replay builds three of these for each fix.
     */
    getMark: times => ({
      t: times.t,
      durationS: times.durationS,
      capturedS: times.capturedS,
      movingTimeS: accumulator.getMovingTimeS(),
      distanceM,
      ascentM: hasLifts ? 0 : getElevationTotal('ascentM'),
      descentM: getElevationTotal('descentM'),
      avgHr: hr.getMean(),
      maxHr: hr.getMax(),
      hrSum: hr.weightedSum,
      hrTimeS: hr.coveredTimeS,
      avgPowerW: power.getMean(),
      maxPowerW: power.getMax(),
      powerSum: power.weightedSum,
      powerTimeS: power.coveredTimeS,
      avgCadence: cadence.getMean(),
      cadenceSum: cadence.weightedSum,
      cadenceTimeS: cadence.coveredTimeS,
    }),
    getRoutePointCount: () => routePoints.length,
    getRoutePoints: startIndex => routePoints.slice(startIndex),

    /** The series of a recording that ended at `endS`, thinned to the limit of a stored track. */
    buildSeries(endS) {
      // A duration of days is accepted only if a point confirms it.
      if (endS - Math.max(0, lastTimeS) > SECONDS_PER_DAY) appendPoint({ t: endS });
      return mapSeries(series, thinColumn);
    },
  };
}
