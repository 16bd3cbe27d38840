import { DEFAULT_ATHLETE_PROFILE, ZONE_COUNT } from '@lapwing/shared/constants/training.js';
import { athleteProfileSchema, zoneSetKeySchema } from '@lapwing/shared/schemas/athlete.js';
import { mapValues } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { z } from 'zod';
import { buildEnqueueAllActivitiesStatement, RECALCULATION_JOB } from './jobs.js';
import { defineRecordTable } from './recordTable.js';

const changesTrainingValues = ({ values, previousValues }) =>
  ['maxHr', 'restHr', 'ftpW'].some(
    name =>
      (values ?? DEFAULT_ATHLETE_PROFILE)[name] !==
      (previousValues ?? DEFAULT_ATHLETE_PROFILE)[name],
  );

export const athleteProfileTable = defineRecordTable({
  tableName: 'athlete_profiles',
  topics: ['athlete'],
  shape: mapValues(athleteProfileSchema.shape, (schema, name) =>
    schema.default(DEFAULT_ATHLETE_PROFILE[name]),
  ),
  buildFollowUpStatements: changes =>
    changes.some(changesTrainingValues)
      ? [buildEnqueueAllActivitiesStatement(RECALCULATION_JOB)]
      : [],
});

export const zoneSetTable = defineRecordTable({
  tableName: 'zone_sets',
  topics: ['athlete'],
  shape: { ...zoneSetKeySchema.shape, bounds: z.array(z.number().min(0)).length(ZONE_COUNT) },
  buildFollowUpStatements: changes =>
    changes
      .filter(({ values, previousValues }) => !isEqual(values, previousValues))
      .map(({ values, previousValues }) =>
        buildEnqueueAllActivitiesStatement(RECALCULATION_JOB, (values ?? previousValues).sport),
      ),
});
