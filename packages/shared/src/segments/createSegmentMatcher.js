import { createCellMaskFilter } from './cellMask.js';
import { createAttempt } from './createAttempt.js';
import { createGates, listGatePasses } from './gatePasses.js';
import { createPlane } from './plane.js';
import { listCheckpoints } from './segmentGeometry.js';
import { readEdge } from './trackEdges.js';

// Consecutive laps overlap when a loop's end lies a little beyond its start.
const MAX_OVERLAP_FRACTION = 0.25;

/** The best match `{start, end, score}` that begins at the pass `start`, or null. */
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
    const score = attempt.getScore();
    if (attempt.isMatch() && score > (bestMatch?.score ?? 0)) bestMatch = { start, end, score };
  }
  return bestMatch;
}

function selectSeparateMatches(matches) {
  const selectedMatches = [];
  for (const match of matches) {
    const { start, end, score } = selectedMatches.at(-1) ?? {};
    if (end === match.end) {
      if (match.score >= score) selectedMatches.splice(-1, 1, match);
    } else if (
      !end ||
      end.edgeIndex - match.start.edgeIndex <=
        (end.edgeIndex - start.edgeIndex) * MAX_OVERLAP_FRACTION
    ) {
      selectedMatches.push(match);
    }
  }
  return selectedMatches;
}

/** Finds the efforts on the segment through `positions`, which are `[lat, lon]`. */
export function createSegmentMatcher(positions) {
  const plane = createPlane(positions[0]);
  const checkpoints = listCheckpoints(positions.map(position => plane.toPoint(...position)));
  const gates = createGates(checkpoints);
  return {
    canMatch: createCellMaskFilter(checkpoints.map(plane.toPosition)),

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
