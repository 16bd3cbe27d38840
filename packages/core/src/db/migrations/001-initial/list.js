export const LIST_SCHEMA = [];
