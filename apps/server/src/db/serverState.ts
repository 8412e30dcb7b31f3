import type { CycleReport } from '@fpt/core/api';
import type { Database } from './schema';

interface ServerState {
  last_cycle: { ended_at: number; report: CycleReport };
  /** While the quota is too small for full checks: the calls a day that an equal share gives each account. */
  equal_share: number | null;
  fare_source: 'sample' | 'real';
}

export async function readState<Name extends keyof ServerState>(db: Database, name: Name) {
  const row = await db.selectFrom('server_state').select('value').where('name', '=', name).executeTakeFirst();
  return row && (JSON.parse(row.value) as ServerState[Name]);
}

export async function writeState<Name extends keyof ServerState>(
  db: Database,
  name: Name,
  state: ServerState[Name],
) {
  const value = JSON.stringify(state);
  await db
    .insertInto('server_state')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
}
