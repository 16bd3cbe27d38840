import { createFakeSegmentSource } from './createFakeSegmentSource.js';
import { SegmentsSection } from './SegmentsSection.jsx';

export function createSegmentsFeature() {
  return {
    coreAdapters: { segmentSource: createFakeSegmentSource() },
    panelSections: [{ title: 'Segments', Component: SegmentsSection }],
  };
}
