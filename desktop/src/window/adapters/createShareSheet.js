/** The `shareSheet` adapter for browsers, where sharing a file downloads it. */
export function createShareSheet(readBlob) {
  return {
    async shareFile({ path, fileName, mimeType }) {
      const blob = new Blob([await readBlob(path)], { type: mimeType });
      const href = URL.createObjectURL(blob);
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
      URL.revokeObjectURL(href);
      return { isShared: true };
    },
  };
}
