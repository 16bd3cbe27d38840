export const watchReducers = { persisted: {}, transient: {} };
