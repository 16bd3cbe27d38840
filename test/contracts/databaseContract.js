const insertItem = (...params) => ({ sql: 'INSERT INTO item VALUES (?, ?, ?)', params });
const listItems = database => database.queryRows('SELECT * FROM item ORDER BY id');

const createTables = database =>
  database.executeBatch([
    { sql: 'CREATE TABLE item (id INTEGER PRIMARY KEY, name TEXT, amount REAL)' },
    { sql: 'CREATE TABLE child (itemId INTEGER REFERENCES item (id) ON DELETE CASCADE)' },
  ]);

export const databaseContract = {
  async 'round-trips integers, fractions, text and null'(database, expect) {
    const rows = [
      { id: -1, name: null, amount: null },
      { id: 2, name: '', amount: 0.1 + 0.2 },
      { id: Number.MAX_SAFE_INTEGER, name: `Żółć 🏃 '); DROP TABLE item; --`, amount: -1e-7 },
    ];
    await createTables(database);
    await database.executeBatch(rows.map(row => insertItem(row.id, row.name, row.amount)));
    expect(await listItems(database)).toEqual(rows);
  },

  async 'binds the parameters of a query'(database, expect) {
    const sql = 'SELECT id FROM item WHERE amount > ? AND name = ? LIMIT ?';
    await createTables(database);
    await database.executeBatch([insertItem(1, 'a', 9), insertItem(2, 'a', 10.5)]);
    expect(await database.queryRows(sql, [10, 'a', 5])).toEqual([{ id: 2 }]);
    expect(await database.queryRows(sql, [11, 'a', 5])).toEqual([]);
  },

  async 'rolls a batch back when a statement fails, and stays usable'(database, expect) {
    await createTables(database);
    await expect(
      database.executeBatch([insertItem(1, 'a', 0), insertItem(1, 'b', 0), insertItem(2, 'c', 0)]),
    ).rejects.toMatchObject({ code: 'database_error' });
    await database.executeBatch([]);
    await database.executeBatch([insertItem(3, 'd', 0)]);
    expect(await listItems(database)).toEqual([{ id: 3, name: 'd', amount: 0 }]);
  },

  async 'enforces foreign keys'(database, expect) {
    const insertChild = { sql: 'INSERT INTO child VALUES (1)' };
    await createTables(database);
    await database.executeBatch([insertItem(1, 'a', 0), insertChild, { sql: 'DELETE FROM item' }]);
    await expect(database.executeBatch([insertChild])).rejects.toMatchObject({
      code: 'database_error',
    });
    expect(await database.queryRows('SELECT * FROM child')).toEqual([]);
  },

  async 'rejects an invalid query with database_error'(database, expect) {
    await expect(database.queryRows('SELECT * FROM absent')).rejects.toMatchObject({
      code: 'database_error',
    });
  },

  async 'rejects with storage_full and stores nothing when out of space'(database, expect) {
    await createTables(database);
    const [{ page_count: pageCount }] = await database.queryRows('PRAGMA page_count');
    await database.queryRows(`PRAGMA max_page_count = ${pageCount + 2}`);
    await expect(
      database.executeBatch([insertItem(1, 'x'.repeat(1_000_000), 0), insertItem(2, 'a', 0)]),
    ).rejects.toMatchObject({ code: 'storage_full' });
    expect(await listItems(database)).toEqual([]);
  },
};
