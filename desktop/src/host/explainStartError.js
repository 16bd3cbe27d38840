import { statfs } from 'node:fs/promises';
import { LapwingError } from '@lapwing/shared/LapwingError.js';

// SQLite reports some writes to a full disk as I/O errors.
const MIN_FREE_BYTE_COUNT = 2 ** 20;

const FULL_PATTERN = /^(storage_full|ENOSPC|EDQUOT|SQLITE_FULL)$/;
const UNUSABLE_PATTERN =
  /^(database_error|file_error|EACCES|EPERM|EROFS|EEXIST|ENOENT|ENOTDIR|EISDIR|EIO|SQLITE_\w+)$/;

const isDiskFull = directory =>
  statfs(directory).then(
    ({ bavail, bsize }) => bavail * bsize < MIN_FREE_BYTE_COUNT,
    () => false,
  );

/** For a failure of the storage under `dataDirectory`, an error that says what to do. Else `cause`. */
export async function explainStartError(cause, dataDirectory) {
  const isUnusable = UNUSABLE_PATTERN.test(cause.code);
  if (FULL_PATTERN.test(cause.code) || (isUnusable && (await isDiskFull(dataDirectory)))) {
    const message = `The disk that holds ${dataDirectory} is full. Free some space, then start Lapwing again.`;
    return new LapwingError('storage_full', message, { cause });
  }
  if (!isUnusable) return cause;
  const message =
    `${dataDirectory} cannot be read or written (${cause.message}). Give your user read and write ` +
    'access to it and its files, or set LAPWING_DATA_DIRECTORY to a copy of it elsewhere.';
  return new LapwingError('data_directory_unusable', message, { cause });
}
