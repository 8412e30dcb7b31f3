import { findAirport } from '@fpt/core/airports';
import { addDays, dayFromNumber } from '@fpt/core/dates';
import { CURRENCY_CODES } from '@fpt/core/money';
import { todayAt } from '@fpt/core/trips';
import type * as z from 'zod';
import { MAX_RATE_AGE_DAYS, priceIn, ratesAreCurrent, readRates } from '../../source/rates';
import {
  calendarReplySchema,
  describeIssues,
  exploreReplySchema,
  readReply,
  sourceDaySchema,
  sourceDestinationSchema,
} from '../../source/replies';
import type { Findings, Probe } from './probe';

const currency = 'EUR';

export const askRates = (probe: Probe) =>
  probe.ask(
    'GET /rates',
    async (found) => {
      const { day, rates } = readRates(await probe.fetchRates());
      if (ratesAreCurrent(day, Date.now())) probe.rates = rates;
      else found.breach(`date: ${dayFromNumber(day)} is over ${MAX_RATE_AGE_DAYS} days ago, too old to use`);
      const missing = CURRENCY_CODES.filter((code) => !rates.has(code));
      if (missing.length > 0)
        found.note(`no rate for ${missing.join(' ')}: alerts in these need offers priced in them`);
    },
    'offers must be priced in the currency asked for',
  );

function readEntries<Entry extends { min_price: number; currency: string }>(
  { rates }: Probe,
  entries: unknown[],
  schema: z.ZodType<Entry>,
  found: Findings,
): Entry[] {
  if (entries.length === 0) found.note('the list is empty, so nothing was checked');
  return entries.flatMap((raw) => {
    const { data, error } = schema.safeParse(raw);
    if (error) found.breach(`an entry cannot be read: ${describeIssues(error)}`);
    else if (priceIn(currency, data.min_price, data.currency, rates) === null)
      found.breach(`a price is in ${data.currency}, and /rates has no current rate to convert it`);
    return data ?? [];
  });
}

export const askCalendar = (probe: Probe, origin: string, dest: string, from: string) =>
  probe.ask(
    'POST /calendar',
    async (found) => {
      const query = { origin, dest, from, to: addDays(from, 6), currency } as const;
      const reply = await probe.call((gateway, signal) => gateway.calendar(query, signal));
      const days = readEntries(probe, readReply(calendarReplySchema, reply).days, sourceDaySchema, found);
      if (days.length > 0 && !days.some(({ date }) => date >= query.from && date <= query.to))
        found.breach(`no day lies between ${query.from} and ${query.to}, as asked`);
    },
    'the Calendar shows only prices that are already known',
  );

export const askExplore = (probe: Probe, origin: string) =>
  probe.ask(
    'POST /explore',
    async (found) => {
      const reply = await probe.call((gateway, signal) => gateway.explore({ origin, currency }, signal));
      const { destinations } = readReply(exploreReplySchema, reply);
      for (const card of readEntries(probe, destinations, sourceDestinationSchema, found)) {
        if (!findAirport(card.dest_code))
          found.note(`${card.dest_code} is not a known airport, and is left out`);
        if (card.depart_date < todayAt(origin, Date.now())) found.breach('a depart_date has passed');
        if (card.return_date && card.return_date < card.depart_date)
          found.breach('a return_date is before its depart_date');
      }
    },
    'Explore has no destinations',
  );
