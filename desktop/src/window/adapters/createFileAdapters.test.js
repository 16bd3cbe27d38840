import { randomBytes } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { describeContract } from '@lapwing/test/contracts/describeContract.js';
import {
  filePickerContract,
  incomingFilesContract,
} from '@lapwing/test/contracts/fileExchangeContracts.js';
import { connectTestHost } from '@lapwing/test/support/connectTestHost.js';
import { expect, it } from 'vitest';
import { createFileSystem } from '../../adapters/createFileSystem.js';
import { MAX_UPLOAD_CHUNK_BYTES } from '../../protocol.js';
import { createFileClient } from '../host/createFileClient.js';
import { createFileAdapters } from './createFileAdapters.js';

const LARGE_DOCUMENT = { name: 'export.zip', text: randomBytes(MAX_UPLOAD_CHUNK_BYTES + 5) };

const toFile = ({ name, text }) => Object.assign(new File([text], name), { path: `./${name}` });

async function createSubject() {
  const { dataDirectory, origin, token } = await connectTestHost();
  const fileClient = createFileClient(origin, token);
  let chosenDocuments = [LARGE_DOCUMENT];
  const adapters = createFileAdapters(fileClient, async () => chosenDocuments.map(toFile));
  return {
    ...adapters,
    dataDirectory,
    fileClient,
    fileSystem: createFileSystem(dataDirectory),
    chooseDocuments: documents => (chosenDocuments = documents),
    openDocuments: documents => adapters.incomingFiles.addDroppedFiles(documents.map(toFile)),
  };
}

describeContract('filePicker', filePickerContract, createSubject);
describeContract('incomingFiles', incomingFilesContract, createSubject);

it('moves a file of several chunks to the host and back unchanged', async () => {
  const { filePicker, fileClient } = await createSubject();
  const [{ path }] = await filePicker.pickFiles({});
  const blob = await fileClient.readBlob(path);
  expect(LARGE_DOCUMENT.text.equals(Buffer.from(await blob.arrayBuffer()))).toBe(true);
});

it('leaves no file behind when the copy is cancelled', async () => {
  const { filePicker, uploadProgress, dataDirectory } = await createSubject();
  uploadProgress.subscribe(upload => upload?.cancelUpload());
  expect(await filePicker.pickFiles({})).toEqual([]);
  expect(await readdir(join(dataDirectory, 'lapwing-temporary'))).toEqual([]);
});
