/** Five trips that a route and dates alone get wrong, and a gateway that sells cheap fares which do not fit them. */
import { addDays } from '@fpt/core/dates';
import { flight, offer } from './offers';
import type { Responder } from './peer';

interface Listing {
  from: string;
  to: string;
  day: string;
  nights?: number;
  /** For one seat. */
  price: number;
  seats?: number;
  bags?: number;
  homeAt?: string;
}

const backOn = ({ day, nights }: Listing) => (nights === undefined ? undefined : addDays(day, nights));

function offerFor(listing: Listing, passengers: number) {
  const { from, to, day, price, bags, homeAt = '15:00' } = listing;
  // It lands the next day, which is after it left in every time zone.
  const leg = (from_code: string, to_code: string, on: string, clock: string) => [
    flight({ from_code, to_code, depart_at: `${on}T${clock}`, arrive_at: `${addDays(on, 1)}T16:00` }),
  ];
  const back = backOn(listing);
  return offer(price * passengers, {
    segments: leg(from, to, day, '10:00'),
    return_segments: back && leg(to, from, back, homeAt),
    bags: bags && { checked: bags },
  });
}

/** As little as the first gateway contract promises: it knows no hints, and `watch` gets each day's cheapest alone. */
export const sellingListings =
  (listings: Listing[]): Responder =>
  ({ body: query }) => {
    const returnsAsAsked = (back?: string) =>
      query.return_from ? back! >= query.return_from && back! <= query.return_to : !back;
    const found = listings
      .filter(({ from, to }) => query.origins.includes(from) && query.dests.includes(to))
      .filter(
        ({ day, seats = 9 }) =>
          day >= query.depart_from && day <= query.depart_to && seats >= query.passengers,
      )
      .filter((listing) => returnsAsAsked(backOn(listing)))
      .sort((a, b) => a.price - b.price);
    const isDaysCheapest = (listing: Listing) =>
      listing ===
      found.find(({ from, to, day }) => from === listing.from && to === listing.to && day === listing.day);
    const given = query.purpose === 'watch' ? found.filter(isDaysCheapest) : found;
    return { offers: given.map((listing) => offerFor(listing, query.passengers)) };
  };

const between = (from: string, to: string, listings: Omit<Listing, 'from' | 'to'>[]) =>
  listings.map((listing) => ({ from, to, ...listing }));

const trip = (origin: string, dest: string, depart_from: string, depart_to: string) => ({
  origin_codes: [origin],
  dest_codes: [dest],
  depart_from,
  depart_to,
});

/** Of each trip's listings the first is the cheapest that fits, and is over the budget until it falls to `dropsTo`. */
export const FIVE_TRIPS = {
  week: {
    alert: {
      ...trip('LHR', 'LIS', '2027-07-01', '2027-07-31'),
      nights_min: 7,
      nights_max: 7,
      max_price: 150,
    },
    dropsTo: 140,
    listings: between('LHR', 'LIS', [
      { day: '2027-07-12', nights: 7, price: 190 },
      { day: '2027-07-12', nights: 20, price: 80 },
      { day: '2027-07-12', price: 40 },
    ]),
  },
  weekend: {
    alert: {
      ...trip('BER', 'LIS', '2027-05-01', '2027-05-31'),
      depart_weekdays: [5],
      nights_min: 2,
      nights_max: 2,
      max_price: 120,
    },
    dropsTo: 110,
    listings: between('BER', 'LIS', [
      { day: '2027-05-14', nights: 2, price: 170 },
      { day: '2027-05-14', nights: 5, price: 70 },
      { day: '2027-05-11', nights: 2, price: 60 },
    ]),
  },
  family: {
    alert: {
      ...trip('LHR', 'PMI', '2027-08-02', '2027-08-04'),
      nights_min: 7,
      nights_max: 7,
      passengers: 4,
      checked_bag: true,
      earliest_departure: '08:00',
      max_price: 225,
    },
    dropsTo: 202,
    listings: between('LHR', 'PMI', [
      { day: '2027-08-03', nights: 7, price: 260, bags: 1 },
      { day: '2027-08-03', nights: 7, price: 90, bags: 1, seats: 1 },
      { day: '2027-08-03', nights: 7, price: 150 },
      { day: '2027-08-03', nights: 7, price: 180, bags: 1, homeAt: '06:35' },
    ]),
  },
  unknownPrice: {
    alert: {
      ...trip('JFK', 'HND', '2027-10-04', '2027-10-08'),
      nights_min: 14,
      nights_max: 14,
      max_price: 867,
    },
    dropsTo: 850,
    listings: between(
      'JFK',
      'HND',
      [964, 1050, 1200, 1300, 1900].map((price, index) => ({
        day: addDays('2027-10-04', index),
        nights: 14,
        price,
      })),
    ),
  },
  watchedSearch: {
    alert: { ...trip('LHR', 'ATH', '2027-06-10', '2027-06-11'), max_price: 204 },
    dropsTo: 199,
    listings: between('LHR', 'ATH', [
      { day: '2027-06-10', price: 227 },
      { day: '2027-06-11', price: 260 },
    ]),
  },
};

export const marketBeforeDrops = sellingListings(
  Object.values(FIVE_TRIPS).flatMap(({ listings }) => listings),
);

export const marketAfterDrops = sellingListings(
  Object.values(FIVE_TRIPS).flatMap(({ listings: [fitting, ...others], dropsTo }) => [
    { ...fitting!, price: dropsTo },
    ...others,
  ]),
);
