import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { describeActivity } from '@lapwing/shared/activity/describeActivity.js';
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { listIds } from '@lapwing/shared/collections.js';
import { listOrigins } from '@lapwing/shared/sources/groupSources.js';
import { Mutex } from 'async-mutex';
import {
  deleteAnnouncements,
  readAnnouncementIds,
  readLogEntries,
  readRecentEntries,
  readWithheldRouteId,
} from '../../repositories/healthWorkouts.js';

const RECENT_WORKOUT_COUNT = 15;

/** The import outcome of each workout, with retry and route consent. */
export function createWorkoutLog(dependencies) {
  const { adapters, database, clock, activityReader, healthState, workoutImporter } = dependencies;
  const announcementMutex = new Mutex();

  function getOutcome({ outcome, endMs }, record) {
    if (!outcome) return 'failed';
    if (!record) return 'deleted';
    if (record.source === 'recorded' || record.measurement.recordingReport) return 'merged';
    const isNew = clock.getTimeMs() - endMs < MILLISECONDS_PER_DAY;
    return outcome === 'imported' && isNew ? 'new' : outcome;
  }

  async function listRecentWorkouts() {
    const entries = await readRecentEntries(database, RECENT_WORKOUT_COUNT);
    const records = await activityReader.readActivities(
      entries.flatMap(entry => entry.activityId ?? []),
    );
    return entries.map(entry => {
      const { id, sport, startMs, endMs, error } = entry;
      const record = records.find(candidate => candidate.id === entry.activityId);
      const activity = record ? describeActivity(record) : null;
      const needsRouteConsent = entry.needsRouteConsent && activity?.lat === null;
      const outcome = getOutcome(entry, record);
      return { id, sport, startMs, endMs, outcome, error, activity, needsRouteConsent };
    });
  }

  async function readEntry(workoutId) {
    const [entry] = await readLogEntries(database, [String(workoutId)]);
    if (entry) return entry;
    throw new LapwingError('health_workout_missing', `workoutId ${workoutId} is not in the log`);
  }

  async function reimportWorkout(entry, route) {
    const { status, reason, details } = await workoutImporter.importWorkout(entry, route);
    healthState.announceChange();
    if (status === 'failed')
      throw new LapwingError(reason, `workoutId ${entry.id} failed again`, { details });
  }

  async function takeAnnouncements() {
    const activityIds = adapters.appStateMonitor.isForeground()
      ? await readAnnouncementIds(database)
      : [];
    if (activityIds.length > 0) await deleteAnnouncements(database, activityIds);
    const activities = await activityReader.readActivities(activityIds);
    const mergedIds = listIds(
      (await activityReader.readParts(activityIds)).filter(
        part => listOrigins(part.recipe.sources).length > 1,
      ),
    );
    return activities.map(activity => ({
      ...describeActivity(activity),
      isMerged: mergedIds.includes(activity.id),
    }));
  }

  return {
    /** Each `outcome` is new, imported, duplicate, merged, deleted or failed. */
    listRecentWorkouts,

    /** The id of the workout whose route the activity lacks until the user consents, or null. */
    findWithheldRoute: activityId => readWithheldRouteId(database, String(activityId)),

    retryWorkout: async workoutId => reimportWorkout(await readEntry(workoutId)),

    /** Shows the system's prompt for one route. Resolves whether the user consented. */
    async importRoute(workoutId) {
      const entry = await readEntry(workoutId);
      const route = await adapters.healthStore.requestRoute(entry.id);
      if (route) await reimportWorkout(entry, route);
      return route !== null;
    },

    /** The activities that arrived since the last call. They are held while in the background. */
    takeAnnouncements: () => announcementMutex.runExclusive(takeAnnouncements),
  };
}
