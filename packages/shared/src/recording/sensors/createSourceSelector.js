import { pickBy } from 'es-toolkit/object';

const MAX_VALUE_AGE_S = 4;

const defineKinds = (distanceKinds, valueKinds) => ({
  distanceKinds,
  valueKinds: ['heartRate', ...valueKinds],
});
const FOOT_KINDS = defineKinds(
  ['treadmill', 'footPod'],
  ['footPod', 'power', 'treadmill', 'cadence'],
);
const STATIONARY_KINDS = defineKinds([], ['power', 'cadence']);

/** The kinds of payload that each sport takes its distance and its other values from, best first. */
const KINDS_BY_SPORT = {
  run: FOOT_KINDS,
  walk: FOOT_KINDS,
  hike: FOOT_KINDS,
  ride: defineKinds(['indoorBike', 'cadence', 'power'], ['power', 'cadence', 'indoorBike']),
  row: defineKinds(['rower'], ['rower', 'power', 'cadence']),
  swim: STATIONARY_KINDS,
  strength: STATIONARY_KINDS,
  other: defineKinds(
    ['indoorBike', 'treadmill', 'rower', 'cadence', 'power', 'footPod'],
    ['power', 'cadence', 'footPod', 'indoorBike', 'treadmill', 'rower'],
  ),
};

export const isDistanceKind = (kind, sport) => KINDS_BY_SPORT[sport].distanceKinds.includes(kind);

/** Takes each series from one source at a time, so that two sensors never mix or add up. */
export function createSourceSelector() {
  const latestByName = new Map();
  const isFresh = (latest, timeS) => timeS - latest?.timeS <= MAX_VALUE_AGE_S;

  // An idle trainer in range must not silence the wheel that is in use.
  function isPreferred(name, candidate, latest, kinds) {
    const isMoving = candidate.value > 0;
    if (name === 'speedMps' && isMoving !== latest.value > 0) return isMoving;
    return kinds.indexOf(candidate.kind) < kinds.indexOf(latest.kind);
  }

  function acceptValue(name, candidate, kinds) {
    if (!kinds.includes(candidate.kind)) return false;
    const latest = latestByName.get(name);
    const hasOtherSource =
      isFresh(latest, candidate.timeS) &&
      kinds.includes(latest.kind) &&
      (latest.sensorId !== candidate.sensorId || latest.kind !== candidate.kind);
    if (hasOtherSource && !isPreferred(name, candidate, latest, kinds)) return false;
    latestByName.set(name, candidate);
    return true;
  }

  return {
    /** The part of a reading from `source`, `{sensorId, kind, timeS}`, that `sport` uses; or null. */
    selectReading({ values, step }, source, sport) {
      const { distanceKinds, valueKinds } = KINDS_BY_SPORT[sport];
      const selectedValues = pickBy(values, (value, name) =>
        acceptValue(name, { ...source, value }, valueKinds),
      );
      if (step && acceptValue('speedMps', { ...source, value: step.speedMps }, distanceKinds)) {
        return { values: selectedValues, step };
      }
      return Object.keys(selectedValues).length > 0 ? { values: selectedValues } : null;
    },

    getValues(timeS) {
      const values = { hr: null, powerW: null, cadence: null, speedMps: null };
      latestByName.forEach((latest, name) => {
        if (isFresh(latest, timeS)) values[name] = latest.value;
      });
      return values;
    },
  };
}
