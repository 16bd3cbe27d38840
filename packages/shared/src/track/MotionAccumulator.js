import { computeDistanceM } from '../calc/geo.js';
import { IMPOSSIBLE_SPEED_MPS } from '../constants/sports.js';
import { MIN_MOVING_SPEED_MPS } from '../constants/training.js';

// A reported speed is instantaneous, so it says nothing about a longer interval.
const MAX_REPORTED_SPEED_INTERVAL_S = 10;
// Some devices write speed and distance to separate points of the same second.
const MAX_SPEED_AGE_S = 2;
// An odometer that falls by more than this was reset; a smaller fall is jitter.
const ODOMETER_RESET_M = 20;

/** Distance and moving time, from the source's cumulative distance if it has one, else positions. */
export class MotionAccumulator {
  hasDistance = false;
  distanceM = 0;
  // The part of the distance whose points say how long it took.
  timedDistanceM = 0;
  coveredTimeS = 0;
  movingTimeS = 0;
  lastTimeS = 0;
  previousTimeS = NaN;
  reportedSpeedMps = NaN;
  reportedSpeedTimeS = NaN;
  lat = NaN;
  lon = NaN;
  odometerM = 0;
  stepStartTimeS = 0;

  constructor({ sport, hasOdometer }) {
    this.impossibleSpeedMps = IMPOSSIBLE_SPEED_MPS[sport];
    this.hasOdometer = hasOdometer;
  }

  /** Adds the points from `startIndex` to before `endIndex`. `distancesM` receives their distances. */
  addPoints({ t, lat, lon, distM, speedMps }, startIndex, endIndex, distancesM) {
    const { hasOdometer, impossibleSpeedMps } = this;
    let { distanceM, timedDistanceM, coveredTimeS, movingTimeS, lastTimeS } = this;
    let { previousTimeS, reportedSpeedMps, reportedSpeedTimeS, stepStartTimeS } = this;
    for (let index = startIndex; index < endIndex; index++) {
      const timeS = t[index];
      if (timeS > lastTimeS) lastTimeS = timeS;
      let stepM = NaN;
      if (hasOdometer) stepM = this.readOdometerStep(distM[index]);
      else if (lat) stepM = this.readPositionStep(lat[index], lon[index]);
      const hasStep = stepM === stepM;
      if (hasStep) {
        this.hasDistance = true;
        const stepTimeS = timeS - stepStartTimeS;
        // An odometer that stands still may report its distance later.
        if (stepM !== 0 || !hasOdometer) stepStartTimeS = timeS;
        if (stepM < 0 || stepM > impossibleSpeedMps * (stepTimeS > 1 ? stepTimeS : 1)) stepM = 0;
        distanceM += stepM;
      }
      if (distancesM) distancesM[index] = distanceM;
      if (speedMps && speedMps[index] >= 0) {
        reportedSpeedMps = speedMps[index];
        reportedSpeedTimeS = timeS;
      } else if (!hasStep) continue;

      const intervalS = timeS - previousTimeS;
      previousTimeS = timeS;
      if (!(intervalS > 0)) continue;
      coveredTimeS += intervalS;
      const usesReportedSpeed =
        timeS - reportedSpeedTimeS <= MAX_SPEED_AGE_S &&
        (!hasStep || intervalS <= MAX_REPORTED_SPEED_INTERVAL_S);
      const pointSpeedMps = usesReportedSpeed ? reportedSpeedMps : stepM / intervalS;
      timedDistanceM += hasStep ? stepM : pointSpeedMps * intervalS;
      if (pointSpeedMps >= MIN_MOVING_SPEED_MPS) movingTimeS += intervalS;
    }
    Object.assign(this, { distanceM, timedDistanceM, coveredTimeS, movingTimeS, lastTimeS });
    Object.assign(this, { previousTimeS, reportedSpeedMps, reportedSpeedTimeS, stepStartTimeS });
  }

  addBreak() {
    this.previousTimeS = NaN;
    this.lat = NaN;
  }

  /** Negative after a reset, and NaN without a reading. */
  readOdometerStep(distM) {
    const stepM = distM - this.odometerM;
    if (stepM <= 0 && stepM > -ODOMETER_RESET_M) return 0;
    if (stepM === stepM) this.odometerM = distM;
    return stepM;
  }

  readPositionStep(lat, lon) {
    if (lat !== lat) return NaN;
    const stepM = this.lat !== this.lat ? 0 : computeDistanceM(this.lat, this.lon, lat, lon);
    this.lat = lat;
    this.lon = lon;
    return stepM;
  }
}
