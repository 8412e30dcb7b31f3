import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, SqliteAdapter, SqliteDialect, sql } from 'kysely';
import { messageOf, OperatorError, type StorageError } from '../errors';
import { createDrivers } from './driver';
import { MIGRATIONS } from './migrations';
import type { Database, Tables } from './schema';

const LOCK_WAIT_MS = 15_000;
const QUICK_LOCK_WAIT_MS = 1000;

export interface Storage {
  db: Database;
  /** The same database for someone who is waiting: a write soon gives up on another process's lock. */
  quickDb: Database;
  /** Why writes are failing, or null. */
  fault(): StorageError['fault'] | null;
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

function connect(path: string, now: () => number): Storage {
  makeFolder(dirname(path));
  // It holds push tokens, so only its owner may read it.
  closeSync(openSync(path, 'a', 0o600));
  const database = new Sqlite(path, { timeout: LOCK_WAIT_MS });
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  // Or each statement that changes many rows copies their pages to a temporary file first.
  database.pragma('temp_store = MEMORY');
  database.pragma('foreign_keys = ON');
  const { driverThatWaits, fault } = createDrivers(database, now);
  function databaseThatWaits(lockWaitMs: number): Database {
    const dialect = new SqliteDialect({ database });
    dialect.createDriver = () => driverThatWaits(lockWaitMs);
    dialect.createAdapter = () => new AtomicMigrationAdapter();
    return new Kysely<Tables>({ dialect });
  }
  return { db: databaseThatWaits(LOCK_WAIT_MS), quickDb: databaseThatWaits(QUICK_LOCK_WAIT_MS), fault };
}

async function ageOf(db: Database): Promise<'new' | 'older' | 'current'> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  const { rows: applied } = tables.some(({ name }) => name === 'kysely_migration')
    ? await sql<{ name: string }>`select name from kysely_migration`.execute(db)
    : { rows: [] };
  if (applied.some(({ name }) => !(name in MIGRATIONS))) {
    throw new Error(
      'it was written by a newer version of flight-price-tracker. Upgrade, or restore a backup.',
    );
  }
  if (applied.length === Object.keys(MIGRATIONS).length) return 'current';
  return applied.length === 0 ? 'new' : 'older';
}

async function migrate(db: Database) {
  // Or rebuilding a table would delete every row that refers to it. It cannot be set inside a transaction.
  await sql`pragma foreign_keys = off`.execute(db);
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => MIGRATIONS },
  }).migrateToLatest();
  if (error) throw error;
  await sql`pragma foreign_keys = on`.execute(db);
}

async function open<Opened>(path: string, now: () => number, prepare: (storage: Storage) => Promise<Opened>) {
  let storage: Storage | undefined;
  try {
    return await prepare((storage = connect(path, now)));
  } catch (error) {
    await storage?.db.destroy();
    throw new OperatorError(`Cannot use the database at ${path} (DATABASE_URL): ${messageOf(error)}`);
  }
}

export const openStorage = (path: string, now: () => number = Date.now): Promise<Storage> =>
  open(path, now, async (storage) => {
    if ((await ageOf(storage.db)) !== 'current') await migrate(storage.db);
    return storage;
  });

export const openDatabase = async (path: string): Promise<Database> => (await openStorage(path)).db;

/** Undefined for a database of an older release, whose server may still be running on it. */
export const openWithoutUpgrade = (path: string): Promise<Database | undefined> =>
  open(path, Date.now, async ({ db }) => {
    const age = await ageOf(db);
    if (age === 'older') return void (await db.destroy());
    if (age === 'new') await migrate(db);
    return db;
  });
