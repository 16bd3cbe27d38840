import { mkdirSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import Database from 'better-sqlite3';
import { OWNER_ONLY_DIRECTORY_MODE } from '../adapters/fileModes.js';

const INVALID_CONTENT_CODES = ['SQLITE_NOTADB', 'SQLITE_CORRUPT'];

/**
 * Creates `dataDirectory` for its owner only and locks it. Returns the function that unlocks it, or
 * throws `already_running`.
 */
export function lockDataDirectory(dataDirectory) {
  mkdirSync(dataDirectory, { recursive: true, mode: OWNER_ONLY_DIRECTORY_MODE });
  const lockPath = join(dataDirectory, 'host.lock');
  // Node has no file locks. SQLite's are the system's, so a crash leaves no stale lock.
  const connection = new Database(lockPath, { timeout: 0 });
  try {
    connection.pragma('journal_mode = MEMORY');
    connection.exec('BEGIN EXCLUSIVE');
  } catch (error) {
    connection.close();
    if (error.code === 'SQLITE_BUSY')
      throw new LapwingError('already_running', `another host has locked ${dataDirectory}`);
    if (!INVALID_CONTENT_CODES.includes(error.code)) throw error;
    // The file could be read, so no host has it locked.
    truncateSync(lockPath);
    return lockDataDirectory(dataDirectory);
  }
  return () => void connection.close();
}
