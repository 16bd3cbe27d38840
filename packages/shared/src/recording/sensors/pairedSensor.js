// A paired sensor is `{id, name, kinds}`, as it advertises itself. What it really sends is learnt from
// its readings and stored with it: `measurements`, `distanceKinds` and, if it counts one, `wheel`.
import { union } from 'es-toolkit/array';
import { isDistanceKind } from './createSourceSelector.js';
import { DEFAULT_WHEEL } from './wheelCalibration.js';

// In the order in which they characterise a sensor.
const VALUE_NAMES_BY_MEASUREMENT = {
  power: 'powerW',
  speed: 'speedMps',
  heartRate: 'hr',
  cadence: 'cadence',
};

/** `sensor` with what a reading of `kind` shows of it; the same object if that is nothing new. */
export function addReadingTraits(sensor, kind, { values, step, wheel }) {
  const { measurements = [], distanceKinds = [] } = sensor;
  const sentValues = { ...values, ...step };
  const nextMeasurements = Object.keys(VALUE_NAMES_BY_MEASUREMENT).filter(
    name => measurements.includes(name) || VALUE_NAMES_BY_MEASUREMENT[name] in sentValues,
  );
  const hasNewDistance = step && !distanceKinds.includes(kind);
  if (nextMeasurements.length === measurements.length && !hasNewDistance) return sensor;
  return {
    ...(wheel && { wheel: DEFAULT_WHEEL }),
    ...sensor,
    measurements: nextMeasurements,
    distanceKinds: union(distanceKinds, step ? [kind] : []),
  };
}

export const measuresDistance = ({ distanceKinds = [] }, sport) =>
  distanceKinds.some(kind => isDistanceKind(kind, sport));
