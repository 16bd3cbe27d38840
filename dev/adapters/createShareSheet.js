/** The `shareSheet` adapter of the browser, where sharing a file downloads it. */
export function createShareSheet(fileSystem) {
  return {
    async shareFile({ path, fileName, mimeType }) {
      const blob = new Blob([await fileSystem.getBlob(path)], { type: mimeType });
      const href = URL.createObjectURL(blob);
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
      URL.revokeObjectURL(href);
      return { isShared: true };
    },
  };
}
