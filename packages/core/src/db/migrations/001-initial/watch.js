export const WATCH_SCHEMA = [];
