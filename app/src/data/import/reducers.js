export const importReducers = { persisted: {}, transient: {} };
