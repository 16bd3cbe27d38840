import { copyFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buildFileActivity, buildFit } from '../activityFiles.js';
import { seedSampleLibrary } from '../backup/seedSampleLibrary.js';
import { buildZip } from '../buildZip.js';
import { runWithLibrary } from './libraryFile.js';
import { FILE_NAMES, OPERATIONS } from './operations.js';

// Enough for import, restore and sync to need several transactions each.
export const NEW_ACTIVITY_COUNT = 52;

function buildArchiveEntry(_, index) {
  const startTime = new Date(Date.UTC(2025, 0, 1 + index, 7)).toISOString();
  return [`${index}.fit`, buildFit(buildFileActivity({ startTime, intervalS: 2, hr: 140 }))];
}

/** Writes the sample library, and new activities as an archive, a peer's library and its backup. */
export async function writeFaultFixture(directory) {
  const [library, peerLibrary] = [FILE_NAMES.library, FILE_NAMES.peerLibrary].map(fileName => ({
    path: join(directory, fileName),
  }));
  await runWithLibrary(library, ({ services }) => seedSampleLibrary(services));

  const entries = Array.from({ length: NEW_ACTIVITY_COUNT }, buildArchiveEntry);
  const archive = await buildZip({ 'nested.zip': await buildZip(Object.fromEntries(entries)) });
  await writeFile(join(directory, FILE_NAMES.archive), archive);
  await OPERATIONS.importArchive(peerLibrary);
  const backup = await runWithLibrary(peerLibrary, ({ services }) =>
    services.backup.exportBackup(),
  );
  await copyFile(backup.path, join(directory, FILE_NAMES.backup));
}
