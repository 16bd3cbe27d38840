import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { Compression, PMTiles, TileType } from 'pmtiles';
import { z } from 'zod';

const SPECIFICATION_VERSION = 3;
const SUPPORTED_COMPRESSIONS = [Compression.None, Compression.Gzip];
const MAX_SECTION_BYTES = 64 * 1024;

// The map page styles the layers of a Protomaps basemap.
const metadataSchema = z.object({
  vector_layers: z
    .array(z.object({ id: z.string() }))
    .refine(layers => layers.some(layer => layer.id === 'roads')),
});

function openArchive(fileSystem, path) {
  return new PMTiles({
    getKey: () => path,
    async getBytes(offset, length) {
      const bytes = await fileSystem.readChunk(path, offset, Math.min(length, MAX_SECTION_BYTES));
      return { data: new Uint8Array(bytes).buffer };
    },
  });
}

/** Resolves the size, zoom and bounds of the file at `path`, or throws why it cannot be drawn. */
export async function inspectStreetMap(fileSystem, path) {
  const createError = (code, description, cause) =>
    cause instanceof LapwingError
      ? cause
      : new LapwingError(code, `path "${path}" ${description}`, { cause });

  const sizeBytes = await fileSystem.getFileSize(path);
  const archive = openArchive(fileSystem, path);
  const header = await archive.getHeader().catch(cause => {
    throw createError('street_map_invalid', 'has no PMTiles header', cause);
  });
  if (header.tileDataOffset + header.tileDataLength > sizeBytes) {
    throw createError('street_map_truncated', `ends inside its tiles, at ${sizeBytes} bytes`);
  }
  const metadata = await archive.getMetadata().catch(cause => {
    throw createError('street_map_unsupported', 'has unreadable metadata', cause);
  });
  const isSupported =
    header.specVersion === SPECIFICATION_VERSION &&
    header.tileType === TileType.Mvt &&
    SUPPORTED_COMPRESSIONS.includes(header.tileCompression) &&
    metadataSchema.safeParse(metadata).success;
  if (!isSupported) throw createError('street_map_unsupported', 'is not a Protomaps basemap');

  const { maxZoom, minLat: south, minLon: west, maxLat: north, maxLon: east } = header;
  return { sizeBytes, maxZoom, south, west, north, east };
}
