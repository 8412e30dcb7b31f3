import { HOUR_MS } from '@fpt/core/dates';
import type { Problem, Trip } from '@fpt/core/trips';
import type { Logger } from 'pino';
import type { Database } from '../db/schema';
import { messageOf, pricesUnavailable } from '../errors';
import type { Settings } from '../settings';
import { emptyAnswer, readAnswer, type Answer } from './answer';
import type { Caller } from './callQueue';
import { createCallMaker, NoCallsLeftError, type Sent } from './makeCall';
import { readPriceList } from './priceList';
import {
  NotOfferedError,
  type CalendarQuery,
  type ExploreQuery,
  type FareProvider,
  type FareQuery,
} from './provider';
import { createQuota } from './quota';
import { createRateBook } from './rates';
import { createRecentSearches } from './recentSearches';
import {
  calendarReplySchema,
  exploreReplySchema,
  readReply,
  sourceDaySchema,
  sourceDestinationSchema,
} from './replies';
import { shapeOf } from './shape';
import { createShares } from './shares';
import { createTimeLimits } from './timeLimits';
import { widthProblems } from './tooWide';

const WARNING_INTERVAL_MS = 1000;
/** How long a 404 is believed, so that no calls are spent on hearing it again. */
const NOT_OFFERED_MS = HOUR_MS;

interface Surroundings {
  settings: Settings;
  db: Database;
  now(): number;
  log: Logger;
  stopping: AbortSignal;
}

/** The one way to the fare source. It keeps calls within their limits, and reads and converts the replies. */
export function createFareSource(provider: FareProvider, { settings, db, now, log, stopping }: Surroundings) {
  const shape = shapeOf(settings);
  const quota = shape.callsPerDay === null ? null : createQuota(db, now, shape.callsPerDay);
  const shares = createShares(settings.RATE_LIMIT_PER_MINUTE, shape.callsPerDay, now);
  const time = createTimeLimits(settings.FARE_PROVIDER_TIMEOUT_MS, stopping);
  const makeCall = createCallMaker({ concurrency: settings.FARE_PROVIDER_CONCURRENCY, time, quota }, now);

  let quietUntil = 0;
  function warn(call: string, error: unknown, caller?: Caller) {
    // A call that we cut off, or a check that is not due yet, is not the source's fault.
    if (stopping.aborted || caller?.signal?.aborted) return;
    if (error instanceof NoCallsLeftError && caller?.urgency === 'check') return;
    // An outage fails every call of a cycle alike, and the cycle's report counts them.
    if (performance.now() < quietUntil) return;
    quietUntil = performance.now() + WARNING_INTERVAL_MS;
    log.warn({ call, reason: messageOf(error) }, 'The fare source failed');
  }

  // Rates are no fares, so the quota leaves them out. They use the place of the call whose reply needs them.
  const rateBook = createRateBook(async () => {
    await time.sitOutPause('search');
    return time.send((signal) => provider.rates(signal));
  }, now);
  const getRates = () => rateBook((error) => warn('rates', error));

  async function answerTo(query: FareQuery, sent: Sent, caller: Caller): Promise<Answer> {
    try {
      if (sent.outcome !== 'answered') throw sent.error;
      const context = { query, fetchedAt: now(), isSample: provider.isSample };
      return await readAnswer(sent.reply, sent.askedAt, context, getRates);
    } catch (error) {
      warn(`search ${query.origins.join()} to ${query.dests.join()}`, error, caller);
      return emptyAnswer(sent.askedAt, sent.outcome === 'unsent' ? 'unsent' : 'failed');
    }
  }

  /** Makes a call that a source need not offer. It resolves with null when this one does not. */
  function optionalCall<Query extends ExploreQuery, List>(
    name: string,
    send: (query: Query, signal: AbortSignal) => Promise<unknown>,
    read: (reply: unknown, query: Query) => Promise<List>,
  ) {
    let refusedAt = -Infinity;
    let hasAnswered = false;
    return async (query: Query, caller: Caller): Promise<List | null> => {
      if (Math.abs(now() - refusedAt) < NOT_OFFERED_MS) return null;
      shares.charge(caller, 1);
      return makeCall(
        caller,
        (signal) => send(query, signal),
        async (sent) => {
          if (sent.outcome === 'unsent') shares.refund(caller, 1);
          try {
            if (sent.outcome !== 'answered') throw sent.error;
            hasAnswered = true;
            return await read(sent.reply, query);
          } catch (error) {
            if (error instanceof NotOfferedError) {
              // From a source that has this call, a 404 speaks only of the route asked for.
              if (!hasAnswered) refusedAt = now();
              return null;
            }
            warn(name, error, caller);
            throw pricesUnavailable();
          }
        },
      );
    };
  }

  return {
    shape,
    quota,
    shares,
    recentSearches: createRecentSearches(now),

    /** With no daily limit every alert is checked in full, so none may take more calls than a search. */
    alertProblems: (trip: Trip): Problem[] =>
      quota ? [] : widthProblems('alert', trip, shape, now(), shares.widestSearch),

    /**
     * Makes one call. A failed one gives an incomplete answer with no fares. `keep` reduces the answer to what
     * is needed of it before another large reply is read. It rejects only when the quota cannot be stored.
     */
    search: <Kept>(
      query: FareQuery,
      caller: Caller,
      keep: (answer: Answer) => Kept | Promise<Kept>,
    ): Promise<Kept> =>
      makeCall(
        caller,
        (signal) => provider.search(query, signal),
        async (sent) => keep(await answerTo(query, sent, caller)),
      ),

    calendar: optionalCall(
      'calendar',
      (query: CalendarQuery, signal) => provider.calendar(query, signal),
      (reply, { currency }) => {
        const { days, error } = readReply(calendarReplySchema, reply);
        return readPriceList({ list: days, error }, sourceDaySchema, currency, getRates);
      },
    ),

    explore: optionalCall(
      'explore',
      (query: ExploreQuery, signal) => provider.explore(query, signal),
      (reply, { currency }) => {
        const { destinations, error } = readReply(exploreReplySchema, reply);
        return readPriceList({ list: destinations, error }, sourceDestinationSchema, currency, getRates);
      },
    ),
  };
}
export type FareSource = ReturnType<typeof createFareSource>;
