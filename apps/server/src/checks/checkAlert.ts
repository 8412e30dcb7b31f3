/** Checks one alert outside the cycle, on calls that its traveller pays for. */
import { OFFERS_KEPT_PER_ALERT } from '@fpt/core/alerts';
import { dayFromNumber } from '@fpt/core/dates';
import { storeResults, type AlertRef } from '../alerts/storeResults';
import { recordDrops } from '../delivery/recordDrops';
import { ApiError } from '../errors';
import type { Answer } from '../source/answer';
import { pairsOf } from '../source/callAirports';
import type { Caller } from '../source/callQueue';
import type { Fare } from '../source/fare';
import type { PlannedCall } from '../source/planCalls';
import { searchTrip } from '../source/searchTrip';
import type { TripResult } from '../source/tripResult';
import { loadGroups, spanOf, type Group } from './groups';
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

/** Searches for the alert of a group of one. Null when that tells nothing of its price. */
async function search(
  { db, fares, now }: Services,
  group: Group,
  { caller, maxCalls, notifies }: Options,
): Promise<TripResult | null> {
  const { alerts, route } = group;
  const days = spanOf(alerts);
  const trip = { ...group.trip, depart_from: dayFromNumber(days.from), depart_to: dayFromNumber(days.to) };
  const options = { purpose: 'watch', caller, limit: OFFERS_KEPT_PER_ALERT, partly: { maxCalls } } as const;
  const isUnderQuota = fares.quota !== null;
  // The form has often just paid for this search. Under a quota each date must be stored, which takes its call.
  const recent = notifies || isUnderQuota ? undefined : await fares.recentSearches.take(trip);
  if (recent?.complete) return { ...recent, offers: recent.offers.slice(0, OFFERS_KEPT_PER_ALERT) };
  // With no quota the next cycle sees every date anyway, and a wide trip has too many to store for each edit.
  if (!isUnderQuota && pairsOf(route).length > 1) return searchTrip({ fares, now }, trip, options);

  const made: MadeCall[] = [];
  const atHand: Fare[] = [];
  async function onAnswer(call: PlannedCall, answer: Answer) {
    const seen = await readSeen(call, alerts, answer, { isRemembered: true, now: now() });
    await db.transaction().execute((trx) => storeSeen(trx, [seen], { isUnderQuota, now: now() }));
    made.push({ call, outcome: seen.outcome });
    atHand.push(...seen.fares);
  }
  const { calls } = await searchTrip({ fares, now }, trip, { ...options, onAnswer });
  for await (const { result } of priceAlerts({ db, shape: fares.shape, now }, [group], { made, atHand })) {
    // No fare on a few of its dates is not yet "no fares".
    if (result?.offers.length || calls.made === calls.needed) return result;
  }
  return null;
}

export async function checkAlert(services: Services, alert: AlertRef, options: Options): Promise<void> {
  const { db, now } = services;
  const freshSince = now();
  const [group] = await loadGroups(db, [alert.seq], freshSince);
  if (group?.alerts[0]?.trip_version !== alert.trip_version) return;
  const result = await search(services, group, options);
  if (!result) return;
  await db.transaction().execute(async (trx) => {
    const priced = await storeResults(trx, [{ alert, result, freshSince }], now());
    if (options.notifies) await recordDrops(trx, priced, now());
  });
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
