import { getDistanceScale, scaleSeriesDistance } from '@lapwing/shared/activity/corrections.js';
import { describeActivity } from '@lapwing/shared/activity/describeActivity.js';
import {
  assertPossibleSpeed,
  assertStartNotFuture,
  resolveStartChange,
} from '@lapwing/shared/activity/editRules.js';
import { buildTrackOverview } from '@lapwing/shared/chart/trackOverview.js';
import {
  activityUpdateSchema,
  entryChangesSchema,
} from '@lapwing/shared/schemas/activityChanges.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { isEntryPart } from '@lapwing/shared/sources/activityEdits.js';
import { getEndS } from '@lapwing/shared/sources/cutTotals.js';
import { toSerializableSeries } from '@lapwing/shared/track/mapSeries.js';
import { buildBreakFlags } from '@lapwing/shared/track/pauses.js';
import { difference, xor } from 'es-toolkit/array';
import { pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import {
  readBests,
  readLaps,
  readStoredOverview,
  readZoneTimes,
} from '../../repositories/derivedData.js';
import { equipmentTable } from '../../repositories/equipment/tables.js';
import { assertLinkable } from '../equipment/catalogLookup.js';
import { editActivities } from './activityEditing.js';
import { getTrackKey } from './createActivityReader.js';

const OVERRIDE_NAMES = {
  title: 'editedTitle',
  place: 'editedPlace',
  startTimeMs: 'editedStartTimeMs',
  distanceM: 'editedDistanceM',
  durationS: 'editedDurationS',
  ascentM: 'editedAscentM',
};

// Naming these confirms a guessed sport, or keeps the equipment from following the sport.
const DECISIVE_NAMES = ['sport', 'equipmentIds'];

/** An unchanged value is no edit, and the generated or measured value removes an earlier one. */
function toEffectiveChanges(activity, changes) {
  const shown = describeActivity(activity);
  const effective = pickBy(
    changes,
    (value, name) => DECISIVE_NAMES.includes(name) || !isEqual(value, shown[name]),
  );
  for (const [name, overrideName] of Object.entries(OVERRIDE_NAMES)) {
    if (effective[name] === describeActivity({ ...activity, [overrideName]: null })[name])
      effective[name] = null;
  }
  return { ...effective, utcOffsetS: changes.utcOffsetS };
}

function assertValidChanges(activity, changes, { isEntry, clock }) {
  if (changes.startTimeMs) assertStartNotFuture(changes.startTimeMs, clock);
  if (isEntry) parseInput(entryChangesSchema, { durationS: changes.durationS });
  const restoredTotals = isEntry ? {} : activity.measurement.totals;
  assertPossibleSpeed(describeActivity(activity), changes, restoredTotals);
}

export function createActivityService({
  database,
  clock,
  recordStore,
  activityReader,
  entitlementStore,
}) {
  async function applyChanges(transaction, activityId, { keepsWallClock, ...requestedChanges }) {
    const activity = await activityReader.readActivity(activityId);
    const { startTimeMs, equipmentIds } = requestedChanges;
    const changes = toEffectiveChanges(activity, {
      ...requestedChanges,
      ...(startTimeMs &&
        resolveStartChange(
          describeActivity(activity),
          { startTimeMs, keepsWallClock },
          clock.getUtcOffsetS,
        )),
    });
    const items = await equipmentTable.readAll(database);
    if (equipmentIds && xor(equipmentIds, activity.equipmentIds).length > 0) {
      await entitlementStore.assertPro();
      assertLinkable(items, equipmentIds, difference(equipmentIds, activity.equipmentIds));
    }
    function getChanges(part) {
      assertValidChanges(activity, changes, { isEntry: isEntryPart(part), clock });
      return changes;
    }
    await editActivities(transaction, [activityId], getChanges, items);
  }

  return {
    /** Everything about an activity but its points. */
    async getActivity(activityId) {
      const activity = await activityReader.readActivity(activityId);
      const { seriesNames, seriesInfo, pauses, extras, recordingReport, route } =
        activity.measurement;
      const [laps, bests, zoneTimes] = await Promise.all(
        [readLaps, readBests, readZoneTimes].map(readRows => readRows(database, activity.id)),
      );
      const distanceScale = getDistanceScale(activity);
      return {
        ...describeActivity(activity),
        laps: laps.map(lap => ({ ...lap, distanceM: lap.distanceM * distanceScale })),
        bests,
        zoneTimes,
        trackId: getTrackKey(activity),
        seriesNames,
        seriesInfo,
        pauses,
        extras,
        recordingReport,
        measuredElapsedS: activity.measurement.totals.elapsedS,
        axisEndS: getEndS(activity.measurement),
        bounds: route?.bounds ?? null,
      };
    },

    /** The points that buildTrackOverview selects, at a cost that does not grow with the track. */
    async getOverviewSeries(activityId) {
      const activity = await activityReader.readActivity(activityId);
      let overview = await readStoredOverview(database, activity.id);
      if (!overview) {
        const { series } = await activityReader.readTrack(activity);
        overview = buildTrackOverview(series, buildBreakFlags(series.t, activity.measurement));
      }
      return toSerializableSeries(scaleSeriesDistance(overview, getDistanceScale(activity)));
    },

    /** Applies the fields that `input` has, and resolves the activity. */
    async updateActivity(activityId, input) {
      const changes = parseInput(activityUpdateSchema, input);
      await recordStore.runTransaction(transaction =>
        applyChanges(transaction, activityId, changes),
      );
      return describeActivity(await activityReader.readActivity(activityId));
    },
  };
}
