// State of this device alone, such as cursors. It is neither synced nor exported.
import { parseStoredJson } from '../db/storedValues.js';

export async function readDeviceId(database) {
  const [device] = await database.queryRows('SELECT id FROM device', []);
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
