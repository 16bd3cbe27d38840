import { indexById } from '@lapwing/shared/collections.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { findGeometryError, simplifyPositions } from '@lapwing/shared/segments/segmentGeometry.js';
import {
  starredListSchema,
  starredSegmentSchema,
} from '@lapwing/shared/segments/segmentSchemas.js';
import { segmentTable } from '../../repositories/segments/segmentTable.js';
import { createTimeSlicer } from '../../runtime/createTimeSlicer.js';
import { createSegmentRecord } from './createSegmentRecord.js';

const SOURCE_ERROR_CODE = 'segment_source_failed';

async function listStarred(segmentSource) {
  try {
    return parseInput(starredListSchema, await segmentSource.listStarred(), SOURCE_ERROR_CODE);
  } catch (error) {
    if (error instanceof LapwingError) throw error;
    throw new LapwingError(SOURCE_ERROR_CODE, 'segmentSource.listStarred failed', { cause: error });
  }
}

/** The fields of a starred segment, or null if it is malformed or outside the limits. */
function parseStarredSegment(starredSegment) {
  const { data } = starredSegmentSchema.safeParse(starredSegment);
  const points = data && simplifyPositions(data.points);
  if (!points || findGeometryError(points)) return null;
  // The id follows from Strava's, so imports on two devices become one segment when they sync.
  return { ...data, id: `strava:${data.stravaId}`, points };
}

/** Adds the starred segments that the library lacks, in one transaction. */
export async function importStarred(context) {
  const { adapters, database, runExclusive, commitRecords } = context;
  const starredSegments = await listStarred(adapters.segmentSource);
  const yieldIfDue = createTimeSlicer();
  const fieldsById = new Map();
  let failedCount = 0;
  for (const starredSegment of starredSegments) {
    const fields = parseStarredSegment(starredSegment);
    if (fields) fieldsById.set(fields.id, fields);
    else failedCount++;
    await yieldIfDue();
  }

  const importedCount = await runExclusive(async () => {
    const storedSegments = await segmentTable.readByIds(database, [...fieldsById.keys()]);
    const storedById = indexById(storedSegments);
    const segments = [...fieldsById.values()].flatMap(fields => {
      const stored = storedById.get(fields.id);
      return stored && !stored.deleted ? [] : createSegmentRecord(context, fields, stored);
    });
    if (segments.length > 0) await commitRecords(segmentTable, segments);
    return segments.length;
  });
  const skippedCount = starredSegments.length - importedCount - failedCount;
  return { importedCount, skippedCount, failedCount };
}
