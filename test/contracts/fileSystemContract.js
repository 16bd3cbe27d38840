const NOT_FOUND = { code: 'file_not_found' };

async function createFile(fileSystem, fileName, ...chunks) {
  const path = await fileSystem.createTemporaryFile(fileName);
  for (const chunk of chunks) await fileSystem.appendChunk(path, Uint8Array.from(chunk));
  return path;
}

async function readBytes(fileSystem, path, offset = 0, length = 1024) {
  return [...(await fileSystem.readChunk(path, offset, length))];
}

export const fileSystemContract = {
  async 'reads back appended chunks with every byte value'(fileSystem, expect) {
    const bytes = Array.from({ length: 256 }, (_, index) => index);
    const path = await createFile(fileSystem, 'a.bin', bytes.slice(0, 100), [], bytes.slice(100));
    expect(await fileSystem.getFileSize(path)).toBe(256);
    expect(await readBytes(fileSystem, path)).toEqual(bytes);
    expect(await readBytes(fileSystem, path, 99, 2)).toEqual([99, 100]);
  },

  async 'returns a short or empty chunk at the end of a file'(fileSystem, expect) {
    const path = await createFile(fileSystem, 'a.bin', [1, 2, 3]);
    expect(await readBytes(fileSystem, path, 2)).toEqual([3]);
    expect(await readBytes(fileSystem, path, 3)).toEqual([]);
    expect(await readBytes(fileSystem, path, 2 ** 32)).toEqual([]);
    expect(await readBytes(fileSystem, path, 0, 0)).toEqual([]);
  },

  async 'creates a separate empty file for a repeated name'(fileSystem, expect) {
    const firstPath = await createFile(fileSystem, 'Ride.gpx', [1]);
    const secondPath = await createFile(fileSystem, 'Ride.gpx');
    expect(await fileSystem.getFileSize(firstPath)).toBe(1);
    expect(await fileSystem.getFileSize(secondPath)).toBe(0);
  },

  async 'accepts any text as a file name'(fileSystem, expect) {
    const path = await createFile(fileSystem, '../Run #3: 100%?.gpx', [7]);
    const longPath = await createFile(fileSystem, `${'🏃'.repeat(200)}.gpx`, [8]);
    expect(path).toMatch(/[/\\]\.\._Run _3_ 100__\.gpx$/);
    expect(longPath).toMatch(/🏃\.gpx$/);
    expect(await readBytes(fileSystem, path)).toEqual([7]);
    expect(await readBytes(fileSystem, longPath)).toEqual([8]);
  },

  async 'deletes a file idempotently, and then rejects reads'(fileSystem, expect) {
    const path = await createFile(fileSystem, 'No space left.bin', [1]);
    await fileSystem.deleteFile(path);
    await fileSystem.deleteFile(path);
    await expect(fileSystem.getFileSize(path)).rejects.toMatchObject(NOT_FOUND);
    await expect(fileSystem.readChunk(path, 0, 1)).rejects.toMatchObject(NOT_FOUND);
  },

  async 'deletes temporary and persisted files separately'(fileSystem, expect) {
    const temporaryPath = await createFile(fileSystem, 'a.bin', [1]);
    const path = await fileSystem.persistFile(await createFile(fileSystem, 'b', [2]), 'b.pmtiles');
    await fileSystem.deleteTemporaryFiles();
    await fileSystem.deleteTemporaryFiles();
    await expect(fileSystem.getFileSize(temporaryPath)).rejects.toMatchObject(NOT_FOUND);
    expect(await readBytes(fileSystem, path)).toEqual([2]);

    await fileSystem.deletePersistedFiles();
    await expect(fileSystem.getFileSize(path)).rejects.toMatchObject(NOT_FOUND);
  },
};
