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
import { z } from 'zod';
import { openFile } from '../import/openFile.js';

async function readJsonEntries(file) {
  const entriesByName = new Map();
  if (!isZip(await file.readChunk(0, ZIP_SIGNATURE_BYTE_COUNT))) return entriesByName;
  let expandedByteCount = 0;
  await visitZipEntries(file, entry => {
    if (!entry.name.endsWith('.json')) return;
    assertExpansion(file.byteCount, (expandedByteCount += entry.byteCount));
    entriesByName.set(entry.name, entry);
  });
  return entriesByName;
}

/** Resolves the `manifest` of the backup at `path`, and `readPart(partIndex)`. */
export async function openBackup(fileSystem, path) {
  const entriesByName = await readJsonEntries(await openFile(fileSystem, path));
  const manifestNames = [...entriesByName.keys()].filter(isManifestName);
  if (manifestNames.length !== 1) {
    throw new LapwingError(
      manifestNames.length === 0 ? 'not_a_backup' : 'several_backups',
      `${manifestNames.length} entries are named ${MANIFEST_NAME}, expected 1`,
    );
  }
  const [manifestName] = manifestNames;
  const directoryPrefix = manifestName.slice(0, -MANIFEST_NAME.length);

  async function readPart(partIndex) {
    const name = directoryPrefix + getPartName(partIndex);
    if (entriesByName.has(name)) return readJson(entriesByName.get(name), partSchema);
    throw new LapwingError('damaged_backup', `entry ${name} is missing`);
  }

  const manifest = parseManifest(await readJson(entriesByName.get(manifestName), z.unknown()));
  return { manifest, readPart };
}
