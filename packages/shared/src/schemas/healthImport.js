import { z } from 'zod';
import { defineNullable } from './fields.js';

export const HEALTH_IMPORT_TASK_KIND = 'healthImport';

/** Inclusive local dates. A null date leaves that end of the range open. */
export const healthImportSchema = z
  .strictObject({
    fromDate: defineNullable(z.iso.date()),
    toDate: defineNullable(z.iso.date()),
  })
  .refine(({ fromDate, toDate }) => !fromDate || !toDate || fromDate <= toDate, {
    path: ['toDate'],
    message: 'health_range_reversed',
  });
