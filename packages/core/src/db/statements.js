import { chunk } from 'es-toolkit/array';

// SQLite 3.18, the oldest version on a supported phone, binds at most 999 variables a statement.
const MAX_VARIABLE_COUNT = 999;
const MAX_ID_COUNT = 900;

export function buildPlaceholders(values) {
  return values.map(() => '?').join(',');
}

// Each number of rows or ids makes another SQL text, whose compiled form takes up to 300 kB in the
// adapter's cache. These two functions allow only the maximum and the powers of two below it.
function padIds(ids) {
  const length = Math.min(MAX_ID_COUNT, 2 ** Math.ceil(Math.log2(ids.length)));
  return ids.concat(Array(length - ids.length).fill(ids[0]));
}

function splitRows(rows, maxRowCount) {
  const batches = [];
  for (let offset = 0; offset < rows.length;) {
    const remainingCount = rows.length - offset;
    const rowCount =
      remainingCount < maxRowCount ? 2 ** Math.floor(Math.log2(remainingCount)) : maxRowCount;
    batches.push(rows.slice(offset, (offset += rowCount)));
  }
  return batches;
}

/**
 * As few statements as cover `ids`. `buildSql(placeholders)` binds `leadingParams`, then the ids,
 * which can repeat and so must form an IN list.
 */
export function buildStatementsForIds(ids, buildSql, leadingParams = []) {
  return chunk(ids, MAX_ID_COUNT)
    .map(padIds)
    .map(batch => ({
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
  return splitRows(rows, Math.floor(MAX_VARIABLE_COUNT / columnNames.length)).map(batch => {
    const params = [];
    for (const row of batch) for (const name of columnNames) params.push(row[name] ?? null);
    return { sql: prefix + batch.map(() => tuple).join(','), params };
  });
}

/** Multi-row updates. The first key of `rows` identifies a row, and the others are set. */
export function buildUpdateStatements(tableName, rows) {
  const columnNames = Object.keys(rows[0] ?? {});
  const [keyName, ...valueNames] = columnNames;
  if (valueNames.length === 0) return [];
  const tuple = `(${buildPlaceholders(columnNames)})`;
  const batchSize = Math.floor(MAX_VARIABLE_COUNT / (columnNames.length + 1));
  return chunk(rows, batchSize).map(batch => ({
    // Android binds numbers and nulls with their types only if a statement starts with UPDATE.
    sql: `UPDATE ${tableName} SET (${valueNames}) = (
        WITH patch (${columnNames}) AS (VALUES ${batch.map(() => tuple)})
        SELECT ${valueNames}
        FROM patch WHERE patch.${keyName} = ${tableName}.${keyName}
      ) WHERE ${keyName} IN (${buildPlaceholders(batch)})`,
    params: [
      ...batch.flatMap(row => columnNames.map(name => row[name] ?? null)),
      ...batch.map(row => row[keyName]),
    ],
  }));
}
