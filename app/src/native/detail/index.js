export const createDetailAdapters = () => ({});
