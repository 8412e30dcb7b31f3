import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  Migrator,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  sql,
  type DatabaseConnection,
} from 'kysely';
import { messageOf, OperatorError } from '../errors';
import { withFastRows } from './fastRows';
import { MIGRATIONS } from './migrations';
import type { Database, Tables } from './schema';

const LOCK_WAIT_MS = 15_000;

/** Takes the write lock at the start, so what a transaction reads still holds when it writes, in any process. */
class LockingDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** SQLite can roll a schema change back, so a migration is all or nothing. */
class AtomicMigrationAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

/** Node's recursive mkdir never returns where a folder exists but answers ENOENT, as /proc does. */
function makeFolder(path: string) {
  if (existsSync(path)) return;
  if (dirname(path) !== path) makeFolder(dirname(path));
  try {
    mkdirSync(path);
  } catch (error) {
    if (!existsSync(path)) throw error;
  }
}

function connect(path: string): Database {
  makeFolder(dirname(path));
  // It holds push tokens, so only its owner may read it.
  closeSync(openSync(path, 'a', 0o600));
  const database = new Sqlite(path, { timeout: LOCK_WAIT_MS });
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  // Or each statement that changes many rows copies their pages to a temporary file first.
  database.pragma('temp_store = MEMORY');
  database.pragma('foreign_keys = ON');
  const config = { database: withFastRows(database) };
  const dialect = new SqliteDialect(config);
  dialect.createDriver = () => new LockingDriver(config);
  dialect.createAdapter = () => new AtomicMigrationAdapter();
  return new Kysely<Tables>({ dialect });
}

async function migrate(db: Database) {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  const { rows: applied } = tables.some(({ name }) => name === 'kysely_migration')
    ? await sql<{ name: string }>`select name from kysely_migration`.execute(db)
    : { rows: [] };
  if (applied.some(({ name }) => !(name in MIGRATIONS))) {
    throw new Error(
      'it was written by a newer version of flight-price-tracker. Upgrade, or restore a backup.',
    );
  }
  if (applied.length === Object.keys(MIGRATIONS).length) return;
  // Or rebuilding a table would delete every row that refers to it. It cannot be set inside a transaction.
  await sql`pragma foreign_keys = off`.execute(db);
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => MIGRATIONS },
  }).migrateToLatest();
  if (error) throw error;
  await sql`pragma foreign_keys = on`.execute(db);
}

export async function openDatabase(path: string): Promise<Database> {
  let db: Database | undefined;
  try {
    await migrate((db = connect(path)));
    return db;
  } catch (error) {
    await db?.destroy();
    throw new OperatorError(`Cannot use the database at ${path} (DATABASE_URL): ${messageOf(error)}`);
  }
}
