/**
 * Wraps a `database` adapter to count its calls. `beforeCall(sqlTexts, isWrite)` can record them, or
 * throw to simulate a failure.
 */
export function observeDatabase(database, beforeCall) {
  let callCount = 0;
  return {
    ...database,
    getCallCount: () => callCount,
    async queryRows(sql, params) {
      callCount++;
      beforeCall?.([sql], false);
      return database.queryRows(sql, params);
    },
    async executeBatch(statements) {
      callCount++;
      beforeCall?.(
        statements.map(({ sql }) => sql),
        true,
      );
      return database.executeBatch(statements);
    },
  };
}
