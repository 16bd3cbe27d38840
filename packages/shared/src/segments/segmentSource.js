// A `segmentSource` adapter supplies the athlete's starred Strava segments. Its methods are async:
// - getStatus() resolves `{state}`: "unavailable", "disconnected", "connected" or "revoked".
// - connectAccount() resolves once the account is connected or the user has declined.
// - disconnectAccount() removes the account's credentials, and resolves in every state.
// - listStarred() resolves `[{stravaId, name, sport, isVirtual?, points}]`, with points as `[lat, lon]`.
// A failure is a LapwingError: "unavailable" in that state, "segment_source_disconnected" without
// an account, or any other code that has a text.
import { LapwingError } from '../LapwingError.js';

/** The `segmentSource` of a host that has no access to Strava. */
export function createUnavailableSegmentSource() {
  async function rejectCall() {
    throw new LapwingError('unavailable', 'segmentSource is unavailable on this host');
  }
  return {
    getStatus: async () => ({ state: 'unavailable' }),
    connectAccount: rejectCall,
    disconnectAccount: async () => {},
    listStarred: rejectCall,
  };
}
