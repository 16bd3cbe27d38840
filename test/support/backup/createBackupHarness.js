import { unzipSync } from 'fflate';
import { createImportHarness } from '../import/createImportHarness.js';
import { seedSampleLibrary } from './seedSampleLibrary.js';

/** The entries of a ZIP as `{entryName: text}`. */
export const readZipTexts = bytes =>
  Object.fromEntries(
    Object.entries(unzipSync(bytes)).map(([name, content]) => [
      name,
      Buffer.from(content).toString(),
    ]),
  );

/** createImportHarness, with exports that resolve bytes and a restore that takes them. */
export async function createBackupHarness(adapterOverrides) {
  const harness = await createImportHarness(adapterOverrides);
  const { services, fileSystem } = harness;
  const readBytes = async file =>
    Buffer.from(await fileSystem.readChunk(file.path, 0, file.sizeBytes));
  return {
    ...harness,
    readBytes,
    exportBytes: async request => readBytes(await services.backup.exportBackup(request)),
    restoreBytes: (bytes, request) =>
      services.backup.restoreBackup({ ...fileSystem.addFile('backup.zip', bytes), ...request }),
  };
}

/** createBackupHarness on the sample library, with the ids of its activities. */
export async function createSampleHarness(adapterOverrides) {
  const harness = await createBackupHarness(adapterOverrides);
  return { ...harness, ...(await seedSampleLibrary(harness.services)) };
}
