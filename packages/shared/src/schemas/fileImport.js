import { z } from 'zod';

export const FILE_IMPORT_TASK_KIND = 'fileImport';

export const fileImportSchema = z.object({
  taskId: z.string().nullable().default(null),
  // For sources that the user does not start, which never bring back a deleted activity.
  isAutomatic: z.boolean().default(false),
  files: z.array(
    z
      .object({
        path: z.string(),
        name: z.string().nullish(),
        // The user has chosen its directory, so it need not be an activity file.
        isInDirectory: z.boolean().default(false),
      })
      .transform(file => ({ ...file, name: file.name || file.path.split(/[\\/]/).pop() })),
  ),
});
