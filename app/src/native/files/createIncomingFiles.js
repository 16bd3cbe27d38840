import { createBufferedChannel } from '@lapwing/shared/createBufferedChannel.js';

/** Delivers the files that other apps open with Lapwing or share to it, including at launch. */
export function createIncomingFiles(LapwingInbox, fileCache) {
  const { publish, subscribe } = createBufferedChannel();

  async function receiveFiles() {
    try {
      const documents = await LapwingInbox.takeFiles();
      if (documents.length > 0) publish(await fileCache.copyFiles(documents));
    } catch (error) {
      console.error(error);
    }
  }

  LapwingInbox.onFilesAdded(receiveFiles);
  receiveFiles();
  return { subscribe };
}
