import { buildDeleteStatements, buildInsertStatements } from '../db/statements.js';

const JSON_COLUMNS = ['cursors', 'entitlement'];

function convertJsonColumns(source, convertValue) {
  const convertEntry = ([name, value]) => [
    name,
    JSON_COLUMNS.includes(name) ? convertValue(value) : value,
  ];
  return Object.fromEntries(Object.entries(source).map(convertEntry));
}

/** The peer that synced last comes first. */
export async function readPeers(database) {
  const sql = 'SELECT * FROM sync_peers ORDER BY IFNULL(lastSyncAtMs, pairedAtMs) DESC, id';
  return (await database.queryRows(sql, [])).map(row => convertJsonColumns(row, JSON.parse));
}

export function writePeer(database, peer) {
  const row = convertJsonColumns(peer, JSON.stringify);
  return database.executeBatch(
    buildInsertStatements('sync_peers', [row], { onConflict: 'REPLACE' }),
  );
}

/** Does nothing if the peer has been deleted meanwhile. */
export function updatePeer(database, peerId, changes, otherStatements = []) {
  const row = convertJsonColumns(changes, JSON.stringify);
  const assignments = Object.keys(row).map(name => `${name} = ?`);
  const sql = `UPDATE sync_peers SET ${assignments.join(', ')} WHERE id = ?`;
  return database.executeBatch([
    { sql, params: [...Object.values(row), peerId] },
    ...otherStatements,
  ]);
}

export function deletePeer(database, peerId) {
  return database.executeBatch(buildDeleteStatements('sync_peers', 'id', [peerId]));
}
