import { showFileChooser } from '@lapwing/desktop/window/adapters/showFileChooser.js';
import { createFakeFilePicker } from '@lapwing/test/fakes/createFakeFilePicker.js';

export function createFilePicker(fileSystem) {
  return {
    async pickFiles({ allowMultiple }) {
      const files = await showFileChooser(allowMultiple);
      return files.map(file => fileSystem.addFile(file.name, file));
    },
    releaseFiles: createFakeFilePicker(fileSystem).releaseFiles,
  };
}
