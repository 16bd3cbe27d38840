import { mapFileErrors } from '@lapwing/shared/storage/storageErrors.js';

/** `path` must be a temporary file: Android's file provider exposes only the cache directory. */
export function createShareSheet(Share) {
  return mapFileErrors({
    async shareFile({ path, fileName, mimeType }) {
      const { success } = await Share.open({
        url: encodeURI(`file://${path}`),
        type: mimeType,
        title: fileName,
        failOnCancel: false,
      });
      return { isShared: success };
    },
  });
}
