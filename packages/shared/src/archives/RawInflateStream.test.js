import { buffer } from 'node:stream/consumers';
import { deflateRawSync } from 'node:zlib';
import { chunk } from 'es-toolkit/array';
import { expect, it } from 'vitest';
import { RawInflateStream } from './RawInflateStream.js';

const TEXT = Array.from({ length: 30_000 }, (_, index) => index * index).join();

function inflateBytes(bytes) {
  const chunks = chunk([...bytes], 1000).map(values => Uint8Array.from(values));
  return buffer(ReadableStream.from(chunks).pipeThrough(new RawInflateStream('deflate-raw')));
}

it.each([0, 1, 65_536, 65_537, TEXT.length])('inflates %i bytes', async length => {
  const expected = TEXT.slice(0, length);
  expect(String(await inflateBytes(deflateRawSync(expected)))).toBe(expected);
});

it('rejects a cut stream, an invalid one and another format', async () => {
  await expect(inflateBytes(deflateRawSync(TEXT).subarray(0, -10))).rejects.toThrow(
    'unexpected EOF',
  );
  await expect(inflateBytes([0xff, 0xff])).rejects.toThrow('invalid block type');
  expect(() => new RawInflateStream('deflate64-raw')).toThrow(TypeError);
});
