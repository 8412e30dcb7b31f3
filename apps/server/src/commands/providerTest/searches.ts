import { addDays, dayFromNumber } from '@fpt/core/dates';
import { formatMoney, toMajor } from '@fpt/core/money';
import {
  countOf,
  daySpan,
  journeyFits,
  MAX_HOURS,
  routeOf,
  type Journey,
  TRIP_DEFAULTS,
} from '@fpt/core/trips';
import { readAnswer } from '../../source/answer';
import { tiles, type CallAirports } from '../../source/callAirports';
import type { Fare } from '../../source/fare';
import type { FareQuery } from '../../source/provider';
import type { SourceShape } from '../../source/shape';
import type { Findings, Probe } from './probe';

interface Fitting {
  /** Cheapest first. */
  fares: Fare[];
  complete: boolean;
}

const pairAndDay = ({ origin, dest, day }: Journey) => `${origin} to ${dest} on ${dayFromNumber(day)}`;
const priceOf = ({ price, facts: { currency } }: Fare) => formatMoney(toMajor(price, currency), currency);
const flightsOf = ({ facts }: Fare) => facts.segments.map((leg) => leg.flight_no + leg.depart_at).join();

const describe = (fare: Journey) =>
  `${pairAndDay(fare)}, ${fare.returnDay === null ? 'one way' : `back ${dayFromNumber(fare.returnDay)}`}, ` +
  `${fare.cabin}, ${countOf(fare.stops, 'stop')}`;

function fitsQuery(query: FareQuery): (journey: Journey) => boolean {
  const route = routeOf({
    ...TRIP_DEFAULTS,
    ...query,
    origin_codes: query.origins,
    dest_codes: query.dests,
  });
  return (journey) => journeyFits(journey, route, daySpan(query.depart_from, query.depart_to), Date.now());
}

async function search(probe: Probe, query: FareQuery, found: Findings): Promise<Fitting> {
  const reply = await probe.call((gateway, signal) => gateway.search(query, signal));
  const context = { query, fetchedAt: Date.now(), isSample: false };
  const answer = await readAnswer(reply, context.fetchedAt, context, async () => probe.rates);
  const fits = fitsQuery(query);
  const fares = answer.fares.filter(fits);
  const stray = answer.fares.find((fare) => !fits(fare));

  for (const { problem } of answer.malformed) found.breach(`an offer cannot be read: ${problem}`);
  if (answer.unpriced.length > 0)
    found.breach(`offers are not in ${query.currency}, and /rates has no current rate to convert them`);
  for (const { link } of fares)
    if (link === null) found.breach('an offer has no booking_url that is https with no user name in it');
  if (!answer.complete) found.note('the reply is marked as partial, so the server will not trust its gaps');
  if (stray && fares.length === 0) found.breach(`no offer fits the question, such as ${describe(stray)}`);
  else if (stray) found.note(`offers that do not fit are ignored, such as ${describe(stray)}`);
  if (answer.fares.length + answer.unpriced.length + answer.malformed.length === 0)
    found.note('no offers, so nothing was checked. Name airports that it serves with --origins and --dests');
  return { fares, complete: answer.complete };
}

/** One watch call serves many alerts, so a pair or a day that it skips is a drop that nobody hears of. */
function compareWithWatch(watch: Fitting, browse: Fitting, found: Findings) {
  for (const fare of browse.fares) {
    const watched = watch.fares.find((other) => pairAndDay(other) === pairAndDay(fare));
    if (watched && watched.price <= fare.price) continue;
    return found.breach(
      `browse has ${pairAndDay(fare)} at ${priceOf(fare)}, but watch had ` +
        `${watched ? priceOf(watched) : 'nothing'}: it must hold the cheapest offer of each pair and day`,
    );
  }
}

function compareWithOneAdult(single: Fitting, party: Fitting, found: Findings) {
  const ratios = party.fares.flatMap((fare) => {
    const alone = single.fares.find((other) => flightsOf(other) === flightsOf(fare));
    return alone ? fare.price / alone.price : [];
  });
  if (ratios.length > 0 && ratios.every((ratio) => ratio < 1.5))
    found.breach('3 passengers cost about as much as 1: price must be the total for the party');
}

export async function askSearches(
  probe: Probe,
  shape: SourceShape,
  airports: CallAirports,
  firstDay: string,
) {
  const { origins, dests } = tiles(airports.origins, airports.dests, shape.maxPairs)[0]!;
  const ask = (name: string, query: FareQuery, compare?: (result: Fitting, found: Findings) => void) =>
    probe.ask(`POST /search (${name})`, async (found) => {
      const result = await search(probe, query, found);
      compare?.(result, found);
      return result;
    });

  const lastDay = addDays(firstDay, shape.maxDays - 1);
  const moreDays = Math.min(shape.maxDays - 1, 2);
  const wide: FareQuery = {
    origins,
    dests,
    depart_from: firstDay,
    depart_to: lastDay,
    cabin: 'economy',
    stops: 'any',
    currency: 'EUR',
    passengers: 1,
    purpose: 'watch',
  };
  const watch = await ask(
    `watch, ${countOf(origins.length * dests.length, 'pair')}, ${countOf(shape.maxDays, 'day')}`,
    wide,
  );
  const isNarrow = origins.length * dests.length * shape.maxDays === 1;
  const againstWatch = (browse: Fitting, found: Findings) => {
    if (watch?.complete) compareWithWatch(watch, browse, found);
  };

  // The two far corners of the watch call, where a gateway that cuts it short shows.
  const first: FareQuery = {
    ...wide,
    origins: origins.slice(0, 1),
    dests: dests.slice(0, 1),
    depart_to: addDays(firstDay, moreDays),
    purpose: 'browse',
  };
  const last: FareQuery = {
    ...first,
    origins: origins.slice(-1),
    dests: dests.slice(-1),
    depart_from: addDays(lastDay, -moreDays),
    depart_to: lastDay,
  };
  const single = await ask(isNarrow ? 'browse' : 'browse, first pair and days', first, againstWatch);
  if (!isNarrow) await ask('browse, last pair and days', last, againstWatch);

  const homeward = { return_from: addDays(firstDay, 7), return_to: addDays(firstDay, 7 + moreDays) };
  await ask('watch, return', { ...first, ...homeward, purpose: 'watch' });
  await ask('watch, business, direct, USD', {
    ...first,
    cabin: 'business',
    stops: 'direct',
    currency: 'USD',
    purpose: 'watch',
  });
  await ask('browse, 3 passengers', { ...first, passengers: 3 }, (party, found) => {
    if (single) compareWithOneAdult(single, party, found);
  });
  // A gateway may ignore hints, but must not refuse a question for having them.
  await ask('browse, with hints', { ...first, earliest_departure: '00:00', max_hours: MAX_HOURS });
  if (!watch && !isNarrow) {
    await ask('watch, 1 pair, 1 day', { ...first, depart_to: firstDay, purpose: 'watch' }, (_result, found) =>
      found.note('it answers this but not more, so set FARE_PROVIDER_MAX_PAIRS and FARE_PROVIDER_MAX_DAYS'),
    );
  }
}
