import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { readJson } from '@lapwing/shared/archives/entryJson.js';
import { parseLenientJson } from '@lapwing/shared/archives/JsonSliceParser.js';
import {
  isZip,
  visitZipEntries,
  ZIP_SIGNATURE_BYTE_COUNT,
} from '@lapwing/shared/archives/zipReader.js';
import {
  getPartName,
  isManifestName,
  MANIFEST_NAME,
  parseManifest,
  partSchema,
} from '@lapwing/shared/export/backupFormat.js';
import { joinBytes } from '@lapwing/shared/formats/concatBytes.js';
import { assertExpansion, assertFileSize } from '@lapwing/shared/formats/fileLimits.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { range } from 'es-toolkit/math';
import { omit, pickBy } from 'es-toolkit/object';
import { z } from 'zod';
import { openFile } from '../import/openFile.js';
import { convertRelease1Records } from '../records/upgradeLibrary.js';

const MAX_PART_MEGABYTES = 128;

const hasAllParts = (entriesByName, { partCount }) =>
  partCount <= entriesByName.size &&
  range(partCount).every(partIndex => entriesByName.has(getPartName(partIndex)));

// Lapwing wrote the part, so it needs none of readJson's tolerance, which is slow without a JIT.
async function parsePart(entry) {
  assertFileSize(entry.byteCount, MAX_PART_MEGABYTES);
  const chunks = [];
  await entry.streamChunks(bytes => void chunks.push(bytes));
  const value = parseLenientJson(utf8toStringLoose(joinBytes(chunks)));
  return parseInput(partSchema, value, 'damaged_backup');
}

/** Presents a backup of release 1 in the current format. Its equipment precedes its activities. */
function convertFormat1({ manifest, readPart }) {
  const { activities: activityCount, ...tableCounts } = omit(manifest.recordCounts, [
    'attention_dismissals',
  ]);
  const recordCounts = pickBy({ ...tableCounts, sources: activityCount }, count => count > 0);
  const itemsById = new Map();
  function convertTable([tableName, records]) {
    if (tableName === 'equipment') for (const item of records) itemsById.set(item.id, item);
    const converted = convertRelease1Records(tableName, records, [...itemsById.values()]);
    return [converted.table.tableName, converted.records];
  }
  return {
    manifest: { ...manifest, activityCount, recordCounts },
    async readPart(partIndex) {
      const { records, tracks } = await readPart(partIndex);
      try {
        return { records: Object.fromEntries(Object.entries(records).map(convertTable)), tracks };
      } catch (cause) {
        const message = `partIndex ${partIndex} does not hold records of format 1: ${cause.message}`;
        throw new LapwingError('damaged_backup', message, { cause });
      }
    },
  };
}

/** Resolves the `manifest` of the backup at `path`, and `readPart(partIndex)`. */
export async function openBackup(fileSystem, path) {
  const file = await openFile(fileSystem, path);
  const entriesByName = new Map();
  let expandedByteCount = 0;
  let manifest;
  let directoryPrefix;

  async function visitEntry(entry, stopVisiting) {
    if (!entry.name.endsWith('.json')) return;
    assertExpansion(file.byteCount, (expandedByteCount += entry.byteCount));
    entriesByName.set(entry.name, entry);
    if (!isManifestName(entry.name)) return;
    if (manifest) throw new LapwingError('several_backups', `${entry.name} is a second manifest`);
    manifest = parseManifest(await readJson(entry, z.unknown()));
    directoryPrefix = entry.name.slice(0, -MANIFEST_NAME.length);
    if (directoryPrefix === '' && hasAllParts(entriesByName, manifest)) stopVisiting();
  }

  async function readPart(partIndex) {
    const name = directoryPrefix + getPartName(partIndex);
    if (entriesByName.has(name)) return parsePart(entriesByName.get(name));
    throw new LapwingError('damaged_backup', `entry ${name} is missing`);
  }

  if (isZip(await file.readChunk(0, ZIP_SIGNATURE_BYTE_COUNT))) {
    await visitZipEntries(file, visitEntry);
  }
  if (!manifest) throw new LapwingError('not_a_backup', `No entry is named ${MANIFEST_NAME}`);
  return manifest.formatVersion === 1
    ? convertFormat1({ manifest, readPart })
    : { manifest, readPart };
}
