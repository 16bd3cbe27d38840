import { mapFileErrors } from '@lapwing/shared/storage/storageErrors.js';

// The second code results from a double tap, while the first picker is still opening.
const CANCELLATION_CODES = ['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'];

export function createFilePicker(DocumentPicker, fileCache) {
  async function pickFiles({ allowMultiple }) {
    try {
      const documents = await DocumentPicker.pick({
        // GPX, TCX and FIT have no dependable MIME types to filter by.
        type: [DocumentPicker.types.allFiles],
        allowMultiSelection: allowMultiple,
      });
      return await fileCache.copyFiles(
        documents.map(({ uri, name }) => ({ uri, name: name ?? uri.split('/').at(-1) })),
      );
    } catch (error) {
      if (CANCELLATION_CODES.includes(error.code)) return [];
      throw error;
    }
  }

  return mapFileErrors({ pickFiles, releaseFiles: fileCache.releaseFiles });
}
