const COPY_SQL = `UPDATE bests SET (sport, year) =
  (SELECT sport, substr(localDate, 1, 4) FROM activities WHERE id = activityId)`;

// Each best carries its activity's sport and year, so that the top of each is one index lookup.
export const ANALYSIS_INDEXES = [
  'DROP INDEX bests_ranking',
  'ALTER TABLE bests ADD COLUMN sport TEXT',
  'ALTER TABLE bests ADD COLUMN year TEXT',
  COPY_SQL,
  `CREATE INDEX bests_ranking
    ON bests (sport, year, key, CASE kind WHEN 'distance' THEN value ELSE -value END, kind, value)
    WHERE sport IS NOT NULL AND value > 0`,
  `CREATE TRIGGER bests_insert AFTER INSERT ON bests BEGIN
    ${COPY_SQL} WHERE activityId = NEW.activityId AND key = NEW.key;
  END`,
  `CREATE TRIGGER bests_activity_insert AFTER INSERT ON activities BEGIN
    ${COPY_SQL} WHERE activityId = NEW.id;
  END`,
  `CREATE TRIGGER bests_activity_update AFTER UPDATE OF sport, localDate ON activities BEGIN
    ${COPY_SQL} WHERE activityId = NEW.id;
  END`,
];
