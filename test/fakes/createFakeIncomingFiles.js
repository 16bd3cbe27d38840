import { createBufferedChannel } from '@lapwing/shared/createBufferedChannel.js';

/** An `incomingFiles` adapter; `openFiles(files)` acts as "open with" from another app. */
export function createFakeIncomingFiles() {
  const { subscribe, publish } = createBufferedChannel();
  return { subscribe, openFiles: publish };
}
