/* global TransformStream */
import { Inflate } from 'fflate';

// Text inflates to many times its size, and each push blocks the UI.
const SLICE_BYTE_COUNT = 2 ** 13;

function enqueueSlices(bytes, controller) {
  for (let offset = 0; offset < bytes.length; offset += SLICE_BYTE_COUNT)
    controller.enqueue(bytes.subarray(offset, offset + SLICE_BYTE_COUNT));
}

/** A `DecompressionStream` for the one format that ZIP entries need, 'deflate-raw'. */
export class RawInflateStream {
  constructor(format) {
    if (format !== 'deflate-raw') throw new TypeError(`format ${format} is not deflate-raw`);
    const inflater = new Inflate();
    const slicer = new TransformStream({ transform: enqueueSlices });
    const decoder = new TransformStream({
      start(controller) {
        inflater.ondata = bytes => bytes.length > 0 && controller.enqueue(bytes);
      },
      transform: bytes => inflater.push(bytes),
      flush: () => inflater.push(new Uint8Array(0), true),
    });
    Object.assign(this, {
      readable: slicer.readable.pipeThrough(decoder),
      writable: slicer.writable,
    });
  }
}
