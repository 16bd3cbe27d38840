import { toDegreeRadii, wrapLongitude } from '../calc/geo.js';
import { buildBreakFlags, listFlaggedIndexes } from '../track/pauses.js';
import { BLOCK_POINT_COUNT, encodeChunks } from '../track/trackCodec.js';
import { buildSeekIndexes, createBlockColumns, decodeBlock, listBlocks } from './seekIndex.js';

/** Tests the rectangle between two corners. One that may cross the antimeridian always passes. */
function isRectangleInBox({ lat, lon, latRadius, lonRadius }, lat1, lon1, lat2, lon2) {
  if (Math.abs(lat1 + lat2 - 2 * lat) > Math.abs(lat2 - lat1) + 2 * latRadius) return false;
  const lonSpan = Math.abs(lon2 - lon1);
  return (
    lonSpan > 180 || Math.abs(wrapLongitude((lon1 + lon2) / 2 - lon)) <= lonSpan / 2 + lonRadius
  );
}

/** The times and positions of a stored track. Each block of points is decoded when it is first read. */
export class PositionTrack {
  /** Tracks that are read one after another can share the array `columnPool` to reuse its buffers. */
  constructor({ sport, pointCount, breakIndexes, chunks, seekIndexes }, columnPool = []) {
    this.sport = sport;
    this.pointCount = pointCount;
    this.breakIndexes = new Set(breakIndexes);
    this.blocks = listBlocks(chunks, seekIndexes);
    this.blockColumns = this.blocks.map(() => null);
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
    decodeBlock(this.blocks[blockIndex], this.pointCount - blockIndex * BLOCK_POINT_COUNT, columns);
    return columns;
  }

  /** In order, the indexes of the edges that may come within `radiusM` of a position. */
  listEdgeIndexesNear([centerLat, centerLon], radiusM) {
    const { latRadius, lonRadius } = toDegreeRadii(radiusM, centerLat);
    const area = { lat: centerLat, lon: centerLon, latRadius, lonRadius };
    const indexes = [];
    for (let blockIndex = 0; blockIndex < this.blocks.length; blockIndex++) {
      const { minLat, minLon, maxLat, maxLon } = this.blocks[blockIndex];
      if (!isRectangleInBox(area, minLat, minLon, maxLat, maxLon)) continue;
      const startIndex = blockIndex * BLOCK_POINT_COUNT;
      const { lat, lon } = this.readColumns(startIndex);
      for (let from = -1, to = 0; to < lat.length; to++) {
        if (lat[to] !== lat[to]) continue;
        if (from < 0 || isRectangleInBox(area, lat[from], lon[from], lat[to], lon[to])) {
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
