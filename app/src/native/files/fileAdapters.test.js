import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { describeContract } from '@lapwing/test/contracts/describeContract.js';
import * as exchangeContracts from '@lapwing/test/contracts/fileExchangeContracts.js';
import { fileSystemContract } from '@lapwing/test/contracts/fileSystemContract.js';
import { createDocumentPickerDouble } from '@lapwing/test/doubles/createDocumentPickerDouble.js';
import { createReactNativeFsDouble } from '@lapwing/test/doubles/createReactNativeFsDouble.js';
import { expect, it, vi } from 'vitest';
import { createFileCache } from './createFileCache.js';
import { createFilePicker } from './createFilePicker.js';
import { createFileSystem } from './createFileSystem.js';
import { createIncomingFiles } from './createIncomingFiles.js';
import { createShareSheet } from './createShareSheet.js';

const RIDE = { name: 'Ride.fit', text: 'ride' };

function startApp({ RNFS = createReactNativeFsDouble(), launchDocuments = [] } = {}) {
  const DocumentPicker = createDocumentPickerDouble(RNFS);
  const fileCache = createFileCache(DocumentPicker, RNFS);
  const pendingFiles = launchDocuments.map(DocumentPicker.registerDocument);
  const LapwingInbox = { takeFiles: async () => pendingFiles.splice(0), onFilesAdded: vi.fn() };
  return {
    RNFS,
    fileSystem: createFileSystem(RNFS, fileCache),
    filePicker: createFilePicker(DocumentPicker, fileCache),
    incomingFiles: createIncomingFiles(LapwingInbox, fileCache),
    chooseDocuments: DocumentPicker.chooseDocuments,
    openDocuments(documents) {
      pendingFiles.push(...documents.map(DocumentPicker.registerDocument));
      LapwingInbox.onFilesAdded.mock.calls.forEach(([listener]) => listener());
    },
  };
}

function pickDocuments(app, documents) {
  app.chooseDocuments(documents);
  return app.filePicker.pickFiles({ allowMultiple: true });
}

describeContract('phone fileSystem', fileSystemContract, () => startApp().fileSystem);
describeContract('phone filePicker', exchangeContracts.filePickerContract, startApp);
describeContract('phone incomingFiles', exchangeContracts.incomingFilesContract, startApp);

describeContract('phone shareSheet', exchangeContracts.shareSheetContract, () => {
  const { fileSystem } = startApp();
  const open = vi.fn(async () => ({ success: true }));
  async function getSharedFile() {
    const path = fileURLToPath(open.mock.calls[0][0].url);
    return { fileName: basename(path), bytes: await fileSystem.readChunk(path, 0, 16) };
  }
  return { shareSheet: createShareSheet({ open }), fileSystem, getSharedFile };
});

it('reports a dismissed share sheet without rejecting', async () => {
  async function open({ failOnCancel = true }) {
    if (failOnCancel) throw new Error('User did not share');
    return { success: false, dismissedAction: true };
  }
  expect(await createShareSheet({ open }).shareFile({ path: '/a' })).toEqual({ isShared: false });
});

it('delivers the file that launched the app', async () => {
  const { incomingFiles } = startApp({ launchDocuments: [RIDE] });
  const files = await new Promise(resolve => incomingFiles.subscribe(resolve));
  expect(files).toMatchObject([{ name: 'Ride.fit', sizeBytes: 4 }]);
});

it.each([
  ['file_error', 'No input stream was found for the source file'],
  ['storage_full', 'write failed: ENOSPC (No space left on device)'],
])('lists a file that could not be copied, which then fails with %s', async (code, copyError) => {
  const app = startApp();
  const files = await pickDocuments(app, [{ name: 'Offline.gpx', copyError }, RIDE]);
  expect(files).toMatchObject([{ name: 'Offline.gpx' }, { name: 'Ride.fit', sizeBytes: 4 }]);
  await expect(app.fileSystem.getFileSize(files[0].path)).rejects.toMatchObject({ code });
});

it('deletes the copies of a killed process at the next start, and nothing else', async () => {
  const app = startApp();
  const [file] = await pickDocuments(app, [RIDE]);
  const exportPath = await app.fileSystem.createTemporaryFile('Export.zip');
  startApp({ RNFS: app.RNFS });
  await expect.poll(() => app.RNFS.exists(file.path)).toBe(false);
  expect(await app.RNFS.exists(exportPath)).toBe(true);
});

it('reads a persisted file after an update has moved the app container', async () => {
  const app = startApp();
  const files = await pickDocuments(app, [RIDE]);
  const path = await app.fileSystem.persistFile(files[0].path, 'Bristol.pmtiles');
  await app.filePicker.releaseFiles(files);
  const updatedApp = startApp({ RNFS: createReactNativeFsDouble('/Moved', app.RNFS.entries) });
  expect(await updatedApp.fileSystem.getFileSize(path)).toBe(4);
});
