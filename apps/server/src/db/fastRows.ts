import type Sqlite from 'better-sqlite3';
import type { SqliteDatabase, SqliteStatement } from 'kysely';

/** Lists of values make many statements that differ only in their length, so not all are kept. */
const STATEMENTS_KEPT = 300;
const LONGEST_STATEMENT_KEPT = 2000;

/** Builds row objects in JavaScript, which takes half the time that better-sqlite3's native code does. */
function readRows(statement: Sqlite.Statement, parameters: readonly unknown[]) {
  const rows = statement.raw().all(parameters) as unknown[][];
  if (rows.length === 0) return rows;
  const names = statement.columns().map(({ name }) => name);
  const blank = Object.fromEntries(names.map((name): [string, unknown] => [name, null]));
  return rows.map((values) => {
    const row = { ...blank };
    for (let column = 0; column < names.length; column++) row[names[column]!] = values[column];
    return row;
  });
}

/** Also prepares each statement only once: a check repeats a few of them many thousand times. */
export function withFastRows(database: Sqlite.Database): SqliteDatabase {
  const prepared = new Map<string, SqliteStatement>();

  function prepare(sql: string): SqliteStatement {
    const statement = database.prepare(sql);
    return {
      reader: statement.reader,
      all: (parameters) => readRows(statement, parameters),
      run: (parameters) => statement.run(parameters),
      iterate: (parameters) => statement.raw(false).iterate(parameters),
    };
  }

  return {
    close: () => database.close(),
    get inTransaction() {
      return database.inTransaction;
    },
    prepare(sql) {
      // A pragma takes effect as it is prepared.
      if (sql.length > LONGEST_STATEMENT_KEPT || sql.startsWith('pragma')) return prepare(sql);
      if (prepared.size > STATEMENTS_KEPT) prepared.clear();
      if (!prepared.has(sql)) prepared.set(sql, prepare(sql));
      return prepared.get(sql)!;
    },
  };
}
