export const createSubscriptionAdapters = () => ({});
