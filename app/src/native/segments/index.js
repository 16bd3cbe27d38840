import { createUnavailableSegmentSource } from '@lapwing/shared/segments/segmentSource.js';

// Strava's API requires a client secret, which a distributed phone app cannot keep.
export const createSegmentsAdapters = () => ({
  coreAdapters: { segmentSource: createUnavailableSegmentSource() },
});
