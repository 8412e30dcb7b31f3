/** An alert that gets no call, for want of quota or of dates, must not keep the price of a flight that has left. */
import { DAY_MS, dayOf, toInstant } from '@fpt/core/dates';
import { allowedDepartures } from '@fpt/core/trips';
import { splitList } from '../alerts/rows';
import { storeCorrection } from '../alerts/storeResults';
import { giveWay } from '../db/bulk';
import type { Database } from '../db/schema';
import { loadFares } from '../offers/store';
import { loadGroups, type RunningAlert } from './groups';

const SEQS_PER_PAGE = 2000;

async function keepUpcoming(db: Database, alert: RunningAlert, now: number) {
  const known = await loadFares(db, splitList(alert.offerIds));
  if (!known[0] || known[0].departsAt > now) return;
  const offers = known.filter(({ departsAt }) => departsAt > now);
  const isWholeTrip = allowedDepartures(alert.group.route, alert.days).length === 0;
  await storeCorrection(db, alert, { offers, askedAt: now, isWholeTrip }, now);
}

export async function removeDepartedOffers(db: Database, now: () => number, stopping: AbortSignal) {
  const last = await db.selectFrom('alerts').select('seq').orderBy('seq', 'desc').limit(1).executeTakeFirst();
  for (let after = 0; after < (last?.seq ?? 0) && !stopping.aborted; after += SEQS_PER_PAGE) {
    await giveWay();
    const begun = await db
      .selectFrom('alerts')
      .select('seq')
      .where((alert) => alert.between('seq', after + 1, after + SEQS_PER_PAGE))
      // East of Greenwich it may be tomorrow already.
      .where('depart_from', '<=', dayOf(toInstant(now() + DAY_MS)))
      .where('expires_at', '>', now())
      .where('last_price', 'is not', null)
      .execute();
    const readAt = now();
    const seqs = begun.map(({ seq }) => seq);
    for (const { alerts } of await loadGroups(db, seqs, readAt)) {
      for (const alert of alerts) {
        await giveWay();
        await keepUpcoming(db, alert, readAt);
      }
    }
  }
}
