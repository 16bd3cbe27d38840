import { expect, it, onTestFinished, vi } from 'vitest';
import { joinBytes } from '../formats/concatBytes.js';
import { streamText } from './entryText.js';
import { visitZipEntries } from './zipReader.js';
import { createZipWriter } from './zipWriter.js';

async function readText(entry) {
  const parts = [];
  await streamText(entry, text => parts.push(text));
  return parts.join('');
}

/** `entries` are `[name, textParts?]`. Resolves the archive as visitZipEntries takes it. */
async function writeArchive(entries) {
  const chunks = [];
  const zipWriter = createZipWriter(
    bytes => chunks.push(bytes),
    () => {},
  );
  for (const [name, textParts] of entries) {
    const writeParts = async writeText => {
      for (const text of textParts) await writeText(text);
    };
    await (textParts ? zipWriter.addEntry(name, writeParts) : zipWriter.addStoredEntry(name, ''));
  }
  await zipWriter.close();
  const bytes = joinBytes(chunks);
  const readChunk = (offset, length) => bytes.slice(offset, offset + length);
  return { byteCount: bytes.length, readChunk };
}

it('writes texts whose parts end before, at and after the end of a slice', async () => {
  const numbersText = Array.from({ length: 30_000 }, (_, index) => index ** 2).join();
  const partLengths = [[], [32_767], [32_768], [32_769], [0, 40_000, 25_000, 0, 130_000, 7], [1]];
  const entries = partLengths.map(lengths => [
    `Löprunda ${lengths}.txt`,
    lengths.map(length => numbersText.slice(0, length)),
  ]);
  const readEntries = [];
  await visitZipEntries(await writeArchive(entries), async entry =>
    readEntries.push([entry.name, await readText(entry)]),
  );
  expect(readEntries).toEqual(entries.map(([name, textParts]) => [name, textParts.join('')]));
});

it('writes ZIP64 for more than 65,535 entries', async () => {
  const entries = Array.from({ length: 65_536 }, (_, index) => [`${index}`]);
  const archive = await writeArchive([['first', ['text']], ...entries]);
  // The ZIP64 end record starts 98 bytes before the end, and has the entry count at offset 32.
  const { buffer } = archive.readChunk(archive.byteCount - 98 + 32, 8);
  expect(new DataView(buffer).getBigUint64(0, true)).toBe(65_537n);

  const texts = [];
  await visitZipEntries(archive, async (entry, stopVisiting) => {
    texts.push(await readText(entry));
    stopVisiting();
  });
  expect(texts).toEqual(['text']);
});

it.each(['1970-01-02', '2101-01-01'])('writes while the clock is set to %s', async date => {
  vi.setSystemTime(date);
  onTestFinished(() => void vi.useRealTimers());
  const texts = [];
  await visitZipEntries(await writeArchive([['a', ['text']]]), async entry =>
    texts.push(await readText(entry)),
  );
  expect(texts).toEqual(['text']);
});

it('marks entries as Unix files, whose names unzip does not convert from a DOS code page', async () => {
  const archive = await writeArchive([['a', []]]);
  // The central header has 46 bytes and the name, and the end record 22.
  const header = new DataView(archive.readChunk(archive.byteCount - 22 - 47, 46).buffer);
  expect([header.getUint8(5), header.getUint16(40, true)]).toEqual([3, 0o100644]);
});
