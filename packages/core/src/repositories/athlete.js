import { DATED_VALUE_NAMES, listDependentSports } from '@lapwing/shared/athlete/profileHistory.js';
import { listChangedPeriods, readTimeline } from '@lapwing/shared/athlete/timeline.js';
import { DEFAULT_ATHLETE_PROFILE, ZONE_COUNT } from '@lapwing/shared/constants/training.js';
import { PROFILE_SHAPE, zoneSetKeySchema } from '@lapwing/shared/schemas/athlete.js';
import { mapValues } from 'es-toolkit/object';
import { z } from 'zod';
import { defineRecordTable } from './defineRecordTable.js';
import { buildEnqueueActivitiesStatement, RECALCULATION_JOB } from './jobs.js';

const defineDatedValue = valueSchema => z.strictObject({ value: valueSchema }).nullable();

/** Queues the activities of `sports` on the dates for which the timeline `name` has changed. */
function buildRecalculationStatements({ values, previousValues }, name, sports) {
  const [timeline, previousTimeline] = [values, previousValues].map(fieldValues =>
    readTimeline(fieldValues ?? DEFAULT_ATHLETE_PROFILE, name),
  );
  return listChangedPeriods(timeline, previousTimeline)
    .reverse()
    .map(period => buildEnqueueActivitiesStatement(RECALCULATION_JOB, { sports, ...period }));
}

export const athleteProfileTable = defineRecordTable({
  tableName: 'athlete_profiles',
  topics: ['athlete'],
  shape: {
    ...mapValues(PROFILE_SHAPE, (schema, name) => schema.default(DEFAULT_ATHLETE_PROFILE[name])),
    ...Object.fromEntries(
      DATED_VALUE_NAMES.map(name => [`${name}:`, defineDatedValue(PROFILE_SHAPE[name])]),
    ),
  },
  buildFollowUpStatements: changes =>
    changes.flatMap(change =>
      DATED_VALUE_NAMES.flatMap(name =>
        buildRecalculationStatements(change, name, listDependentSports(name)),
      ),
    ),
});

const boundsSchema = z.array(z.number().min(0)).length(ZONE_COUNT).nullable();

export const zoneSetTable = defineRecordTable({
  tableName: 'zone_sets',
  topics: ['athlete'],
  shape: {
    ...zoneSetKeySchema.shape,
    bounds: boundsSchema,
    'bounds:': defineDatedValue(boundsSchema),
  },
  buildFollowUpStatements: changes =>
    changes.flatMap(change => {
      const sport = (change.values ?? change.previousValues)?.sport;
      return buildRecalculationStatements(change, 'bounds', [sport]);
    }),
});
