import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { readJson } from '@lapwing/shared/archives/entryText.js';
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
import { assertExpansion } from '@lapwing/shared/formats/fileLimits.js';
import { range } from 'es-toolkit/math';
import { z } from 'zod';
import { openFile } from '../import/openFile.js';

const hasAllParts = (entriesByName, { partCount }) =>
  partCount <= entriesByName.size &&
  range(partCount).every(partIndex => entriesByName.has(getPartName(partIndex)));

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
    if (entriesByName.has(name)) return readJson(entriesByName.get(name), partSchema);
    throw new LapwingError('damaged_backup', `entry ${name} is missing`);
  }

  if (isZip(await file.readChunk(0, ZIP_SIGNATURE_BYTE_COUNT))) {
    await visitZipEntries(file, visitEntry);
  }
  if (!manifest) throw new LapwingError('not_a_backup', `No entry is named ${MANIFEST_NAME}`);
  return { manifest, readPart };
}
