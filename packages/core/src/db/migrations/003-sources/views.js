const buildEquipmentKeyTriggerSql = (event, rowName) =>
  `CREATE TRIGGER activities_equipment_key_${event.toLowerCase()} AFTER ${event} ON activity_equipment
  BEGIN
    UPDATE activities SET equipmentKey = (
      SELECT MIN(nameKey) FROM activity_equipment CROSS JOIN equipment ON equipment.id = equipmentId
      WHERE activityId = activities.id
    ) WHERE id = ${rowName}.activityId;
  END`;

export const VIEWS_SCHEMA = [
  'ALTER TABLE activities ADD COLUMN tagsKey TEXT',
  'ALTER TABLE activities ADD COLUMN deviceKey TEXT',
  'ALTER TABLE activities ADD COLUMN equipmentKey TEXT',
  'ALTER TABLE equipment ADD COLUMN nameKey TEXT',
  buildEquipmentKeyTriggerSql('INSERT', 'NEW'),
  buildEquipmentKeyTriggerSql('DELETE', 'OLD'),
  ...Object.entries({
    avgCadence: 'round(avgCadence * 1000)',
    rpe: 'rpe',
    equipment: 'equipmentKey',
    tags: 'tagsKey',
    deviceName: 'deviceKey',
  }).map(
    ([field, keySql]) =>
      `CREATE INDEX activities_by_${field} ON activities (${keySql}, localStartMs) WHERE deleted = 0`,
  ),
  'CREATE INDEX activities_multisport ON activities (multisportKey) WHERE multisportKey IS NOT NULL',

  // The result of buildPath. A row never changes and its pathId is never reused, so whatever was
  // computed from a pathId stays valid.
  `CREATE TABLE activity_paths (
    pathId INTEGER PRIMARY KEY AUTOINCREMENT,
    activityId TEXT NOT NULL UNIQUE,
    isRanked INTEGER NOT NULL,
    lengthM INTEGER NOT NULL,
    startLat REAL NOT NULL,
    startLon REAL NOT NULL,
    south REAL NOT NULL,
    west REAL NOT NULL,
    north REAL NOT NULL,
    east REAL NOT NULL,
    path TEXT NOT NULL
  )`,
  'CREATE INDEX activity_paths_shape ON activity_paths (south, north, startLat, lengthM, west, east)',
];
