// An edge is the line between two consecutive positions of a track, indexed by the later one.
import { IMPOSSIBLE_SPEED_MPS } from '../constants/sports.js';
import { BLOCK_POINT_COUNT } from '../track/trackCodec.js';
import { measureDistanceM } from './plane.js';
import { isPossibleMove, MAX_EDGE_LENGTH_M } from './segmentRules.js';

/** Steps through the edges of a PositionTrack on `plane`. It reuses its points `from` and `to`. */
export class EdgeCursor {
  constructor(track, plane) {
    this.track = track;
    this.plane = plane;
    this.maxSpeedMps = IMPOSSIBLE_SPEED_MPS[track.sport];
    this.from = { x: NaN, y: NaN };
    this.to = { x: NaN, y: NaN };
    this.fromS = NaN;
    this.toS = NaN;
    this.fromIndex = -1;
    this.toIndex = -1;
  }

  /** Moves to the edge that ends at `index`. At the track's first position, `fromIndex` is -1. */
  seekEdge(index) {
    const { track } = this;
    let fromIndex = index - 1;
    const isMissing = () =>
      Number.isNaN(track.readColumns(fromIndex).lat[fromIndex % BLOCK_POINT_COUNT]);
    while (fromIndex >= 0 && isMissing()) fromIndex--;
    if (fromIndex < 0) this.toIndex = -1;
    else if (fromIndex !== this.toIndex) {
      this.toIndex = fromIndex - 1;
      this.advanceEdge();
    }
    this.advanceEdge();
  }

  /** Moves to the next edge, which must exist. */
  advanceEdge() {
    const { track, plane, from, to } = this;
    let index = this.toIndex;
    let columns;
    let offset;
    do {
      columns = track.readColumns(++index);
      offset = index % BLOCK_POINT_COUNT;
    } while (Number.isNaN(columns.lat[offset]));
    from.x = to.x;
    from.y = to.y;
    this.fromS = this.toS;
    this.fromIndex = this.toIndex;
    to.x = plane.toX(columns.lon[offset]);
    to.y = plane.toY(columns.lat[offset]);
    this.toS = columns.t[offset];
    this.toIndex = index;
  }

  /** Whether the path along the edge is known, unlike after a pause, a gap or a GPS jump. */
  isJoined() {
    const { breakIndexes } = this.track;
    for (let index = this.toIndex; breakIndexes.size > 0 && index > this.fromIndex; index--) {
      if (breakIndexes.has(index)) return false;
    }
    const lengthM = measureDistanceM(this.from, this.to);
    return (
      lengthM <= MAX_EDGE_LENGTH_M &&
      isPossibleMove(lengthM, this.toS - this.fromS, this.maxSpeedMps)
    );
  }
}
