import type { Freshness } from '@fpt/core/api';
import { RUNNING_STATUSES } from '@fpt/core/alerts';
import { DAY_MS, MINUTE_MS } from '@fpt/core/dates';
import { routeOf, type Trip } from '@fpt/core/trips';
import { sql } from 'kysely';
import type { AlertRow, Database } from '../db/schema';
import { readState } from '../db/serverState';
import { pairsOf } from '../source/callAirports';
import { datesToAsk, lengthOf, returnSpansFor } from '../source/callDates';
import type { SourceShape } from '../source/shape';
import { callsFor, daysLeft } from '../source/tripCalls';
import { tripOf } from './rows';
import { hasOwnReturns, selectDates, termsKey } from './watchedDates';

interface Checking {
  db: Database;
  shape: SourceShape;
  intervalMinutes: number;
}

async function datesSeen({ db, shape }: Checking, trip: Trip, now: number) {
  const route = routeOf(trip);
  const rows = await selectDates(db, termsKey(trip), route, daysLeft(trip, now))
    .select(['day', 'return_from', 'return_to'])
    .select([sql<number>`count(*)`.as('pairs'), sql<number>`min(seen_at)`.as('oldest')])
    .where('seen_at', '<=', now)
    .groupBy(['return_from', 'return_to', 'day'])
    .execute();
  const own = rows
    .filter(hasOwnReturns(route, shape))
    .filter(({ day }) => returnSpansFor(route, day, shape).length > 0);
  return {
    count: own.reduce((sum, { pairs }) => sum + pairs, 0),
    oldestAt: own.reduce((first, { oldest }) => Math.min(first, oldest), now),
  };
}

/** How long an alert's calls take out of its account's share. Null while every alert is checked in full. */
async function rationedPassMs({ db, shape }: Checking, alert: AlertRow, now: number): Promise<number | null> {
  const callsPerDay = await readState(db, 'equal_share');
  if (!callsPerDay) return null;
  const { running } = await db
    .selectFrom('alerts')
    .select(sql<number>`count(*)`.as('running'))
    .where('user_id', '=', alert.user_id)
    .where('status', 'in', RUNNING_STATUSES)
    .executeTakeFirstOrThrow();
  return ((callsFor(tripOf(alert), shape, now).count * Math.max(running, 1)) / callsPerDay) * DAY_MS;
}

/** How much of an alert's trip its price rests on, and how long it takes to look at all of it. */
export async function freshnessOf(checking: Checking, alert: AlertRow, now: number): Promise<Freshness> {
  const { shape, intervalMinutes } = checking;
  const trip = tripOf(alert);
  const route = routeOf(trip);
  const asked = datesToAsk(route, [daysLeft(trip, now)], shape);
  const dates = pairsOf(route).length * asked.reduce((sum, { days }) => sum + lengthOf(days), 0);
  if (shape.callsPerDay === null) {
    return { dates, dates_seen: alert.last_checked_at === null ? 0 : dates, pass_minutes: intervalMinutes };
  }
  const seen = await datesSeen(checking, trip, now);
  const byShare = await rationedPassMs(checking, alert, now);
  // Dates far over the budget wait longer than an even share would make them.
  const waitedMs = byShare === null ? 0 : now - Math.max(seen.oldestAt, alert.watching_since);
  // Until a cycle has shared out the calls, all that is known is that a pass cannot outrun the whole quota.
  const byQuota = (callsFor(trip, shape, now).count / shape.callsPerDay) * DAY_MS;
  const passMs = Math.max(byShare ?? byQuota, waitedMs);
  return {
    dates,
    dates_seen: seen.count,
    pass_minutes: Math.max(Math.round(passMs / MINUTE_MS), intervalMinutes),
  };
}
