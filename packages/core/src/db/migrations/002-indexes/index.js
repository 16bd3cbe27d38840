import { ANALYSIS_INDEXES } from './analysis.js';
import { EQUIPMENT_INDEXES } from './equipment.js';
import { SEGMENT_INDEXES } from './segments.js';
import { WATCH_INDEXES } from './watch.js';

export const INDEXES_SCHEMA = [
  ...EQUIPMENT_INDEXES,
  ...WATCH_INDEXES,
  ...SEGMENT_INDEXES,
  ...ANALYSIS_INDEXES,
];
