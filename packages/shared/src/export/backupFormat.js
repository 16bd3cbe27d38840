// docs/data-formats.md describes the layout of a backup.
import { mapValues } from 'es-toolkit/object';
import { z } from 'zod';
import { LapwingError } from '../LapwingError.js';
import { parseInput } from '../schemas/parseInput.js';
import { entitlementSchema } from '../subscription/entitlement.js';
import { encodedTracksSchema } from '../sync/encodedTracks.js';

export const EXPORT_TASK_KIND = 'backupExport';
export const RESTORE_TASK_KIND = 'backupRestore';
export const RECOVERY_TASK_KIND = 'recovery';

/** The code with which file import refuses a backup, whose activity files hold only part of it. */
export const BACKUP_IMPORT_CODE = 'lapwing_backup';

export const MANIFEST_NAME = 'lapwing-backup.json';

// Rises whenever a backup gains a table or a field, since an earlier release would refuse those.
export const FORMAT_VERSION = 2;

const versionSchema = z.object({ formatVersion: z.int().positive() });
const manifestSchema = versionSchema.extend({
  createdAt: z.iso.datetime(),
  partCount: z.int().nonnegative(),
  recordCounts: z.record(z.string(), z.int().nonnegative()),
  // In format 1 this is `recordCounts.activities`.
  activityCount: z.int().nonnegative().optional(),
  proExpiresAt: entitlementSchema.shape.expiresAt,
  deviceSettings: z.record(z.string(), z.unknown()),
});

export const partSchema = z.strictObject({ records: z.unknown(), tracks: encodedTracksSchema });

export const getPartName = partIndex => `data/${String(partIndex + 1).padStart(6, '0')}.json`;

/** A backup that was unpacked and compressed again has its entries inside a directory. */
export const isManifestName = entryName => entryName.split('/').at(-1) === MANIFEST_NAME;

export const buildManifest = fields => ({ formatVersion: FORMAT_VERSION, ...fields });

export function parseManifest(value) {
  const { formatVersion } = parseInput(versionSchema, value, 'damaged_backup');
  if (formatVersion > FORMAT_VERSION) {
    const message = `formatVersion ${formatVersion} is above the supported ${FORMAT_VERSION}`;
    throw new LapwingError('backup_too_new', message);
  }
  return parseInput(manifestSchema, value, 'damaged_backup');
}

/** Counts records by table name. One that changes during an export is added twice. */
export function createRecordCounter() {
  const idsByTable = {};
  return {
    addIds(tableName, ids) {
      for (const id of ids) (idsByTable[tableName] ??= new Set()).add(id);
    },
    getCounts: () => mapValues(idsByTable, ids => ids.size),
  };
}
