export const backupReducers = { persisted: {}, transient: {} };
