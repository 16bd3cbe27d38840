import { METRES_PER_DEGREE } from '@lapwing/shared/calc/geo.js';
import { createSegmentMatcher } from '@lapwing/shared/segments/createSegmentMatcher.js';
import { MATCH_RADIUS_M } from '@lapwing/shared/segments/segmentRules.js';
import {
  ACTIVITY_SEARCH_JOB,
  buildActivitySearchStatements,
  buildEffortDeleteStatements,
  buildEffortWriteStatements,
  buildPairEnqueueStatements,
  EFFORT_SCAN_JOB,
  parsePair,
  readCellMasks,
  readCellMasksInBand,
  readMatchedPairs,
  readPositionTrack,
  SEGMENT_SEARCH_JOB,
} from '../../repositories/segments/scans.js';
import { segmentTable } from '../../repositories/segments/segmentTable.js';

const SEARCH_BATCH_SIZE = 200;
const SCAN_BATCH_SIZE = 50;
const MATCH_RADIUS_DEGREES = MATCH_RADIUS_M / METRES_PER_DEGREE;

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

/** `{segmentId, sport, canMatch, findEfforts}` for each of `segments` that is not deleted. */
async function createMatchers(segments, yieldIfDue) {
  const matchers = [];
  for (const { id, sport, points, deleted } of segments) {
    if (!deleted) matchers.push({ segmentId: id, sport, ...createSegmentMatcher(points) });
    await yieldIfDue();
  }
  return matchers;
}

/** The pairs of one activity are adjacent, so that a scan decodes its track once for all of them. */
async function listCandidatePairs(segments, maskRows, yieldIfDue) {
  const matchers = await createMatchers(segments, yieldIfDue);
  const pairs = [];
  for (const { activityId, sport, cellMask } of maskRows) {
    for (const matcher of matchers) {
      if (matcher.sport !== sport || !matcher.canMatch(cellMask)) continue;
      pairs.push({ activityId, segmentId: matcher.segmentId });
    }
    await yieldIfDue();
  }
  return pairs;
}

async function readMasksNearStarts(database, segments) {
  const sports = [...new Set(segments.map(({ sport }) => sport))];
  const results = sports.map(sport => {
    const startLats = segments.flatMap(segment =>
      segment.sport === sport ? segment.points[0][0] : [],
    );
    return readCellMasksInBand(database, {
      sport,
      minLat: Math.min(...startLats) - MATCH_RADIUS_DEGREES,
      maxLat: Math.max(...startLats) + MATCH_RADIUS_DEGREES,
    });
  });
  return (await Promise.all(results)).flat();
}

async function planSegmentSearch({ database }, segmentIds, yieldIfDue) {
  const storedSegments = await segmentTable.readByIds(database, segmentIds);
  const segments = storedSegments.filter(({ deleted }) => !deleted);
  const maskRows = await readMasksNearStarts(database, segments);
  return buildPairEnqueueStatements([
    // A version from another device can have a different line, which earlier efforts may not match.
    ...(await readMatchedPairs(database, segmentIds)),
    ...(await listCandidatePairs(segments, maskRows, yieldIfDue)),
  ]);
}

async function planActivitySearch({ database }, activityIds, yieldIfDue) {
  const segments = await segmentTable.readAll(database);
  const maskRows = await readCellMasks(database, activityIds);
  return buildPairEnqueueStatements(await listCandidatePairs(segments, maskRows, yieldIfDue));
}

async function planEffortScan({ database, activityStore }, subjectIds, yieldIfDue) {
  const pairs = subjectIds.map(parsePair);
  const listIds = field => [...new Set(pairs.map(pair => pair[field]))];
  const segments = await segmentTable.readByIds(database, listIds('segmentId'));
  const matchers = await createMatchers(segments, yieldIfDue);
  const efforts = [];
  for (const record of await activityStore.readRecords(listIds('activityId'))) {
    if (!record.measurement.route) continue;
    const track = await readPositionTrack(database, record);
    for (const pair of pairs.filter(({ activityId }) => activityId === record.id)) {
      const matcher = matchers.find(({ segmentId }) => segmentId === pair.segmentId);
      if (matcher?.sport !== record.sport) continue;
      efforts.push(...matcher.findEfforts(track).map(effort => ({ ...pair, ...effort })));
      await yieldIfDue();
    }
  }
  return buildEffortWriteStatements(pairs, efforts);
}

/** Keeps efforts in step with segments and activities, whichever feature writes them. */
export function registerEffortWorkers(context) {
  const { activityStore, jobQueue, runExclusive, commit } = context;
  const registerWorker = (type, batchSize, planStatements) =>
    jobQueue.registerWorker({
      type,
      batchSize,
      handleJobs: (subjectIds, { yieldIfDue }) =>
        runExclusive(async () => {
          const statements = await planStatements(context, subjectIds, yieldIfDue);
          if (statements.length > 0) await commit(statements, { topics: ['segments'] });
        }),
    });

  activityStore.addWriteHook(buildActivityHookStatements);
  registerWorker(SEGMENT_SEARCH_JOB, SEARCH_BATCH_SIZE, planSegmentSearch);
  registerWorker(ACTIVITY_SEARCH_JOB, SEARCH_BATCH_SIZE, planActivitySearch);
  registerWorker(EFFORT_SCAN_JOB, SCAN_BATCH_SIZE, planEffortScan);
}
