/** An alert's price is the cheapest fare among its watched dates, however long ago each was seen. */
import { OFFERS_KEPT_PER_ALERT } from '@fpt/core/alerts';
import { isWithin, type DaySpan } from '@fpt/core/trips';
import { sql } from 'kysely';
import { splitList } from '../alerts/rows';
import { hasOwnReturns, selectDates } from '../alerts/watchedDates';
import { chunksOf, giveWay } from '../db/bulk';
import type { Database } from '../db/schema';
import { loadFares } from '../offers/store';
import { emptyAnswer, ranked } from '../source/answer';
import { offerIdOf, type Fare } from '../source/fare';
import type { PlannedCall } from '../source/planCalls';
import type { SourceShape } from '../source/shape';
import { resultFor, type TripResult } from '../source/tripResult';
import { spanOf, type Group, type RunningAlert } from './groups';
import { daysAnswered, wantsAnyOf } from './matching';
import type { CallOutcome } from './seen';

/** Enough to hold an alert's offers, unless several dates tie or some of their fares no longer fit. */
const DATES_TRIED_FIRST = OFFERS_KEPT_PER_ALERT + 1;
const OFFERS_PER_READ = 500;
const DATE_COLUMNS = [
  'origin',
  'dest',
  'day',
  'return_from',
  'return_to',
  'price',
  'offer_ids',
  'seen_at',
] as const;

export interface MadeCall {
  call: PlannedCall;
  outcome: CallOutcome;
}

export interface MadeCalls {
  made: MadeCall[];
  /** The offers that they stored, which need not be read back. */
  atHand: Fare[];
}

export interface PricedAlert {
  alert: RunningAlert;
  /** Null when all its calls failed. */
  result: TripResult | null;
  hasFailedCall: boolean;
}

interface Surroundings {
  db: Database;
  shape: SourceShape;
  now(): number;
}

/** Gives a function that says how the calls of one of a group's alerts went. Null when none was for it. */
function callsOfGroup(group: Group, made: readonly MadeCall[], shape: SourceShape) {
  const calls = made.flatMap(({ call, outcome: { askedAt, failed, partial } }) => {
    const days = daysAnswered(call, group, shape);
    return days.length === 0
      ? []
      : { call, days, askedAt, failed: failed === 'all' ? null : new Set(failed), partial: new Set(partial) };
  });
  return (alert: RunningAlert) => {
    const own = calls.filter(({ days }) => wantsAnyOf(days, alert));
    if (own.length === 0) return null;
    const answered = own.filter(({ failed }) => failed && !failed.has(alert.seq)).map(({ call }) => call);
    return {
      answered,
      askedAt: own.reduce((first, { askedAt }) => Math.min(first, askedAt), Infinity),
      failed: answered.length < own.length,
      partial: own.some(({ partial }) => partial.has(alert.seq)),
    };
  };
}

/** A group's dates that list offers, cheapest first. Those with only fares that do not fit come last. */
async function datesWithOffers(db: Database, group: Group, shape: SourceShape) {
  const dates = await selectDates(db, group.terms, group.route, spanOf(group.alerts))
    .select(DATE_COLUMNS)
    .where(sql<boolean>`offer_ids != ''`)
    .execute();
  return dates
    .filter(hasOwnReturns(group.route, shape))
    .sort((a, b) => (a.price ?? Infinity) - (b.price ?? Infinity) || 0);
}
type DateWithOffers = Awaited<ReturnType<typeof datesWithOffers>>[number];

const returnsWithin = ({ returnDay }: Fare, span: DaySpan | null) => !span || isWithin(returnDay ?? 0, span);

const wasAskedIn = (fare: Fare, { origins, dests, days, returnDays }: PlannedCall) =>
  origins.includes(fare.origin) &&
  dests.includes(fare.dest) &&
  isWithin(fare.day, days) &&
  returnsWithin(fare, returnDays);

const wasSeenLater = (fare: Fare, date: DateWithOffers) =>
  date.day === fare.day &&
  date.origin === fare.origin &&
  date.dest === fare.dest &&
  returnsWithin(fare, { from: date.return_from, to: date.return_to }) &&
  date.seen_at! > fare.fetchedAt;

/** A date that lists no offer may still have been seen since, by a call for another alert. */
async function hasRisenSince(db: Database, fare: Fare, { terms, route }: Group): Promise<boolean> {
  const pair = { ...route, origins: new Set([fare.origin]), dests: new Set([fare.dest]) };
  const dates = await selectDates(db, terms, pair, { from: fare.day, to: fare.day })
    .select(DATE_COLUMNS)
    .execute();
  return dates.some((date) => wasSeenLater(fare, date) && (date.price ?? Infinity) > fare.price);
}

/** Reads each stored offer once. */
function createFareReader(db: Database, atHand: readonly Fare[]) {
  const known = new Map<string, Fare | null>(atHand.map((fare) => [offerIdOf(fare), fare]));
  return async (ids: string[]): Promise<Fare[]> => {
    for (const missing of chunksOf(
      ids.filter((id) => !known.has(id)),
      OFFERS_PER_READ,
    )) {
      for (const id of missing) known.set(id, null);
      for (const fare of await loadFares(db, missing)) known.set(offerIdOf(fare), fare);
    }
    return ids.flatMap((id) => known.get(id) ?? []);
  };
}

/** Prices those of these alerts that some calls were for, once all those calls are stored. */
export async function* priceAlerts(
  { db, shape, now }: Surroundings,
  groups: readonly Group[],
  { made, atHand }: MadeCalls,
): AsyncGenerator<PricedAlert> {
  const readFares = createFareReader(db, atHand);

  async function cheapestOf(
    alert: RunningAlert,
    dates: DateWithOffers[],
    earlier: Fare[],
  ): Promise<TripResult> {
    for (let count = DATES_TRIED_FIRST; ; count *= 4) {
      const listed = await readFares(dates.slice(0, count).flatMap(({ offer_ids }) => splitList(offer_ids)));
      const answer = {
        ...emptyAnswer(now(), 'answered'),
        complete: true,
        fares: ranked([...listed, ...earlier]),
      };
      const result = resultFor([answer], alert.group.route, alert.days, now(), OFFERS_KEPT_PER_ALERT);
      const dearest = result.offers[OFFERS_KEPT_PER_ALERT - 1]?.price ?? Infinity;
      if (count >= dates.length || dearest < (dates[count]!.price ?? Infinity)) return result;
    }
  }

  /** An alert's own offers stand until their dates are seen again. A confirm may have found them, or an older version. */
  async function standingOffers(alert: RunningAlert, answered: PlannedCall[], dates: DateWithOffers[]) {
    const standing: Fare[] = [];
    for (const fare of await readFares(splitList(alert.offerIds))) {
      if (answered.some((call) => wasAskedIn(fare, call))) continue;
      if (dates.some((date) => wasSeenLater(fare, date))) continue;
      const isListed = dates.some(({ offer_ids }) => offer_ids.includes(offerIdOf(fare)));
      if (isListed || !(await hasRisenSince(db, fare, alert.group))) standing.push(fare);
    }
    return standing;
  }

  for (const group of groups) {
    const callsOf = callsOfGroup(group, made, shape);
    const groupDates = await datesWithOffers(db, group, shape);
    for (const alert of group.alerts) {
      const own = callsOf(alert);
      if (!own) continue;
      await giveWay();
      if (own.answered.length === 0) {
        yield { alert, result: null, hasFailedCall: true };
        continue;
      }
      const dates = groupDates.filter(({ day }) => isWithin(day, alert.days));
      const isSeenInFull = shape.callsPerDay === null && !own.failed;
      const earlier = isSeenInFull ? [] : await standingOffers(alert, own.answered, dates);
      const found = await cheapestOf(alert, dates, earlier);
      const complete = !own.partial && (found.offers.length > 0 || !own.failed);
      yield { alert, result: { ...found, complete, askedAt: own.askedAt }, hasFailedCall: own.failed };
    }
  }
}
