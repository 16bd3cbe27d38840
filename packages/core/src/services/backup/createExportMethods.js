import { createZipWriter } from '@lapwing/shared/archives/zipWriter.js';
import { getToday } from '@lapwing/shared/calc/localTime.js';
import { UNIT_SYSTEMS } from '@lapwing/shared/calc/units.js';
import {
  ACTIVITY_FILE_FORMATS,
  buildActivityFileName,
  toExportedActivity,
} from '@lapwing/shared/export/activityFiles.js';
import { EXPORT_TASK_KIND } from '@lapwing/shared/export/backupFormat.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { pageRequestSchema } from '@lapwing/shared/list/listQuery.js';
import { activityIdsSchema } from '@lapwing/shared/schemas/activityChanges.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { z } from 'zod';
import { runCancellableTask } from '../../runtime/createTaskRunner.js';
import { createTimeSlicer } from '../../runtime/createTimeSlicer.js';
import { estimateActivityFiles, writeActivityCsv, writeActivityFiles } from './activityExports.js';
import { createExportFileWriter } from './createExportFileWriter.js';
import { writeBackup } from './writeBackup.js';

const CSV_FORMAT_SHAPE = {
  unitSystem: z.enum(UNIT_SYSTEMS).default('metric'),
  hasDecimalComma: z.boolean().default(false),
};
const backupRequestSchema = z.strictObject({
  taskId: z.string().optional(),
  hasActivityFiles: z.boolean().default(false),
  ...CSV_FORMAT_SHAPE,
  deviceSettings: z.record(z.string(), z.json()).default({}),
});
const activityRequestSchema = z.strictObject({
  activityId: z.string(),
  format: z.enum(Object.keys(ACTIVITY_FILE_FORMATS)),
});
const listRequestSchema = pageRequestSchema.pick({ filter: true, sort: true }).extend({
  ...CSV_FORMAT_SHAPE,
  activityIds: activityIdsSchema.optional(),
  format: z.enum(['csv', 'files']).default('csv'),
});

/** Each `export` method resolves a temporary file, `{path, fileName, mimeType, sizeBytes, skippedItems}`. */
export function createExportMethods({ fileSystem, taskRunner, ...library }) {
  const { clock, activityReader } = library;
  // Separate writers, so that exporting one activity does not delete an unsaved backup.
  const writeBackupFile = createExportFileWriter(fileSystem);
  const writeSingleFile = createExportFileWriter(fileSystem);

  function writeTextFile(file, writeContent) {
    const encoder = new TextEncoder();
    const yieldIfDue = createTimeSlicer();
    return writeSingleFile(file, writeBytes =>
      writeContent(text => writeBytes(encoder.encode(text)).then(yieldIfDue)),
    );
  }

  return {
    /** Resolves null if it is cancelled. */
    async exportBackup(input = {}) {
      const request = parseInput(backupRequestSchema, input);
      const file = {
        fileName: `lapwing-backup-${getToday(clock)}.zip`,
        mimeType: 'application/zip',
      };
      const identity = { taskId: request.taskId, kind: EXPORT_TASK_KIND };
      return runCancellableTask(taskRunner, identity, task =>
        writeBackupFile(file, writeBytes => writeBackup(library, { request, task }, writeBytes)),
      );
    },

    estimateActivityFiles: () => estimateActivityFiles(library),

    async exportActivity(input) {
      const { activityId, format } = parseInput(activityRequestSchema, input);
      const record = await activityReader.readActivity(activityId);
      if (format === 'gpx' && !record.measurement.route) {
        throw new LapwingError('gpx_needs_route', `activityId ${activityId} has no positions`);
      }
      const exported = toExportedActivity(record, await activityReader.readTrack(record));
      const { mimeType, generateText } = ACTIVITY_FILE_FORMATS[format];
      const fileName = buildActivityFileName(exported.activity, format);
      return writeTextFile({ fileName, mimeType }, async writeText => {
        for (const text of generateText(exported)) await writeText(text);
      });
    },

    /** The matches of `filter`, or only `activityIds`, as a table or as a ZIP of activity files. */
    async exportList(input = {}) {
      const request = parseInput(listRequestSchema, input);
      const baseName = `lapwing-activities-${getToday(clock)}`;
      if (request.format === 'csv') {
        const file = { fileName: `${baseName}.csv`, mimeType: 'text/csv' };
        return writeTextFile(file, writeText => writeActivityCsv(library, request, writeText));
      }
      return writeSingleFile(
        { fileName: `${baseName}.zip`, mimeType: 'application/zip' },
        async writeBytes => {
          const zipWriter = createZipWriter(writeBytes, createTimeSlicer());
          const skippedItems = await writeActivityFiles(library, zipWriter, null, request);
          await zipWriter.close();
          return skippedItems;
        },
      );
    },
  };
}
