/** A `filePicker` that returns the files given to `setNextFiles` once, and otherwise cancels. */
export function createFakeFilePicker(fileSystem) {
  let nextFiles = [];
  return {
    async pickFiles({ allowMultiple }) {
      const files = nextFiles.splice(0);
      return allowMultiple ? files : files.slice(0, 1);
    },
    async releaseFiles(files) {
      await Promise.all(files.map(file => fileSystem.deleteFile(file.path)));
    },
    setNextFiles(files) {
      nextFiles = [...files];
    },
  };
}
