import { createObservableValue } from '@lapwing/shared/createObservableValue.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { DEMO_SEGMENTS } from './demoSegments.js';

const DEFAULT_STATE = { isAvailable: true, isReachable: true, isConnected: false };

/** A `segmentSource` with fixed `segments`. `setState` changes any field of DEFAULT_STATE. */
export function createFakeSegmentSource(initialState, segments = DEMO_SEGMENTS) {
  const state = createObservableValue({ ...DEFAULT_STATE, ...initialState });
  const setState = changes => state.setValue({ ...state.getValue(), ...changes });

  function assertState(field, errorCode) {
    if (!state.getValue()[field]) throw new LapwingError(errorCode, `${field} is false`);
  }

  return {
    async getStatus() {
      const { isAvailable, isConnected } = state.getValue();
      if (!isAvailable) return { state: 'unavailable' };
      return { state: isConnected ? 'connected' : 'disconnected' };
    },
    async connectAccount() {
      assertState('isAvailable', 'unavailable');
      assertState('isReachable', 'segment_source_failed');
      setState({ isConnected: true });
    },
    disconnectAccount: async () => setState({ isConnected: false }),
    async listStarred() {
      assertState('isAvailable', 'unavailable');
      assertState('isConnected', 'segment_source_disconnected');
      assertState('isReachable', 'segment_source_failed');
      return segments;
    },
    getState: state.getValue,
    subscribe: state.subscribe,
    setState,
  };
}
