import { randomUUID } from 'node:crypto';

/**
 * The document picker library as on Android, writing through `RNFS`. A document is `{name, text}`;
 * one without `text` cannot be opened.
 */
export function createDocumentPickerDouble(RNFS) {
  const textsByUri = new Map();
  let chosenDocuments = [];

  function registerDocument({ name, text }) {
    const uri = `content://provider/document/${textsByUri.size}`;
    textsByUri.set(uri, text);
    return { uri, name, size: null };
  }

  async function copyDocument(sourceUri, path) {
    const text = textsByUri.get(sourceUri);
    const createFailure = copyError => ({ status: 'error', sourceUri, copyError });
    if (text === undefined) return createFailure('No input stream was found for the source file');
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
