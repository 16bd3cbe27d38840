export const segmentsReducers = { persisted: {}, transient: {} };
