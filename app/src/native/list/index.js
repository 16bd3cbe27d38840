export const createListAdapters = () => ({});
