import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { observeDatabase } from '../observeDatabase.js';

/** Wraps a `database` adapter so that every write fails while `isFull()`. */
export function createFillableDatabase(database, isFull) {
  return observeDatabase(database, (_sqlTexts, isWrite) => {
    if (isWrite && isFull()) throw new LapwingError('storage_full', 'database or disk is full');
  });
}
