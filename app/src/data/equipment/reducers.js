export const equipmentReducers = { persisted: {}, transient: {} };
