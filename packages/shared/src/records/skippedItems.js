// A skipped item names a record that an export, a restore, a sync or a recovery had to leave out.
import { attempt } from 'es-toolkit/util';
import { z } from 'zod';
import { buildDefaultTitle } from '../activity/defaultTitle.js';
import { toLocalDate } from '../calc/localTime.js';
import { MAX_TITLE_LENGTH } from '../constants/limits.js';
import { hasLiveImport } from './liveness.js';
import { recordIdSchema } from './recordType.js';

export const skippedItemSchema = z.object({
  tableName: recordIdSchema,
  id: recordIdSchema.catch('?'),
  name: z.string().min(1).max(MAX_TITLE_LENGTH).nullable().catch(null),
  localDate: z.iso.date().nullable().catch(null),
});

export const getItemKey = ({ tableName, id }) => `${tableName} ${id}`;

/** The result of `readValue`, or undefined if it throws. */
const tryReading = readValue => attempt(readValue)[1] ?? undefined;

/** The item for a `record` of any shape. */
export function toSkippedItem(tableName, record) {
  const getValue = name => record?.fields?.[name]?.[0];
  const activity = {
    ...(getValue('identity') ?? getValue('measurement')),
    ...getValue('sport'),
    utcOffsetS: getValue('measurement')?.summary?.utcOffsetS ?? 0,
  };
  return skippedItemSchema.parse({
    tableName,
    id: record?.id,
    name: getValue('name') ?? getValue('title') ?? tryReading(() => buildDefaultTitle(activity)),
    localDate:
      getValue('date') ?? tryReading(() => toLocalDate(activity.startTimeMs, activity.utcOffsetS)),
  });
}

/** `[item]` for `record`, or `[]` if it is known to be deleted. */
export const describeSkippedRecord = (tableName, record) =>
  record?.fields && tryReading(() => hasLiveImport(record)) === false
    ? []
    : [toSkippedItem(tableName, record)];

/** The item for a row of `activities`, or whatever of its `{id, title, localDate}` is readable. */
export const describeSkippedActivity = ({ id, title, localDate }) =>
  skippedItemSchema.parse({ tableName: 'sources', id, name: title, localDate });

/** The item for an entry of an export that is incomplete. */
export const describeSkippedFile = name => ({
  tableName: 'files',
  id: name,
  name,
  localDate: null,
});
