export const createWatchAdapters = () => ({});
