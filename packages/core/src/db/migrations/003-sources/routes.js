export const ROUTES_SCHEMA = [
  // What the list shows, so that it parses no geometry.
  `CREATE TABLE routes (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    sortName TEXT NOT NULL,
    distanceM INTEGER NOT NULL,
    ascentM INTEGER,
    routeOutline TEXT NOT NULL
  )`,
];
