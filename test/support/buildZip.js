import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';

const toBytes = content =>
  new Uint8Array(
    typeof content === 'string' || content instanceof Uint8Array
      ? Buffer.from(content)
      : Buffer.from(JSON.stringify(content)),
  );

/** Resolves a ZIP of `{entryName: content}`. Content other than text or bytes is written as JSON. */
export async function buildZip(contentsByName, writerOptions) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false, ...writerOptions });
  for (const [name, content] of Object.entries(contentsByName)) {
    await writer.add(name, new Uint8ArrayReader(toBytes(content)));
  }
  return Buffer.from(await writer.close());
}
