import { createCellMaskFilter } from '@lapwing/shared/segments/cellMask.js';
import { createSegmentMatcher } from '@lapwing/shared/segments/createSegmentMatcher.js';
import {
  readCellMasks,
  readCellMasksNearStart,
  visitPositionTracks,
} from '../../repositories/segments/candidateTracks.js';
import {
  ACTIVITY_SEARCH_JOB,
  buildActivitySearchStatements,
  buildEffortDeleteStatements,
  buildEffortWriteStatements,
  buildPairEnqueueStatements,
  EFFORT_SCAN_JOB,
  parsePair,
  readMatchedPairs,
  SEGMENT_SEARCH_JOB,
} from '../../repositories/segments/scans.js';
import { segmentTable } from '../../repositories/segments/segmentTable.js';

const SEARCH_BATCH_SIZE = 200;
const SCAN_BATCH_SIZE = 150;

function buildActivityHookStatements(entries) {
  const changedEntries = entries.filter(
    ({ record, previousRecord }) =>
      record.sport !== previousRecord?.sport ||
      record.measurement.trackId !== previousRecord.measurement.trackId,
  );
  return [
    ...buildEffortDeleteStatements(changedEntries.flatMap(entry => entry.previousRecord?.id ?? [])),
    ...buildActivitySearchStatements(
      changedEntries.flatMap(({ record }) => (record.measurement.route ? record.id : [])),
    ),
  ];
}

async function readLiveSegments(database, segmentIds) {
  return (await segmentTable.readByIds(database, segmentIds)).filter(({ deleted }) => !deleted);
}

/** Pairs each segment with those of `getMaskRows({sport, startBits})` that may follow it. */
async function listCandidatePairs(segments, getMaskRows, yieldIfDue) {
  const pairs = [];
  for (const { id: segmentId, sport, points } of segments) {
    const { canMatch, startBits } = createCellMaskFilter(points);
    for (const row of await getMaskRows({ sport, startBits })) {
      if (row.sport !== sport || !canMatch(row.cellMask)) continue;
      pairs.push({ activityId: row.activityId, segmentId });
    }
    await yieldIfDue();
  }
  return pairs;
}

async function searchForSegments(database, segmentIds, yieldIfDue) {
  const segments = await readLiveSegments(database, segmentIds);
  const getMaskRows = criteria => readCellMasksNearStart(database, criteria);
  return [
    // A version from another device can have a different line, which earlier efforts may not match.
    ...(await readMatchedPairs(database, segmentIds)),
    ...(await listCandidatePairs(segments, getMaskRows, yieldIfDue)),
  ];
}

async function searchForActivities(database, activityIds, yieldIfDue) {
  const maskRows = await readCellMasks(database, activityIds);
  return listCandidatePairs(await segmentTable.readAll(database), () => maskRows, yieldIfDue);
}

async function findEfforts(database, pairs, yieldIfDue) {
  const listDistinctIds = field => [...new Set(pairs.map(pair => pair[field]))];
  const segments = await readLiveSegments(database, listDistinctIds('segmentId'));
  const matchersById = new Map(
    segments.map(({ id, sport, points }) => [id, { sport, ...createSegmentMatcher(points) }]),
  );
  const efforts = [];
  await visitPositionTracks(
    database,
    listDistinctIds('activityId'),
    async ({ activityId, sport, track }) => {
      for (const pair of pairs) {
        const matcher = matchersById.get(pair.segmentId);
        if (pair.activityId !== activityId || matcher?.sport !== sport) continue;
        efforts.push(...matcher.findEfforts(track).map(effort => ({ ...pair, ...effort })));
        await yieldIfDue();
      }
    },
  );
  return efforts;
}

/** Keeps efforts in step with segments and activities, whichever feature writes them. */
export function registerEffortWorkers({ database, activityStore, jobQueue, runExclusive, commit }) {
  const commitChange = statements => commit(statements, { topics: ['segments'] });

  // A search takes no lock while it reads, because the scan checks each pair again.
  const registerSearchWorker = (type, searchPairs) =>
    jobQueue.registerWorker({
      type,
      batchSize: SEARCH_BATCH_SIZE,
      async handleJobs(subjectIds, { yieldIfDue }) {
        const pairs = await searchPairs(database, subjectIds, yieldIfDue);
        if (pairs.length === 0) return;
        await runExclusive(() => commitChange(buildPairEnqueueStatements(pairs)));
      },
    });

  activityStore.addWriteHook(buildActivityHookStatements);
  registerSearchWorker(SEGMENT_SEARCH_JOB, searchForSegments);
  registerSearchWorker(ACTIVITY_SEARCH_JOB, searchForActivities);
  jobQueue.registerWorker({
    type: EFFORT_SCAN_JOB,
    batchSize: SCAN_BATCH_SIZE,
    handleJobs: (subjectIds, { yieldIfDue }) =>
      runExclusive(async () => {
        const pairs = subjectIds.map(parsePair);
        const efforts = await findEfforts(database, pairs, yieldIfDue);
        await commitChange(buildEffortWriteStatements(pairs, efforts));
      }),
  });
}
