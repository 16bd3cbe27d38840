// Writes readings, the results of readDraft, to source records.
import { listIds } from '@lapwing/shared/collections.js';
import {
  createRecord,
  mergeRecord,
  writeAutomaticFields,
  writeFields,
} from '@lapwing/shared/records/fields.js';
import { DELETION_PREFIX, IMPORT_PREFIX, writeImport } from '@lapwing/shared/records/liveness.js';
import { buildDescriptionValues } from '@lapwing/shared/sources/activityEdits.js';
import {
  describeSource,
  getSampleCount,
  isDeletedSource,
} from '@lapwing/shared/sources/describeSource.js';
import { LINK_PREFIX, listMatchKeys } from '@lapwing/shared/sources/groupSources.js';
import { correctsMigratedSource } from '@lapwing/shared/sources/migratedSources.js';
import { parseOriginKey } from '@lapwing/shared/sources/originKeys.js';
import {
  addsSamples,
  buildListedCorrectionValues,
  hasAllSeries,
  writeReading,
} from '@lapwing/shared/sources/readDraft.js';
import { uniq } from 'es-toolkit/array';
import { pickBy } from 'es-toolkit/object';
import { v4 as createUuid, v5 as createNameUuid } from 'uuid';
import { sourceTable } from '../../repositories/sources.js';

const SOURCE_NAMESPACE = '8d5b1c0e-47a3-4f6b-b2d9-3e7c5a90f164';

/** Devices that import one origin give its source the same id. */
const getSourceId = originKey => createNameUuid(originKey, SOURCE_NAMESPACE);

const DERIVED_SERIES_NAMES = ['t', 'distM', 'speedMps'];

/** Whether the user made the draft in Lapwing, so that its values are edits. */
export const isOwnDraft = ({ source, sourceId }) =>
  source === 'recorded' || (source === 'manual' && !sourceId);

const parseOriginKeys = ({ identity }) => identity.originKeys.map(parseOriginKey);

/** The sources that have `originKey`, purged ones included. */
function findReadings(index, originKey) {
  const { familyKey, legKey } = parseOriginKey(originKey);
  return index
    .listSources([familyKey])
    .filter(source => parseOriginKeys(source).some(origin => origin.legKey === legKey));
}

/** The sources of a known file that was read into another number of activities than now. */
function findOtherLegs(index, originKey) {
  const { familyKey, minLegCount } = parseOriginKey(originKey);
  const sources = index.listSources([familyKey]);
  const getLegCount = source =>
    parseOriginKeys(source).find(origin => origin.familyKey === familyKey)?.minLegCount ?? 0;
  const measuredSources = sources.filter(({ measurement }) => measurement);
  const isSameCount =
    Math.max(...sources.map(getLegCount)) === minLegCount ||
    measuredSources.some(
      source => !source.measurement.isMigrated && getLegCount(source) === minLegCount,
    );
  // Release 1 read the days and sports of a GPX file as one activity, which becomes the first.
  const isUndivided = source =>
    source.isLive && source.measurement.isMigrated && getLegCount(source) === 1;
  return isSameCount || sources.every(isUndivided) ? [] : measuredSources;
}

/**
 * The sources of the activity from which Lapwing exported a reading, unless another app has added a
 * series to it. After a trim, split or join, no duplicate rule would match the two.
 */
async function readExportedSources({ activities }, { draft, measurement }) {
  const [part] = await activities.readParts([draft.exportedActivityId], { isDeleted: null });
  const sources = part?.recipe.sources ?? [];
  const isKnown = ([seriesName]) =>
    DERIVED_SERIES_NAMES.includes(seriesName) ||
    sources.some(source => getSampleCount(source.measurement, seriesName) > 0);
  return measurement.sampleCounts.every(isKnown) ? sources : [];
}

/**
 * `{knownSources, targetId}`: the stored readings of the same origin, and the source that is to hold
 * this one, if any. A reading replaces neither a migrated one nor one with a series that it lacks.
 */
function locateReading(index, { id, aliasKeys, reading: { draft, measurement } }, exportedSources) {
  if (!draft.sourceId) return { knownSources: [], targetId: id };
  if (exportedSources.length > 0) return { knownSources: exportedSources, targetId: null };
  const otherLegs = findOtherLegs(index, draft.sourceId);
  if (otherLegs.length > 0) return { knownSources: otherLegs, targetId: null };
  // Release 1 stored an archive's file under the key of its row.
  const knownSources = uniq([
    ...findReadings(index, draft.sourceId),
    ...aliasKeys
      .flatMap(key => findReadings(index, key))
      .filter(source => source.measurement?.isMigrated),
  ]);
  const stored = knownSources.find(source => source.id === id)?.measurement;
  if (stored && hasAllSeries(measurement, stored)) return { knownSources, targetId: id };
  const isBetter =
    (draft.isListing && measurement.pointCount === 0) ||
    knownSources.every(
      source =>
        !source.measurement ||
        addsSamples(measurement, source.measurement) ||
        correctsMigratedSource(measurement, source),
    );
  const furtherId =
    stored &&
    getSourceId([draft.sourceId, ...measurement.sampleCounts.map(([name]) => name)].join());
  return { knownSources, targetId: isBetter ? (furtherId ?? id) : null };
}

function writeDraftValues(record, draft, { version, linkedIds }) {
  const description = pickBy(draft, value => value !== null && value.length !== 0);
  const values = {
    ...buildDescriptionValues(record, description),
    ...buildListedCorrectionValues(draft.corrections),
  };
  if (isOwnDraft(draft)) return writeFields(record, values, version);
  return writeAutomaticFields(record, {
    ...values,
    ...Object.fromEntries(linkedIds.map(id => [LINK_PREFIX + id, 'same'])),
  });
}

// A deleted false start lies inside the real workout, but is no copy of it. Release 1 kept no time.
const coversSource = ({ source, other, reason }) =>
  ['same_source', 'linked'].includes(reason) ||
  (reason !== 'recorded_twice' && other.identity.distanceM > 0) ||
  other.identity.elapsedS === 0 ||
  other.identity.elapsedS >= source.identity.elapsedS / 2;

/** Automatic values for a new source that has `matches`. */
function buildMatchValues(source, matches, { draft, isAutomatic }) {
  const liveMatches = matches.filter(({ other }) => other.isLive);
  // What the user types in is never absorbed by an activity that they can already see.
  if (draft.source === 'manual' && isOwnDraft(draft))
    return Object.fromEntries(liveMatches.map(({ other }) => [LINK_PREFIX + other.id, 'distinct']));
  const deletedMatches = matches.filter(
    match => isDeletedSource(match.other) && coversSource(match),
  );
  if (!isAutomatic || liveMatches.length > 0 || deletedMatches.length === 0) return {};
  const isPurged = deletedMatches.every(({ other }) => !other.measurement);
  const deletion = { ...(isPurged && { isImmediate: true }), isInherited: true };
  return Object.fromEntries(
    source.imports.map(({ batchId }) => [DELETION_PREFIX + batchId, deletion]),
  );
}

async function writeSource(transaction, index, item, { batchId, isAutomatic, isReread }) {
  const { activities, version } = transaction;
  const { reading, draftSource } = item;
  const exportedSources = reading.draft.exportedActivityId
    ? await readExportedSources(transaction, reading)
    : [];
  const { knownSources, targetId } = locateReading(index, item, exportedSources);
  const ids = uniq([...listIds(knownSources), ...(targetId ? [targetId] : [])]);
  await transaction.readRecords(sourceTable, ids);
  const previousSources = ids.map(activities.getSource);
  const records = new Map(previousSources.map(source => [source.id, source]));
  const updateRecord = (id, update) => records.set(id, update(records.get(id)));

  const target = targetId && activities.getSource(targetId);
  if (target) updateRecord(targetId, record => writeReading(record, reading));
  const isStored = Boolean(target) && records.get(targetId) !== target;
  if (isStored) activities.addReading(targetId, reading);
  const linkedIds = reading.draft.linkedSourceIds.flatMap(key => [
    getSourceId(key),
    ...listIds(findReadings(index, key)),
  ]);
  if (target)
    updateRecord(targetId, record =>
      writeDraftValues(record, reading.draft, { version, linkedIds }),
    );

  // An activity keeps the id of its first source, whatever this device's clock says.
  const neighbourTimesMs = index
    .listMatches(draftSource)
    .map(({ other }) => other.importedAtMs + 1);
  const importedAtMs = Math.max(version.timeMs, ...neighbourTimesMs.filter(Number.isFinite));
  const keepsImports = source =>
    isReread || (isAutomatic && (source.isLive || isDeletedSource(source)));
  const templateSource = knownSources.find(keepsImports);
  if (!templateSource) {
    const measuredIds = ids.filter(id => id === targetId || activities.getSource(id).measurement);
    for (const id of measuredIds)
      updateRecord(id, record => writeImport(record, { batchId, importedAtMs }, version));
  } else if (target?.imports.length === 0) {
    const fields = pickBy(templateSource.fields, (_, name) => name.startsWith(IMPORT_PREFIX));
    updateRecord(targetId, record => mergeRecord(record, { fields }));
  }
  records.forEach(activities.putSource);

  const sourceId =
    targetId ?? (knownSources.find(({ measurement }) => measurement) ?? knownSources[0]).id;
  const source = activities.getSource(sourceId);
  const matches = index.listMatches(source);
  if (target?.imports.length === 0) {
    const values = buildMatchValues(source, matches, { draft: reading.draft, isAutomatic });
    activities.putSource(writeAutomaticFields(source, values));
  }
  const wasLive = previousSources.some(({ isLive }) => isLive);
  return {
    reading,
    sourceId,
    isStored,
    isNew: Boolean(target) && !target.measurement,
    isRestored: previousSources.some(isDeletedSource),
    hasImport: !templateSource,
    addedIds: listIds(previousSources.filter(({ isLive }) => !isLive)),
    reason: wasLive ? 'same_source' : matches.find(({ other }) => other.isLive)?.reason,
  };
}

/** Resolves `{reading, sourceId, isStored, isNew, isRestored, hasImport, addedIds, reason}` for each. */
export async function writeSources(transaction, readings, options) {
  const items = readings.map(reading => {
    const { sourceId } = reading.draft;
    const id = sourceId ? getSourceId(sourceId) : createUuid();
    const linkingDrafts = readings.filter(({ draft }) => draft.linkedSourceIds.includes(sourceId));
    const aliasKeys = linkingDrafts.flatMap(({ draft }) => draft.sourceId ?? []);
    return {
      id,
      reading,
      aliasKeys,
      draftSource: describeSource(writeReading(createRecord(id), reading)),
    };
  });
  await transaction.readRecords(sourceTable, listIds(items));
  const index = await transaction.activities.readIndex(
    items.flatMap(({ draftSource, reading }) => [
      ...listMatchKeys(draftSource),
      ...reading.draft.linkedSourceIds.map(key => parseOriginKey(key).familyKey),
    ]),
  );
  const results = [];
  for (const item of items) results.push(await writeSource(transaction, index, item, options));
  return results;
}
