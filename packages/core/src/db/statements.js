// SQLite 3.18, the oldest version on a supported phone, binds at most 999 variables a statement.
const MAX_VARIABLE_COUNT = 999;
const MAX_ID_COUNT = 900;

export function splitIntoBatches(items, batchSize) {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, batchIndex) =>
    items.slice(batchIndex * batchSize, (batchIndex + 1) * batchSize),
  );
}

export function buildPlaceholders(values) {
  return values.map(() => '?').join(',');
}

/** As few statements as cover `ids`. `buildSql(placeholders)` binds `leadingParams`, then the ids. */
export function buildStatementsForIds(ids, buildSql, leadingParams = []) {
  return splitIntoBatches(ids, MAX_ID_COUNT).map(batch => ({
    sql: buildSql(buildPlaceholders(batch)),
    params: [...leadingParams, ...batch],
  }));
}

export async function queryRowsForIds(database, ids, buildSql, leadingParams) {
  const statements = buildStatementsForIds(ids, buildSql, leadingParams);
  const results = statements.map(({ sql, params }) => database.queryRows(sql, params));
  return (await Promise.all(results)).flat();
}

export function buildDeleteStatements(tableName, columnName, ids) {
  return buildStatementsForIds(
    ids,
    placeholders => `DELETE FROM ${tableName} WHERE ${columnName} IN (${placeholders})`,
  );
}

/**
 * Multi-row inserts of `rows`, whose keys are the column names. `expressions` maps further columns
 * to SQL, and `onConflict` is ABORT, IGNORE or REPLACE.
 */
export function buildInsertStatements(
  tableName,
  rows,
  { expressions = {}, onConflict = 'ABORT' } = {},
) {
  if (rows.length === 0) return [];
  const columnNames = Object.keys(rows[0]);
  const columnList = [...columnNames, ...Object.keys(expressions)].join(',');
  const tuple = `(${[buildPlaceholders(columnNames), ...Object.values(expressions)].join(',')})`;
  const prefix = `INSERT OR ${onConflict} INTO ${tableName} (${columnList}) VALUES `;
  return splitIntoBatches(rows, Math.floor(MAX_VARIABLE_COUNT / columnNames.length)).map(batch => {
    const params = [];
    for (const row of batch) for (const name of columnNames) params.push(row[name] ?? null);
    return { sql: prefix + batch.map(() => tuple).join(','), params };
  });
}
