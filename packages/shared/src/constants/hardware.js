/** Among an activity's `deviceNames`, stands for a recording with the phone. */
export const PHONE_DEVICE_NAME = 'Lapwing';

export const MAX_SENSOR_COUNT = 32;

export const SENSOR_KINDS = [
  'power',
  'speed',
  'cadence',
  'trainer',
  'footPod',
  'heartRate',
  'shifting',
  'radar',
  'light',
  'motor',
];
