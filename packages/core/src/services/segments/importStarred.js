import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { findGeometryError, simplifyPositions } from '@lapwing/shared/segments/segmentGeometry.js';
import {
  starredListSchema,
  starredSegmentSchema,
} from '@lapwing/shared/segments/segmentSchemas.js';
import { segmentTable } from '../../repositories/segments/segmentTable.js';
import { createTimeSlicer } from '../../runtime/createTimeSlicer.js';
import { addSegments } from './createSegmentEditing.js';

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
export async function importStarred({ segmentSource, database, recordStore }) {
  const starredSegments = await listStarred(segmentSource);
  const yieldIfDue = createTimeSlicer();
  const fieldsById = new Map();
  let failedCount = 0;
  for (const starredSegment of starredSegments) {
    const fields = parseStarredSegment(starredSegment);
    if (fields) fieldsById.set(fields.id, fields);
    else failedCount++;
    await yieldIfDue();
  }

  const importedCount = await recordStore.runTransaction(async transaction => {
    for (const { id } of await segmentTable.readByIds(database, [...fieldsById.keys()]))
      fieldsById.delete(id);
    await addSegments(transaction, [...fieldsById.values()]);
    return fieldsById.size;
  });
  const skippedCount = starredSegments.length - importedCount - failedCount;
  return { importedCount, skippedCount, failedCount };
}
