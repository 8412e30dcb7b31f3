/** Reduces a call's answer to what is stored of it: a price for each date, and the few offers that alerts show. */
import { isFailure, OFFERS_KEPT_PER_ALERT } from '@fpt/core/alerts';
import { DAY_MS } from '@fpt/core/dates';
import { journeyFits, mayBeOnRoute, weekdayOf, type Journey, type Route } from '@fpt/core/trips';
import { clearDates, returnColumnsOf, storeDates, type AskedDates } from '../alerts/watchedDates';
import { chunksOf, giveWay, listOf } from '../db/bulk';
import type { Database, WatchedDateRow } from '../db/schema';
import { storeFares } from '../offers/store';
import type { Answer } from '../source/answer';
import { pairsOf } from '../source/callAirports';
import { offerIdOf, type Fare } from '../source/fare';
import type { PlannedCall } from '../source/planCalls';
import { resultFor, type TripResult } from '../source/tripResult';
import type { Group, RunningAlert } from './groups';

/** Under a quota an alert's price may fall back on a date that was seen days ago. */
const REMEMBERED_OFFER_MS = 14 * DAY_MS;
const OFFERS_PER_WRITE = 1000;

export interface CallOutcome {
  askedAt: number;
  /** By `seq`: the alerts that it told nothing, and those for which some fares may be missing. */
  failed: number[] | 'all';
  partial: number[];
}

export interface Seen {
  outcome: CallOutcome;
  dates: WatchedDateRow[];
  fares: Fare[];
  /** Set when `dates` lists only some of the call's dates, so that what was known of the others must go. */
  replaced: AskedDates[];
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

/** What an answer means for its alerts. Those of a group that want the same days of it are judged once. */
async function judgeAlerts(call: PlannedCall, alerts: RunningAlert[], answer: Answer, now: number) {
  const failed: number[] = [];
  const partial: number[] = [];
  const shown = new Set<Fare>();
  const nearMisses = new Set<Fare>();
  const fullyAnswered: RunningAlert[] = [];
  const resultsOf = new Map<Group, Map<string, TripResult>>();
  for (const alert of alerts) {
    const days = {
      from: Math.max(alert.days.from, call.days.from),
      to: Math.min(alert.days.to, call.days.to),
    };
    if (!resultsOf.has(alert.group)) resultsOf.set(alert.group, new Map());
    const results = resultsOf.get(alert.group)!;
    const key = `${days.from} ${days.to}`;
    let result = results.get(key);
    if (!result) {
      await giveWay();
      result = resultFor([answer], alert.group.route, days, now, OFFERS_KEPT_PER_ALERT);
      results.set(key, result);
      for (const fare of result.offers) shown.add(fare);
      if (result.nearMiss) nearMisses.add(result.nearMiss.fare);
    }
    if (result.complete) fullyAnswered.push(alert);
    else (isFailure(result) ? failed : partial).push(alert.seq);
  }
  const outcome: CallOutcome = {
    askedAt: answer.askedAt,
    failed: failed.length === alerts.length ? 'all' : failed,
    partial,
  };
  return { outcome, shown, nearMisses, fullyAnswered };
}

interface Options {
  /**
   * Whether alerts may have to rely on this answer beyond this cycle. Then every date is stored, and each day's
   * cheapest offer. Otherwise a call for thousands of dates leaves only each day's low and the offers shown.
   */
  isRemembered: boolean;
  now: number;
}

export async function readSeen(
  call: PlannedCall,
  alerts: RunningAlert[],
  answer: Answer,
  { isRemembered, now }: Options,
): Promise<Seen> {
  const { askedAt } = answer;
  const { outcome, shown, nearMisses, fullyAnswered } = await judgeAlerts(call, alerts, answer, now);
  const seen: Seen = { outcome, dates: [], fares: [], replaced: [] };
  if (answer.outcome === 'unsent') return seen;
  const isWhole = fullyAnswered.length === alerts.length;
  const isThinned = isWhole && !isRemembered && pairsOf(call).length > 1;

  /** Whether a date with no fare in the answer has none on sale. */
  const isSurelyEmpty = (date: PairDay) =>
    (call.terms.hints.depart_weekdays?.includes(weekdayOf(date.day)) ?? true) &&
    (isWhole || fullyAnswered.some(({ group, days }) => mayBeOnRoute(date, group.route, days)));

  const groupOfTerms = new Map<string, Group>();
  for (const { group } of alerts) groupOfTerms.set(group.terms, group);
  for (const [terms, group] of groupOfTerms) {
    const route = routeOfCall(call, group);
    const fitting = answer.fares.filter((fare) => journeyFits(fare, route, call.days, now));
    const cheapestOfDate = firstOfEach(fitting, keyOf);
    const lows = new Set(firstOfEach(fitting, ({ day }) => day).values());
    const kept = new Set([
      ...fitting.filter((fare) => shown.has(fare) || (isRemembered && lows.has(fare))),
      ...[...nearMisses].filter((fare) => mayBeOnRoute(fare, route, call.days)),
    ]);
    const idsOfDate = new Map<string, string[]>();
    for (const fare of kept) {
      const id = offerIdOf(fare);
      seen.fares.push({ ...fare, id });
      idsOfDate.set(keyOf(fare), [...(idsOfDate.get(keyOf(fare)) ?? []), id]);
    }

    if (isThinned) seen.replaced.push({ call, terms, askedAt });
    const returns = returnColumnsOf(call.returnDays);
    for (const date of isThinned ? firstOfEach([...lows, ...kept], keyOf).values() : datesOf(call)) {
      const { origin, dest, day } = date;
      const cheapest = cheapestOfDate.get(keyOf(date));
      const price = cheapest?.price ?? null;
      const approx = Number(cheapest?.facts.approx ?? false);
      const offer_ids = idsOfDate.get(keyOf(date))?.join() ?? '';
      const seen_at = price !== null || offer_ids !== '' || isSurelyEmpty(date) ? askedAt : null;
      if (seen_at === null && !isRemembered) continue;
      seen.dates.push({
        origin,
        dest,
        day,
        terms,
        ...returns,
        price,
        approx,
        offer_ids,
        asked_at: askedAt,
        seen_at,
      });
    }
  }
  return seen;
}

export async function storeSeen(
  trx: Database,
  seen: readonly Seen[],
  { isUnderQuota, now }: { isUnderQuota: boolean; now: number },
): Promise<void> {
  for (const replaced of seen.flatMap((one) => one.replaced)) await clearDates(trx, replaced, now);
  const dates = seen.flatMap((one) => one.dates);
  await storeDates(trx, dates, now);
  const allFares = seen.flatMap((one) => one.fares);
  for (const fares of chunksOf(allFares, OFFERS_PER_WRITE)) {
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
