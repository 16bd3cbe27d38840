import { measureDistanceM } from './plane.js';
import { MAX_CHECKPOINT_SPACING_M } from './segmentGeometry.js';
import { MATCH_RADIUS_M } from './segmentRules.js';

const CELL_SIZE_M = 10;
// Beyond the reach of the longest segment. A column and a row up to it fit one 32-bit key.
const MAX_CELL_NUMBER = 2 ** 15 - 1;

function listIndexesWithin(checkpoints, center, reachM) {
  const indexes = [];
  for (let index = 0; index < checkpoints.length; index++) {
    const excessM = measureDistanceM(center, checkpoints[index]) - reachM;
    // By the triangle inequality, the checkpoints that are skipped are out of reach too.
    if (excessM > 0) index += Math.floor(excessM / MAX_CHECKPOINT_SPACING_M);
    else indexes.push(index);
  }
  return indexes;
}

/** A spatial index of a segment's checkpoints. A cell is filled when a track first enters it. */
export class CheckpointGrid {
  constructor(checkpoints) {
    this.checkpoints = checkpoints;
    this.cellsByReach = [];
  }

  /** In order, the indexes of the checkpoints that may be within MATCH_RADIUS_M of an edge. */
  listIndexesNear(from, to) {
    const column = Math.floor((from.x + to.x) / (2 * CELL_SIZE_M));
    const row = Math.floor((from.y + to.y) / (2 * CELL_SIZE_M));
    if (Math.abs(column) > MAX_CELL_NUMBER || Math.abs(row) > MAX_CELL_NUMBER) return [];
    // From the centre of the midpoint's cell to either end of the edge.
    const reachCellCount = Math.ceil(measureDistanceM(from, to) / (2 * CELL_SIZE_M) + Math.SQRT1_2);
    const cells = (this.cellsByReach[reachCellCount] ??= new Map());
    const key = (column << 16) | (row & 0xffff);
    let indexes = cells.get(key);
    if (!indexes) {
      const center = { x: (column + 0.5) * CELL_SIZE_M, y: (row + 0.5) * CELL_SIZE_M };
      const reachM = MATCH_RADIUS_M + reachCellCount * CELL_SIZE_M;
      indexes = listIndexesWithin(this.checkpoints, center, reachM);
      cells.set(key, indexes);
    }
    return indexes;
  }
}
