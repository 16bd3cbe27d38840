import { getUnit } from '../calc/units.js';

const MAX_TRACK_DISTANCE_M = 2000;

const listUnits = unitSystem =>
  ['shortDistance', 'distance'].map(name => getUnit(name, unitSystem));

const [metres, kilometres] = listUnits('metric');
const [yards, miles] = listUnits('imperial');

/** Athletes who run in miles still run 400 m on a track. */
export const listLengthUnits = unitSystem =>
  unitSystem === 'metric' ? [metres, kilometres] : [metres, yards, miles];

const isMultiple = (value, step) => Math.abs(value / step - Math.round(value / step)) < 1e-3;

/** The unit in which a step of `distanceM` is a round number, preferring those of `unitSystem`. */
export function getLengthUnit(distanceM, unitSystem, sport) {
  const isShort = distanceM < MAX_TRACK_DISTANCE_M || sport === 'swim';
  if (unitSystem === 'metric') return isShort ? metres : kilometres;
  if (sport !== 'swim' && isMultiple(miles.fromStored(distanceM), 0.05)) return miles;
  if (!isShort) return miles;
  return isMultiple(distanceM, 25) ? metres : yards;
}
