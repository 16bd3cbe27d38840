// Plants faults in drafts that have positions. Nothing here is shared with the code that finds them.
import { offsetPosition } from '@lapwing/shared/calc/geo.js';
import { mapSeries } from '@lapwing/shared/track/mapSeries.js';
import { normalizeSeries } from '@lapwing/shared/track/normalizeSeries.js';
import { clamp } from 'es-toolkit/math';
import { createReceiverModel } from '../gps/createReceiverModel.js';
import { createGaussMarkov } from '../gps/simulateMotion.js';

// Each pair is the range from which a value is drawn. A leg is the way from one stop to the next.
const VEHICLES = {
  town: { cruiseKmh: [35, 55], legM: [300, 1500], stopS: [5, 60], turnRate: 0.04 },
  road: { cruiseKmh: [60, 90], legM: [1000, 6000], stopS: [0, 30], turnRate: 0.02 },
  motorway: { cruiseKmh: [90, 130], legM: [5000, 30_000], stopS: [0, 20], turnRate: 0.005 },
  train: { cruiseKmh: [70, 180], legM: [2000, 15_000], stopS: [30, 150], turnRate: 0.003 },
};
const JOURNEY_RANGE_S = [240, 1800];
const STANDSTILL_RANGE_S = [900, 14_400];
const RESTART_DELAY_RANGE_S = [5, 600];
const ACCELERATION_MPS2 = 1;
const HR_RECOVERY_S = 90;

const drawBetween = (random, [min, max]) => min + (max - min) * random();
const drawItem = (random, items) => items[Math.floor(random() * items.length)];

/** A vehicle's speed in each second, from standstill to standstill. */
function drawSpeedsMps({ cruiseKmh, legM, stopS }, random) {
  const durationS = drawBetween(random, JOURNEY_RANGE_S);
  const speedsMps = [];
  while (speedsMps.length < durationS) {
    const cruiseMps = drawBetween(random, cruiseKmh) / 3.6;
    let [speedMps, remainingM] = [0, drawBetween(random, legM)];
    while (remainingM > 0 && speedsMps.length < durationS) {
      speedsMps.push((speedMps = Math.min(cruiseMps, speedMps + ACCELERATION_MPS2)));
      remainingM -= speedMps;
    }
    while (speedMps > 0) speedsMps.push((speedMps = Math.max(0, speedMps - ACCELERATION_MPS2)));
    speedsMps.push(...Array(Math.round(drawBetween(random, stopS))).fill(0));
  }
  return speedsMps;
}

/** What a device records of `speedsMps` from the point `origin`, with GPS noise and a falling pulse. */
function recordMotion(origin, { speedsMps, turnRate = 0 }, random) {
  const simulateFix = createReceiverModel({ random, sigmaM: drawItem(random, [3, 6]) });
  const getTurn = createGaussMarkov(random, turnRate, 10);
  const getGrade = createGaussMarkov(random, 0.015, 60);
  const intervalS = drawItem(random, [1, 3, 6]);
  const restingHr = drawBetween(random, [65, 100]);
  let truth = { lat: origin.lat, lon: origin.lon, altitudeM: origin.eleM };
  let [heading, hr, distM] = [2 * Math.PI * random(), origin.hr, origin.distM];
  return speedsMps.flatMap((speedMps, index) => {
    heading += getTurn();
    const offset = { eastM: speedMps * Math.sin(heading), northM: speedMps * Math.cos(heading) };
    const altitudeM = truth.altitudeM + speedMps * getGrade();
    truth = { ...offsetPosition(truth, offset), altitudeM, speedMps };
    hr += (restingHr - hr) / HR_RECOVERY_S + 2 * (random() - 0.5);
    distM += speedMps;
    const fix = simulateFix(truth);
    const point = { ...fix, t: origin.t + index + 1, eleM: fix.altitudeM, distM, hr };
    return index % intervalS === 0 ? { ...point, cadence: 0, powerW: 0 } : [];
  });
}

const findNearestValue = (column, index) =>
  column.subarray(0, index + 1).findLast(Number.isFinite) ?? column.find(Number.isFinite);

// A device would have counted the fault in its totals and laps.
const replaceSeries = (draft, fields) => ({ ...draft, deviceTotals: {}, laps: [], ...fields });

const shiftPauses = (pauses, shiftTime) =>
  pauses.map(({ startS, endS }) => ({ startS: shiftTime(startS), endS: shiftTime(endS) }));

/** Inserts `motion` after `fraction` of the points. The rest goes on from where and when that ends. */
function insertMotion(draft, fraction, motion, random) {
  const { pauses = [], breakIndexes = [] } = draft;
  const source = normalizeSeries(draft.series);
  const index = Math.round(fraction * (source.t.length - 1));
  const origin = mapSeries(source, column => findNearestValue(column, index));
  const points = recordMotion(origin, motion, random);
  const series = mapSeries(source, (column, name) => {
    const isContinued = ['t', 'lat', 'lon', 'eleM', 'distM'].includes(name);
    const offset = isContinued ? points.at(-1)[name] - origin[name] : 0;
    const values = new Float64Array(column.length + points.length);
    values.set(column.subarray(0, index + 1));
    points.forEach((point, pointIndex) => (values[index + 1 + pointIndex] = point[name]));
    const laterValues = column.subarray(index + 1).map(value => value + offset);
    values.set(laterValues, index + 1 + points.length);
    return values;
  });
  const range = { startS: origin.t, endS: points.at(-1).t };
  const shiftTime = timeS => timeS + (timeS >= range.startS ? range.endS - range.startS : 0);
  const isOutside = ({ startS, endS }) => startS >= range.startS || endS < range.startS;
  const planted = replaceSeries(draft, {
    series,
    pauses: shiftPauses(pauses.filter(isOutside), shiftTime),
    breakIndexes: breakIndexes.map(other => other + (other > index ? points.length : 0)),
  });
  return { drafts: [planted], range };
}

function plantJourney(draft, random) {
  const name = drawItem(random, Object.keys(VEHICLES));
  const fraction = drawItem(random, [0, drawBetween(random, [0.2, 0.8]), 1, 1]);
  const motion = { ...VEHICLES[name], speedsMps: drawSpeedsMps(VEHICLES[name], random) };
  return { ...insertMotion(draft, fraction, motion, random), variant: name };
}

function plantStandstill(draft, random) {
  const speedsMps = Array(Math.round(drawBetween(random, STANDSTILL_RANGE_S))).fill(0);
  return insertMotion(draft, 1, { speedsMps }, random);
}

/** The athlete waits for the device to restart or, half of the time, goes on without it. */
function plantRestart(draft, random) {
  const { pauses = [], breakIndexes = [] } = draft;
  const source = normalizeSeries(draft.series);
  const { t } = source;
  const splitIndex = Math.round(drawBetween(random, [0.2, 0.7]) * t.length);
  const delayS = drawBetween(random, RESTART_DELAY_RANGE_S);
  const waitS = drawItem(random, [0, delayS]);
  const resumeIndex = clamp(
    t.findLastIndex(timeS => timeS <= t[splitIndex] + delayS - waitS),
    splitIndex,
    Math.floor(0.85 * t.length),
  );
  function buildPiece(startIndex, endIndex, offsetS) {
    const [startS, endS] = [t[startIndex], t[endIndex - 1]];
    const series = mapSeries(source, (column, name) => {
      const offset = ['t', 'distM'].includes(name) ? findNearestValue(column, startIndex) : 0;
      return column.subarray(startIndex, endIndex).map(value => value - offset);
    });
    const ownPauses = pauses.filter(pause => pause.startS >= startS && pause.endS <= endS);
    return replaceSeries(draft, {
      series,
      startTimeMs: draft.startTimeMs + 1000 * (startS + offsetS),
      pauses: shiftPauses(ownPauses, timeS => timeS - startS),
      breakIndexes: breakIndexes
        .filter(index => index > startIndex && index < endIndex)
        .map(index => index - startIndex),
    });
  }
  return { drafts: [buildPiece(0, splitIndex, 0), buildPiece(resumeIndex, t.length, waitS)] };
}

/** By the expected reason, `plantFault(draft, random)`, which returns `{drafts, range?, variant?}`. */
export const PLANTERS_BY_REASON = {
  vehicle: plantJourney,
  idle: plantStandstill,
  continuation: plantRestart,
};
