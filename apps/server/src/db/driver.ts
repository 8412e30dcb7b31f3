import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { CompiledQuery, SqliteDriver, type DatabaseConnection, type Driver, type QueryResult } from 'kysely';
import { StorageError } from '../errors';
import { withFastRows } from './fastRows';

const LONGEST_LOCK_POLL_MS = 25;
/** A small write may still fit on a disk that has just refused a large one. */
const DISK_RECOVERY_MS = 60_000;

const FAULTS: [RegExp, StorageError['fault']][] = [
  [/^SQLITE_BUSY/, 'locked'],
  [/^SQLITE_FULL/, 'full'],
  [/^SQLITE_(IOERR|READONLY|CORRUPT|CANTOPEN|NOTADB)/, 'broken'],
];

const faultOf = (error: unknown) =>
  error instanceof Sqlite.SqliteError ? FAULTS.find(([codes]) => codes.test(error.code))?.[1] : undefined;

/** A statement with `returning` gives its rows, and no count. */
const changesRows = ({ sql }: CompiledQuery, { numAffectedRows, rows }: QueryResult<unknown>) =>
  Boolean(numAffectedRows) || (rows.length > 0 && /^(insert|update|delete) /.test(sql));

/**
 * Kysely drivers for one SQLite connection. SQLite's own wait for a lock would freeze the whole process, so
 * a statement that meets another process's lock hands the connection to other queries, and tries again soon.
 */
export function createDrivers(sqlite: Sqlite.Database, now: () => number) {
  sqlite.pragma('busy_timeout = 0');
  const shared = new SqliteDriver({ database: withFastRows(sqlite) });
  const ready = shared.init();
  let lastFailure: { fault: StorageError['fault']; at: number } | undefined;

  function noteWrite() {
    if (lastFailure && (lastFailure.fault === 'locked' || now() - lastFailure.at >= DISK_RECOVERY_MS)) {
      lastFailure = undefined;
    }
  }

  async function borrow(lockWaitMs: number): Promise<DatabaseConnection> {
    const connection = await shared.acquireConnection();
    let hasChangedRows = false;

    async function executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
      const giveUpAt = performance.now() + lockWaitMs;
      for (let pollMs = 1; ; pollMs = Math.min(2 * pollMs, LONGEST_LOCK_POLL_MS)) {
        try {
          const result = await connection.executeQuery<Row>(query);
          hasChangedRows = query.sql !== 'rollback' && (hasChangedRows || changesRows(query, result));
          if (hasChangedRows && !sqlite.inTransaction) noteWrite();
          return result;
        } catch (error) {
          const fault = faultOf(error);
          if (!fault) throw error;
          if (fault !== 'locked' || sqlite.inTransaction || performance.now() >= giveUpAt) {
            lastFailure = { fault, at: now() };
            throw new StorageError(fault, error as Error);
          }
        }
        await shared.releaseConnection();
        await sleep(pollMs);
        await shared.acquireConnection();
      }
    }
    return { executeQuery, streamQuery: (query, chunkSize) => connection.streamQuery(query, chunkSize) };
  }

  const run = async (connection: DatabaseConnection, statement: string) =>
    void (await connection.executeQuery(CompiledQuery.raw(statement)));

  return {
    /** Why writes fail, from the last one that did until one succeeds. */
    fault: () => lastFailure?.fault ?? null,

    driverThatWaits: (lockWaitMs: number): Driver => ({
      init: () => ready,
      acquireConnection: () => borrow(lockWaitMs),
      // Takes the write lock at the start, so what a transaction reads still holds when it writes, in any process.
      beginTransaction: (connection) => run(connection, 'begin immediate'),
      commitTransaction: (connection) => run(connection, 'commit'),
      // After a disk fault SQLite has rolled back already.
      rollbackTransaction: async (connection) =>
        sqlite.inTransaction ? run(connection, 'rollback') : undefined,
      releaseConnection: () => shared.releaseConnection(),
      destroy: () => shared.destroy(),
    }),
  };
}
