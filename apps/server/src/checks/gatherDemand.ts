import { isRunning } from '@fpt/core/alerts';
import { pages } from '../db/bulk';
import type { AlertRow } from '../db/schema';
import type { Services } from '../services';
import { createDemand, DEMAND_COLUMNS, type Demand } from './demand';

const ROWS_PER_PAGE = 1000;
const COLUMNS = ['status', 'expires_at', ...DEMAND_COLUMNS] as const;

/** One pass over the alerts: it marks those that have expired and gathers the running ones. */
export async function gatherDemand(
  { db, stopping }: Services,
  now: number,
): Promise<{ demand: Demand; expired: number }> {
  const demand = createDemand();
  let expired = 0;
  const alerts = pages<Pick<AlertRow, (typeof COLUMNS)[number]>>((last) =>
    db
      .selectFrom('alerts')
      .select(COLUMNS)
      .where('seq', '>', last?.seq ?? 0)
      .orderBy('seq')
      .limit(ROWS_PER_PAGE)
      .execute(),
  );
  for await (const page of alerts) {
    if (stopping.aborted) break;
    const over: number[] = [];
    for (const row of page) {
      if (row.expires_at <= now && row.status !== 'expired') over.push(row.seq);
      else if (isRunning(row.status)) demand.add(row);
    }
    if (over.length === 0) continue;
    const { numUpdatedRows } = await db
      .updateTable('alerts')
      .set({ status: 'expired' })
      .where('seq', 'in', over)
      .where('expires_at', '<=', now)
      .where('status', '!=', 'expired')
      .executeTakeFirstOrThrow();
    expired += Number(numUpdatedRows);
  }
  return { demand, expired };
}
