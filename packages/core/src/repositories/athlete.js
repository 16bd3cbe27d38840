import { athleteProfileSchema, zoneSetSchema } from '@lapwing/shared/schemas/athlete.js';
import { buildEnqueueAllActivitiesStatement, RECALCULATION_JOB } from './jobs.js';
import { defineRecordTable } from './recordTable.js';

export const athleteProfileTable = defineRecordTable({
  tableName: 'athlete_profiles',
  topic: 'athlete',
  columns: { maxHr: 'number', restHr: 'number', ftpW: 'number', weightKg: 'number' },
  schema: athleteProfileSchema,
  buildFollowUpStatements: () => [buildEnqueueAllActivitiesStatement(RECALCULATION_JOB)],
});

export const zoneSetTable = defineRecordTable({
  tableName: 'zone_sets',
  topic: 'athlete',
  columns: { sport: 'text', metric: 'text', bounds: 'json' },
  schema: zoneSetSchema,
  buildFollowUpStatements: zoneSets =>
    zoneSets.map(({ sport }) => buildEnqueueAllActivitiesStatement(RECALCULATION_JOB, sport)),
});
