import { judgeResult, notifiesAt } from '@fpt/core/alerts';
import { updateAlerts } from '../db/bulk';
import type { AlertRow, Database, PricePointRow } from '../db/schema';
import type { TripResult } from '../source/tripResult';
import type { Fare } from '../source/fare';
import { rowOf, storeFares } from '../offers/store';
import type { Services } from '../services';
import { addToHistories, trendWith } from './history';

/** An alert as it was when its fares were asked for. */
export type AlertRef = Pick<AlertRow, 'seq' | 'trip_version'>;

export interface Outcome {
  alert: AlertRef;
  result: TripResult;
}

const PRICE_COLUMNS = [
  'last_price',
  'last_price_approx',
  'last_checked_at',
  'asked_at',
  'offer_ids',
  'offers_kept_until',
  'trend',
] as const;

/**
 * Stores results in one transaction, each judged against its alert as it is now.
 * Says for each whether the alert is left with a drop to announce.
 */
export function storeResults(
  db: Database,
  outcomes: readonly Outcome[],
  now: number,
  withPrices?: (trx: Database, alertSeqs: number[], now: number) => Promise<unknown>,
): Promise<boolean[]> {
  return db.transaction().execute(async (trx) => {
    const rows = await trx
      .selectFrom('alerts')
      .select(['seq', 'trip_version', 'status', 'max_price', 'last_notified_price', ...PRICE_COLUMNS])
      .where(
        'seq',
        'in',
        outcomes.map(({ alert }) => alert.seq),
      )
      .execute();
    const rowBySeq = new Map(rows.map((row) => [row.seq, row]));
    const changed: typeof rows = [];
    const points: Omit<PricePointRow, 'seq'>[] = [];
    const named = new Set<Fare>();

    const hasDrop = outcomes.map(({ alert, result }) => {
      const row = rowBySeq.get(alert.seq);
      if (row?.trip_version !== alert.trip_version) return false;
      // A result asked for later has landed first. It stands, and may be a drop that only a cycle announces.
      if ((row.asked_at ?? 0) > result.askedAt) return notifiesAt(row, row.last_price);
      const verdict = judgeResult(row, result);
      if (verdict.kind === 'failed') return false;
      row.last_checked_at = now;
      changed.push(row);
      if (verdict.kind === 'kept') return false;

      const fares = result.offers;
      const offers = fares.map(rowOf);
      for (const fare of fares) named.add(fare);
      if (verdict.addsHistory) {
        points.push({ alert_seq: row.seq, checked_at: now, price: fares[0]!.price, offer_id: offers[0]!.id });
        row.trend = trendWith(row.trend, fares[0]!.price);
      }
      row.last_price = verdict.last_price;
      row.last_price_approx = Number(fares[0]?.facts.approx ?? false);
      row.asked_at = result.askedAt;
      row.offer_ids = offers.map(({ id }) => id).join();
      row.offers_kept_until =
        offers.length > 0 ? Math.min(...offers.map(({ keep_until }) => keep_until)) : null;
      return notifiesAt(row, row.last_price);
    });

    await storeFares(trx, named);
    await updateAlerts(trx, changed, PRICE_COLUMNS);
    await addToHistories(trx, points);
    await withPrices?.(trx, [...rowBySeq.keys()], now);
    return hasDrop;
  });
}

/** Stores a price that was not asked for by a cycle, and so never notifies. */
export async function storeResultFor(
  { db, now }: Services,
  alert: AlertRef,
  result: TripResult,
): Promise<void> {
  await storeResults(db, [{ alert, result }], now());
}
