import { isRanked, isRankedEffort } from '@lapwing/shared/activity/ranking.js';
import { compareTexts, groupBy, listIds } from '@lapwing/shared/collections.js';
import { isVirtualSport } from '@lapwing/shared/constants/sports.js';
import { createCellMaskFilter } from '@lapwing/shared/segments/cellMask.js';
import { createSegmentMatcher } from '@lapwing/shared/segments/createSegmentMatcher.js';
import { toPositionTrack } from '@lapwing/shared/segments/PositionTrack.js';
import {
  readCandidates,
  readCellMasks,
  readCellMasksAtGates,
  visitStoredPositions,
} from '../../repositories/segments/candidateTracks.js';
import {
  ACTIVITY_SEARCH_JOB,
  buildEffortInsertStatements,
  buildPairEnqueueStatements,
  buildVirtualEffortDeleteStatements,
  EFFORT_SCAN_JOB,
  parsePair,
  SEGMENT_SEARCH_JOB,
} from '../../repositories/segments/scans.js';
import { isMigratedSegment, segmentTable } from '../../repositories/segments/segmentTable.js';

const SEARCH_BATCH_SIZE = 200;
const SCAN_BATCH_SIZE = 300;

/** Pairs each segment with those of `getMaskRows({sport, gateCells})` that may follow it. */
async function listCandidatePairs(segments, getMaskRows, yieldIfDue) {
  const pairs = [];
  for (const { id: segmentId, sport, points } of segments) {
    const { canMatch, gateCells } = createCellMaskFilter(points);
    for (const row of await getMaskRows({ sport, gateCells })) {
      if (row.sport !== sport || !canMatch(row.cellMask)) continue;
      pairs.push({ activityId: row.activityId, segmentId });
    }
    await yieldIfDue();
  }
  return pairs;
}

async function searchForSegments(database, segmentIds, yieldIfDue) {
  const segments = await segmentTable.readByIds(database, segmentIds);
  const getMaskRows = criteria => readCellMasksAtGates(database, criteria);
  return listCandidatePairs(segments, getMaskRows, yieldIfDue);
}

async function searchForActivities(database, activityIds, yieldIfDue) {
  const maskRows = await readCellMasks(database, activityIds);
  return listCandidatePairs(await segmentTable.readAll(database), () => maskRows, yieldIfDue);
}

async function findEfforts({ database, activityReader }, pairs, yieldIfDue) {
  const segments = await segmentTable.readByIds(database, [
    ...new Set(pairs.map(pair => pair.segmentId)),
  ]);
  const matchersById = new Map(
    segments.map(({ id, sport, isVirtual, points }) => [
      id,
      { sport, isVirtual, ...createSegmentMatcher(points) },
    ]),
  );
  const pairsByActivityId = groupBy(pairs, pair => pair.activityId);
  const activityIds = [...pairsByActivityId.keys()];
  const candidates = (await readCandidates(database, activityIds)).filter(isRanked);
  const candidatesById = new Map(candidates.map(candidate => [candidate.activityId, candidate]));
  const efforts = [];
  async function scanTrack(activityId, track) {
    const activity = candidatesById.get(activityId);
    for (const { segmentId } of pairsByActivityId.get(activityId)) {
      const matcher = matchersById.get(segmentId);
      if (matcher?.sport !== track.sport || matcher.isVirtual === !isVirtualSport(activity))
        continue;
      for (const effort of matcher.findEfforts(track)) {
        if (isRankedEffort(activity, effort)) efforts.push({ activityId, segmentId, ...effort });
      }
      await yieldIfDue();
    }
  }
  const derivedIds = await visitStoredPositions(database, candidates, scanTrack);
  await activityReader.visitTracks(
    derivedIds,
    ({ id, recipe }, { measurement, track }) =>
      track.series.lat &&
      scanTrack(id, toPositionTrack({ ...recipe.kind, measurement }, track.series)),
  );
  return { efforts, segments };
}

/** Keeps efforts in step with segments and activities, whichever feature writes them. */
export function registerEffortWorkers({ database, jobQueue, recordStore, activityReader }) {
  /** Stores the efforts of one batch of `pairs`, and queues the rest. */
  const scanPairs = (pairs, yieldIfDue) =>
    recordStore.runTransaction(async ({ statements, topics }) => {
      const { efforts, segments } = await findEfforts(
        { database, activityReader },
        pairs.slice(0, SCAN_BATCH_SIZE),
        yieldIfDue,
      );
      statements.push(
        ...buildEffortInsertStatements(efforts),
        ...buildVirtualEffortDeleteStatements(listIds(segments.filter(isMigratedSegment))),
        ...buildPairEnqueueStatements(pairs.slice(SCAN_BATCH_SIZE)),
      );
      topics.add('segments');
    });

  // A search takes no lock while it reads, because the scan checks each pair again.
  const registerSearchWorker = (type, searchPairs) =>
    jobQueue.registerWorker({
      type,
      batchSize: SEARCH_BATCH_SIZE,
      async handleJobs(subjectIds, { yieldIfDue }) {
        const pairs = await searchPairs(database, subjectIds, yieldIfDue);
        // With the pairs of one activity together, its track is read once for all of them.
        pairs.sort((a, b) => compareTexts(a.activityId, b.activityId));
        if (pairs.length > 0) await scanPairs(pairs, yieldIfDue);
      },
    });

  registerSearchWorker(SEGMENT_SEARCH_JOB, searchForSegments);
  registerSearchWorker(ACTIVITY_SEARCH_JOB, searchForActivities);
  jobQueue.registerWorker({
    type: EFFORT_SCAN_JOB,
    batchSize: SCAN_BATCH_SIZE,
    handleJobs: (subjectIds, { yieldIfDue }) => scanPairs(subjectIds.map(parsePair), yieldIfDue),
  });
}
