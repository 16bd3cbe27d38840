import { activityIdSchema } from '@lapwing/shared/schemas/activityChanges.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { hashTexts } from '@lapwing/shared/formats/createContentHasher.js';
import {
  deriveActivity,
  listActivityParts,
  parseActivityId,
} from '@lapwing/shared/sources/deriveActivity.js';
import { readActivities } from '../../repositories/activities.js';
import { createTransaction } from '../records/createTransaction.js';
import { createNotFoundError } from './activityEditing.js';
import { createSourceReader } from './createSourceReader.js';
import { measureParts } from './measureParts.js';

/** Differs whenever the activity's derived track does. */
export const getTrackKey = ({ recipeKey, measurement }) =>
  hashTexts([recipeKey, JSON.stringify(measurement)]);

/** Reads stored activities, and derives their tracks from their sources. */
export function createActivityReader({ database }) {
  // The sections of an open activity ask for the same track one after another.
  let latestTrack = null;

  const readParts = (activityIds, options) =>
    createSourceReader(database, createTransaction(database)).readParts(activityIds, options);

  /** Awaits `visitTrack(part, {measurement, track})` for each activity, deleted ones included. */
  const visitTracks = async (activityIds, visitTrack) =>
    measureParts(database, await readParts(activityIds, { isDeleted: null }), visitTrack);

  async function deriveTrack({ id }) {
    let derived;
    await visitTracks([id], (_part, result) => (derived = result));
    if (derived) return derived;
    throw createNotFoundError(id);
  }

  function readDerived(activity) {
    const key = activity.id + getTrackKey(activity);
    if (latestTrack?.key !== key) {
      latestTrack = { key, promise: deriveTrack(activity) };
      latestTrack.promise.catch(() => (latestTrack = null));
    }
    return latestTrack.promise;
  }

  return {
    readParts,
    visitTracks,
    readActivities: activityIds => readActivities(database, activityIds),

    async readActivity(activityId) {
      const [activity] = await readActivities(database, [parseInput(activityIdSchema, activityId)]);
      if (activity) return activity;
      throw createNotFoundError(activityId);
    },

    /** The activity's `{series, laps}`, without the user's distance correction. Do not change them. */
    readTrack: async activity => (await readDerived(activity)).track,

    /**
     * The activities whose ids `applyChange(transaction)` resolves, as a write at `version` would
     * derive them. The transaction is never committed.
     */
    async previewChange(version, applyChange) {
      const transaction = createTransaction(database, version);
      transaction.activities = createSourceReader(database, transaction);
      const activityIds = await applyChange(transaction);
      const { sourceId } = parseActivityId(activityIds[0]);
      const { groups } = await transaction.activities.regroupSources([sourceId]);
      const parts = groups.flatMap(listActivityParts).filter(({ id }) => activityIds.includes(id));
      const [stored] = await readActivities(database, activityIds);
      const activities = [];
      const addPart = (part, { measurement }) => activities.push(deriveActivity(part, measurement));
      await measureParts(
        database,
        parts,
        addPart,
        stored && (await readDerived(stored)).sourceCache,
      );
      return activities;
    },
  };
}
