// A `file` here is `{name, sizeBytes, readChunk(offset, length)}`.
import { assertValidGzip } from '@lapwing/shared/formats/gzipReader.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { Compression, PMTiles, TileType } from 'pmtiles';
import { z } from 'zod';

export const STREET_MAP_SIGNATURE = 'PMTiles';
const SPECIFICATION_VERSION = 3;
const SUPPORTED_COMPRESSIONS = [Compression.None, Compression.Gzip];
export const MAX_RANGE_BYTES = 8 * 1024 * 1024;

// The map page styles the layers of a Protomaps basemap.
const metadataSchema = z.object({
  vector_layers: z
    .array(z.object({ id: z.string() }))
    .refine(layers => layers.some(layer => layer.id === 'roads')),
});

const createError = (code, { name }, description, cause) =>
  cause instanceof LapwingError
    ? cause
    : new LapwingError(code, `file "${name}" ${description}`, { cause });

const readRange = (file, offset, length) =>
  file.readChunk(offset, Math.min(length, MAX_RANGE_BYTES));

export const isStreetMap = head => String.fromCharCode(...head).startsWith(STREET_MAP_SIGNATURE);

function openArchive(file) {
  const getBytes = async (offset, length) => ({
    data: new Uint8Array(await readRange(file, offset, length)).buffer,
  });
  return new PMTiles({ getKey: () => file.name, getBytes });
}

/** Resolves the size, zoom and bounds of `file`, or throws why it cannot be drawn. */
export async function inspectStreetMap(file) {
  const { sizeBytes } = file;
  if (!isStreetMap(await file.readChunk(0, STREET_MAP_SIGNATURE.length)))
    throw createError('street_map_invalid', file, 'has no PMTiles signature');
  const archive = openArchive(file);
  const header = await archive.getHeader().catch(cause => {
    throw createError('street_map_corrupt', file, 'has an unreadable header', cause);
  });
  if (header.tileDataOffset + header.tileDataLength > sizeBytes) {
    throw createError('street_map_truncated', file, `ends inside its tiles, at ${sizeBytes} bytes`);
  }
  const metadata = await archive.getMetadata().catch(cause => {
    throw createError('street_map_corrupt', file, 'has unreadable metadata', cause);
  });
  const isSupported =
    header.specVersion === SPECIFICATION_VERSION &&
    header.tileType === TileType.Mvt &&
    SUPPORTED_COMPRESSIONS.includes(header.tileCompression) &&
    metadataSchema.safeParse(metadata).success;
  if (!isSupported) throw createError('street_map_unsupported', file, 'is not a Protomaps basemap');

  const { maxZoom, minLat: south, minLon: west, maxLat: north, maxLon: east } = header;
  return { sizeBytes, maxZoom, south, west, north, east };
}

/**
 * Reads every directory of an inspected `file`, and verifies the checksums of about `maxByteCount`
 * bytes of tiles, spread over the file. Awaits `onProgress(fraction)` after each of them.
 */
export async function verifyTiles(file, { maxByteCount, onProgress }) {
  const archive = openArchive(file);
  const header = await archive.getHeader();
  const { tileDataOffset, tileDataLength, tileCompression, leafDirectoryOffset } = header;
  const stride = Math.max(1, tileDataLength / maxByteCount);
  const verifiedOffsets = new Set();
  let nextOffset = 0;

  async function verifyTile({ offset, length }) {
    if (offset + length > tileDataLength) throw new Error(`offset ${offset} is outside the tiles`);
    const bytes = await readRange(file, tileDataOffset + offset, length);
    if (tileCompression === Compression.Gzip) assertValidGzip(bytes);
    verifiedOffsets.add(offset);
    if (stride > 1) nextOffset = offset + length * stride;
    await onProgress(offset / tileDataLength);
  }

  async function verifyDirectory(offset, length) {
    for (const entry of await archive.cache.getDirectory(archive.source, offset, length, header)) {
      if (entry.runLength > 0) {
        if (entry.offset >= nextOffset && !verifiedOffsets.has(entry.offset))
          await verifyTile(entry);
      } else if (leafDirectoryOffset + entry.offset > offset) {
        await verifyDirectory(leafDirectoryOffset + entry.offset, entry.length);
      } else {
        throw new Error(`the directory at offset ${offset} refers to an earlier one`);
      }
    }
  }

  await verifyDirectory(header.rootDirectoryOffset, header.rootDirectoryLength).catch(cause => {
    throw createError('street_map_corrupt', file, 'has an unreadable directory or tile', cause);
  });
}
