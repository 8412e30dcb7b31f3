import { hash } from 'node:crypto';
import { dropMessage, isRunning, notifiesAt } from '@fpt/core/alerts';
import { toMajor } from '@fpt/core/money';
import { splitList } from '../alerts/rows';
import type { AlertRef } from '../alerts/storeResults';
import { updateAlerts } from '../db/bulk';
import type { NotificationRow } from '../db/schema';
import { loadFares, offerOf, pinOffers, rowOf } from '../offers/store';
import type { Services } from '../services';
import { SEND_TIMEOUT_MS, type SendResult } from './sender';

/** Long enough for a send and its record, short enough that a crashed sender is soon relieved. */
export const CLAIM_MS = 3 * SEND_TIMEOUT_MS;

/** The sole right to send one drop. */
export interface Claim {
  seq: number;
  price: number;
  token: string | null;
  platform: string | null;
  notification: Omit<NotificationRow, 'created_at' | 'pushed'>;
}

/** `busy`: another sender holds the alert. `stale`: it has no drop to announce any more. */
export type ClaimResult = Claim | 'busy' | 'stale';

/** Claims drops just before they are sent, judging each alert again as it is now. */
export function claimDrops(
  { db, now, standIn }: Services,
  alerts: readonly AlertRef[],
): Promise<ClaimResult[]> {
  return db.transaction().execute(async (trx) => {
    const rows = await trx
      .selectFrom('alerts')
      .innerJoin('users', 'users.id', 'alerts.user_id')
      .select([
        'seq',
        'alerts.id',
        'user_id',
        'trip_version',
        'status',
        'alerts.currency',
        'max_price',
        'last_price',
      ])
      .select([
        'last_notified_price',
        'offer_ids',
        'drop_serial',
        'claimed_until',
        'push_token',
        'push_platform',
      ])
      .where(
        'seq',
        'in',
        alerts.map(({ seq }) => seq),
      )
      .execute();
    const rowBySeq = new Map(rows.map((row) => [row.seq, row]));
    const best = await loadFares(
      trx,
      rows.flatMap((row) => splitList(row.offer_ids).slice(0, 1)),
    );
    const fareById = new Map(best.map((fare) => [rowOf(fare).id, fare]));

    const results = alerts.map((alert): ClaimResult => {
      const row = rowBySeq.get(alert.seq);
      if (row?.trip_version !== alert.trip_version || !notifiesAt(row, row.last_price)) return 'stale';
      if ((row.claimed_until ?? 0) > now()) return 'busy';
      const fare = fareById.get(splitList(row.offer_ids)[0]!);
      if (!fare) return 'stale';
      const offer = offerOf(fare);
      const notification = {
        // With seq, since a deleted alert may be made again under the same id.
        id: hash('sha256', `${row.id} ${row.seq} ${row.drop_serial} ${fare.price}`).slice(0, 32),
        user_id: row.user_id,
        alert_id: row.id,
        offer_id: offer.id,
        ...dropMessage(offer, toMajor(row.max_price, row.currency), standIn !== undefined),
      };
      return {
        seq: row.seq,
        price: fare.price,
        token: row.push_token,
        platform: row.push_platform,
        notification,
      };
    });

    const claims = results.filter((result) => typeof result === 'object');
    const held = claims.map(({ seq, notification }) => ({
      seq,
      claim_id: notification.id,
      claimed_until: now() + CLAIM_MS,
    }));
    await updateAlerts(trx, held, ['claim_id', 'claimed_until']);
    // Before the send, since a push can arrive even when its record is lost to a crash.
    await pinOffers(
      trx,
      claims.map(({ notification }) => notification.offer_id),
    );
    return results;
  });
}

export interface Attempt {
  claim: Claim;
  /** Null when the user has no push token, so that the notification list is the delivery. */
  result: SendResult | null;
}

export const wasDelivered = ({ result }: Attempt): boolean => result?.status !== 'failed';

/** Records what became of claimed drops, and frees their alerts. */
export function settleDrops({ db, now, push }: Services, attempts: readonly Attempt[]): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const rows = await trx
      .selectFrom('alerts')
      .select(['seq', 'status', 'last_notified_price', 'drop_serial', 'claim_id'])
      .where(
        'seq',
        'in',
        attempts.map(({ claim }) => claim.seq),
      )
      .execute();
    const rowBySeq = new Map(rows.map((row) => [row.seq, row]));

    const freed = attempts.flatMap((attempt) => {
      const row = rowBySeq.get(attempt.claim.seq);
      if (row?.claim_id !== attempt.claim.notification.id) return [];
      const notified = wasDelivered(attempt) && {
        last_notified_price: attempt.claim.price,
        status: isRunning(row.status) ? ('triggered' as const) : row.status,
        drop_serial: row.drop_serial + 1,
      };
      return { ...row, ...notified, claim_id: null, claimed_until: null };
    });
    await updateAlerts(trx, freed, [
      'status',
      'last_notified_price',
      'drop_serial',
      'claim_id',
      'claimed_until',
    ]);

    const notifications = attempts.filter(wasDelivered).map(({ claim, result }) => ({
      ...claim.notification,
      created_at: now(),
      pushed: Number(push.kind === 'webhook' && result?.status === 'delivered'),
    }));
    if (notifications.length > 0) {
      await trx
        .insertInto('notifications')
        .values(notifications)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }

    const deadTokens = attempts.flatMap(({ claim, result }) =>
      result?.status === 'dead_token' ? [claim.token] : [],
    );
    if (deadTokens.length > 0) {
      await trx
        .updateTable('users')
        .set({ push_token: null, push_platform: null })
        .where('push_token', 'in', deadTokens)
        .execute();
    }
  });
}
