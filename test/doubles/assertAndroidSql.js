const MAX_VARIABLE_COUNT = 999;

const LITERAL_OR_COMMENT_PATTERN = /'[^']*'|"[^"]*"|--.*|\/\*[^]*?\*\//g;
const INNERMOST_PARENTHESES_PATTERN = /(\w*)\s*\(([^()]*)\)/g;

const NEWER_FUNCTION_NAMES = `
  a?cosh? a?sinh? a?tanh? atan2 ceil ceiling concat concat_ws degrees exp floor format i?if
  jsonb?(_\\w+)? ln log log10 log2 median mod octet_length percentile\\w* pi pow power radians sign
  sqrt string_agg substring timediff trunc unhex unistr unixepoch`;

const NEWER_SYNTAX_PATTERNS = [
  new RegExp(`\\b(${NEWER_FUNCTION_NAMES.trim().split(/\s+/).join('|')})\\s*\\(`, 'i'),
  /\bDO\s+(UPDATE|NOTHING)\b/i,
  /\)\s*(OVER\b|FILTER\s*\(|STRICT\b|STORED\b|VIRTUAL\b)/i,
  /\b(RETURNING|TRUE|FALSE|MATERIALIZED|sqlite_schema|pragma_table_(list|xinfo))\b/i,
  /\bNULLS\s+(FIRST|LAST)\b/i,
  /\bALTER\s+TABLE\s+\S+\s+(DROP\b|RENAME\s+(?!TO\b))/i,
  /\bGENERATED\s+ALWAYS\b|\bROWID\s*,\s*STRICT\b/i,
  /\b(RIGHT|FULL)\s+(OUTER\s+)?JOIN\b/i,
  /\bIS\s+(NOT\s+)?DISTINCT\s+FROM\b/i,
  /\b(UPDATE|DELETE\s+FROM|INSERT\s+INTO)\s+\w+\s+AS\b/i,
  /\bVACUUM\s+INTO\b/i,
  /\bUSING\s+(fts5|rtree)\b/i,
  /->|\b\d+_\d/,
];

/** Finds the clauses that are new only at one nesting level, collapsing `code` from the inside. */
function findNewerClause(code) {
  const groups = [...code.matchAll(INNERMOST_PARENTHESES_PATTERN)];
  if (groups.length === 0) return /\bUPDATE\b[^;]*\bSET\b[^;]*\bFROM\b/i.exec(code)?.[0];
  const orderedAggregate = groups.find(
    ([, name, body]) => /^group_concat$/i.test(name) && /\bORDER\s+BY\b/i.test(body),
  );
  return (
    orderedAggregate?.[0] ?? findNewerClause(code.replace(INNERMOST_PARENTHESES_PATTERN, '$1 _ '))
  );
}

/** Throws if `sql` would not compile on SQLite 3.18, the version that Android 8 ships. */
export function assertAndroidSql(sql) {
  const code = sql.replace(LITERAL_OR_COMMENT_PATTERN, ' _ ');
  const variableCount = code.split('?').length - 1;
  if (variableCount > MAX_VARIABLE_COUNT) {
    throw new Error(`too many SQL variables: ${variableCount} exceeds ${MAX_VARIABLE_COUNT}`);
  }
  const newerSyntax =
    NEWER_SYNTAX_PATTERNS.map(pattern => pattern.exec(code)?.[0]).find(Boolean) ??
    findNewerClause(code);
  if (newerSyntax) throw new Error(`SQLite 3.18 does not support "${newerSyntax}" in: ${sql}`);
}
