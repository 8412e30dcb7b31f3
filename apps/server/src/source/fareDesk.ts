import { toMajor, type Currency } from '@fpt/core/money';
import * as z from 'zod';
import { messageOf, pricesUnavailable } from '../errors';
import type { Services } from '../services';
import { failedAnswer, readAnswer, type Answer } from './answer';
import type { CallQueue, Urgency } from './callQueue';
import type { CalendarQuery, ExploreQuery, FareProvider, FareQuery } from './provider';
import { createRateBook, priceIn } from './rates';
import {
  calendarReplySchema,
  exploreReplySchema,
  readReply,
  sourceDaySchema,
  sourceDestinationSchema,
} from './replies';

const WARNING_INTERVAL_MS = 1000;

const noFareSchema = z.object({ min_price: z.null() });
const saysNoFare = (entry: unknown) => noFareSchema.safeParse(entry).success;

/** The one way to the fare source: it queues the calls, and reads and converts the replies. */
export function createFareDesk(
  provider: FareProvider,
  enqueue: CallQueue,
  { now, log, stopping }: Pick<Services, 'now' | 'log' | 'stopping'>,
) {
  let quietUntil = 0;
  function warn(call: string, error: unknown) {
    // A call that our own stop cut off is not the source's fault.
    if (stopping.aborted) return;
    // An outage fails every call of a cycle alike, and the cycle's report counts them.
    if (performance.now() < quietUntil) return;
    quietUntil = performance.now() + WARNING_INTERVAL_MS;
    log.warn({ call, reason: messageOf(error) }, 'The fare source failed');
  }

  const rateBook = createRateBook(() => enqueue('urgent', (signal) => provider.rates(signal)), now);
  const getRates = () => rateBook((error) => warn('rates', error));

  /** Never rejects: a failed call is an incomplete answer with no fares. */
  async function search(query: FareQuery, urgency: Urgency, onCall?: () => void): Promise<Answer> {
    let askedAt = now();
    try {
      const reply = await enqueue(urgency, (signal) => {
        askedAt = now();
        onCall?.();
        return provider.search(query, signal);
      });
      return await readAnswer(
        reply,
        askedAt,
        { query, fetchedAt: now(), isSample: provider.isSample },
        getRates,
      );
    } catch (error) {
      warn(`search ${query.origins.join()} to ${query.dests.join()}`, error);
      return failedAnswer(askedAt);
    }
  }

  /** The readable entries of a price list, in `currency`. None at all is news only when nothing was amiss. */
  async function priceList<Entry extends { min_price: number; currency: string }>(
    call: string,
    currency: Currency,
    entrySchema: z.ZodType<Entry>,
    fetchList: (signal: AbortSignal) => Promise<{ raw: unknown[]; error?: unknown }>,
  ) {
    const { raw, error } = await enqueue('urgent', fetchList).catch((failure: unknown) => {
      warn(call, failure);
      throw pricesUnavailable();
    });
    const entries = raw.flatMap((entry) => entrySchema.safeParse(entry).data ?? []);
    const rates = entries.some((entry) => entry.currency !== currency) ? await getRates() : undefined;
    const priced = entries.flatMap((entry) => {
      const price = priceIn(currency, entry.min_price, entry.currency, rates);
      return price
        ? { ...entry, min_price: toMajor(price, currency), currency, approx: entry.currency !== currency }
        : [];
    });
    if (priced.length === 0 && (error || !raw.every(saysNoFare))) throw pricesUnavailable();
    return priced;
  }

  return {
    search,
    calendar: (query: CalendarQuery) =>
      priceList('calendar', query.currency, sourceDaySchema, async (signal) => {
        const { days, error } = readReply(
          calendarReplySchema.loose(),
          await provider.calendar(query, signal),
        );
        return { raw: days, error };
      }),
    explore: (query: ExploreQuery) =>
      priceList('explore', query.currency, sourceDestinationSchema, async (signal) => {
        const { destinations, error } = readReply(
          exploreReplySchema.loose(),
          await provider.explore(query, signal),
        );
        return { raw: destinations, error };
      }),
  };
}
export type FareDesk = ReturnType<typeof createFareDesk>;
