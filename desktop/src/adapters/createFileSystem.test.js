import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describeContract } from '@lapwing/test/contracts/describeContract.js';
import { fileSystemContract } from '@lapwing/test/contracts/fileSystemContract.js';
import { afterAll, expect, it } from 'vitest';
import { createFileSystem } from './createFileSystem.js';

const dataDirectory = await fs.mkdtemp(join(tmpdir(), 'lapwing-'));
const fileSystem = createFileSystem(dataDirectory);

afterAll(() => fs.rm(dataDirectory, { recursive: true }));

describeContract('Node fileSystem', fileSystemContract, () => fileSystem);

it('reads past 4 GiB in a sparse file', async () => {
  const path = await fileSystem.createTemporaryFile('large.zip');
  await fs.truncate(path, 2 ** 32);
  await fileSystem.appendChunk(path, Uint8Array.of(7));
  expect(await fileSystem.getFileSize(path)).toBe(2 ** 32 + 1);
  expect(await fileSystem.readChunk(path, 2 ** 32 - 1, 8)).toEqual(Uint8Array.of(0, 7));
});

it('rejects a directory with file_error', async () => {
  await expect(fileSystem.getFileSize(dataDirectory)).rejects.toMatchObject({ code: 'file_error' });
});
