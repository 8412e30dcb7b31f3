/** A gateway that sells a list of fares, and gives no more than its contract promises. */
import { addDays } from '@fpt/core/dates';
import { flight, offer } from './offers';
import type { Responder } from './peer';

export const ONE_DATE = { FARE_PROVIDER_MAX_PAIRS: '1', FARE_PROVIDER_MAX_DAYS: '1' };

export interface MarketFare {
  from: string;
  to: string;
  day: string;
  back?: string;
  /** For one seat. */
  price: number;
  hour: number;
  hasBag: boolean;
}

export const july = (day: number): string => addDays('2027-06-30', day);

/** One way from London to Barcelona on a day of July. */
export const fareOn = (day: number, price: number, changes: Partial<MarketFare> = {}): MarketFare => ({
  from: 'LHR',
  to: 'BCN',
  day: july(day),
  price,
  hour: 10,
  hasBag: false,
  ...changes,
});

function offerOf({ from, to, day, back, price, hour, hasBag }: MarketFare, passengers: number) {
  const clock = (at: number) => `${String(at).padStart(2, '0')}:00`;
  const leg = (from_code: string, to_code: string, on: string, at: number) => [
    flight({ from_code, to_code, depart_at: `${on}T${clock(at)}`, arrive_at: `${on}T${clock(at + 3)}` }),
  ];
  return offer(price * passengers, {
    segments: leg(from, to, day, hour),
    return_segments: back && leg(to, from, back, 20),
    bags: { checked: Number(hasBag) },
  });
}

const weekdayOf = (day: string) => new Date(day).getUTCDay() || 7;

export const sellingFares =
  (fares: MarketFare[], { usesHints = false } = {}): Responder =>
  ({ body: query }) => {
    const meetsHints = ({ day, hasBag }: MarketFare) =>
      (hasBag || !query.checked_bag) && (query.depart_weekdays?.includes(weekdayOf(day)) ?? true);
    const found = fares
      .filter(({ from, to }) => query.origins.includes(from) && query.dests.includes(to))
      .filter(({ day }) => day >= query.depart_from && day <= query.depart_to)
      .filter(({ back }) =>
        query.return_from ? back! >= query.return_from && back! <= query.return_to : !back,
      )
      .filter((fare) => !usesHints || meetsHints(fare))
      .sort((a, b) => a.price - b.price);
    const dateOf = ({ from, to, day }: MarketFare) => from + to + day;
    const cheapest = new Map(found.toReversed().map((fare) => [dateOf(fare), fare]));
    const given = query.purpose === 'watch' ? [...cheapest.values()] : found;
    return { offers: given.map((fare) => offerOf(fare, query.passengers)) };
  };
