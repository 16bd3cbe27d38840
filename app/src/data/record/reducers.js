export const recordReducers = { persisted: {}, transient: {} };
