/** Reduces a call's answer to what is stored of it: a price for each date, and the few offers that alerts show. */
import { isFailure, OFFERS_KEPT_PER_ALERT } from '@fpt/core/alerts';
import { DAY_MS } from '@fpt/core/dates';
import { journeyFits, mayBeOnRoute, weekdayOf, type Journey, type Route } from '@fpt/core/trips';
import { returnColumnsOf, storeDates } from '../alerts/watchedDates';
import { chunksOf, giveWay, listOf } from '../db/bulk';
import type { Database, WatchedDateRow } from '../db/schema';
import { storeFares } from '../offers/store';
import type { Answer } from '../source/answer';
import { offerIdOf, type Fare } from '../source/fare';
import type { PlannedCall } from '../source/planCalls';
import { resultFor } from '../source/tripResult';
import type { CallForAlerts, Group, RunningAlert } from './groups';

/** Under a quota an alert's price may fall back on a date that was seen days ago. */
const REMEMBERED_OFFER_MS = 14 * DAY_MS;
const OFFERS_PER_WRITE = 1000;

export interface CallOutcome {
  askedAt: number;
  /** By `seq`: the alerts that it told nothing, and those for which some fares may be missing. */
  failed: number[];
  partial: number[];
}

export interface Seen {
  outcome: CallOutcome;
  dates: WatchedDateRow[];
  fares: Fare[];
}

type PairDay = Pick<Journey, 'origin' | 'dest' | 'day'>;

const keyOf = ({ origin, dest, day }: PairDay) => `${origin}${dest}${day}`;

function* datesOf({ origins, dests, days }: PlannedCall): Generator<PairDay> {
  for (const origin of origins) {
    for (const dest of dests) {
      if (origin !== dest) for (let day = days.from; day <= days.to; day++) yield { origin, dest, day };
    }
  }
}

/** What a fare must meet to be the price of one of a call's dates, for any alert on a group's terms. */
const routeOfCall = ({ origins, dests, returnDays }: PlannedCall, { route }: Group): Route => ({
  ...route,
  origins: new Set(origins),
  dests: new Set(dests),
  weekdays: null,
  nights: null,
  returnDays,
});

const firstOfEach = <Key>(fares: readonly Fare[], keyOfFare: (fare: Fare) => Key) =>
  new Map(fares.toReversed().map((fare) => [keyOfFare(fare), fare]));

/** `keepsEachDay`: also the cheapest offer of each departure day, for alerts that this call was not made for. */
export async function readSeen(
  { call, alerts }: CallForAlerts,
  answer: Answer,
  { keepsEachDay, now }: { keepsEachDay: boolean; now: number },
): Promise<Seen> {
  const { askedAt } = answer;
  const outcome: CallOutcome = { askedAt, failed: [], partial: [] };
  const shown = new Set<Fare>();
  const nearMisses = new Set<Fare>();
  const sure: RunningAlert[] = [];
  for (const alert of alerts) {
    await giveWay();
    const result = resultFor([answer], alert.group.route, alert.days, now, OFFERS_KEPT_PER_ALERT);
    if (result.complete) sure.push(alert);
    else outcome[isFailure(result) ? 'failed' : 'partial'].push(alert.seq);
    for (const fare of result.offers) shown.add(fare);
    if (result.nearMiss) nearMisses.add(result.nearMiss.fare);
  }
  if (answer.outcome === 'unsent') return { outcome, dates: [], fares: [] };

  /** Whether a date with no fare in the answer has none on sale. */
  const isSurelyEmpty = (date: PairDay) =>
    (call.terms.hints.depart_weekdays?.includes(weekdayOf(date.day)) ?? true) &&
    (sure.length === alerts.length || sure.some(({ group, days }) => mayBeOnRoute(date, group.route, days)));

  const dates: WatchedDateRow[] = [];
  const stored = new Map<Fare, Fare>();
  const returns = returnColumnsOf(call.returnDays);
  for (const [terms, group] of new Map(alerts.map(({ group }) => [group.terms, group]))) {
    const route = routeOfCall(call, group);
    const fitting = answer.fares.filter((fare) => journeyFits(fare, route, call.days, now));
    if (keepsEachDay) for (const fare of firstOfEach(fitting, ({ day }) => day).values()) shown.add(fare);
    const kept = [
      ...fitting.filter((fare) => shown.has(fare)),
      ...[...nearMisses].filter((fare) => mayBeOnRoute(fare, route, call.days)),
    ];
    const idsOfDate = new Map<string, string[]>();
    for (const fare of new Set(kept)) {
      if (!stored.has(fare)) stored.set(fare, { ...fare, id: offerIdOf(fare) });
      idsOfDate.set(keyOf(fare), [...(idsOfDate.get(keyOf(fare)) ?? []), stored.get(fare)!.id!]);
    }

    const cheapest = firstOfEach(fitting, keyOf);
    for (const date of datesOf(call)) {
      const key = keyOf(date);
      const price = cheapest.get(key)?.price ?? null;
      const offer_ids = idsOfDate.get(key)?.join() ?? '';
      const seen_at = price !== null || offer_ids !== '' || isSurelyEmpty(date) ? askedAt : null;
      const { origin, dest, day } = date;
      dates.push({ origin, dest, day, terms, ...returns, price, offer_ids, asked_at: askedAt, seen_at });
    }
  }
  return { outcome, dates, fares: [...stored.values()] };
}

export async function storeSeen(
  trx: Database,
  seen: readonly Seen[],
  { isUnderQuota, now }: { isUnderQuota: boolean; now: number },
): Promise<void> {
  await storeDates(
    trx,
    seen.flatMap(({ dates }) => dates),
    now,
  );
  for (const fares of chunksOf(
    seen.flatMap((one) => one.fares),
    OFFERS_PER_WRITE,
  )) {
    await storeFares(trx, fares);
    if (!isUnderQuota) continue;
    await trx
      .updateTable('offers')
      .set({ keep_until: now + REMEMBERED_OFFER_MS })
      .where('id', 'in', listOf(fares.map(offerIdOf)))
      .where('keep_until', '<', now + REMEMBERED_OFFER_MS)
      .execute();
  }
}
