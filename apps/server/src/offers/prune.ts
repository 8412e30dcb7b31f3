import { pages } from '../db/bulk';
import type { Database } from '../db/schema';
import { pinOffers } from './store';

const ROWS_PER_PAGE = 500;

/** A checked alert renews its offers. A paused or failing one does not, so they are pinned before they lapse. */
async function pinOffersOfIdleAlerts(db: Database, now: number, stopping?: AbortSignal) {
  const alerts = pages<{ seq: number; offers_kept_until: number | null }>((last) =>
    db
      .selectFrom('alerts')
      .select(['seq', 'offers_kept_until'])
      .where('seq', '>', last?.seq ?? 0)
      .orderBy('seq')
      .limit(ROWS_PER_PAGE)
      .execute(),
  );
  for await (const page of alerts) {
    if (stopping?.aborted) return;
    const idle = page.filter((alert) => (alert.offers_kept_until ?? Infinity) < now).map(({ seq }) => seq);
    if (idle.length === 0) continue;
    await db.transaction().execute(async (trx) => {
      const pinned = await trx
        .updateTable('alerts')
        .set({ offers_kept_until: null })
        .where('seq', 'in', idle)
        .returning('offer_ids')
        .execute();
      await pinOffers(
        trx,
        pinned.flatMap(({ offer_ids }) => offer_ids.split(',')),
      );
    });
  }
}

export async function pruneOffers(db: Database, now: number, stopping?: AbortSignal): Promise<void> {
  await pinOffersOfIdleAlerts(db, now, stopping);
  const offers = pages<{ id: string; keep_until: number }>((last) =>
    db
      .selectFrom('offers')
      .select(['id', 'keep_until'])
      .where('id', '>', last?.id ?? '')
      .orderBy('id')
      .limit(ROWS_PER_PAGE)
      .execute(),
  );
  for await (const page of offers) {
    // Also keeps offers that an interrupted pass has not pinned yet.
    if (stopping?.aborted) return;
    const lapsed = page.filter(({ keep_until }) => keep_until < now).map(({ id }) => id);
    if (lapsed.length > 0)
      await db.deleteFrom('offers').where('id', 'in', lapsed).where('keep_until', '<', now).execute();
  }
}
