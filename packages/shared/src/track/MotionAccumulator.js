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

  addPoint(point) {
    const stepM = this.hasOdometer ? this.readOdometerStep(point) : this.readPositionStep(point);
    const hasStep = stepM >= 0;
    const hasSpeed = point.speedMps >= 0;
    if (!hasStep && !hasSpeed) return;
    if (hasSpeed) {
      this.reportedSpeedMps = point.speedMps;
      this.reportedSpeedTimeS = point.t;
    }
    if (hasStep) {
      this.hasDistance = true;
      this.distanceM += stepM;
    }
    const intervalS = point.t - this.previousTimeS;
    this.previousTimeS = point.t;
    if (!(intervalS > 0)) return;
    this.coveredTimeS += intervalS;
    const usesReportedSpeed =
      point.t - this.reportedSpeedTimeS <= MAX_SPEED_AGE_S &&
      (!hasStep || intervalS <= MAX_REPORTED_SPEED_INTERVAL_S);
    const speedMps = usesReportedSpeed ? this.reportedSpeedMps : stepM / intervalS;
    this.timedDistanceM += hasStep ? stepM : speedMps * intervalS;
    if (speedMps >= MIN_MOVING_SPEED_MPS) this.movingTimeS += intervalS;
  }

  addBreak() {
    this.previousTimeS = NaN;
    this.lat = NaN;
  }

  readOdometerStep({ t, distM }) {
    if (distM !== distM) return NaN;
    const stepM = distM - this.odometerM;
    if (stepM <= 0 && stepM > -ODOMETER_RESET_M) return 0;
    this.odometerM = distM;
    return this.rejectImpossibleStep(stepM, t);
  }

  readPositionStep({ t, lat, lon }) {
    if (lat !== lat) return NaN;
    const stepM = this.lat !== this.lat ? 0 : computeDistanceM(this.lat, this.lon, lat, lon);
    this.lat = lat;
    this.lon = lon;
    return this.rejectImpossibleStep(stepM, t);
  }

  rejectImpossibleStep(stepM, timeS) {
    const intervalS = timeS - this.stepStartTimeS;
    this.stepStartTimeS = timeS;
    const maxStepM = this.impossibleSpeedMps * (intervalS > 1 ? intervalS : 1);
    return stepM > 0 && stepM <= maxStepM ? stepM : 0;
  }
}
