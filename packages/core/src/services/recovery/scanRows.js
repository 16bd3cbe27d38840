import { appendToGroup } from '@lapwing/shared/collections.js';

const COLUMN_PATTERN = /(\w+) (TEXT|INTEGER|REAL)\b([^,]*)/g;

/** `[{name, pattern}]` for the column definitions in `sql`. `pattern` matches a letter of a signature. */
export const parseColumns = sql =>
  [...sql.matchAll(COLUMN_PATTERN)].map(([, name, type, constraints]) => ({
    name,
    pattern: `[${type === 'TEXT' ? 't' : 'n'}${constraints.includes('NOT NULL') ? '' : '0'}]`,
  }));

/**
 * How scanRows recognizes the rows of a table, by the types of their `columns`. Unless `isOpenEnded`, a
 * row has no further ones. A row's key is its first `keyLength` values. With `treeNames`, it must also
 * be reachable from the root page of one of those tables, as tables of one shape require. Where the
 * schema has no such root, `isOwnRow(row)` can decide instead; see readRows.
 */
export function defineShape(
  columns,
  { hasRowid = true, isOpenEnded, keyLength = 1, treeNames, isOwnRow = () => true } = {},
) {
  const letters = columns.map(({ pattern }) => pattern).join('');
  const pattern = new RegExp(`^${hasRowid ? 'T' : 'I'}${letters}${isOpenEnded ? '' : '$'}`);
  return { columns, pattern, keyLength, treeNames, isOwnRow };
}

/** defineShape for the table that one of the statements in `schema` creates. */
export function defineTableShape(schema, tableName, options) {
  const sql = schema.find(text => text.startsWith(`CREATE TABLE ${tableName} (`));
  return defineShape(parseColumns(sql), { hasRowid: !sql.endsWith('WITHOUT ROWID'), ...options });
}

const SCHEMA_SHAPE = defineShape(
  parseColumns(
    'type TEXT, name TEXT, tableName TEXT, rootPage INTEGER NOT NULL, sql TEXT NOT NULL',
  ),
  { keyLength: 2 },
);

/**
 * Finds the rows of `shapes` in all of `pages`, from openSqlitePages, and keeps only their keys and page
 * numbers in memory. It awaits `onProgress(fraction)` for each page.
 */
export async function scanRows(pages, shapes, onProgress) {
  const indexesByShape = new Map([SCHEMA_SHAPE, ...shapes].map(shape => [shape, new Map()]));
  const shapesBySignature = new Map();
  const childrenByPage = new Map();
  const treesByShape = new Map();
  const freePageNumbers = await pages.readFreePageNumbers();

  function listShapes({ signature }) {
    if (!shapesBySignature.has(signature))
      shapesBySignature.set(
        signature,
        [...indexesByShape.keys()].filter(({ pattern }) => pattern.test(signature)),
      );
    return shapesBySignature.get(signature);
  }

  const readKey = async (cell, shape) => (await pages.readValues(cell, shape.keyLength))?.join(' ');

  /**
   * Every readable version of the rows with `key`. `isTableExpected` says that a table without a root
   * has lost its row of the schema, and was not dropped.
   */
  async function readRows(shape, key, { isTableExpected = false } = {}) {
    const tree = treesByShape.get(shape);
    const isRootLost = isTableExpected && tree?.size === 0;
    const rows = [];
    for (const pageNumber of indexesByShape.get(shape).get(key) ?? []) {
      if (isRootLost ? freePageNumbers.has(pageNumber) : tree?.has(pageNumber) === false) continue;
      for (const cell of (await pages.readPage(pageNumber)).cells) {
        if (!listShapes(cell).includes(shape) || (await readKey(cell, shape)) !== key) continue;
        const values = await pages.readValues(cell, shape.columns.length);
        if (values)
          rows.push(
            Object.fromEntries(shape.columns.map(({ name }, index) => [name, values[index]])),
          );
      }
    }
    return isRootLost ? rows.filter(shape.isOwnRow) : rows;
  }

  for (const [pageIndex, pageNumber] of pages.pageNumbers.entries()) {
    await onProgress(pageIndex / pages.pageNumbers.length);
    const { cells, childPageNumbers } = await pages.readPage(pageNumber);
    if (childPageNumbers.length > 0) childrenByPage.set(pageNumber, childPageNumbers);
    for (const cell of cells) {
      for (const shape of listShapes(cell)) {
        const [index, key] = [indexesByShape.get(shape), await readKey(cell, shape)];
        if (key && index.get(key)?.at(-1) !== pageNumber) appendToGroup(index, key, pageNumber);
      }
    }
  }

  for (const shape of shapes.filter(({ treeNames }) => treeNames)) {
    const tree = new Set();
    for (const name of shape.treeNames)
      for (const { rootPage } of await readRows(SCHEMA_SHAPE, `table ${name}`)) tree.add(rootPage);
    for (const pageNumber of tree)
      childrenByPage.get(pageNumber)?.forEach(child => tree.add(child));
    treesByShape.set(shape, tree);
  }

  return {
    readRows,
    listKeys: shape => [...indexesByShape.get(shape).keys()],

    /** Whether the rows with `key` are only in free pages, and so have been deleted. */
    isDeleted: (shape, key) =>
      indexesByShape
        .get(shape)
        .get(key)
        .every(pageNumber => freePageNumbers.has(pageNumber)),
  };
}
