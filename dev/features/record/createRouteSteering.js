import { computeOffset, offsetPosition } from '@lapwing/shared/calc/geo.js';
import { RoutePath } from '@lapwing/shared/routes/RoutePath.js';
import { createStoredState } from './createStoredState.js';

const DETOUR_M = 100;

function getPositionBeside(path, progressM, sidewaysM) {
  const ends = [progressM - DETOUR_M, progressM + DETOUR_M].map(end => path.getPosition(end));
  const { eastM, northM } = computeOffset(...ends);
  const angle = Math.atan2(northM, eastM) + Math.PI / 2;
  const offset = { eastM: sidewaysM * Math.cos(angle), northM: sidewaysM * Math.sin(angle) };
  return offsetPosition(path.getPosition(progressM), offset);
}

/** Puts the simulated athlete on the route that the recording follows, if it follows one. */
export function createRouteSteering() {
  const progress = createStoredState('dev:routeSteering', { routeKey: null });
  let path = null;

  return {
    handleRecording(recording) {
      const polyline = recording?.guidance.route?.geometry.polyline;
      const routeKey = polyline
        ? `${recording.id} ${polyline.length} ${polyline.slice(0, 20)}`
        : null;
      if (routeKey !== progress.getValue().routeKey) {
        progress.updateValue({ routeKey, progressM: 0, sidewaysM: 0 });
        path = null;
      }
      if (polyline) path ??= new RoutePath(polyline);
    },

    /** Takes one second's `state`. With `isOffRoute`, the athlete turns off and waits. */
    steerAthlete(state, isOffRoute) {
      if (!path) return state;
      const previous = progress.getValue();
      const stepM = isOffRoute ? state.speedMps : -state.speedMps;
      const sidewaysM = Math.max(0, Math.min(DETOUR_M, previous.sidewaysM + stepM));
      const forwardM = sidewaysM > 0 ? 0 : state.speedMps;
      const progressM = Math.min(path.lengthM, previous.progressM + forwardM);
      progress.updateValue({ progressM, sidewaysM });
      const hasMoved = progressM !== previous.progressM || sidewaysM !== previous.sidewaysM;
      return {
        ...state,
        ...getPositionBeside(path, progressM, sidewaysM),
        speedMps: hasMoved ? state.speedMps : 0,
      };
    },
  };
}
