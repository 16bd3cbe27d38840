export const subscriptionReducers = { persisted: {}, transient: {} };
