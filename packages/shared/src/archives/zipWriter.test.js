import { Uint8ArrayReader, ZipReader } from '@zip.js/zip.js';
import crc32 from 'crc-32';
import { deflateSync, strFromU8, strToU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { joinBytes } from '../formats/concatBytes.js';
import { readText } from './entryText.js';
import { visitZipEntries } from './zipReader.js';
import { encodeDirectoryEnd, encodeDirectoryHeader, encodeLocalHeader } from './zipRecords.js';
import { createZipWriter } from './zipWriter.js';

const DATE = new Date(2026, 11, 31, 23, 59, 58);
const TEXT = 'content';

/** Reads the archive that consists of `startOffset` zeros followed by `bytes`. */
async function readTextsByName(bytes, startOffset = 0) {
  const readChunk = async (offset, length) =>
    Uint8Array.from({ length }, (_, index) => bytes[offset + index - startOffset] ?? 0);
  const textsByName = {};
  await visitZipEntries({ byteCount: startOffset + bytes.length, readChunk }, async entry => {
    textsByName[entry.name] = await readText(entry);
  });
  return textsByName;
}

/** The bytes from `offset` on of an archive whose directory lists one entry `entryCount` times. */
function buildArchiveTail({ offset = 0, entryCount = 1 }) {
  const data = deflateSync(strToU8(TEXT));
  const sizes = { size: TEXT.length, compressedSize: data.length };
  const entry = { name: 'a.txt', checksum: crc32.str(TEXT), ...sizes, offset, date: DATE };
  const body = joinBytes([encodeLocalHeader(entry), data]);
  const directory = joinBytes(Array(entryCount).fill(encodeDirectoryHeader(entry)));
  const startOffset = offset + body.length;
  const endOffset = startOffset + directory.length;
  return joinBytes([body, directory, encodeDirectoryEnd({ entryCount, startOffset, endOffset })]);
}

test('zip.js and fflate read back the names, texts and date', async () => {
  const textsByName = { 'empty.txt': '', '2026/Läufe 🏃.gpx': 'Östra älvstranden\n'.repeat(9000) };
  const chunks = [];
  const zipWriter = createZipWriter(bytes => chunks.push(bytes), { date: DATE });
  for (const [name, text] of Object.entries(textsByName)) {
    await zipWriter.addEntry(name, writeText => writeText(text));
  }
  await zipWriter.close();
  const bytes = joinBytes(chunks);

  expect(await readTextsByName(bytes)).toEqual(textsByName);
  const unzipped = Object.entries(unzipSync(bytes)).map(([name, data]) => [name, strFromU8(data)]);
  expect(unzipped).toEqual(Object.entries(textsByName));
  const [entry] = await new ZipReader(new Uint8ArrayReader(bytes)).getEntries();
  expect(entry).toMatchObject({ lastModDate: DATE, directory: false, executable: false });
});

test.each([2 ** 32 - 2, 2 ** 32 - 1, 5 * 2 ** 32 + 7])(
  'finds an entry at offset %i',
  async offset => {
    expect(await readTextsByName(buildArchiveTail({ offset }), offset)).toEqual({ 'a.txt': TEXT });
  },
);

test.each([65_534, 65_535, 70_000])('lists %i entries', entryCount => {
  let listedCount = 0;
  unzipSync(buildArchiveTail({ entryCount }), { filter: () => void listedCount++ });
  expect(listedCount).toBe(entryCount);
});
