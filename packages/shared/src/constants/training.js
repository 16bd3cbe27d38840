export const DEFAULT_ATHLETE_PROFILE = {
  maxHr: 190,
  restHr: 60,
  ftpW: null,
  runFtpW: null,
  rowFtpW: null,
  weightKg: null,
};

export const ZONE_METRICS = ['hr', 'power', 'pace'];
export const ZONE_COUNT = 5;

export const BEST_DISTANCES_M = {
  '1km': 1000,
  '5km': 5000,
  '10km': 10_000,
  halfMarathon: 21_097.5,
  marathon: 42_195,
};

export const BEST_POWER_DURATIONS_S = { '5s': 5, '1min': 60, '5min': 300, '20min': 1200 };

export const MIN_MOVING_SPEED_MPS = 0.5;

/**
 * A sample stands for the time since the previous one, up to this long. After a longer dropout it
 * stands for no more than the previous sample did.
 */
export const MAX_SAMPLE_INTERVAL_S = 30;
