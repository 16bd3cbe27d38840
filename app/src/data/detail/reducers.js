export const detailReducers = { persisted: {}, transient: {} };
