export const createRecordAdapters = () => ({});
