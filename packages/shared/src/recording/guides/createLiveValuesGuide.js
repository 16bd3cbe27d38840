import { meanBy } from 'es-toolkit/math';
import { MIN_GAP_S } from '../gps/gpsQuality.js';
import { SPORT_PROFILES } from '../gps/sportProfiles.js';

const POWER_WINDOW_S = 3;
const GRADIENT_MEMORY_M = 80;
const MIN_GRADIENT_WEIGHT_M = 50;

/** The least-squares slope of altitude over distance, with weights that decay with distance. */
function createSlopeEstimator() {
  let lastDistanceM = null;
  let weightM = 0;
  let meanDistanceM = 0;
  let meanAltitudeM = 0;
  let covariance = 0;
  let variance = 0;
  return {
    addSample(distanceM, altitudeM) {
      const stepM = distanceM - (lastDistanceM ?? distanceM);
      lastDistanceM = distanceM;
      if (stepM <= 0) return;
      const decay = Math.exp(-stepM / GRADIENT_MEMORY_M);
      const offsetM = distanceM - meanDistanceM;
      weightM = decay * weightM + stepM;
      meanDistanceM += (offsetM * stepM) / weightM;
      meanAltitudeM += ((altitudeM - meanAltitudeM) * stepM) / weightM;
      covariance = decay * covariance + stepM * offsetM * (altitudeM - meanAltitudeM);
      variance = decay * variance + stepM * offsetM * (distanceM - meanDistanceM);
    },
    getSlope: () =>
      weightM >= MIN_GRADIENT_WEIGHT_M && variance > 0 ? covariance / variance : null,
  };
}

/** The live fields that average the recent past: 3 s power and gradient. */
export function createLiveValuesGuide({ sport }) {
  const hasAltitude = SPORT_PROFILES[sport].altitudeSmoothingS !== null;
  let powerReadings = [];
  let slopeEstimator = null;
  let lastFixTimeS = -Infinity;

  const listRecentReadings = timeS => powerReadings.filter(({ t }) => timeS - t < POWER_WINDOW_S);

  return {
    // The points' altitude ignores small reversals, which suits ascent but would hide a gradient.
    handleFix({ t, altitudeM }, { distanceM }) {
      if (!hasAltitude || altitudeM == null) return;
      if (t - lastFixTimeS >= MIN_GAP_S) slopeEstimator = createSlopeEstimator();
      slopeEstimator.addSample(distanceM, altitudeM);
      lastFixTimeS = t;
    },

    handleEntry(entry) {
      if (entry.values?.powerW >= 0) powerReadings = [...listRecentReadings(entry.t), entry];
    },

    getSnapshot({ t }) {
      const readings = listRecentReadings(t);
      return {
        recentPowerW: readings.length > 0 ? meanBy(readings, ({ values }) => values.powerW) : null,
        gradient: t - lastFixTimeS < MIN_GAP_S ? slopeEstimator.getSlope() : null,
      };
    },
  };
}
