import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import type { AlertRow, Database } from './schema';

/** A query that gives `rows` back. They travel as one JSON value, so the statement is the same for any number. */
export function selectRows<Row>(rows: readonly Row[], columns: readonly (keyof Row & string)[]) {
  const json = JSON.stringify(rows.map((row) => columns.map((column) => row[column])));
  const values = columns.map((column, index) => `jsonb_extract(value, '$[${index}]') as ${column}`);
  return sql`select ${sql.raw(values.join())} from jsonb_each(${json})`;
}

/** For `where(column, 'in', ...)` with a list of any length. */
export const listOf = <Value extends string | number>(values: readonly Value[]) =>
  sql<Value>`(select value from json_each(${JSON.stringify(values)}))`;

/** Sets the same columns on many alerts, each to its own values, in one statement. */
export async function updateAlerts<Column extends keyof AlertRow>(
  db: Database,
  rows: readonly Pick<AlertRow, 'seq' | Column>[],
  columns: readonly Column[],
): Promise<void> {
  if (rows.length === 0) return;
  const assignments = columns.map((column) => `${column} = given.${column}`);
  await sql`
    update alerts set ${sql.raw(assignments.join())}
    from (${selectRows(rows, ['seq', ...columns])}) as given where alerts.seq = given.seq`.execute(db);
}

/** Walks a table by its key. SQLite blocks the event loop, so requests get a turn between pages. */
export async function* pages<Row>(read: (lastRow: Row | undefined) => Promise<Row[]>): AsyncGenerator<Row[]> {
  for (let page = await read(undefined); page.length > 0; page = await read(page.at(-1))) {
    yield page;
    await nextTurn();
  }
}

export const chunksOf = <Item>(items: readonly Item[], size: number): Item[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

const LONGEST_TURN_MS = 5;
let turnEndsAt = 0;
let comingTurn: Promise<void> | undefined;

function startTurn() {
  comingTurn = undefined;
  turnEndsAt = performance.now() + LONGEST_TURN_MS;
}

/** Await it at each step of a long loop. All such loops share a few milliseconds, and then requests get a turn. */
export async function giveWay(): Promise<void> {
  while (performance.now() >= turnEndsAt) await (comingTurn ??= nextTurn().then(startTurn));
}
