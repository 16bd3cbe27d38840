import { athleteProfileTable, zoneSetTable } from './athlete.js';
import { EQUIPMENT_TABLES } from './equipment/tables.js';
import { healthSampleTable } from './healthSamples.js';
import { routeNameTable, savedViewTable } from './list/tables.js';
import { routeTable } from './routes.js';
import { segmentTable } from './segments/segmentTable.js';
import { sourceTable } from './sources.js';
import { workoutTable } from './workouts.js';

/** What sync and backup carry. Sources come last, after the profile and equipment that they use. */
export const RECORD_TABLES = [
  athleteProfileTable,
  zoneSetTable,
  healthSampleTable,
  ...Object.values(EQUIPMENT_TABLES),
  savedViewTable,
  routeNameTable,
  segmentTable,
  workoutTable,
  routeTable,
  sourceTable,
];

export const findRecordTable = tableName =>
  RECORD_TABLES.find(table => table.tableName === tableName);
