import {
  buildServiceResetStatements,
  readServiceActivityIds,
  readServiceSampleIds,
} from '@lapwing/core/repositories/connections/serviceData.js';
import {
  readStravaSegmentIds,
  segmentTable,
  TOMBSTONE_FIELDS,
} from '@lapwing/core/repositories/segments/segmentTable.js';

/** The ids of what came from a service's API and from nowhere else. */
async function readServiceData(database, connector) {
  return {
    activityIds: await readServiceActivityIds(database, connector.id),
    sampleIds: await readServiceSampleIds(database, connector.id),
    segmentIds: connector.hasSegments ? await readStravaSegmentIds(database) : [],
  };
}

export async function countServiceData({ database }, connector) {
  const { activityIds, sampleIds, segmentIds } = await readServiceData(database, connector);
  return { activities: activityIds.length, samples: sampleIds.length, segments: segmentIds.length };
}

async function deleteSegments({ database, createVersion, commitRecords }, segmentIds) {
  const segments = (await segmentTable.readByIds(database, segmentIds)).map(segment => ({
    ...segment,
    ...createVersion(segment),
    ...TOMBSTONE_FIELDS,
  }));
  await commitRecords(segmentTable, segments);
}

export async function deleteServiceData(context, connector) {
  const { database, activityStore, healthSampleStore, runExclusive } = context;
  const { activityIds, sampleIds, segmentIds } = await readServiceData(database, connector);
  await database.executeBatch(buildServiceResetStatements(connector.id, activityIds));
  await activityStore.removeActivities(activityIds);
  await activityStore.purgeActivities(activityIds);
  await healthSampleStore.deleteSamples(sampleIds);
  await runExclusive(() => deleteSegments(context, segmentIds));
}
