import { buildBreakFlags, listFlaggedIndexes } from '../track/pauses.js';
import { BLOCK_POINT_COUNT, CHUNK_POINT_COUNT, encodeChunks } from '../track/trackCodec.js';
import {
  buildSeekIndexes,
  createBlockColumns,
  decodeBlock,
  isBlockInBox,
  isRectangleInBox,
  parseSeekIndexes,
} from './seekIndex.js';

/** The times and positions of a stored track. Each block of points is decoded when it is first read. */
export class PositionTrack {
  /** Tracks that are read one after another can share the array `columnPool` to reuse its buffers. */
  constructor({ sport, pointCount, breakIndexes, chunks, seekIndexes }, columnPool = []) {
    this.sport = sport;
    this.pointCount = pointCount;
    this.breakIndexes = new Set(breakIndexes);
    this.chunks = chunks;
    this.entries = parseSeekIndexes(seekIndexes);
    this.blockColumns = Array(this.entries.length).fill(null);
    this.columnPool = columnPool;
    this.decodedCount = 0;
  }

  /** The columns `{t, lat, lon}` of the block that holds the point at `index`. */
  readColumns(index) {
    const blockIndex = Math.floor(index / BLOCK_POINT_COUNT);
    return (this.blockColumns[blockIndex] ??= this.decodeColumns(blockIndex));
  }

  decodeColumns(blockIndex) {
    const columns = (this.columnPool[this.decodedCount++] ??= createBlockColumns());
    const startIndex = blockIndex * BLOCK_POINT_COUNT;
    const chunk = this.chunks[Math.floor(startIndex / CHUNK_POINT_COUNT)];
    decodeBlock(chunk, this.entries[blockIndex], this.pointCount - startIndex, columns);
    return columns;
  }

  /** In order, the indexes of the blocks that may reach `box`, `{lat, lon, latRadius, lonRadius}`. */
  listBlockIndexesIn(box) {
    const blockIndexes = [];
    for (let blockIndex = 0; blockIndex < this.entries.length; blockIndex++) {
      if (isBlockInBox(this.entries[blockIndex], box)) blockIndexes.push(blockIndex);
    }
    return blockIndexes;
  }

  /** In order, the indexes of the edges of `blockIndexes` that may reach `box`. */
  listEdgeIndexesIn(box, blockIndexes) {
    const indexes = [];
    for (const blockIndex of blockIndexes) {
      const startIndex = blockIndex * BLOCK_POINT_COUNT;
      const { lat, lon } = this.readColumns(startIndex);
      for (let from = -1, to = 0; to < lat.length; to++) {
        if (lat[to] !== lat[to]) continue;
        if (from < 0 || isRectangleInBox(box, lat[from], lon[from], lat[to], lon[to])) {
          indexes.push(startIndex + to);
        }
        from = to;
      }
    }
    return indexes;
  }
}

/** The PositionTrack of an activity's derived series. */
export function toPositionTrack({ sport, measurement }, { t, lat, lon }) {
  const encodedChunks = encodeChunks({ t, lat, lon });
  const chunks = encodedChunks.map(({ text }) => text);
  return new PositionTrack({
    sport,
    pointCount: t.length,
    breakIndexes: listFlaggedIndexes(buildBreakFlags(t, measurement)),
    chunks,
    seekIndexes: buildSeekIndexes({ t, lat, lon }, encodedChunks),
  });
}
