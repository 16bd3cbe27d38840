// State of this device alone, such as cursors. It is neither synced nor exported.
import { parseStoredJson, reportDamagedValue } from '../db/storedValues.js';

export async function readDeviceId(database) {
  const [device] = await database.queryRows('SELECT id FROM device', []);
  if (!device?.id) throw reportDamagedValue(database, 'the table device');
  return device.id;
}

export async function readLocalValue(database, key) {
  const [row] = await database.queryRows('SELECT value FROM local_values WHERE key = ?', [key]);
  return row ? parseStoredJson(database, row.value) : null;
}

export function buildLocalValueStatement(key, value) {
  return {
    sql: 'INSERT OR REPLACE INTO local_values (key, value) VALUES (?, ?)',
    params: [key, JSON.stringify(value)],
  };
}

export const writeLocalValue = (database, key, value) =>
  database.executeBatch([buildLocalValueStatement(key, value)]);

/** The time of the earliest change that no export or sync holds. */
export const UNCOPIED_SINCE_KEY = 'uncopiedSinceMs';

export const buildUncopiedChangeStatement = timeMs => ({
  sql: 'INSERT OR IGNORE INTO local_values (key, value) VALUES (?, ?)',
  params: [UNCOPIED_SINCE_KEY, JSON.stringify(timeMs)],
});

export const MARK_COPIED_STATEMENT = {
  sql: 'DELETE FROM local_values WHERE key = ?',
  params: [UNCOPIED_SINCE_KEY],
};
