export const createSegmentsAdapters = () => ({});
