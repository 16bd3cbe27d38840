import { range } from 'es-toolkit/math';
import { createRandom } from '../gps/simulateOuting.js';
import { buildPointDraft, toPosition } from './deriveNumbers.js';

const SPEED_RANGES_MPS = { walk: [1.1, 1.7], hike: [0.8, 1.3], run: [2.4, 4.4], ride: [5, 10] };

function createPicker(seed) {
  const random = createRandom(seed);
  return {
    pickNumber: (min, max) => min + random() * (max - min),
    pickItem: items => items[Math.floor(random() * items.length)],
  };
}

/** `{sport, intervalS, points}` of a winding, hilly outing with two stops and no faults. */
export function generateTrack(seed) {
  const { pickNumber, pickItem } = createPicker(seed);
  const sport = pickItem(Object.keys(SPEED_RANGES_MPS));
  const intervalS = pickItem([1, 1, 2, 3, 5]);
  const durationS = 30 * Math.round(pickNumber(60, 130));
  const usualSpeedMps = pickNumber(...SPEED_RANGES_MPS[sport]);
  const hill = { heightM: pickNumber(15, 40), lengthM: pickNumber(400, 900) };
  const stops = [0.3, 0.7].map(fraction => [fraction * durationS, pickNumber(20, 120)]);
  const state = { northM: 0, eastM: 0, distanceM: 0, heading: 0, movingTimeS: 0 };
  const points = range(0, durationS + 1, intervalS).map(t => {
    const isStopped = t === 0 || stops.some(([startS, stopS]) => t > startS && t <= startS + stopS);
    const stepM = isStopped ? 0 : usualSpeedMps * (1 + 0.2 * Math.sin(t / 90)) * intervalS;
    state.heading += pickNumber(-0.1, 0.1);
    state.northM += stepM * Math.cos(state.heading);
    state.eastM += stepM * Math.sin(state.heading);
    state.distanceM += stepM;
    state.movingTimeS += isStopped ? 0 : intervalS;
    return {
      ...state,
      eleM: 300 + hill.heightM * Math.sin(state.distanceM / hill.lengthM) + pickNumber(-0.1, 0.1),
      hr: Math.round(140 + 15 * Math.sin(t / 120) + pickNumber(-1, 1)),
      powerW: isStopped ? 0 : Math.round(200 + 40 * Math.sin(t / 70) + pickNumber(-8, 8)),
    };
  });
  return { sport, intervalS, points };
}

/** A copy of `track` with one fault of each kind, at separate times. */
export function addOutliers(track, seed) {
  const { pickNumber, pickItem } = createPicker(seed + 1_000_000);
  const { intervalS } = track;
  const points = track.points.map(point => ({ ...point }));
  const pickSigned = (min, max) => pickItem([-1, 1]) * pickNumber(min, max);
  const addOffset = (name, offset) => point => (point[name] += offset);
  const holdValue =
    name =>
    (point, _, [firstPoint]) =>
      (point[name] = firstPoint[name]);
  const wrongPosition = { northM: pickSigned(30_000, 60_000), eastM: 0 };
  const faults = [
    [1, addOffset('eastM', pickSigned(300, 50_000))],
    [pickNumber(5, 60), addOffset('northM', pickSigned(300, 2000))],
    [pickNumber(5, 30), point => Object.assign(point, wrongPosition)],
    [
      30,
      (point, index, { length }) =>
        (point.eastM += 50 * intervalS * Math.min(index + 1, length - index)),
    ],
    [pickNumber(1, 3), addOffset('powerW', pickNumber(1500, 3500))],
    [pickNumber(1, 10), addOffset('hr', pickSigned(50, 90))],
    [pickNumber(1, 40), addOffset('eleM', pickSigned(60, 900))],
    [pickNumber(30, 60), holdValue('hr')],
  ];
  const rotation = Math.floor(pickNumber(0, faults.length));
  faults.forEach(([durationS, applyFault], faultIndex) => {
    const slot = ((faultIndex + rotation) % faults.length) + pickNumber(0.1, 0.6);
    const startIndex = Math.floor((slot * points.length) / faults.length);
    points.slice(startIndex, startIndex + Math.ceil(durationS / intervalS)).forEach(applyFault);
  });
  Object.assign(points[0], { eastM: pickSigned(500, 3_000_000), eleM: pickItem([0, -500, 2000]) });
  return { ...track, points };
}

export function toDraft({ sport, intervalS, points }) {
  function getPoint(t) {
    const { northM, eastM, eleM, hr, powerW } = points[t / intervalS];
    return { ...toPosition(northM, eastM), eleM, hr, powerW };
  }
  return buildPointDraft((points.length - 1) * intervalS, getPoint, { sport, intervalS });
}
