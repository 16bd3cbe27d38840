import { Writer } from '@zip.js/zip.js';

/** A zip.js writer that awaits `onChunk(bytes)`, and keeps what that throws as `callbackError`. */
export class CallbackWriter extends Writer {
  constructor(onChunk) {
    super();
    this.onChunk = onChunk;
  }

  async writeUint8Array(bytes) {
    try {
      await this.onChunk(bytes);
    } catch (error) {
      this.callbackError = error;
      throw error;
    }
  }
}
