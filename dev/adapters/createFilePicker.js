import { createFakeFilePicker } from '@lapwing/test/fakes/createFakeFilePicker.js';

function showFileChooser(allowMultiple) {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', multiple: allowMultiple, hidden: true });
  document.body.append(input);
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

export function createFilePicker(fileSystem) {
  return {
    async pickFiles({ allowMultiple }) {
      const files = await showFileChooser(allowMultiple);
      return files.map(file => fileSystem.addFile(file.name, file));
    },
    releaseFiles: createFakeFilePicker(fileSystem).releaseFiles,
  };
}
