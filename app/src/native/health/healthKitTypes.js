const defineQuantity = (name, unit) => ({ identifier: `HKQuantityTypeIdentifier${name}`, unit });

export const WORKOUT_IDENTIFIER = 'HKWorkoutTypeIdentifier';
export const ROUTE_IDENTIFIER = 'HKWorkoutRouteTypeIdentifier';
export const HEART_RATE_TYPE = defineQuantity('HeartRate', 'count/min');

const FOOT_SPORTS = ['run', 'walk', 'hike'];

/** The quantities of a workout: the name of their samples, and the (sub-)sports that have them. */
export const WORKOUT_QUANTITY_TYPES = [
  { ...defineQuantity('RunningPower', 'W'), name: 'powerW', sports: ['run'] },
  { ...defineQuantity('CyclingPower', 'W'), name: 'powerW', sports: ['ride'] },
  { ...defineQuantity('CyclingCadence', 'count/min'), name: 'cadence', sports: ['ride'] },
  { ...defineQuantity('StepCount', 'count'), name: 'stepCount', sports: FOOT_SPORTS },
  { ...defineQuantity('DistanceWalkingRunning', 'm'), name: 'distanceM', sports: FOOT_SPORTS },
  { ...defineQuantity('DistanceCycling', 'm'), name: 'distanceM', sports: ['ride'] },
  { ...defineQuantity('DistanceSwimming', 'm'), name: 'distanceM', sports: ['swim'] },
  { ...defineQuantity('DistanceRowing', 'm'), name: 'distanceM', sports: ['row'] },
  {
    ...defineQuantity('DistanceCrossCountrySkiing', 'm'),
    name: 'distanceM',
    sports: ['crossCountrySki'],
  },
  {
    ...defineQuantity('DistanceDownhillSnowSports', 'm'),
    name: 'distanceM',
    sports: ['downhillSki', 'snowboard'],
  },
  { ...defineQuantity('DistancePaddleSports', 'm'), name: 'distanceM', sports: ['paddling'] },
  { ...defineQuantity('DistanceSkatingSports', 'm'), name: 'distanceM', sports: ['skating'] },
];

export const DAILY_TYPES = [
  { ...defineQuantity('RestingHeartRate', 'count/min'), name: 'restHr' },
  { ...defineQuantity('BodyMass', 'kg'), name: 'weight' },
  { ...defineQuantity('HeartRateVariabilitySDNN', 'ms'), name: 'hrv' },
  { identifier: 'HKCategoryTypeIdentifierSleepAnalysis', name: 'sleepH', isCategory: true },
];
