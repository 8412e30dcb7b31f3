import { judgeResult, notifiesAt, OFFERS_KEPT_PER_ALERT } from '@fpt/core/alerts';
import { perPersonMinor } from '@fpt/core/money';
import { listOf, updateAlerts } from '../db/bulk';
import type { AlertRow, Database } from '../db/schema';
import { loadFares, OFFER_CACHE_MS, storeFares } from '../offers/store';
import { offerIdOf, type Fare } from '../source/fare';
import type { TripResult } from '../source/tripResult';
import { addToHistories, pullHistoriesBack, trendWith, type NewPoint } from './history';
import { splitList } from './rows';
import { ruledOutOf } from './ruledOut';
import { forgetDatesOf } from './watchedDates';

/** An alert as it was when its fares were asked for. */
export type AlertRef = Pick<AlertRow, 'seq' | 'trip_version'>;

export interface Outcome {
  alert: AlertRef;
  result: TripResult;
  /** Fares fetched before this time are only remembered: they give the alert its price, but never a drop. */
  freshSince: number;
}

const PRICE_COLUMNS = [
  'last_price',
  'last_price_approx',
  'last_checked_at',
  'asked_at',
  'offer_ids',
  'offers_kept_until',
  'trend',
  'ruled_out',
] as const;

const readAlerts = (db: Database, outcomes: readonly Outcome[]) =>
  db
    .selectFrom('alerts')
    .select([
      'seq',
      'trip_version',
      'status',
      'passengers',
      'max_price',
      'last_notified_price',
      ...PRICE_COLUMNS,
    ])
    .where('seq', 'in', listOf(outcomes.map(({ alert }) => alert.seq)))
    .execute();
type Row = Awaited<ReturnType<typeof readAlerts>>[number];

/** The alert after a result, or null when the result says nothing of it. */
function apply(row: Row, { result, freshSince }: Outcome, now: number) {
  const each = (fare: Fare) => perPersonMinor(fare.price, row.passengers);
  const isFresh = ({ fetchedAt }: Fare) => fetchedAt >= freshSince && fetchedAt <= now;
  // A drop that was just seen does not wait behind a cheaper fare that may be long gone.
  const drop = result.offers.findIndex((fare) => isFresh(fare) && notifiesAt(row, each(fare)));
  const fares = result.offers.slice(Math.max(drop, 0));
  const [best] = fares;

  const verdict = judgeResult(row, {
    offers: best ? [{ price: each(best) }] : [],
    complete: result.complete,
  });
  if (verdict.kind === 'failed') return null;
  const seenAt = !best || isFresh(best) ? now : Math.min(best.fetchedAt, now);
  if (verdict.kind === 'kept') {
    // A price that the answer lacked keeps its age.
    const last_checked_at = each(best!) === row.last_price ? seenAt : row.last_checked_at;
    return { row: { ...row, last_checked_at }, fares: [], isFresh: false };
  }
  const { last_price: price } = verdict;
  const ids = fares.map(offerIdOf);
  const point = verdict.addsHistory && {
    alert_seq: row.seq,
    checked_at: now,
    price: price!,
    offer_id: ids[0]!,
  };
  const priced: Row = {
    ...row,
    last_price: price,
    last_price_approx: Number(best?.facts.approx ?? false),
    last_checked_at: seenAt,
    asked_at: result.askedAt,
    offer_ids: ids.join(),
    offers_kept_until: best ? Math.min(...fares.map(({ fetchedAt }) => fetchedAt)) + OFFER_CACHE_MS : null,
    trend: point ? trendWith(row.trend, point.price) : row.trend,
    ruled_out: result.nearMiss ? JSON.stringify(ruledOutOf(result.nearMiss)) : null,
  };
  return { row: priced, fares, point, isFresh: drop !== -1 };
}

/**
 * Gives alerts their prices, each judged against the alert as it is now. Call it in a transaction.
 * It returns the alerts whose drops may now be judged: all that it priced, but for those that would notify
 * on a remembered price.
 */
export async function storeResults(
  trx: Database,
  outcomes: readonly Outcome[],
  now: number,
): Promise<number[]> {
  if (outcomes.length === 0) return [];
  const rows = new Map((await readAlerts(trx, outcomes)).map((row) => [row.seq, row]));
  const changed: Row[] = [];
  const points: NewPoint[] = [];
  const unstored: Fare[] = [];
  const aheadOfClock: number[] = [];
  const toJudge: number[] = [];

  for (const outcome of outcomes) {
    const row = rows.get(outcome.alert.seq);
    if (row?.trip_version !== outcome.alert.trip_version) continue;
    const askedAt = row.asked_at ?? 0;
    if (askedAt > now) aheadOfClock.push(row.seq);
    else if (askedAt > outcome.result.askedAt) {
      // A result asked for later has landed first, and stands.
      if (row.last_checked_at! >= outcome.freshSince) toJudge.push(row.seq);
      continue;
    }
    const applied = apply(row, outcome, now);
    if (!applied) continue;
    changed.push(applied.row);
    if (applied.point) points.push(applied.point);
    unstored.push(...applied.fares.filter((fare) => fare.id === undefined));
    if (applied.isFresh || !notifiesAt(applied.row, applied.row.last_price)) toJudge.push(row.seq);
  }

  await storeFares(trx, unstored);
  await updateAlerts(trx, changed, PRICE_COLUMNS);
  await pullHistoriesBack(trx, aheadOfClock, now);
  await addToHistories(trx, points);
  return toJudge;
}

interface Correction extends Pick<TripResult, 'offers' | 'askedAt'> {
  /** True when the trip has no fares but these. */
  isWholeTrip?: boolean;
}

/** Replaces an alert's offers with those that are left standing. It never notifies. */
export function storeCorrection(
  db: Database,
  alert: AlertRef,
  { offers, askedAt, isWholeTrip }: Correction,
  now: number,
): Promise<void> {
  return db.transaction().execute(async (trx) => {
    // The offer that it falls back on may be days old, so each keeps the time at which it was seen.
    const outcome = { alert, result: { offers, askedAt, complete: true }, freshSince: Infinity };
    const [before] = await readAlerts(trx, [outcome]);
    await storeResults(trx, [outcome], now);
    if (offers.length === 0 && !isWholeTrip) {
      // Its other dates may well have fares, so it waits for a price and does not read "No fares found".
      await trx
        .updateTable('alerts')
        .set({ last_checked_at: null })
        .where('seq', '=', alert.seq)
        .where('asked_at', '=', askedAt)
        .execute();
    }
    const kept = offers.map(offerIdOf);
    const left = await loadFares(
      trx,
      splitList(before?.offer_ids ?? '').filter((id) => !kept.includes(id)),
    );
    // The dearer ones only made room for cheaper offers.
    const dearestKept = offers[OFFERS_KEPT_PER_ALERT - 1]?.price ?? Infinity;
    await forgetDatesOf(
      trx,
      left.filter(({ price }) => price <= dearestKept),
    );
  });
}
