import { z } from 'zod';

export const HEALTH_IMPORT_TASK_KIND = 'healthImport';

/** Inclusive local dates. A null date leaves that end of the range open. */
export const healthImportSchema = z
  .strictObject({
    fromDate: z.iso.date().nullable().default(null),
    toDate: z.iso.date().nullable().default(null),
  })
  .refine(({ fromDate, toDate }) => !fromDate || !toDate || fromDate <= toDate, {
    path: ['toDate'],
    message: 'health_range_reversed',
  });
