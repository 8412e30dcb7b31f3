/** Checks one alert outside the cycle, on calls that its traveller pays for. */
import { dayFromNumber } from '@fpt/core/dates';
import { storeResults, type AlertRef } from '../alerts/storeResults';
import { recordDrops } from '../delivery/recordDrops';
import { ApiError } from '../errors';
import type { Caller } from '../source/callQueue';
import type { Fare } from '../source/fare';
import { searchTrip } from '../source/searchTrip';
import { loadGroups } from './groups';
import { priceAlerts, type MadeCall } from './pricing';
import { readSeen, storeSeen } from './seen';
import type { CheckServices } from './services';

/** Under a quota these calls come out of the small reserve for travellers. The cycles see the other dates. */
const MOST_CALLS_UNDER_A_QUOTA = 20;

type Services = Pick<CheckServices, 'db' | 'fares' | 'now'>;

interface Options {
  caller: Caller;
  notifies: boolean;
  maxCalls?: number;
}

export async function checkAlert(
  { db, fares, now }: Services,
  { seq, trip_version }: AlertRef,
  { caller, notifies, maxCalls }: Options,
): Promise<void> {
  const freshSince = now();
  const [group] = await loadGroups(db, [seq], freshSince);
  if (group?.alerts[0]?.trip_version !== trip_version) return;
  const { alerts } = group;
  const { days } = alerts[0]!;
  const isUnderQuota = fares.quota !== null;
  const made: MadeCall[] = [];
  const atHand: Fare[] = [];

  const trip = { ...group.trip, depart_from: dayFromNumber(days.from), depart_to: dayFromNumber(days.to) };
  const search = await searchTrip({ fares, now }, trip, {
    purpose: 'watch',
    caller,
    limit: 1,
    partly: { maxCalls },
    async onAnswer(call, answer) {
      const seen = await readSeen({ call, alerts }, answer, { keepsEachDay: true, now: now() });
      await db.transaction().execute((trx) => storeSeen(trx, [seen], { isUnderQuota, now: now() }));
      made.push({ call, alerts, outcome: seen.outcome });
      atHand.push(...seen.fares);
    },
  });

  for await (const { alert, result } of priceAlerts({ db, shape: fares.shape, now }, made, atHand)) {
    // No fare on a few of its dates is not yet "no fares".
    if (!result || (result.offers.length === 0 && search.calls.made < search.calls.needed)) return;
    await db.transaction().execute(async (trx) => {
      const priced = await storeResults(trx, [{ alert, result, freshSince }], now());
      if (notifies) await recordDrops(trx, priced, now());
    });
  }
}

/** Fetches new trips' prices in the background, so that their cards need not wait for a cycle. They never notify. */
export function createFirstPrices(services: Services & { inBackground(work: () => Promise<void>): void }) {
  const underWay = new Map<number, AbortController>();
  const maxCalls = services.fares.quota ? MOST_CALLS_UNDER_A_QUOTA : undefined;

  function cancel(seq: number): void {
    underWay.get(seq)?.abort(new Error('the alert no longer has this trip'));
    underWay.delete(seq);
  }

  function fetch(alert: AlertRef, caller: Caller): void {
    cancel(alert.seq);
    const controller = new AbortController();
    underWay.set(alert.seq, controller);
    services.inBackground(async () => {
      try {
        await checkAlert(services, alert, {
          caller: { ...caller, signal: controller.signal },
          notifies: false,
          maxCalls,
        });
      } catch (error) {
        // The traveller's share of calls is spent, so the price comes with the next cycle.
        if (!(error instanceof ApiError)) throw error;
      } finally {
        if (underWay.get(alert.seq) === controller) underWay.delete(alert.seq);
      }
    });
  }

  return { fetch, cancel };
}
