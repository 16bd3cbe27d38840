const DOCUMENTS = [
  { name: '2026-05-01T10:00 #1 100%.gpx', text: 'first' },
  { name: 'Ride.fit', text: 'second' },
  { name: 'Ride.fit', text: '' },
];

const readDocuments = (fileSystem, files) =>
  Promise.all(
    files.map(async ({ path, name, sizeBytes }) => ({
      name,
      text: new TextDecoder().decode(await fileSystem.readChunk(path, 0, sizeBytes || 1)),
    })),
  );

/** The subject's `chooseDocuments([{name, text}])` sets the user's next choice; [] cancels. */
export const filePickerContract = {
  async 'returns files that are readable until they are released'(subject, expect) {
    const { filePicker, fileSystem, chooseDocuments } = subject;
    chooseDocuments(DOCUMENTS);
    const files = await filePicker.pickFiles({ allowMultiple: true });
    chooseDocuments([DOCUMENTS[0]]);
    const [releasedFile] = await filePicker.pickFiles({ allowMultiple: false });
    await filePicker.releaseFiles([releasedFile]);

    expect(await readDocuments(fileSystem, files)).toEqual(DOCUMENTS);
    await expect(fileSystem.getFileSize(releasedFile.path)).rejects.toMatchObject({
      code: 'file_not_found',
    });
  },

  async 'returns no files when the user cancels'({ filePicker, chooseDocuments }, expect) {
    chooseDocuments([]);
    expect(await filePicker.pickFiles({ allowMultiple: true })).toEqual([]);
  },
};

/** The subject's `openDocuments([{name, text}])` opens files from another app. */
export const incomingFilesContract = {
  async 'delivers each batch once, whether it precedes or follows subscribe'(subject, expect) {
    const { incomingFiles, fileSystem, openDocuments } = subject;
    const batches = [];
    openDocuments(DOCUMENTS);
    const unsubscribe = incomingFiles.subscribe(files => batches.push(files));
    await expect.poll(() => batches.length).toBe(1);
    unsubscribe();
    incomingFiles.subscribe(files => batches.push(files));
    openDocuments([DOCUMENTS[1]]);
    await expect.poll(() => batches.length).toBe(2);

    expect(await readDocuments(fileSystem, batches.flat())).toEqual([...DOCUMENTS, DOCUMENTS[1]]);
  },
};

/** The subject's `getSharedFile()` resolves the `{fileName, bytes}` that the receiver got. */
export const shareSheetContract = {
  async 'hands over the file under its name'({ shareSheet, fileSystem, getSharedFile }, expect) {
    const fileName = 'Café ride.gpx';
    const path = await fileSystem.createTemporaryFile(fileName);
    await fileSystem.appendChunk(path, Uint8Array.of(1, 2, 3));

    const result = await shareSheet.shareFile({ path, fileName, mimeType: 'application/gpx+xml' });
    const sharedFile = await getSharedFile();
    expect(result).toEqual({ isShared: true });
    expect([sharedFile.fileName, [...sharedFile.bytes]]).toEqual([fileName, [1, 2, 3]]);
  },
};
