import { createAttempt } from './createAttempt.js';
import { createGates, listGatePasses } from './gatePasses.js';
import { projectSegment } from './segmentGeometry.js';
import { readEdge } from './trackEdges.js';

// Consecutive laps overlap when a loop's end lies a little beyond its start.
const MAX_OVERLAP_FRACTION = 0.25;

// Of two matches that share a pass, the longer is preferred only if this share of its extra distance
// follows parts of the segment that the shorter one misses, as on a hairpin beside the finish.
const MIN_EXTENSION_COVERAGE = 0.25;

const isBetterExtension = (longer, shorter) =>
  longer.coveredM - shorter.coveredM >
  Math.abs(longer.trackLengthM - shorter.trackLengthM) * MIN_EXTENSION_COVERAGE;

/** The best match `{start, end, coveredM, trackLengthM}` that begins at the pass `start`, or null. */
function findBestMatch({ track, plane, checkpoints }, start, endPasses) {
  const attempt = createAttempt(checkpoints, start.point);
  let edgeIndex = start.edgeIndex;
  let bestMatch = null;
  for (const end of endPasses) {
    if (end.edgeIndex < start.edgeIndex || end.timeS < start.timeS + 1) continue;
    for (; edgeIndex < end.edgeIndex; edgeIndex++) {
      attempt.addEdge(readEdge(track, plane, edgeIndex));
      // A clock that was set back would shorten the effort.
      if (attempt.isAbandoned() || track.t[edgeIndex + 1] < track.t[edgeIndex]) return bestMatch;
    }
    attempt.addEdge(readEdge(track, plane, edgeIndex), end.point);
    const match = { start, end, ...attempt.getProgress() };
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
  const gates = createGates(checkpoints);
  return {
    /** `[{startS, elapsedS}]` in whole seconds, for a `track` from buildPositionTrack. */
    findEfforts(track) {
      const [startPasses, endPasses] = gates.map(gate => listGatePasses(track, plane, gate));
      const matches = startPasses.flatMap(
        start => findBestMatch({ track, plane, checkpoints }, start, endPasses) ?? [],
      );
      return selectSeparateMatches(matches).map(({ start, end }) => ({
        startS: Math.round(start.timeS),
        elapsedS: Math.round(end.timeS - start.timeS),
      }));
    },
  };
}
