/* global TransformStream */
import { Inflate } from 'pako';

/** A `DecompressionStream` for the one format that ZIP entries need, 'deflate-raw'. */
export class RawInflateStream {
  constructor(format) {
    if (format !== 'deflate-raw') throw new TypeError(`format ${format} is not deflate-raw`);
    const inflater = new Inflate({ raw: true });
    function pushBytes(bytes, isLast) {
      if (!inflater.ended) inflater.push(bytes, isLast);
      if (inflater.err) throw new TypeError(`Invalid deflate stream: ${inflater.msg}`);
    }
    const { readable, writable } = new TransformStream({
      start(controller) {
        inflater.onData = bytes => controller.enqueue(bytes);
      },
      transform: bytes => pushBytes(bytes, false),
      flush: () => pushBytes(new Uint8Array(0), true),
    });
    Object.assign(this, { readable, writable });
  }
}
