import type { Selectable } from 'kysely';
import { listOf, selectRows } from '../db/bulk';
import type { Database, PricePointRow } from '../db/schema';
import { splitList } from './rows';

export const MAX_HISTORY_POINTS = 100;
const TREND_POINTS = 8;
const RECENT_POINTS = 30;
const OLD_PERIODS = 20;

type Point = Selectable<PricePointRow>;
export type NewPoint = Omit<Point, 'seq'>;

/**
 * A history that has grown too long keeps its first point and its newest ones.
 * The time between is cut into equal periods, and each keeps its low and its high.
 */
export function thinned<P extends Pick<Point, 'checked_at' | 'price'>>(points: P[]): P[] {
  if (points.length <= MAX_HISTORY_POINTS) return points;
  const old = points.slice(0, -RECENT_POINTS);
  const times = old.map(({ checked_at }) => checked_at).sort((a, b) => a - b);
  const periodMs = (times.at(-1)! - times[0]! + 1) / OLD_PERIODS;
  const lows = new Map<number, P>();
  const highs = new Map<number, P>();
  for (const point of old) {
    const period = Math.floor((point.checked_at - times[0]!) / periodMs);
    if (point.price < (lows.get(period)?.price ?? Infinity)) lows.set(period, point);
    if (point.price > (highs.get(period)?.price ?? 0)) highs.set(period, point);
  }
  const kept = new Set([old[0], ...lows.values(), ...highs.values(), ...points.slice(-RECENT_POINTS)]);
  return points.filter((point) => kept.has(point));
}

const storedPoints = (db: Database, alertSeq: number): Promise<Point[]> =>
  db.selectFrom('price_points').selectAll().where('alert_seq', '=', alertSeq).orderBy('seq').execute();

/** Oldest first. It is thinned here too, since a history is rewritten only when it gains a point. */
export const historyOf = async (db: Database, alertSeq: number): Promise<Point[]> =>
  thinned(await storedPoints(db, alertSeq));

export async function addToHistories(db: Database, points: NewPoint[]): Promise<void> {
  if (points.length === 0) return;
  const columns = ['alert_seq', 'checked_at', 'price', 'offer_id'] as const;
  await db.insertInto('price_points').columns(columns).expression(selectRows(points, columns)).execute();
  const tooLong = await db
    .selectFrom('price_points')
    .select('alert_seq')
    .where('alert_seq', 'in', listOf(points.map(({ alert_seq }) => alert_seq)))
    .groupBy('alert_seq')
    .having((point) => point.fn.countAll(), '>', MAX_HISTORY_POINTS)
    .execute();
  for (const { alert_seq } of tooLong) {
    const kept = (await historyOf(db, alert_seq)).map(({ seq }) => seq);
    await db
      .deleteFrom('price_points')
      .where('alert_seq', '=', alert_seq)
      .where('seq', 'not in', kept)
      .execute();
  }
}

/** Dates the points that a wrong clock put in the future as now, so that the history stays in order. */
export async function pullHistoriesBack(db: Database, alertSeqs: number[], now: number): Promise<void> {
  if (alertSeqs.length === 0) return;
  await db
    .updateTable('price_points')
    .set({ checked_at: now })
    .where('alert_seq', 'in', alertSeqs)
    .where('checked_at', '>', now)
    .execute();
}

export const trendWith = (trend: string, price: number): string =>
  [...splitList(trend), price].slice(-TREND_POINTS).join();
