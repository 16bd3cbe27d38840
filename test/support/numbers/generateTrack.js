import { range } from 'es-toolkit/math';
import { createRandom } from '../gps/simulateOuting.js';
import { buildPointDraft, toPosition } from './deriveNumbers.js';

const SPEED_RANGES_MPS = { walk: [1.1, 1.7], hike: [0.8, 1.3], run: [2.4, 4.4], ride: [5, 10] };

export function createPicker(seed) {
  const random = createRandom(seed);
  return {
    pickNumber: (min, max) => min + random() * (max - min),
    pickItem: items => items[Math.floor(random() * items.length)],
  };
}

/** `{sport, intervalS, points, distanceM, movingTimeS}` of a winding, hilly outing with two stops. */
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
      northM: state.northM,
      eastM: state.eastM,
      eleM: 300 + hill.heightM * Math.sin(state.distanceM / hill.lengthM) + pickNumber(-0.1, 0.1),
      hr: Math.round(140 + 15 * Math.sin(t / 120) + pickNumber(-1, 1)),
      powerW: isStopped ? 0 : Math.round(200 + 40 * Math.sin(t / 70) + pickNumber(-8, 8)),
    };
  });
  return { sport, intervalS, points, distanceM: state.distanceM, movingTimeS: state.movingTimeS };
}

export function toDraft({ sport, intervalS, points }) {
  function getPoint(t) {
    const { northM, eastM, eleM, hr, powerW } = points[t / intervalS];
    const { lat, lon } = toPosition(northM, eastM);
    return { lat, lon, eleM, hr, powerW };
  }
  return buildPointDraft((points.length - 1) * intervalS, getPoint, { sport, intervalS });
}
