// At four UTF-8 bytes a code point, this stays under the 255 bytes that file systems allow.
const MAX_CODE_POINT_COUNT = 63;
const SUFFIX_CODE_POINT_COUNT = 12;

// react-native-fs parses a path as a URI on Android, which makes `#` and `%` special too.
const RESERVED_CHARACTERS = '/\\:*?"<>|#%';

/** Turns `fileName` into one path segment that every host accepts, keeping its extension. */
export function toPathSegment(fileName) {
  const codePoints = Array.from(fileName, character =>
    character < ' ' || RESERVED_CHARACTERS.includes(character) ? '_' : character,
  );
  codePoints.splice(
    MAX_CODE_POINT_COUNT - SUFFIX_CODE_POINT_COUNT,
    codePoints.length - MAX_CODE_POINT_COUNT,
  );
  return codePoints.join('').replace(/^\.*$/, '_');
}
