import { listIds } from '@lapwing/shared/collections.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { getValue } from '@lapwing/shared/records/fields.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { listOrigins } from '@lapwing/shared/sources/groupSources.js';
import { getOriginName } from '@lapwing/shared/sources/originKeys.js';
import { CHOICE_TESTS } from '@lapwing/shared/sources/planSources.js';
import { listIgnorableSeries, listRepairs } from '@lapwing/shared/sources/repairs.js';
import { uniq } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';
import { z } from 'zod';
import { editGroup, linkSources, readLivePart } from './activityEditing.js';

const choiceNameSchema = z.enum(Object.keys(CHOICE_TESTS));

/** The part's origins from listOrigins, each with its best source first. */
function listRankedOrigins({ recipe: { sources, plan } }) {
  // The plan lacks a superseded source.
  const rankedIds = [...(plan?.sourceIds ?? []), ...listIds(sources)];
  const getRank = ({ id }) => rankedIds.indexOf(id);
  return listOrigins(sources).map(origin => origin.sort((a, b) => getRank(a) - getRank(b)));
}

function describeOrigin(sources) {
  const [{ id, identity, measurement }] = sources;
  const { startTimeMs, deviceName, pointCount, lapCount, recordingReport, summary } = measurement;
  return {
    id,
    source: identity.source,
    originNames: uniq(sources.flatMap(source => source.identity.originKeys).map(getOriginName)),
    // A source from release 1 has no time of import.
    importedAtMs: Math.min(...sources.map(({ importedAtMs }) => importedAtMs)) || null,
    deviceName,
    startTimeMs,
    utcOffsetS: summary.utcOffsetS,
    durationS: summary.durationS,
    distanceM: summary.distanceM,
    pointCount,
    lapCount,
    meanAccuracyM: recordingReport?.meanAccuracyM ?? null,
  };
}

const findCandidate = (origin, name) =>
  origin.find(({ measurement }) => CHOICE_TESTS[name](measurement));

function describeChoices({ recipe: { sources, plan }, groupRecord }, origins) {
  const selectedIds = { route: plan?.sourceIds[0], laps: plan?.lapsId };
  for (const [name, [id]] of plan?.seriesIds.filter(([name]) => name in CHOICE_TESTS) ?? [])
    selectedIds[name] ??= id;
  return Object.keys(CHOICE_TESTS).flatMap(name => {
    const options = origins.filter(origin => findCandidate(origin, name));
    const selectedId = selectedIds[name] ?? sources[0].id;
    const selected = options.find(origin => listIds(origin).includes(selectedId));
    if (!selected) return [];
    const isChosen = getValue(groupRecord, `choice:${name}`) === selectedId;
    return { name, sourceId: selected[0].id, optionIds: options.map(([{ id }]) => id), isChosen };
  });
}

/** Where an activity's data comes from. Each change resolves `{undoId}`. */
export function createSourcesService({ recordStore, activityReader }) {
  const changeSources = (activityId, applyChange) =>
    recordStore.runUndoableTransaction(async transaction => {
      const part = await readLivePart(transaction, activityId);
      applyChange(transaction, part, listRankedOrigins(part));
    });

  function requireOrigin(origins, sourceId) {
    const origin = origins.find(sources => listIds(sources).includes(sourceId));
    if (origin) return origin;
    throw new LapwingError(
      'invalid_input',
      `sourceId ${sourceId} is not a suitable source of the activity`,
    );
  }

  return {
    /**
     * `{sources, choices, repairs, ignorableSeriesNames}`. A choice, `{name, sourceId, optionIds,
     * isChosen}`, says which source supplies the route, `hr`, `powerW` or the laps.
     */
    async getSources(activityId) {
      const part = await readLivePart({ activities: activityReader }, activityId);
      const { measurement } = await activityReader.readActivity(part.id);
      const origins = listRankedOrigins(part);
      return {
        sources: origins.map(describeOrigin),
        choices: describeChoices(part, origins),
        repairs: listRepairs(part, measurement).map(repair => omit(repair, ['revertValues'])),
        ignorableSeriesNames: listIgnorableSeries(part, measurement),
      };
    },

    chooseSource: (activityId, choiceName, sourceId) =>
      changeSources(activityId, (transaction, part, origins) => {
        const name = parseInput(choiceNameSchema, choiceName);
        const options = origins.filter(origin => findCandidate(origin, name));
        const { id } = findCandidate(requireOrigin(options, sourceId), name);
        editGroup(transaction, part, { [`choice:${name}`]: id });
      }),

    /** Makes an activity of its own of `sourceId` or, without that, of each source. */
    separateSources: (activityId, sourceId) =>
      changeSources(activityId, (transaction, _part, origins) => {
        const origin = sourceId && requireOrigin(origins, sourceId);
        const sourceLists = origin
          ? [origin, origins.filter(other => other !== origin).flat()]
          : origins;
        linkSources(transaction, sourceLists, 'distinct');
      }),
  };
}
