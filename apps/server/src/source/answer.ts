import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Journey } from '@fpt/core/trips';
import { distinctFares, type Fare } from './fare';
import type { Rates } from './rates';
import { priceOffer, readOffer, type Malformed, type ReplyContext } from './readOffer';
import { readReply, searchReplySchema } from './replies';

const OFFERS_PER_TURN = 200;

/** One search call's reply, read. It may serve many alerts. */
export interface Answer {
  askedAt: number;
  /** An `unsent` call cost nothing: it was cancelled, or the quota or the source had no room for it. */
  outcome: 'answered' | 'failed' | 'unsent';
  /** False when the call failed or the source said so. */
  complete: boolean;
  /** Cheapest first, each once. */
  fares: Fare[];
  unpriced: Journey[];
  malformed: Malformed[];
}

export const emptyAnswer = (askedAt: number, outcome: Answer['outcome']): Answer => ({
  askedAt,
  outcome,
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

/** Cheapest first, each once. */
export const ranked = (fares: Fare[]): Fare[] => distinctFares(fares.sort(cheapestFirst));

export async function readAnswer(
  reply: unknown,
  askedAt: number,
  request: Omit<ReplyContext, 'rates'>,
  getRates: () => Promise<Rates | undefined>,
): Promise<Answer> {
  const { offers, complete, error } = readReply(searchReplySchema, reply);
  // An empty list beside an error is not news that nothing is on sale.
  const answer = { ...emptyAnswer(askedAt, 'answered'), complete: complete !== false && !error };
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
