import { computeRecordLoad } from '@lapwing/shared/activity/derivedData.js';
import { indexById, listIds } from '@lapwing/shared/collections.js';
import {
  deriveActivity,
  deriveLinks,
  getRecipeKey,
  LINKS_FIELD_PATTERN,
  listActivityParts,
  parseActivityId,
} from '@lapwing/shared/sources/deriveActivity.js';
import { listRuleConflicts, resolveRuleConflicts } from '@lapwing/shared/sources/equipmentEdits.js';
import { compact, uniq } from 'es-toolkit/array';
import { buildDeleteStatements, buildInsertStatements } from '../../db/statements.js';
import {
  buildActivityDeleteStatements,
  buildActivityWriteStatements,
  buildLinkWriteStatements,
  readActivityLinks,
  readGroupActivities,
} from '../../repositories/activities.js';
import { equipmentTable } from '../../repositories/equipment/tables.js';
import {
  buildMemberStatements,
  buildSourceKeyStatements,
  sourceTable,
} from '../../repositories/sources.js';
import {
  buildTrackInsertStatements,
  buildUnusedTrackDeleteStatements,
} from '../../repositories/tracks.js';
import { writeAutomaticValues } from './activityEditing.js';
import { createSourceReader } from './createSourceReader.js';
import { createSourceCache, listUnreadMeasurements, measureParts } from './measureParts.js';
import { TRACK_TABLES, WRITE_HOOKS } from './writeHooks.js';

// A write that would have to read the tracks of more activities leaves them to the job queue.
const MAX_IMMEDIATE_READ_COUNT = 5;

const MEASURED_FIELD_PATTERN = /^(measurement|entry)/;
const GROUPING_FIELD_PATTERN = /^(measurement|entry|identity|import:|link:|startTimeMs|distanceM)/;
// These cannot change the use of any equipment. A tag that a rule names also changes a link.
const DESCRIPTION_FIELD_PATTERN = /^(@\d+\/)?(title|place|note:|tag:|rpe|race)/;

const changesField = ({ fieldChanges }, pattern) =>
  fieldChanges.some(({ name }) => pattern.test(name));

const changesGrouping = write =>
  write.deletedAtMs !== null ||
  !sourceTable.isLive(write.previousRecord) ||
  changesField(write, GROUPING_FIELD_PATTERN);

/** Derives again every activity that the source records of `transaction` affect. */
export function createActivityProjection({ database, athleteStore }, transaction) {
  const reader = createSourceReader(database, transaction);
  const sourceCache = createSourceCache();
  const recalculatedIds = new Set();
  const listeners = [];
  let deferredMeasurementsById = null;

  function buildSourceStatements({ ids, groups }, writes) {
    const members = groups.flatMap(group =>
      group.map(({ id, measurement: { trackId } }) => ({ id, groupId: group[0].id, trackId })),
    );
    const isChanged = (member, name) => member[name] !== reader.getStoredMember(member.id)?.[name];
    const getTrackId = id => reader.getSource(id).measurement?.trackId;
    const newTrackIds = members
      .filter(member => isChanged(member, 'trackId'))
      .map(({ trackId }) => trackId);
    return [
      ...buildSourceKeyStatements(writes),
      ...buildMemberStatements(
        members.filter(member => isChanged(member, 'groupId') || isChanged(member, 'trackId')),
        ids.filter(id => reader.getStoredMember(id) && !reader.getSource(id).measurement),
      ),
      ...compact(uniq(newTrackIds).map(id => sourceCache.tracksById.get(id))).flatMap(
        buildTrackInsertStatements,
      ),
      ...buildUnusedTrackDeleteStatements(
        compact(ids.map(reader.getStoredMember))
          .filter(({ id, trackId }) => trackId && trackId !== getTrackId(id))
          .map(({ trackId }) => trackId),
      ),
    ];
  }

  /** Gives each entry that is not to be measured now the `measurement` that it shows meanwhile. */
  function deferEntries(entries, previousActivities) {
    const unreadEntries = entries.filter(
      ({ part }) => listUnreadMeasurements(part, sourceCache).length > 0,
    );
    const maxCount =
      MAX_IMMEDIATE_READ_COUNT + sourceCache.tracksById.size + sourceCache.readingsBySourceId.size;
    if (recalculatedIds.size > 0 || (!deferredMeasurementsById && unreadEntries.length <= maxCount))
      return;
    const measurementsByGroupId = new Map(
      previousActivities.map(({ groupId, measurement }) => [groupId, measurement]),
    );
    const findMeasurement = ({ id }) =>
      deferredMeasurementsById?.get(id) ??
      measurementsByGroupId.get(reader.getStoredMember(id)?.groupId);
    for (const entry of unreadEntries)
      entry.measurement =
        entry.previous?.measurement ?? compact(entry.part.recipe.sources.map(findMeasurement))[0];
  }

  /** Sets the `activity` of each entry, and resolves the statements for TRACK_TABLES. */
  async function deriveEntries(entries, removedIds) {
    const settings = await athleteStore.readSettings();
    function setActivity(entry, measurement, isStale) {
      const activity = deriveActivity(entry.part, measurement);
      activity.trainingLoad = computeRecordLoad(activity, settings.history);
      activity.isStale = isStale;
      return (entry.activity = activity);
    }
    const rowsByTable = new Map(TRACK_TABLES.map(table => [table, []]));
    const isReplaced = (entry, table) =>
      entry.isOutdated || (!entry.measurement && table.usesProfile);
    const entriesByPart = new Map();
    for (const entry of entries) {
      if (entry.measurement)
        setActivity(entry, entry.measurement, entry.isOutdated || entry.previous.isStale);
      else entriesByPart.set(entry.part, entry);
    }
    function* addMeasuredPart(part, { measurement, track }) {
      const entry = entriesByPart.get(part);
      const activity = setActivity(entry, measurement, false);
      entry.isRemeasured = entry.isOutdated;
      for (const table of TRACK_TABLES.filter(candidate => isReplaced(entry, candidate))) {
        const { buildRows } = table;
        const args = [activity, track, settings];
        for (const row of buildRows.inSteps
          ? yield* buildRows.inSteps(...args)
          : buildRows(...args))
          rowsByTable.get(table).push({ activityId: part.id, ...row });
        yield;
      }
    }
    const visitPart = (part, result, runSteps) => runSteps(addMeasuredPart(part, result));
    await measureParts(database, [...entriesByPart.keys()], visitPart, sourceCache);
    return TRACK_TABLES.flatMap(table => {
      const replacedIds = entries
        .filter(entry => entry.previous && isReplaced(entry, table))
        .map(({ part }) => part.id);
      return [
        ...buildDeleteStatements(table.tableName, 'activityId', [...replacedIds, ...removedIds]),
        ...buildInsertStatements(table.tableName, rowsByTable.get(table)),
      ];
    });
  }

  async function buildLinkStatements(sourceIds) {
    const { groups } = await reader.readGroups(sourceIds);
    const activities = groups.flatMap(deriveLinks);
    const activityIds = listIds(activities);
    const previousById = indexById(await readActivityLinks(database, activityIds));
    const entries = activities.map(activity => ({
      activity,
      previous: previousById.get(activity.id),
    }));
    return { statements: buildLinkWriteStatements(entries), activityIds };
  }

  /** Applies resolveRuleConflicts to `parts`, and resolves whether that has changed a source. */
  async function writeRuleLinks(parts) {
    const conflictingParts = parts.filter(part => listRuleConflicts(part).length > 0);
    if (conflictingParts.length === 0) return false;
    const items = await equipmentTable.readAll(database);
    let hasChanges = false;
    for (const part of conflictingParts) {
      const values = resolveRuleConflicts(part, items);
      writeAutomaticValues(transaction, part, values);
      hasChanges ||= Object.keys(values).length > 0;
    }
    return hasChanges;
  }

  /** Resolves `{statements, activityIds}`. */
  async function buildStatements() {
    const writes = transaction.listWrites(sourceTable);
    const groupingWrites = writes.filter(changesGrouping);
    const sourceIds = [
      ...writes.map(({ record }) => record.id),
      ...[...recalculatedIds].map(id => parseActivityId(id).sourceId),
      ...listeners.flatMap(listener => listener.sourceIds),
    ];
    if (sourceIds.length === 0) return { statements: [], activityIds: [] };
    const changesOnly = pattern =>
      sourceIds.length === writes.length &&
      groupingWrites.length === 0 &&
      writes.every(({ fieldChanges }) => fieldChanges.every(({ name }) => pattern.test(name)));
    if (!changesOnly(DESCRIPTION_FIELD_PATTERN)) transaction.topics.add('usage');
    if (changesOnly(LINKS_FIELD_PATTERN)) return buildLinkStatements(sourceIds);
    const affected = await (groupingWrites.length > 0 ? reader.regroupSources : reader.readGroups)(
      sourceIds,
    );
    const parts = affected.groups.flatMap(listActivityParts);
    if (groupingWrites.length > 0 && (await writeRuleLinks(parts))) return buildStatements();
    const storedGroupIds = compact(affected.ids.map(id => reader.getStoredMember(id)?.groupId));
    const previousActivities = await readGroupActivities(database, uniq(storedGroupIds));
    const previousById = indexById(previousActivities);
    const remeasuredIds = new Set(
      groupingWrites
        .filter(write => changesField(write, MEASURED_FIELD_PATTERN))
        .map(({ record }) => record.id),
    );

    const entries = parts.map(part => {
      const previous = previousById.get(part.id);
      previousById.delete(part.id);
      const isRecalculated = recalculatedIds.has(part.id);
      const isOutdated =
        previous?.recipeKey !== getRecipeKey(part) ||
        (isRecalculated && previous.isStale) ||
        part.recipe.sources.some(({ id }) => remeasuredIds.has(id));
      const measurement = isOutdated || isRecalculated ? null : previous.measurement;
      return { part, previous, isOutdated, measurement };
    });
    deferEntries(
      entries.filter(({ isOutdated }) => isOutdated),
      previousActivities,
    );
    const removedIds = [...previousById.keys()];
    const trackStatements = await deriveEntries(entries, removedIds);
    for (const { handleEntries } of listeners) handleEntries(entries);
    return {
      statements: [
        ...buildSourceStatements(affected, groupingWrites),
        ...buildActivityDeleteStatements(removedIds),
        ...buildActivityWriteStatements(entries),
        ...trackStatements,
        ...WRITE_HOOKS.flatMap(runHook => runHook(entries)),
      ],
      activityIds: [...entries.map(({ part }) => part.id), ...removedIds],
    };
  }

  return {
    ...reader,
    buildStatements,

    /** A decoded track that a changed source refers to, and that may not be stored yet. */
    addTrack: track => void sourceCache.tracksById.set(track.id, track),

    /** The same for the result of readDraft that has become the measurement of a source. */
    addReading(sourceId, reading) {
      sourceCache.readingsBySourceId.set(sourceId, reading);
      if (reading.track.id) sourceCache.tracksById.set(reading.track.id, reading.track);
    },

    /** Measures these activities again, though none of their sources has changed. */
    addRecalculations: activityIds => activityIds.forEach(id => recalculatedIds.add(id)),

    /** Reads no track. An activity shows the measurement of one of its sources until its job runs. */
    deferMeasuring(measurementsBySourceId) {
      deferredMeasurementsById = measurementsBySourceId;
    },

    /** Before the commit, calls `handleEntries` with `{part, activity}`, those of `sourceIds` included. */
    onDerived: (sourceIds, handleEntries) => void listeners.push({ sourceIds, handleEntries }),
  };
}
