export const listReducers = { persisted: {}, transient: {} };
