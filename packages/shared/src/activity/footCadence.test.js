import { range } from 'es-toolkit/math';
import { expect, it } from 'vitest';
import { normalizeFootCadence } from './footCadence.js';

function buildDraft(sport, speedMps, [sampleCadence, lapCadence, avgCadence]) {
  const t = range(0, 600, 5);
  return {
    sport,
    series: { t, distM: t.map(timeS => timeS * speedMps), cadence: t.map(() => sampleCadence) },
    laps: [{ durationS: 600, avgCadence: lapCadence }],
    deviceTotals: { avgCadence },
  };
}

const listCadences = ({ series, laps, deviceTotals }) => [
  series.cadence[0],
  laps[0].avgCadence,
  deviceTotals.avgCadence,
];

it.each([
  ['run', 3, [172, 172, 172], [86, 86, 86]],
  ['run', 3, [172, 86, 86], [86, 86, 86]],
  ['run', 3, [86, 86, 170], [86, 86, 85]],
  ['run', 3, [86, 170, null], [86, 85, null]],
  ['run', 0, [null, 88, 176], [null, 88, 88]],
  ['run', 5.5, [104, 104, 104], [104, 104, 104]],
  ['run', 1.4, [84, 84, 84], [84, 84, 84]],
  ['walk', 1.4, [108, 108, 76], [54, 54, 38]],
  ['walk', 2.8, [84, 84, 84], [84, 84, 84]],
  ['hike', 1, [50, 33, 38], [50, 33, 38]],
  ['ride', 9, [130, 130, 130], [130, 130, 130]],
])(
  'converts a %s at %d m/s with the cadences %j to %j, once',
  (sport, speedMps, cadences, expected) => {
    const draft = normalizeFootCadence(buildDraft(sport, speedMps, cadences));
    expect(listCadences(draft)).toEqual(expected);
    expect(listCadences(normalizeFootCadence(draft))).toEqual(expected);
  },
);
