import { z } from 'zod';

export const FILE_IMPORT_TASK_KIND = 'fileImport';

export const fileImportSchema = z.object({
  taskId: z.string().nullable().default(null),
  // For sources that the user does not start, which never bring back a deleted activity.
  isAutomatic: z.boolean().default(false),
  files: z.array(
    z
      .object({ path: z.string(), name: z.string().nullish() })
      .transform(({ path, name }) => ({ path, name: name || path.split(/[\\/]/).pop() })),
  ),
});
