import { buildEnqueueAllActivitiesStatement, RECALCULATION_JOB } from './jobs.js';
import { defineRecordTable } from './recordTable.js';

export const athleteProfileTable = defineRecordTable({
  tableName: 'athlete_profiles',
  topic: 'athlete',
  columns: { maxHr: 'number', restHr: 'number', ftpW: 'number', weightKg: 'number' },
  buildFollowUpStatements: () => [buildEnqueueAllActivitiesStatement(RECALCULATION_JOB)],
});

export const zoneSetTable = defineRecordTable({
  tableName: 'zone_sets',
  topic: 'athlete',
  columns: { sport: 'text', metric: 'text', bounds: 'json' },
  buildFollowUpStatements: zoneSets =>
    zoneSets.map(({ sport }) => buildEnqueueAllActivitiesStatement(RECALCULATION_JOB, sport)),
});
