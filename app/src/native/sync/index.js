export const createSyncAdapters = () => ({});
