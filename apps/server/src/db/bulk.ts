import { setImmediate as nextTurn } from 'node:timers/promises';
import { PrimitiveValueListNode, sql, ValuesNode } from 'kysely';
import type { AlertRow, Database } from './schema';

/** Sets the same columns on many alerts, each to its own values, in one statement. */
export async function updateAlerts<Column extends keyof AlertRow>(
  db: Database,
  rows: readonly Pick<AlertRow, 'seq' | Column>[],
  columns: readonly Column[],
): Promise<void> {
  if (rows.length === 0) return;
  const names = ['seq' as const, ...columns];
  // The nodes of Kysely's own bulk insert, since a template for each value takes longer to compile than to run.
  const values = ValuesNode.create(
    rows.map((row) => PrimitiveValueListNode.create(names.map((name) => row[name]))),
  );
  const assignments = columns.map((column) => sql`${sql.ref(column)} = ${sql.ref(`v.${column}`)}`);
  await sql`
    with v(${sql.join(names.map((name) => sql.ref(name)))}) as (${{ toOperationNode: () => values }})
    update alerts set ${sql.join(assignments)} from v where alerts.seq = v.seq`.execute(db);
}

/** Walks a table by its key. SQLite blocks the event loop, so requests get a turn between pages. */
export async function* pages<Row>(read: (lastRow: Row | undefined) => Promise<Row[]>): AsyncGenerator<Row[]> {
  for (let page = await read(undefined); page.length > 0; page = await read(page.at(-1))) {
    yield page;
    await nextTurn();
  }
}
