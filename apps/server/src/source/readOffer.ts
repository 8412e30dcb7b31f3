import { currentAirportCode } from '@fpt/core/airports';
import { dayOf, MINUTE_MS } from '@fpt/core/dates';
import { journeyOf, safeSellerLink, SAMPLE_SELLER_PATH, type OfferFacts } from '@fpt/core/itineraries';
import { toMajor } from '@fpt/core/money';
import type { Journey } from '@fpt/core/trips';
import type { Fare } from './fare';
import type { FareQuery } from './provider';
import { priceIn, type Rates } from './rates';
import { readFlights, type Flights } from './readFlights';
import { MalformedOffer, readDay } from './readTimes';
import { describeIssues, offerTraceSchema, sourceOfferSchema, type SourceOffer } from './replies';

export interface ReadOffer {
  source: SourceOffer;
  outbound: Flights;
  homeward?: Flights;
}

export interface Malformed extends Partial<Journey> {
  problem: string;
}

function malformed(raw: unknown, problem: string): Malformed {
  const segments = offerTraceSchema.parse(raw)?.segments;
  if (!segments) return { problem };
  const day = readDay(dayOf(segments[0]!.depart_at));
  return {
    problem,
    origin: currentAirportCode(segments[0]!.from_code),
    dest: currentAirportCode(segments.at(-1)!.to_code),
    day,
  };
}

export function readOffer(raw: unknown): ReadOffer | Malformed {
  const parsed = sourceOfferSchema.safeParse(raw);
  if (!parsed.success) return malformed(raw, describeIssues(parsed.error));
  try {
    const { outbound, homeward } = readFlights(parsed.data);
    return { source: parsed.data, outbound, homeward };
  } catch (error) {
    if (error instanceof MalformedOffer) return malformed(raw, error.message);
    throw error;
  }
}

const minutesOf = (flights: Flights) => (flights.arrivesAt - flights.departsAt) / MINUTE_MS;

export interface ReplyContext {
  query: FareQuery;
  rates: Rates | undefined;
  fetchedAt: number;
  isSample: boolean;
}

/** A fare, or only its journey when its currency has no usable rate. */
export function priceOffer({ source, outbound, homeward }: ReadOffer, context: ReplyContext): Fare | Journey {
  const { query } = context;
  const price = priceIn(query.currency, source.price, source.currency, context.rates);
  const approx = source.currency !== query.currency;
  const facts: OfferFacts = {
    price: toMajor(price ?? 0, query.currency),
    currency: query.currency,
    approx,
    original_price: approx ? source.price : undefined,
    original_currency: approx ? source.currency : undefined,
    passengers: query.passengers,
    cabin: source.cabin ?? query.cabin,
    cabin_stated: Boolean(source.cabin),
    segments: outbound.segments,
    total_minutes: minutesOf(outbound),
    stops: outbound.stops,
    return_segments: homeward?.segments,
    return_total_minutes: homeward && minutesOf(homeward),
    return_stops: homeward?.stops,
    seller: source.seller || undefined,
    self_transfer: source.self_transfer ?? undefined,
    bags: source.bags
      ? { cabin: source.bags.cabin ?? undefined, checked: source.bags.checked ?? undefined }
      : undefined,
  };
  const journey = journeyOf(facts);
  if (price === null) return journey;
  const isSampleLink = context.isSample && source.booking_url === SAMPLE_SELLER_PATH;
  const link = isSampleLink ? SAMPLE_SELLER_PATH : safeSellerLink(source.booking_url);
  return Object.assign(journey, { price, facts, link, fetchedAt: context.fetchedAt });
}
