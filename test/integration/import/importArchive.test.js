import { gzipSync } from 'node:zlib';
import { describe, expect, it, vi } from 'vitest';
import { buildFileActivity, buildFit, buildGpx, buildTcx } from '../../support/activityFiles.js';
import { buildZip } from '../../support/buildZip.js';
import { createImportHarness } from '../../support/import/createImportHarness.js';
import { encodeFit } from '../../support/import/fitEncoder.js';

const buildRun = day => buildFileActivity({ startTime: `2026-05-0${day}T07:00:00Z` });
const GPX = buildGpx(buildRun(1));
const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
const ZIP64_END_SIGNATURE = 'PK\x06\x06';

async function listLines(content) {
  const { importContents } = await createImportHarness();
  return (await importContents({ 'a.zip': content })).lines;
}

it('imports nested, gzipped and misnamed entries, and ignores unrelated ones', async () => {
  const { importContents, fileSystem } = await createImportHarness();
  const createTemporaryFile = vi.spyOn(fileSystem, 'createTemporaryFile');
  const result = await importContents({
    download: await buildZip({
      '2026\\run.GPX': GPX,
      'ride.tcx.gz': gzipSync(buildTcx(buildRun(2))),
      '../../inner.zip': await buildZip({ 'upload.bin': buildFit(buildRun(3)), 'bad.fit': 'text' }),
      'monitor.fit': encodeFit([{ name: 'fileId', fields: [[0, 'enum', 32]] }]),
      '__MACOSX/._run.GPX': 'resource fork',
      'photo.jpg': 'photo',
      'README.txt': 'text',
    }),
  });
  expect(result.lines).toEqual([
    'run.GPX imported',
    'ride.tcx.gz imported',
    'upload.bin imported',
    'bad.fit unsupported_format',
  ]);
  expect(result.ignoredCount).toBe(3);
  expect(createTemporaryFile.mock.calls).toEqual([['nested.zip']]);
  const temporaryPath = await createTemporaryFile.mock.results[0].value;
  await expect(fileSystem.getFileSize(temporaryPath)).rejects.toMatchObject({
    code: 'file_not_found',
  });
});

it('reads an entry beyond 4 GiB of a ZIP64 archive, and little else', async () => {
  const startOffset = 5 * 2 ** 30;
  const tail = await buildZip({ 'run.gpx': GPX }, { zip64: true, offset: startOffset });
  const { importContents, fileSystem } = await createImportHarness();
  let readByteCount = 0;
  vi.spyOn(fileSystem, 'getFileSize').mockResolvedValue(startOffset + tail.length);
  vi.spyOn(fileSystem, 'readChunk').mockImplementation(async (_, offset, length) => {
    readByteCount += length;
    const origin = offset === 0 ? 0 : startOffset;
    return Uint8Array.from({ length }, (_, index) => tail[offset + index - origin] ?? 0);
  });
  expect((await importContents({ 'a.zip': '' })).lines).toEqual(['run.gpx imported']);
  expect(readByteCount).toBeLessThan(2 ** 20);
});

describe('a bad archive', () => {
  it('fails when it is cut or has no activities', async () => {
    const zip = await buildZip({ 'run.gpx': GPX });
    expect(await listLines(zip.subarray(0, zip.length * 0.7))).toEqual(['a.zip damaged_archive']);
    expect(await listLines(await buildZip({ 'a.jpg': 'photo' }))).toEqual(['a.zip empty_archive']);
    expect(await listLines(await buildZip({}))).toEqual(['a.zip empty_archive']);
  });

  it('fails only the entry whose checksum is wrong', async () => {
    const zip = await buildZip({ 'a.gpx': GPX, 'b.gpx': buildGpx(buildRun(2)) }, { level: 0 });
    zip.write('lat="61', zip.indexOf('lat="51'));
    expect(await listLines(zip)).toEqual(['a.gpx damaged_archive', 'b.gpx imported']);
  });

  it('names a password as the cause', async () => {
    const zip = await buildZip({ 'a.gpx': GPX }, { password: 'secret', zipCrypto: true });
    expect(await listLines(zip)).toEqual(['a.gpx encrypted_archive']);
  });

  it('is refused for the number of entries that it declares, before they are read', async () => {
    const zip = await buildZip({ 'run.gpx': GPX }, { zip64: true });
    const recordIndex = zip.lastIndexOf(ZIP64_END_SIGNATURE);
    for (const offset of [24, 32]) zip.writeBigUInt64LE(500_001n, recordIndex + offset);
    expect(await listLines(zip)).toEqual(['a.zip too_many_entries']);
  });

  it('limits nesting', async () => {
    let content = await buildZip({ 'run.gpx': GPX });
    for (let depth = 2; depth <= 4; depth++) content = await buildZip({ 'inner.zip': content });
    expect(await listLines(content)).toEqual(['run.gpx imported']);
    expect(await listLines(await buildZip({ 'inner.zip': content }))).toEqual([
      'inner.zip archive_too_deep',
    ]);
  });

  it('limits expansion for one entry and for all, whatever size they declare', async () => {
    const buildPadded = megabytes => `<gpx>${`<a/>${' '.repeat(2 ** 20)}`.repeat(megabytes)}</gpx>`;
    const zip = await buildZip({ 'a.gpx': buildPadded(12) });
    expect(await listLines(zip)).toEqual(['a.gpx expansion_too_large']);
    zip.writeUInt32LE(1000, zip.lastIndexOf(CENTRAL_HEADER_SIGNATURE) + 24);
    expect(await listLines(zip)).toEqual(['a.gpx damaged_archive']);
    const entries = { 'a.gpx': buildPadded(6), 'b.gpx': buildPadded(6) };
    expect(await listLines(await buildZip(entries))).toEqual(['b.gpx expansion_too_large']);
  });
});
