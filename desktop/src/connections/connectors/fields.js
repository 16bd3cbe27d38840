import { parseDateText } from '@lapwing/shared/archives/dateText.js';
import { buildSleepReading } from '@lapwing/shared/archives/exports/exportFields.js';
import { sumBy } from 'es-toolkit/math';
import { z } from 'zod';

// An id becomes a segment of a request's path.
export const itemIdSchema = z.union([z.int(), z.string().regex(/^[\w-]{1,200}$/)]);

export const defineIdSchema = (field, schema = itemIdSchema) =>
  z.object({ [field]: schema }).transform(item => item[field]);

export const itemListSchema = z.array(z.unknown());

/** A date or time as `{timeMs, utcOffsetS}`. Text without an offset is read as UTC. */
export const timeSchema = z.string().transform(text => parseDateText(text));

/** The offset between an instant and its wall-clock time, both from `timeSchema`. */
export const computeOffsetS = (time, localTime) =>
  localTime && Math.round((localTime.timeMs - time.timeMs) / 1000);

/** No reading for a night whose stages are all missing. */
export function listSleepReadings(endTime, ...stageDurationsS) {
  const asleepS = sumBy(stageDurationsS, durationS => durationS ?? 0);
  return endTime && asleepS > 0 ? [buildSleepReading(endTime, asleepS)] : [];
}
