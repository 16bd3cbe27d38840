const iteratorPrototype = Object.getPrototypeOf(Object.getPrototypeOf([].values()));

const NAMES_BY_OWNER = new Map([
  [
    globalThis,
    `Blob CompressionStream DecompressionStream Iterator MessageChannel ReadableStream Response
    TextDecoder TextDecoderStream TextEncoderStream TransformStream WebAssembly WritableStream
    crypto structuredClone`,
  ],
  [Array, 'fromAsync'],
  [Array.prototype, 'toSorted'],
  [Intl, 'DisplayNames ListFormat Locale PluralRules RelativeTimeFormat Segmenter'],
  [Map, 'groupBy'],
  [Object, 'groupBy'],
  [iteratorPrototype, 'drop every filter find flatMap forEach map reduce some take toArray'],
]);

/**
 * Removes from this Jest file's context what a phone lacks, or has without streams as with `Blob` and
 * `Response`. Returns a function that restores it.
 */
export function removeNodeGlobals() {
  const properties = [...NAMES_BY_OWNER]
    .flatMap(([owner, names]) =>
      names.split(/\s+/).map(name => [owner, name, Object.getOwnPropertyDescriptor(owner, name)]),
    )
    .filter(([, , descriptor]) => descriptor);
  properties.forEach(([owner, name]) => delete owner[name]);
  return () => properties.forEach(property => Object.defineProperty(...property));
}
