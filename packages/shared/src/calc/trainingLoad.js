import { clamp } from 'es-toolkit/math';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '../constants/time.js';

const MIN_HR_COVERAGE = 0.5;

function computeTrimp(durationS, avgHr, { restHr, maxHr }) {
  const reserveFraction = clamp((avgHr - restHr) / (maxHr - restHr), 0, 1);
  const minutes = durationS / SECONDS_PER_MINUTE;
  return minutes * reserveFraction * 0.64 * Math.exp(1.92 * reserveFraction);
}

function computePowerLoad(durationS, normalizedPowerW, ftpW) {
  const intensityFactor = normalizedPowerW / ftpW;
  return ((durationS * normalizedPowerW * intensityFactor) / (ftpW * SECONDS_PER_HOUR)) * 100;
}

/** `hrCoverage` is the fraction of `durationS` that has a heart rate. */
export function computeTrainingLoad(
  { durationS, avgHr, hrCoverage, normalizedPowerW, rpe },
  profile,
) {
  if (avgHr != null && hrCoverage >= MIN_HR_COVERAGE) {
    return computeTrimp(durationS, avgHr, profile);
  }
  if (normalizedPowerW > 0 && profile.ftpW) {
    return computePowerLoad(durationS, normalizedPowerW, profile.ftpW);
  }
  if (rpe != null) return (rpe * durationS) / SECONDS_PER_MINUTE / 10;
  return avgHr == null ? 0 : computeTrimp(durationS * hrCoverage, avgHr, profile);
}
