import { LapwingError } from '@lapwing/shared/LapwingError.js';

/** A `placeLookup` that answers with a fixed place or throws, and records each position asked for. */
export function createFakePlaceLookup() {
  let getAnswer = () => 'Bristol, United Kingdom';
  const requests = [];
  return {
    requests,
    /** `place` may be a promise, to hold a request open. */
    setPlace(place) {
      getAnswer = () => place;
    },
    setUnavailable({ retryAfterS = null } = {}) {
      getAnswer = () => {
        throw new LapwingError('place_unavailable', 'the fake is set to fail', {
          details: { retryAfterS },
        });
      };
    },
    async findPlace(position) {
      requests.push(position);
      return getAnswer();
    },
  };
}
