import { createBufferedChannel } from '@lapwing/shared/createBufferedChannel.js';
import { createUploader, toDirectorySource, toFileSource } from '../host/createUploader.js';

/** file-selector gives a loose file the path "./name", and another "/directory/…/name". */
function listDroppedSources(files) {
  const sources = [];
  const filesByDirectory = new Map();
  for (const file of files) {
    const [, name, ...innerSegments] = file.path.split('/');
    if (innerSegments.length === 0) sources.push(toFileSource(file));
    else if (filesByDirectory.has(name)) filesByDirectory.get(name).push(file);
    else filesByDirectory.set(name, [file]);
  }
  return [...sources, ...[...filesByDirectory].map(entry => toDirectorySource(...entry))];
}

/** The adapters through which files reach the host. `showFileChooser` resolves `File` objects. */
export function createFileAdapters(fileClient, showFileChooser) {
  const { progress, uploadSources, releaseFiles } = createUploader(fileClient);
  const { subscribe, publish } = createBufferedChannel();
  return {
    uploadProgress: progress,
    filePicker: {
      pickFiles: async ({ allowMultiple }) =>
        uploadSources((await showFileChooser(allowMultiple)).map(toFileSource)),
      releaseFiles,
    },
    incomingFiles: {
      subscribe,
      async addDroppedFiles(droppedFiles) {
        const files = await uploadSources(listDroppedSources(droppedFiles));
        if (files.length > 0) publish(files);
      },
    },
  };
}
