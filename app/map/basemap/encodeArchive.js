import { gzipSync } from 'node:zlib';
import { Compression, TileType, zxyToTileId } from 'pmtiles';

// The layout is that of the PMTiles version 3 specification. Its JavaScript library only reads.
const HEADER_LENGTH = 127;
const LEAF_ENTRY_COUNT = 512;

const compressBytes = bytes => gzipSync(bytes, { level: 9 });

function encodeVarint(value) {
  return value < 0x80
    ? [value]
    : [(value % 0x80) | 0x80, ...encodeVarint(Math.floor(value / 0x80))];
}

function encodeDirectory(entries) {
  const values = [
    entries.length,
    ...entries.map((entry, index) => entry.tileId - (entries[index - 1]?.tileId ?? 0)),
    ...entries.map(entry => entry.runLength),
    ...entries.map(entry => entry.length),
    ...entries.map(entry => entry.offset + 1),
  ];
  return compressBytes(Uint8Array.from(values.flatMap(encodeVarint)));
}

/** Concatenates `blocks`, storing equal ones once, and returns a directory entry for each. */
function packBlocks(blocks, runLength) {
  const offsetsByContent = new Map();
  const uniqueBlocks = [];
  let byteCount = 0;
  const entries = blocks.map(({ tileId, bytes }) => {
    const content = bytes.toString('latin1');
    if (!offsetsByContent.has(content)) {
      offsetsByContent.set(content, byteCount);
      uniqueBlocks.push(bytes);
      byteCount += bytes.length;
    }
    return { tileId, runLength, offset: offsetsByContent.get(content), length: bytes.length };
  });
  return { entries, bytes: Buffer.concat(uniqueBlocks), uniqueCount: uniqueBlocks.length };
}

function packLeafDirectories(tileEntries) {
  const leaves = [];
  for (let start = 0; start < tileEntries.length; start += LEAF_ENTRY_COUNT) {
    const entries = tileEntries.slice(start, start + LEAF_ENTRY_COUNT);
    leaves.push({ tileId: entries[0].tileId, bytes: encodeDirectory(entries) });
  }
  // A run length of 0 marks an entry as a leaf directory.
  return packBlocks(leaves, 0);
}

function encodeHeader({ sections, tileCounts, zooms, bounds }) {
  const header = Buffer.alloc(HEADER_LENGTH);
  let position = header.write('PMTiles\x03');
  let sectionOffset = HEADER_LENGTH;
  for (const section of sections) {
    position = header.writeBigUInt64LE(BigInt(sectionOffset), position);
    position = header.writeBigUInt64LE(BigInt(section.length), position);
    sectionOffset += section.length;
  }
  for (const count of tileCounts) position = header.writeBigUInt64LE(BigInt(count), position);
  const isClustered = 1;
  for (const byte of [isClustered, Compression.Gzip, Compression.Gzip, TileType.Mvt, ...zooms]) {
    position = header.writeUInt8(byte, position);
  }
  for (const degrees of bounds) position = header.writeInt32LE(Math.round(degrees * 1e7), position);
  return header;
}

/** Encodes vector `tiles` (`{z, x, y, bytes}`). `bounds` is `[west, south, east, north]`. */
export function encodeArchive({ tiles, bounds, metadata }) {
  const tileBlocks = tiles
    .map(({ z, x, y, bytes }) => ({ z, tileId: zxyToTileId(z, x, y), bytes: compressBytes(bytes) }))
    .sort((left, right) => left.tileId - right.tileId);
  const tileData = packBlocks(tileBlocks, 1);
  const leafData = packLeafDirectories(tileData.entries);
  const sections = [
    encodeDirectory(leafData.entries),
    compressBytes(JSON.stringify(metadata)),
    leafData.bytes,
    tileData.bytes,
  ];
  const header = encodeHeader({
    sections,
    tileCounts: [tiles.length, tiles.length, tileData.uniqueCount],
    zooms: [tileBlocks[0].z, tileBlocks.at(-1).z],
    bounds,
  });
  return Buffer.concat([header, ...sections]);
}
