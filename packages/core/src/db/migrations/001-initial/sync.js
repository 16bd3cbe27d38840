export const SYNC_SCHEMA = [
  // Each peer's shared secret is in the secure store.
  `CREATE TABLE sync_peers (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    address TEXT,
    pairedAtMs INTEGER NOT NULL,
    lastSyncAtMs INTEGER,
    cursors TEXT NOT NULL,
    entitlement TEXT NOT NULL
  )`,
];
