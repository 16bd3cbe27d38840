import { Attempt } from './Attempt.js';
import { CheckpointGrid } from './CheckpointGrid.js';
import { EdgeCursor } from './EdgeCursor.js';
import { createGates, listGatePasses } from './gatePasses.js';
import { projectSegment } from './segmentGeometry.js';

// Consecutive laps overlap when a loop's end lies a little beyond its start.
const MAX_OVERLAP_FRACTION = 0.25;

// Of two matches that share a pass, the longer is preferred only if this share of its extra distance
// follows parts of the segment that the shorter one misses, as on a hairpin beside the finish.
const MIN_EXTENSION_COVERAGE = 0.25;

const isBetterExtension = (longer, shorter) =>
  longer.coveredM - shorter.coveredM >
  Math.abs(longer.trackLengthM - shorter.trackLengthM) * MIN_EXTENSION_COVERAGE;

/** The best match `{start, end, coveredM, trackLengthM}` that begins at the pass `start`, or null. */
function findBestMatch(cursor, grid, start, endPasses) {
  const attempt = new Attempt(grid, start.point);
  let bestMatch = null;
  cursor.seekEdge(start.edgeIndex);
  for (const end of endPasses) {
    if (end.edgeIndex < start.edgeIndex || end.timeS < start.timeS + 1) continue;
    while (cursor.toIndex < end.edgeIndex) {
      attempt.addPoint(cursor.to, cursor.isJoined());
      if (attempt.isAbandoned()) return bestMatch;
      if (bestMatch && !isBetterExtension(attempt.getBestCase(), bestMatch)) return bestMatch;
      cursor.advanceEdge();
      // A clock that was set back would shorten the effort.
      if (cursor.toS < cursor.fromS) return bestMatch;
    }
    attempt.moveTo(end.point, cursor.isJoined());
    const { coveredM, trackLengthM } = attempt.getProgress();
    const match = { start, end, coveredM, trackLengthM };
    if (attempt.isMatch() && (!bestMatch || isBetterExtension(match, bestMatch))) bestMatch = match;
  }
  return bestMatch;
}

const isOverlapping = ({ start, end }, laterMatch) =>
  end.edgeIndex - laterMatch.start.edgeIndex >
  (end.edgeIndex - start.edgeIndex) * MAX_OVERLAP_FRACTION;

function selectSeparateMatches(matches) {
  const selectedMatches = [];
  for (const match of matches) {
    const previous = selectedMatches.at(-1);
    if (previous?.end === match.end) {
      if (!isBetterExtension(previous, match)) selectedMatches.splice(-1, 1, match);
    } else if (!previous || !isOverlapping(previous, match)) selectedMatches.push(match);
  }
  return selectedMatches;
}

/** Finds the efforts on the segment through `positions`, which are `[lat, lon]`. */
export function createSegmentMatcher(positions) {
  const { plane, checkpoints } = projectSegment(positions);
  const grid = new CheckpointGrid(checkpoints);
  const [startGate, endGate] = createGates(plane, checkpoints);
  return {
    /** `[{startS, elapsedS, distanceM}]` in whole seconds and metres, for a PositionTrack. */
    findEfforts(track) {
      const startBlockIndexes = track.listBlockIndexesIn(startGate.box);
      const endBlockIndexes = track.listBlockIndexesIn(endGate.box);
      // A track in the opposite direction is ruled out before any block is decoded.
      if ((startBlockIndexes.at(0) ?? Infinity) > (endBlockIndexes.at(-1) ?? -1)) return [];
      const cursor = new EdgeCursor(track, plane);
      const startPasses = listGatePasses(cursor, startGate, startBlockIndexes);
      const endPasses = listGatePasses(cursor, endGate, endBlockIndexes);
      const matches = startPasses.flatMap(
        start => findBestMatch(cursor, grid, start, endPasses) ?? [],
      );
      return selectSeparateMatches(matches).map(({ start, end, trackLengthM }) => ({
        startS: Math.round(start.timeS),
        elapsedS: Math.round(end.timeS - start.timeS),
        distanceM: Math.round(trackLengthM),
      }));
    },
  };
}
