import { METRES_PER_DEGREE } from '@lapwing/shared/calc/geo.js';
import { sumBy } from 'es-toolkit/math';
import { buildTrackDraft } from '../buildDraft.js';

/** The options of buildTrackDraft and buildFileActivity for `phases`, `[durationS, speedMps, values?]`. */
export function describeMotion(phases, { startM = 0, ...fields } = {}) {
  function getPoint(timeS) {
    let [northM, remainingS] = [startM, timeS];
    const [, speedMps, values] = phases.find(([durationS, phaseMps]) => {
      if (remainingS <= durationS) return true;
      northM += durationS * phaseMps;
      remainingS -= durationS;
      return false;
    });
    const lat = 51.45 + (northM + remainingS * speedMps) / METRES_PER_DEGREE;
    return { lat, ...(typeof values === 'function' ? values(remainingS) : values) };
  }
  const durationS = sumBy(phases, ([phaseS]) => phaseS);
  return { durationS, intervalS: 5, getPoint, ...fields };
}

/** A draft that heads north from `startM`. A phase's `values` can be a function of its own time. */
export const buildMotionDraft = (phases, fields) => buildTrackDraft(describeMotion(phases, fields));
