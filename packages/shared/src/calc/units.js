import { SECONDS_PER_HOUR } from '../constants/time.js';

export const UNIT_SYSTEMS = ['metric', 'imperial'];

export const METRES_PER_KILOMETRE = 1000;
export const METRES_PER_MILE = 1609.344;
export const METRES_PER_YARD = 0.9144;
const METRES_PER_FOOT = 0.3048;
const MILLIMETRES_PER_INCH = 25.4;
export const KILOGRAMS_PER_POUND = 0.45359237;
const STRIDES_PER_STEP = 0.5;

/** `size` is the amount of the stored unit in one of this unit. */
const createLinearUnit = (name, size, fractionDigits = 0) => ({
  name,
  fractionDigits,
  isPace: false,
  fromStored: value => value / size,
  toStored: value => value * size,
});

/** A pace is the seconds taken for `distanceM`; the stored value is a speed in m/s. */
const createPaceUnit = (name, distanceM) => ({
  name,
  fractionDigits: 0,
  isPace: true,
  fromStored: speedMps => distanceM / speedMps,
  toStored: paceS => distanceM / paceS,
});

const FAHRENHEIT = {
  ...createLinearUnit('fahrenheit', 1),
  fromStored: tempC => tempC * 1.8 + 32,
  toStored: tempF => (tempF - 32) / 1.8,
};

const defineUnits = (metric, imperial = metric) => ({ metric, imperial });

// Stored units: metres (millimetres for smallLength), m/s, kilograms, °C, seconds, cycles a minute.
const UNITS_BY_QUANTITY = {
  distance: defineUnits(
    createLinearUnit('km', METRES_PER_KILOMETRE, 2),
    createLinearUnit('mi', METRES_PER_MILE, 2),
  ),
  shortDistance: defineUnits(createLinearUnit('m', 1), createLinearUnit('yd', METRES_PER_YARD)),
  elevation: defineUnits(createLinearUnit('m', 1), createLinearUnit('ft', METRES_PER_FOOT)),
  gradient: defineUnits(createLinearUnit('percent', 0.01)),
  smallLength: defineUnits(
    createLinearUnit('cm', 10, 1),
    createLinearUnit('in', MILLIMETRES_PER_INCH, 1),
  ),
  speed: defineUnits(
    createLinearUnit('kmh', METRES_PER_KILOMETRE / SECONDS_PER_HOUR, 1),
    createLinearUnit('mph', METRES_PER_MILE / SECONDS_PER_HOUR, 1),
  ),
  pace: defineUnits(
    createPaceUnit('perKm', METRES_PER_KILOMETRE),
    createPaceUnit('perMi', METRES_PER_MILE),
  ),
  swimPace: defineUnits(
    createPaceUnit('per100m', 100),
    createPaceUnit('per100yd', 100 * METRES_PER_YARD),
  ),
  rowPace: defineUnits(createPaceUnit('per500m', 500)),
  cadence: defineUnits(createLinearUnit('rpm', 1)),
  stepRate: defineUnits(createLinearUnit('spm', STRIDES_PER_STEP)),
  strokeRate: defineUnits(createLinearUnit('spm', 1)),
  weight: defineUnits(createLinearUnit('kg', 1, 1), createLinearUnit('lb', KILOGRAMS_PER_POUND, 1)),
  temperature: defineUnits(createLinearUnit('celsius', 1), FAHRENHEIT),
  heartRate: defineUnits(createLinearUnit('bpm', 1)),
  power: defineUnits(createLinearUnit('watt', 1)),
  energy: defineUnits(createLinearUnit('kcal', 1)),
  hours: defineUnits(createLinearUnit('h', SECONDS_PER_HOUR, 1)),
  // The usage and limits of equipment are stored in kilometres and hours.
  usageDistance: defineUnits(
    createLinearUnit('km', 1, 1),
    createLinearUnit('mi', METRES_PER_MILE / METRES_PER_KILOMETRE, 1),
  ),
  usageTime: defineUnits(createLinearUnit('h', 1, 1)),
};

const ON_FOOT_QUANTITIES = { speed: 'pace', cadence: 'stepRate' };
const QUANTITIES_BY_SPORT = {
  run: ON_FOOT_QUANTITIES,
  walk: ON_FOOT_QUANTITIES,
  hike: ON_FOOT_QUANTITIES,
  swim: { distance: 'shortDistance', speed: 'swimPace', cadence: 'strokeRate' },
  row: { speed: 'rowPace', cadence: 'strokeRate' },
};

/** The display unit of `quantity`. With a `sport`, distance, speed and cadence use its own terms. */
export function getUnit(quantity, unitSystem, sport) {
  return UNITS_BY_QUANTITY[QUANTITIES_BY_SPORT[sport]?.[quantity] ?? quantity][unitSystem];
}
