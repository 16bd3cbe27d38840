import {
  buildApiSourceId,
  buildServiceResetStatement,
  readServiceSampleIds,
  readServiceSourceIds,
} from '@lapwing/core/repositories/connections/serviceData.js';
import { healthSampleTable } from '@lapwing/core/repositories/healthSamples.js';
import {
  readStravaSegmentIds,
  segmentTable,
} from '@lapwing/core/repositories/segments/segmentTable.js';
import { updateSources } from '@lapwing/core/services/activities/activityEditing.js';
import { writeDeletion } from '@lapwing/shared/records/liveness.js';

/** What came from a service's API, and the number of activities that have no other source. */
async function readServiceData(database, transaction, connector) {
  const keyPrefix = buildApiSourceId(connector.id, '');
  const isFromService = ({ identity }) =>
    identity.source === 'file' &&
    identity.originKeys.length > 0 &&
    identity.originKeys.every(key => key.startsWith(keyPrefix));
  const { groups } = await transaction.activities.readGroups(
    await readServiceSourceIds(database, connector.id),
  );
  return {
    sources: groups.flat().filter(isFromService),
    activityCount: groups.filter(group => group[0].isLive && group.every(isFromService)).length,
    sampleIds: await readServiceSampleIds(database, connector.id),
    segmentIds: connector.hasSegments ? await readStravaSegmentIds(database) : [],
  };
}

export const countServiceData = ({ database, recordStore }, connector) =>
  recordStore.runTransaction(async transaction => {
    const { activityCount, sampleIds, segmentIds } = await readServiceData(
      database,
      transaction,
      connector,
    );
    return { activities: activityCount, samples: sampleIds.length, segments: segmentIds.length };
  });

export const deleteServiceData = ({ database, recordStore }, connector) =>
  recordStore.runTransaction(async transaction => {
    const { sources, sampleIds, segmentIds } = await readServiceData(
      database,
      transaction,
      connector,
    );
    for (const source of sources) {
      // Connecting again brings back what the user has not deleted.
      const deletion = { isImmediate: true, ...(source.isLive && { isRevocable: true }) };
      updateSources(transaction, [source], record =>
        writeDeletion(record, deletion, transaction.version),
      );
    }
    const deleteRecords = (table, ids) =>
      transaction.writePatches(
        table,
        ids.map(id => ({ id, deleted: true })),
        { isImmediate: true },
      );
    await deleteRecords(healthSampleTable, sampleIds);
    await deleteRecords(segmentTable, segmentIds);
    transaction.statements.push(buildServiceResetStatement(connector.id));
  });
