/** The pass over all alerts with which a cycle begins. */
import { randomInt } from 'node:crypto';
import { withNearby } from '@fpt/core/airports';
import { isRunning } from '@fpt/core/alerts';
import { splitList } from '../alerts/rows';
import { pages } from '../db/bulk';
import type { AlertRow, Database } from '../db/schema';
import { pairsOf } from '../source/callAirports';
import { packed, unpack } from './groups';
import { linked } from './linked';

const ROWS_PER_PAGE = 1000;
/** No call answers two alerts that differ in one of these. */
const FARE_COLUMNS = ['cabin', 'stops', 'currency', 'passengers'] as const;
const PLACE_COLUMNS = ['origin_codes', 'dest_codes', 'origin_nearby_km', 'dest_nearby_km'] as const;
type Places = Pick<AlertRow, (typeof PLACE_COLUMNS)[number]>;

export interface Survey {
  /** The running alerts by `seq`, in sets that can share no call with each other. */
  sets: number[][];
  /** How many accounts have a running alert. */
  accounts: number;
  expired: number;
}

const readPage = (db: Database, afterSeq: number) =>
  db
    .selectFrom('alerts')
    .select(['seq', 'user_id', 'status', 'status_before_expiry', 'expires_at'])
    .select([packed(FARE_COLUMNS).as('fare'), packed(PLACE_COLUMNS).as('places')])
    .where('seq', '>', afterSeq)
    .orderBy('seq')
    .limit(ROWS_PER_PAGE)
    .execute();
type Row = Awaited<ReturnType<typeof readPage>>[number];

async function expire(db: Database, page: Row[], now: number): Promise<number> {
  const over = page.filter((row) => row.expires_at <= now && row.status !== 'expired').map(({ seq }) => seq);
  if (over.length === 0) return 0;
  const { numUpdatedRows } = await db
    .updateTable('alerts')
    .set((alert) => ({ status: 'expired', status_before_expiry: alert.ref('status') }))
    .where('seq', 'in', over)
    .where('expires_at', '<=', now)
    .where('status', '!=', 'expired')
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}

const wasExpiredEarly = (row: Row, now: number) =>
  row.status === 'expired' && row.expires_at > now && row.status_before_expiry !== null;

/** An alert that was marked as expired while the clock ran ahead goes on as it was. */
async function revive(db: Database, page: Row[], now: number): Promise<void> {
  const early = page.filter((row) => wasExpiredEarly(row, now)).map(({ seq }) => seq);
  if (early.length === 0) return;
  await db
    .updateTable('alerts')
    .set((alert) => ({
      status: alert.fn.coalesce('status_before_expiry', 'status'),
      status_before_expiry: null,
    }))
    .where('seq', 'in', early)
    .where('status', '=', 'expired')
    .execute();
}

function pairsAt(places: string): string[] {
  const row = unpack<Places>(places, PLACE_COLUMNS);
  return pairsOf({
    origins: withNearby(splitList(row.origin_codes), row.origin_nearby_km),
    dests: withNearby(splitList(row.dest_codes), row.dest_nearby_km),
  });
}

function shuffled<Item>(items: Item[]): Item[] {
  for (let last = items.length - 1; last > 0; last--) {
    const pick = randomInt(last + 1);
    [items[last], items[pick]] = [items[pick]!, items[last]!];
  }
  return items;
}

/** Marks the alerts that have expired, and sorts the running ones. It holds little more than a number for each. */
export async function surveyAlerts(db: Database, now: number, stopping: AbortSignal): Promise<Survey> {
  const byFare = new Map<string, Map<string, number[]>>();
  const accounts = new Set<string>();
  let expired = 0;
  for await (const page of pages<Row>((last) => readPage(db, last?.seq ?? 0))) {
    stopping.throwIfAborted();
    expired += await expire(db, page, now);
    await revive(db, page, now);
    for (const row of page) {
      const status = wasExpiredEarly(row, now) ? row.status_before_expiry! : row.status;
      if (row.expires_at <= now || !isRunning(status)) continue;
      if (!byFare.has(row.fare)) byFare.set(row.fare, new Map());
      const byPlaces = byFare.get(row.fare)!;
      if (!byPlaces.has(row.places)) byPlaces.set(row.places, []);
      byPlaces.get(row.places)!.push(row.seq);
      accounts.add(row.user_id);
    }
  }

  const sets: number[][] = [];
  for (const byPlaces of byFare.values()) {
    for (const set of await linked([...byPlaces.keys()], pairsAt)) {
      sets.push(set.flatMap((places) => byPlaces.get(places)!));
    }
  }
  // In a new order each time, so that an outage does not leave out the same alerts in every cycle.
  return { sets: shuffled(sets), accounts: accounts.size, expired };
}
