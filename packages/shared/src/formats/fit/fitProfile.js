// The parts of the FIT profile that Lapwing reads, keyed by message and field number.
// A field's value is `raw / scale - valueOffset`.

export const RECORD_MESSAGE_NUMBER = 20;
export const TOTAL_DISTANCE_FIELD_NUMBER = 9;

const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;

const defineNumber = (name, scale = 1, valueOffset = 0) => ({
  kind: 'scalar',
  name,
  scale,
  valueOffset,
});
const defineString = name => ({ kind: 'string', name });

/** A value that an activity has no field for: a custom series or an extra. */
const defineLabelled = (label, unit, scale = 1) => ({ ...defineNumber(null, scale), label, unit });

// The top bit says that the percentage is the right side's.
const decodeLeftBalance = raw => (raw >= 0x80 ? 100 - (raw - 0x80) : raw);

export const RECORD_FIELDS = {
  0: defineNumber('lat', SEMICIRCLES_PER_DEGREE),
  1: defineNumber('lon', SEMICIRCLES_PER_DEGREE),
  2: defineNumber('eleM', 5, 500),
  3: defineNumber('hr'),
  4: defineNumber('cadence'),
  5: defineNumber('distM', 100),
  6: defineNumber('speedMps', 1000),
  7: defineNumber('powerW'),
  9: defineLabelled('Grade', '%', 100),
  10: defineLabelled('Resistance', null),
  13: defineNumber('tempC'),
  30: { ...defineNumber('leftBalancePercent'), combine: decodeLeftBalance },
  31: defineLabelled('GPS accuracy', 'm'),
  32: defineLabelled('Vertical speed', 'm/s', 1000),
  33: defineLabelled('Calories', 'kcal'),
  39: defineNumber('verticalOscillationMm', 10),
  40: defineLabelled('Ground contact share', '%', 100),
  41: defineNumber('groundContactTimeMs', 10),
  43: defineLabelled('Left torque effectiveness', '%', 2),
  44: defineLabelled('Right torque effectiveness', '%', 2),
  45: defineLabelled('Left pedal smoothness', '%', 2),
  46: defineLabelled('Right pedal smoothness', '%', 2),
  47: defineLabelled('Pedal smoothness', '%', 2),
  53: { ...defineNumber('cadence', 128), combine: (fraction, whole) => whole + fraction },
  54: defineLabelled('Total haemoglobin', 'g/dL', 100),
  57: defineLabelled('Muscle oxygen', '%', 10),
  67: defineLabelled('Left platform centre offset', 'mm'),
  68: defineLabelled('Right platform centre offset', 'mm'),
  73: defineNumber('speedMps', 1000),
  78: defineNumber('eleM', 5, 500),
  81: defineLabelled('Battery', '%', 2),
  82: defineLabelled('Motor power', 'W'),
  83: defineNumber('verticalRatioPercent', 100),
  84: defineNumber('groundContactBalancePercent', 100),
  85: defineNumber('stepLengthMm', 10),
  90: defineLabelled('Performance condition', null),
  91: defineLabelled('Pressure', 'hPa', 100),
  92: defineLabelled('Depth', 'm', 1000),
  99: defineLabelled('Breathing rate', '/min'),
  108: defineLabelled('Breathing rate', '/min', 100),
  118: defineLabelled('E-bike battery', '%'),
  138: defineLabelled('Stamina', '%'),
  139: defineLabelled('Core temperature', '°C', 100),
};

const INTERVAL_FIELDS = {
  2: defineNumber('startTime'),
  7: defineNumber('elapsedS', 1000),
  8: defineNumber('durationS', 1000),
  [TOTAL_DISTANCE_FIELD_NUMBER]: defineNumber('distanceM', 100),
  11: defineNumber('calories'),
};

const SESSION_FIELDS = {
  ...INTERVAL_FIELDS,
  5: defineNumber('sport'),
  6: defineNumber('subSport'),
  16: defineNumber('avgHr'),
  17: defineNumber('maxHr'),
  18: defineNumber('avgCadence'),
  20: defineNumber('avgPowerW'),
  21: defineNumber('maxPowerW'),
  22: defineNumber('ascentM'),
  23: defineNumber('descentM'),
  24: defineLabelled('Aerobic training effect', null, 10),
  35: defineLabelled('Training stress score', null, 10),
  36: defineLabelled('Intensity factor', null, 1000),
  42: defineLabelled('Distance per stroke', 'm', 100),
  44: { ...defineLabelled('Pool length', 'm', 100), name: 'poolLengthM' },
  45: defineLabelled('Threshold power', 'W'),
  47: defineLabelled('Lengths', null),
  48: defineLabelled('Work', 'kJ', 1000),
  57: defineNumber('avgTempC'),
  59: defineNumber('movingTimeS', 1000),
  80: defineLabelled('SWOLF', null),
  92: defineNumber('avgFractionalCadence', 128),
  110: defineString('profileName'),
  137: defineLabelled('Anaerobic training effect', null, 10),
  178: defineLabelled('Estimated sweat loss', 'ml'),
  193: defineNumber('rpe', 10),
};

const LAP_FIELDS = {
  ...INTERVAL_FIELDS,
  15: defineNumber('avgHr'),
  16: defineNumber('maxHr'),
  17: defineNumber('avgCadence'),
  19: defineNumber('avgPowerW'),
  20: defineNumber('maxPowerW'),
  21: defineNumber('ascentM'),
  22: defineNumber('descentM'),
  25: defineNumber('sport'),
  38: defineNumber('stroke'),
  80: defineNumber('avgFractionalCadence', 128),
};

/** Every message other than `record`, with the name of the list that collects it. */
export const MESSAGES = {
  0: {
    listName: 'fileIds',
    fields: {
      0: defineNumber('type'),
      1: defineNumber('manufacturer'),
      2: defineNumber('product'),
      4: defineNumber('creationTime'),
      8: defineString('productName'),
    },
  },
  12: {
    listName: 'sports',
    fields: {
      0: defineNumber('sport'),
      1: defineNumber('subSport'),
      3: defineString('profileName'),
    },
  },
  18: { listName: 'sessions', fields: SESSION_FIELDS },
  19: { listName: 'laps', fields: LAP_FIELDS },
  21: { listName: 'events', fields: { 0: defineNumber('event'), 1: defineNumber('eventType') } },
  23: {
    listName: 'devices',
    fields: {
      1: defineNumber('deviceType'),
      2: defineNumber('manufacturer'),
      3: defineNumber('serialNumber'),
      4: defineNumber('product'),
      21: defineNumber('antNumber'),
      24: defineNumber('antId'),
      25: defineNumber('sourceType'),
    },
  },
  26: {
    listName: 'workouts',
    fields: {
      4: defineNumber('sport'),
      8: defineString('name'),
      11: defineNumber('subSport'),
      17: defineString('notes'),
    },
  },
  27: {
    listName: 'workoutSteps',
    fields: {
      0: defineString('name'),
      1: defineNumber('durationType'),
      2: defineNumber('durationValue'),
      3: defineNumber('targetType'),
      4: defineNumber('targetValue'),
      5: defineNumber('targetLow'),
      6: defineNumber('targetHigh'),
      7: defineNumber('intensity'),
      254: defineNumber('index'),
    },
  },
  31: { listName: 'courses', fields: { 5: defineString('name') } },
  34: { listName: 'activities', fields: { 5: defineNumber('localTimestamp') } },
  101: {
    listName: 'lengths',
    fields: {
      2: defineNumber('startTime'),
      3: defineNumber('elapsedS', 1000),
      7: defineNumber('stroke'),
      9: defineNumber('cadence'),
      12: defineNumber('lengthType'),
    },
  },
  128: { listName: 'weatherReports', fields: { 1: defineNumber('tempC') } },
  132: {
    listName: 'heartRates',
    fields: {
      0: defineNumber('fractionalTimestamp', 32_768),
      6: { kind: 'array', name: 'rates' },
      9: { kind: 'array', name: 'eventTicks' },
      10: { kind: 'packed12Bit', name: 'packedEventTicks' },
      253: defineNumber('anchorTimestamp'),
    },
  },
  206: {
    listName: 'fieldDescriptions',
    fields: {
      0: defineNumber('developerIndex'),
      1: defineNumber('number'),
      2: defineNumber('typeByte'),
      3: defineString('name'),
      6: defineNumber('scale'),
      7: defineNumber('valueOffset'),
      8: defineString('unit'),
      15: defineNumber('nativeNumber'),
    },
  },
};
