export const SEGMENTS_SCHEMA = [];
