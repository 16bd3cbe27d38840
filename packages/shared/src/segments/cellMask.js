// A cell mask records which cells of a 0.001° grid a track crosses. The grid wraps every 64 cells on
// both axes, so the mask has a constant size and, like a Bloom filter, false positives only. It is
// text, six bits a character, because the phone's SQLite library binds no BLOBs.
import { computeDistanceM, toDegreeRadii, wrapLongitude } from '../calc/geo.js';
import { projectSegment } from './segmentGeometry.js';
import {
  getMaxMissCount,
  MATCH_RADIUS_M,
  MAX_EDGE_LENGTH_M,
  SEARCH_MARGIN_FACTOR,
} from './segmentRules.js';

const CELLS_PER_DEGREE = 1000;
const GRID_SIZE = 64;
const BITS_PER_CHARACTER = 6;
const EMPTY_CHARACTER_CODE = 1 << BITS_PER_CHARACTER;
const MASK_LENGTH = Math.ceil((GRID_SIZE * GRID_SIZE) / BITS_PER_CHARACTER);

const toCell = degrees => Math.floor(degrees * CELLS_PER_DEGREE);

/** Calls `visitBit(characterIndex, bit)` for each cell of the rectangle between two corners. */
function visitCells(lat1, lon1, lat2, lon2, visitBit) {
  const firstColumn = toCell(Math.min(lon1, lon2));
  const lastColumn = Math.min(toCell(Math.max(lon1, lon2)), firstColumn + GRID_SIZE);
  for (let row = toCell(Math.min(lat1, lat2)); row <= toCell(Math.max(lat1, lat2)); row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      const bitIndex = (row & (GRID_SIZE - 1)) * GRID_SIZE + (column & (GRID_SIZE - 1));
      visitBit(Math.floor(bitIndex / BITS_PER_CHARACTER), 1 << (bitIndex % BITS_PER_CHARACTER));
    }
  }
}

/** The cell mask of normalized series, or null without positions. */
export function buildCellMask({ lat: lats, lon: lons }) {
  if (!lats) return null;
  const characterCodes = new Uint8Array(MASK_LENGTH).fill(EMPTY_CHARACTER_CODE);
  const setBit = (characterIndex, bit) => (characterCodes[characterIndex] |= bit);
  let previousIndex = 0;
  let previousRow = NaN;
  let previousColumn = NaN;
  for (let index = 0, { length } = lats; index < length; index++) {
    const lat = lats[index];
    const lon = lons[index];
    if (lat !== lat) continue;
    const row = Math.floor(lat * CELLS_PER_DEGREE);
    const column = Math.floor(lon * CELLS_PER_DEGREE);
    if (row !== previousRow || column !== previousColumn) {
      const edgeLengthM = computeDistanceM(lats[previousIndex], lons[previousIndex], lat, lon);
      const fromIndex =
        edgeLengthM <= MAX_EDGE_LENGTH_M * SEARCH_MARGIN_FACTOR ? previousIndex : index;
      visitCells(lats[fromIndex], lon + wrapLongitude(lons[fromIndex] - lon), lat, lon, setBit);
      previousRow = row;
      previousColumn = column;
    }
    previousIndex = index;
  }
  return String.fromCharCode.apply(null, characterCodes);
}

/** The cells around a position as `[{characterIndex, bits}]`. */
function listNearbyCells([lat, lon]) {
  const { latRadius, lonRadius } = toDegreeRadii(MATCH_RADIUS_M * SEARCH_MARGIN_FACTOR, lat);
  const cells = [];
  function addBit(characterIndex, bit) {
    if (cells.at(-1)?.characterIndex === characterIndex) cells.at(-1).bits |= bit;
    else cells.push({ characterIndex, bits: bit });
  }
  visitCells(lat - latRadius, lon - lonRadius, lat + latRadius, lon + lonRadius, addBit);
  return cells;
}

/**
 * For the segment through `positions`. `canMatch(cellMask)` is false only for a track that has no
 * effort on it. It requires a bit of each of `gateCells`, the cells around the start and the end.
 */
export function createCellMaskFilter(positions) {
  const { plane, checkpoints } = projectSegment(positions);
  const cellLists = checkpoints.map(point => listNearbyCells(plane.toPosition(point)));
  const gateCells = [cellLists[0], cellLists.at(-1)];
  const maxMissCount = getMaxMissCount(checkpoints.length);

  function canMatch(cellMask) {
    const hasBit = ({ characterIndex, bits }) => cellMask.charCodeAt(characterIndex) & bits;
    let missCount = 0;
    return (
      gateCells.every(cells => cells.some(hasBit)) &&
      cellLists.every(cells => cells.some(hasBit) || ++missCount <= maxMissCount)
    );
  }

  return { canMatch, gateCells };
}
