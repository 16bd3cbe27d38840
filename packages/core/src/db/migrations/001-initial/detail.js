export const DETAIL_SCHEMA = [];
