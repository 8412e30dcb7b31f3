import { setImmediate as nextTurn } from 'node:timers/promises';
import type { CheckResult } from '@fpt/core/alerts';
import { journeyFits, mayBeOnRoute, type DaySpan, type Journey, type Route } from '@fpt/core/trips';
import { rowOf } from '../offers/store';
import type { Fare } from './fare';
import type { Rates } from './rates';
import { priceOffer, readOffer, type Malformed, type ReplyContext } from './readOffer';
import { readReply, searchReplySchema } from './replies';

const OFFERS_PER_TURN = 200;

/** One search call's reply, read. It may serve many alerts. */
export interface Answer {
  askedAt: number;
  /** False when the call failed or the source said so. */
  complete: boolean;
  /** Cheapest first, each once. */
  fares: Fare[];
  unpriced: Journey[];
  malformed: Malformed[];
}

export const failedAnswer = (askedAt: number): Answer => ({
  askedAt,
  complete: false,
  fares: [],
  unpriced: [],
  malformed: [],
});

// Ties are settled by the flights, so the best offer does not depend on how calls were shared.
export const cheapestFirst = (a: Fare, b: Fare): number =>
  a.price - b.price ||
  Number(a.link === null) - Number(b.link === null) ||
  a.departsAt - b.departsAt ||
  a.facts.total_minutes - b.facts.total_minutes ||
  (a.origin + a.dest < b.origin + b.dest ? -1 : 1);

/** Cheapest first, each once: a source may list an offer twice. */
function ranked(fares: Fare[]): Fare[] {
  const seen = new Set<string>();
  return fares.sort(cheapestFirst).filter((fare, index) => {
    // An id is costly, and only fares at the same price can share one.
    const isTied = fares[index - 1]?.price === fare.price || fares[index + 1]?.price === fare.price;
    return !isTied || (!seen.has(rowOf(fare).id) && seen.add(rowOf(fare).id));
  });
}

export async function readAnswer(
  reply: unknown,
  askedAt: number,
  request: Omit<ReplyContext, 'rates'>,
  getRates: () => Promise<Rates | undefined>,
): Promise<Answer> {
  const { offers, complete, error } = readReply(searchReplySchema, reply);
  // An empty list beside an error is not news that nothing is on sale.
  const answer = { ...failedAnswer(askedAt), complete: complete !== false && !error };
  const context: ReplyContext = { ...request, rates: undefined };
  for (const [index, raw] of offers.entries()) {
    if (index % OFFERS_PER_TURN === OFFERS_PER_TURN - 1) await nextTurn();
    const offer = readOffer(raw);
    if ('problem' in offer) {
      answer.malformed.push(offer);
      continue;
    }
    if (offer.source.currency !== request.query.currency) context.rates ??= await getRates();
    const fare = priceOffer(offer, context);
    if (!('price' in fare)) answer.unpriced.push(fare);
    else if (fare.price > 0 && Number.isSafeInteger(fare.price)) answer.fares.push(fare);
    else answer.malformed.push({ ...fare, problem: 'price: rounds to 0, or is too large' });
  }
  answer.fares = ranked(answer.fares);
  return answer;
}

export interface TripResult extends CheckResult<Fare> {
  askedAt: number;
}

/** Judges shared answers on one trip's own pairs and days, keeping its `limit` cheapest fares. */
export function resultFor(
  answers: readonly Answer[],
  route: Route,
  days: DaySpan,
  now: number,
  limit: number,
): TripResult {
  const fits = (journey: Journey) => journeyFits(journey, route, days, now);
  const mayBeOurs = (journey: Partial<Journey>) => mayBeOnRoute(journey, route, days);
  const offers: Fare[] = [];
  let complete = true;
  let askedAt = now;
  for (const answer of answers) {
    const enough = offers.length + limit;
    for (const fare of answer.fares) if (fits(fare) && offers.push(fare) === enough) break;
    const onlyMalformed = answer.malformed.some(mayBeOurs) && !answer.fares.some(mayBeOurs);
    complete &&= answer.complete && !onlyMalformed && !answer.unpriced.some(fits);
    askedAt = Math.min(askedAt, answer.askedAt);
  }
  return {
    offers: answers.length > 1 ? ranked(offers).slice(0, limit) : offers,
    complete,
    askedAt,
  };
}
