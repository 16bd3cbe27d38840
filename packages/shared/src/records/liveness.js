// Whether a record exists. Each creation or import adds `import:<batchId>`, `{importedAtMs, isUndone}`,
// and a deletion adds `deleted:<batchId>` for those that its device knows. A deletion can have flags:
//   isImmediate  "Delete now": the record is purged at once
//   isInherited  it was taken from a deleted duplicate, and ends when that returns
//   isRevocable  an automatic import may bring the record back
import { getEditTimeMs, getValue, writeFields } from './fields.js';
import { MILLISECONDS_PER_DAY } from '../constants/time.js';

export const RETENTION_DAY_COUNT = 30;
export const RETENTION_MS = RETENTION_DAY_COUNT * MILLISECONDS_PER_DAY;

export const IMPORT_PREFIX = 'import:';
export const DELETION_PREFIX = 'deleted:';

/** `[{batchId, importedAtMs, isUndone, deletion}]`. */
export function listImports(record) {
  const imports = [];
  for (const name in record.fields) {
    const value = name.startsWith(IMPORT_PREFIX) && getValue(record, name);
    if (!value) continue;
    const batchId = name.slice(IMPORT_PREFIX.length);
    const { importedAtMs, isUndone } = value;
    const deletion = getValue(record, DELETION_PREFIX + batchId);
    imports.push({ batchId, importedAtMs, isUndone, deletion });
  }
  return imports;
}

const hasEdits = record => Object.keys(record.fields).some(name => getEditTimeMs(record, name));

/** An undone import keeps a record that the user has edited. */
export const hasLiveImport = record =>
  listImports(record).some(
    ({ isUndone, deletion }) => !deletion && (!isUndone || hasEdits(record)),
  );

export const writeImport = (record, { batchId, importedAtMs, isUndone = false }, version) =>
  writeFields(record, { [IMPORT_PREFIX + batchId]: { importedAtMs, isUndone } }, version, {
    isEdit: false,
  });

/** Sets the deletion of each of the record's imports. */
export function writeDeletion(record, deletion, version) {
  const entries = listImports(record).map(({ batchId }) => [DELETION_PREFIX + batchId, deletion]);
  return writeFields(record, Object.fromEntries(entries), version, { isEdit: false });
}

/** `deletedAtMs` is when this device saw the record stop being live. */
export function isPurgeDue(record, deletedAtMs, nowMs) {
  const imports = listImports(record);
  const isImmediate = imports.length > 0 && imports.every(({ deletion }) => deletion?.isImmediate);
  return isImmediate || nowMs >= deletedAtMs + RETENTION_MS;
}

const isTombstoneField = name =>
  name === 'identity' || name.startsWith(IMPORT_PREFIX) || name.startsWith(DELETION_PREFIX);

export const isTombstone = record => Object.keys(record.fields).every(isTombstoneField);

/** What remains after a purge: enough to recognize a copy, but no location or text. */
export const toTombstone = record =>
  isTombstone(record)
    ? record
    : {
        id: record.id,
        fields: Object.fromEntries(
          Object.entries(record.fields).filter(([name]) => isTombstoneField(name)),
        ),
      };
