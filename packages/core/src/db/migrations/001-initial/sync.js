export const SYNC_SCHEMA = [];
