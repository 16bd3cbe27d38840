export const analysisReducers = { persisted: {}, transient: {} };
