export const syncReducers = { persisted: {}, transient: {} };
