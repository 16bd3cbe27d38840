import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { activityIdSchema } from '@lapwing/shared/schemas/activityChanges.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { readActivityRecords } from '../../repositories/activityRecords.js';
import { readLaps, readSeries } from '../../repositories/tracks.js';
import { createActivityDeleter } from './createActivityDeleter.js';
import { createActivityEditor } from './createActivityEditor.js';
import { createActivityWriter } from './createActivityWriter.js';
import { createDerivedDataUpdater } from './createDerivedDataUpdater.js';
import { createDraftSaver } from './createDraftSaver.js';
import { createRecordMerger } from './createRecordMerger.js';

function createActivityReader(database) {
  return {
    readRecords: activityIds => readActivityRecords(database, activityIds),

    async readLiveRecord(activityId) {
      const [record] = await readActivityRecords(database, [
        parseInput(activityIdSchema, activityId),
      ]);
      if (record && !record.deleted) return record;
      throw new LapwingError('activity_not_found', `activityId ${activityId} does not exist`);
    },

    /** The stored `{series, laps}`, without the user's distance correction. */
    async readTrack({ measurement: { trackId } }) {
      const [series, laps] = await Promise.all([
        readSeries(database, trackId),
        readLaps(database, trackId),
      ]);
      return { series, laps };
    },
  };
}

/** The only way in which features read and write activity records. */
export function createActivityStore(context) {
  const reader = createActivityReader(context.database);
  const writer = createActivityWriter(context, createDerivedDataUpdater(context));
  const merger = createRecordMerger(context, reader);
  const parts = { reader, writer, merger };
  return {
    ...reader,
    ...writer,
    ...merger,
    ...createDraftSaver(context, parts),
    ...createActivityEditor(context, parts),
    ...createActivityDeleter(context, parts),
  };
}
