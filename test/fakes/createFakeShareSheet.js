/** A `shareSheet` that appends `{fileName, mimeType, bytes}` to `sharedFiles`. */
export function createFakeShareSheet(fileSystem) {
  const sharedFiles = [];
  return {
    sharedFiles,
    async shareFile({ path, fileName, mimeType }) {
      const bytes = await fileSystem.readChunk(path, 0, await fileSystem.getFileSize(path));
      sharedFiles.push({ fileName, mimeType, bytes });
      return { isShared: true };
    },
  };
}
