import { randomUUID } from 'node:crypto';

/**
 * The document picker library as on Android, writing through `RNFS`. A document is `{name, text}`,
 * or `{name, copyError}` if it cannot be copied.
 */
export function createDocumentPickerDouble(RNFS) {
  const documentsByUri = new Map();
  let chosenDocuments = [];

  function registerDocument(document) {
    const uri = `content://provider/document/${documentsByUri.size}`;
    documentsByUri.set(uri, document);
    return { uri, name: document.name, size: null };
  }

  async function copyDocument(sourceUri, path) {
    const { text, copyError } = documentsByUri.get(sourceUri);
    const createFailure = message => ({ status: 'error', sourceUri, copyError: message });
    if (copyError) return createFailure(copyError);
    await RNFS.writeFile(path, text, 'utf8');
    if (text === '') return createFailure('No data was copied to the destination file');
    return { status: 'success', sourceUri, localUri: encodeURI(`file://${path}`) };
  }

  return {
    types: { allFiles: '*/*' },
    async pick() {
      if (chosenDocuments.length > 0) return chosenDocuments.map(registerDocument);
      throw Object.assign(new Error('user canceled'), { code: 'OPERATION_CANCELED' });
    },
    async keepLocalCopy({ files }) {
      const directory = `${RNFS.CachesDirectoryPath}/${randomUUID()}`;
      await RNFS.mkdir(directory);
      return Promise.all(
        files.map(file => copyDocument(file.uri, `${directory}/${file.fileName}`)),
      );
    },
    registerDocument,
    chooseDocuments(documents) {
      chosenDocuments = documents;
    },
  };
}
